// The time there is until a deadline, and how long a day must be to cover some work in it.
import {
  type Day,
  dayNumber,
  dayOf,
  MINUTE,
  shiftDay,
  startOf,
  startOfWorkday,
  workdayAt,
} from "../calendar";
import type { Settings } from "../records";

export interface TimeLeft {
  /** The whole days of work after today. */
  laterDays: number;
  /** Minutes on the clock until today ends. */
  restOfToday: number;
  /** Minutes that the project has had today. */
  spentToday: number;
}

/** The due day is kept free until it has come. It comes, and ends, by the calendar. */
export function timeUntil(due: Day, now: number, settings: Settings, spentToday: number): TimeLeft {
  const today = workdayAt(now, settings);
  const lastDay = dayOf(now) === due ? due : shiftDay(due, -1);
  const endOfToday = Math.min(
    startOfWorkday(shiftDay(today, 1), settings),
    startOf(shiftDay(due, 1)).getTime(),
  );
  return {
    laterDays: dayNumber(lastDay) - dayNumber(today),
    restOfToday: Math.max(0, endOfToday - now) / MINUTE,
    spentToday,
  };
}

/** The minutes of work that days of `dayLength` minutes get through. */
export const capacityAt = (dayLength: number, time: TimeLeft): number =>
  time.laterDays * dayLength + Math.min(Math.max(dayLength - time.spentToday, 0), time.restOfToday);

/** The shortest day whose capacity is `work`, or null if today is the last and ends too soon. */
export function needFor(work: number, time: TimeLeft): number | null {
  const { laterDays, restOfToday, spentToday } = time;
  if (work === 0) return 0;
  // Today has had its share already.
  if (work <= laterDays * spentToday) return work / laterDays;
  const evenShare = (work + spentToday) / (laterDays + 1);
  if (evenShare - spentToday <= restOfToday) return evenShare;
  // Today is too far gone for its share, so the later days make up for it.
  return laterDays > 0 ? (work - restOfToday) / laterDays : null;
}
