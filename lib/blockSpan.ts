// When a block that is entered by hand starts and ends.
import {
  type Day,
  daysFrom,
  instantOf,
  isBeforeDayStart,
  type LocalTime,
  localTimeOf,
  MINUTE,
  SECOND,
  shiftDay,
  toIso,
  workdayAt,
  workdayOf,
} from "./calendar";
import type { Data } from "./data";
import { blocksOn, minutesOf } from "./history";
import type { Block, Settings } from "./records";
import { isInFocus } from "./timer/state";

export type Span = Pick<Block, "startedAt" | "endedAt" | "focusSecs">;

/** What the user left alone stays exact: the seconds, the pauses and the zone of the start. */
export function spanOf(fields: LocalTime & { minutes: number }, old?: Block): Span {
  const keepsStart = old?.day === fields.day && old.time === fields.time;
  const keepsLength = old && minutesOf(old) === fields.minutes;
  const start = keepsStart ? Date.parse(old.startedAt) : instantOf(fields);
  const focusSecs = keepsLength ? old.focusSecs : (fields.minutes * MINUTE) / SECOND;
  const endedAt = keepsStart && keepsLength ? old.endedAt : toIso(start + focusSecs * SECOND);
  return { startedAt: toIso(start), endedAt, focusSecs };
}

/** The start of a block that ends at this time of day, on the given day. */
export function startOfMissedBlock(
  day: Day,
  minutes: number,
  now: number,
  settings: Settings,
): LocalTime {
  const start = localTimeOf(now - minutes * MINUTE);
  if (day >= workdayAt(now, settings)) return start;
  return { day: isBeforeDayStart(start.time, settings) ? shiftDay(day, 1) : day, time: start.time };
}

/** Another block, recorded or running, that has a minute or more of this span too. */
export function overlapping(
  data: Data,
  fields: LocalTime & { minutes: number },
  now: number,
  old?: Block,
): LocalTime | undefined {
  const { startedAt, endedAt } = spanOf(fields, old);
  const { timer, settings } = data;
  const running = isInFocus(timer) ? [{ ...timer.block, endedAt: toIso(now) }] : [];
  const sharedTime = (other: Pick<Span, "startedAt" | "endedAt">): number =>
    Math.min(Date.parse(endedAt), Date.parse(other.endedAt)) -
    Math.max(Date.parse(startedAt), Date.parse(other.startedAt));
  const nearby = daysFrom(shiftDay(workdayOf(fields, settings), -1), 3).flatMap((day) =>
    blocksOn(data, day),
  );
  return [...nearby, ...running].find(
    (other) => other.id !== old?.id && sharedTime(other) >= MINUTE,
  );
}
