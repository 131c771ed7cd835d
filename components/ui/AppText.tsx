import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { type Color, palette, fonts, TEXT_SCALE_CAP, textStyles } from "@/constants/theme";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: Color;
  centered?: boolean;
  /** Takes the spare width of a row, and wraps within it. */
  fills?: boolean;
  /** Grows only part of the way with the system's text size. Headings and figures always are. */
  capped?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  centered,
  fills,
  capped = textStyles[variant].fontFamily === fonts.display,
  style,
  ...rest
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={capped ? TEXT_SCALE_CAP : undefined}
      {...rest}
      style={[
        textStyles[variant],
        styles.wrapping,
        { color: palette[color] },
        centered && { textAlign: "center" },
        fills && { flex: 1 },
        style,
      ]}
    />
  );
}

/** A hint, or a row's second line. */
export const Caption = (props: Omit<AppTextProps, "variant" | "color">): ReactNode => (
  <AppText variant="small" color="quiet" {...props} />
);

const styles = StyleSheet.create({
  // Without these a browser lets one long word, such as a file path, widen its row.
  wrapping: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
});
