// How many minutes one block of an estimate really takes.
import { findCadence, MILESTONE, SPRINT } from "../cadences";
import { type Day, daysUpTo } from "../calendar";
import type { Records } from "../data";
import { blocksOn, type History, minutesOf, tally, wasWorked } from "../history";
import { sum } from "../lists";
import { findById } from "../months";
import type { Block, Cadence } from "../records";
import { recentlyDone } from "../stats/multiplier";
import { taskTotalsUpTo } from "../taskTotals";
import { chosenCadence } from "../timer/session";

const USUAL_DAYS = 90;

/** The usual block weighs as much as finished tasks with this many estimated blocks. */
const USUAL_WEIGHT = 4;

export interface Rate {
  minutes: number;
  /** The finished tasks that it was measured on. */
  samples: number;
}

/** The chosen cadence or, while that is Milestone, the one that it replaced. */
export function ordinaryCadence(records: Records): Cadence {
  const chosen = chosenCadence(records);
  if (chosen !== MILESTONE) return chosen;
  return findCadence(records.cadences, records.settings.cadenceBeforeMilestone ?? "") ?? SPRINT;
}

export const isOnProject = ({ tasks }: History, block: Block, projectId: string | null): boolean =>
  findById(tasks, block.taskId)?.projectId === projectId;

/** A block in the cadence other than Milestone with the most minutes: the project's, or else any. */
export function usualBlock(
  history: History,
  projectId: string | null,
  today: Day,
): Block | undefined {
  const ordinary = daysUpTo(today, USUAL_DAYS)
    .flatMap((day) => blocksOn(history, day))
    .filter((block) => block.cadenceId !== MILESTONE.id && wasWorked(block));
  const own = ordinary.filter((block) => isOnProject(history, block, projectId));
  const counted = own.length > 0 ? own : ordinary;
  const minutes = new Map<string, number>();
  for (const block of counted) tally(minutes, block.cadenceId, minutesOf(block));
  const most = Math.max(...minutes.values());
  return counted.findLast(({ cadenceId }) => minutes.get(cadenceId) === most);
}

/** Without any block to go by, the usual one is that of `ordinary`. */
export function rateOf(
  history: History,
  projectId: string | null,
  today: Day,
  custom: readonly Cadence[],
  ordinary: Cadence,
): Rate {
  const block = usualBlock(history, projectId, today);
  const usual = block
    ? (findCadence(custom, block.cadenceId)?.focusMin ?? block.plannedFocusMin)
    : ordinary.focusMin;
  const totalsOf = taskTotalsUpTo(history, today);
  const timed = recentlyDone(history, today)
    .map((task) => ({ estimate: task.estimateBlocks, minutes: totalsOf(task.id).minutes }))
    .filter(({ minutes }) => minutes > 0);
  const minutes = sum(timed.map((task) => task.minutes)) + USUAL_WEIGHT * usual;
  const estimates = sum(timed.map((task) => task.estimate)) + USUAL_WEIGHT;
  return { minutes: minutes / estimates, samples: timed.length };
}
