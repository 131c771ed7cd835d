// What holds for the data as a whole, however its parts were loaded, merged or changed.
import type { Data } from "./data";
import { byId } from "./lists";
import { memoizeWeak } from "./memoize";
import { type ByMonth, mapRecords, refile } from "./months";
import type { Project, Task } from "./records";
import { summariseTasks } from "./taskGroups";

/** Of several active projects, the newest was chosen last. */
const withOneActive = memoizeWeak((projects: readonly Project[]): readonly Project[] => {
  const displaced = projects.filter((project) => project.active).slice(0, -1);
  return displaced.length === 0
    ? projects
    : projects.map((each) => (displaced.includes(each) ? { ...each, active: false } : each));
});

function freeTasks(tasks: ByMonth<Task>, deletedIds: readonly (string | null)[]): ByMonth<Task> {
  const isDeleted = (id: string | null): boolean => deletedIds.includes(id);
  const summaries = Object.values(tasks).map(summariseTasks);
  if (!summaries.some(({ projectIds }) => [...projectIds].some(isDeleted))) return tasks;
  return mapRecords(tasks, (task) =>
    isDeleted(task.projectId) ? { ...task, projectId: null } : task,
  );
}

/** While the stored projects are unread, a task's project may exist though it is not in `data`. */
export function restoreInvariants(data: Data, { areProjectsRead = true } = {}): Data {
  const projects = withOneActive(data.projects);
  const blocks = refile(data.blocks);
  const refiled = refile(data.tasks);
  // A backup can bring a deleted project back.
  const deletedIds = data.settings.deletedProjectIds.filter((id) => !byId(projects, id));
  const tasks = areProjectsRead && deletedIds.length > 0 ? freeTasks(refiled, deletedIds) : refiled;
  const wasSound = projects === data.projects && blocks === data.blocks && tasks === data.tasks;
  return wasSound ? data : { ...data, projects, blocks, tasks };
}
