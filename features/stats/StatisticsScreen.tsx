import { router, useIsFocused } from "expo-router";
import { memo, type ReactNode, useState } from "react";
import { View } from "react-native";

import { HeatmapCard } from "./HeatmapCard";
import { StreakCard } from "./StreakCard";
import { WeekCard } from "./WeekCard";
import { WheelCard } from "./WheelCard";

import { HistoryGate } from "@/components/states/HistoryGate";
import { Placeholder } from "@/components/states/Placeholder";
import { AppText, Caption } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { Page } from "@/components/ui/Page";
import { Panel } from "@/components/ui/Panel";
import { PillButton } from "@/components/ui/Pill";
import { gaps } from "@/constants/theme";
import { RestoreButton } from "@/features/backup/RestoreButton";
import type { History } from "@/lib/history";
import { isEmpty } from "@/lib/months";
import { FEWEST_SAMPLES, multiplierOf, planFor } from "@/lib/stats/multiplier";
import { t } from "@/locales/i18n";
import { useStoreState, useToday } from "@/state/AppProvider";
import { type Loadable, selectHistory } from "@/state/selectors";

function estimateText(multiplier: ReturnType<typeof multiplierOf>): [string, string] {
  if (typeof multiplier === "string")
    return [t("stats.notEnough"), t(`stats.${multiplier}`, { samples: FEWEST_SAMPLES })];
  const { typicalEstimate: estimate, tenths, samples } = multiplier;
  return [
    t("stats.planFor", { estimate, plan: planFor(estimate, multiplier) }),
    t("stats.multiplier", { multiplier: (tenths / 10).toFixed(1), samples }),
  ];
}

function EstimateCard({ history }: { history: History }): ReactNode {
  const [headline, detail] = estimateText(multiplierOf(history, useToday()));
  return (
    <Panel title={t("stats.estimates")} testID="estimate-card">
      <AppText variant="figure">{headline}</AppText>
      <Caption>{detail}</Caption>
    </Panel>
  );
}

const Cards = memo(function Cards({ history }: { history: History }): ReactNode {
  if (isEmpty(history.blocks)) {
    return (
      <Placeholder icon="bar-chart-2" title={t("stats.empty")} detail={t("stats.emptyDetail")}>
        <RestoreButton onlyWhenFresh testID="stats-restore-backup" />
      </Placeholder>
    );
  }
  return (
    <>
      <WeekCard history={history} />
      <EstimateCard history={history} />
      <View style={[layout.wrap, { rowGap: gaps.smd }]}>
        <WheelCard history={history} />
        <StreakCard history={history} />
      </View>
      <HeatmapCard history={history} />
    </>
  );
});

/** Out of sight the cards wait: drawing them would take longer than the save that changed them. */
function useHistoryWhileShown(): Loadable<History> {
  const latest = useStoreState(selectHistory);
  const [shown, setShown] = useState(latest);
  if (useIsFocused() && shown !== latest) setShown(latest);
  return shown;
}

export function StatisticsScreen(): ReactNode {
  const loadable = useHistoryWhileShown();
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
      <HistoryGate value={loadable}>{(history) => <Cards history={history} />}</HistoryGate>
    </Page>
  );
}
