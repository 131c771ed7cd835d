import type { ReactNode } from "react";
import { View } from "react-native";

import { Figures } from "./Figures";

import { AppText, Caption } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { Panel } from "@/components/ui/Panel";
import { useAnnounce } from "@/components/ui/useAnnounce";
import type { Color } from "@/constants/theme";
import type { Verdict } from "@/lib/plan/forecast";
import { outlookOf, type Plan } from "@/lib/plan/plan";
import { basisText, doneByText, outlookSentence } from "@/lib/plan/wording";
import { durationText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useClockText, useToday } from "@/state/AppProvider";

export const VERDICT_COLORS: Record<Verdict, Color> = {
  onTrack: "good",
  tight: "caution",
  tooMuch: "danger",
};

const colorOf = ({ forecast }: Plan): Color =>
  forecast ? VERDICT_COLORS[forecast.verdict] : "text";

function Numbers({ plan }: { plan: Plan }): ReactNode {
  const { minutesLeft, forecast } = plan;
  const today = useToday();
  const clockText = useClockText();
  const left = { value: durationText(minutesLeft), caption: t("plan.left"), testID: "plan-left" };
  const ahead = forecast && [
    { value: durationText(forecast.time), caption: t("plan.time"), testID: "plan-time" },
    {
      value: doneByText(forecast.doneBy, today),
      caption: t("plan.doneBy"),
      testID: "plan-done-by",
    },
  ];
  return (
    <>
      <Figures perRow={3} figures={[left, ...(ahead ?? [])]} />
      <Caption testID="plan-basis">{basisText(plan, clockText)}</Caption>
    </>
  );
}

export function VerdictCard({ plan }: { plan: Plan }): ReactNode {
  const title = t(`plan.title.${outlookOf(plan)}`);
  useAnnounce(title);
  return (
    <Panel>
      <View style={layout.tightStack}>
        <AppText
          variant="heading"
          color={colorOf(plan)}
          role="heading"
          aria-level={2}
          aria-live="polite"
          testID="plan-verdict"
        >
          {title}
        </AppText>
        <AppText testID="plan-sentence">{outlookSentence(plan)}</AppText>
      </View>
      {plan.included.length > 0 && <Numbers plan={plan} />}
    </Panel>
  );
}

/** Stands in for the card once that has scrolled away, so that "Later" still shows its effect. */
export function VerdictLine({ plan }: { plan: Plan }): ReactNode {
  const { forecast } = plan;
  const isShort = forecast && forecast.verdict !== "onTrack";
  return (
    <AppText variant="strong" color={colorOf(plan)} capped fills testID="verdict-line">
      {joinWithDot(
        t(`plan.title.${outlookOf(plan)}`),
        isShort && t("plan.shortBy", { duration: durationText(forecast.shortfall) }),
      )}
    </AppText>
  );
}
