import Feather from "@expo/vector-icons/Feather";
import type { ReactNode } from "react";

import { type Color, colors } from "@/constants/theme";

export type GlyphName = keyof typeof Feather.glyphMap;

interface Props {
  name: GlyphName;
  color?: Color;
  size?: number;
}

/** Decoration only: whatever holds it carries the label. */
export function Glyph({ name, color = "quiet", size = 18 }: Props): ReactNode {
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
