import { type ReactNode, useState } from "react";

import { Notice } from "@/components/ui/Notice";
import { useScreenEvent } from "@/components/ui/useScreenEvent";
import type { Task } from "@/lib/records";
import { isolate } from "@/lib/text";
import { t } from "@/locales/i18n";
import { useCommands } from "@/state/AppProvider";

const opposite = ({ status }: Task): Task["status"] => (status === "open" ? "done" : "open");

/** A ticked row leaves the list that is shown, so a notice says where it went, and can take it back. */
export function useTaskTick(): [notice: ReactNode, tick: (task: Task) => void] {
  const commands = useCommands();
  const [before, setBefore] = useState<Task | null>(null);
  const close = (): void => setBefore(null);
  useScreenEvent("blur", close);

  function tick(task: Task): void {
    const error = commands.setTaskStatus(task.id, opposite(task));
    commands.setToast("full", error === "full");
    setBefore(error ? null : task);
  }

  const notice = before && (
    <Notice
      kind="success"
      icon="check"
      text={t(`tasks.ticked.${opposite(before)}`, { title: isolate(before.title) })}
      action={{
        label: t("tasks.undo"),
        onPress: () => commands.restoreTaskStatus(before) ?? close(),
      }}
      onDismiss={close}
      testID="ticked"
    />
  );
  return [notice, tick];
}
