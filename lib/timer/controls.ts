import { MINUTE, SECOND, toIso } from "../calendar";
import { freeInstant } from "../months";
import { afterFocus, liveBlock, type Outcome, recordOf, type TimerContext } from "./advance";
import {
  type BlockPlan,
  elapsedMs,
  isActive,
  isInFocus,
  isRunning,
  remainingMs,
  idleTimer,
  runningTimer,
  type Timer,
} from "./state";

/** A button of the timer. It expects a timer that is already up to `now`. */
export type Control = (timer: Timer, now: number, context: TimerContext) => Outcome;

const only = (timer: Timer): Outcome => ({ timer, blocks: [] });

export const start =
  (plan: BlockPlan | null): Control =>
  (timer, now, context) => {
    if (!plan || isActive(timer)) return only(timer);
    const startedAt = freeInstant(now, (id) => context.findRecorded(id) !== undefined);
    const run = {
      ...timer,
      taskId: plan.taskId,
      discipline: plan.discipline,
      block: liveBlock(plan, startedAt, false),
      touchedAt: toIso(now),
      autoStartsSinceTouch: 0,
    };
    return only(runningTimer(run, "focus", now, plan.cadence.focusMin * MINUTE));
  };

export const pause: Control = (timer, now) =>
  only(
    isRunning(timer)
      ? {
          ...timer,
          phase: "paused",
          pausedPhase: timer.phase,
          phaseEndsAt: null,
          pausedRemainingSecs: remainingMs(timer, now) / SECOND,
          scheduledNotificationId: null,
        }
      : timer,
  );

export const resume: Control = (timer, now) =>
  only(
    timer.phase === "paused"
      ? runningTimer(timer, timer.pausedPhase, now, remainingMs(timer, now))
      : timer,
  );

export const stop: Control = (timer, now) => {
  if (!isActive(timer)) return only(timer);
  return {
    timer: idleTimer(timer, "idle"),
    blocks: isInFocus(timer) ? [recordOf(timer, now)] : [],
  };
};

export const skip: Control = (timer, now, context) => {
  if (!isActive(timer)) return only(timer);
  // A tap this early in an auto-started block was aimed at the break before it.
  if (timer.block.unattended && isInFocus(timer) && elapsedMs(timer, now) < SECOND)
    return only(timer);
  const stopped = stop(timer, now, context);
  if (isInFocus(timer) && timer.block.breakMin > 0) {
    return { ...stopped, timer: afterFocus(timer, now, context) };
  }
  const findRecorded: TimerContext["findRecorded"] = (id) =>
    stopped.blocks.find((block) => block.id === id) ?? context.findRecorded(id);
  const next = start(context.autoStart)(stopped.timer, now, { ...context, findRecorded });
  return { ...stopped, timer: next.timer };
};

/** Notes that the user is there, which lets auto-start go on. */
export function touch(timer: Timer, now: number): Timer {
  if (!isActive(timer)) return timer;
  const block = { ...timer.block, unattended: false };
  return { ...timer, block, touchedAt: toIso(now), autoStartsSinceTouch: 0 };
}

/** Whether Stop or Skip would give up enough focus to be worth a question. */
export const needsConfirm = (timer: Timer, now: number): boolean =>
  isActive(timer) && isInFocus(timer) && elapsedMs(timer, now) >= MINUTE;
