import * as v from "valibot";

import { MINUTE, SECOND, toIso } from "../calendar";
import {
  blockStartEntries,
  type Cadence,
  type Discipline,
  discipline,
  instant,
  integer,
  LIMITS,
} from "../records";

/** More than the longest chain of alerts, so that no two pending alerts share an id. */
export const ALERT_IDS: readonly string[] = Array.from({ length: 10 }, (_, n) => `phase-${n}`);

const alertIdAfter = (id: string | null): string =>
  `phase-${(ALERT_IDS.indexOf(id ?? "") + 1) % ALERT_IDS.length}`;

/** What the user has picked for the next block. */
const choiceSchema = v.object({
  cadenceId: v.string(),
  taskId: v.nullable(v.string()),
  discipline: v.nullable(discipline),
});
export type Choice = v.InferOutput<typeof choiceSchema>;

const liveBlockSchema = v.object({
  ...blockStartEntries,
  breakMin: integer(LIMITS.breakMin),
  /** Auto-started, with no touch since. */
  unattended: v.boolean(),
});
export type LiveBlock = v.InferOutput<typeof liveBlockSchema>;

const timedPhase = v.picklist(["focus", "break"]);
export type TimedPhase = v.InferOutput<typeof timedPhase>;

const activeEntries = {
  ...choiceSchema.entries,
  block: liveBlockSchema,
  phaseStartedAt: instant,
  touchedAt: instant,
  autoStartsSinceTouch: integer({ min: 0, max: ALERT_IDS.length }),
};

const idleSchema = v.object({
  ...choiceSchema.entries,
  phase: v.picklist(["idle", "breakDone"]),
  block: v.null(),
  phaseStartedAt: v.null(),
  phaseEndsAt: v.null(),
  pausedRemainingSecs: v.null(),
  scheduledNotificationId: v.null(),
});

const runningSchema = v.object({
  ...activeEntries,
  phase: timedPhase,
  phaseEndsAt: instant,
  pausedRemainingSecs: v.null(),
  scheduledNotificationId: v.picklist(ALERT_IDS),
});

const pausedSchema = v.object({
  ...activeEntries,
  phase: v.literal("paused"),
  pausedPhase: timedPhase,
  phaseEndsAt: v.null(),
  /** Fractional, so that pausing often neither gains nor loses time. */
  pausedRemainingSecs: v.pipe(v.number(), v.minValue(0), v.maxValue(LIMITS.focusMin.max * 60)),
  scheduledNotificationId: v.null(),
});

export const timerSchema = v.variant("phase", [idleSchema, runningSchema, pausedSchema]);

export type Timer = v.InferOutput<typeof timerSchema>;
export type RunningTimer = v.InferOutput<typeof runningSchema>;
export type ActiveTimer = RunningTimer | v.InferOutput<typeof pausedSchema>;

/** A choice that is complete enough to start a block from. */
export interface BlockPlan {
  cadence: Cadence;
  taskId: string | null;
  discipline: Discipline;
}

export const isRunning = (timer: Timer): timer is RunningTimer => timer.phaseEndsAt !== null;

export const isActive = (timer: Timer): timer is ActiveTimer => timer.block !== null;

export const timedPhaseOf = (timer: ActiveTimer): TimedPhase =>
  timer.phase === "paused" ? timer.pausedPhase : timer.phase;

export const isInFocus = (timer: Timer): boolean =>
  isActive(timer) && timedPhaseOf(timer) === "focus";

export const phaseLength = (timer: ActiveTimer): number =>
  (isInFocus(timer) ? timer.block.plannedFocusMin : timer.block.breakMin) * MINUTE;

export function remainingMs(timer: ActiveTimer, now: number): number {
  const left = isRunning(timer)
    ? Date.parse(timer.phaseEndsAt) - now
    : Math.round(timer.pausedRemainingSecs * SECOND);
  return Math.min(Math.max(left, 0), phaseLength(timer));
}

export const elapsedMs = (timer: ActiveTimer, now: number): number =>
  phaseLength(timer) - remainingMs(timer, now);

const choiceOf = ({ cadenceId, taskId, discipline }: Choice): Choice => ({
  cadenceId,
  taskId,
  discipline,
});

export const idleTimer = (choice: Choice, phase: "idle" | "breakDone"): Timer => ({
  ...choiceOf(choice),
  phase,
  block: null,
  phaseStartedAt: null,
  phaseEndsAt: null,
  pausedRemainingSecs: null,
  scheduledNotificationId: null,
});

type Run = Choice &
  Pick<ActiveTimer, "block" | "touchedAt" | "autoStartsSinceTouch"> &
  Pick<Timer, "scheduledNotificationId">;

/** Runs `phase` for `length` milliseconds, under the alert id that follows the last one. */
export const runningTimer = (
  run: Run,
  phase: TimedPhase,
  from: number,
  length: number,
): RunningTimer => ({
  ...choiceOf(run),
  phase,
  block: run.block,
  phaseStartedAt: toIso(from),
  phaseEndsAt: toIso(from + length),
  pausedRemainingSecs: null,
  scheduledNotificationId: alertIdAfter(run.scheduledNotificationId),
  touchedAt: run.touchedAt,
  autoStartsSinceTouch: run.autoStartsSinceTouch,
});
