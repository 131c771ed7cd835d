// What the user picks for the next block.
import { MILESTONE } from "../cadences";
import { changeSettings, type Data } from "../data";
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

/** Milestone remembers the cadence that it replaces, so that this can be offered back. */
export function chooseCadence(data: Data, cadenceId: string): Data {
  const replaced = data.timer.cadenceId;
  const chosen = choose(data, { cadenceId });
  return cadenceId === MILESTONE.id && replaced !== MILESTONE.id
    ? changeSettings(chosen, { cadenceBeforeMilestone: replaced, easeOffAfterShipping: false })
    : chosen;
}
