// Keeps the lock screen equal to the timer. It has its own queue, so that no alert waits for it.
import { planCards } from "./cards";
import { isTimerUnknown, type SyncAlerts } from "./sync";
import { createQueue } from "../queue";
import type { Store } from "../store";

import { logged } from "@/platform/log";
import type { LockScreen } from "@/platform/types";

export function createLockScreenSync(lockScreen: LockScreen, store: Store): SyncAlerts {
  const enqueue = createQueue();
  /** Null when the system may hold anything, so that the next sync shows the cards again. */
  let shown: string | null = null;
  let hasSynced = false;

  async function sync(force: boolean): Promise<void> {
    const state = store.getState();
    if (isTimerUnknown(state, hasSynced)) return;
    const cards = state.status === "otherTab" ? [] : planCards(state, Date.now());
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
