import { type RefObject, useRef, useState } from "react";

import type { NoteFieldHandle } from "./NoteField";

import { noteDraftId } from "@/lib/forms/block";
import { byId } from "@/lib/lists";
import type { Block } from "@/lib/records";
import { useData } from "@/state/AppProvider";

export interface NoteEditing {
  blockId: string | null;
  field: RefObject<NoteFieldHandle | null>;
  begin: (blockId: string) => void;
  /** Saves the open note, if any. False if it cannot be saved, and so stays open. */
  finish: () => boolean;
  cancel: () => void;
}

/** One note of the log is edited at a time. Going anywhere else in the log saves it. */
export function useNoteEditing(blocks: readonly Block[]): NoteEditing {
  const field = useRef<NoteFieldHandle>(null);
  const [blockId, setBlockId] = useState<string | null>(null);

  // A note that was left half typed opens again. One with a prompt is the note sheet's.
  const draftedId = useData(({ drafts }) =>
    blockId === null
      ? blocks.find(({ id, prompt }) => !prompt && byId(drafts, noteDraftId(id)))?.id
      : undefined,
  );
  if (draftedId) setBlockId(draftedId);

  function finish(): boolean {
    const isSaved = field.current?.save() ?? true;
    if (isSaved) setBlockId(null);
    return isSaved;
  }

  return {
    blockId,
    field,
    finish,
    begin: (id) => finish() && setBlockId(id),
    cancel() {
      field.current?.discard();
      setBlockId(null);
    },
  };
}
