import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useSecondsLeft } from "./useSecondsLeft";

import { ErrorLine } from "@/components/forms/Labelled";
import { TextBox } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { useOnBackground } from "@/components/forms/useOnBackground";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { PillButton } from "@/components/ui/Pill";
import { Sheet } from "@/components/ui/Sheet";
import { timeOf } from "@/lib/calendar";
import { noteForm } from "@/lib/forms/block";
import { byId } from "@/lib/lists";
import { type Block, LIMITS } from "@/lib/records";
import { lengthOf, oneLine } from "@/lib/text";
import { countdownText, dayText, joinWithDot, taskTitle } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useCommands, useData, useToday } from "@/state/AppProvider";

function TimerStatus(): ReactNode {
  const phase = useData((data) => data.timer.phase);
  const time = countdownText(useSecondsLeft());
  return (
    <AppText variant="label" color={phase === "break" ? "break" : "quiet"} fills>
      {(phase === "break" || phase === "focus") && t(`note.running.${phase}`, { time })}
    </AppText>
  );
}

export function NoteSheet({
  block,
  waiting,
}: {
  block: Block;
  waiting: readonly Block[];
}): ReactNode {
  const commands = useCommands();
  const today = useToday();
  const work = useData((data) =>
    block.taskId ? taskTitle(data.tasks, block.taskId) : block.discipline,
  );
  const draft = useData((data) => byId(data.drafts, block.id));
  const form = useForm(noteForm, { note: String(draft?.fields.note ?? block.note) });
  const length = lengthOf(oneLine(form.typed.note));

  // The sheet stays up for the next waiting block, so the form has to be started again for it.
  const [formBlockId, setFormBlockId] = useState(block.id);
  if (formBlockId !== block.id) {
    setFormBlockId(block.id);
    form.reset({ note: block.note });
  }

  const save = (): boolean => form.submit(({ note }) => commands.saveNote(block.id, note));
  const dismiss = (): unknown => commands.dismissPrompts([block.id]);
  useOnBackground(() => commands.saveDraft(block.id, form.typed));

  const buttons = (
    <View style={layout.row}>
      <ActionButton fills label={t("note.none")} onPress={dismiss} testID="note-dismiss" />
      <ActionButton fills kind="main" label={t("common.save")} onPress={save} testID="note-save" />
    </View>
  );

  return (
    <Sheet title={t("note.title")} onClose={dismiss} isDirty={length > 0} footer={buttons}>
      <AppText variant="small" color="quiet" testID="note-block">
        {joinWithDot(
          block.day !== today && dayText(block.day, "EEE d MMM"),
          `${timeOf(block.startedAt)}–${timeOf(block.endedAt)}`,
          work,
        )}
      </AppText>
      <TextBox
        key={block.id}
        {...form.text("note")}
        label={t("note.label")}
        placeholder={t("note.placeholder")}
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={save}
        testID="note-input"
      />
      <ErrorLine message={form.errors.note ?? form.problem} />
      <View style={layout.row}>
        <TimerStatus />
        <AppText variant="small" color={length > LIMITS.note.max ? "danger" : "quiet"}>
          {`${length}/${LIMITS.note.max}`}
        </AppText>
      </View>
      {length === 0 && (block.prompt === "unattended" || waiting.length > 1) && (
        <View style={layout.wrap}>
          {block.prompt === "unattended" && (
            <PillButton
              label={t("note.notWorking")}
              onPress={() => commands.disownBlock(block.id)}
              testID="note-not-working"
            />
          )}
          {waiting.length > 1 && (
            <PillButton
              label={t("note.dismissAll", { total: waiting.length })}
              onPress={() => commands.dismissPrompts(waiting.map(({ id }) => id))}
              testID="note-dismiss-all"
            />
          )}
        </View>
      )}
    </Sheet>
  );
}
