import type { TextStyle } from "react-native";

// The colours are JSON so that the app's config and the icon script can read them too.
import paletteJson from "./palette.json";

export const palette = paletteJson;
export type Color = keyof typeof palette;

export const disciplineColors = {
  Code: "#5AA9FF",
  Art: "#FF8AD8",
  Design: "#B48CFF",
  Audio: "#4DD8E6",
  Level: "#7ED957",
  Build: "#FFB454",
  Playtest: "#F2E85C",
  Debug: "#FF7A70",
  Ship: "#3DDC97",
  Admin: "#A8B0BD",
} as const;

/** From no blocks to the goal reached. */
export const heatColors = [
  palette.border,
  "#54301A",
  "#8A4718",
  "#C25F19",
  palette.accent,
] as const;

export const tinted = (color: string): string => `${color}24`;

export const gaps = { xs: 4, sm: 8, smd: 12, md: 16, lg: 24 } as const;

export const corners = { field: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touch: 44,
  button: 56,
  /** The app's width in a wide window. */
  column: 480,
  /** Below this window height the Timer packs its controls tighter. */
  shortWindow: 740,
} as const;

/** How far large or tightly packed text follows the system's text size. All other text has no cap. */
export const TEXT_SCALE_CAP = 1.4;

export const glow = `0 4px 16px ${palette.accent}47`;

export const fonts = {
  display: "Syne_700Bold",
  regular: "DMSans_400Regular",
  medium: "DMSans_500Medium",
  bold: "DMSans_700Bold",
} as const;

// Syne's default digits differ in height and width, which would make a countdown jitter.
const display: TextStyle = {
  fontFamily: fonts.display,
  fontVariant: ["lining-nums", "tabular-nums"],
};

export const textStyles = {
  title: { ...display, fontSize: 30, lineHeight: 36 },
  heading: { ...display, fontSize: 22, lineHeight: 28 },
  figure: { ...display, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;
