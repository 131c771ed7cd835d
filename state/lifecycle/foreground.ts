// Leaving the app and returning to it.
import { type AlertPermission } from "../alerts/permission";
import type { Engine } from "../engine/engine";
import type { Store } from "../store";

import { ALERT_IDS } from "@/lib/timer/state";
import { logged } from "@/platform/log";
import type { Device, Unsubscribe } from "@/platform/types";

export interface Foreground {
  /** Before the storage is read: an alert that falls due meanwhile needs a handler. */
  prepare: () => void;
  /** Once the app is ready: catches up, and follows the app in and out of the front. */
  start: () => void;
  stop: () => void;
}

export function createForeground(
  device: Device,
  store: Store,
  engine: Engine,
  permission: AlertPermission,
): Foreground {
  let stopWatching: Unsubscribe | undefined;
  let wasInFront = false;

  function onForeground(): void {
    store.setState({ uses24HourClock: device.uses24HourClock() });
    engine.dispatch({ isForegrounding: true, isTouch: wasInFront, force: true });
    void permission.refresh();
    if (wasInFront) device.tray.clear().catch(logged("clear the alerts"));
  }

  function followPresence(): void {
    if (device.presence.isInFront() === wasInFront) return;
    wasInFront = !wasInFront;
    if (wasInFront) return onForeground();
    // From here the scheduled alerts ring; a tick could cancel one just before it does.
    engine.suspend();
    void engine.storage.save();
  }

  function shouldShowAlert(id: string): boolean {
    if (!ALERT_IDS.includes(id) || !wasInFront || store.getState().status !== "ready") return true;
    engine.dispatch();
    return false;
  }

  return {
    prepare: () => device.tray.onDue(shouldShowAlert),

    start() {
      wasInFront = device.presence.isInFront();
      stopWatching = device.presence.onChange(followPresence);
      onForeground();
    },

    stop() {
      stopWatching?.();
      stopWatching = undefined;
      engine.suspend();
    },
  };
}
