import { type ReactNode, useState } from "react";

import { SwitchQuestion } from "./SwitchQuestion";

import { SheetHost } from "@/components/ui/SheetHost";
import { useScreenEvent } from "@/components/ui/useScreenEvent";
import { TaskPicker } from "@/features/tasks/TaskPicker";
import type { Task, Work } from "@/lib/records";
import { canSplit } from "@/lib/timer/adjustments";
import { chosenTask } from "@/lib/timer/session";
import type { ActiveTimer } from "@/lib/timer/state";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

type Step =
  | { name: "picking" }
  | { name: "asking"; to: Work }
  /** Task edit is open, and a task that it saves replaces this one as the chosen task. */
  | { name: "addingTask"; chosenBefore: Task | undefined };

const workOf = ({ id, discipline }: Task): Work => ({ taskId: id, discipline });

/** Changes what the running block is for. */
export function WorkSwitcher({
  timer,
  onClose,
}: {
  timer: ActiveTimer;
  onClose: () => void;
}): ReactNode {
  const commands = useCommands();
  const chosen = useData(chosenTask);
  const [step, setStep] = useState<Step>({ name: "picking" });
  const { taskId, discipline } = timer.block;

  function pick(picked: Work): void {
    // Its own task is no switch, even if that has been given another discipline since.
    const to = taskId !== null && picked.taskId === taskId ? { taskId, discipline } : picked;
    const isSame = to.taskId === taskId && to.discipline === discipline;
    if (!isSame && canSplit(timer, Date.now())) return setStep({ name: "asking", to });
    commands.switchWork(to, "wholeBlock");
    onClose();
  }

  useScreenEvent("focus", () => {
    if (step.name !== "addingTask") return;
    if (chosen && chosen.id !== step.chosenBefore?.id) pick(workOf(chosen));
    else onClose();
  });

  if (step.name === "addingTask") return null;
  return (
    <SheetHost onLeave={onClose}>
      {step.name === "asking" ? (
        <SwitchQuestion timer={timer} to={step.to} onClose={onClose} />
      ) : (
        <TaskPicker
          title={t("timer.switch.picker")}
          chosenId={taskId}
          onPick={(task) => pick(task ? workOf(task) : { taskId: null, discipline })}
          disciplines={{
            value: discipline,
            onChange: (other) => pick({ taskId: null, discipline: other }),
            testID: "discipline",
          }}
          onNewTask={() => setStep({ name: "addingTask", chosenBefore: chosen })}
          onClose={onClose}
        />
      )}
    </SheetHost>
  );
}
