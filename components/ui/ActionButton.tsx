import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Touchable } from "./Touchable";

import { palette, corners, gaps, glow, sizes } from "@/constants/theme";

interface Props {
  label: string;
  onPress: () => void;
  kind?: "main" | "plain" | "quiet" | "danger";
  icon?: IconName;
  disabled?: boolean;
  /** Shares a row equally with its neighbours. */
  fills?: boolean;
  /** As low as a thumb allows, for a side matter. */
  compact?: boolean;
  /** Compact, and with no card behind its words. */
  bare?: boolean;
  "aria-label"?: string;
  /** Quick taps in a row each count. */
  repeats?: boolean;
  testID?: string;
}

const TEXT_COLORS = { main: "ground", plain: "text", quiet: "quiet", danger: "danger" } as const;

export function ActionButton({
  label,
  kind = "plain",
  icon,
  fills,
  compact,
  bare,
  ...touchable
}: Props): ReactNode {
  const isHighlighted = kind === "main" && !touchable.disabled;
  const textColor = touchable.disabled ? "quiet" : TEXT_COLORS[kind];
  return (
    <Touchable
      {...touchable}
      style={[
        layout.card,
        layout.row,
        styles.button,
        (compact || bare) && styles.compact,
        bare && styles.bare,
        isHighlighted && styles.highlighted,
        fills && styles.share,
      ]}
    >
      {isHighlighted && (
        <LinearGradient
          colors={[palette.accentLight, palette.accent]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      )}
      {icon && <Icon name={icon} color={textColor} />}
      <AppText variant="strong" color={textColor} capped={fills} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingVertical: gaps.sm,
    paddingHorizontal: gaps.sm,
    // A label goes under its icon before it would break inside a word.
    flexWrap: "wrap",
    alignContent: "center",
    rowGap: 0,
  },
  compact: { minHeight: sizes.touch, paddingVertical: gaps.xs },
  bare: { backgroundColor: palette.clear, borderColor: palette.clear },
  highlighted: { backgroundColor: palette.accent, borderColor: palette.accent, boxShadow: glow },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: corners.card - 1 },
  // With large text, a browser takes room from a shorter neighbour and a phone caps the size.
  share: { flex: 1, alignSelf: "stretch", minWidth: "auto" },
});
