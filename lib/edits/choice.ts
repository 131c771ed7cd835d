// What the user picks for the next block.
import type { Data } from "../data";
import { findById } from "../months";
import type { Choice } from "../timer/state";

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

export const chooseCadence = (data: Data, cadenceId: string): Data => choose(data, { cadenceId });
