import { type Day, shiftDay, startOfWorkday, toIso } from "./calendar";
import type { History } from "./history";
import { memoizeWeak } from "./memoize";
import { isPutOff } from "./milestone";
import { inOrder, type ByMonth } from "./months";
import type { Project, Task } from "./records";

export const TASK_FILTERS = ["open", "done", "all"] as const;
export type TaskFilter = (typeof TASK_FILTERS)[number];

export interface TaskGroup {
  project: Project | null;
  tasks: Task[];
}

interface TaskSummary extends Record<Task["status"], Task[]> {
  projectIds: Set<string | null>;
  lastCompletedAt: string;
}

/** One pass over a month's tasks, for all that is asked of them. */
export const summariseTasks = memoizeWeak((tasks: readonly Task[]): TaskSummary => {
  const summary: TaskSummary = { open: [], done: [], projectIds: new Set(), lastCompletedAt: "" };
  for (const task of tasks) {
    summary[task.status].push(task);
    summary.projectIds.add(task.projectId);
    if (task.completedAt && task.completedAt > summary.lastCompletedAt)
      summary.lastCompletedAt = task.completedAt;
  }
  return summary;
});

export const openTasks = memoizeWeak((tasks: ByMonth<Task>) =>
  inOrder(tasks).flatMap((month) => summariseTasks(month).open),
);

/** The tasks that were completed on these days, or in between. */
export function doneBetween({ tasks, settings }: History, first: Day, last: Day): Task[] {
  const since = toIso(startOfWorkday(first, settings));
  const until = toIso(startOfWorkday(shiftDay(last, 1), settings));
  return Object.values(tasks)
    .map(summariseTasks)
    .flatMap(({ done, lastCompletedAt }) => (lastCompletedAt >= since ? done : []))
    .filter(({ completedAt }) => completedAt && completedAt >= since && completedAt < until);
}

const latestDoneFirst = (a: Task, b: Task): number =>
  (a.completedAt ?? "") < (b.completedAt ?? "") ? 1 : -1;

/** Open tasks are a queue, oldest first. The other lists are history. */
const LISTS: Record<TaskFilter, (tasks: ByMonth<Task>) => Task[]> = {
  open: openTasks,
  done: memoizeWeak((tasks) =>
    inOrder(tasks)
      .flatMap((month) => summariseTasks(month).done)
      .reverse()
      .sort(latestDoneFirst),
  ),
  all: (tasks) => inOrder(tasks).flat().reverse(),
};

export const activeFirst = memoizeWeak((projects: readonly Project[]): readonly Project[] =>
  [...projects].sort((a, b) => Number(b.active) - Number(a.active)),
);

function withPutOffLast({ project, tasks }: TaskGroup): TaskGroup {
  const putOff = tasks.filter((task) => task.putOffFrom !== undefined && isPutOff(task, project));
  if (putOff.length === 0) return { project, tasks };
  return { project, tasks: [...tasks.filter((task) => !isPutOff(task, project)), ...putOff] };
}

/**
 * The active project's tasks come first and those with no project last. Tasks put off end their
 * group.
 */
export function groupTasks(
  tasks: ByMonth<Task>,
  projects: readonly Project[],
  filter: TaskFilter,
): TaskGroup[] {
  const loose: TaskGroup = { project: null, tasks: [] };
  const groups = new Map<string | null, TaskGroup>(
    activeFirst(projects).map((project) => [project.id, { project, tasks: [] }]),
  );
  for (const task of LISTS[filter](tasks)) {
    (groups.get(task.projectId) ?? loose).tasks.push(task);
  }
  return [...groups.values(), loose].filter((group) => group.tasks.length > 0).map(withPutOffLast);
}
