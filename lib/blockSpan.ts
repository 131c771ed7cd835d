// Where a block that is entered by hand lies in time, and which time is free for it.
import {
  type Day,
  HOUR,
  instantOf,
  isBeforeDayStart,
  type LocalTime,
  localTimeOf,
  MINUTE,
  SECOND,
  shiftDay,
  startOfMinute,
  timeOf,
  toIso,
  twoDigits,
  workdayAt,
  workdayOf,
} from "./calendar";
import type { Records } from "./data";
import { focusIntervals, type Interval, pausesField, type Span } from "./focusTime";
import { blocksAround, blocksOn, type History, minutesOf } from "./history";
import { type Block, LIMITS } from "./records";
import { runningRecord } from "./timer/blocks";

/** As the editor has it. `day` is the log's day, whatever the time. */
export type Slot = LocalTime & { minutes: number };

type Placement = Span & Pick<Block, "day" | "time" | "firstTime">;

interface Zone {
  instantOf: (local: LocalTime) => number;
  localTimeOf: (instant: number) => LocalTime;
}

const NOON = "12:00";
const FURTHEST_ZONE = 14 * HOUR;

const asUtc = ({ day, time }: LocalTime): number => Date.parse(`${day}T${time}Z`);

/** The calendar's date and time at its start. A switch after midnight keeps the `day` before. */
export function localStartOf({ day, time, firstTime = time, startedAt }: Block): LocalTime {
  const next = { day: shiftDay(day, 1), time };
  return time < firstTime && asUtc(next) - Date.parse(startedAt) <= FURTHEST_ZONE
    ? next
    : { day, time };
}

/** The zone in which a block was recorded: the phone's own, or else one with that block's offset. */
function zoneOf(block: Block | undefined): Zone {
  const start = block ? startOfMinute(Date.parse(block.startedAt)) : 0;
  const offset = block ? asUtc(localStartOf(block)) - start : 0;
  if (!block || offset === asUtc(localTimeOf(start)) - start) return { instantOf, localTimeOf };
  return {
    instantOf: (local) => asUtc(local) - offset,
    localTimeOf: (instant) => ({
      day: toIso(instant + offset).slice(0, 10),
      time: toIso(instant + offset).slice(11, 16),
    }),
  };
}

/** A block that is added to a past day is read in the zone where that day was spent. */
const zoneFor = (history: History, day: Day, now: number, old?: Block): Zone =>
  zoneOf(
    old ?? (day < workdayAt(now, history.settings) ? blocksOn(history, day).at(-1) : undefined),
  );

function startOfSlot(
  history: History,
  { day, time }: Slot,
  now: number,
  old?: Block,
): Omit<Placement, "endedAt" | "focusSecs"> {
  const { settings } = history;
  const isSameDay = old && workdayOf(old, settings) === day;
  const piece = old?.firstTime && { day: old.day, firstTime: old.firstTime };
  if (isSameDay && old.time === time)
    return { day: old.day, time, startedAt: old.startedAt, ...piece };
  // What a switch carried past the day's end stays there, and still counts for that day.
  const reach = `${twoDigits(settings.dayStartHour + LIMITS.blockMin.max / 60)}:00`;
  const staysPastEnd =
    isSameDay &&
    workdayOf(localStartOf(old), settings) !== day &&
    (time < reach || time < old.time);
  const local = {
    day: staysPastEnd || isBeforeDayStart(time, settings) ? shiftDay(day, 1) : day,
    time,
  };
  const zone = zoneFor(history, day, now, old);
  const start = zone.instantOf(local);
  return { ...zone.localTimeOf(start), startedAt: toIso(start), ...(staysPastEnd && piece) };
}

/** A span that was left alone stays exact. One that was changed is what the form shows, with no pause. */
export function placementOf(history: History, slot: Slot, now: number, old?: Block): Placement {
  const start = startOfSlot(history, slot, now, old);
  const focusSecs = old && minutesOf(old) === slot.minutes ? old.focusSecs : slot.minutes * 60;
  if (start.startedAt === old?.startedAt && focusSecs === old.focusSecs)
    return { ...start, focusSecs, ...pausesField(old.pauses ?? []), endedAt: old.endedAt };
  return { ...start, focusSecs, endedAt: toIso(Date.parse(start.startedAt) + focusSecs * SECOND) };
}

/** The other blocks that a slot could meet, the running one included. */
export const neighboursOf = (records: Records, day: Day, now: number, old?: Block): Block[] =>
  blocksAround(records, day)
    .concat(runningRecord(records.timer, now) ?? [])
    .filter(({ id }) => id !== old?.id);

/** The stretches of a day, up to now, in which no block has its focus. In whole minutes, earliest first. */
function freeGaps(records: Records, day: Day, now: number, old?: Block): Interval[] {
  const zone = zoneFor(records, day, now, old);
  const edgeOf = (date: Day): number =>
    zone.instantOf({ day: date, time: `${twoDigits(records.settings.dayStartHour)}:00` });
  const end = Math.min(edgeOf(shiftDay(day, 1)), now);
  const busy = neighboursOf(records, day, now, old)
    .flatMap(focusIntervals)
    .sort((a, b) => a.from - b.from);
  let from = edgeOf(day);
  return [...busy, { from: end, to: end }].flatMap((next) => {
    const gap = { from: startOfMinute(from), to: startOfMinute(Math.min(next.from, end)) };
    from = Math.max(from, next.to);
    return gap.to > gap.from ? gap : [];
  });
}

/** The first and last time of the gap that is nearest to an instant, of those that hold the slot. */
export function freeTimeNear(
  records: Records,
  { day, minutes }: Slot,
  instant: number,
  now: number,
  old?: Block,
): string[] | undefined {
  const length = minutes * MINUTE;
  const move = ({ from, to }: Interval): number => Math.max(from - instant, instant + length - to);
  const [gap] = freeGaps(records, day, now, old)
    .filter(({ from, to }) => to - from >= length)
    .sort((a, b) => move(a) - move(b));
  return (
    gap && [gap.from, gap.to].map((edge) => zoneFor(records, day, now, old).localTimeOf(edge).time)
  );
}

/** In the latest gap that holds it: as late as can be today, and nearest to noon on a past day. */
export function freeSlot(records: Records, day: Day, minutes: number, now: number): Slot {
  const gaps = freeGaps(records, day, now);
  const gap = gaps.findLast(({ from, to }) => to - from >= minutes * MINUTE) ?? gaps.at(-1);
  if (!gap) return { day, time: timeOf(now), minutes };
  const zone = zoneFor(records, day, now);
  const length = Math.min(minutes * MINUTE, gap.to - gap.from);
  const wanted = day < workdayAt(now, records.settings) ? zone.instantOf({ day, time: NOON }) : now;
  const start = Math.max(gap.from, Math.min(wanted, gap.to - length));
  return { day, time: zone.localTimeOf(start).time, minutes: length / MINUTE };
}
