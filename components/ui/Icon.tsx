// The set's own component would load expo-font and an icon button before the first frame.
import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { type Color, fonts, palette } from "@/constants/theme";

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, color = "quiet", size = 18 }: Props): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: palette[color] }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: fonts.icons, userSelect: "none" } });
