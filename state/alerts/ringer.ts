// The bell while the app is in front, and the system's alert when that bell cannot be heard.
import { createQueue } from "../queue";
import { setToast, type Store } from "../store";
import { messageFor } from "./schedule";
import { LEAD } from "./sync";

import { SECOND } from "@/lib/calendar";
import { BELL_SECONDS, LONG_RING_BELLS } from "@/lib/sounds";
import type { Boundary } from "@/lib/timer/advance";
import { logged } from "@/platform/log";
import type { Device } from "@/platform/types";

/** The boundary's own alert is not shown in front, so its replacement needs another id. */
export const REPLACEMENT_ID = "unheard-chime";

/** Where the media volume cannot be read, only a touch shows that the chime was heard. */
const TOUCH_WINDOW = 20 * SECOND;
const LONG_TOUCH_WINDOW = LONG_RING_BELLS * BELL_SECONDS * SECOND + LEAD;

export interface Ringer {
  /** For a boundary that has just passed, with the app in front. */
  ring: (boundary: Boundary) => Promise<void>;
  /** The system is about to show an alert, which sounds until it is dismissed. */
  noteAlert: () => void;
  /** The user has done something, and so is there. */
  noteTouch: () => void;
  /** The app is leaving the front, or closing. */
  silence: () => void;
  /** One bell. Resolves to whether it could be played. */
  chime: () => Promise<boolean>;
}

export function createRinger({ alerts, bell, tray }: Device, store: Store): Ringer {
  const enqueue = createQueue();
  let touches = 0;
  // An earlier process may have left one.
  let mayHaveReplacement = true;
  let alertShownAt: number | null = null;

  async function chime(isLong: boolean): Promise<boolean> {
    const { chimeTone, chimeVolume } = store.getState().data.settings;
    const hasPlayed = await bell
      .play(chimeTone, chimeVolume, isLong)
      .then(() => true, logged("play the chime", false));
    setToast(store, "bellFailed", !hasPlayed);
    return hasPlayed;
  }

  /** The system holds it, so it rings even if the screen sleeps or the app dies meanwhile. */
  function replace(boundary: Boundary, delay: number): void {
    const state = store.getState();
    const message = { ...messageFor(state, boundary), id: REPLACEMENT_ID };
    mayHaveReplacement = true;
    enqueue(() =>
      alerts.schedule(Date.now() + delay, state.data.settings.chimeTone, message),
    ).catch(logged("replace the chime with an alert"));
  }

  async function ring(boundary: Boundary): Promise<void> {
    const { chimeVolume, longRing } = store.getState().data.settings;
    bell.vibrate(longRing && chimeVolume === 0);
    if (chimeVolume === 0) return replace(boundary, LEAD);

    const touchesBefore = touches;
    const isMuted = await bell.isMuted().catch(logged("read the media volume", null));
    if (isMuted) return replace(boundary, LEAD);
    const isUntouched = touches === touchesBefore;
    if (isMuted === null && isUntouched)
      replace(boundary, longRing ? LONG_TOUCH_WINDOW : TOUCH_WINDOW);
    // Under the same id, so that the system rings once at most.
    if (!(await chime(longRing && isUntouched))) replace(boundary, LEAD);
  }

  function noteTouch(): void {
    touches += 1;
    if (store.getState().data.settings.longRing) bell.silence();
    if (alertShownAt !== null) {
      enqueue(tray.clear).catch(logged("dismiss the alert"));
      // One that is still on its way to the tray is left to the next touch.
      if (Date.now() - alertShownAt > LEAD) alertShownAt = null;
    }
    if (!mayHaveReplacement) return;
    mayHaveReplacement = false;
    enqueue(() => alerts.cancel(REPLACEMENT_ID)).catch(logged("cancel the chime's replacement"));
  }

  const noteAlert = (): void => void (alertShownAt = Date.now());

  return { ring, chime: () => chime(false), noteAlert, noteTouch, silence: bell.silence };
}
