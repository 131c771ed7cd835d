import { type Day, daysUpTo, hourOf } from "../calendar";
import { blocksOn, type History, tally } from "../history";

/** Completed blocks of the last 30 days, counted by the hour in which they started. */
export function blocksByHour(history: History, today: Day): number[] {
  const counts = new Map<number, number>();
  for (const block of daysUpTo(today, 30).flatMap((day) => blocksOn(history, day))) {
    if (block.completed) tally(counts, hourOf(block.time), 1);
  }
  return Array.from({ length: 24 }, (_, hour) => counts.get(hour) ?? 0);
}
