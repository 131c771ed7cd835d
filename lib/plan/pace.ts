// The time that a project has been getting.
import { type Day, daysUpTo } from "../calendar";
import { append, blocksOn, type History, minutesOf, tally, totalMinutes } from "../history";
import { memoizeWeak } from "../memoize";
import { findById, inOrder } from "../months";
import type { Block, Task } from "../records";
import { taskTotalsUpTo } from "../taskTotals";

const PACE_DAYS = 14;
export const FEWEST_PACE_DAYS = 3;

export interface Pace {
  /** A day, with days off counted as none. */
  minutes: number;
  /** How many days before today that is the mean of. */
  days: number;
}

const byProject = memoizeWeak((tasks: readonly Task[]) => {
  const groups = new Map<string | null, Task[]>();
  for (const task of tasks) append(groups, task.projectId, task);
  return groups;
});

/** Whether the project has minutes beyond `recent`. Its tasks' totals tell, with no walk of blocks. */
function hasEarlierWork(history: History, projectId: string, today: Day, recent: Block[]): boolean {
  const recentMinutes = new Map<string | null, number>();
  for (const block of recent) tally(recentMinutes, block.taskId, minutesOf(block));
  const totalsOf = taskTotalsUpTo(history, today);
  const isOlder = ({ id }: Task): boolean => totalsOf(id).minutes > (recentMinutes.get(id) ?? 0);
  return inOrder(history.tasks).some((month) => byProject(month).get(projectId)?.some(isOlder));
}

export function effortOn(
  history: History,
  projectId: string,
  today: Day,
): { pace: Pace | null; minutesToday: number } {
  const recent = daysUpTo(today, PACE_DAYS + 1).map((day) =>
    blocksOn(history, day).filter(
      ({ taskId }) => findById(history.tasks, taskId)?.projectId === projectId,
    ),
  );
  const before = recent.map(totalMinutes);
  const minutesToday = before.pop() ?? 0;

  const firstWorked = hasEarlierWork(history, projectId, today, recent.flat())
    ? 0
    : before.findIndex((minutes) => minutes > 0);
  const days = firstWorked < 0 ? 0 : PACE_DAYS - firstWorked;
  const total = before.reduce((sum, minutes) => sum + minutes);
  return { pace: days < FEWEST_PACE_DAYS ? null : { minutes: total / days, days }, minutesToday };
}
