import type { App } from "../app";
import type { StoreState } from "../store";

/** The part of the app that saving and restoring work on. */
export type BackupHost = Pick<App, "store" | "engine" | "lifecycle">;

/** Waits until every stored month has been tried. Null if the app has stopped running here. */
export async function wholeHistory({ store, lifecycle }: BackupHost): Promise<StoreState | null> {
  if (!store.getState().historyLoaded) await lifecycle.loadHistory();
  const state = store.getState();
  return state.status === "ready" && state.historyLoaded ? state : null;
}
