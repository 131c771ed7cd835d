import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { EstimateCard } from "./EstimateCard";
import { HeatmapCard } from "./HeatmapCard";
import { StreakCard } from "./StreakCard";
import { WeekCard } from "./WeekCard";
import { WheelCard } from "./WheelCard";

import { HistoryGate } from "@/components/states/HistoryGate";
import { Placeholder } from "@/components/states/Placeholder";
import { layout } from "@/components/ui/layout";
import { Page } from "@/components/ui/Page";
import { PillButton } from "@/components/ui/Pill";
import { gaps } from "@/constants/theme";
import { isEmpty } from "@/lib/months";
import { t } from "@/locales/i18n";
import { useStoreState, useData, useToday } from "@/state/AppProvider";
import { isHistoryComplete } from "@/state/store";

export function StatisticsScreen(): ReactNode {
  const isComplete = useStoreState(isHistoryComplete);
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
      <HistoryGate isComplete={isComplete}>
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
          <Placeholder
            icon="bar-chart-2"
            title={t("stats.empty")}
            detail={t("stats.emptyDetail")}
          />
        )}
      </HistoryGate>
    </Page>
  );
}
