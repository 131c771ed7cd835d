import { useShallow } from "zustand/react/shallow";

import type { Day } from "@/lib/calendar";
import { expectedMilestoneDays } from "@/lib/stats/goal";
import { useStoreState } from "@/state/AppProvider";

export const useMilestoneDays = (): Day[] =>
  useStoreState(useShallow(({ data, today }) => expectedMilestoneDays(data, today)));
