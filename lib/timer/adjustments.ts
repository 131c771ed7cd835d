// What makes the running block match the work: its length, its task and its start.
import { MINUTE, SECOND, toIso } from "../calendar";
import type { Data, Records } from "../data";
import { timeWithin } from "../focusTime";
import { blocksAround } from "../history";
import type { Assignment } from "../records";
import { begunEarlier } from "./blocks";
import { type Control, endFocus, split, touch, withoutBlocks } from "./controls";
import {
  elapsedMs,
  focusedSecs,
  isActive,
  isInFocus,
  isRunning,
  LONGEST_FOCUS,
  plannedMs,
  remainingMs,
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
  return endFocus(timer, now, context, { completed: true, takesBreak: true });
};

/** After a switch, "wholeBlock" reaches back only to that switch. */
export type SwitchScope = "fromNow" | "wholeBlock";

/** In a block's first minute a new task simply replaces the old one. */
export const canSplit = (timer: Timer, now: number): boolean =>
  isInFocus(timer) && focusedSecs(timer, now) >= 60;

/** Gives the running block, and those after it, another task or discipline. */
export const switchWork =
  (work: Assignment, scope: SwitchScope): Control =>
  (from, now, context) => {
    const choice = { taskId: work.taskId, discipline: work.discipline };
    if (!isInFocus(from)) return withoutBlocks({ ...from, ...choice });
    if (scope === "fromNow" && canSplit(from, now)) return split(from, now, context, work);
    return withoutBlocks({ ...from, ...choice, block: { ...from.block, ...work } });
  };

const EARLIER_MINUTES = [5, 10, 15, 20, 30];

type Obstacle = "switched" | "recorded" | "bell";

/** How much earlier the block may have started, and what rules out any more than that. */
export function earlierStarts(
  records: Records,
  now: number,
): { options: number[]; obstacle?: Obstacle } {
  const { timer } = records;
  if (timer.phase !== "focus") return { options: [] };
  if (timer.block.firstTime) return { options: [], obstacle: "switched" };
  const to = Date.parse(timer.block.startedAt);
  const others = blocksAround(records, timer.block.day);
  const obstacles = EARLIER_MINUTES.map((minutes): Obstacle | undefined => {
    const earlier = { from: to - minutes * MINUTE, to };
    if (others.some((other) => timeWithin(other, earlier) >= MINUTE)) return "recorded";
    return remainingMs(timer, now) < (minutes + 1) * MINUTE ? "bell" : undefined;
  });
  return {
    options: EARLIER_MINUTES.filter((_minutes, index) => !obstacles[index]),
    obstacle: obstacles.find(Boolean),
  };
}

export function startEarlier(data: Data, minutes: number, now: number): Data {
  const { timer } = data;
  if (!isRunning(timer) || !earlierStarts(data, now).options.includes(minutes)) return data;
  const by = minutes * MINUTE;
  const pauses = timer.block.pauses.map(([before, secs]): [number, number] => [
    before + by / SECOND,
    secs,
  ]);
  const block = { ...begunEarlier(timer.block, by), pauses };
  return {
    ...data,
    timer: { ...timer, block, phaseEndsAt: toIso(Date.parse(timer.phaseEndsAt) - by) },
  };
}
