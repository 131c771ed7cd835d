import type { ReactNode } from "react";

import { TaskPicker } from "@/features/tasks/TaskPicker";
import type { Discipline } from "@/lib/records";
import { chosenTask } from "@/lib/timer/session";
import { isActive } from "@/lib/timer/state";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

/** Picks the task of the next block, and leaves a running one as it is. */
export function NextTaskPicker({ onClose }: { onClose: () => void }): ReactNode {
  const commands = useCommands();
  const chosen = useData(chosenTask);
  const timer = useData((data) => data.timer);

  function chooseDiscipline(discipline: Discipline): void {
    commands.chooseDiscipline(discipline);
    onClose();
  }

  return (
    <TaskPicker
      title={t(isActive(timer) ? "tasks.next" : "common.task")}
      chosenId={chosen?.id ?? null}
      onPick={(task) => {
        commands.chooseTask(task?.id ?? null);
        onClose();
      }}
      disciplines={
        isActive(timer)
          ? { value: timer.discipline, onChange: chooseDiscipline, testID: "next-discipline" }
          : undefined
      }
      onNewTask={onClose}
      onClose={onClose}
    />
  );
}
