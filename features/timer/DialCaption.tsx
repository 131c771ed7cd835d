import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useProgressToday } from "./useProgressToday";

import { AppText } from "@/components/ui/AppText";
import { gaps } from "@/constants/theme";
import { chosenCadence } from "@/lib/timer/session";
import { t } from "@/locales/i18n";
import { useData } from "@/state/AppProvider";

/** The dial cannot grow with the system's text size, so its text grows only this far. */
export const DIAL_TEXT_CAP = 1.2;

export function DialCaption({ size }: { size: number }): ReactNode {
  const cadenceName = useData((data) => data.timer.block?.cadenceName ?? chosenCadence(data).name);
  const { completed, goal } = useProgressToday();
  const text = { variant: "small", color: "quiet", maxFontSizeMultiplier: DIAL_TEXT_CAP } as const;
  return (
    <View style={[styles.caption, { maxWidth: size * 0.76 }]}>
      <AppText {...text} numberOfLines={1}>
        {cadenceName}
      </AppText>
      <AppText {...text} aria-hidden style={styles.rigid}>
        ·
      </AppText>
      <AppText {...text} testID="goal-count" style={styles.rigid}>{`${completed}/${goal}`}</AppText>
      <AppText {...text} style={styles.rigid}>
        {t("timer.goalToday")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: "row", gap: gaps.xs },
  rigid: { flexShrink: 0 },
});
