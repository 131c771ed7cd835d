// Correcting the record in the Day log.
import { assign } from "../blockProject";
import { placementOf } from "../blockSpan";
import { findCadence, SPRINT } from "../cadences";
import type { Data, Edited } from "../data";
import { dropDraftFields, saveDraft } from "../drafts";
import { blockDraftId, type BlockFields, noteDraftId } from "../forms/block";
import { type Identified, identityAt } from "../lists";
import { findById, remove, upsert } from "../months";
import type { Block } from "../records";

function newBlock({ timer, blocks }: Data, now: number): Pick<Block, "id" | "added"> {
  const { id } = identityAt(now, (free) =>
    free === timer.block?.id ? free : findById(blocks, free),
  );
  return { id, added: true };
}

/** A block keeps its cadence as it was then, unless another is picked. */
function cadenceFields(
  data: Data,
  cadenceId: string,
  old?: Block,
): Pick<Block, "cadenceId" | "cadenceName" | "plannedFocusMin"> {
  if (old?.cadenceId === cadenceId)
    return { cadenceId, cadenceName: old.cadenceName, plannedFocusMin: old.plannedFocusMin };
  const { id, name, focusMin } = findCadence(data.cadences, cadenceId) ?? SPRINT;
  return { cadenceId: id, cadenceName: name, plannedFocusMin: focusMin };
}

export function saveBlock(data: Data, id: string | null, fields: BlockFields, now: number): Edited {
  const old = findById(data.blocks, id);
  const { taskId, discipline, completed, note } = fields;
  const start: Partial<Block> & Identified = old ?? newBlock(data, now);
  const { continuedAt, firstTime: _firstTime, pauses: _pauses, ...kept } = start;
  const block: Block = {
    ...kept,
    ...{ taskId, discipline, completed, note, prompt: null },
    ...(old?.taskId !== taskId && assign(data, fields)),
    ...cadenceFields(data, fields.cadenceId, old),
    ...placementOf(data, fields, now, old),
    ...(continuedAt && !completed && { continuedAt }),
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
  if (!block) return data;
  const saved = { ...data, blocks: upsert(data.blocks, { ...block, note, prompt: null }) };
  return note === block.note ? saved : dropDraftFields(saved, blockDraftId(blockId), ["note"]);
}

export const dismissPrompts = (data: Data, blockIds: readonly string[]): Data =>
  blockIds.reduce(
    (changed, id) => saveNote(changed, id, findById(data.blocks, id)?.note ?? ""),
    data,
  );
