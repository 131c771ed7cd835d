import { useState } from "react";

import { type FormState, useForm } from "@/components/forms/useForm";
import { useOnBackground } from "@/components/forms/useOnBackground";
import { noteForm } from "@/lib/forms/block";
import type { Block } from "@/lib/records";
import { useCommands } from "@/state/AppProvider";

export interface NoteEditor {
  blockId: string | null;
  form: FormState<{ note: string }, { note: string }>;
  begin: (block: Block) => void;
  /** Saves the open note, if any. False if it cannot be saved, and so stays open. */
  finish: () => boolean;
  cancel: () => void;
}

/** One note of the log is edited at a time, and going anywhere else saves it. */
export function useNoteEditor(): NoteEditor {
  const commands = useCommands();
  const [blockId, setBlockId] = useState<string | null>(null);
  const form = useForm(noteForm, { note: "" });
  const cancel = (): void => setBlockId(null);
  const save = (): boolean =>
    blockId === null || form.submit(({ note }) => commands.saveNote(blockId, note));

  function finish(): boolean {
    const isSaved = save();
    if (isSaved) cancel();
    return isSaved;
  }

  function begin({ id, note }: Block): void {
    if (!finish()) return;
    form.reset({ note });
    setBlockId(id);
  }

  useOnBackground(save);

  return { blockId, form, begin, finish, cancel };
}
