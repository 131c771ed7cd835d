// The finished blocks and the minutes that each task has had.
import type { Day } from "./calendar";
import {
  append,
  blocksAfter,
  countCompleted,
  type History,
  type MonthSummary,
  summaries,
  totalMinutes,
  type Totals,
} from "./history";
import { memoizeWeak } from "./memoize";
import { type ByMonth, monthOf } from "./months";
import type { Block } from "./records";

/** A task is worked on in few months, and the month of its creation leads to them. */
const summariesByTaskMonth = memoizeWeak((blocks: ByMonth<Block>) => {
  const index = new Map<string, MonthSummary[]>();
  for (const summary of summaries(blocks))
    for (const month of summary.taskMonths) append(index, month, summary);
  return index;
});

export function totalsOnTask({ blocks }: History, taskId: string): Totals {
  const sum = { completed: 0, minutes: 0 };
  for (const { byTask } of summariesByTaskMonth(blocks).get(monthOf(taskId)) ?? []) {
    sum.completed += byTask.get(taskId)?.completed ?? 0;
    sum.minutes += byTask.get(taskId)?.minutes ?? 0;
  }
  return sum;
}

/** The same without blocks that are dated after today, which count in no multiplier or plan. */
export function taskTotalsUpTo(history: History, today: Day): (taskId: string) => Totals {
  const future = blocksAfter(history, today);
  return (taskId) => {
    const { completed, minutes } = totalsOnTask(history, taskId);
    const own = future.filter((block) => block.taskId === taskId);
    return { completed: completed - countCompleted(own), minutes: minutes - totalMinutes(own) };
  };
}
