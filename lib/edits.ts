// The user's changes to records. Each takes the data and returns it changed.
import { SPRINT } from "./cadences";
import { toIso } from "./calendar";
import type { Data } from "./data";
import type { CadenceFields, ProjectFields, TaskFields } from "./forms";
import {
  byId,
  upsert,
  findById,
  freeInstant,
  idAt,
  type Identified,
  mapRecords,
  remove,
  withoutRecord,
  withRecord,
} from "./months";
import type { Block, Settings } from "./records";
import { type Choice, isActive } from "./timer/state";

interface Created extends Identified {
  createdAt: string;
}

function created(now: number, find: (id: string) => unknown): Created {
  const instant = freeInstant(now, (id) => find(id) !== undefined);
  return { id: idAt(instant), createdAt: toIso(instant) };
}

export const changeSettings = (data: Data, changes: Partial<Settings>): Data => ({
  ...data,
  settings: { ...data.settings, ...changes },
});

export const choose = (data: Data, choice: Partial<Choice>): Data => ({
  ...data,
  timer: { ...data.timer, ...choice },
});

/** The task's discipline stays chosen once the task is done. */
export const chooseTask = (data: Data, taskId: string | null): Data =>
  choose(data, {
    taskId,
    discipline: findById(data.tasks, taskId)?.discipline ?? data.timer.discipline,
  });

export function saveCadence(
  data: Data,
  id: string | null,
  fields: CadenceFields,
  now: number,
): Data {
  const old = byId(data.cadences, id) ?? created(now, (free) => byId(data.cadences, free));
  return { ...data, cadences: withRecord(data.cadences, { ...old, ...fields, builtIn: false }) };
}

export const isCadenceInUse = ({ timer }: Data, id: string): boolean =>
  isActive(timer) && (timer.block.cadenceId === id || timer.cadenceId === id);

export function deleteCadence(data: Data, id: string): Data {
  const rest = { ...data, cadences: withoutRecord(data.cadences, id) };
  return data.timer.cadenceId === id ? choose(rest, { cadenceId: SPRINT.id }) : rest;
}

export function saveProject(
  data: Data,
  id: string | null,
  fields: ProjectFields,
  now: number,
): Data {
  const old = byId(data.projects, id) ?? {
    ...created(now, (free) => byId(data.projects, free)),
    offerDismissedFor: [],
  };
  const others = fields.active
    ? data.projects.map((project) => ({ ...project, active: false }))
    : data.projects;
  return { ...data, projects: withRecord(others, { ...old, ...fields }) };
}

export const deleteProject = (data: Data, id: string): Data => ({
  ...data,
  projects: withoutRecord(data.projects, id),
  tasks: mapRecords(data.tasks, (task) =>
    task.projectId === id ? { ...task, projectId: null } : task,
  ),
});

const newTask = (data: Data, now: number): Created =>
  created(now, (free) => findById(data.tasks, free));

export function saveTask(data: Data, id: string | null, fields: TaskFields, now: number): Data {
  const old = findById(data.tasks, id);
  const identity = old ?? newTask(data, now);
  const completedAt = fields.status === "done" ? (old?.completedAt ?? toIso(now)) : null;
  return { ...data, tasks: upsert(data.tasks, { ...identity, ...fields, completedAt }) };
}

export function addChosenTask(data: Data, fields: TaskFields, now: number): Data {
  const { id } = newTask(data, now);
  return chooseTask(saveTask(data, null, fields, now), id);
}

export const deleteTask = (data: Data, id: string): Data => ({
  ...data,
  tasks: remove(data.tasks, id),
});

export function changeBlock(
  data: Data,
  id: string,
  changes: Partial<Pick<Block, "note" | "prompt">>,
): Data {
  const block = findById(data.blocks, id);
  return block ? { ...data, blocks: upsert(data.blocks, { ...block, ...changes }) } : data;
}

/** While its prompt is unanswered a block's note is only a draft, so this drops it. */
export const dismissPrompts = (data: Data, ids: readonly string[]): Data =>
  ids.reduce((changed, id) => changeBlock(changed, id, { note: "", prompt: null }), data);

export const deleteBlock = (data: Data, id: string): Data => ({
  ...data,
  blocks: remove(data.blocks, id),
});
