// When a block's focus took place: its span without its pauses.
import { SECOND } from "./calendar";
import { sum } from "./lists";
import type { Block } from "./records";

export interface Interval {
  from: number;
  to: number;
}

export type Span = Pick<Block, "startedAt" | "endedAt" | "focusSecs" | "pauses">;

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
