import { toIso } from "../calendar";
import { changeSettings, type Data, type Edited } from "../data";
import type { TaskFields } from "../forms/task";
import { byId, identityAt } from "../lists";
import { findById, mapRecords, remove, upsert } from "../months";
import type { Task } from "../records";
import { choose, chooseTask } from "./choice";

const broughtBack = ({ putOffFrom: _putOffFrom, ...task }: Task): Task => task;

export function saveTask(data: Data, id: string | null, fields: TaskFields, now: number): Edited {
  const old = findById(data.tasks, id);
  const identity = old ?? identityAt(now, (free) => findById(data.tasks, free));
  const completedAt = fields.status === "done" ? (old?.completedAt ?? toIso(now)) : null;
  const { minutesLeft, ...changes } = fields;
  const said = minutesLeft === null ? undefined : old?.left;
  const left =
    typeof minutesLeft === "number" ? { minutes: minutesLeft, saidAt: toIso(now) } : said;
  const task: Task = { ...identity, ...changes, completedAt, left };
  if (!left) delete task.left;
  const hasMoved = old?.projectId !== task.projectId;
  const saved = { ...data, tasks: upsert(data.tasks, hasMoved ? broughtBack(task) : task) };
  // The chosen task's latest discipline outlives the task.
  const { taskId, discipline } = data.timer;
  const isChoiceStale = taskId === task.id && discipline !== task.discipline;
  return {
    data: isChoiceStale ? choose(saved, { discipline: task.discipline }) : saved,
    id: task.id,
  };
}

export function setTaskStatus(data: Data, id: string, status: Task["status"], now: number): Data {
  const task = findById(data.tasks, id);
  return task ? saveTask(data, id, { ...task, status }, now).data : data;
}

/** Undoes a tick. A task that is done again keeps the day on which it first was. */
export function restoreTaskStatus(data: Data, { id, status, completedAt }: Task): Data {
  const task = findById(data.tasks, id);
  return task ? { ...data, tasks: upsert(data.tasks, { ...task, status, completedAt }) } : data;
}

/** Puts a task off until after its project's milestone, or brings it back. */
export function setPutOff(data: Data, id: string, isPutOff: boolean): Data {
  const task = findById(data.tasks, id);
  const project = task && byId(data.projects, task.projectId);
  if (!task || !project) return data;
  const changed = isPutOff ? { ...task, putOffFrom: project.milestoneNumber } : broughtBack(task);
  const saved = { ...data, tasks: upsert(data.tasks, changed) };
  return isPutOff && data.timer.taskId === id
    ? changeSettings(chooseTask(saved, null), { putOffTaskId: id })
    : saved;
}

/** Gives a project the open tasks that have none. */
export const adoptLooseTasks = (data: Data, projectId: string): Data => ({
  ...data,
  tasks: mapRecords(data.tasks, (task) =>
    task.status === "open" && task.projectId === null ? { ...broughtBack(task), projectId } : task,
  ),
});

export function addChosenTask(data: Data, fields: TaskFields, now: number): Edited {
  const { data: saved, id } = saveTask(data, null, fields, now);
  return { data: chooseTask(saved, id), id };
}

export const deleteTask = (data: Data, id: string): Data => ({
  ...data,
  tasks: remove(data.tasks, id),
});
