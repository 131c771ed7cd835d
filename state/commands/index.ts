// What the user can do.
import type { AlertPermission } from "../alerts/permission";
import type { CommandResult, Engine, SaveResult } from "../engine/engine";
import { setToast, type Store, type Toast } from "../store";
import { createPlanningCommands, type PlanningCommands } from "./planning";
import { createRunner, withinCapacity } from "./runner";
import { createTimerCommands, type TimerCommands } from "./timer";

import { changeSettings } from "@/lib/data";
import { saveDraft } from "@/lib/drafts";
import { deleteBlock, dismissPrompts, saveBlock, saveNote } from "@/lib/edits/blocks";
import { cadenceUse, deleteCadence, saveCadence } from "@/lib/edits/cadences";
import type { BlockFields } from "@/lib/forms/block";
import type { CadenceFields } from "@/lib/forms/cadence";
import type { Draft, Settings } from "@/lib/records";

export interface Commands extends TimerCommands, PlanningCommands {
  saveNote: (blockId: string, note: string) => SaveResult;
  dismissPrompts: (blockIds: readonly string[]) => CommandResult;
  /** A null id makes a new record. */
  saveBlock: (id: string | null, fields: BlockFields) => SaveResult;
  deleteBlock: (id: string) => CommandResult;
  saveCadence: (id: string | null, fields: CadenceFields) => SaveResult;
  deleteCadence: (id: string) => CommandResult;
  changeSettings: (changes: Partial<Settings>) => CommandResult;
  /** Keeps what is typed in a form, or with null forgets it. It is not a touch. */
  saveDraft: (id: string, fields: Draft["fields"] | null, base?: Draft["fields"]) => CommandResult;
  setToast: (toast: Toast, shown: boolean) => void;
  acknowledgeRepairs: () => void;
}

export function createCommands(
  store: Store,
  engine: Engine,
  permission: AlertPermission,
): Commands {
  const runner = createRunner(engine);
  const { run, save } = runner;
  return {
    ...createTimerCommands(runner, store, permission),
    ...createPlanningCommands(runner),

    saveNote: (id, note) => save((data) => ({ data: saveNote(data, id, note), id })),
    dismissPrompts: (ids) => run((data) => dismissPrompts(data, ids)),
    saveBlock: (id, fields) => save((data, now) => saveBlock(data, id, fields, now)),
    deleteBlock: (id) => run((data) => deleteBlock(data, id)),
    saveCadence: (id, fields) => save((data, now) => saveCadence(data, id, fields, now)),
    deleteCadence: (id) => run((data) => cadenceUse(data, id) ?? deleteCadence(data, id)),
    changeSettings: (changes) => run((data) => changeSettings(data, changes)),
    saveDraft: (id, fields, base) =>
      engine.dispatch({ change: withinCapacity((data) => saveDraft(data, id, fields, base)) }),

    setToast: (toast, shown) => setToast(store, toast, shown),
    acknowledgeRepairs: () => store.setState({ repaired: [] }),
  };
}
