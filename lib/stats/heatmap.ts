import { type Day, daysFrom, mondayOf, shiftDay } from "../calendar";
import { blocksOn, countCompleted } from "../history";
import type { ByMonth } from "../months";
import type { Block } from "../records";

export const HEATMAP_WEEKS = 18;

export type Shade = 0 | 1 | 2 | 3 | 4;
export const FULL_SHADE = 4;

export interface HeatCell {
  day: Day;
  count: number;
  shade: Shade;
  isFuture: boolean;
}

export function shadeOf(count: number, goal: number): Shade {
  if (count === 0) return 0;
  if (count >= goal) return FULL_SHADE;
  if (count <= 2) return 1;
  return count <= 5 ? 2 : 3;
}

/** One cell a day, from a Monday to this week's Sunday. */
export function heatmap(blocks: ByMonth<Block>, goal: number, today: Day): HeatCell[] {
  const first = shiftDay(mondayOf(today), -7 * (HEATMAP_WEEKS - 1));
  return daysFrom(first, 7 * HEATMAP_WEEKS).map((day) => {
    const count = countCompleted(blocksOn(blocks, day));
    return { day, count, shade: shadeOf(count, goal), isFuture: day > today };
  });
}
