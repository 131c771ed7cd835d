// Whether some work fits into a project's week before a due day. All figures are unrounded minutes.
import { MILESTONE } from "../cadences";
import {
  type Day,
  dayNumber,
  dayOf,
  MINUTE,
  shiftDay,
  startOf,
  startOfWorkday,
  weekdayOf,
  workdayAt,
} from "../calendar";
import { sum } from "../lists";
import type { Settings, Week } from "../records";

/** The rest of the clock goes to breaks. */
const FOCUS_SHARE = 4 / 5;
const WORKING_DAY_MIN = 30;
const LATEST_DONE_WEEKS = 100 * 52;

/** Keeps a sum of fractions from tipping a comparison that is really a tie. */
const ROUNDING_ERROR = 1e-6;

export type Verdict = "onTrack" | "tight" | "tooMuch";

export interface Forecast {
  verdict: Verdict;
  time: number;
  /** The work less the time. Below 0, it is time to spare. */
  shortfall: number;
  /** The Milestone blocks that cover the shortfall. */
  extraBlocks: number;
  /** Null if the week has too little time to tell. */
  doneBy: Day | null;
  todaysShare: number;
  toGo: number;
}

export interface Today {
  day: Day;
  /** What the project has had. */
  spent: number;
  /** Until the day ends. */
  clockLeft: number;
}

/** The due day begins and ends by the calendar, whatever the hour at which other days start. */
export function todayBefore(due: Day, now: number, settings: Settings, spent: number): Today {
  const workday = workdayAt(now, settings);
  const day = dayOf(now) === due ? due : workday;
  const next = shiftDay(day, 1);
  const end = day === due ? startOf(next).getTime() : startOfWorkday(next, settings);
  return { day, spent: day === workday ? spent : 0, clockLeft: (end - now) / MINUTE };
}

/** The week, turned so that it begins tomorrow. */
function weekAfter(day: Day, week: Week): Week {
  const tomorrow = weekdayOf(day) + 1;
  return [...week.slice(tomorrow), ...week.slice(0, tomorrow)];
}

const sumOver = (days: number, week: Week): number =>
  Math.floor(days / 7) * sum(week) + sum(week.slice(0, days % 7));

/** How many days of the week cover the work. */
function daysFor(work: number, week: Week): number | null {
  if (work <= ROUNDING_ERROR) return 0;
  const wholeWeeks = Math.floor((work - ROUNDING_ERROR) / sum(week));
  if (wholeWeeks > LATEST_DONE_WEEKS) return null;
  let days = 7 * wholeWeeks;
  while (sumOver(days, week) < work - ROUNDING_ERROR) days += 1;
  return days;
}

const extraOn = (dayLength: number): number =>
  dayLength >= WORKING_DAY_MIN ? MILESTONE.focusMin : 0;

export function forecastOf(work: number, week: Week, due: Day, today: Today): Forecast {
  const length = today.day === due ? Math.max(...week) : (week[weekdayOf(today.day)] ?? 0);
  const offeredAt = (dayLength: number): number =>
    Math.min(Math.max(dayLength - today.spent, 0), FOCUS_SHARE * today.clockLeft);
  // The due day is kept free until it has come.
  const laterDays = Math.max(dayNumber(due) - dayNumber(today.day) - 1, 0);
  const coming = weekAfter(today.day, week);
  const later = sumOver(laterDays, coming);

  const time = offeredAt(length) + later;
  const stretched =
    offeredAt(length + extraOn(length)) + later + sumOver(laterDays, coming.map(extraOn));
  const ifShort = work <= stretched + ROUNDING_ERROR ? "tight" : "tooMuch";
  const daysToDone = daysFor(work - offeredAt(length), coming);
  const evenShare = length > 0 ? ((work + today.spent) * length) / (length + later) : 0;
  const todaysShare = Math.min(evenShare, length + MILESTONE.focusMin);
  return {
    verdict: work <= time + ROUNDING_ERROR ? "onTrack" : ifShort,
    time,
    shortfall: work - time,
    extraBlocks: Math.max(0, Math.ceil((work - time - ROUNDING_ERROR) / MILESTONE.focusMin)),
    doneBy: daysToDone === null ? null : shiftDay(today.day, daysToDone),
    todaysShare,
    toGo: offeredAt(todaysShare),
  };
}
