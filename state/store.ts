import { createStore, type StoreApi } from "zustand/vanilla";

import { type Key, locate } from "./storage/keys";

import { type Day, dayOf } from "@/lib/calendar";
import { type Data, EMPTY_DATA } from "@/lib/data";
import { blocksOn, monthsHolding } from "@/lib/history";
import { monthOf } from "@/lib/months";
import type { Permission } from "@/platform/types";

/** Why a stored key is not in memory. Nothing is written to it while this lasts. */
export type Fault = "unreadable" | "newer";

export type Toast = "saveFailed" | "full" | "eraseFailed" | "bellFailed" | "shareFailed";

export interface StoreState {
  /**
   * "blocked": something that the timer needs could not be read. "otherTab": another browser tab
   * has taken over. "closed": the screens are gone, though the process may live on.
   */
  status: "opening" | "ready" | "blocked" | "otherTab" | "closed";
  data: Data;
  today: Day;
  /** Whether every stored month has been tried. */
  historyLoaded: boolean;
  faults: Partial<Record<Key, Fault>>;
  /** Damaged keys that the user has yet to acknowledge. */
  repaired: readonly Key[];
  toasts: readonly Toast[];
  /** Null until the system has answered. */
  permission: Permission | null;
  alertsFailed: boolean;
}

export type Store = StoreApi<StoreState>;

export const initialState = (): StoreState => ({
  status: "opening",
  data: EMPTY_DATA,
  today: dayOf(Date.now()),
  historyLoaded: false,
  faults: {},
  repaired: [],
  toasts: [],
  permission: null,
  alertsFailed: false,
});

export const createAppStore = (): Store => createStore(initialState);

export function setToast(store: Store, toast: Toast, shown: boolean): void {
  const { toasts } = store.getState();
  if (toasts.includes(toast) === shown) return;
  store.setState({
    toasts: shown ? [...toasts, toast] : toasts.filter((other) => other !== toast),
  });
}

/** No figure is shown until it can come from the whole history. */
export const isHistoryComplete = ({ historyLoaded, faults }: StoreState): boolean =>
  historyLoaded && (Object.keys(faults) as Key[]).every((key) => locate(key).month === null);

/** Whether a day's blocks, and the tasks that they name, have all been read. */
export const isDayComplete = ({ historyLoaded, faults, data }: StoreState, day: Day): boolean =>
  historyLoaded &&
  !monthsHolding(day).some((month) => faults[`blocks:${month}`]) &&
  !blocksOn(data.blocks, day).some(({ taskId }) => taskId && faults[`tasks:${monthOf(taskId)}`]);

export const areAlertsOff = ({ permission, data }: StoreState): boolean =>
  permission === "denied" || (permission === "undetermined" && data.settings.alertsAsked);
