// Time passing, and the app's process coming and going, without its screens.
import { setImmediate } from "node:timers/promises";

import { stored } from "./factories";
import { deliver } from "./notifications";
import { emit, phone } from "./phone";

import { inOrder } from "@/lib/months";
import { device } from "@/platform/device";
import { createApp } from "@/state/app";

/** Lets every promise that can settle do so, without moving the clock. */
export const settle = () => setImmediate();

const byTime = (a, b) => a.at - b.at;

export const pendingAlerts = () => [...phone.pending.values()].sort(byTime);

export const pendingTimes = () => pendingAlerts().map((alert) => alert.at);

/** Moves the clock on, running the app's timers and the system's alerts on the way. */
export async function waitUntil(instant) {
  for (;;) {
    await settle();
    const [next] = [...pendingAlerts(), ...phone.pendingOngoing.values()].sort(byTime);
    // In strides, so that what a tick has started can finish before the next alert is due.
    const stride = jest.getTimerCount() > 0 ? Date.now() + 30_000 : Infinity;
    jest.advanceTimersByTime(
      Math.max(0, Math.min(instant, next?.at ?? Infinity, stride) - Date.now()),
    );
    if (next?.at <= Date.now()) await deliver(next);
    else if (Date.now() >= instant) return settle();
  }
}

export const wait = (duration) => waitUntil(Date.now() + duration);

export async function setAppState(state) {
  phone.appState = state;
  emit("appState", state);
  await settle();
}

export async function kill() {
  phone.isDead = true;
  await settle();
  // Clearing the timers also rewinds the fake clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  Object.values(phone.listeners).forEach((listeners) => listeners.clear());
  phone.awakeTags.clear();
  phone.lostOnIos.clear();
  Object.assign(phone, { handler: null, lastResponse: null });
}

export function revive() {
  Object.assign(phone, { isDead: false, effectsUntilKill: Infinity, appState: "active" });
}

export const seed = (data) => stored(data).forEach(([key, value]) => phone.disk.set(key, value));

/** `openedBy` is what the user does to the dead app, such as pressing an alert's button. */
export async function launch({ withHistory = true, openedBy = () => {} } = {}) {
  await kill();
  openedBy();
  revive();
  const app = createApp(device);
  await app.lifecycle.launch();
  if (withHistory && app.store.getState().status === "ready") await app.lifecycle.loadHistory();
  await settle();
  return {
    ...app,
    state: app.store.getState,
    data: () => app.store.getState().data,
    timer: () => app.store.getState().data.timer,
    blocks: () => inOrder(app.store.getState().data.blocks).flat(),
  };
}

export async function startBlock({ cadence = "sprint", ...settings } = {}) {
  const app = await launch();
  app.commands.changeSettings(settings);
  app.commands.chooseCadence(cadence);
  app.commands.chooseDiscipline("Debug");
  app.commands.start();
  await settle();
  return app;
}

export const onDisk = (key) => JSON.parse(phone.disk.get(`focus-timer:${key}`) ?? "{}").data;

export const blocksOnDisk = () =>
  [...phone.disk.keys()]
    .filter((key) => key.startsWith("focus-timer:blocks:"))
    .sort()
    .flatMap((key) => JSON.parse(phone.disk.get(key)).data);
