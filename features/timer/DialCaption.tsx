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

/** In a smaller dial the count would crowd out the cadence's name. */
const ONE_LINE_SIZE = 216;

export function DialCaption({ size }: { size: number }): ReactNode {
  const cadenceName = useData((data) => data.timer.block?.cadenceName ?? chosenCadence(data).name);
  const { completed, goal } = useProgressToday();
  const text = { variant: "small", color: "quiet", maxFontSizeMultiplier: DIAL_TEXT_CAP } as const;
  const isStacked = size < ONE_LINE_SIZE;
  return (
    <View style={[isStacked ? styles.stack : styles.line, { maxWidth: size * 0.7 }]}>
      <AppText {...text} numberOfLines={1}>
        {cadenceName}
      </AppText>
      <View style={styles.line}>
        {!isStacked && (
          <AppText {...text} aria-hidden>
            ·
          </AppText>
        )}
        <AppText {...text} testID="goal-count">{`${completed}/${goal}`}</AppText>
        <AppText {...text}>{t("timer.goalToday")}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: "center" },
  line: { flexDirection: "row", gap: gaps.xs },
});
