// A running block, and the records that it leaves.
import { localTimeOf, toIso } from "../calendar";
import { idAt } from "../lists";
import type { Block } from "../records";
import {
  type ActiveTimer,
  type BlockSetup,
  elapsedMs,
  focusedSecs,
  isInFocus,
  type LiveBlock,
  plannedMs,
  type Timer,
} from "./state";

const startingAt = (at: number): Pick<LiveBlock, "id" | "startedAt" | "day" | "time"> => ({
  id: idAt(at),
  startedAt: toIso(at),
  ...localTimeOf(at),
});

export const liveBlock = (setup: BlockSetup, at: number, unattended: boolean): LiveBlock => ({
  ...startingAt(at),
  taskId: setup.taskId,
  discipline: setup.discipline,
  cadenceId: setup.cadence.id,
  cadenceName: setup.cadence.name,
  plannedFocusMin: setup.cadence.focusMin,
  breakMin: setup.cadence.breakMin,
  unattended,
  partsSecs: 0,
});

/** The block in which the focus carries on from `at`, after a part of so many seconds. */
export const continuationOf = (block: LiveBlock, at: number, partSecs: number): LiveBlock => ({
  ...block,
  ...startingAt(at),
  partsSecs: block.partsSecs + partSecs,
});

export const isPlanMet = (timer: ActiveTimer, now: number): boolean =>
  elapsedMs(timer, now) >= plannedMs(timer);

/** The running block as far as it has come. */
export const runningRecord = (timer: Timer, now: number): Block | null =>
  isInFocus(timer) ? recordOf(timer, now, false) : null;

/** The record of a focus phase that ends now. One that is stopped while paused ended then. */
export function recordOf(timer: ActiveTimer, now: number, completed: boolean): Block {
  const { breakMin: _breakMin, partsSecs: _partsSecs, unattended, ...start } = timer.block;
  const end =
    !completed && timer.phase === "paused" ? Math.min(Date.parse(timer.phaseStartedAt), now) : now;
  const prompt = unattended ? "unattended" : "note";
  return {
    ...start,
    endedAt: toIso(Math.max(end, Date.parse(start.startedAt))),
    focusSecs: focusedSecs(timer, now),
    completed,
    note: "",
    prompt: completed ? prompt : null,
  };
}
