import { type Href, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { SpanFields } from "./SpanFields";

import { FormPage } from "@/components/forms/FormPage";
import { Labelled } from "@/components/forms/Labelled";
import { PickerField } from "@/components/forms/PickerField";
import { TextField } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { HistoryGate } from "@/components/states/HistoryGate";
import { NotFound } from "@/components/states/NotFound";
import { useLastDefined } from "@/components/states/useLastDefined";
import { DisciplineChoice } from "@/components/ui/Disciplines";
import { PillChoice } from "@/components/ui/Pill";
import { TaskPicker } from "@/features/tasks/TaskPicker";
import { freeSlot, type Slot } from "@/lib/blockSpan";
import { findCadence, SPRINT } from "@/lib/cadences";
import { type Day, isDay, MINUTE, startOfMinute, workdayOf } from "@/lib/calendar";
import { blockDraftId, blockForm, missedBlock, type TypedBlock } from "@/lib/forms/block";
import { minutesOf } from "@/lib/history";
import { findById } from "@/lib/months";
import type { Block, Settings } from "@/lib/records";
import { taskTitle } from "@/lib/wording";
import { t } from "@/locales/i18n";
import {
  useApp,
  useClockText,
  useData,
  useSlowClock,
  useStoreState,
  useToday,
} from "@/state/AppProvider";
import type { Saved } from "@/state/engine/engine";
import { selectReadableHistory } from "@/state/selectors";

function typedOf(block: Block, settings: Settings): TypedBlock {
  const { taskId, discipline, cadenceId, time, completed, note } = block;
  const [day, minutes] = [workdayOf(block, settings), String(minutesOf(block))];
  return { taskId, discipline, cadenceId, day, time, minutes, completed, note };
}

/** Without a block it adds one, on `day`. */
function BlockForm({ block, day }: { block?: Block; day: Day }): ReactNode {
  const { commands, store } = useApp();
  const clockText = useClockText();
  const records = useData((data) => data);
  const [first] = useState(() =>
    block ? typedOf(block, records.settings) : missedBlock(records, day, Date.now()),
  );
  // The form knows whole minutes, so an end within this one is not in the future.
  const now = useSlowClock((time) => startOfMinute(time) + MINUTE - 1);
  const rules = blockForm({ records, now, old: block, timeText: clockText });
  const form = useForm(rules, first, blockDraftId(block?.id ?? `new:${day}`), { isNew: !block });
  const { typed, errors } = form;
  // A shorter block fits where the form opened, so only a longer one moves its start.
  const slotFor = (minutes: number): Slot =>
    minutes > Number(first.minutes) ? freeSlot(records, day, minutes, now) : { ...first, minutes };
  const cadenceName =
    typed.cadenceId === block?.cadenceId
      ? block.cadenceName
      : (findCadence(records.cadences, typed.cadenceId) ?? SPRINT).name;
  const outcomes = [
    { value: "finished", label: t("block.finished") },
    { value: "stopped", label: t(block?.continuedAt ? "block.part" : "block.stopped") },
  ];

  function home(saved?: Saved): Href {
    const { blocks, settings } = store.getState().data;
    const shown = findById(blocks, saved?.id ?? null) ?? block;
    return `/day/${shown ? workdayOf(shown, settings) : day}?saved=${saved?.id ?? ""}`;
  }

  return (
    <FormPage
      title={t(block ? "block.edit" : "block.add")}
      form={form}
      home={home}
      onSave={() => form.submit((fields) => commands.saveBlock(block?.id ?? null, fields))}
      deletion={
        block && {
          title: t("block.delete"),
          message: t("block.deleteMessage", { time: clockText(block.time) }),
          onDelete: () => commands.deleteBlock(block.id),
          testID: "delete-block",
        }
      }
    >
      <PickerField
        label={t("common.task")}
        value={taskTitle(records.tasks, typed.taskId)}
        testID="block-task"
      >
        {(close) => (
          <TaskPicker
            title={t("common.task")}
            filters={["open", "done"]}
            chosenId={typed.taskId}
            onPick={(task) => {
              // Its own task leaves a discipline that was corrected as it is.
              const discipline =
                task && task.id !== typed.taskId ? task.discipline : typed.discipline;
              form.change({ taskId: task?.id ?? null, discipline });
              close();
            }}
            onClose={close}
          />
        )}
      </PickerField>
      <Labelled label={t("common.discipline")} error={errors.discipline}>
        <DisciplineChoice
          compact
          value={typed.discipline}
          onChange={form.set("discipline")}
          testID="block-discipline"
        />
      </Labelled>
      <SpanFields form={form} cadenceName={cadenceName} slotFor={block ? undefined : slotFor} />
      <Labelled hint={t("block.outcomeHint")}>
        <PillChoice
          label={t("block.outcome")}
          options={outcomes}
          value={typed.completed ? "finished" : "stopped"}
          onChange={(outcome) => form.change({ completed: outcome === "finished" })}
          testID="block"
        />
      </Labelled>
      <TextField {...form.text("note")} label={t("note.label")} savesOnEnter testID="block-note" />
    </FormPage>
  );
}

export function BlockEditScreen(): ReactNode {
  const { id, day } = useLocalSearchParams<{ id: string; day?: string }>();
  const today = useToday();
  const history = useStoreState(selectReadableHistory);
  const block = useLastDefined(useData((data) => findById(data.blocks, id)));
  return (
    <HistoryGate value={history}>
      {() =>
        block || id === "new" ? (
          <BlockForm block={block} day={day && isDay(day) ? day : today} />
        ) : (
          <NotFound what="block" />
        )
      }
    </HistoryGate>
  );
}
