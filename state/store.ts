import { createStore, type StoreApi } from "zustand/vanilla";

import { type AlertState, INITIAL_ALERT_STATE } from "./alerts/state";
import type { Key } from "./storage/keys";
import type { Fault } from "./storage/persistence";

import { type Day, dayOf } from "@/lib/calendar";
import { type Data, EMPTY_DATA } from "@/lib/data";

/** How far the storage has been read, and what went wrong with it. */
interface LoadState {
  /** Whether every stored month has been tried. */
  historyLoaded: boolean;
  faults: Partial<Record<Key, Fault>>;
  /** Damaged keys that the user has yet to acknowledge. */
  repaired: readonly Key[];
  /** Damaged keys whose original has no backup copy yet. */
  withoutBackup: readonly Key[];
  toasts: readonly Toast[];
}

export interface StoreState extends LoadState, AlertState {
  /**
   * "blocked": something that the timer needs could not be read. "otherTab": another browser tab
   * has taken over. "closed": the screens are gone, though the process may live on.
   */
  status: "opening" | "ready" | "blocked" | "otherTab" | "closed";
  /** Only the engine changes this. */
  data: Data;
  /** The day that work counts for now, which "Day starts at" can keep behind the calendar. */
  today: Day;
  calendarDay: Day;
  uses24HourClock: boolean;
  /** How often all data was deleted. What a screen said of the earlier data goes with it. */
  erasures: number;
}

export type Store = StoreApi<StoreState>;

export const faultyKeys = (faults: StoreState["faults"]): Key[] =>
  (Object.keys(faults) as Key[]).sort();

export const NOTHING_LOADED: LoadState = {
  historyLoaded: false,
  faults: {},
  repaired: [],
  withoutBackup: [],
  toasts: [],
};

export const createAppStore = (): Store =>
  createStore<StoreState>(() => ({
    ...NOTHING_LOADED,
    ...INITIAL_ALERT_STATE,
    status: "opening",
    data: EMPTY_DATA,
    today: dayOf(Date.now()),
    calendarDay: dayOf(Date.now()),
    uses24HourClock: true,
    erasures: 0,
  }));

export type Toast =
  | "saveFailed"
  | "storageFull"
  | "full"
  | "eraseFailed"
  | "erased"
  | "restored"
  | "bellFailed"
  | "shareFailed";

/** Good news, which the next change of the data outdates. */
export const SUCCESS_TOASTS: readonly Toast[] = ["erased", "restored"];

export function setToast(store: Store, toast: Toast, shown: boolean): void {
  const { toasts } = store.getState();
  if (toasts.includes(toast) === shown) return;
  store.setState({
    toasts: shown ? [...toasts, toast] : toasts.filter((other) => other !== toast),
  });
}
