// "I kept working": the time since the bell joins the block that it ended.
import { endTimeOf, MINUTE, SECOND, toIso } from "../calendar";
import type { Data } from "../data";
import { pausesField, withPause } from "../focusTime";
import { blocksAround, type History } from "../history";
import { findById } from "../months";
import type { Block } from "../records";
import { afterFocus } from "./advance";
import { findRecordOf } from "./blocks";
import { touchedAt } from "./controls";
import { press } from "./session";
import { isActive, isInFocus, type LiveBlock, LONGEST_FOCUS, type Timer } from "./state";

const LATEST_CLAIM_MIN = 120;

function endedBlock(timer: Timer): LiveBlock | null {
  if (!isActive(timer)) return timer.lastBlock;
  return isInFocus(timer) ? null : timer.block;
}

/** The latest block, while it may still be said to have gone on. */
export interface Claim {
  block: LiveBlock;
  record: Block;
  bellAt: number;
  /** The offer lapses then: after two hours, or where another block begins. */
  until: number;
}

export function openClaim(history: History, timer: Timer): Claim | null {
  const block = endedBlock(timer);
  const record = block && findRecordOf(block, (id) => findById(history.blocks, id));
  if (!block || !record?.completed) return null;
  const bellAt = Date.parse(record.endedAt) + block.bellLagMs;
  const laterStarts = blocksAround(history, record.day)
    .filter(
      (other) =>
        other !== record &&
        Date.parse(other.endedAt) > bellAt &&
        other.startedAt > record.startedAt,
    )
    .map((other) => Date.parse(other.startedAt));
  const until = Math.min(bellAt + (LATEST_CLAIM_MIN + 1) * MINUTE, ...laterStarts);
  return { block, record, bellAt, until };
}

/** The whole minutes that may be claimed now. */
export function overtimeMinutes({ record, bellAt, until }: Claim, now: number): number {
  const most = Math.min(now - bellAt, LONGEST_FOCUS - record.focusSecs * SECOND);
  return now < until ? Math.max(Math.floor(most / MINUTE), 0) : 0;
}

/** The work went on as what a last-minute switch chose, so that switch stands after all. */
function splitAgain({ block, record }: Claim): { parts: Block[]; last: Block } {
  const { rejoined, ...whole } = record;
  if (!rejoined) return { parts: [], last: record };
  const { id, taskId, discipline, projectId } = block;
  const { endedAt, prompt, firstTime = record.time } = record;
  const switchedTo = { taskId, discipline, projectId };
  const start = { id, startedAt: endedAt, time: endTimeOf(record), firstTime, ...switchedTo };
  const { pauses: _pauses, ...shared } = whole;
  return {
    parts: [
      { ...whole, completed: false, continuedAt: endedAt, switchedTo, prompt: prompt && "note" },
    ],
    last: { ...shared, ...start, focusSecs: 0, note: "", prompt: null },
  };
}

/** It claims no more than was offered, though another minute may have passed since. */
export function claimOvertime(
  data: Data,
  blockId: string,
  now: number,
  offeredMin = Infinity,
): Data {
  const claim = openClaim(data, data.timer);
  const secs =
    claim?.record.id === blockId ? 60 * Math.min(overtimeMinutes(claim, now), offeredMin) : 0;
  if (!claim || secs === 0) return data;
  const { parts, last } = splitAgain(claim);
  // A lag is the pause before Finish now or, below 0, a clock that was set back since.
  const lag = claim.block.bellLagMs;
  const block = { ...claim.block, bellLagMs: Math.min(lag, 0) };
  const longer = {
    ...last,
    focusSecs: last.focusSecs + secs,
    endedAt: toIso(now - block.bellLagMs),
    ...pausesField(withPause(last.pauses, last.focusSecs, lag)),
  };
  return press(
    data,
    (timer, _now, context) => ({
      timer: afterFocus({ ...timer, ...touchedAt(now), block }, now, context),
      blocks: [...parts, longer],
    }),
    now,
  );
}
