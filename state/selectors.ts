// What screens may show of the history. No figure is given until all that it needs has been read.
import { locate } from "./storage/keys";
import { faultyKeys, type StoreState } from "./store";

import type { Day } from "@/lib/calendar";
import { blocksOn, type History, historyOf, monthsHolding } from "@/lib/history";
import { monthOf } from "@/lib/months";

export type Unloaded = "loading" | "unreadable";
export type Loadable<Value extends object> = Value | Unloaded;

export const isLoaded = <Value extends object>(value: Loadable<Value>): value is Value =>
  typeof value !== "string";

/** All that could be read, for lists that are of use even with a month missing. */
export const selectReadableHistory = ({ historyLoaded, data }: StoreState): Loadable<History> =>
  historyLoaded ? historyOf(data) : "loading";

export const lacksMonth = ({ faults }: StoreState): boolean =>
  faultyKeys(faults).some((key) => locate(key).month !== null);

export const selectHistory = (state: StoreState): Loadable<History> =>
  state.historyLoaded && lacksMonth(state) ? "unreadable" : selectReadableHistory(state);

/** The history, if a day's blocks and the tasks that they name have all been read. */
export function selectHistoryOfDay(state: StoreState, day: Day): Loadable<History> {
  const { historyLoaded, faults, data } = state;
  if (!historyLoaded) return "loading";
  const isUnreadable =
    Object.keys(faults).length > 0 &&
    (monthsHolding(day, data.settings).some((month) => faults[`blocks:${month}`]) ||
      blocksOn(data, day).some(({ taskId }) => taskId && faults[`tasks:${monthOf(taskId)}`]));
  return isUnreadable ? "unreadable" : historyOf(data);
}
