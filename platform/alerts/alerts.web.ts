// A page cannot hand alerts to the system, so they ring only while its tab is open.
import { bell, canPlay } from "./bell.web";
import { logged } from "../log";
import { nextTask } from "../nextTask";
import type { AlertMessage, AlertScheduler, AlertTray, Permission, Presentation } from "../types";

import type { Tone } from "@/lib/records";

const pending = new Map<string, ReturnType<typeof setTimeout>>();
const shown = new Set<Notification>();
const openedListeners = new Set<() => void>();
let present: (id: string) => Presentation = () => "ring";

function currentPermission(): Permission {
  if (!("Notification" in window)) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

function ring(tone: Tone, { id, title, body, volume, isLong }: AlertMessage): void {
  pending.delete(id);
  if (present(id) === "hidden") return;
  if (volume > 0) bell.play(tone, volume, isLong).catch(logged("play the bell"));
  if (currentPermission() !== "granted") return;
  // The system's own sound ignores the chosen volume, so it only stands in for a bell that fails.
  const notification = new Notification(title, { body, silent: volume === 0 || canPlay(tone) });
  notification.onclick = () => {
    window.focus();
    openedListeners.forEach((listener) => listener());
  };
  notification.onclose = bell.silence;
  shown.add(notification);
}

export const alerts: AlertScheduler = {
  async schedule(phaseEndsAt, tone, message) {
    // In a hidden tab Chrome holds back by up to a minute any timer that was set from a timer.
    await nextTask();
    clearTimeout(pending.get(message.id));
    pending.set(message.id, setTimeout(ring, phaseEndsAt - Date.now(), tone, message));
    return currentPermission() === "granted" ? message.id : null;
  },

  async cancel(id) {
    clearTimeout(pending.get(id));
    pending.delete(id);
  },

  permissionStatus: async () => currentPermission(),

  async requestPermission() {
    await Notification.requestPermission();
    return currentPermission();
  },
};

export const tray: AlertTray = {
  onDue(decide) {
    present = decide;
  },

  onOpened(listener) {
    openedListeners.add(listener);
    return () => openedListeners.delete(listener);
  },

  // Only a service worker's notifications can have buttons.
  takeStartRequest: () => null,

  mutedSetting: async () => null,

  async clear() {
    shown.forEach((notification) => notification.close());
    shown.clear();
  },
};

export const openAlertSettings = null;
