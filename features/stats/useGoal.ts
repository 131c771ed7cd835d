import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import type { Day } from "@/lib/calendar";
import { historyOf } from "@/lib/history";
import { type DayProgress, expectedMilestoneDays, progressOn } from "@/lib/stats/goal";
import { useData, useStoreState, useToday } from "@/state/AppProvider";

export const useMilestoneDays = (): Day[] =>
  useStoreState(useShallow(({ data, today }) => expectedMilestoneDays(data, today)));

export function useProgressToday(): DayProgress {
  const history = useData(historyOf);
  const today = useToday();
  const milestoneDays = useMilestoneDays();
  return useMemo(() => progressOn(history, today, milestoneDays), [history, today, milestoneDays]);
}
