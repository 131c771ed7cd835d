import type { Engine } from "../engine/engine";
import type { Lifecycle } from "../lifecycle/lifecycle";
import type { Store, StoreState } from "../store";

/** The part of the app that saving and restoring work on. */
export interface BackupHost {
  store: Store;
  engine: Engine;
  lifecycle: Lifecycle;
}

/** Waits until every stored month has been tried. Null if the app has stopped running here. */
export async function wholeHistory({ store, lifecycle }: BackupHost): Promise<StoreState | null> {
  if (!store.getState().historyLoaded) await lifecycle.loadHistory();
  const state = store.getState();
  return state.status === "ready" && state.historyLoaded ? state : null;
}
