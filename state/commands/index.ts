// What the user can do.
import type { AlertPermission } from "../alerts/permission";
import type { CommandResult, Engine } from "../engine/engine";
import { setToast, type Store, type Toast } from "../store";
import { type BlockCommands, createBlockCommands } from "./blocks";
import { createPlanningCommands, type PlanningCommands } from "./planning";
import { createRunner, withinCapacity } from "./runner";
import { createTimerCommands, type TimerCommands } from "./timer";

import { changeSettings } from "@/lib/data";
import { saveDraft } from "@/lib/drafts";
import { cadenceUse, deleteCadence, saveCadence } from "@/lib/edits/cadences";
import type { CadenceFields } from "@/lib/forms/cadence";
import type { Draft, Settings } from "@/lib/records";

export interface Commands extends TimerCommands, BlockCommands, PlanningCommands {
  /** A null id makes a new cadence. */
  saveCadence: (id: string | null, fields: CadenceFields) => CommandResult;
  deleteCadence: (id: string) => CommandResult;
  changeSettings: (changes: Partial<Settings>) => CommandResult;
  /** Keeps what is typed in a form, or with null forgets it. It is not a touch. */
  saveDraft: (id: string, fields: Draft["fields"] | null) => CommandResult;
  setToast: (toast: Toast, shown: boolean) => void;
  acknowledgeRepairs: () => void;
}

export function createCommands(
  store: Store,
  engine: Engine,
  permission: AlertPermission,
): Commands {
  const runner = createRunner(engine);
  const { run, add } = runner;
  return {
    ...createTimerCommands(runner, store, permission),
    ...createBlockCommands(runner),
    ...createPlanningCommands(runner),

    saveCadence: (id, fields) => add((data, now) => saveCadence(data, id, fields, now)),
    deleteCadence: (id) => run((data) => cadenceUse(data, id) ?? deleteCadence(data, id)),
    changeSettings: (changes) => run((data) => changeSettings(data, changes)),
    saveDraft: (id, fields) =>
      engine.dispatch({ change: withinCapacity((data) => saveDraft(data, id, fields)) }),

    setToast: (toast, shown) => setToast(store, toast, shown),
    acknowledgeRepairs: () => store.setState({ repaired: [] }),
  };
}
