import { useMemo } from "react";

import { type Multiplier, multiplierOf } from "@/lib/stats/multiplier";
import { useStoreState, useData, useToday } from "@/state/AppProvider";
import { isHistoryComplete } from "@/state/store";

export function useMultiplier(): Multiplier | null {
  const isComplete = useStoreState(isHistoryComplete);
  const tasks = useData((data) => data.tasks);
  const blocks = useData((data) => data.blocks);
  const today = useToday();
  return useMemo(
    () => (isComplete ? multiplierOf(tasks, blocks, today) : null),
    [isComplete, tasks, blocks, today],
  );
}
