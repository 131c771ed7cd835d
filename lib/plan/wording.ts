// The plan in words. This is the only place where its figures are rounded.
import { dayNumber } from "../calendar";
import type { ShippedMilestone } from "../records";
import { FEWEST_SAMPLES } from "../stats/multiplier";
import { dayText, durationText } from "../wording";
import { FEWEST_PACE_DAYS } from "./pace";
import type { Plan } from "./plan";

import { t } from "@/locales/i18n";

const DAY_MIN = 24 * 60;

/** Some time is never shown as none. */
export const minutesText = (minutes: number): string =>
  durationText(minutes > 0 ? Math.max(1, Math.round(minutes)) : 0);

/** A need that no day could hold is not given as if it were a figure to aim for. */
export function needText({ need, outlook, minutesLeft, minutesToday }: Plan): string {
  if (outlook.kind === "overdue") return t("plan.noFigure");
  // The last day is too short for the work, but that is how long it would have to be.
  const dayLength = need ?? minutesToday + minutesLeft;
  return dayLength > DAY_MIN ? t("plan.overADay") : minutesText(dayLength);
}

export function outlookTitle({ outlook: { kind }, putOff }: Plan): string {
  return t(kind === "noTasks" && putOff.length > 0 ? "plan.title.allPutOff" : `plan.title.${kind}`);
}

export function outlookSentence({ outlook, putOff, pace, isLastDay, deadline }: Plan): string {
  switch (outlook.kind) {
    case "onTrack":
      return outlook.spare < 1
        ? t("plan.says.justFits")
        : t("plan.says.onTrack", { duration: minutesText(outlook.spare) });
    case "tight":
      return [
        t(isLastDay ? "plan.says.tightToday" : "plan.says.tight", {
          count: outlook.milestoneBlocks,
        }),
        pace?.minutes
          ? t("plan.says.atPace", { duration: minutesText(outlook.excess) })
          : t("plan.says.noRecentWork"),
      ].join(" ");
    case "tooMuch":
      return t(deadline.daysLeft > 0 ? "plan.says.tooMuch" : "plan.says.tooMuchToday", {
        duration: minutesText(outlook.excess),
      });
    case "noPace":
      return t("plan.says.noPace", { days: FEWEST_PACE_DAYS });
    case "noTasks":
      return t(putOff.length > 0 ? "plan.says.allPutOff" : "plan.says.noTasks");
    case "overdue":
      return t("plan.says.overdue");
  }
}

/** Where the figures come from. */
export function basisText({ rate, pace, deadline, isLastDay }: Plan): string {
  const duration = minutesText(rate.minutes);
  return [
    rate.samples === null
      ? t("plan.basis.guess", { duration, samples: FEWEST_SAMPLES })
      : t("plan.basis.measured", { duration, samples: rate.samples }),
    pace && t("plan.basis.pace", { days: pace.days }),
    deadline.daysLeft > 0 && t("plan.basis.dueDayFree"),
    deadline.daysLeft === 0 && !isLastDay && t("plan.basis.tonight"),
  ]
    .filter(Boolean)
    .join(" ");
}

export function shippedText({ dueOn, shippedOn }: ShippedMilestone): string {
  const daysLate = dayNumber(shippedOn) - dayNumber(dueOn);
  const date = dayText(shippedOn);
  if (daysLate === 0) return t("shipping.onTime", { date });
  return t(daysLate < 0 ? "shipping.early" : "shipping.late", { date, count: Math.abs(daysLate) });
}
