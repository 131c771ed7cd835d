// Correcting the record in the Day log.
import { instantOf, MINUTE, SECOND, toIso } from "../calendar";
import type { Data } from "../data";
import type { BlockFields } from "../forms/block";
import { minutesOf } from "../history";
import { identityAt } from "../lists";
import { findById, remove, upsert } from "../months";
import type { Block } from "../records";
import { chosenCadence } from "../timer/session";

type Span = Pick<Block, "startedAt" | "endedAt" | "focusSecs">;

/** What the user left alone stays exact: the seconds, the pauses and the zone of the start. */
export function spanOf(fields: Pick<BlockFields, "day" | "time" | "minutes">, old?: Block): Span {
  const keepsStart = old?.day === fields.day && old.time === fields.time;
  const keepsLength = old && minutesOf(old) === fields.minutes;
  const start = keepsStart ? Date.parse(old.startedAt) : instantOf(fields);
  const length = keepsLength
    ? Date.parse(old.endedAt) - Date.parse(old.startedAt)
    : fields.minutes * MINUTE;
  const focusSecs = keepsLength ? old.focusSecs : length / SECOND;
  const end = start + (keepsStart ? length : focusSecs * SECOND);
  return { startedAt: toIso(start), endedAt: toIso(end), focusSecs };
}

function newBlock(data: Data, now: number): Omit<Block, keyof Span | keyof BlockFields> {
  const { timer, blocks } = data;
  const { id } = identityAt(now, (free) =>
    free === timer.block?.id ? free : findById(blocks, free),
  );
  const { id: cadenceId, name: cadenceName, focusMin: plannedFocusMin } = chosenCadence(data);
  return { id, cadenceId, cadenceName, plannedFocusMin, prompt: null, added: true };
}

export function saveBlock(data: Data, id: string | null, fields: BlockFields, now: number): Data {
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
  return { ...data, blocks: upsert(data.blocks, block) };
}

export const deleteBlock = (data: Data, id: string): Data => ({
  ...data,
  blocks: remove(data.blocks, id),
});
