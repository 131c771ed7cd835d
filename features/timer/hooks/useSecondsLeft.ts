import { useMemo } from "react";

import { SECOND } from "@/lib/calendar";
import { chosenCadence } from "@/lib/timer/session";
import { countdownOf, isActive } from "@/lib/timer/state";
import { useClock, useData } from "@/state/AppProvider";

/** The length of the current phase; before a block starts, that of its focus. */
export const useFullSeconds = (): number =>
  useData((data) =>
    isActive(data.timer) ? data.timer.phaseLengthMs / SECOND : chosenCadence(data).focusMin * 60,
  );

/** What the dial reads at any time, rounded up. The timer is read once, and not at each tick. */
export function useCountdown(): (now: number) => number {
  const timer = useData((data) => data.timer);
  const fullSeconds = useFullSeconds();
  return useMemo(() => {
    if (!isActive(timer)) return () => fullSeconds;
    const remainingAt = countdownOf(timer);
    return (now: number) => Math.ceil(remainingAt(now) / SECOND);
  }, [timer, fullSeconds]);
}

/** Whatever uses this renders every second, so keep it a leaf. */
export const useSecondsLeft = (): number => useClock(useCountdown());
