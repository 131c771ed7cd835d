import { memoizeWeak } from "./memoize";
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
  all: tasks,
}));

export const openTasks = memoizeWeak((tasks: ByMonth<Task>) =>
  inOrder(tasks).flatMap((month) => byStatus(month).open),
);

export const activeFirst = (projects: readonly Project[]): Project[] =>
  [...projects].sort((a, b) => Number(b.active) - Number(a.active));

/**
 * The active project's tasks come first and those with no project last. Open tasks are a queue,
 * oldest first; the other lists are history, newest first.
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
  const listed =
    filter === "open"
      ? openTasks(tasks)
      : inOrder(tasks)
          .flatMap((month) => byStatus(month)[filter])
          .reverse();
  for (const task of listed) {
    (groups.get(task.projectId) ?? loose).tasks.push(task);
  }
  return [...groups.values(), loose].filter((group) => group.tasks.length > 0);
}
