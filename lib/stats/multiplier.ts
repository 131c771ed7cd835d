import { type Day, shiftDay } from "../calendar";
import type { History } from "../history";
import { sum } from "../lists";
import type { Task } from "../records";
import { doneBetween } from "../taskGroups";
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

/** The tasks that were completed in the last 90 days, today included. */
export const recentlyDone = (history: History, today: Day): Task[] =>
  doneBetween(history, shiftDay(today, 1 - WINDOW_DAYS), today);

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
