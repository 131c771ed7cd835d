// The plan in words. This is the only place where its figures are rounded.
import { type Day, dayNumber, twoDigits } from "../calendar";
import { monthOf } from "../months";
import { LIMITS, type ShippedMilestone, type Week } from "../records";
import { dayText, durationText } from "../wording";
import type { Forecast } from "./forecast";
import { outlookOf, type Plan } from "./plan";

import { t } from "@/locales/i18n";

/** A forecast is no more exact than this, and some time is never shown as none. */
export function forecastText(minutes: number): string {
  const step = minutes < 120 ? 10 : 30;
  return durationText(minutes > 0 ? Math.max(step, Math.round(minutes / step) * step) : 0);
}

/** Tens would make a Sprint of 25 minutes half an hour. */
const rateText = (minutes: number): string =>
  minutes < 60 ? durationText(Math.max(Math.round(minutes / 5) * 5, 1)) : forecastText(minutes);

/** Hours as they would be typed: "5", "1.5" or "1:20". */
export const hoursText = (minutes: number): string =>
  minutes % 15 === 0 || minutes % 6 === 0
    ? String(minutes / 60)
    : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;

/** A learnt week, to the quarter of an hour. */
export const roundedWeek = (week: Week): Week =>
  week.map((minutes) => Math.min(Math.round(minutes / 15) * 15, LIMITS.weekday.max * 60));

export function doneByText(day: Day | null, today: Day): string {
  if (!day) return t("plan.noFigure");
  if (day === today) return t("common.today");
  if (monthOf(day) === monthOf(today)) return dayText(day, "EEE d");
  return dayText(day, dayNumber(day) - dayNumber(today) < 300 ? "d MMM" : "MMM yyyy");
}

export const shortfallText = ({ shortfall, verdict, extraBlocks }: Forecast): string =>
  t(verdict === "tight" ? "plan.shortWithBlocks" : "plan.short", {
    duration: forecastText(shortfall),
    count: extraBlocks,
  });

export function outlookSentence(plan: Plan): string {
  const { forecast } = plan;
  const outlook = outlookOf(plan);
  if (!forecast) return t(`plan.says.${outlook}`, { duration: forecastText(plan.minutesLeft) });
  if (outlook !== "onTrack")
    return t(`plan.says.${outlook}`, { shortfall: shortfallText(forecast) });
  const spare = -forecast.shortfall;
  return spare <= forecast.time / 10
    ? t("plan.says.onlyJust")
    : t("plan.says.onTrack", { duration: forecastText(spare) });
}

/** Where the figures come from. */
export function basisText({ rate: { minutes, samples }, deadline }: Plan): string {
  const duration = rateText(minutes);
  const rate = t(samples > 0 ? "plan.basis.measured" : "plan.basis.guess", {
    duration,
    count: samples,
  });
  return deadline.daysLeft > 0 ? `${rate} ${t("plan.basis.dueDayFree")}` : rate;
}

export function shippedText({ dueOn, shippedOn }: ShippedMilestone): string {
  const daysLate = dayNumber(shippedOn) - dayNumber(dueOn);
  const date = dayText(shippedOn);
  if (daysLate === 0) return t("shipping.onTime", { date });
  return t(daysLate < 0 ? "shipping.early" : "shipping.late", { date, count: Math.abs(daysLate) });
}
