// "Task done", as the questions of Stop, Skip and a switch offer it.
import type { Data } from "../data";
import { setTaskStatus } from "../edits/tasks";
import { wasWorked } from "../history";
import { type ByMonth, findById, inOrder, upsert } from "../months";
import type { Block } from "../records";
import type { Control } from "./controls";
import { press } from "./session";

/** Seconds after a Resume on a later day, the work is in the part before the pause. */
function workedPiece(blocks: ByMonth<Block>, id: string | null): Block | undefined {
  const last = findById(blocks, id);
  if (!last || wasWorked(last) || last.prompt) return last;
  return (
    inOrder(blocks)
      .flat()
      .find(({ continuedAt }) => continuedAt === last.startedAt) ?? last
  );
}

/** The work that the control ends on that task is asked for its note, even if it is no finished block. */
export function pressAndComplete(data: Data, control: Control, now: number, taskId?: string): Data {
  if (!taskId) return press(data, control, now);
  // Completed first, so that a block that follows at once is not on it.
  const ended = press(setTaskStatus(data, taskId, "done", now), control, now);
  const record = workedPiece(ended.blocks, data.timer.block?.id ?? null);
  return record?.taskId === taskId && !record.prompt
    ? { ...ended, blocks: upsert(ended.blocks, { ...record, prompt: "note" }) }
    : ended;
}
