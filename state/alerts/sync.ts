// Keeps the system's pending alerts equal to the plan.
import { planAlerts, type PlannedAlert } from "./plan";
import { createQueue } from "../queue";
import type { Store } from "../store";

import { SECOND } from "@/lib/calendar";
import { ALERT_IDS } from "@/lib/timer/state";
import type { AlertScheduler } from "@/platform/types";

/** The systems reject or drop an alert whose time has passed by the time that it reaches them. */
export const LEAD = 2 * SECOND;

/** `force` trusts nothing scheduled before: a force-stop clears alarms without a trace. */
export type SyncAlerts = (force: boolean) => Promise<void>;

interface Held {
  at: number;
  /** Null if the system did not take the alert, so that the next sync offers it again. */
  fingerprint: string | null;
}

export function createAlertSync(alerts: AlertScheduler, store: Store): SyncAlerts {
  const enqueue = createQueue();
  const held = new Map<string, Held>();
  // What an earlier process left pending is unknown, whatever prompts the first sync.
  let isFirstSync = true;

  async function schedule(alert: PlannedAlert, force: boolean): Promise<void> {
    const { at, tone, message } = alert;
    const fingerprint = JSON.stringify(alert);
    const old = held.get(message.id);
    if (!force && old?.fingerprint === fingerprint) return;

    held.set(message.id, { at, fingerprint: null });
    const now = Date.now();
    const isAboutToRing = at - now < LEAD && (old ? old.at === at : force);
    if (isAboutToRing || at < now - LEAD) return;
    const id = await alerts.schedule(Math.max(at, now + LEAD), tone, message);
    if (id !== null) held.set(message.id, { at, fingerprint });
  }

  async function cancel(id: string): Promise<void> {
    // Held until the cancel succeeds, so that a failed one is tried again.
    held.set(id, { at: NaN, fingerprint: null });
    await alerts.cancel(id);
    held.delete(id);
  }

  return (asked) =>
    enqueue(async () => {
      const { status, data, faults } = store.getState();
      // Until the timer has been read, whatever is pending may be right.
      const isTimerUnknown = faults.timer && !data.timer.block && held.size === 0;
      if (status === "opening" || status === "blocked" || isTimerUnknown) return;
      const force = asked || isFirstSync;
      isFirstSync = false;
      const plan = status === "otherTab" ? [] : planAlerts(data);
      const unused = (force ? ALERT_IDS : [...held.keys()]).filter(
        (id) => !plan.some(({ message }) => message.id === id),
      );
      const results = await Promise.allSettled([
        ...plan.map((alert) => schedule(alert, force)),
        ...unused.map(cancel),
      ]);
      const alertsFailed =
        plan.length > 0 && results.some((result) => result.status === "rejected");
      if (alertsFailed !== store.getState().alertsFailed) store.setState({ alertsFailed });
    });
}
