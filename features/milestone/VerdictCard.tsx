import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Figures } from "./Figures";

import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { Panel } from "@/components/ui/Panel";
import { useAnnounce } from "@/components/ui/useAnnounce";
import { type Color, corners, palette } from "@/constants/theme";
import type { Outlook, Plan } from "@/lib/plan/plan";
import {
  basisText,
  minutesText,
  needText,
  outlookSentence,
  outlookTitle,
} from "@/lib/plan/wording";
import { joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";

export const OUTLOOK_COLORS: Record<Outlook["kind"], Color> = {
  onTrack: "good",
  tight: "caution",
  tooMuch: "danger",
  noPace: "text",
  noTasks: "text",
  overdue: "text",
};

/** The work that fits, and after it the work that does not, or else the time to spare. */
function FitBar({ plan: { outlook, minutesLeft } }: { plan: Plan }): ReactNode {
  if (!("excess" in outlook || "spare" in outlook)) return null;
  const color = palette[OUTLOOK_COLORS[outlook.kind]];
  const [fitting, rest] =
    "spare" in outlook
      ? [{ flexGrow: minutesLeft, backgroundColor: color }, { flexGrow: outlook.spare }]
      : [
          { flexGrow: minutesLeft - outlook.excess, backgroundColor: palette.outline },
          { flexGrow: outlook.excess, backgroundColor: color },
        ];
  return (
    <View aria-hidden style={styles.bar}>
      <View style={fitting} />
      <View style={rest} />
    </View>
  );
}

function Numbers({ plan }: { plan: Plan }): ReactNode {
  const { minutesLeft, pace, isLastDay } = plan;
  return (
    <>
      <Figures
        perRow={3}
        figures={[
          { value: minutesText(minutesLeft), caption: t("plan.left"), testID: "plan-left" },
          {
            value: needText(plan),
            caption: t(isLastDay ? "plan.needToday" : "plan.need"),
            testID: "plan-need",
          },
          {
            value: pace ? minutesText(pace.minutes) : t("plan.noFigure"),
            caption: t("plan.pace"),
            testID: "plan-pace",
          },
        ]}
      />
      <FitBar plan={plan} />
      <AppText variant="small" color="quiet" testID="plan-basis">
        {basisText(plan)}
      </AppText>
    </>
  );
}

export function VerdictCard({ plan, children }: { plan: Plan; children?: ReactNode }): ReactNode {
  const title = outlookTitle(plan);
  useAnnounce(title);
  return (
    <Panel>
      <View style={layout.tightStack}>
        <AppText
          variant="heading"
          color={OUTLOOK_COLORS[plan.outlook.kind]}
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
      {children}
    </Panel>
  );
}

/** Stands in for the card once that has scrolled away, so that "Later" still shows its effect. */
export function VerdictLine({ plan }: { plan: Plan }): ReactNode {
  const { outlook } = plan;
  return (
    <AppText
      variant="strong"
      color={OUTLOOK_COLORS[outlook.kind]}
      capped
      fills
      testID="verdict-line"
    >
      {joinWithDot(
        outlookTitle(plan),
        "excess" in outlook && t("plan.excess", { duration: minutesText(outlook.excess) }),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    height: 8,
    borderRadius: corners.pill,
    overflow: "hidden",
    backgroundColor: palette.border,
  },
});
