import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";

import { NewTaskForm } from "./NewTaskForm";
import { TaskFormFields } from "./TaskFormFields";
import { useTaskTotals } from "./useTaskTotals";

import { FormPage } from "@/components/forms/FormPage";
import { TextField } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { HistoryGate } from "@/components/states/HistoryGate";
import { NotFound } from "@/components/states/NotFound";
import { useLastDefined } from "@/components/states/useLastDefined";
import { AppText } from "@/components/ui/AppText";
import { estimatedMinutes, inferredBlockMin } from "@/lib/estimates";
import { taskForm, type TaskInput, type TypedTask } from "@/lib/forms/task";
import { historyOf } from "@/lib/history";
import { byId } from "@/lib/lists";
import { isPutOff } from "@/lib/milestone";
import { findById } from "@/lib/months";
import { hoursText } from "@/lib/plan/wording";
import { saidMinutesLeft } from "@/lib/plan/workload";
import type { Task } from "@/lib/records";
import { recentlyDone } from "@/lib/stats/multiplier";
import { durationText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useApp, useData, useStoreState, useToday } from "@/state/AppProvider";
import type { Saved } from "@/state/engine/engine";
import { selectReadableHistory } from "@/state/selectors";

function StatusLine({ task }: { task: Task }): ReactNode {
  const totals = useTaskTotals(task.id);
  const isLater = useData((data) => isPutOff(task, byId(data.projects, task.projectId)));
  return (
    <AppText variant="small" color="soft" testID="task-status">
      {joinWithDot(
        t(`tasks.filter.${task.status}`),
        isLater && t("tasks.putOff"),
        totals && t("tasks.progress", { done: totals.completed, count: task.estimateBlocks }),
        totals &&
          t("tasks.timeSpent", {
            spent: durationText(totals.minutes),
            estimate: durationText(estimatedMinutes(task)),
          }),
      )}
    </AppText>
  );
}

function TaskForm({ task }: { task: Task }): ReactNode {
  const { commands, store } = useApp();
  const { plan, ask } = useLocalSearchParams<{ plan?: string; ask?: string }>();
  const [said] = useState(() => saidMinutesLeft(store.getState().data, task, Date.now()));
  const minutesLeft = said === null ? "" : hoursText(said);
  // A task has no length yet while part of an earlier release's history cannot be read.
  const [blockMin] = useState(() =>
    String(task.blockMin || inferredBlockMin(store.getState().data)),
  );
  const { title, projectId, discipline, estimateBlocks } = task;
  const form = useForm<TypedTask, TaskInput>(
    taskForm,
    { title, projectId, discipline, estimateBlocks: String(estimateBlocks), blockMin, minutesLeft },
    `task:${task.id}`,
  );
  const history = useData(historyOf);
  const today = useToday();
  const isInMultiplier = useMemo(
    () => task.status === "done" && recentlyDone(history, today).includes(task),
    [task, history, today],
  );

  // A figure that was left alone goes on counting down from when it was said, unless it was asked for.
  const isUntouched = ask !== "left" && form.typed.minutesLeft === minutesLeft;
  const untouched = isUntouched && { minutesLeft: undefined };
  const saveAs = (status: Task["status"]): Saved | null =>
    form.submit((input) => commands.saveTask(task.id, { ...input, ...untouched, status }));
  const flip = task.status === "done" ? "reopen" : "complete";

  return (
    <FormPage
      title={t("tasks.edit")}
      form={form}
      onSave={() => saveAs(task.status)}
      home={() => (plan ? `/plan/${plan}` : "/tasks")}
      shortcut={{
        label: t(`tasks.${flip}`),
        testID: flip,
        onSave: () => saveAs(flip === "reopen" ? "open" : "done"),
      }}
      deletion={{
        title: t("tasks.delete"),
        message: t(isInMultiplier ? "tasks.deleteFinishedMessage" : "tasks.deleteMessage"),
        onDelete: () => commands.deleteTask(task.id),
      }}
    >
      <StatusLine task={task} />
      <TaskFormFields form={form}>
        {task.status === "open" && (
          <TextField
            {...form.text("minutesLeft")}
            label={t("tasks.hoursLeft")}
            hint={t("tasks.hoursLeftHint")}
            inputMode="decimal"
            autoFocus={ask === "left"}
            selectTextOnFocus
            savesOnEnter
            testID="task-left"
          />
        )}
      </TaskFormFields>
    </FormPage>
  );
}

export function TaskEditScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const history = useStoreState(selectReadableHistory);
  const task = useLastDefined(useData((data) => findById(data.tasks, id)));
  const withoutTask = id === "new" ? <NewTaskForm /> : <NotFound what="task" />;
  return (
    <HistoryGate value={history}>
      {() => (task ? <TaskForm task={task} /> : withoutTask)}
    </HistoryGate>
  );
}
