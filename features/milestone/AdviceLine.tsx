import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { ShipQuestion } from "./ShipQuestion";
import { useRecords } from "./usePlan";

import type { IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { MILESTONE } from "@/lib/cadences";
import { type Advice, adviceFor } from "@/lib/plan/advice";
import { shortfallText } from "@/lib/plan/wording";
import { isolate } from "@/lib/text";
import { cadenceText, durationText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useCommands, useSlowClock } from "@/state/AppProvider";
import type { Commands } from "@/state/commands";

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
    case "nextTask":
      return {
        icon: "arrow-right",
        text: t("advice.nextTask", { title: isolate(advice.task.title) }),
        label: t("advice.takeTask"),
        onPress: () => commands.chooseTask(advice.task.id),
      };
    case "putOff":
      return {
        icon: "scissors",
        text: t("advice.putOff", { duration: durationText(advice.forecast.shortfall) }),
        label: t("advice.openPlan"),
        onPress: () => router.push(`/plan/${advice.project.id}`),
      };
    case "takeMilestone":
      return {
        icon: "zap",
        text: advice.forecast ? `${shortfallText(advice.forecast)}.` : t("advice.takeMilestone"),
        label: t("advice.use", { cadence: cadenceText(MILESTONE) }),
        onPress: () => commands.chooseCadence(MILESTONE.id),
      };
    case "afterMilestone":
    case "easeOff":
      return {
        icon: "coffee",
        text:
          advice.kind === "easeOff"
            ? t("advice.easeOff", { days: advice.daysUsed })
            : t("advice.afterMilestone"),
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

/** Between blocks, the next step. It needs the whole history to be true. */
export function AdviceLine(): ReactNode {
  const commands = useCommands();
  const records = useRecords();
  const now = useSlowClock((time) => time);
  const [isAsking, setAsking] = useState(false);
  const advice = records && adviceFor(records, now);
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
