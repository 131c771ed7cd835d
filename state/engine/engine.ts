// The one path by which the data changes: catch up, run the rules, save, then sync the alerts.
import { createStore, type StoreApi } from "zustand/vanilla";

import { createTicker } from "./ticker";
import { messageFor } from "../alerts/plan";
import { createAlertSync, LEAD } from "../alerts/sync";
import { createQueue } from "../queue";
import { changedKeys } from "../storage/keys";
import type { Vault } from "../storage/persistence";
import { setToast, type Store } from "../store";

import { dayOf, SECOND } from "@/lib/calendar";
import type { Data } from "@/lib/data";
import type { Boundary } from "@/lib/timer/advance";
import { touch } from "@/lib/timer/controls";
import { catchUp } from "@/lib/timer/session";
import { isRunning } from "@/lib/timer/state";
import type { Device } from "@/platform/types";

/** A boundary older than this was slept through, and a bell for it would only startle. */
const LATEST_CHIME = 30 * SECOND;

export type CommandError = "full" | "cadenceInUse";

export interface CommandContext {
  now: number;
  /** Whether a phase ended between the last frame and this command. */
  phaseJustEnded: boolean;
}

export type Change = (data: Data, moment: CommandContext) => Data | CommandError;

interface Step {
  change?: Change;
  /** The user is there, which extends auto-start. */
  isTouch?: boolean;
  /** The app has just come to the front, so it rings for nothing that ended meanwhile. */
  isArrival?: boolean;
  /** Retry the unsaved keys and schedule every alert again, even if nothing changed. */
  force?: boolean;
}

export interface Engine {
  /** The time, apart from the store so that a tick wakes only what shows it. */
  clock: StoreApi<number>;
  step: (step?: Step) => CommandError | null;
  /** Stops ticking, silences the bell and lets the screen sleep, until the next step in front. */
  rest: () => void;
  syncAlerts: (force: boolean) => Promise<void>;
  /** Resolves to whether the bell could be played. */
  chime: () => Promise<boolean>;
}

export function createEngine(device: Device, store: Store, vault: Vault): Engine {
  const clock = createStore(() => Date.now());
  const syncAlerts = createAlertSync(device.alerts, store);
  const ticker = createTicker((clockJumped) => step({ force: clockJumped }));
  const enqueue = createQueue();
  let isKeptAwake = false;

  function keepAwake(on: boolean): void {
    if (on === isKeptAwake) return;
    isKeptAwake = on;
    // If the system refuses, the screen sleeps and the scheduled alert takes over.
    enqueue(() => device.keepAwake(on)).catch(() => null);
  }

  function rest(): void {
    ticker.stop();
    device.bell.silence();
    keepAwake(false);
  }

  async function chime(): Promise<boolean> {
    const { chimeTone, chimeVolume } = store.getState().data.settings;
    const hasPlayed = await device.bell.play(chimeTone, chimeVolume).then(
      () => true,
      () => false,
    );
    setToast(store, "bellFailed", !hasPlayed);
    return hasPlayed;
  }

  /** The boundary's own alert is not shown in front, so a chime that fails needs another. */
  async function ring(data: Data, boundary: Boundary): Promise<void> {
    device.bell.vibrate();
    if (await chime()) return;
    const message = { ...messageFor(data, boundary), id: "failed-chime" };
    await device.alerts
      .schedule(Date.now() + LEAD, data.settings.chimeTone, message)
      .catch(() => null);
  }

  function step({ change, isTouch, isArrival, force = false }: Step = {}): CommandError | null {
    const { status, data: before, today } = store.getState();
    if (status !== "ready") return null;
    const now = Date.now();
    const inFront = device.presence.isInFront();

    const { data: current, boundaries } = catchUp(before, now);
    const lastBoundary = boundaries.at(-1);
    const result = change ? change(current, { now, phaseJustEnded: !!lastBoundary }) : current;
    let data = typeof result === "string" ? current : result;
    if (isTouch && data.timer.block) data = { ...data, timer: touch(data.timer, now) };

    clock.setState(now);
    if (data !== before || dayOf(now) !== today) store.setState({ data, today: dayOf(now) });
    if (data !== before || force) {
      void vault.save(changedKeys(before, data)).then(() => syncAlerts(force));
    }

    if (inFront) {
      ticker.follow(data.timer, now);
      keepAwake(data.settings.keepAwake && isRunning(data.timer));
      if (lastBoundary && !isArrival && now - lastBoundary.at < LATEST_CHIME) {
        void ring(data, lastBoundary);
      }
    }
    return typeof result === "string" ? result : null;
  }

  return { clock, step, rest, syncAlerts, chime };
}
