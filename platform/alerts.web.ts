// A page cannot hand alerts to the system, so they ring only while its tab is open.
import { bell } from "./bell";
import { nextTask } from "./nextTask";
import type { AlertMessage, AlertScheduler, AlertTray, Permission } from "./types";

import type { Tone } from "@/lib/records";

const pending = new Map<string, ReturnType<typeof setTimeout>>();
const shown = new Set<Notification>();
const openedListeners = new Set<() => void>();
let shouldShow: (id: string) => boolean = () => true;

function currentPermission(): Permission {
  if (!("Notification" in window)) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

function ring(tone: Tone, { id, title, body }: AlertMessage): void {
  pending.delete(id);
  if (!shouldShow(id)) return;
  // A browser may refuse sound to a page that was never clicked; the notification still shows.
  bell.play(tone, 1).catch(() => null);
  if (currentPermission() !== "granted") return;
  const notification = new Notification(title, { body });
  notification.onclick = () => {
    window.focus();
    openedListeners.forEach((listener) => listener());
  };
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
    shouldShow = decide;
  },

  onOpened(listener) {
    openedListeners.add(listener);
    return () => openedListeners.delete(listener);
  },

  async clear() {
    shown.forEach((notification) => notification.close());
    shown.clear();
  },
};

export const openAlertSettings = null;
