// The time that a project has been getting.
import { type Day, dayOf, daysUpTo, shiftDay, weekdayOf } from "../calendar";
import { append, blocksOn, type History, minutesOf, tally, totalMinutes } from "../history";
import { sum } from "../lists";
import { memoizeWeak } from "../memoize";
import { findById, inOrder } from "../months";
import type { Block, Project, Task, Week } from "../records";
import { taskTotalsUpTo } from "../taskTotals";

const LEARNING_DAYS = 8 * 7;

export interface Effort {
  /** Each weekday's mean. Null until there are 7 days to go by, and if none had any time. */
  learntWeek: Week | null;
  /** In the 7 days before today, once the project is that old. */
  minutesLastWeek: number | null;
  minutesToday: number;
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

/** `days` are the minutes of each day up to yesterday. */
function weekdayMeans(days: readonly number[], today: Day): Week {
  const weekdayAt = (index: number): number =>
    (weekdayOf(today) + LEARNING_DAYS - days.length + index) % 7;
  return Array.from({ length: 7 }, (_, weekday) => {
    const same = days.filter((_minutes, index) => weekdayAt(index) === weekday);
    return sum(same) / same.length;
  });
}

/** By day. Deleting a task does not undo its hours, where they can be no other project's. */
function recentBlocks(history: History, project: Project, today: Day): Block[][] {
  const days = daysUpTo(today, LEARNING_DAYS + 1).map((day) => blocksOn(history, day));
  const taskOf = (block: Block): Task | undefined => findById(history.tasks, block.taskId);
  const isAlone =
    project.active &&
    days.flat().every((block) => (taskOf(block)?.projectId ?? project.id) === project.id);
  const isOwn = (block: Block): boolean => {
    const task = taskOf(block);
    if (task) return task.projectId === project.id;
    return isAlone && block.taskId !== null && block.endedAt > project.createdAt;
  };
  return days.map((blocks) => blocks.filter(isOwn));
}

export function effortOn(history: History, project: Project, today: Day): Effort {
  const recent = recentBlocks(history, project, today);
  const before = recent.map(totalMinutes);
  const minutesToday = before.pop() ?? 0;

  const firstWorked = before.findIndex((minutes) => minutes > 0);
  const isOld = hasEarlierWork(history, project.id, today, recent.flat());
  const days = firstWorked < 0 ? [] : before.slice(isOld ? 0 : firstWorked);
  const isWeekOld = days.length >= 7 || dayOf(Date.parse(project.createdAt)) <= shiftDay(today, -7);
  return {
    learntWeek: days.length >= 7 ? weekdayMeans(days, today) : null,
    minutesLastWeek: isWeekOld ? sum(before.slice(-7)) : null,
    minutesToday,
  };
}
