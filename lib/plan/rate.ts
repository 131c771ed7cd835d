// How many minutes one block of an estimate really takes.
import { findCadence, MILESTONE } from "../cadences";
import { type Day, workdayOf } from "../calendar";
import { earliestFirst, type History, summarise, wasWorked } from "../history";
import { inOrder } from "../months";
import type { Block, Cadence } from "../records";
import { FEWEST_SAMPLES, recentlyDone } from "../stats/multiplier";
import { taskTotalsUpTo } from "../taskTotals";

export interface Rate {
  minutes: number;
  /** The finished tasks that it was measured on, or null for a first guess. */
  samples: number | null;
}

/** The latest block up to today in a cadence that `accepts`, which is never asked of Milestone. */
export function latestOrdinaryBlock(
  { blocks, settings }: History,
  today: Day,
  accepts: (cadenceId: string) => boolean = () => true,
): Block | undefined {
  const counts = (cadenceId: string): boolean => cadenceId !== MILESTONE.id && accepts(cadenceId);
  for (const month of inOrder(blocks).reverse()) {
    if (![...summarise(month).cadenceIds].some(counts)) continue;
    const latest = month
      .filter((block) => counts(block.cadenceId) && wasWorked(block))
      .sort(earliestFirst)
      .findLast((block) => workdayOf(block, settings) <= today);
    if (latest) return latest;
  }
  return undefined;
}

/** The user's own cadences, and the one that is chosen. */
export interface CadenceChoice {
  custom: readonly Cadence[];
  chosen: Cadence;
}

export function rateOf(history: History, today: Day, { custom, chosen }: CadenceChoice): Rate {
  const totalsOf = taskTotalsUpTo(history, today);
  const sum = { minutes: 0, estimates: 0, samples: 0 };
  for (const task of recentlyDone(history, today)) {
    const { minutes } = totalsOf(task.id);
    if (minutes === 0) continue;
    sum.minutes += minutes;
    sum.estimates += task.estimateBlocks;
    sum.samples += 1;
  }
  if (sum.samples >= FEWEST_SAMPLES)
    return { minutes: sum.minutes / sum.estimates, samples: sum.samples };

  const latest = latestOrdinaryBlock(history, today);
  const minutes = latest
    ? (findCadence(custom, latest.cadenceId)?.focusMin ?? latest.plannedFocusMin)
    : chosen.focusMin;
  return { minutes, samples: null };
}
