// Loads the history behind the Timer.
import type { Engine } from "../engine/engine";
import { type Key, locate } from "../storage/keys";
import type { Store } from "../store";

import { dayCountsOf } from "@/lib/stats/streak";
import { openTasks } from "@/lib/taskGroups";

const newestFirst = (a: Key, b: Key): number =>
  (locate(a).month ?? "~") < (locate(b).month ?? "~") ? 1 : -1;

/** A month at a time, so that ticks, taps and saves get their turn in between. */
export async function loadMonths(
  store: Store,
  { storage }: Engine,
  keys: readonly Key[],
  isCancelled: () => boolean,
): Promise<void> {
  for (const key of [...keys].sort(newestFirst)) {
    await storage.load([key]);
    if (isCancelled()) return;
    // Summaries are built now, so that no screen has to on its first opening.
    const { collection, month } = locate(key);
    const { blocks, settings } = store.getState().data;
    if (collection === "blocks") dayCountsOf(blocks[month] ?? [], settings);
  }
  openTasks(store.getState().data.tasks);
  store.setState({ historyLoaded: true });
  await storage.save();
}
