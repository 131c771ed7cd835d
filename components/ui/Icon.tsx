import Feather from "@expo/vector-icons/Feather";
import type { ReactNode } from "react";

import { type Color, palette } from "@/constants/theme";

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, color = "quiet", size = 18 }: Props): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={palette[color]} />;
}
