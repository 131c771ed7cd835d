import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useMultiplier } from "./useMultiplier";

import { FormPage } from "@/components/forms/FormPage";
import { Labelled } from "@/components/forms/Labelled";
import { TextField } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { HistoryGate } from "@/components/states/HistoryGate";
import { NotFound } from "@/components/states/NotFound";
import { useLastDefined } from "@/components/states/useLastDefined";
import { DisciplineChoice } from "@/components/ui/Disciplines";
import { PillChoice } from "@/components/ui/PillChoice";
import { readForm } from "@/lib/forms/fields";
import { estimateForm, type TaskFields, taskForm } from "@/lib/forms/task";
import { byId } from "@/lib/lists";
import { activeProject } from "@/lib/milestone";
import { findById } from "@/lib/months";
import { LIMITS, type Task } from "@/lib/records";
import { planFor } from "@/lib/stats/multiplier";
import { activeFirst } from "@/lib/taskGroups";
import { t } from "@/locales/i18n";
import { useCommands, useData, useStoreState } from "@/state/AppProvider";
import { selectReadableHistory } from "@/state/selectors";

const STATUSES = (["open", "done"] as const).map((value) => ({
  value,
  label: t(`tasks.filter.${value}`),
}));

function useEstimateHint(typed: string): string {
  const multiplier = useMultiplier();
  const estimate = readForm(estimateForm, typed).fields;
  return typeof multiplier === "object" && estimate
    ? t("stats.planFor", { estimate, plan: planFor(estimate, multiplier) })
    : t("common.range", LIMITS.estimateBlocks);
}

function TaskForm({ task }: { task?: Task }): ReactNode {
  const commands = useCommands();
  const isForTimer = useLocalSearchParams().from === "timer" && !task;
  const projects = activeFirst(useData((data) => data.projects));
  const form = useForm(
    taskForm,
    {
      title: task?.title ?? "",
      projectId: (task ? byId(projects, task.projectId) : activeProject(projects))?.id ?? null,
      discipline: task?.discipline ?? null,
      estimateBlocks: String(task?.estimateBlocks ?? ""),
      status: task?.status ?? "open",
    },
    `task:${task?.id ?? "new"}`,
  );
  const estimateHint = useEstimateHint(form.typed.estimateBlocks);
  const projectOptions = [
    ...projects.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t("projects.none") },
  ];

  const save = (changes?: Partial<TaskFields>): boolean =>
    form.submit((fields) =>
      isForTimer
        ? commands.addChosenTask(fields)
        : commands.saveTask(task?.id ?? null, { ...fields, ...changes }),
    );
  const flip = task?.status === "done" ? "reopen" : "complete";

  return (
    <FormPage
      title={t(task ? "tasks.edit" : "tasks.new")}
      form={form}
      onSave={save}
      shortcut={
        task && {
          label: t(`tasks.${flip}`),
          testID: flip,
          onSave: () => save({ status: flip === "reopen" ? "open" : "done" }),
        }
      }
      deletion={
        task && {
          title: t("tasks.delete"),
          message: t("tasks.deleteMessage"),
          onDelete: () => commands.deleteTask(task.id),
        }
      }
    >
      <TextField {...form.text("title")} label={t("tasks.title")} testID="task-title" />
      <TextField
        {...form.text("estimateBlocks")}
        label={t("tasks.estimate")}
        hint={estimateHint}
        inputMode="numeric"
        testID="task-estimate"
      />
      <Labelled label={t("common.discipline")} error={form.errors.discipline}>
        <DisciplineChoice
          value={form.typed.discipline}
          onChange={form.set("discipline")}
          testID="task-discipline"
        />
      </Labelled>
      <Labelled label={t("tasks.project")}>
        <PillChoice
          label={t("tasks.project")}
          options={projectOptions}
          value={form.typed.projectId}
          onChange={form.set("projectId")}
          testID="task-project"
        />
      </Labelled>
      <Labelled label={t("tasks.status")}>
        <PillChoice
          label={t("tasks.status")}
          options={STATUSES}
          value={form.typed.status}
          onChange={form.set("status")}
          testID="task-status"
        />
      </Labelled>
    </FormPage>
  );
}

export function TaskEditScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const history = useStoreState(selectReadableHistory);
  const task = useLastDefined(useData((data) => findById(data.tasks, id)));
  if (task || id === "new") return <TaskForm task={task} />;
  return <HistoryGate value={history}>{() => <NotFound what="task" />}</HistoryGate>;
}
