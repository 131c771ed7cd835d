import type { ReactNode } from "react";

import { useMultiplier } from "./useMultiplier";

import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { FEWEST_SAMPLES, planFor } from "@/lib/stats/multiplier";
import { t } from "@/locales/i18n";

export function EstimateCard(): ReactNode {
  const multiplier = useMultiplier();
  return (
    <Panel title={t("stats.estimates")} testID="estimate-card">
      <AppText variant="figure">
        {multiplier
          ? t("stats.planFor", {
              estimate: multiplier.typicalEstimate,
              plan: planFor(multiplier.typicalEstimate, multiplier),
            })
          : t("stats.notEnough")}
      </AppText>
      <AppText variant="small" color="quiet">
        {multiplier
          ? t("stats.multiplier", {
              multiplier: (multiplier.tenths / 10).toFixed(1),
              samples: multiplier.samples,
            })
          : t("stats.notEnoughDetail", { samples: FEWEST_SAMPLES })}
      </AppText>
    </Panel>
  );
}
