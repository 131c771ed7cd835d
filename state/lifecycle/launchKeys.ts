// The keys that must be read before the Timer can be shown.
import { type Key, locate } from "../storage/keys";
import type { StoreState } from "../store";

import { monthOf } from "@/lib/months";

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
  (Object.keys(faults) as Key[]).some((key) => {
    const { collection, month } = locate(key);
    if (month === null) return collection !== "drafts";
    return collection === "tasks" && data.timer.block !== null;
  });
