// A block has one project, for the week, for today and for the recap alike.
import type { Data } from "./data";
import { activeProject } from "./milestone";
import { findById } from "./months";
import type { Assignment, Block, Task, Work } from "./records";

type Owners = Pick<Data, "tasks" | "projects">;

/** What a block stores when it is given this work. */
export const assign = ({ tasks, projects }: Owners, { taskId, discipline }: Work): Assignment => ({
  taskId,
  discipline,
  projectId: findById(tasks, taskId)?.projectId ?? activeProject(projects)?.id ?? null,
});

/** Its task's, or else the one that it stored. One that stored none goes by the active project. */
export function projectIdOf(
  { tasks, projects }: Owners,
  block: Block,
  task: Task | undefined = findById(tasks, block.taskId),
): string | null {
  const known = task?.projectId ?? block.projectId;
  if (known !== undefined) return known;
  const active = activeProject(projects);
  return active && active.createdAt < block.endedAt ? active.id : null;
}

/** Deleted tasks count. No task, or one in no project, is no work that the plan covers. */
export function isOnTaskOf(owners: Owners, projectId: string, block: Block): boolean {
  if (block.taskId === null) return false;
  const task = findById(owners.tasks, block.taskId);
  return task?.projectId !== null && projectIdOf(owners, block, task) === projectId;
}
