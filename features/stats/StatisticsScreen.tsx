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
import { RestoreButton } from "@/features/backup/RestoreButton";
import { isEmpty } from "@/lib/months";
import { t } from "@/locales/i18n";
import { useStoreState, useToday } from "@/state/AppProvider";
import { selectHistory } from "@/state/selectors";

export function StatisticsScreen(): ReactNode {
  const loadable = useStoreState(selectHistory);
  const today = useToday();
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
      <HistoryGate value={loadable}>
        {(history) =>
          !isEmpty(history.blocks) ? (
            <>
              <WeekCard history={history} />
              <EstimateCard history={history} />
              <View style={[layout.wrap, { rowGap: gaps.smd }]}>
                <WheelCard history={history} />
                <StreakCard history={history} />
              </View>
              <HeatmapCard history={history} />
            </>
          ) : (
            <Placeholder
              icon="bar-chart-2"
              title={t("stats.empty")}
              detail={t("stats.emptyDetail")}
            >
              <RestoreButton onlyWhenFresh testID="stats-restore-backup" />
            </Placeholder>
          )
        }
      </HistoryGate>
    </Page>
  );
}
