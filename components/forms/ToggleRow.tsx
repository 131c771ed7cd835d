import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "../ui/AppText";
import { layout } from "../ui/layout";
import { Touchable } from "../ui/Touchable";

import { palette, corners, gaps } from "@/constants/theme";

interface Props {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

/** The whole row is the switch, so it is easy to hit. */
export function ToggleRow({ label, hint, value, onChange, testID }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      repeats
      onPress={() => onChange(!value)}
      testID={testID}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>
        <AppText variant="strong">{label}</AppText>
        <Caption>{hint}</Caption>
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: gaps.md, paddingVertical: gaps.xs },
  track: {
    width: 50,
    padding: gaps.xs,
    borderRadius: corners.pill,
    backgroundColor: palette.border,
  },
  trackOn: { backgroundColor: palette.accent, alignItems: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: corners.pill, backgroundColor: palette.quiet },
  thumbOn: { backgroundColor: palette.ground },
});
