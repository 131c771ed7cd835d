import { type ReactNode, type Ref, useImperativeHandle } from "react";
import { View } from "react-native";

import { ErrorLine, RestoredLine } from "@/components/forms/Labelled";
import { TextBox } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { layout } from "@/components/ui/layout";
import { useReveal } from "@/components/ui/ScrollArea";
import { gaps } from "@/constants/theme";
import { noteDraftId, noteForm } from "@/lib/forms/block";
import type { Block } from "@/lib/records";
import { t } from "@/locales/i18n";
import { useCommands } from "@/state/AppProvider";

export interface NoteFieldHandle {
  /** False if the note cannot be saved. */
  save: () => boolean;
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
    save: () => form.submit(({ note }) => commands.saveNote(block.id, note)),
    discard: form.discard,
  }));
  return (
    <View
      ref={useReveal(true)}
      collapsable={false}
      style={[layout.tightStack, { paddingBottom: gaps.smd }]}
    >
      <TextBox
        {...form.text("note")}
        label={t("note.label")}
        autoFocus
        onSubmitEditing={onSubmit}
        testID="log-note-input"
      />
      <ErrorLine message={form.errors.note ?? form.problem} />
      <RestoredLine form={form} />
    </View>
  );
}
