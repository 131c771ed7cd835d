import type { Change, CommandResult, Engine, SaveResult } from "../engine/engine";
import { outgrowsKey } from "../storage/keys";

import type { Data, Edited } from "@/lib/data";

export type Edit = (data: Data, now: number) => Data;

/** The ways to run a command. Each counts as a touch. */
export interface Runner {
  run: (change: Change) => CommandResult;
  /** For whatever makes a list grow. The timer's own records always fit. */
  runWithinCapacity: (edit: Edit) => CommandResult;
  /** The same, for an edit that saves one record. */
  save: (edit: (data: Data, now: number) => Edited) => SaveResult;
}

export const withinCapacity =
  (edit: Edit): Change =>
  (data, { now }) => {
    const changed = edit(data, now);
    return outgrowsKey(data, changed) ? "full" : changed;
  };

export function createRunner(engine: Engine): Runner {
  const run: Runner["run"] = (change) => engine.dispatch({ change, isTouch: true });
  const runWithinCapacity: Runner["runWithinCapacity"] = (edit) => run(withinCapacity(edit));

  function save(edit: (data: Data, now: number) => Edited): SaveResult {
    let id = "";
    const error = runWithinCapacity((data, now) => {
      const edited = edit(data, now);
      id = edited.id;
      return edited.data;
    });
    return error ?? { id };
  }

  return { run, runWithinCapacity, save };
}
