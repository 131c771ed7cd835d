import { type Href, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { SpanFields } from "./SpanFields";
import { TaskField } from "./TaskField";

import { FormPage } from "@/components/forms/FormPage";
import { Labelled } from "@/components/forms/Labelled";
import { TextField } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { HistoryGate } from "@/components/states/HistoryGate";
import { NotFound } from "@/components/states/NotFound";
import { useLastDefined } from "@/components/states/useLastDefined";
import { DisciplineChoice } from "@/components/ui/Disciplines";
import { PillChoice } from "@/components/ui/Pill";
import { startOfMissedBlock } from "@/lib/blockSpan";
import { type Day, isDay, MINUTE, startOfMinute, workdayOf } from "@/lib/calendar";
import type { Data } from "@/lib/data";
import { blockForm, type TypedBlock } from "@/lib/forms/block";
import { minutesOf } from "@/lib/history";
import { findById } from "@/lib/months";
import type { Block } from "@/lib/records";
import { chosenCadence, chosenDiscipline, chosenTask } from "@/lib/timer/session";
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

function typedOf(block: Block): TypedBlock {
  const { taskId, discipline, day, time, completed, note } = block;
  return { taskId, discipline, day, time, completed, note, minutes: String(minutesOf(block)) };
}

function missedBlock(data: Data, day: Day, now: number): TypedBlock {
  const { focusMin } = chosenCadence(data);
  return {
    ...startOfMissedBlock(day, focusMin, now, data.settings),
    taskId: chosenTask(data)?.id ?? null,
    discipline: chosenDiscipline(data),
    minutes: String(focusMin),
    completed: true,
    note: "",
  };
}

/** Without a block it adds one, on `day`. */
function BlockForm({ block, day }: { block?: Block; day: Day }): ReactNode {
  const { commands, store } = useApp();
  const clockText = useClockText();
  const [first] = useState(() =>
    block ? typedOf(block) : missedBlock(store.getState().data, day, Date.now()),
  );
  // The form knows whole minutes, so an end within this one is not in the future.
  const endOfMinute = useSlowClock((now) => startOfMinute(now) + MINUTE - 1);
  const form = useForm(blockForm(endOfMinute, block), first, `block:${block?.id ?? `new:${day}`}`, {
    isNew: !block,
  });
  const { typed, errors } = form;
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
      <TaskField
        taskId={typed.taskId}
        onPick={(task) =>
          form.change({
            taskId: task?.id ?? null,
            discipline: task?.discipline ?? typed.discipline,
          })
        }
      />
      <Labelled label={t("common.discipline")} error={errors.discipline}>
        <DisciplineChoice
          compact
          value={typed.discipline}
          onChange={form.set("discipline")}
          testID="block-discipline"
        />
      </Labelled>
      <SpanFields form={form} block={block} day={day} now={endOfMinute} />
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
