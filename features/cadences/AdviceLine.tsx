import { type ReactNode, useMemo } from "react";

import { Notice } from "@/components/ui/Notice";
import { adviceFor } from "@/lib/milestone";
import { cadenceText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useStoreState, useCommands, useCalendarDay } from "@/state/AppProvider";
import { isLoaded, selectHistory } from "@/state/selectors";

/** Offers Milestone before a deadline, and a shorter cadence once it has become a habit. */
export function AdviceLine(): ReactNode {
  const commands = useCommands();
  const today = useCalendarDay();
  const data = useStoreState((state) => (state.historyLoaded ? state.data : null));
  const isComplete = useStoreState((state) => isLoaded(selectHistory(state)));
  const advice = useMemo(() => data && adviceFor(data, today), [data, today]);
  if (!advice || (advice.kind === "easeOff" && !isComplete)) return null;

  return (
    <Notice
      kind="quiet"
      icon={advice.kind === "easeOff" ? "coffee" : "zap"}
      text={
        advice.kind === "easeOff"
          ? t("advice.easeOff", { days: advice.daysUsed })
          : t("advice.takeMilestone")
      }
      action={{
        label: t("advice.use", { cadence: cadenceText(advice.cadence) }),
        onPress: () => commands.chooseCadence(advice.cadence.id),
      }}
      onDismiss={commands.dismissAdvice}
      testID="advice"
    />
  );
}
