// Lets the list beneath Task edit go to the task that was just added.
import { useState } from "react";
import { createStore } from "zustand";

import { useScreenEvent } from "@/components/ui/useScreenEvent";

const FIRST_ROWS = 12;

export const addedTask = createStore<{ id: string | null }>(() => ({ id: null }));

/** The id of the last task that was added while this screen was covered. */
export function useAddedTask(onAdded: () => void): string | undefined {
  const [freshId, setFreshId] = useState<string>();
  useScreenEvent("focus", () => {
    const { id } = addedTask.getState();
    if (id === null) return;
    addedTask.setState({ id: null });
    setFreshId(id);
    onAdded();
  });
  return freshId;
}

/** The rows that a section list must render at first for one of them to scroll into view. */
export function rowsToReach<Item>(
  sections: readonly { data: readonly Item[] }[],
  isWanted: (item: Item) => boolean,
): number {
  let rows = 0;
  for (const { data } of sections) {
    const index = data.findIndex(isWanted);
    // The list counts each section's header and footer as rows too.
    if (index >= 0) return Math.max(FIRST_ROWS, rows + index + 2);
    rows += data.length + 2;
  }
  return FIRST_ROWS;
}
