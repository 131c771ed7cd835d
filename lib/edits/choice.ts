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
export function chooseTask(data: Data, taskId: string | null): Data {
  const discipline = findById(data.tasks, taskId)?.discipline ?? data.timer.discipline;
  const chosen = choose(data, { taskId, discipline });
  return data.settings.putOffTaskId ? changeSettings(chosen, { putOffTaskId: null }) : chosen;
}

/** Milestone remembers the cadence that it replaces, so that this can be offered back. */
export function chooseCadence(data: Data, cadenceId: string): Data {
  const replaced = data.timer.cadenceId;
  const chosen = choose(data, { cadenceId });
  return cadenceId === MILESTONE.id && replaced !== MILESTONE.id
    ? changeSettings(chosen, { cadenceBeforeMilestone: replaced, easeOffAfterShipping: false })
    : chosen;
}
