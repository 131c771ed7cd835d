import { HOUR, MINUTE, SECOND, toIso } from "../calendar";
import type { Block } from "../records";
import {
  begunEarlier,
  carriedOn,
  finalRecord,
  type FindRecorded,
  findRecordOf,
  liveBlock,
} from "./blocks";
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
  findRecorded: FindRecorded;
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
  // Each part uses up some of the phase, so even damaged records cannot lead round in a circle.
  const fits = record.focusSecs > 0 && record.focusSecs * SECOND <= mostRemainingMs(timer);
  if (record.continuedAt && fits) return carriedOn(timer, record, record.continuedAt);
  // When a paused block was finished is not known, so no break is dated from it.
  if (!record.completed || !isRunning(timer)) return idleTimer(timer, "idle", null);
  // A record never ends before it starts, so after the clock is set back its end may be too late.
  return afterFocus(
    timer,
    Math.min(Date.parse(record.endedAt), Date.parse(timer.phaseEndsAt)),
    context,
  );
}

/** A clock that is set forward leaves a pause where it is, so setting it right again must too. */
const pauseAhead = ({ phaseStartedAt, block }: ActiveTimer, now: number): number =>
  Math.max(Date.parse(phaseStartedAt), Date.parse(block.startedAt), now) - now;

/** Follows a clock that was set back by so much: the time left stays, and the block moves with it. */
export function setBack(timer: Timer, by: number, now: number): Timer {
  const block = isActive(timer) ? timer.block : timer.lastBlock;
  if (!block || by <= 0) return timer;
  const earlier = (instant: string): string => toIso(Date.parse(instant) - by);
  const left = timer.leftAt ? { leftAt: earlier(timer.leftAt) } : {};
  const blockBy = timer.phase === "paused" ? Math.min(by, pauseAhead(timer, now)) : by;
  const moved = isInFocus(timer)
    ? begunEarlier(block, blockBy)
    : { ...block, bellLagMs: block.bellLagMs - blockBy };
  if (!isActive(timer)) return { ...timer, ...left, lastBlock: moved };
  const shifted = {
    ...left,
    block: moved,
    phaseStartedAt: toIso(Date.parse(timer.phaseStartedAt) - blockBy),
    touchedAt: earlier(timer.touchedAt),
  };
  return isRunning(timer)
    ? { ...timer, ...shifted, phaseEndsAt: earlier(timer.phaseEndsAt) }
    : { ...timer, ...shifted };
}

/** A phase never has more time left than it is long, though the clock was set back unseen. */
const reanchored = (timer: Timer, now: number): Timer =>
  isRunning(timer)
    ? setBack(timer, Date.parse(timer.phaseEndsAt) - now - mostRemainingMs(timer), now)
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
    const recorded = isInFocus(timer) && findRecordOf(timer.block, context.findRecorded);
    if (recorded) {
      timer = resumeAfterRecorded(recorded, timer, context);
      continue;
    }
    if (!isRunning(timer)) break;
    const at = Date.parse(timer.phaseEndsAt);
    if (at > now) break;
    if (timer.phase === "focus") blocks.push(finalRecord(timer, at, true, context.findRecorded));
    const after = (timer.phase === "focus" ? afterFocus : afterBreak)(timer, at, context);
    boundaries.push({ at, before: timer, after });
    timer = after;
  }
  return { timer: reanchored(timer, now), blocks, boundaries };
}

/** Every boundary that an untouched timer will reach: the schedule of alerts. */
export const boundariesAhead = (timer: Timer, context: TimerContext): Boundary[] =>
  advance(timer, Infinity, context).boundaries;
