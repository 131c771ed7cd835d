// An estimate keeps the length of the block that it was made in.
import { findCadence, MILESTONE } from "./cadences";
import type { Data, Records } from "./data";
import { minutesOf, tally, wasWorked } from "./history";
import { inOrder, mapRecords } from "./months";
import type { Task } from "./records";
import { chosenCadence, ordinaryCadence } from "./timer/session";

export const estimatedMinutes = (task: Task): number => task.estimateBlocks * task.blockMin;

/** That of the task that was made last, or else of the chosen cadence. */
export const newTaskBlockMin = (records: Records): number =>
  inOrder(records.tasks)
    .findLast((month) => month.length > 0)
    ?.at(-1)?.blockMin || chosenCadence(records).focusMin;

/** For an earlier release's task: that of the cadence other than Milestone with the most minutes. */
export function inferredBlockMin(records: Records): number {
  const ordinary = inOrder(records.blocks)
    .flat()
    .filter((block) => block.cadenceId !== MILESTONE.id && wasWorked(block));
  const minutes = new Map<string, number>();
  for (const block of ordinary) tally(minutes, block.cadenceId, minutesOf(block));
  const [mostUsed] = [...minutes].sort((a, b) => b[1] - a[1])[0] ?? [];
  const latest = ordinary.findLast(({ cadenceId }) => cadenceId === mostUsed);
  if (!latest) return ordinaryCadence(records).focusMin;
  return findCadence(records.cadences, latest.cadenceId)?.focusMin ?? latest.plannedFocusMin;
}

/** Gives the tasks of an earlier release their length, for good. It needs the whole history. */
export function withBlockLengths(data: Data): Data {
  let inferred: number | undefined;
  const tasks = mapRecords(data.tasks, (task) =>
    task.blockMin > 0 ? task : { ...task, blockMin: (inferred ??= inferredBlockMin(data)) },
  );
  return inferred ? { ...data, tasks } : data;
}
