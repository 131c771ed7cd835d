// Taking back blocks that auto-start began while nobody was working.
import type { Data } from "../data";
import { remove } from "../months";
import { type Control, withoutBlocks } from "./controls";
import { idleTimer, isActive, isInFocus, type Timer } from "./state";

export const canDiscard = (timer: Timer): boolean => isInFocus(timer) && timer.block.unattended;

/** Whether the user has yet to say what becomes of the running block. */
export const isConfirming = (timer: Timer): boolean =>
  isActive(timer) && timer.chain === "questioned" && canDiscard(timer);

/** Ends the running block and records nothing. */
export const discard: Control = (timer) =>
  withoutBlocks(canDiscard(timer) ? idleTimer(timer, "idle", null) : timer);

export const keep: Control = (timer) =>
  withoutBlocks(isActive(timer) ? { ...timer, chain: "ended" } : timer);

function withChainEnded(timer: Timer, disownedId: string): Timer {
  // The break of a block that was never worked has no purpose.
  if (isActive(timer) && [timer.block.id, timer.block.partId].includes(disownedId))
    return idleTimer({ ...timer, chain: "ended" }, "idle", null);
  if (timer.chain !== "open") return timer;
  return { ...timer, chain: canDiscard(timer) ? "questioned" : "ended" };
}

export const disown = (data: Data, blockId: string): Data => ({
  ...data,
  blocks: remove(data.blocks, blockId),
  timer: withChainEnded(data.timer, blockId),
});
