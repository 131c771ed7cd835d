import * as v from "valibot";

import { MINUTE, SECOND, toIso } from "../calendar";
import {
  type Assignment,
  blockStartEntries,
  type Cadence,
  discipline,
  instant,
  integer,
  LIMITS,
  pausesSchema,
} from "../records";

/** More than the longest chain of alerts, so that no two pending alerts share an id. */
export const ALERT_IDS: readonly string[] = Array.from({ length: 10 }, (_, n) => `phase-${n}`);

export const LONGEST_FOCUS = LIMITS.blockMin.max * MINUTE;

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
  /** Auto-started, so nobody may have been there. */
  unattended: v.boolean(),
  /** The seconds of this focus phase that are already recorded as parts. */
  partsSecs: v.optional(integer({ min: 0, max: LONGEST_FOCUS / SECOND }), 0),
  /** The part that a switch left before it. */
  partId: v.optional(v.string()),
  pauses: v.optional(pausesSchema, []),
  /** Once recorded: how long after the record's end its focus was ended, by the clock as it is now. */
  bellLagMs: v.optional(v.number(), 0),
});
export type LiveBlock = v.InferOutput<typeof liveBlockSchema>;

const timedPhase = v.picklist(["focus", "break"]);
export type TimedPhase = v.InferOutput<typeof timedPhase>;

const commonEntries = {
  ...choiceSchema.entries,
  /**
   * Disowning a block ends the chain of auto-starts, until Start. It is "questioned" until the user
   * has said what becomes of an auto-started block that was running then.
   */
  chain: v.optional(v.picklist(["open", "questioned", "ended"]), "open"),
  /** When the user last left the app, which shows a clock that was set back while it was closed. */
  leftAt: v.optional(instant),
};

const activeEntries = {
  ...commonEntries,
  block: liveBlockSchema,
  /** While paused, when the pause began. */
  phaseStartedAt: instant,
  /** Of the focus or the break, with any extension and without pauses. */
  phaseLengthMs: integer({ min: MINUTE, max: LONGEST_FOCUS }),
  touchedAt: instant,
  autoStartsSinceTouch: integer({ min: 0, max: ALERT_IDS.length }),
};

const idleSchema = v.object({
  ...commonEntries,
  phase: v.picklist(["idle", "breakDone"]),
  block: v.null(),
  /** The block that ran last, which the user may say went on after its bell. */
  lastBlock: v.nullish(liveBlockSchema, null),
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
  pausedRemainingSecs: v.pipe(v.number(), v.minValue(0), v.maxValue(LONGEST_FOCUS / SECOND)),
  scheduledNotificationId: v.null(),
});

export const timerSchema = v.variant("phase", [idleSchema, runningSchema, pausedSchema]);

export type Timer = v.InferOutput<typeof timerSchema>;
export type RunningTimer = v.InferOutput<typeof runningSchema>;
export type ActiveTimer = RunningTimer | v.InferOutput<typeof pausedSchema>;

/** A choice that is complete enough to start a block from. */
export interface BlockSetup extends Assignment {
  cadence: Cadence;
}

export const isRunning = (timer: Timer): timer is RunningTimer => timer.phaseEndsAt !== null;

export const isActive = (timer: Timer): timer is ActiveTimer => timer.block !== null;

export const timedPhaseOf = (timer: ActiveTimer): TimedPhase =>
  timer.phase === "paused" ? timer.pausedPhase : timer.phase;

type FocusTimer = ActiveTimer & ({ phase: "focus" } | { phase: "paused"; pausedPhase: "focus" });

export const isInFocus = (timer: Timer): timer is FocusTimer =>
  isActive(timer) && timedPhaseOf(timer) === "focus";

/** The most time that can be left: what parts have recorded is spent, whatever the clock says. */
export const mostRemainingMs = (timer: ActiveTimer): number =>
  timer.phaseLengthMs - (isInFocus(timer) ? timer.block.partsSecs * SECOND : 0);

/** The milliseconds that are left of the phase, as a function of the time. */
export function countdownOf(timer: ActiveTimer): (now: number) => number {
  const most = mostRemainingMs(timer);
  if (!isRunning(timer))
    return () => Math.min(Math.round(timer.pausedRemainingSecs * SECOND), most);
  const endsAt = Date.parse(timer.phaseEndsAt);
  return (now) => Math.min(Math.max(endsAt - now, 0), most);
}

export const remainingMs = (timer: ActiveTimer, now: number): number => countdownOf(timer)(now);

export const elapsedMs = (timer: ActiveTimer, now: number): number =>
  timer.phaseLengthMs - remainingMs(timer, now);

/** The focus of the running block itself, without that of the parts before it. */
export const focusedSecs = (timer: ActiveTimer, now: number): number =>
  Math.floor(elapsedMs(timer, now) / SECOND) - timer.block.partsSecs;

/** The latest time that the clock is known to have shown. */
export function lastSeenAt(timer: Timer): number {
  const instants = [timer.leftAt, timer.phaseStartedAt, isActive(timer) && timer.touchedAt];
  return Math.max(...instants.map((seen) => (seen ? Date.parse(seen) : 0)));
}

export const plannedMs = ({ block }: ActiveTimer): number => block.plannedFocusMin * MINUTE;

export const choiceOf = ({ cadenceId, taskId, discipline }: Choice): Choice => ({
  cadenceId,
  taskId,
  discipline,
});

export const idleTimer = (
  from: Choice & Partial<Pick<Timer, "chain">>,
  phase: "idle" | "breakDone",
  lastBlock: LiveBlock | null,
): Timer => ({
  ...choiceOf(from),
  chain: from.chain ?? "open",
  phase,
  block: null,
  lastBlock,
  phaseStartedAt: null,
  phaseEndsAt: null,
  pausedRemainingSecs: null,
  scheduledNotificationId: null,
});

/** What carries over from one phase to the next. */
export type Run = Choice &
  Pick<ActiveTimer, "block" | "touchedAt" | "autoStartsSinceTouch" | "chain"> &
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
  phaseLengthMs: length,
  phaseEndsAt: toIso(from + length),
  pausedRemainingSecs: null,
  scheduledNotificationId: alertIdAfter(run.scheduledNotificationId),
  touchedAt: run.touchedAt,
  autoStartsSinceTouch: run.autoStartsSinceTouch,
  chain: run.chain,
});
