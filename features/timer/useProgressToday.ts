import { useMemo } from "react";

import { useMilestoneDays } from "@/features/stats/useMilestoneDays";
import { historyOf } from "@/lib/history";
import { type DayProgress, progressOn } from "@/lib/stats/goal";
import { useData, useToday } from "@/state/AppProvider";

export function useProgressToday(): DayProgress {
  const history = useData(historyOf);
  const today = useToday();
  const milestoneDays = useMilestoneDays();
  return useMemo(() => progressOn(history, today, milestoneDays), [history, today, milestoneDays]);
}
