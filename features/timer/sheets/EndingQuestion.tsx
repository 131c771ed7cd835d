import type { ReactNode } from "react";

import { useTaskDone } from "../hooks/useTaskDone";

import { ActionButton } from "@/components/ui/ActionButton";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { SECOND, workdayOf } from "@/lib/calendar";
import { minutesOf } from "@/lib/history";
import { canFinishNow } from "@/lib/timer/adjustments";
import { isPlanMet } from "@/lib/timer/blocks";
import { isLongPause } from "@/lib/timer/controls";
import { canDiscard } from "@/lib/timer/disown";
import { type ActiveTimer, elapsedMs } from "@/lib/timer/state";
import { dayText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useClock, useClockText, useCommands, useData, useToday } from "@/state/AppProvider";

export type Ending = "skip" | "stop";

interface Props {
  timer: ActiveTimer;
  ending: Ending;
  onClose: () => void;
}

/** What Stop and Skip ask in focus. The timer runs on beneath it. */
export function EndingQuestion({ timer, ending, onClose }: Props): ReactNode {
  const commands = useCommands();
  const clockText = useClockText();
  const minutes = useClock((now) => minutesOf({ focusSecs: elapsedMs(timer, now) / SECOND }));
  const canFinish = useClock((now) => canFinishNow(timer, now));
  const counts = useClock((now) => isPlanMet(timer, now));
  const startsBreak = useClock(
    (now) => canFinish && timer.block.breakMin > 0 && !isLongPause(timer, now),
  );
  const [doneBox, doneTaskId] = useTaskDone(timer.block.taskId, "ending-task-done");
  const day = useData(({ settings }) => workdayOf(timer.block, settings));
  const goal =
    day === useToday()
      ? t("timer.confirm.today")
      : t("timer.confirm.day", { day: dayText(day, "EEEE d MMM") });
  const answer = (command: (doneTaskId?: string) => void) => (): void => {
    onClose();
    command(doneTaskId);
  };
  const shortOfPlan = canFinish ? "canFinish" : "stopped";
  const message = t(`timer.confirm.${counts ? "finished" : shortOfPlan}`, {
    goal,
    ending: t(`timer.${ending}`),
  });

  return (
    <ConfirmSheet
      title={t(`timer.confirm.${ending}`)}
      message={startsBreak ? `${message} ${t("timer.confirm.startsBreak")}` : message}
      option={doneBox}
      confirmLabel={t(`timer.${ending}`)}
      cancelLabel={t("timer.confirm.cancel")}
      onConfirm={answer(commands[ending])}
      onCancel={onClose}
    >
      {canFinish && (
        <ActionButton
          kind="main"
          icon="check"
          label={t("timer.finishNow", { minutes })}
          onPress={answer(commands.finishNow)}
          testID="finish-now"
        />
      )}
      {canDiscard(timer) && (
        <ActionButton
          icon="trash-2"
          label={t(
            timer.block.partsSecs > 0 ? "timer.confirm.discardPiece" : "timer.confirm.discard",
            { time: clockText(timer.block.time) },
          )}
          onPress={answer(commands.discardBlock)}
          testID="discard-block"
        />
      )}
    </ConfirmSheet>
  );
}
