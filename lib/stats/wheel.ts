import { type Day, daysUpTo } from "../calendar";
import { blocksOn, tally } from "../history";
import type { ByMonth } from "../months";
import type { Block } from "../records";

/** Completed blocks of the last 30 days, counted by the hour in which they started. */
export function blocksByHour(blocks: ByMonth<Block>, today: Day): number[] {
  const counts = new Map<number, number>();
  for (const block of daysUpTo(today, 30).flatMap((day) => blocksOn(blocks, day))) {
    if (block.completed) tally(counts, Number(block.time.slice(0, 2)), 1);
  }
  return Array.from({ length: 24 }, (_, hour) => counts.get(hour) ?? 0);
}
