import type { ReactNode } from "react";

import { useTaskDone } from "../hooks/useTaskDone";

import { ActionButton } from "@/components/ui/ActionButton";
import { Caption } from "@/components/ui/AppText";
import { Sheet } from "@/components/ui/Sheet";
import { SECOND } from "@/lib/calendar";
import { minutesOf } from "@/lib/history";
import type { Work } from "@/lib/records";
import type { SwitchScope } from "@/lib/timer/adjustments";
import { type ActiveTimer, elapsedMs, focusedSecs } from "@/lib/timer/state";
import { workLabel } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useClock, useClockText, useCommands, useData } from "@/state/AppProvider";

interface Props {
  timer: ActiveTimer;
  to: Work;
  onClose: () => void;
}

/** Asks whose the minutes so far are. */
export function SwitchQuestion({ timer, to, onClose }: Props): ReactNode {
  const commands = useCommands();
  const tasks = useData((data) => data.tasks);
  const minutes = useClock((now) => minutesOf({ focusSecs: focusedSecs(timer, now) }));
  const whole = useClock((now) => minutesOf({ focusSecs: elapsedMs(timer, now) / SECOND }));
  const clockText = useClockText();
  const hasParts = timer.block.partsSecs > 0;
  const { taskId } = timer.block;
  const [doneBox, doneTaskId] = useTaskDone(
    taskId === to.taskId ? null : taskId,
    "switch-task-done",
  );
  const work = workLabel(tasks, timer.block);

  function answer(scope: SwitchScope): void {
    commands.switchWork(to, scope, doneTaskId);
    onClose();
  }

  const buttons = (
    <>
      <ActionButton
        kind="main"
        label={t("timer.switch.fromNow")}
        onPress={() => answer("fromNow")}
        testID="switch-now"
      />
      <ActionButton
        label={
          hasParts
            ? t("timer.switch.since", { time: clockText(timer.block.time) })
            : t("timer.switch.wholeBlock")
        }
        onPress={() => answer("wholeBlock")}
        testID="switch-whole"
      />
    </>
  );

  return (
    <Sheet
      title={t("timer.switch.title", { work: workLabel(tasks, to) })}
      onClose={onClose}
      footer={buttons}
    >
      <Caption>
        {t(hasParts ? "timer.switch.spentOf" : "timer.switch.spent", { minutes, whole, work })}
      </Caption>
      {doneBox}
    </Sheet>
  );
}
