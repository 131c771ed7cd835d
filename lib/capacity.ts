import type { Day } from "./calendar";
import { memoizeWeak } from "./memoize";
import { type ByMonth, monthOf } from "./months";
import type { Block } from "./records";

/**
 * Android cannot read back a value over about 2 MB, so none may pass 1 MB. Users' changes stop
 * short of that, which leaves room for the blocks that a running timer has yet to record.
 */
const MOST_BYTES = 990_000;

/** No block or task is this large, so a short month needs no measuring. */
const RECORD_BYTES_BOUND = 2000;

export const bytesOf = memoizeWeak(
  (records: readonly unknown[]) => new TextEncoder().encode(JSON.stringify(records)).length,
);

export const isOverCapacity = (records: readonly unknown[]): boolean =>
  bytesOf(records) > MOST_BYTES;

export const isMonthOverCapacity = (records: readonly unknown[]): boolean =>
  records.length * RECORD_BYTES_BOUND > MOST_BYTES && isOverCapacity(records);

export const hasRoomForBlocks = (blocks: ByMonth<Block>, day: Day): boolean =>
  !isMonthOverCapacity(blocks[monthOf(day)] ?? []);
