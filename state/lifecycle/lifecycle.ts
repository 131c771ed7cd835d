// The app's status: opening, ready or blocked, handed to another tab, closed, or started over.
import { TEST_ALERT_ID } from "../alerts/permission";
import type { Engine } from "../engine/engine";
import { CORE_KEYS, type Key } from "../storage/keys";
import { NOTHING_LOADED, setToast, type Store } from "../store";
import type { Foreground } from "./foreground";
import { isEssentialUnread, loadMonths, monthsNeededAtLaunch } from "./loading";

import { lastSeenAt } from "@/lib/timer/state";
import { logError, logged } from "@/platform/log";
import type { Device } from "@/platform/types";

export interface Lifecycle {
  /** Reads what the Timer needs and catches up. Older months wait for `loadHistory`. */
  launch: () => Promise<void>;
  loadHistory: () => Promise<void>;
  /** Tries again whatever could not be read. */
  retry: () => Promise<void>;
  /** Opens a blocked app, leaving the keys that it cannot read untouched. */
  continueWithout: () => Promise<void>;
  /** Leaves the storage and the alerts to another browser tab. Unsaved changes wait here. */
  yieldToOtherTab: () => void;
  /** Stops running. Saves that are under way finish, and the scheduled alerts stay. */
  close: () => void;
  eraseAll: () => Promise<void>;
}

export function createLifecycle(
  device: Device,
  store: Store,
  engine: Engine,
  foreground: Foreground,
): Lifecycle {
  const { storage } = engine;
  // Counts launches and closes, so that work from an earlier one stops where it is.
  let epoch = 0;

  function watchEpoch(): () => boolean {
    const started = epoch;
    return () => started !== epoch;
  }

  function stop(): void {
    foreground.stop();
    epoch += 1;
  }

  const load = (keys: readonly Key[]): Promise<void> =>
    loadMonths(store, engine, keys, watchEpoch());

  async function open({ despiteFaults = false } = {}): Promise<void> {
    const isCancelled = watchEpoch();
    if (!despiteFaults) await storage.load(CORE_KEYS);
    await storage.load(monthsNeededAtLaunch(storage.unreadKeys(), store.getState()));
    if (isCancelled() || store.getState().status === "ready") return;
    if (!despiteFaults && isEssentialUnread(store.getState()))
      return store.setState({ status: "blocked" });
    // The first action sets the timer back by as much as the clock is behind this.
    engine.clock.setState(Math.max(Date.now(), lastSeenAt(store.getState().data.timer)));
    store.setState({ status: "ready" });
    foreground.start();
  }

  async function launch(): Promise<void> {
    stop();
    const isCancelled = watchEpoch();
    store.setState({ ...NOTHING_LOADED, status: "opening" });
    engine.clock.setState(Date.now());
    foreground.prepare();
    const isOpen = await storage.open().then(() => true, logged("open the storage", false));
    if (isCancelled()) return;
    if (isOpen) await open();
    else store.setState({ status: "blocked" });
  }

  return {
    launch,
    continueWithout: () => open({ despiteFaults: true }),

    loadHistory: () => load(storage.unreadKeys().filter((key) => !store.getState().faults[key])),

    async retry() {
      const { status, faults } = store.getState();
      if (status === "blocked") return Object.keys(faults).length > 0 ? open() : launch();
      await load(storage.unreadKeys());
      engine.dispatch({ isForegrounding: true, force: true });
    },

    yieldToOtherTab() {
      stop();
      storage.close();
      store.setState({ status: "otherTab" });
      void engine.syncAlerts(false);
    },

    close() {
      stop();
      store.setState({ status: "closed" });
    },

    async eraseAll() {
      epoch += 1;
      const erased = storage.erase();
      store.setState(({ erasures }) => ({
        ...NOTHING_LOADED,
        historyLoaded: true,
        erasures: erasures + 1,
      }));
      engine.dispatch({ force: true, isTouch: true });
      device.alerts.cancel(TEST_ALERT_ID).catch(logged("cancel the test alert"));
      device.tray.clear().catch(logged("clear the alerts"));
      try {
        await erased;
        setToast(store, "erased", true);
      } catch (cause) {
        logError("delete the data", cause);
        await launch();
        setToast(store, "eraseFailed", true);
        await load(storage.unreadKeys());
      }
    },
  };
}
