import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useMilestoneDays } from "./useGoal";

import { AppText, Caption } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import type { History } from "@/lib/history";
import { type Streaks, streaks } from "@/lib/stats/streak";
import { t } from "@/locales/i18n";
import { useToday } from "@/state/AppProvider";

function Run({ label, days, testID }: { label: string; days: number; testID: string }): ReactNode {
  return (
    <View accessible>
      <AppText variant="label" color="quiet">
        {label}
      </AppText>
      <AppText variant="heading" testID={testID}>
        {t("stats.days", { count: days })}
      </AppText>
    </View>
  );
}

const stakeText = ({ blocks, days }: NonNullable<Streaks["atStake"]>): string =>
  t(days === 1 ? "stats.startsStreak" : "stats.atStake", { count: blocks, days });

export function StreakCard({ history }: { history: History }): ReactNode {
  const { current, isThroughYesterday, best, atStake } = streaks(
    history,
    useToday(),
    useMilestoneDays(),
  );
  return (
    <Panel style={styles.card}>
      <Run
        label={t(isThroughYesterday ? "stats.streakThroughYesterday" : "stats.streak")}
        days={current}
        testID="streak"
      />
      <Run label={t("stats.bestStreak")} days={best} testID="best-streak" />
      {atStake && <Caption>{stakeText(atStake)}</Caption>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 150, justifyContent: "center" },
});
