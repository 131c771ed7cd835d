import { useMemo } from "react";

import { type Multiplier, multiplierOf } from "@/lib/stats/multiplier";
import { useAppState, useData, useToday } from "@/state/AppProvider";
import { isHistoryWhole } from "@/state/store";

export function useMultiplier(): Multiplier | null {
  const isWhole = useAppState(isHistoryWhole);
  const tasks = useData((data) => data.tasks);
  const blocks = useData((data) => data.blocks);
  const today = useToday();
  return useMemo(
    () => (isWhole ? multiplierOf(tasks, blocks, today) : null),
    [isWhole, tasks, blocks, today],
  );
}
