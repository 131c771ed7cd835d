import type { AlertPermission } from "../alerts/permission";
import type { CommandResult } from "../engine/engine";
import { setToast, type Store } from "../store";
import type { Runner } from "./runner";

import { assign } from "@/lib/blockProject";
import { dayOf, toIso } from "@/lib/calendar";
import { hasRoomForBlocks } from "@/lib/capacity";
import { changeSettings } from "@/lib/data";
import { choose, chooseCadence, chooseTask } from "@/lib/edits/choice";
import type { Discipline, Work } from "@/lib/records";
import {
  extend,
  finishNow,
  startEarlier,
  type SwitchScope,
  switchWork,
} from "@/lib/timer/adjustments";
import {
  type Control,
  pause,
  resume,
  skip,
  start,
  stop,
  withoutBlocks,
} from "@/lib/timer/controls";
import { discard, disown, keep } from "@/lib/timer/disown";
import { claimOvertime } from "@/lib/timer/overtime";
import { nextBlock, press } from "@/lib/timer/session";
import { pressAndComplete } from "@/lib/timer/taskDone";

/** `doneTaskId` is a task to complete with it. */
type Ending = (doneTaskId?: string) => CommandResult;

export interface TimerCommands {
  start: () => CommandResult;
  pause: () => CommandResult;
  resume: () => CommandResult;
  skip: Ending;
  stop: Ending;
  extend: () => CommandResult;
  startEarlier: (minutes: number) => CommandResult;
  finishNow: Ending;
  switchWork: (work: Work, scope: SwitchScope, doneTaskId?: string) => CommandResult;
  claimOvertime: (blockId: string, offeredMin?: number) => CommandResult;
  /** For an auto-started block: one that is recorded, and the one that is running. */
  disownBlock: (blockId: string) => CommandResult;
  discardBlock: Ending;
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
  const forShownPhase = (button: Control, doneTaskId?: string): CommandResult =>
    run((data, { now, phaseJustEnded }) =>
      pressAndComplete(data, phaseJustEnded ? withoutBlocks : button, now, doneTaskId),
    );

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
    skip: (doneTaskId) => forShownPhase(skip, doneTaskId),
    stop: (doneTaskId) => forShownPhase(stop, doneTaskId),
    extend: () => forShownPhase(extend),
    finishNow: (doneTaskId) => forShownPhase(finishNow, doneTaskId),
    discardBlock: (doneTaskId) => forShownPhase(discard, doneTaskId),
    keepBlock: control(keep),

    switchWork(work, scope, doneTaskId) {
      const error = runWithinCapacity((data, now) =>
        pressAndComplete(data, switchWork(assign(data, work), scope), now, doneTaskId),
      );
      setToast(store, "full", error === "full");
      return error;
    },
    startEarlier: (minutes) =>
      run((data, { now, phaseJustEnded }) =>
        phaseJustEnded ? data : startEarlier(data, minutes, now),
      ),
    claimOvertime: (id, offered) => run((data, { now }) => claimOvertime(data, id, now, offered)),
    disownBlock: (id) => run((data) => disown(data, id)),

    chooseCadence: (id) => run((data) => chooseCadence(data, id)),
    chooseTask: (id) => run((data) => chooseTask(data, id)),
    chooseDiscipline: (discipline) => run((data) => choose(chooseTask(data, null), { discipline })),
  };
}
