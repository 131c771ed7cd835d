import type { Runner } from "./runner";
import type { CommandResult, SaveResult } from "../engine/engine";

import { type Day, dayOf } from "@/lib/calendar";
import { activateProject, deleteProject, saveProject, saveWeek } from "@/lib/edits/projects";
import { ship, undoShipping } from "@/lib/edits/shipping";
import {
  addChosenTask,
  adoptLooseTasks,
  deleteTask,
  restoreTaskStatus,
  saveTask,
  setPutOff,
  setTaskStatus,
} from "@/lib/edits/tasks";
import type { ProjectFields } from "@/lib/forms/project";
import type { TaskFields } from "@/lib/forms/task";
import { type Advice, dismissAdvice } from "@/lib/plan/advice";
import type { Task } from "@/lib/records";

/** A null id makes a new record. */
export interface PlanningCommands {
  saveProject: (id: string | null, fields: ProjectFields) => SaveResult;
  activateProject: (id: string) => CommandResult;
  saveWeek: (projectId: string, week: number[] | null) => SaveResult;
  deleteProject: (id: string) => CommandResult;
  saveTask: (id: string | null, fields: TaskFields) => SaveResult;
  addChosenTask: (fields: TaskFields) => SaveResult;
  setTaskStatus: (id: string, status: Task["status"]) => CommandResult;
  restoreTaskStatus: (before: Task) => CommandResult;
  deleteTask: (id: string) => CommandResult;
  setPutOff: (taskId: string, isPutOff: boolean) => CommandResult;
  adoptLooseTasks: (projectId: string) => CommandResult;
  /** The recap is kept for good, so offer this only once the whole history has been read. */
  ship: (projectId: string, shippedOn?: Day) => CommandResult;
  undoShipping: (projectId: string) => CommandResult;
  dismissAdvice: (advice: Advice) => CommandResult;
}

export const createPlanningCommands = ({
  run,
  runWithinCapacity,
  save,
}: Runner): PlanningCommands => ({
  saveProject: (id, fields) => save((data, now) => saveProject(data, id, fields, now)),
  activateProject: (id) => run((data, { now }) => activateProject(data, id, now)),
  saveWeek: (id, week) => save((data) => saveWeek(data, id, week)),
  deleteProject: (id) => run((data) => deleteProject(data, id)),
  saveTask: (id, fields) => save((data, now) => saveTask(data, id, fields, now)),
  addChosenTask: (fields) => save((data, now) => addChosenTask(data, fields, now)),
  setTaskStatus: (id, status) =>
    runWithinCapacity((data, now) => setTaskStatus(data, id, status, now)),
  restoreTaskStatus: (before) => run((data) => restoreTaskStatus(data, before)),
  deleteTask: (id) => run((data) => deleteTask(data, id)),
  setPutOff: (id, isPutOff) => run((data) => setPutOff(data, id, isPutOff)),
  adoptLooseTasks: (projectId) => runWithinCapacity((data) => adoptLooseTasks(data, projectId)),
  ship: (projectId, day) => runWithinCapacity((data, now) => ship(data, projectId, now, day)),
  undoShipping: (projectId) => run((data) => undoShipping(data, projectId)),
  dismissAdvice: (advice) => run((data, { now }) => dismissAdvice(data, advice, dayOf(now))),
});
