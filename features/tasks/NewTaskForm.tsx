import { type Href, useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { TaskFormFields } from "./TaskFormFields";

import { FormPage } from "@/components/forms/FormPage";
import { useForm } from "@/components/forms/useForm";
import { useAnnounce } from "@/components/ui/useAnnounce";
import { newTaskBlockMin } from "@/lib/estimates";
import { taskForm, type TaskInput, type TypedTask } from "@/lib/forms/task";
import { byId } from "@/lib/lists";
import { activeProject } from "@/lib/milestone";
import { isolate } from "@/lib/text";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";
import type { Saved, SaveResult } from "@/state/engine/engine";

export function NewTaskForm(): ReactNode {
  const commands = useCommands();
  const params = useLocalSearchParams<{ from?: string; plan?: string }>();
  const isForTimer = params.from === "timer";
  const project = useData(
    ({ projects }) => byId(projects, params.plan ?? null) ?? activeProject(projects),
  );
  const form = useForm<TypedTask, TaskInput>(
    taskForm,
    {
      title: "",
      projectId: project?.id ?? null,
      discipline: null,
      estimateBlocks: "",
      blockMin: String(useData(newTaskBlockMin)),
      minutesLeft: "",
    },
    "task:new",
    { isNew: true, fixed: params.plan ? { projectId: project?.id ?? null } : {} },
  );
  const title = useRef<TextInput>(null);
  const [added, setAdded] = useState({ count: 0, title: "", id: "" });
  const addedText = added.count > 0 ? t("tasks.added", added) : undefined;
  useAnnounce(addedText);

  function add(input: TaskInput): SaveResult {
    const fields = { ...input, status: "open" } as const;
    if (isForTimer) return commands.addChosenTask(fields);
    const saved = commands.saveTask(null, fields);
    if (typeof saved === "object")
      setAdded({ ...saved, count: added.count + 1, title: isolate(input.title) });
    return saved;
  }

  function home({ id }: Saved = added): Href {
    if (isForTimer) return "/";
    return params.plan ? `/plan/${params.plan}?added=${id}` : `/tasks?added=${id}`;
  }

  /** Keeps the project, discipline and estimate for the next one. */
  function addAnother(): null {
    if (form.submit(add)) {
      form.reset({ ...form.typed, title: "" });
      title.current?.focus();
    }
    return null;
  }

  // After a run of tasks, Save on an empty title means "that was all".
  const isRunOver = added.count > 0 && form.typed.title.trim() === "";
  return (
    <FormPage
      title={t("tasks.new")}
      form={form}
      onSave={() => (isRunOver ? added : form.submit(add))}
      home={home}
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
        onEnter={isForTimer ? undefined : addAnother}
      />
    </FormPage>
  );
}
