import { toIso } from "../calendar";
import type { Data } from "../data";
import type { TaskFields } from "../forms/task";
import { identityAt } from "../lists";
import { findById, remove, upsert } from "../months";
import type { Task } from "../records";
import { choose, chooseTask } from "./choice";

const newTask = (data: Data, now: number): Pick<Task, "id" | "createdAt"> =>
  identityAt(now, (free) => findById(data.tasks, free));

export function saveTask(data: Data, id: string | null, fields: TaskFields, now: number): Data {
  const old = findById(data.tasks, id);
  const identity = old ?? newTask(data, now);
  const completedAt = fields.status === "done" ? (old?.completedAt ?? toIso(now)) : null;
  const saved = { ...data, tasks: upsert(data.tasks, { ...identity, ...fields, completedAt }) };
  // The chosen task's latest discipline outlives the task.
  const { taskId, discipline } = data.timer;
  return taskId === identity.id && discipline !== fields.discipline
    ? choose(saved, { discipline: fields.discipline })
    : saved;
}

export function setTaskStatus(data: Data, id: string, status: Task["status"], now: number): Data {
  const task = findById(data.tasks, id);
  return task ? saveTask(data, id, { ...task, status }, now) : data;
}

export function addChosenTask(data: Data, fields: TaskFields, now: number): Data {
  const { id } = newTask(data, now);
  return chooseTask(saveTask(data, null, fields, now), id);
}

export const deleteTask = (data: Data, id: string): Data => ({
  ...data,
  tasks: remove(data.tasks, id),
});
