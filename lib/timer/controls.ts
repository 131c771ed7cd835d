// Start, Pause, Resume, Stop and Skip.
import { HOUR, MINUTE, SECOND, toIso, workdayAt, workdayOf } from "../calendar";
import { withPause } from "../focusTime";
import { byId, freeInstant } from "../lists";
import type { Assignment, Block } from "../records";
import { afterFocus, type Outcome, type TimerContext } from "./advance";
import {
  carriedOn,
  finalRecord,
  type FindRecorded,
  isPlanMet,
  liveBlock,
  recordOf,
} from "./blocks";
import {
  type ActiveTimer,
  type BlockSetup,
  elapsedMs,
  focusedSecs,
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

/** Records the focus so far as a part, and carries on from now. The phase and its bell stay. */
export function split(
  timer: ActiveTimer,
  now: number,
  context: TimerContext,
  switchedTo?: Assignment,
): { timer: ActiveTimer; blocks: Block[] } {
  const continuedAt = toIso(
    freeInstant(now, (id) => id === timer.block.id || !!context.findRecorded(id)),
  );
  const part = { ...recordOf(timer, now, false), continuedAt, ...(switchedTo && { switchedTo }) };
  return { timer: carriedOn(timer, part, continuedAt), blocks: part.focusSecs > 0 ? [part] : [] };
}

export const isLongPause = (timer: Timer, now: number): boolean =>
  timer.phase === "paused" && now - Date.parse(timer.phaseStartedAt) > HOUR;

export const resume: Control = (timer, now, context) => {
  if (timer.phase !== "paused") return withoutBlocks(timer);
  const isAnotherDay = workdayAt(now, context) > workdayOf(timer.block, context);
  const { timer: run, blocks } =
    isInFocus(timer) && isLongPause(timer, now) && isAnotherDay
      ? split(timer, now, context)
      : { timer, blocks: [] };
  const pausedFor =
    now - Math.max(Date.parse(timer.phaseStartedAt), Date.parse(run.block.startedAt));
  const pauses = isInFocus(run)
    ? withPause(run.block.pauses, focusedSecs(run, now), pausedFor)
    : [];
  const resumed = { ...run, block: { ...run.block, pauses } };
  const running = runningTimer(resumed, timer.pausedPhase, now, remainingMs(timer, now));
  return { timer: { ...running, phaseLengthMs: timer.phaseLengthMs }, blocks };
};

/** Ends the focus before its bell. What is finished long after its pause gets no break or claim. */
export function endFocus(
  timer: ActiveTimer,
  now: number,
  context: TimerContext,
  { completed, takesBreak }: { completed: boolean; takesBreak: boolean },
): Outcome {
  const record = finalRecord(timer, now, completed, context.findRecorded);
  const blocks = [record];
  if (completed && isLongPause(timer, now))
    return { timer: idleTimer(timer, "idle", null), blocks };
  const block = { ...timer.block, bellLagMs: now - Date.parse(record.endedAt) };
  const next = takesBreak
    ? afterFocus({ ...timer, block }, now, context)
    : idleTimer(timer, "idle", block);
  return { timer: next, blocks };
}

export const stop: Control = (timer, now, context) => {
  if (isInFocus(timer))
    return endFocus(timer, now, context, { completed: isPlanMet(timer, now), takesBreak: false });
  return withoutBlocks(isActive(timer) ? idleTimer(timer, "idle", timer.block) : timer);
};

export const skip: Control = (timer, now, context) => {
  if (!isActive(timer)) return withoutBlocks(timer);
  // A tap this early in an auto-started block was aimed at the break before it.
  if (timer.autoStartsSinceTouch > 0 && isInFocus(timer) && elapsedMs(timer, now) < SECOND)
    return withoutBlocks(timer);
  if (isInFocus(timer) && timer.block.breakMin > 0)
    return endFocus(timer, now, context, { completed: isPlanMet(timer, now), takesBreak: true });
  const stopped = stop(timer, now, context);
  if (timer.chain !== "open") return stopped;
  const findRecorded: FindRecorded = (id) => byId(stopped.blocks, id) ?? context.findRecorded(id);
  const next = start(context.autoStart)(stopped.timer, now, { ...context, findRecorded });
  return { ...stopped, timer: next.timer };
};

/** Notes that the user is there, which lets auto-start go on. */
export const touch = (timer: Timer, now: number): Timer =>
  isActive(timer) ? { ...timer, ...touchedAt(now) } : timer;

/** Whether Stop or Skip would give up enough focus to be worth a question. */
export const needsConfirm = (timer: Timer, now: number): boolean =>
  isInFocus(timer) && elapsedMs(timer, now) >= MINUTE;
