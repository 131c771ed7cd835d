import { type Day, shiftDay, startOfWorkday, toIso } from "../calendar";
import type { History } from "../history";
import { sum } from "../lists";
import { memoizeWeak } from "../memoize";
import type { Task } from "../records";
import { byStatus } from "../taskGroups";
import { taskTotalsUpTo } from "../taskTotals";

export const FEWEST_SAMPLES = 3;
const WINDOW_DAYS = 90;

export interface Multiplier {
  /** The multiplier times ten: integers keep a half from rounding the wrong way. */
  tenths: number;
  samples: number;
  /** The lower median of the estimates. */
  typicalEstimate: number;
}

/** Why there is no multiplier. */
export type NoMultiplier = "tooFewTasks" | "noBlocks" | "tooFewBlocks";

const roundHalfUp = (numerator: number, denominator: number): number =>
  Math.floor((2 * numerator + denominator) / (2 * denominator));

const lastCompletion = memoizeWeak((tasks: readonly Task[]) =>
  tasks.reduce(
    (last, { completedAt }) => (completedAt && completedAt > last ? completedAt : last),
    "",
  ),
);

/** The tasks that were completed in the last 90 days, today included. */
export function recentlyDone({ tasks, settings }: History, today: Day): Task[] {
  const since = toIso(startOfWorkday(shiftDay(today, 1 - WINDOW_DAYS), settings));
  const until = toIso(startOfWorkday(shiftDay(today, 1), settings));
  return Object.values(tasks)
    .filter((month) => lastCompletion(month) >= since)
    .flatMap((month) => byStatus(month).done)
    .filter(({ completedAt }) => completedAt && completedAt >= since && completedAt < until);
}

export function multiplierOf(history: History, today: Day): Multiplier | NoMultiplier {
  const finished = recentlyDone(history, today);
  if (finished.length < FEWEST_SAMPLES) return "tooFewTasks";

  const totalsOf = taskTotalsUpTo(history, today);
  const actual = sum(finished.map((task) => totalsOf(task.id).completed));
  if (actual === 0) return "noBlocks";
  const estimates = finished.map((task) => task.estimateBlocks).sort((a, b) => a - b);
  const tenths = roundHalfUp(10 * actual, sum(estimates));
  if (tenths === 0) return "tooFewBlocks";
  return {
    tenths,
    samples: finished.length,
    typicalEstimate: estimates[Math.floor((estimates.length - 1) / 2)] ?? 0,
  };
}

export const planFor = (estimate: number, { tenths }: Multiplier): number =>
  Math.max(1, roundHalfUp(estimate * tenths, 10));
