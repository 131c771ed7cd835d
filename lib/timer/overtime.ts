// "I kept working": the time since the bell joins the block that it ended.
import { MINUTE, SECOND, toIso, workdayAt, workdayOf } from "../calendar";
import type { Data } from "../data";
import { blocksOn } from "../history";
import { findById } from "../months";
import type { Block } from "../records";
import { afterFocus } from "./advance";
import { touchedAt } from "./controls";
import { press } from "./session";
import { isActive, isInFocus, type LiveBlock, LONGEST_FOCUS, type Timer } from "./state";

const LATEST_CLAIM_MIN = 120;

function endedBlock(timer: Timer): LiveBlock | null {
  if (!isActive(timer)) return timer.lastBlock;
  return isInFocus(timer) ? null : timer.block;
}

/** The seconds that the block may still claim, or 0 if it may claim none. */
export function overtimeSecs(data: Data, block: Block, now: number): number {
  if (!block.completed || endedBlock(data.timer)?.id !== block.id) return 0;
  const sinceBell = now - Date.parse(block.endedAt);
  const secs = Math.min(Math.floor(sinceBell / SECOND), LONGEST_FOCUS / SECOND - block.focusSecs);
  if (secs < 60 || Math.floor(sinceBell / MINUTE) > LATEST_CLAIM_MIN) return 0;
  const hasLaterBlock = [workdayOf(block, data.settings), workdayAt(now, data.settings)]
    .flatMap((day) => blocksOn(data, day))
    .some(({ startedAt }) => startedAt > block.startedAt && startedAt <= toIso(now));
  return hasLaterBlock ? 0 : secs;
}

export function claimOvertime(data: Data, blockId: string, now: number): Data {
  const record = findById(data.blocks, blockId);
  const block = endedBlock(data.timer);
  const secs = record ? overtimeSecs(data, record, now) : 0;
  if (!record || !block || secs === 0) return data;
  const longer = { ...record, focusSecs: record.focusSecs + secs, endedAt: toIso(now) };
  return press(
    data,
    (timer, _now, context) => ({
      timer: afterFocus({ chain: "open", ...timer, ...touchedAt(now), block }, now, context),
      blocks: [longer],
    }),
    now,
  );
}
