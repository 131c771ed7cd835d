import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { type Color, colors, textStyles } from "@/constants/theme";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: Color;
  centered?: boolean;
  /** Takes the spare width of a row, and wraps within it. */
  fills?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  centered,
  fills,
  style,
  ...rest
}: AppTextProps): ReactNode {
  return (
    <Text
      {...rest}
      style={[
        textStyles[variant],
        { color: colors[color], flexShrink: 1 },
        centered && { textAlign: "center" },
        fills && { flex: 1 },
        style,
      ]}
    />
  );
}
