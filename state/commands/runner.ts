import type { Change, CommandResult, Engine } from "../engine/engine";
import { outgrowsKey } from "../storage/keys";

import type { Data } from "@/lib/data";

export type Edit = (data: Data, now: number) => Data;

/** The two ways to run a command. Each counts as a touch. */
export interface Runner {
  run: (change: Change) => CommandResult;
  /** For whatever makes a list grow. The timer's own records always fit. */
  add: (edit: Edit) => CommandResult;
}

export const withinCapacity =
  (edit: Edit): Change =>
  (data, { now }) => {
    const changed = edit(data, now);
    return outgrowsKey(data, changed) ? "full" : changed;
  };

export function createRunner(engine: Engine): Runner {
  const run: Runner["run"] = (change) => engine.dispatch({ change, isTouch: true });
  return { run, add: (edit) => run(withinCapacity(edit)) };
}
