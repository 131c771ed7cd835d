// The plan in words. Its figures are shown as they are, so that they add up.
import { type Day, dayNumber, twoDigits } from "../calendar";
import { monthOf } from "../months";
import type { ShippedMilestone } from "../records";
import { type ClockText, dayText, durationText } from "../wording";
import type { Forecast } from "./forecast";
import { outlookOf, type Plan } from "./plan";

import { t } from "@/locales/i18n";

/** Hours as they would be typed: "5", "1.5" or "1:20". */
export const hoursText = (minutes: number): string =>
  minutes % 15 === 0 || minutes % 6 === 0
    ? String(minutes / 60)
    : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;

export function doneByText(day: Day | null, today: Day): string {
  if (!day) return t("plan.noFigure");
  if (day <= today) return t("common.today");
  if (monthOf(day) === monthOf(today)) return dayText(day, "EEE d");
  return dayText(day, dayNumber(day) - dayNumber(today) < 300 ? "d MMM" : "MMM yyyy");
}

export const shortfallText = ({ shortfall, verdict, extraBlocks }: Forecast): string =>
  t(verdict === "tight" ? "plan.shortWithBlocks" : "plan.short", {
    duration: durationText(shortfall),
    count: extraBlocks,
  });

export function outlookSentence(plan: Plan): string {
  const { forecast } = plan;
  const outlook = outlookOf(plan);
  if (!forecast) return t(`plan.says.${outlook}`, { duration: durationText(plan.minutesLeft) });
  if (outlook !== "onTrack")
    return t(`plan.says.${outlook}`, { shortfall: shortfallText(forecast) });
  const spare = -forecast.shortfall;
  return spare <= forecast.time / 10
    ? t("plan.says.onlyJust")
    : t("plan.says.onTrack", { duration: durationText(spare) });
}

/** Where the figures come from. */
export function basisText({ overrun, deadline, forecast }: Plan, timeText: ClockText): string {
  const date = dayText(deadline.date, "EEE d MMM");
  const until = deadline.time
    ? t("plan.basis.untilTime", { date, time: timeText(deadline.time) })
    : t("plan.basis.untilMidnight", { date });
  const percent = Math.max(Math.round(100 * (overrun - 1)), 1);
  const work = overrun > 1 ? t("plan.basis.overrun", { percent }) : t("plan.basis.asEstimated");
  return forecast ? `${until} ${work}` : work;
}

export function shippedText({ dueOn, shippedOn }: ShippedMilestone): string {
  const daysLate = dayNumber(shippedOn) - dayNumber(dueOn);
  const date = dayText(shippedOn);
  if (daysLate === 0) return t("shipping.onTime", { date });
  return t(daysLate < 0 ? "shipping.early" : "shipping.late", { date, count: Math.abs(daysLate) });
}
