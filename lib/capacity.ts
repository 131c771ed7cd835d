import { memoizeWeak, monthOf, type ByMonth } from "./months";
import type { Block } from "./records";

/**
 * Android cannot read back a value over about 2 MB, so none may pass 1 MB. Users' changes stop
 * short of that, which leaves room for the blocks that a running timer has yet to record.
 */
const MOST_BYTES = 990_000;

/** No record is this large, so a short list needs no measuring. */
const RECORD_BYTES_BOUND = 2000;

export const bytesOf = memoizeWeak(
  (records: readonly unknown[]) => new TextEncoder().encode(JSON.stringify(records)).length,
);

export const isOverCapacity = (records: readonly unknown[]): boolean =>
  records.length * RECORD_BYTES_BOUND > MOST_BYTES && bytesOf(records) > MOST_BYTES;

/** Whether another block may start in the month of this id. */
export const hasRoomForBlocks = (blocks: ByMonth<Block>, id: string): boolean =>
  !isOverCapacity(blocks[monthOf(id)] ?? []);
