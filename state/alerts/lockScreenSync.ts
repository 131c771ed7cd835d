// Keeps the lock screen equal to the timer. It has its own queue, so that no alert waits for it.
import { createQueue } from "../queue";
import type { Store } from "../store";
import { isTimerUnknown, type SyncAlerts } from "./sync";
import { deadlineLine, timeText, type WordingState } from "./wording";

import { SECOND } from "@/lib/calendar";
import type { Boundary } from "@/lib/timer/advance";
import { plannedBoundaries } from "@/lib/timer/session";
import { isRunning, remainingMs } from "@/lib/timer/state";
import { countdownText, joinWithDot, workLabel } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { logged } from "@/platform/log";
import type { LockScreen, LockScreenCard } from "@/platform/types";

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
    detail: joinWithDot(breakEnd, deadlineLine(state, before.block, Math.max(from, now))),
    countdown: { from, to: at },
  };
}

function lockScreenCards(state: WordingState, now: number): LockScreenCard[] {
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

export function createLockScreenSync(lockScreen: LockScreen, store: Store): SyncAlerts {
  const enqueue = createQueue();
  /** Null when the system may hold anything, so that the next sync shows the cards again. */
  let shown: string | null = null;
  let hasSynced = false;

  async function sync(force: boolean): Promise<void> {
    const state = store.getState();
    if (isTimerUnknown(state, hasSynced)) return;
    const cards = state.status === "otherTab" ? [] : lockScreenCards(state, Date.now());
    // Android drops a card that it is given before notifications are allowed.
    const isAllowed = (state.permission ?? "granted") === "granted";
    const fingerprint = JSON.stringify([cards, isAllowed]);
    if (!force && fingerprint === shown) return;
    hasSynced = true;
    shown = null;
    await lockScreen.show(cards);
    shown = fingerprint;
  }

  return (force) => enqueue(() => sync(force)).catch(logged("update the lock screen"));
}
