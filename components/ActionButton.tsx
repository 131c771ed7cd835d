import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Glyph, type GlyphName } from "./Glyph";
import { layout } from "./layout";
import { Tap } from "./Tap";

import { colors, corners, gaps, glow, sizes } from "@/constants/theme";

interface Props {
  label: string;
  onPress: () => void;
  kind?: "main" | "plain" | "danger";
  icon?: GlyphName;
  disabled?: boolean;
  /** Shares a row equally with its neighbours. */
  fills?: boolean;
  testID?: string;
}

const INK = { main: "ground", plain: "text", danger: "danger" } as const;

export function ActionButton({ label, kind = "plain", icon, fills, ...tap }: Props): ReactNode {
  const isLit = kind === "main" && !tap.disabled;
  const ink = tap.disabled ? "quiet" : INK[kind];
  return (
    <Tap
      {...tap}
      style={[layout.card, layout.row, styles.button, isLit && styles.lit, fills && styles.share]}
    >
      {isLit && (
        <LinearGradient
          colors={[colors.accentLight, colors.accent]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      )}
      {icon && <Glyph name={icon} color={ink} />}
      <AppText variant="strong" color={ink} centered>
        {label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.button, paddingVertical: gaps.sm, paddingHorizontal: gaps.sm },
  lit: { backgroundColor: colors.accent, borderColor: colors.accent, boxShadow: glow },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: corners.card - 1 },
  share: { flex: 1, alignSelf: "stretch" },
});
