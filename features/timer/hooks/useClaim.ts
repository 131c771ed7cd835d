import { useMemo } from "react";

import { historyOf } from "@/lib/history";
import type { Block } from "@/lib/records";
import { openClaim, overtimeMinutes } from "@/lib/timer/overtime";
import { useClock, useData } from "@/state/AppProvider";

/** The block that "I kept working" would lengthen, and by how much. Null while none is offered. */
export function useClaim(): { record: Block; minutes: number } | null {
  const history = useData(historyOf);
  const timer = useData((data) => data.timer);
  const claim = useMemo(() => openClaim(history, timer), [history, timer]);
  const minutes = useClock((now) => (claim ? overtimeMinutes(claim, now) : 0));
  return claim && minutes > 0 ? { record: claim.record, minutes } : null;
}
