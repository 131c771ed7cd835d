import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { EstimateCard } from "./EstimateCard";
import { HeatmapCard } from "./HeatmapCard";
import { StreakCard } from "./StreakCard";
import { WeekCard } from "./WeekCard";
import { WheelCard } from "./WheelCard";

import { AfterHistory } from "@/components/AfterHistory";
import { layout } from "@/components/layout";
import { Message } from "@/components/Message";
import { Page } from "@/components/Page";
import { PillButton } from "@/components/Pill";
import { gaps } from "@/constants/theme";
import { isEmpty } from "@/lib/months";
import { t } from "@/locales/i18n";
import { useAppState, useData, useToday } from "@/state/AppProvider";
import { isHistoryWhole } from "@/state/store";

export function StatsScreen(): ReactNode {
  const isWhole = useAppState(isHistoryWhole);
  const today = useToday();
  const hasBlocks = useData((data) => !isEmpty(data.blocks));
  return (
    <Page
      title={t("tabs.stats")}
      action={
        <PillButton
          label={t("common.today")}
          onPress={() => router.push(`/day/${today}`)}
          testID="stats-today"
        />
      }
    >
      <AfterHistory isWhole={isWhole}>
        {hasBlocks ? (
          <>
            <WeekCard />
            <EstimateCard />
            <View style={[layout.wrap, { rowGap: gaps.smd }]}>
              <WheelCard />
              <StreakCard />
            </View>
            <HeatmapCard />
          </>
        ) : (
          <Message icon="bar-chart-2" title={t("stats.empty")} detail={t("stats.emptyDetail")} />
        )}
      </AfterHistory>
    </Page>
  );
}
