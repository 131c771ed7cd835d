import { type Day, daysFrom, mondayOf, shiftDay } from "../calendar";
import type { History } from "../history";
import { progressOn } from "./goal";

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
export function heatmap(
  history: History,
  today: Day,
  milestoneDays: readonly Day[] = [],
): HeatCell[] {
  const first = shiftDay(mondayOf(today), -7 * (HEATMAP_WEEKS - 1));
  return daysFrom(first, 7 * HEATMAP_WEEKS).map((day) => {
    const { completed: count, goal } = progressOn(history, day, milestoneDays);
    return { day, count, shade: shadeOf(count, goal), isFuture: day > today };
  });
}
