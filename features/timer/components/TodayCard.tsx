import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { corners, gaps, palette } from "@/constants/theme";
import { usePlan } from "@/features/milestone/usePlan";
import { useProgressToday } from "@/features/stats/useGoal";
import { workdayOf } from "@/lib/calendar";
import { blocksOn, historyOf, minutesOf, totalMinutes } from "@/lib/history";
import { activeProject } from "@/lib/milestone";
import type { Plan } from "@/lib/plan/plan";
import { focusedSecs, isInFocus } from "@/lib/timer/state";
import { durationText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useData, useSlowClock, useToday } from "@/state/AppProvider";

function toGoText({ forecast, minutesToday }: Plan, focused: number): string | null {
  if (!forecast) return null;
  if (forecast.toGo === 0) return forecast.isDayDone ? t("plan.shareDone") : null;
  const duration = durationText(forecast.toGo);
  return t(focused > minutesToday ? "plan.toGoOnTasks" : "plan.toGo", { duration });
}

/** It follows the running block by the minute, so keep it a leaf. */
function FocusedTime(): ReactNode {
  const today = useToday();
  const history = useData(historyOf);
  const recorded = useMemo(() => totalMinutes(blocksOn(history, today)), [history, today]);
  const running = useData(({ timer, settings }) =>
    isInFocus(timer) && workdayOf(timer.block, settings) === today ? timer : null,
  );
  const focused = useSlowClock(
    (now) => recorded + (running ? minutesOf({ focusSecs: focusedSecs(running, now) }) : 0),
  );
  const toGo = usePlan(
    useData((data) => activeProject(data.projects)),
    (plan) => toGoText(plan, focused),
  );
  return (
    <AppText variant="strong" fills capped testID="today-minutes">
      {t("timer.focused", { duration: durationText(focused) })}
      {toGo && <Caption capped testID="today-share">{` · ${toGo}`}</Caption>}
    </AppText>
  );
}

export function TodayCard(): ReactNode {
  const today = useToday();
  const { completed, goal } = useProgressToday();
  return (
    <Touchable
      onPress={() => router.push(`/day/${today}`)}
      testID="open-today"
      style={[layout.card, styles.card]}
    >
      <View style={layout.row}>
        <FocusedTime />
        <AppText variant="label" color="accent" capped>
          {t("common.today")}
        </AppText>
        <Icon name="chevron-right" color="accent" size={16} />
      </View>
      <View style={styles.goal}>
        {Array.from({ length: goal }, (_, index) => (
          <View key={index} style={[styles.segment, index < completed && styles.done]} />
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
