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
