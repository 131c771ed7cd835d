// Correcting the record in the Day log.
import { type Span, spanOf } from "../blockSpan";
import type { Data, Edited } from "../data";
import { saveDraft } from "../drafts";
import { type BlockFields, noteDraftId } from "../forms/block";
import { identityAt } from "../lists";
import { findById, remove, upsert } from "../months";
import type { Block } from "../records";
import { chosenCadence } from "../timer/session";

function newBlock(data: Data, now: number): Omit<Block, keyof Span | keyof BlockFields> {
  const { timer, blocks } = data;
  const { id } = identityAt(now, (free) =>
    free === timer.block?.id ? free : findById(blocks, free),
  );
  const { id: cadenceId, name: cadenceName, focusMin: plannedFocusMin } = chosenCadence(data);
  return { id, cadenceId, cadenceName, plannedFocusMin, prompt: null, added: true };
}

export function saveBlock(data: Data, id: string | null, fields: BlockFields, now: number): Edited {
  const old = findById(data.blocks, id);
  const { continuedAt, ...identity } = old ?? newBlock(data, now);
  const { minutes: _minutes, ...changes } = fields;
  const block: Block = {
    ...identity,
    ...changes,
    ...spanOf(fields, old),
    prompt: null,
    ...(continuedAt && !fields.completed && { continuedAt }),
  };
  return { data: { ...data, blocks: upsert(data.blocks, block) }, id: block.id };
}

export const deleteBlock = (data: Data, id: string): Data => ({
  ...saveDraft(data, noteDraftId(id), null),
  blocks: remove(data.blocks, id),
});

/** A note, even an empty one, answers the block's prompt. */
export function saveNote(data: Data, blockId: string, note: string): Data {
  const block = findById(data.blocks, blockId);
  return block ? { ...data, blocks: upsert(data.blocks, { ...block, note, prompt: null }) } : data;
}

export const dismissPrompts = (data: Data, blockIds: readonly string[]): Data =>
  blockIds.reduce((changed, id) => saveNote(changed, id, ""), data);
