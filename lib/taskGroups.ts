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

export const byStatus = memoizeWeak((tasks: readonly Task[]) => ({
  open: tasks.filter((task) => task.status === "open"),
  done: tasks.filter((task) => task.status === "done"),
}));

export const openTasks = memoizeWeak((tasks: ByMonth<Task>) =>
  inOrder(tasks).flatMap((month) => byStatus(month).open),
);

export const projectIdsIn = memoizeWeak((tasks: readonly Task[]) => [
  ...new Set(tasks.map((task) => task.projectId)),
]);

const lastCompletion = memoizeWeak((tasks: readonly Task[]) =>
  tasks.reduce(
    (last, { completedAt }) => (completedAt && completedAt > last ? completedAt : last),
    "",
  ),
);

/** The tasks that were completed on these days, or in between. */
export function doneBetween({ tasks, settings }: History, first: Day, last: Day): Task[] {
  const since = toIso(startOfWorkday(first, settings));
  const until = toIso(startOfWorkday(shiftDay(last, 1), settings));
  return Object.values(tasks)
    .filter((month) => lastCompletion(month) >= since)
    .flatMap((month) => byStatus(month).done)
    .filter(({ completedAt }) => completedAt && completedAt >= since && completedAt < until);
}

const latestDoneFirst = (a: Task, b: Task): number =>
  (a.completedAt ?? "") < (b.completedAt ?? "") ? 1 : -1;

/** Open tasks are a queue, oldest first. The other lists are history. */
const LISTS: Record<TaskFilter, (tasks: ByMonth<Task>) => Task[]> = {
  open: openTasks,
  done: memoizeWeak((tasks) =>
    inOrder(tasks)
      .flatMap((month) => byStatus(month).done)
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
