import type { Runner } from "./runner";
import type { CommandResult } from "../engine/engine";

import { dayOf } from "@/lib/calendar";
import { deleteProject, saveProject } from "@/lib/edits/projects";
import { addChosenTask, deleteTask, saveTask, setTaskStatus } from "@/lib/edits/tasks";
import type { ProjectFields } from "@/lib/forms/project";
import type { TaskFields } from "@/lib/forms/task";
import { dismissAdvice } from "@/lib/milestone";
import type { Task } from "@/lib/records";

/** A null id makes a new record. */
export interface PlanningCommands {
  saveProject: (id: string | null, fields: ProjectFields) => CommandResult;
  deleteProject: (id: string) => CommandResult;
  saveTask: (id: string | null, fields: TaskFields) => CommandResult;
  addChosenTask: (fields: TaskFields) => CommandResult;
  setTaskStatus: (id: string, status: Task["status"]) => CommandResult;
  deleteTask: (id: string) => CommandResult;
  dismissAdvice: () => CommandResult;
}

export const createPlanningCommands = ({ run, add }: Runner): PlanningCommands => ({
  saveProject: (id, fields) => add((data, now) => saveProject(data, id, fields, now)),
  deleteProject: (id) => run((data) => deleteProject(data, id)),
  saveTask: (id, fields) => add((data, now) => saveTask(data, id, fields, now)),
  addChosenTask: (fields) => add((data, now) => addChosenTask(data, fields, now)),
  setTaskStatus: (id, status) => add((data, now) => setTaskStatus(data, id, status, now)),
  deleteTask: (id) => run((data) => deleteTask(data, id)),
  dismissAdvice: () => run((data, { now }) => dismissAdvice(data, dayOf(now))),
});
