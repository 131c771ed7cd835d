import { type ReactNode, useState } from "react";

import { Checkbox } from "@/components/forms/Checkbox";
import { findById } from "@/lib/months";
import { isolate } from "@/lib/text";
import { t } from "@/locales/i18n";
import { useData } from "@/state/AppProvider";

/** A question's box for an open task, and that task's id while it is ticked. The answer acts on it. */
export function useTaskDone(taskId: string | null, testID: string): [ReactNode, string?] {
  const task = useData((data) => findById(data.tasks, taskId));
  const [isDone, setDone] = useState(false);
  if (task?.status !== "open") return [null];
  const label = t("timer.taskDone", { title: isolate(task.title) });
  const box = <Checkbox label={label} value={isDone} onChange={setDone} testID={testID} />;
  return [box, isDone ? task.id : undefined];
}
