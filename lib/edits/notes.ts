import type { Data } from "../data";
import { findById, upsert } from "../months";

/** A note, even an empty one, answers the block's prompt. */
export function saveNote(data: Data, blockId: string, note: string): Data {
  const block = findById(data.blocks, blockId);
  return block ? { ...data, blocks: upsert(data.blocks, { ...block, note, prompt: null }) } : data;
}

export const dismissPrompts = (data: Data, blockIds: readonly string[]): Data =>
  blockIds.reduce((changed, id) => saveNote(changed, id, ""), data);
