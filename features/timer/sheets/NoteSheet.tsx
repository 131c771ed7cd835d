import { type ReactNode, useRef } from "react";
import { type TextInput, View } from "react-native";

import { NoteExtras } from "./NoteExtras";
import { type Countdown, useCountdown, useSecondsLeft } from "../hooks/useCountdown";

import { ErrorLine } from "@/components/forms/Labelled";
import { TextBox } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText, Caption } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { localStartOf } from "@/lib/blockSpan";
import { endTimeOf } from "@/lib/calendar";
import { noteDraftId, noteForm } from "@/lib/forms/block";
import { type Block, LIMITS } from "@/lib/records";
import { lengthOf, oneLine } from "@/lib/text";
import type { Timer } from "@/lib/timer/state";
import { countdownText, dayText, joinWithDot, workLabel } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useCalendarDay, useClockText, useCommands, useData } from "@/state/AppProvider";
import type { Saved } from "@/state/engine/engine";

interface StatusProps {
  /** "rest" is the focus that carries on from the part that is asked about. */
  phase: Timer["phase"] | "rest";
  countdown: Countdown;
}

function TimerStatus({ phase, countdown }: StatusProps): ReactNode {
  const time = countdownText(useSecondsLeft(countdown));
  return (
    <AppText variant="label" color={phase === "break" ? "break" : "quiet"} fills>
      {(phase === "break" || phase === "focus" || phase === "rest") &&
        t(`note.running.${phase}`, { time })}
    </AppText>
  );
}

/** In the block's own time, as the Day log has it. */
function BlockLine({ block }: { block: Block }): ReactNode {
  const clockText = useClockText();
  const { day } = localStartOf(block);
  const isToday = useCalendarDay() === day;
  const work = useData((data) => workLabel(data.tasks, block));
  return (
    <Caption testID="note-block">
      {joinWithDot(
        !isToday && dayText(day, "EEE d MMM"),
        `${clockText(block.time)}–${clockText(endTimeOf(block))}`,
        work,
      )}
    </Caption>
  );
}

interface Props {
  block: Block;
  waiting: readonly Block[];
  isSeries: boolean;
  isNewEnter: () => boolean;
}

export function NoteSheet({ block, waiting, isSeries, isNewEnter }: Props): ReactNode {
  const commands = useCommands();
  const form = useForm(noteForm, { note: block.note }, noteDraftId(block.id));
  const phase = useData(({ timer }) =>
    timer.phase === "focus" && timer.block.partId === block.id ? "rest" : timer.phase,
  );
  const countdown = useCountdown();
  const field = useRef<TextInput>(null);
  const length = lengthOf(oneLine(form.typed.note));
  const save = (): Saved | null => form.submit(({ note }) => commands.saveNote(block.id, note));

  const buttons = (requestClose: () => void): ReactNode => (
    <View style={layout.row}>
      <ActionButton fills label={t("note.none")} onPress={requestClose} testID="note-dismiss" />
      <ActionButton fills kind="main" label={t("common.save")} onPress={save} testID="note-save" />
    </View>
  );

  return (
    <Sheet
      title={t("note.title")}
      onClose={() => commands.dismissPrompts([block.id])}
      form={{ isDirty: length > 0, discard: form.discard }}
      footer={buttons}
    >
      <BlockLine block={block} />
      <TextBox
        {...form.text("note")}
        label={t("note.label")}
        placeholder={t("note.placeholder")}
        autoFocus
        ref={field}
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={() => (isNewEnter() || length > 0) && save()}
        testID="note-input"
      />
      <ErrorLine message={form.errors.note ?? form.problem} />
      <View style={layout.row}>
        <TimerStatus phase={phase} countdown={countdown} />
        <AppText variant="small" color={length > LIMITS.note.max ? "danger" : "quiet"}>
          {`${length}/${LIMITS.note.max}`}
        </AppText>
      </View>
      <NoteExtras
        block={block}
        waiting={waiting}
        isSeries={isSeries}
        hasNote={length > 0}
        onDropped={form.discard}
        onClaimed={() => field.current?.focus()}
      />
    </Sheet>
  );
}
