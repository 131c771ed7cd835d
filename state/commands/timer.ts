import type { AlertPermission } from "../alerts/permission";
import type { CommandResult } from "../engine/engine";
import { setToast, type Store } from "../store";
import type { Runner } from "./runner";

import { assign } from "@/lib/blockProject";
import { dayOf, toIso } from "@/lib/calendar";
import { hasRoomForBlocks } from "@/lib/capacity";
import { changeSettings } from "@/lib/data";
import { choose, chooseCadence, chooseTask } from "@/lib/edits/choice";
import { setTaskStatus } from "@/lib/edits/tasks";
import type { Discipline, Work } from "@/lib/records";
import {
  extend,
  finishNow,
  startEarlier,
  type SwitchScope,
  switchWork,
} from "@/lib/timer/adjustments";
import { type Control, pause, resume, skip, start, stop } from "@/lib/timer/controls";
import { discard, disown, keep } from "@/lib/timer/disown";
import { claimOvertime } from "@/lib/timer/overtime";
import { nextBlock, press } from "@/lib/timer/session";

export interface TimerCommands {
  start: () => CommandResult;
  pause: () => CommandResult;
  resume: () => CommandResult;
  skip: () => CommandResult;
  stop: () => CommandResult;
  extend: () => CommandResult;
  startEarlier: (minutes: number) => CommandResult;
  finishNow: () => CommandResult;
  /** `doneTaskId` is a task to complete with the switch. */
  switchWork: (work: Work, scope: SwitchScope, doneTaskId?: string | null) => CommandResult;
  claimOvertime: (blockId: string) => CommandResult;
  /** For an auto-started block: one that is recorded, and the one that is running. */
  disownBlock: (blockId: string) => CommandResult;
  discardBlock: () => CommandResult;
  keepBlock: () => CommandResult;
  chooseCadence: (id: string) => CommandResult;
  chooseTask: (id: string | null) => CommandResult;
  chooseDiscipline: (discipline: Discipline) => CommandResult;
}

export function createTimerCommands(
  { run, runWithinCapacity }: Runner,
  store: Store,
  permission: AlertPermission,
): TimerCommands {
  const control = (button: Control) => (): CommandResult =>
    run((data, { now }) => press(data, button, now));

  /** These were meant for the phase on screen, not for one that began this instant. */
  const forShownPhase = (button: Control) => (): CommandResult =>
    run((data, { now, phaseJustEnded }) => (phaseJustEnded ? data : press(data, button, now)));

  return {
    start() {
      const error = run((data, { now }) => {
        if (!hasRoomForBlocks(data.blocks, dayOf(now))) return "full";
        const started = press(data, start(nextBlock(data)), now);
        const replacesTimer = store.getState().faults.timer && !data.settings.timerReplacedAt;
        return replacesTimer ? changeSettings(started, { timerReplacedAt: toIso(now) }) : started;
      });
      setToast(store, "full", error === "full");
      if (!error) permission.requestOnce();
      return error;
    },
    pause: control(pause),
    resume: control(resume),
    skip: forShownPhase(skip),
    stop: forShownPhase(stop),
    extend: forShownPhase(extend),
    finishNow: forShownPhase(finishNow),
    discardBlock: forShownPhase(discard),
    keepBlock: control(keep),

    switchWork(work, scope, doneTaskId) {
      const error = runWithinCapacity((data, now) => {
        const switched = press(data, switchWork(assign(data, work), scope), now);
        return doneTaskId ? setTaskStatus(switched, doneTaskId, "done", now) : switched;
      });
      setToast(store, "full", error === "full");
      return error;
    },
    startEarlier: (minutes) =>
      run((data, { now, phaseJustEnded }) =>
        phaseJustEnded ? data : startEarlier(data, minutes, now),
      ),
    claimOvertime: (id) => run((data, { now }) => claimOvertime(data, id, now)),
    disownBlock: (id) => run((data) => disown(data, id)),

    chooseCadence: (id) => run((data) => chooseCadence(data, id)),
    chooseTask: (id) => run((data) => chooseTask(data, id)),
    chooseDiscipline: (discipline) => run((data) => choose(chooseTask(data, null), { discipline })),
  };
}
