import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Glyph, type GlyphName } from "./Glyph";
import { Tap, type TapProps } from "./Tap";

import { colors, corners, gaps, tinted } from "@/constants/theme";

export interface PillProps {
  label: string;
  /** Shown as a dot, and as the pill's colour once it is lit. */
  hue?: string;
  lit?: boolean;
  icon?: GlyphName;
  compact?: boolean;
}

export function Pill({ label, hue, lit, icon, compact }: PillProps): ReactNode {
  const color = hue ?? colors.accent;
  return (
    <View
      style={[
        styles.pill,
        compact && styles.compact,
        lit && { borderColor: color, backgroundColor: tinted(color) },
      ]}
    >
      {hue && <View style={[styles.dot, { backgroundColor: hue }]} />}
      <AppText variant={compact ? "tiny" : "label"} color={lit ? "text" : "soft"} numberOfLines={1}>
        {label}
      </AppText>
      {icon && <Glyph name={icon} size={14} />}
    </View>
  );
}

type PillButtonProps = PillProps & Omit<TapProps, "children" | "style">;

export function PillButton({ label, hue, lit, icon, compact, ...tap }: PillButtonProps): ReactNode {
  return (
    <Tap {...tap} style={styles.area}>
      <Pill label={label} hue={hue} lit={lit} icon={icon} compact={compact} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  area: { flexShrink: 1, maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: gaps.smd,
    paddingVertical: 7,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compact: { paddingHorizontal: 6, gap: gaps.xs },
  dot: { width: 7, height: 7, borderRadius: corners.pill },
});
