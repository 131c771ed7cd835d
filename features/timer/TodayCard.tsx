import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { palette, corners, gaps } from "@/constants/theme";
import { blocksOn, countCompleted, historyOf, totalMinutes } from "@/lib/history";
import { durationText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useData, useToday } from "@/state/AppProvider";

export function TodayCard(): ReactNode {
  const today = useToday();
  const blocks = blocksOn(useData(historyOf), today);
  const goal = useData((data) => data.settings.dailyGoal);
  const done = countCompleted(blocks);
  return (
    <Touchable
      onPress={() => router.push(`/day/${today}`)}
      testID="open-today"
      style={[layout.card, styles.card]}
    >
      <View style={layout.row}>
        <AppText variant="strong" fills capped>
          {t("timer.focused", { duration: durationText(totalMinutes(blocks)) })}
        </AppText>
        <AppText variant="label" color="accent" capped>
          {t("common.today")}
        </AppText>
        <Icon name="chevron-right" color="accent" size={16} />
      </View>
      <View style={styles.goal}>
        {Array.from({ length: goal }, (_, index) => (
          <View key={index} style={[styles.segment, index < done && styles.done]} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, gap: 6 },
  goal: { flexDirection: "row", gap: gaps.xs },
  segment: { flex: 1, height: 5, borderRadius: corners.pill, backgroundColor: palette.border },
  done: { backgroundColor: palette.accent },
});
