import { useCallback, useMemo } from "react";

import { useEachTick } from "./useEachTick";

import { SECOND } from "@/lib/calendar";
import { chosenCadence } from "@/lib/timer/session";
import { countdownOf, isActive } from "@/lib/timer/state";
import { useApp, useClock, useData } from "@/state/AppProvider";

/** The length of the current phase; before a block starts, that of its focus. */
export const useFullSeconds = (): number =>
  useData((data) =>
    isActive(data.timer) ? data.timer.phaseLengthMs / SECOND : chosenCadence(data).focusMin * 60,
  );

/** What the dial reads at any time, rounded up. The timer is read once, and not at each tick. */
function useCountdown(): (now: number) => number {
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

/** Tells `show` the seconds that are left, without a render. */
export function useEachSecond(show: (secondsLeft: number) => void): void {
  const secondsLeftAt = useCountdown();
  useEachTick(
    useApp().clock,
    useCallback((now) => show(secondsLeftAt(now)), [secondsLeftAt, show]),
  );
}
