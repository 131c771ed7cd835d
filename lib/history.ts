// Looks up blocks through a summary of each month, so that no screen walks the whole history.
import { type Day, dayNumber, shiftDay } from "./calendar";
import { memoizeWeak, inOrder, monthOf, type ByMonth } from "./months";
import type { Block } from "./records";

interface MonthSummary {
  byDay: Map<Day, Block[]>;
  completedByDayNumber: Map<number, number>;
  completedByTask: Map<string, number>;
  cadenceIds: Set<string>;
  prompts: Block[];
}

export function tally<Key>(counts: Map<Key, number>, key: Key, amount: number): void {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

export const countCompleted = (blocks: readonly Block[]): number =>
  blocks.filter((block) => block.completed).length;

/** A block that was stopped within its first minute was a slip, not a use of its cadence. */
export const wasWorked = (block: Block): boolean => block.focusSecs >= 60;

export const summarise = memoizeWeak((blocks: readonly Block[]): MonthSummary => {
  const summary: MonthSummary = {
    byDay: new Map(),
    completedByDayNumber: new Map(),
    completedByTask: new Map(),
    cadenceIds: new Set(),
    prompts: [],
  };
  for (const block of blocks) {
    const sameDay = summary.byDay.get(block.day);
    if (sameDay) sameDay.push(block);
    else summary.byDay.set(block.day, [block]);
    if (block.completed && block.taskId) tally(summary.completedByTask, block.taskId, 1);
    if (wasWorked(block)) summary.cadenceIds.add(block.cadenceId);
    if (block.prompt) summary.prompts.push(block);
  }
  for (const [day, sameDay] of summary.byDay) {
    summary.completedByDayNumber.set(dayNumber(day), countCompleted(sameDay));
  }
  return summary;
});

export const summaries = memoizeWeak((blocks: ByMonth<Block>) => inOrder(blocks).map(summarise));

/** ByMonth are byMonth by UTC, so a local day at a month's edge can reach into the next or the last. */
export function monthsHolding(day: Day): string[] {
  const date = day.slice(8);
  const near = date === "01" || date >= "28" ? [shiftDay(day, -1), shiftDay(day, 1)] : [day];
  return [...new Set(near.map(monthOf))];
}

export const blocksOn = (blocks: ByMonth<Block>, day: Day): Block[] =>
  monthsHolding(day).flatMap((month) => {
    const byMonth = blocks[month];
    return (byMonth && summarise(byMonth).byDay.get(day)) ?? [];
  });

/** Rounded per block, so that chart, log and export add up alike. */
export const minutesOf = (block: Block): number => Math.round(block.focusSecs / 60);

export const totalMinutes = (blocks: readonly Block[]): number =>
  blocks.reduce((sum, block) => sum + minutesOf(block), 0);

export const waitingPrompts = memoizeWeak((blocks: ByMonth<Block>) =>
  summaries(blocks).flatMap(({ prompts }) => prompts),
);

/**
 * Adds up one of the months' counts over the whole history. The sum is kept, and corrected by
 * only the months that differ from the last call's.
 */
function summed<Key>(
  countsOf: (month: MonthSummary) => ReadonlyMap<Key, number>,
): (blocks: ByMonth<Block>) => ReadonlyMap<Key, number> {
  const sum = new Map<Key, number>();
  let counted: readonly MonthSummary[] = [];
  const add = (month: MonthSummary | undefined, sign: number): void => {
    if (month) countsOf(month).forEach((count, key) => tally(sum, key, sign * count));
  };
  return (blocks) => {
    const months = summaries(blocks);
    if (months === counted) return sum;
    for (let at = 0; at < months.length || at < counted.length; at++) {
      if (months[at] === counted[at]) continue;
      add(counted[at], -1);
      add(months[at], 1);
    }
    counted = months;
    return sum;
  };
}

export const completedByDayNumber = summed((month) => month.completedByDayNumber);

export const completedByTask = summed((month) => month.completedByTask);

export const completedOnTask = (blocks: ByMonth<Block>, taskId: string): number =>
  completedByTask(blocks).get(taskId) ?? 0;
