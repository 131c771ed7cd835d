// What the user can do. Each command counts as a touch.
import type { AlertPermission } from "../alerts/permission";
import type { Change, Engine, CommandError } from "../engine/engine";
import { outgrowsKey } from "../storage/keys";
import { setToast, type Store, type Toast } from "../store";

import { dayOf } from "@/lib/calendar";
import { hasRoomForBlocks } from "@/lib/capacity";
import type { Data } from "@/lib/data";
import * as edits from "@/lib/edits";
import type { CadenceFields, ProjectFields, TaskFields } from "@/lib/forms";
import { dismissAdvice } from "@/lib/milestone";
import { idAt } from "@/lib/months";
import type { Discipline, Settings } from "@/lib/records";
import * as controls from "@/lib/timer/controls";
import { nextBlock, press } from "@/lib/timer/session";

/** Null when the change was made. */
type CommandResult = CommandError | null;

export interface Commands {
  start: () => void;
  pause: () => void;
  resume: () => void;
  skip: () => void;
  stop: () => void;
  chooseCadence: (id: string) => void;
  chooseTask: (id: string | null) => void;
  chooseDiscipline: (discipline: Discipline) => void;
  dismissAdvice: () => void;
  saveNote: (blockId: string, note: string) => CommandResult;
  /** Keeps a half-typed note, and its prompt with it. */
  saveDraft: (blockId: string, note: string) => CommandResult;
  dismissPrompts: (blockIds: readonly string[]) => void;
  deleteBlock: (id: string) => void;
  /** A null id makes a new record. */
  saveCadence: (id: string | null, fields: CadenceFields) => CommandResult;
  saveProject: (id: string | null, fields: ProjectFields) => CommandResult;
  saveTask: (id: string | null, fields: TaskFields) => CommandResult;
  addChosenTask: (fields: TaskFields) => CommandResult;
  deleteCadence: (id: string) => CommandResult;
  deleteProject: (id: string) => void;
  deleteTask: (id: string) => void;
  changeSettings: (changes: Partial<Settings>) => void;
  previewChime: () => void;
  setToast: (toast: Toast, shown: boolean) => void;
  acknowledgeRepairs: () => void;
}

export function createCommands(
  store: Store,
  engine: Engine,
  permission: AlertPermission,
): Commands {
  const run = (change: Change): CommandResult => engine.step({ change, isTouch: true });

  /** For text that the user adds. The timer's own records always fit. */
  const add = (change: (data: Data, now: number) => Data): CommandResult =>
    run((data, { now }) => {
      const changed = change(data, now);
      return outgrowsKey(data, changed) ? "full" : changed;
    });

  const control = (button: controls.Control) => (): void => {
    run((data, { now }) => press(data, button, now));
  };

  /** Stop and Skip were meant for the phase on screen, not for one that began this instant. */
  const ending = (button: controls.Control) => (): void => {
    run((data, { now, phaseJustEnded }) => (phaseJustEnded ? data : press(data, button, now)));
  };

  return {
    start() {
      const refusal = run((data, { now }) =>
        hasRoomForBlocks(data.blocks, idAt(now))
          ? press(data, controls.start(nextBlock(data)), now)
          : "full",
      );
      setToast(store, "full", refusal === "full");
      permission.requestOnce();
    },
    pause: control(controls.pause),
    resume: control(controls.resume),
    skip: ending(controls.skip),
    stop: ending(controls.stop),

    chooseCadence: (cadenceId) => run((data) => edits.choose(data, { cadenceId })),
    chooseTask: (id) => run((data) => edits.chooseTask(data, id)),
    chooseDiscipline: (discipline) =>
      run((data) => edits.choose(data, { discipline, taskId: null })),
    dismissAdvice: () => run((data, { now }) => dismissAdvice(data, dayOf(now))),

    saveNote: (id, note) => add((data) => edits.changeBlock(data, id, { note, prompt: null })),
    saveDraft: (id, note) => add((data) => edits.changeBlock(data, id, { note })),
    dismissPrompts: (ids) => run((data) => edits.dismissPrompts(data, ids)),
    deleteBlock: (id) => run((data) => edits.deleteBlock(data, id)),

    saveCadence: (id, fields) => add((data, now) => edits.saveCadence(data, id, fields, now)),
    saveProject: (id, fields) => add((data, now) => edits.saveProject(data, id, fields, now)),
    saveTask: (id, fields) => add((data, now) => edits.saveTask(data, id, fields, now)),
    addChosenTask: (fields) => add((data, now) => edits.addChosenTask(data, fields, now)),
    deleteCadence: (id) =>
      run((data) =>
        edits.isCadenceInUse(data, id) ? "cadenceInUse" : edits.deleteCadence(data, id),
      ),
    deleteProject: (id) => run((data) => edits.deleteProject(data, id)),
    deleteTask: (id) => run((data) => edits.deleteTask(data, id)),

    changeSettings: (changes) => run((data) => edits.changeSettings(data, changes)),
    previewChime: engine.chime,

    setToast: (toast, shown) => setToast(store, toast, shown),
    acknowledgeRepairs: () => store.setState({ repaired: [] }),
  };
}
