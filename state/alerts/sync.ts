// Keeps the system's pending alerts equal to the schedule.
import { alertSchedule, type ScheduledAlert } from "./schedule";
import { createQueue } from "../queue";
import type { Store, StoreState } from "../store";

import { SECOND } from "@/lib/calendar";
import { ALERT_IDS } from "@/lib/timer/state";
import { logError } from "@/platform/log";
import type { AlertScheduler } from "@/platform/types";

/** The systems reject or drop an alert whose time has passed by the time that it reaches them. */
export const LEAD = 2 * SECOND;

/** `force` trusts nothing scheduled before: a force-stop clears alarms without a trace. */
export type SyncAlerts = (force: boolean) => Promise<void>;

interface Held {
  at: number;
  /** Null if scheduling failed, so that the next sync offers it again. */
  fingerprint: string | null;
}

/** Until the timer has been read or used, whatever the system holds may be right. */
export const isTimerUnknown = ({ status, data, faults }: StoreState, wasUsed: boolean): boolean =>
  status === "opening" || status === "blocked" || (!!faults.timer && !data.timer.block && !wasUsed);

export function createAlertSync(alerts: AlertScheduler, store: Store): SyncAlerts {
  const enqueue = createQueue();
  const held = new Map<string, Held>();
  // What an earlier process left pending is unknown, whatever prompts the first sync.
  let isFirstSync = true;

  async function schedule(alert: ScheduledAlert, force: boolean): Promise<void> {
    const { at, tone, message } = alert;
    const fingerprint = JSON.stringify(alert);
    const old = held.get(message.id);
    // An alert that was not allowed is offered again once the permission has changed.
    const refused = fingerprint + store.getState().permission;
    if (!force && (old?.fingerprint === fingerprint || old?.fingerprint === refused)) return;

    held.set(message.id, { at, fingerprint: null });
    const now = Date.now();
    const isAboutToRing = at - now < LEAD && (old ? old.at === at : force);
    if (isAboutToRing || at < now - LEAD) return;
    const id = await alerts.schedule(Math.max(at, now + LEAD), tone, message);
    held.set(message.id, { at, fingerprint: id === null ? refused : fingerprint });
  }

  async function cancel(id: string): Promise<void> {
    // Held until the cancel succeeds, so that a failed one is tried again.
    held.set(id, { at: NaN, fingerprint: null });
    await alerts.cancel(id);
    held.delete(id);
  }

  return (asked) =>
    enqueue(async () => {
      const state = store.getState();
      if (isTimerUnknown(state, held.size > 0)) return;
      const force = asked || isFirstSync;
      isFirstSync = false;
      const wanted = state.status === "otherTab" ? [] : alertSchedule(state);
      const unused = (force ? ALERT_IDS : [...held.keys()]).filter(
        (id) => !wanted.some(({ message }) => message.id === id),
      );
      const results = await Promise.allSettled([
        ...wanted.map((alert) => schedule(alert, force)),
        ...unused.map(cancel),
      ]);
      const failures = results.filter((result) => result.status === "rejected");
      failures.forEach(({ reason }) => logError("sync an alert", reason));
      const alertsFailed = wanted.length > 0 && failures.length > 0;
      if (alertsFailed !== store.getState().alertsFailed) store.setState({ alertsFailed });
    });
}
