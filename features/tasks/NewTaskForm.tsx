import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { addedTask } from "./addedTask";
import { TaskFormFields } from "./TaskFormFields";

import { FormPage } from "@/components/forms/FormPage";
import { useForm } from "@/components/forms/useForm";
import { useAnnounce } from "@/components/ui/useAnnounce";
import { type TaskInput, taskForm, type TypedTask } from "@/lib/forms/task";
import { byId } from "@/lib/lists";
import { activeProject } from "@/lib/milestone";
import { findById } from "@/lib/months";
import { openTasks } from "@/lib/taskGroups";
import { isolate } from "@/lib/text";
import { t } from "@/locales/i18n";
import { useApp, useData } from "@/state/AppProvider";
import type { CommandResult } from "@/state/engine/engine";

export function NewTaskForm(): ReactNode {
  const { store, commands } = useApp();
  const params = useLocalSearchParams<{ from?: string; project?: string }>();
  const isForTimer = params.from === "timer";
  const project = useData(
    ({ projects }) => byId(projects, params.project ?? null) ?? activeProject(projects),
  );
  const form = useForm<TypedTask, TaskInput>(
    taskForm,
    { title: "", projectId: project?.id ?? null, discipline: null, estimateBlocks: "" },
    "task:new",
    { isNew: true },
  );
  const title = useRef<TextInput>(null);
  const saveAndClose = useRef<() => void>(null);
  const [added, setAdded] = useState({ count: 0, title: "" });
  const addedText = added.count > 0 ? t("tasks.added", added) : undefined;
  useAnnounce(addedText);

  function add(input: TaskInput): CommandResult {
    const fields = { ...input, status: "open" } as const;
    if (isForTimer) return commands.addChosenTask(fields);
    const before = store.getState().data.tasks;
    const error = commands.saveTask(null, fields);
    if (error) return error;
    const task = openTasks(store.getState().data.tasks).findLast(({ id }) => !findById(before, id));
    addedTask.setState({ id: task?.id ?? null });
    setAdded({ count: added.count + 1, title: isolate(input.title) });
    return null;
  }

  /** Keeps the project, discipline and estimate for the next one. */
  function addAnother(): false {
    if (form.submit(add)) {
      form.reset({ ...form.typed, title: "" });
      title.current?.focus();
    }
    return false;
  }

  // After a run of tasks, Save on an empty title means "that was all".
  const isRunOver = added.count > 0 && form.typed.title.trim() === "";
  return (
    <FormPage
      title={t("tasks.new")}
      form={form}
      onSave={() => isRunOver || form.submit(add)}
      saveRef={saveAndClose}
      shortcut={
        isForTimer
          ? undefined
          : { label: t("tasks.saveAndAdd"), testID: "save-and-add", onSave: addAnother }
      }
    >
      <TaskFormFields
        form={form}
        titleRef={title}
        titleHint={addedText}
        onEnter={() => (isForTimer ? saveAndClose.current?.() : addAnother())}
      />
    </FormPage>
  );
}
