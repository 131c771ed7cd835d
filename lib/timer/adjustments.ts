// What makes the running block match the work: more time, an early finish, or another task.
import { MINUTE, SECOND, toIso } from "../calendar";
import type { Work } from "../records";
import { afterFocus } from "./advance";
import { recordOf } from "./blocks";
import { type Control, split, touch, withoutBlocks } from "./controls";
import {
  elapsedMs,
  focusedSecs,
  isActive,
  isInFocus,
  LONGEST_FOCUS,
  plannedMs,
  type Timer,
} from "./state";

export const EXTENSION_MIN = 5;

export const canExtend = (timer: Timer): boolean =>
  isInFocus(timer) && timer.phaseLengthMs < LONGEST_FOCUS;

export const extend: Control = (timer) => {
  if (!isActive(timer) || !canExtend(timer)) return withoutBlocks(timer);
  const by = Math.min(EXTENSION_MIN * MINUTE, LONGEST_FOCUS - timer.phaseLengthMs);
  const phaseLengthMs = timer.phaseLengthMs + by;
  return withoutBlocks(
    timer.phase === "paused"
      ? { ...timer, phaseLengthMs, pausedRemainingSecs: timer.pausedRemainingSecs + by / SECOND }
      : { ...timer, phaseLengthMs, phaseEndsAt: toIso(Date.parse(timer.phaseEndsAt) + by) },
  );
};

export const canFinishNow = (timer: Timer, now: number): boolean =>
  isInFocus(timer) && 2 * elapsedMs(timer, now) >= plannedMs(timer);

/** Ends the focus as the bell would, with the minutes that it really had. */
export const finishNow: Control = (untouched, now, context) => {
  const timer = touch(untouched, now);
  if (!isActive(timer) || !canFinishNow(timer, now)) return withoutBlocks(untouched);
  return { timer: afterFocus(timer, now, context), blocks: [recordOf(timer, now, true)] };
};

export type SwitchScope = "fromNow" | "wholeBlock";

/** In a block's first minute a new task simply replaces the old one. */
export const canSplit = (timer: Timer, now: number): boolean =>
  isInFocus(timer) && focusedSecs(timer, now) >= 60;

/** Gives the running block, and those after it, another task or discipline. */
export const switchWork =
  ({ taskId, discipline }: Work, scope: SwitchScope): Control =>
  (from, now, context) => {
    const work = { taskId, discipline };
    if (!isInFocus(from)) return withoutBlocks({ ...from, ...work });
    const { timer, blocks } =
      scope === "fromNow" && canSplit(from, now)
        ? split(from, now, context)
        : { timer: from, blocks: [] };
    return {
      timer: { ...timer, ...work, block: { ...timer.block, ...work } },
      blocks: blocks.map((part) => ({ ...part, switchedTo: work })),
    };
  };
