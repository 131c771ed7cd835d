// Leaving the app and returning to it.
import { type AlertPermission } from "../alerts/permission";
import { REPLACEMENT_ID, type Ringer } from "../alerts/ringer";
import type { Commands } from "../commands";
import type { Engine } from "../engine/engine";
import type { Store } from "../store";

import { ALERT_IDS } from "@/lib/timer/state";
import { logged } from "@/platform/log";
import type { Device, Presentation, Unsubscribe } from "@/platform/types";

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
  ringer: Ringer,
  permission: AlertPermission,
  commands: Pick<Commands, "start">,
): Foreground {
  let subscriptions: Unsubscribe[] = [];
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
    engine.leave();
  }

  function presentAlert(id: string): Presentation {
    const { status, data } = store.getState();
    const canChime = wasInFront && status === "ready";
    if (canChime && ALERT_IDS.includes(id)) {
      engine.dispatch();
      return "hidden";
    }
    ringer.noteAlert();
    const isQuiet = canChime && id === REPLACEMENT_ID && data.settings.chimeVolume === 0;
    return isQuiet ? "quiet" : "ring";
  }

  /** An alert's button starts the block after its own, so an old alert can start no other. */
  async function answerStartButton(): Promise<void> {
    const blockId = device.tray.takeStartRequest();
    if (blockId === null) return;
    engine.dispatch({ isForegrounding: true });
    const { timer } = store.getState().data;
    if (timer.phase === "breakDone" && timer.lastBlock?.id === blockId) commands.start();
  }

  const onAlertOpened = (): void =>
    void answerStartButton().catch(logged("answer the alert's button"));

  return {
    prepare: () => device.tray.onDue(presentAlert),

    start() {
      wasInFront = device.presence.isInFront();
      subscriptions = [
        device.presence.onChange(followPresence),
        device.tray.onOpened(onAlertOpened),
      ];
      onForeground();
      onAlertOpened();
    },

    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [];
      engine.suspend();
    },
  };
}
