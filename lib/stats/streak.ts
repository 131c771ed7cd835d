import { type Day, dayNumber } from "../calendar";
import { completedByDayNumber } from "../history";
import type { ByMonth } from "../months";
import type { Block } from "../records";

export interface Streaks {
  current: number;
  best: number;
  /** While today is short of the goal: the blocks that it lacks, and the streak that they make. */
  atStake: { blocks: number; days: number } | null;
}

export function streaks(blocks: ByMonth<Block>, goal: number, today: Day): Streaks {
  const counts = completedByDayNumber(blocks);
  const reached = (day: number): boolean => (counts.get(day) ?? 0) >= goal;
  const runEndingOn = (day: number): number => {
    let length = 0;
    while (reached(day - length)) length += 1;
    return length;
  };

  let best = 0;
  counts.forEach((count, day) => {
    if (count >= goal && !reached(day + 1)) best = Math.max(best, runEndingOn(day));
  });

  const doneToday = counts.get(dayNumber(today)) ?? 0;
  const untilYesterday = runEndingOn(dayNumber(today) - 1);
  if (doneToday >= goal) return { current: untilYesterday + 1, best, atStake: null };
  return {
    current: doneToday === 0 ? untilYesterday : 0,
    best,
    atStake: { blocks: goal - doneToday, days: untilYesterday + 1 },
  };
}
