import type { Runner } from "./runner";
import type { CommandResult } from "../engine/engine";

import { deleteBlock, dismissPrompts, saveBlock, saveNote } from "@/lib/edits/blocks";
import type { BlockFields } from "@/lib/forms/block";

export interface BlockCommands {
  saveNote: (blockId: string, note: string) => CommandResult;
  dismissPrompts: (blockIds: readonly string[]) => CommandResult;
  /** A null id adds a block. */
  saveBlock: (id: string | null, fields: BlockFields) => CommandResult;
  deleteBlock: (id: string) => CommandResult;
}

export const createBlockCommands = ({ run, add }: Runner): BlockCommands => ({
  saveNote: (id, note) => add((data) => saveNote(data, id, note)),
  dismissPrompts: (ids) => run((data) => dismissPrompts(data, ids)),
  saveBlock: (id, fields) => add((data, now) => saveBlock(data, id, fields, now)),
  deleteBlock: (id) => run((data) => deleteBlock(data, id)),
});
