import { useLayoutEffect, useMemo, useState } from "react";

import { SECOND } from "@/lib/calendar";
import { chosenCadence } from "@/lib/timer/session";
import { countdownOf, isActive } from "@/lib/timer/state";
import { useApp, useData } from "@/state/AppProvider";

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

/** Tells `show` the seconds that are left, before the first frame and at each tick. */
export function useEachSecond(show: (secondsLeft: number) => void): void {
  const { clock } = useApp();
  const secondsLeftAt = useCountdown();
  useLayoutEffect(() => {
    show(secondsLeftAt(clock.getState()));
    return clock.subscribe((now) => show(secondsLeftAt(now)));
  }, [clock, secondsLeftAt, show]);
}

/**
 * Whatever uses this renders every second, so keep it a leaf. Not `useClock`, whose effect would
 * send React down the whole tree twice more.
 */
export function useSecondsLeft(): number {
  const [seconds, setSeconds] = useState(useFullSeconds());
  useEachSecond(setSeconds);
  return seconds;
}
