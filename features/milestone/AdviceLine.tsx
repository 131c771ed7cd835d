import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";

import { ShipQuestion } from "./ShipQuestion";
import { useCadenceChoice, usePlan } from "./usePlan";

import type { IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { MILESTONE } from "@/lib/cadences";
import type { History } from "@/lib/history";
import { activeProject } from "@/lib/milestone";
import { type Advice, adviceFor } from "@/lib/plan/advice";
import { minutesText } from "@/lib/plan/wording";
import { isActive } from "@/lib/timer/state";
import { cadenceText, durationText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useCalendarDay, useCommands, useData, useStoreState, useToday } from "@/state/AppProvider";
import type { Commands } from "@/state/commands";
import { isLoaded, selectHistory } from "@/state/selectors";

interface Offer {
  icon: IconName;
  text: string;
  label: string;
  onPress: () => void;
}

function offerOf(advice: Advice, commands: Commands, askToShip: () => void): Offer {
  switch (advice.kind) {
    case "askShipped":
      return {
        icon: "flag",
        text: t("advice.askShipped"),
        label: t("advice.markShipped"),
        onPress: askToShip,
      };
    case "putOff":
      return {
        icon: "scissors",
        text: t(advice.deadline.daysLeft > 0 ? "advice.putOff" : "advice.putOffToday", {
          duration: minutesText(advice.excess),
        }),
        label: t("advice.openPlan"),
        onPress: () => router.push(`/plan/${advice.project.id}`),
      };
    case "takeMilestone":
      return {
        icon: "zap",
        text: advice.blocksADay
          ? t(advice.deadline.daysLeft > 1 ? "advice.tight" : "advice.tightToday", {
              count: advice.blocksADay,
            })
          : t("advice.takeMilestone"),
        label: t("advice.use", { cadence: cadenceText(MILESTONE) }),
        onPress: () => commands.chooseCadence(MILESTONE.id),
      };
    case "afterShipping":
    case "easeOff":
      return {
        icon: "coffee",
        text:
          advice.kind === "easeOff"
            ? t("advice.easeOff", { days: advice.daysUsed })
            : t("advice.afterShipping"),
        label: t("advice.backTo", { cadence: cadenceText(advice.cadence) }),
        onPress: () => commands.chooseCadence(advice.cadence.id),
      };
    case "lowerGoal":
      return {
        icon: "target",
        text: t("advice.goalLength", {
          goal: advice.goal,
          duration: durationText(advice.goal * MILESTONE.focusMin),
        }),
        label: t("advice.aimFor", { goal: advice.suggested }),
        onPress: () =>
          commands.changeSettings({ milestoneGoal: advice.suggested, milestoneGoalOffered: true }),
      };
  }
}

function CurrentAdvice({ history }: { history: History }): ReactNode {
  const commands = useCommands();
  const project = useData((data) => activeProject(data.projects));
  const outlook = usePlan(project)?.outlook ?? null;
  const cadences = useCadenceChoice();
  const today = useToday();
  const calendarDay = useCalendarDay();
  const [isAsking, setAsking] = useState(false);
  const advice = useMemo(
    () => adviceFor({ history, cadences, project, outlook, today, calendarDay }),
    [history, cadences, project, outlook, today, calendarDay],
  );
  if (!advice) return null;

  const { label, onPress, ...words } = offerOf(advice, commands, () => setAsking(true));
  return (
    <>
      <Notice
        {...words}
        kind="quiet"
        // Its spaces do not break, so the link moves to the next line whole.
        action={{ label: label.replaceAll(" ", "\u00a0"), onPress }}
        onDismiss={() => commands.dismissAdvice(advice)}
        testID="advice"
      />
      {isAsking && advice.kind === "askShipped" && (
        <ShipQuestion {...advice} onShipped={router.push} onClose={() => setAsking(false)} />
      )}
    </>
  );
}

/** Between blocks, the next step around a deadline. It needs the whole history to be true. */
export function AdviceLine(): ReactNode {
  const history = useStoreState((state) =>
    isActive(state.data.timer) ? null : selectHistory(state),
  );
  return history && isLoaded(history) ? <CurrentAdvice history={history} /> : null;
}
