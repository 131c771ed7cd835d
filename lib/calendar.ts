import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

/** A local calendar day, `YYYY-MM-DD`. Days sort and compare as plain strings. */
export type Day = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export const twoDigits = (value: number): string => String(value).padStart(2, "0");

export const toIso = (instant: number): string => new Date(instant).toISOString();

export function dayOf(instant: number | Date): Day {
  const date = new Date(instant);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** The local 24-hour time, `HH:MM`. */
export function timeOf(instant: number | string): string {
  const date = new Date(instant);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

export const startOf = (day: Day): Date => parseISO(day);

export const isDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && dayOf(startOf(text)) === text;

export const TIME_PATTERN = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;

export const TIME_OF_DAY = new RegExp(`^${TIME_PATTERN}$`);

export const isTimeOfDay = (text: string): boolean => TIME_OF_DAY.test(text);

export const startOfMinute = (instant: number): number => instant - (instant % MINUTE);

export const shiftDay = (day: Day, by: number): Day => dayOf(addDays(startOf(day), by));

export const mondayOf = (day: Day): Day => dayOf(startOfISOWeek(startOf(day)));

export function daysFrom(first: Day, count: number): Day[] {
  const start = startOf(first);
  return Array.from({ length: count }, (_, offset) => dayOf(addDays(start, offset)));
}

export const daysUpTo = (last: Day, count: number): Day[] =>
  daysFrom(shiftDay(last, 1 - count), count);

/** Counts dates on the calendar, so neither the zone nor daylight saving plays a part. */
export const dayNumber = (day: Day): number =>
  Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8))) /
  (24 * HOUR);

/** From 0 for Monday. */
export const weekdayOf = (day: Day): number => (dayNumber(day) + 3) % 7;

/** A reading of the local calendar and clock, as a block stores it. */
export interface LocalTime {
  day: Day;
  time: string;
}

interface DayStart {
  dayStartHour: number;
}

export const localTimeOf = (instant: number): LocalTime => ({
  day: dayOf(instant),
  time: timeOf(instant),
});

export const instantOf = ({ day, time }: LocalTime): number => parseISO(`${day}T${time}`).getTime();

export const hourOf = (time: string): number => Number(time.slice(0, 2));

/** The clock's reading at a block's end, in the zone where it began. */
export function endTimeOf(block: { time: string; startedAt: string; endedAt: string }): string {
  const minuteOf = (instant: string): number => Math.floor(Date.parse(instant) / MINUTE);
  const elapsed = (minuteOf(block.endedAt) - minuteOf(block.startedAt)) * MINUTE;
  return toIso(Date.parse(`2000-01-01T${block.time}Z`) + elapsed).slice(11, 16);
}

export const isBeforeDayStart = (time: string, { dayStartHour }: DayStart): boolean =>
  dayStartHour > 0 && hourOf(time) < dayStartHour;

/** The day that a time counts for: the small hours may still belong to the day before. */
export const workdayOf = (
  { day, time, firstTime = time }: LocalTime & { firstTime?: string },
  dayStart: DayStart,
): Day => (isBeforeDayStart(firstTime, dayStart) ? shiftDay(day, -1) : day);

export const workdayAt = (instant: number, dayStart: DayStart): Day =>
  workdayOf(localTimeOf(instant), dayStart);

export const startOfWorkday = (day: Day, { dayStartHour }: DayStart): number =>
  startOf(day).setHours(dayStartHour);
