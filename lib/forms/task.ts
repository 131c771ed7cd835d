import * as v from "valibot";

import { LIMITS, type Task, taskSchema } from "../records";
import { requiredDiscipline, line, wholeNumber } from "./fields";

export type TaskFields = Omit<Task, "id" | "createdAt" | "completedAt" | "putOffFrom">;

/** The status is not typed: Complete and Reopen set it. */
export type TaskInput = Omit<TaskFields, "status">;
export type TypedTask = v.InferInput<typeof taskForm>;

export const estimateForm = wholeNumber(LIMITS.estimateBlocks);

export const taskForm = v.object({
  title: line(LIMITS.taskTitle),
  projectId: taskSchema.entries.projectId,
  discipline: requiredDiscipline,
  estimateBlocks: estimateForm,
});
