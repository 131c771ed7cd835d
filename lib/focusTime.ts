// When a block's focus took place: its span without its pauses.
import { MINUTE, SECOND } from "./calendar";
import { sum } from "./lists";
import { type Block, MOST_PAUSES } from "./records";

export interface Interval {
  from: number;
  to: number;
}

export type Span = Pick<Block, "startedAt" | "endedAt" | "focusSecs" | "pauses">;

type Pauses = NonNullable<Span["pauses"]>;

/** A pause of under a minute frees no time, and of many only the longest are kept. */
export function withPause(pauses: Pauses = [], focusBefore: number, length: number): Pauses {
  if (length < MINUTE) return pauses;
  const all: Pauses = [...pauses, [focusBefore, Math.floor(length / SECOND)]];
  const longest = [...all].sort((a, b) => b[1] - a[1]).slice(0, MOST_PAUSES);
  return all.filter((pause) => longest.includes(pause));
}

/** Most blocks have no pause, and store none. */
export const pausesField = (pauses: Pauses): Pick<Span, "pauses"> =>
  pauses.length > 0 ? { pauses } : {};

export function focusIntervals({ startedAt, endedAt, pauses = [] }: Span): Interval[] {
  const intervals: Interval[] = [];
  let [from, focused] = [Date.parse(startedAt), 0];
  for (const [focusBefore, pauseSecs] of pauses) {
    const to = from + (focusBefore - focused) * SECOND;
    intervals.push({ from, to });
    [from, focused] = [to + pauseSecs * SECOND, focusBefore];
  }
  return [...intervals, { from, to: Date.parse(endedAt) }];
}

export const timeWithin = (span: Span, { from, to }: Interval): number =>
  sum(
    focusIntervals(span).map((own) => Math.max(0, Math.min(own.to, to) - Math.max(own.from, from))),
  );

export const sharedTime = (span: Span, other: Span): number =>
  sum(focusIntervals(span).map((own) => timeWithin(other, own)));

/** The whole minutes of pause whose place is not known, as in the records of earlier releases. */
const unplacedPause = (span: Span): number =>
  MINUTE * Math.max(Math.floor((sharedTime(span, span) - span.focusSecs * SECOND) / MINUTE), 0);

/** The first of `others` whose focus has a minute or more in common with that of `span`. */
export function firstOverlap<Other extends Span>(
  span: Span,
  others: readonly Other[],
): Other | undefined {
  return others.find((other) => {
    const shared = sharedTime(span, other) - unplacedPause(span);
    if (shared < MINUTE) return false;
    const filled = sum(others.map((rest) => (rest === other ? 0 : sharedTime(rest, other))));
    return shared - Math.max(unplacedPause(other) - filled, 0) >= MINUTE;
  });
}
