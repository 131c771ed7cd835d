import {
  type ReactNode,
  type Ref,
  type RefObject,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ErrorLine, RestoredLine } from "@/components/forms/Labelled";
import { fieldStyles, TextBox } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { layout } from "@/components/ui/layout";
import { gaps } from "@/constants/theme";
import { unsavedFields } from "@/lib/drafts";
import { noteDraftId, noteForm } from "@/lib/forms/block";
import { byId } from "@/lib/lists";
import type { Block } from "@/lib/records";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

export interface NoteFieldHandle {
  /** False if the note cannot be saved. */
  save: () => boolean;
  isDirty: boolean;
  discard: () => void;
}

interface Props {
  block: Block;
  onSubmit: () => void;
  ref: Ref<NoteFieldHandle>;
}

/** It holds what is typed, so that a key renders no other row. */
export function NoteField({ block, onSubmit, ref }: Props): ReactNode {
  const commands = useCommands();
  const form = useForm(noteForm, { note: block.note }, noteDraftId(block.id));
  useImperativeHandle(ref, () => ({
    save: () => !!form.submit(({ note }) => commands.saveNote(block.id, note)),
    isDirty: form.isDirty,
    discard: form.discard,
  }));
  const height = Math.max(fieldStyles.box.minHeight, 24 * useWindowDimensions().fontScale);
  return (
    <View style={[layout.tightStack, { paddingBottom: gaps.smd }]}>
      <View style={{ height }}>
        <TextBox
          {...form.text("note")}
          label={t("note.label")}
          autoFocus
          onSubmitEditing={onSubmit}
          testID="log-note-input"
          style={[styles.box, { height }]}
        />
      </View>
      <ErrorLine message={form.errors.note ?? form.problem} />
      <RestoredLine form={form} />
    </View>
  );
}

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
      ? blocks.find(
          ({ id, prompt, note }) =>
            !prompt && unsavedFields(byId(drafts, noteDraftId(id)), { note }),
        )?.id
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

const styles = StyleSheet.create({
  // Out of the flow and sized, so that a key lays out none of the list around it.
  box: { position: "absolute", top: 0, left: 0, width: "100%", overflow: "hidden" },
});
