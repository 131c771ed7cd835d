// Start, Pause, Resume, Stop and Skip.
import { HOUR, MINUTE, SECOND, toIso, workdayAt, workdayOf } from "../calendar";
import { byId, freeInstant } from "../lists";
import type { Block } from "../records";
import { afterFocus, type Outcome, type TimerContext } from "./advance";
import { continuationOf, isPlanMet, liveBlock, recordOf } from "./blocks";
import {
  type ActiveTimer,
  type BlockSetup,
  elapsedMs,
  idleTimer,
  isActive,
  isInFocus,
  isRunning,
  remainingMs,
  type Run,
  runningTimer,
  type Timer,
} from "./state";

/** A button of the timer. It expects a timer that is already up to `now`. */
export type Control = (timer: Timer, now: number, context: TimerContext) => Outcome;

export const withoutBlocks = (timer: Timer): Outcome => ({ timer, blocks: [] });

/** What a run begins with when the user has just asked for it. */
export const touchedAt = (now: number): Pick<Run, "touchedAt" | "autoStartsSinceTouch"> => ({
  touchedAt: toIso(now),
  autoStartsSinceTouch: 0,
});

export const start =
  (setup: BlockSetup | null): Control =>
  (timer, now, context) => {
    if (!setup || isActive(timer)) return withoutBlocks(timer);
    const startedAt = freeInstant(now, (id) => context.findRecorded(id) !== undefined);
    const run: Run = {
      ...timer,
      ...touchedAt(now),
      taskId: setup.taskId,
      discipline: setup.discipline,
      block: liveBlock(setup, startedAt, false),
      chain: "open",
    };
    return withoutBlocks(runningTimer(run, "focus", now, setup.cadence.focusMin * MINUTE));
  };

export const pause: Control = (timer, now) =>
  withoutBlocks(
    isRunning(timer)
      ? {
          ...timer,
          phase: "paused",
          pausedPhase: timer.phase,
          phaseStartedAt: toIso(now),
          phaseEndsAt: null,
          pausedRemainingSecs: remainingMs(timer, now) / SECOND,
          scheduledNotificationId: null,
        }
      : timer,
  );

/** Records the focus so far as a part, and carries on in a block that starts now. */
export function split(
  timer: ActiveTimer,
  now: number,
  context: TimerContext,
): { timer: ActiveTimer; blocks: Block[] } {
  const afterStart = Math.max(now, Date.parse(timer.block.startedAt) + 1);
  const at = freeInstant(afterStart, (id) => context.findRecorded(id) !== undefined);
  const part = { ...recordOf(timer, now, false), continuedAt: toIso(at) };
  return {
    timer: { ...timer, block: continuationOf(timer.block, at, part.focusSecs) },
    blocks: part.focusSecs > 0 ? [part] : [],
  };
}

const wasLeftForAnotherDay = (timer: ActiveTimer, now: number, context: TimerContext): boolean =>
  isInFocus(timer) &&
  now - Date.parse(timer.phaseStartedAt) > HOUR &&
  workdayAt(now, context) > workdayOf(timer.block, context);

export const resume: Control = (timer, now, context) => {
  if (timer.phase !== "paused") return withoutBlocks(timer);
  const { timer: run, blocks } = wasLeftForAnotherDay(timer, now, context)
    ? split(timer, now, context)
    : { timer, blocks: [] };
  const running = runningTimer(run, timer.pausedPhase, now, remainingMs(timer, now));
  return { timer: { ...running, phaseLengthMs: timer.phaseLengthMs }, blocks };
};

export const stop: Control = (timer, now) => {
  if (!isActive(timer)) return withoutBlocks(timer);
  return {
    timer: idleTimer(timer, "idle", timer.block),
    blocks: isInFocus(timer) ? [recordOf(timer, now, isPlanMet(timer, now))] : [],
  };
};

export const skip: Control = (timer, now, context) => {
  if (!isActive(timer)) return withoutBlocks(timer);
  // A tap this early in an auto-started block was aimed at the break before it.
  if (timer.autoStartsSinceTouch > 0 && isInFocus(timer) && elapsedMs(timer, now) < SECOND)
    return withoutBlocks(timer);
  const stopped = stop(timer, now, context);
  if (isInFocus(timer) && timer.block.breakMin > 0) {
    return { ...stopped, timer: afterFocus(timer, now, context) };
  }
  const findRecorded: TimerContext["findRecorded"] = (id) =>
    byId(stopped.blocks, id) ?? context.findRecorded(id);
  const next = start(context.autoStart)(stopped.timer, now, { ...context, findRecorded });
  return { ...stopped, timer: next.timer };
};

/** Notes that the user is there, which lets auto-start go on. */
export const touch = (timer: Timer, now: number): Timer =>
  isActive(timer) ? { ...timer, ...touchedAt(now) } : timer;

/** Whether Stop or Skip would give up enough focus to be worth a question. */
export const needsConfirm = (timer: Timer, now: number): boolean =>
  isInFocus(timer) && elapsedMs(timer, now) >= MINUTE;
