// Cuts the running block in two. The phase and its bell stay as they are.
import { toIso } from "../calendar";
import { freeInstant } from "../lists";
import type { Block } from "../records";
import type { TimerContext } from "./advance";
import { continuationOf, recordOf } from "./blocks";
import type { ActiveTimer } from "./state";

/** Records the focus so far as a part, and carries on in a block that starts now. */
export function split(
  timer: ActiveTimer,
  now: number,
  context: TimerContext,
): { timer: ActiveTimer; blocks: Block[] } {
  const afterStart = Math.max(now, Date.parse(timer.block.startedAt) + 1);
  const at = freeInstant(afterStart, (id) => context.findRecorded(id) !== undefined);
  const part = { ...recordOf(timer, now, false), continuedAt: toIso(at) };
  return {
    timer: { ...timer, block: continuationOf(timer.block, at, part.focusSecs) },
    blocks: part.focusSecs > 0 ? [part] : [],
  };
}
