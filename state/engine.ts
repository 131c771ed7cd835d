// The one path by which the data changes: catch up, run the rules, save, then sync the alerts.
import { createStore, type StoreApi } from "zustand/vanilla";

import { createAlertSync } from "./alertSync";
import { createHeartbeat } from "./heartbeat";
import { createSerial } from "./serial";
import { changedKeys } from "./storage/keys";
import type { Vault } from "./storage/vault";
import { setToast, type Store } from "./store";

import { dayOf, SECOND } from "@/lib/calendar";
import type { Data } from "@/lib/data";
import type { Tone } from "@/lib/records";
import { touch } from "@/lib/timer/controls";
import { catchUp } from "@/lib/timer/session";
import { isRunning } from "@/lib/timer/state";
import type { Device } from "@/platform/types";

/** A boundary older than this was slept through, and a bell for it would only startle. */
const LATEST_CHIME = 30 * SECOND;

export type Refusal = "full" | "cadenceInUse";

export interface Moment {
  now: number;
  /** Whether a phase ended between the last frame and this command. */
  phaseJustEnded: boolean;
}

export type Change = (data: Data, moment: Moment) => Data | Refusal;

interface Step {
  change?: Change;
  /** The user is there, which extends auto-start. */
  isTouch?: boolean;
  /** The app has just come to the front, so it rings for nothing that ended meanwhile. */
  isArrival?: boolean;
  /** Retry the unsaved keys and schedule every alert again, even if nothing changed. */
  afresh?: boolean;
}

export interface Engine {
  /** The time, apart from the store so that a tick wakes only what shows it. */
  clock: StoreApi<number>;
  step: (step?: Step) => Refusal | null;
  /** Stops ticking and lets the screen sleep, until the next step in front. */
  rest: () => void;
  syncAlerts: (afresh: boolean) => Promise<void>;
  chime: (tone: Tone, volume: number) => void;
}

export function createEngine(device: Device, store: Store, vault: Vault): Engine {
  const clock = createStore(() => Date.now());
  const syncAlerts = createAlertSync(device.alerts, store);
  const heartbeat = createHeartbeat((clockJumped) => step({ afresh: clockJumped }));
  const inTurn = createSerial();
  let isKeptAwake = false;

  function keepAwake(on: boolean): void {
    if (on === isKeptAwake) return;
    isKeptAwake = on;
    // If the system refuses, the screen sleeps and the scheduled alert takes over.
    inTurn(() => device.keepAwake(on)).catch(() => null);
  }

  function rest(): void {
    heartbeat.stop();
    keepAwake(false);
  }

  function chime(tone: Tone, volume: number): void {
    device.bell.play(tone, volume).then(
      () => setToast(store, "bellFailed", false),
      () => setToast(store, "bellFailed", true),
    );
  }

  function step({ change, isTouch, isArrival, afresh = false }: Step = {}): Refusal | null {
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
    if (data !== before || afresh) {
      void vault.save(changedKeys(before, data)).then(() => syncAlerts(afresh));
    }

    if (inFront) {
      heartbeat.follow(data.timer, now);
      keepAwake(data.settings.keepAwake && isRunning(data.timer));
      if (lastBoundary && !isArrival && now - lastBoundary.at < LATEST_CHIME) {
        chime(data.settings.chimeTone, data.settings.chimeVolume);
        device.bell.vibrate();
      }
    }
    return typeof result === "string" ? result : null;
  }

  return { clock, step, rest, syncAlerts, chime };
}
