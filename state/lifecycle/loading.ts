// What is read before the Timer can be shown, and how the rest loads behind it.
import type { Engine } from "../engine/engine";
import { lacksMonth } from "../selectors";
import { type Key, locate } from "../storage/keys";
import { faultyKeys, type Store, type StoreState } from "../store";

import { withBlockLengths } from "@/lib/estimates";
import { monthOf } from "@/lib/months";
import { dayCountsOf } from "@/lib/stats/streak";
import { openTasks } from "@/lib/taskGroups";

/** Today's blocks, any block that the timer may have left since, and the tasks that it names. */
export function monthsNeededAtLaunch(keys: readonly Key[], { data, today }: StoreState): Key[] {
  const { block, taskId } = data.timer;
  const [since = ""] = [today, ...(block ? [block.day, block.id] : [])].map(monthOf).sort();
  return keys.filter((key) => {
    const { collection, month } = locate(key);
    if (month === null) return false;
    return collection === "blocks"
      ? month >= since
      : [taskId, block?.taskId].some((id) => id?.startsWith(month));
  });
}

/** What the catch-up depends on. An unreadable month of blocks can be merged in later. */
export const isEssentialUnread = ({ faults, data }: StoreState): boolean =>
  faultyKeys(faults).some((key) => {
    const { collection, month } = locate(key);
    if (month === null) return collection !== "drafts";
    return collection === "tasks" && data.timer.block !== null;
  });

const newestFirst = (a: Key, b: Key): number =>
  (locate(a).month ?? "~") < (locate(b).month ?? "~") ? 1 : -1;

/** A month at a time, so that ticks, taps and saves get their turn in between. */
export async function loadMonths(
  store: Store,
  { storage, dispatch }: Engine,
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
  if (!lacksMonth(store.getState())) dispatch({ change: withBlockLengths });
  openTasks(store.getState().data.tasks);
  store.setState({ historyLoaded: true });
  await storage.save();
}
