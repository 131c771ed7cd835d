import { HOUR, MINUTE, toIso } from "../calendar";
import type { Block } from "../records";
import { continuationOf, liveBlock, recordOf } from "./blocks";
import {
  type ActiveTimer,
  type BlockSetup,
  idleTimer,
  isActive,
  isInFocus,
  isRunning,
  mostRemainingMs,
  type Run,
  type RunningTimer,
  runningTimer,
  type Timer,
} from "./state";

const MOST_AUTO_STARTS = 3;
const AUTO_START_WINDOW = 2 * HOUR;

/** What the timer needs to know about the rest of the app. */
export interface TimerContext {
  /** The block that follows a break by itself, or null when auto-start is off. */
  autoStart: BlockSetup | null;
  dayStartHour: number;
  findRecorded: (id: string) => Block | undefined;
}

/** The end of a phase: one bell. */
export interface Boundary {
  at: number;
  before: RunningTimer;
  after: Timer;
}

export interface Outcome {
  timer: Timer;
  /** The records to add or replace. */
  blocks: Block[];
}

/** The cap keeps a forgotten timer from logging blocks all night. */
function mayAutoStart(run: Run, at: number): boolean {
  const { autoStartsSinceTouch: count, touchedAt, chain } = run;
  const sinceTouch = at - Date.parse(touchedAt);
  const isRecent = sinceTouch >= 0 && sinceTouch < AUTO_START_WINDOW;
  return chain === "open" && (count === 0 || (count < MOST_AUTO_STARTS && isRecent));
}

function afterBreak(run: Run, at: number, { autoStart }: TimerContext): Timer {
  if (!autoStart || !mayAutoStart(run, at)) return idleTimer(run, "breakDone", run.block);
  const next = {
    ...run,
    discipline: autoStart.discipline,
    block: liveBlock(autoStart, at, true),
    autoStartsSinceTouch: run.autoStartsSinceTouch + 1,
  };
  return runningTimer(next, "focus", at, autoStart.cadence.focusMin * MINUTE);
}

export const afterFocus = (run: Run, at: number, context: TimerContext): Timer =>
  run.block.breakMin === 0
    ? afterBreak(run, at, context)
    : runningTimer(run, "break", at, run.block.breakMin * MINUTE);

/** A block is saved before the timer, so after a kill its record may be ahead. The record wins. */
function resumeAfterRecorded(record: Block, timer: ActiveTimer, context: TimerContext): Timer {
  if (record.continuedAt) {
    const block = continuationOf(timer.block, Date.parse(record.continuedAt), record.focusSecs);
    const work = record.switchedTo;
    if (block.id > record.id) return { ...timer, ...work, block: { ...block, ...work } };
  }
  if (!record.completed) return idleTimer(timer, "idle", null);
  // A record never ends before it starts, so after the clock is set back its end may be too late.
  const ends = [record.endedAt, timer.phaseEndsAt ?? record.endedAt].map(Date.parse);
  return afterFocus(timer, Math.min(...ends), context);
}

/** Follows a clock that was set back by so much, so that the time left stays as it was. */
export function setBack(timer: Timer, by: number): Timer {
  if (!isRunning(timer) || by <= 0) return timer;
  const earlier = (instant: string): string => toIso(Date.parse(instant) - by);
  return {
    ...timer,
    phaseStartedAt: earlier(timer.phaseStartedAt),
    phaseEndsAt: earlier(timer.phaseEndsAt),
    touchedAt: earlier(timer.touchedAt),
  };
}

/** A phase never has more time left than it is long, though the clock was set back unseen. */
const reanchored = (timer: Timer, now: number): Timer =>
  isRunning(timer)
    ? setBack(timer, Date.parse(timer.phaseEndsAt) - now - mostRemainingMs(timer))
    : timer;

/** Brings the timer up to `now`. This is the only place where time moves it. */
export function advance(
  from: Timer,
  now: number,
  context: TimerContext,
): Outcome & { boundaries: Boundary[] } {
  const blocks: Block[] = [];
  const boundaries: Boundary[] = [];
  let timer = from;
  while (isActive(timer)) {
    const recorded = isInFocus(timer) && context.findRecorded(timer.block.id);
    if (recorded) {
      timer = resumeAfterRecorded(recorded, timer, context);
      continue;
    }
    if (!isRunning(timer)) break;
    const at = Date.parse(timer.phaseEndsAt);
    if (at > now) break;
    if (timer.phase === "focus") blocks.push(recordOf(timer, at, true));
    const after = (timer.phase === "focus" ? afterFocus : afterBreak)(timer, at, context);
    boundaries.push({ at, before: timer, after });
    timer = after;
  }
  return { timer: reanchored(timer, now), blocks, boundaries };
}

/** Every boundary that an untouched timer will reach: the schedule of alerts. */
export const boundariesAhead = (timer: Timer, context: TimerContext): Boundary[] =>
  advance(timer, Infinity, context).boundaries;
