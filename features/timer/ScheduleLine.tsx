import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { MINUTE, timeOf } from "@/lib/calendar";
import type { Cadence } from "@/lib/records";
import { chosenCadence } from "@/lib/timer/session";
import { isRunning, type Timer } from "@/lib/timer/state";
import { t } from "@/locales/i18n";
import { useClock, useData } from "@/state/AppProvider";

function focusText(endsAt: number, breakMin: number): string {
  const times = { time: timeOf(endsAt), breakTime: timeOf(endsAt + breakMin * MINUTE) };
  return t(breakMin > 0 ? "timer.endsWithBreak" : "timer.ends", times);
}

function scheduleText(timer: Timer, cadence: Cadence, now: number): string {
  if (timer.phase === "paused") return t(`timer.paused.${timer.pausedPhase}`);
  if (!isRunning(timer)) return focusText(now + cadence.focusMin * MINUTE, cadence.breakMin);
  return timer.phase === "break"
    ? t("timer.breakUntil", { time: timeOf(timer.phaseEndsAt) })
    : focusText(Date.parse(timer.phaseEndsAt), timer.block.breakMin);
}

export function ScheduleLine(): ReactNode {
  const timer = useData((data) => data.timer);
  const cadence = useData(chosenCadence);
  // Only a timer that has not started moves with the clock.
  const minute = useClock((now) => (timer.block ? 0 : now - (now % MINUTE)));
  return (
    <AppText variant="small" color="quiet" centered testID="schedule">
      {scheduleText(timer, cadence, minute)}
    </AppText>
  );
}
