import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { dayOf, MINUTE, timeOf, startOfMinute } from "@/lib/calendar";
import type { Cadence } from "@/lib/records";
import { chosenCadence } from "@/lib/timer/session";
import { isRunning, type Timer } from "@/lib/timer/state";
import { dayText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useSlowClock, useClockText, useData } from "@/state/AppProvider";

type TimeText = (instant: number) => string;

function focusText(endsAt: number, breakMin: number, timeText: TimeText): string {
  const times = { time: timeText(endsAt), breakTime: timeText(endsAt + breakMin * MINUTE) };
  return t(breakMin > 0 ? "timer.endsWithBreak" : "timer.ends", times);
}

function scheduleText(timer: Timer, cadence: Cadence, now: number, timeText: TimeText): string {
  if (timer.phase === "paused") {
    const since = Date.parse(timer.phaseStartedAt);
    const day = dayOf(since) === dayOf(now) ? "" : `${dayText(dayOf(since), "EEE d MMM")}, `;
    return t(`timer.paused.${timer.pausedPhase}`, { time: day + timeText(since) });
  }
  if (!isRunning(timer))
    return focusText(now + cadence.focusMin * MINUTE, cadence.breakMin, timeText);
  const endsAt = Date.parse(timer.phaseEndsAt);
  return timer.phase === "break"
    ? t("timer.breakUntil", { time: timeText(endsAt) })
    : focusText(endsAt, timer.block.breakMin, timeText);
}

export function ScheduleLine(): ReactNode {
  const timer = useData((data) => data.timer);
  const cadence = useData(chosenCadence);
  const clockText = useClockText();
  // A running phase's line does not move with the clock.
  const minute = useSlowClock((now) => (isRunning(timer) ? 0 : startOfMinute(now)));
  return (
    <AppText variant="small" color="quiet" centered testID="schedule">
      {scheduleText(timer, cadence, minute, (instant) => clockText(timeOf(instant)))}
    </AppText>
  );
}
