import { type Day, shiftDay, startOf } from "../calendar";
import { completedOnTask } from "../history";
import { memoizeWeak, type ByMonth } from "../months";
import type { Block, Task } from "../records";
import { byStatus } from "../taskGroups";

export const FEWEST_SAMPLES = 3;
const WINDOW_DAYS = 90;

export interface Multiplier {
  /** The multiplier times ten: integers keep a half from rounding the wrong way. */
  tenths: number;
  samples: number;
  /** The lower median of the estimates. */
  typicalEstimate: number;
}

const roundHalfUp = (numerator: number, denominator: number): number =>
  Math.floor((2 * numerator + denominator) / (2 * denominator));

const lastCompletion = memoizeWeak((tasks: readonly Task[]) =>
  tasks.reduce(
    (last, { completedAt }) => (completedAt && completedAt > last ? completedAt : last),
    "",
  ),
);

export function multiplierOf(
  tasks: ByMonth<Task>,
  blocks: ByMonth<Block>,
  today: Day,
): Multiplier | null {
  const since = startOf(shiftDay(today, 1 - WINDOW_DAYS)).toISOString();
  const finished = Object.values(tasks)
    .filter((month) => lastCompletion(month) >= since)
    .flatMap((month) => byStatus(month).done)
    .filter((task) => (task.completedAt ?? "") >= since);
  if (finished.length < FEWEST_SAMPLES) return null;

  const estimates = finished.map((task) => task.estimateBlocks).sort((a, b) => a - b);
  const estimated = estimates.reduce((sum, estimate) => sum + estimate);
  const actual = finished.reduce((sum, task) => sum + completedOnTask(blocks, task.id), 0);
  return {
    tenths: roundHalfUp(10 * actual, estimated),
    samples: finished.length,
    typicalEstimate: estimates[Math.floor((estimates.length - 1) / 2)] ?? 0,
  };
}

export const planFor = (estimate: number, { tenths }: Multiplier): number =>
  Math.max(1, roundHalfUp(estimate * tenths, 10));
