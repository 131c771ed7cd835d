// The bell while the app is in front.
import type { Store } from "../store";
import { setToast } from "../toasts";
import { messageFor } from "./plan";
import { LEAD } from "./sync";

import type { Boundary } from "@/lib/timer/advance";
import { logged } from "@/platform/log";
import type { Device } from "@/platform/types";

export interface Ringer {
  /** For a boundary that has just passed, with the app in front. */
  ring: (boundary: Boundary) => Promise<void>;
  /** The user has done something, and so is there. */
  noteTouch: () => void;
  /** The app is leaving the front, or closing. */
  silence: () => void;
  /** Resolves to whether the bell could be played. */
  chime: () => Promise<boolean>;
}

export function createRinger(device: Device, store: Store): Ringer {
  async function chime(): Promise<boolean> {
    const { chimeTone, chimeVolume } = store.getState().data.settings;
    const hasPlayed = await device.bell
      .play(chimeTone, chimeVolume)
      .then(() => true, logged("play the chime", false));
    setToast(store, "bellFailed", !hasPlayed);
    return hasPlayed;
  }

  /** The boundary's own alert is not shown in front, so a chime that fails needs another. */
  async function ring(boundary: Boundary): Promise<void> {
    const { data } = store.getState();
    device.bell.vibrate();
    if (await chime()) return;
    const message = { ...messageFor(data, boundary), id: "failed-chime" };
    await device.alerts
      .schedule(Date.now() + LEAD, data.settings.chimeTone, message)
      .catch(logged("schedule an alert"));
  }

  return { ring, chime, silence: device.bell.silence, noteTouch: () => undefined };
}
