// What the lock screen should show: the running phase, and those that follow it by themselves.
import { deadlineLine, timeText, type WordingState } from "./wording";

import { SECOND } from "@/lib/calendar";
import type { Boundary } from "@/lib/timer/advance";
import { plannedBoundaries } from "@/lib/timer/session";
import { isRunning, remainingMs } from "@/lib/timer/state";
import { countdownText, joinWithDot, workLabel } from "@/lib/wording";
import { t } from "@/locales/i18n";
import type { LockScreenCard } from "@/platform/types";

function runningCard(state: WordingState, boundary: Boundary, now: number): LockScreenCard {
  const { at, before, after } = boundary;
  const from = at - before.phaseLengthMs;
  const breakEnd =
    isRunning(after) &&
    after.phase === "break" &&
    t("lockScreen.until.break", { time: timeText(state, after.phaseEndsAt) });
  return {
    id: before.scheduledNotificationId,
    phase: before.phase,
    title: t(`lockScreen.until.${before.phase}`, { time: timeText(state, at) }),
    work: workLabel(state.data.tasks, before.block),
    detail: joinWithDot(breakEnd, deadlineLine(state.data, before.block, Math.max(from, now))),
    countdown: { from, to: at },
  };
}

export function planCards(state: WordingState, now: number): LockScreenCard[] {
  const { timer, tasks } = state.data;
  if (timer.phase !== "paused") {
    return plannedBoundaries(state.data)
      .filter(({ at }) => at > now)
      .map((boundary) => runningCard(state, boundary, now));
  }
  const left = countdownText(Math.ceil(remainingMs(timer, now) / SECOND));
  return [
    {
      id: "paused",
      phase: "paused",
      title: t(`lockScreen.paused.${timer.pausedPhase}`, { left }),
      work: workLabel(tasks, timer.block),
      // No deadline: a pause can last for days, and nothing would count them down.
      detail: "",
      countdown: null,
    },
  ];
}
