import { dayOf, HOUR, MINUTE, SECOND, timeOf, toIso } from "../calendar";
import { idAt } from "../months";
import type { Block } from "../records";
import {
  type ActiveTimer,
  type BlockPlan,
  elapsedMs,
  isActive,
  isInFocus,
  isRunning,
  type LiveBlock,
  phaseLength,
  remainingMs,
  idleTimer,
  type RunningTimer,
  runningTimer,
  type Timer,
} from "./state";

const MOST_AUTO_STARTS = 3;
const AUTO_START_WINDOW = 2 * HOUR;

/** What the timer needs to know about the rest of the app. */
export interface TimerContext {
  /** The block that follows a break by itself, or null when auto-start is off. */
  autoStart: BlockPlan | null;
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
  /** Blocks that ended on the way and are not recorded yet. */
  blocks: Block[];
}

export const liveBlock = (plan: BlockPlan, at: number, unattended: boolean): LiveBlock => ({
  id: idAt(at),
  taskId: plan.taskId,
  discipline: plan.discipline,
  cadenceId: plan.cadence.id,
  cadenceName: plan.cadence.name,
  plannedFocusMin: plan.cadence.focusMin,
  startedAt: toIso(at),
  day: dayOf(at),
  time: timeOf(at),
  breakMin: plan.cadence.breakMin,
  unattended,
});

/** The record of a focus phase that ends at `at`, on time or early. */
export function recordOf(timer: ActiveTimer, at: number): Block {
  const { breakMin: _breakMin, unattended, ...start } = timer.block;
  const completed = remainingMs(timer, at) === 0;
  const prompt = unattended ? "unattended" : "note";
  return {
    ...start,
    endedAt: toIso(Math.max(at, Date.parse(start.startedAt))),
    focusSecs: Math.floor(elapsedMs(timer, at) / SECOND),
    completed,
    note: "",
    prompt: completed ? prompt : null,
  };
}

/** The cap keeps a forgotten timer from logging blocks all night. */
function mayAutoStart(
  { autoStartsSinceTouch: count, touchedAt }: ActiveTimer,
  at: number,
): boolean {
  return (
    count === 0 || (count < MOST_AUTO_STARTS && at - Date.parse(touchedAt) < AUTO_START_WINDOW)
  );
}

function afterBreak(timer: ActiveTimer, at: number, { autoStart }: TimerContext): Timer {
  if (!autoStart || !mayAutoStart(timer, at)) return idleTimer(timer, "breakDone");
  const run = {
    ...timer,
    discipline: autoStart.discipline,
    block: liveBlock(autoStart, at, true),
    autoStartsSinceTouch: timer.autoStartsSinceTouch + 1,
  };
  return runningTimer(run, "focus", at, autoStart.cadence.focusMin * MINUTE);
}

export const afterFocus = (timer: ActiveTimer, at: number, context: TimerContext): Timer =>
  timer.block.breakMin === 0
    ? afterBreak(timer, at, context)
    : runningTimer(timer, "break", at, timer.block.breakMin * MINUTE);

/** A block is saved before the timer, so after a kill its record may be ahead. The record wins. */
function past(record: Block, timer: ActiveTimer, context: TimerContext): Timer {
  if (!record.completed) return idleTimer(timer, "idle");
  // A record never ends before it starts, which hides its true end once the clock is set back.
  const isClamped = record.endedAt === record.startedAt;
  const end = (isClamped && timer.phaseEndsAt) || record.endedAt;
  return afterFocus(timer, Date.parse(end), context);
}

/** After the clock is set back, a phase never has more time left than it is long. */
function reanchored(timer: Timer, now: number): Timer {
  if (!isRunning(timer)) return timer;
  const latestEnd = now + phaseLength(timer);
  return Date.parse(timer.phaseEndsAt) > latestEnd
    ? { ...timer, phaseStartedAt: toIso(now), phaseEndsAt: toIso(latestEnd) }
    : timer;
}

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
      timer = past(recorded, timer, context);
      continue;
    }
    if (!isRunning(timer)) break;
    const at = Date.parse(timer.phaseEndsAt);
    if (at > now) break;
    if (timer.phase === "focus") blocks.push(recordOf(timer, at));
    const after = (timer.phase === "focus" ? afterFocus : afterBreak)(timer, at, context);
    boundaries.push({ at, before: timer, after });
    timer = after;
  }
  return { timer: reanchored(timer, now), blocks, boundaries };
}

/** Every boundary that an untouched timer will reach: the plan of alerts. */
export const boundariesAhead = (timer: Timer, context: TimerContext): Boundary[] =>
  advance(timer, Infinity, context).boundaries;
