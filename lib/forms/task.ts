import * as v from "valibot";

import { LIMITS, type Task, taskSchema } from "../records";
import { hours, line, orBlank, requiredDiscipline, wholeNumber } from "./fields";

export type TaskFields = Omit<Task, "id" | "createdAt" | "completedAt" | "putOffFrom" | "left"> & {
  /** Null leaves the work left to the estimate. Without it, what the user said before holds. */
  minutesLeft?: number | null;
};

/** The status is not typed: Complete and Reopen set it. */
export type TaskInput = Omit<TaskFields, "status">;
export type TypedTask = v.InferInput<typeof taskForm>;

export const estimateForm = wholeNumber(LIMITS.estimateBlocks);

export const taskForm = v.object({
  title: line(LIMITS.taskTitle),
  projectId: taskSchema.entries.projectId,
  discipline: requiredDiscipline,
  estimateBlocks: estimateForm,
  blockMin: wholeNumber(LIMITS.focusMin),
  minutesLeft: orBlank(hours(LIMITS.taskLeft), null),
});
