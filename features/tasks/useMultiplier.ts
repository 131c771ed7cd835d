import { useMemo } from "react";

import { type Multiplier, multiplierOf, type NoMultiplier } from "@/lib/stats/multiplier";
import { useStoreState, useToday } from "@/state/AppProvider";
import { isLoaded, selectHistory, type Unloaded } from "@/state/selectors";

export function useMultiplier(): Multiplier | NoMultiplier | Unloaded {
  const history = useStoreState(selectHistory);
  const today = useToday();
  return useMemo(
    () => (isLoaded(history) ? multiplierOf(history, today) : history),
    [history, today],
  );
}
