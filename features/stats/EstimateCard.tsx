import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import type { History } from "@/lib/history";
import { FEWEST_SAMPLES, multiplierOf, planFor } from "@/lib/stats/multiplier";
import { t } from "@/locales/i18n";
import { useToday } from "@/state/AppProvider";

function estimateText(multiplier: ReturnType<typeof multiplierOf>): [string, string] {
  if (typeof multiplier === "string")
    return [t("stats.notEnough"), t(`stats.${multiplier}`, { samples: FEWEST_SAMPLES })];
  const { typicalEstimate: estimate, tenths, samples } = multiplier;
  return [
    t("stats.planFor", { estimate, plan: planFor(estimate, multiplier) }),
    t("stats.multiplier", { multiplier: (tenths / 10).toFixed(1), samples }),
  ];
}

export function EstimateCard({ history }: { history: History }): ReactNode {
  const [headline, detail] = estimateText(multiplierOf(history, useToday()));
  return (
    <Panel title={t("stats.estimates")} testID="estimate-card">
      <AppText variant="figure">{headline}</AppText>
      <AppText variant="small" color="quiet">
        {detail}
      </AppText>
    </Panel>
  );
}
