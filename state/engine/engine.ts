// The one path by which the data changes: catch up, run the rules, save, then sync the alerts.
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Ringer } from "../alerts/ringer";
import type { SyncAlerts } from "../alerts/sync";
import { createQueue } from "../queue";
import { setToast, type Store, SUCCESS_TOASTS } from "../store";
import { type Commit, createStorageSync, type StorageSync } from "./storageSync";
import { createTicker } from "./ticker";

import { dayOf, SECOND, toIso, workdayAt } from "@/lib/calendar";
import type { Data } from "@/lib/data";
import { restoreInvariants } from "@/lib/invariants";
import { setBack } from "@/lib/timer/advance";
import { touch } from "@/lib/timer/controls";
import { catchUp } from "@/lib/timer/session";
import { isActive, isRunning, type Timer } from "@/lib/timer/state";
import { logged } from "@/platform/log";
import type { Device } from "@/platform/types";

/** A boundary older than this was slept through, and a bell for it would only startle. */
const LATEST_CHIME = 30 * SECOND;

export type CommandError = "notReady" | "full" | "cadenceInUse" | "cadenceChosen";

/** Null when the change was made. */
export type CommandResult = CommandError | null;

/** What a command that saves a record gives back. */
export interface Saved {
  id: string;
}
export type SaveResult = Saved | CommandError;

export interface CommandContext {
  now: number;
  /** Whether a phase ended between the last frame and this command. */
  phaseJustEnded: boolean;
}

export type Change = (data: Data, context: CommandContext) => Data | CommandError;

interface Action {
  change?: Change;
  /** The user is there, which extends auto-start. */
  isTouch?: boolean;
  /** The app has just come to the front, so it rings for nothing that ended meanwhile. */
  isForegrounding?: boolean;
  /** Retry the unsaved keys and schedule every alert again, even if nothing changed. */
  force?: boolean;
}

export interface Engine {
  /** The time, apart from the store so that a tick wakes only what shows it. */
  clock: StoreApi<number>;
  /** The time of the last action, of which there is at least one as each minute turns. */
  slowClock: StoreApi<number>;
  storage: StorageSync;
  dispatch: (action?: Action) => CommandResult;
  /** Stops ticking, silences the bell and lets the screen sleep, until the next action in front. */
  suspend: () => void;
  /** Suspends, and saves with the time of leaving. It does not catch up, which could cancel a bell. */
  leave: () => void;
  syncAlerts: SyncAlerts;
}

const withTimer = (data: Data, timer: Timer): Data =>
  timer === data.timer ? data : { ...data, timer };

export function createEngine(
  device: Device,
  store: Store,
  ringer: Ringer,
  syncAlerts: SyncAlerts,
): Engine {
  const clock = createStore(() => Date.now());
  const slowClock = createStore(() => Date.now());
  const ticker = createTicker(clock, (clockJumped) => dispatch({ force: clockJumped }));
  const enqueue = createQueue();
  let isKeptAwake = false;

  const commit: Commit = (changed, alongside) => {
    const state = store.getState();
    const now = Date.now();
    const today = workdayAt(now, changed.settings);
    const calendarDay = dayOf(now);
    const isSameDay = today === state.today && calendarDay === state.calendarDay;
    if (changed === state.data && isSameDay && !alongside) return;
    const data = restoreInvariants(changed, { areProjectsRead: storage.isRead("projects") });
    store.setState({ ...alongside, data, today, calendarDay });
  };
  const storage = createStorageSync(device, store, commit);

  function keepAwake(on: boolean): void {
    if (on === isKeptAwake) return;
    isKeptAwake = on;
    // If the system refuses, the screen sleeps and the scheduled alert takes over.
    enqueue(() => device.keepAwake(on)).catch(logged("keep the screen on"));
  }

  function suspend(): void {
    ticker.stop();
    ringer.silence();
    keepAwake(false);
  }

  function leave(): void {
    suspend();
    const { data } = store.getState();
    const { timer } = data;
    const leftAt = toIso(Math.max(clock.getState(), Date.now()));
    if (isActive(timer) || timer.lastBlock) commit(withTimer(data, { ...timer, leftAt }));
    void storage.save();
  }

  function dispatch({
    change,
    isTouch,
    isForegrounding,
    force = false,
  }: Action = {}): CommandResult {
    const { status, data: before } = store.getState();
    if (status !== "ready") return "notReady";
    const now = Date.now();

    const onTime = withTimer(before, setBack(before.timer, clock.getState() - now, now));
    const { data: current, boundaries } = catchUp(onTime, now);
    const lastBoundary = boundaries.at(-1);
    const result = change ? change(current, { now, phaseJustEnded: !!lastBoundary }) : current;
    const changed = typeof result === "string" ? current : result;
    const data = isTouch ? withTimer(changed, touch(changed.timer, now)) : changed;

    clock.setState(now);
    slowClock.setState(now);
    commit(data);
    if (data !== before) SUCCESS_TOASTS.forEach((toast) => setToast(store, toast, false));
    if (data !== before || force) void storage.save().then(() => syncAlerts(force));

    if (isTouch) ringer.noteTouch();
    if (device.presence.isInFront()) {
      ticker.follow(data.timer, now);
      keepAwake(data.settings.keepAwake && isRunning(data.timer));
      if (lastBoundary && !isForegrounding && now - lastBoundary.at < LATEST_CHIME)
        void ringer.ring(lastBoundary);
    }
    return typeof result === "string" ? result : null;
  }

  return { clock, slowClock, storage, dispatch, suspend, leave, syncAlerts };
}
