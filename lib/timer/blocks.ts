// A running block, and the records that it leaves.
import { dayOf, localTimeOf, SECOND, timeOf, toIso } from "../calendar";
import { pausesField, withPause } from "../focusTime";
import { wasWorked } from "../history";
import { idAt } from "../lists";
import type { Block } from "../records";
import {
  type ActiveTimer,
  type BlockSetup,
  elapsedMs,
  focusedSecs,
  isInFocus,
  type LiveBlock,
  LONGEST_FOCUS,
  plannedMs,
  type Timer,
} from "./state";

export type FindRecorded = (id: string) => Block | undefined;

const startingAt = (
  at: number,
): Pick<LiveBlock, "id" | "startedAt" | "day" | "time" | "pauses"> => ({
  id: idAt(at),
  startedAt: toIso(at),
  ...localTimeOf(at),
  pauses: [],
});

export const liveBlock = (setup: BlockSetup, at: number, unattended: boolean): LiveBlock => ({
  ...startingAt(at),
  taskId: setup.taskId,
  discipline: setup.discipline,
  projectId: setup.projectId,
  cadenceId: setup.cadence.id,
  cadenceName: setup.cadence.name,
  plannedFocusMin: setup.cadence.focusMin,
  breakMin: setup.cadence.breakMin,
  unattended,
  partsSecs: 0,
  bellLagMs: 0,
});

/** The timer once `part` is recorded. A switch keeps the block's day, and a long pause does not. */
export function carriedOn(timer: ActiveTimer, part: Block, continuedAt: string): ActiveTimer {
  const { firstTime = timer.block.time, partId: _partId, ...block } = timer.block;
  const rest = {
    ...block,
    ...startingAt(Date.parse(continuedAt)),
    partsSecs: block.partsSecs + part.focusSecs,
  };
  const work = part.switchedTo;
  if (!work) return { ...timer, block: rest };
  return {
    ...timer,
    taskId: work.taskId,
    discipline: work.discipline,
    block: { ...rest, ...work, day: block.day, firstTime, partId: part.id },
  };
}

/** The same block, begun so much earlier. After a switch it stays on the day of its parts. */
export function begunEarlier(block: LiveBlock, by: number): LiveBlock {
  const at = Date.parse(block.startedAt) - by;
  return {
    ...block,
    startedAt: toIso(at),
    time: timeOf(at),
    day: block.firstTime ? block.day : dayOf(at),
  };
}

export const isPlanMet = (timer: ActiveTimer, now: number): boolean =>
  elapsedMs(timer, now) >= plannedMs(timer);

/** The record of a focus phase that ends now. One that is paused ended at the pause. */
export function recordOf(timer: ActiveTimer, now: number, completed: boolean): Block {
  const {
    unattended,
    pauses,
    breakMin: _break,
    partsSecs: _parts,
    partId: _part,
    bellLagMs: _lag,
    ...start
  } = timer.block;
  const end = timer.phase === "paused" ? Math.min(Date.parse(timer.phaseStartedAt), now) : now;
  const prompt = unattended ? "unattended" : "note";
  return {
    ...start,
    endedAt: toIso(Math.max(end, Date.parse(start.startedAt))),
    focusSecs: focusedSecs(timer, now),
    ...pausesField(pauses),
    completed,
    note: "",
    prompt: completed ? prompt : null,
  };
}

/** The running block as far as it has come. */
export const runningRecord = (timer: Timer, now: number): Block | null =>
  isInFocus(timer) ? recordOf(timer, now, false) : null;

/** The record that ends a block. Under a minute after a switch, that is the part before it. */
export function finalRecord(
  timer: ActiveTimer,
  now: number,
  completed: boolean,
  find: FindRecorded,
): Block {
  const last = recordOf(timer, now, completed);
  const part = !wasWorked(last) && find(timer.block.partId ?? "");
  if (!part || !part.continuedAt) return last;
  const { continuedAt: _continuedAt, switchedTo: _switchedTo, ...kept } = part;
  const [partEnd, length] = [Date.parse(part.endedAt), last.focusSecs * SECOND];
  const gap = length > 0 ? Math.max(Date.parse(last.endedAt) - length - partEnd, 0) : 0;
  return {
    ...kept,
    endedAt: toIso(partEnd + gap + length),
    focusSecs: Math.min(part.focusSecs + last.focusSecs, LONGEST_FOCUS / SECOND),
    ...pausesField(withPause(part.pauses, part.focusSecs, gap)),
    completed,
    prompt: part.note ? null : (part.prompt ?? last.prompt),
    rejoined: true,
  };
}

/** What a block has been recorded as, if it has. */
export function findRecordOf(
  { id, partId = "" }: LiveBlock,
  find: FindRecorded,
): Block | undefined {
  const part = find(partId);
  return find(id) ?? (part?.rejoined && part);
}
