// Launching, leaving and returning, loading the history, and starting over.
import { type AlertPermission, TEST_ALERT_ID } from "../alerts/permission";
import type { Engine } from "../engine/engine";
import { CORE_KEYS, type Key, locate } from "../storage/keys";
import type { Vault } from "../storage/persistence";
import { initialState, setToast, type Store } from "../store";

import { dayOf } from "@/lib/calendar";
import { completedByDayNumber, completedByTask, monthsHolding, summarise } from "@/lib/history";
import { monthOf } from "@/lib/months";
import { openTasks } from "@/lib/taskGroups";
import { ALERT_IDS, type Timer } from "@/lib/timer/state";
import type { Device, Unsubscribe } from "@/platform/types";

export interface Lifecycle {
  /** Reads what the Timer needs and catches up. Older months wait for `loadHistory`. */
  launch: () => Promise<void>;
  loadHistory: () => Promise<void>;
  /** Tries again whatever could not be read. */
  retry: () => Promise<void>;
  /** Opens a blocked app, leaving the keys that it cannot read untouched. */
  continueWithout: () => Promise<void>;
  /** Leaves the storage and the alerts to another browser tab. */
  yieldToOtherTab: () => void;
  /** Stops running. Saves that are under way finish, and the scheduled alerts stay. */
  close: () => void;
  eraseAll: () => Promise<void>;
}

/** Today's blocks, any block that the timer may have left since, and the tasks that it names. */
function neededAtLaunch(keys: readonly Key[], { block, taskId }: Timer): Key[] {
  const [since = ""] = [
    ...monthsHolding(dayOf(Date.now())),
    ...(block ? [monthOf(block.id)] : []),
  ].sort();
  return keys.filter((key) => {
    const { collection, month } = locate(key);
    if (month === null) return false;
    return collection === "blocks"
      ? month >= since
      : [taskId, block?.taskId].some((id) => id?.startsWith(month));
  });
}

const newestFirst = (a: Key, b: Key): number =>
  (locate(a).month ?? "~") < (locate(b).month ?? "~") ? 1 : -1;

export function createLifecycle(
  device: Device,
  store: Store,
  vault: Vault,
  engine: Engine,
  permission: AlertPermission,
): Lifecycle {
  let stopWatching: Unsubscribe | undefined;
  let wasInFront = false;
  // Counts launches and closes, so that work from an earlier one stops where it is.
  let epoch = 0;

  function arrive(): void {
    engine.step({ isArrival: true, isTouch: wasInFront, force: true });
    void permission.refresh();
    if (wasInFront) device.tray.clear().catch(() => null);
  }

  function followPresence(): void {
    if (device.presence.isInFront() === wasInFront) return;
    wasInFront = !wasInFront;
    if (wasInFront) return arrive();
    // From here the scheduled alerts ring; a tick could cancel one just before it does.
    engine.rest();
    void vault.save([]);
  }

  function shouldShowAlert(id: string): boolean {
    if (!ALERT_IDS.includes(id) || !wasInFront || store.getState().status !== "ready") return true;
    engine.step();
    return false;
  }

  function stop(): number {
    stopWatching?.();
    stopWatching = undefined;
    engine.rest();
    return ++epoch;
  }

  /** What the catch-up depends on. An unreadable month of blocks can be merged in later. */
  function isEssentialUnread(): boolean {
    const { faults, data } = store.getState();
    return (Object.keys(faults) as Key[]).some((key) => {
      const { collection, month } = locate(key);
      return month === null || (collection === "tasks" && data.timer.block !== null);
    });
  }

  async function open({ despiteFaults = false } = {}): Promise<void> {
    const started = epoch;
    if (!despiteFaults) await vault.load(CORE_KEYS);
    await vault.load(neededAtLaunch(vault.unreadKeys(), store.getState().data.timer));
    if (started !== epoch || store.getState().status === "ready") return;
    if (!despiteFaults && isEssentialUnread()) return store.setState({ status: "blocked" });
    store.setState({ status: "ready" });
    wasInFront = device.presence.isInFront();
    stopWatching = device.presence.onChange(followPresence);
    arrive();
  }

  async function launch(): Promise<void> {
    const started = stop();
    store.setState(initialState());
    device.tray.onDue(shouldShowAlert);
    const isOpen = await vault.open().then(
      () => true,
      () => false,
    );
    if (started !== epoch) return;
    if (isOpen) await open();
    else store.setState({ status: "blocked" });
  }

  async function load(keys: readonly Key[]): Promise<void> {
    const started = epoch;
    // A month at a time, so that ticks, taps and saves get their turn in between.
    for (const key of [...keys].sort(newestFirst)) {
      await vault.load([key]);
      if (started !== epoch) return;
      const { collection, month } = locate(key);
      if (collection === "blocks") summarise(store.getState().data.blocks[month] ?? []);
    }
    // Built now, so that no screen has to on its first opening.
    const { blocks, tasks } = store.getState().data;
    completedByTask(blocks);
    completedByDayNumber(blocks);
    openTasks(tasks);
    store.setState({ historyLoaded: true });
    await vault.save([]);
  }

  return {
    launch,
    continueWithout: () => open({ despiteFaults: true }),

    loadHistory: () => load(vault.unreadKeys().filter((key) => !store.getState().faults[key])),

    async retry() {
      const { status, faults } = store.getState();
      if (status === "blocked") return Object.keys(faults).length > 0 ? open() : launch();
      await load(vault.unreadKeys());
      engine.step({ isArrival: true, force: true });
    },

    yieldToOtherTab() {
      stop();
      vault.close();
      store.setState({ status: "otherTab" });
      void engine.syncAlerts(false);
    },

    close() {
      stop();
      store.setState({ status: "closed" });
    },

    async eraseAll() {
      const erased = vault.erase();
      epoch += 1;
      const { permission: kept } = store.getState();
      store.setState({ ...initialState(), status: "ready", historyLoaded: true, permission: kept });
      engine.step({ force: true });
      void Promise.allSettled([device.alerts.cancel(TEST_ALERT_ID), device.tray.clear()]);
      await erased.catch(async () => {
        await launch();
        setToast(store, "eraseFailed", true);
        await load(vault.unreadKeys());
      });
    },
  };
}
