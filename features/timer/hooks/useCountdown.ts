import { useLayoutEffect, useMemo, useState } from "react";

import { MINUTE, SECOND } from "@/lib/calendar";
import { chosenCadence } from "@/lib/timer/session";
import { countdownOf, isActive } from "@/lib/timer/state";
import type { Unsubscribe } from "@/platform/types";
import { useApp, useData } from "@/state/AppProvider";

export interface Countdown {
  /** The length of the current phase; before a block starts, that of its focus. */
  fullSeconds: number;
  /** Tells `show` the seconds that are left, rounded up, at once and at each tick. */
  follow: (show: (secondsLeft: number) => void) => Unsubscribe;
}

/** Call it above what renders each second, so that a tick does not read the store. */
export function useCountdown(): Countdown {
  const { clock } = useApp();
  const timer = useData((data) => data.timer);
  const focusMin = useData((data) => chosenCadence(data).focusMin);
  return useMemo(() => {
    const length = isActive(timer) ? timer.phaseLengthMs : focusMin * MINUTE;
    const remainingAt = isActive(timer) ? countdownOf(timer) : () => length;
    return {
      fullSeconds: length / SECOND,
      follow(show) {
        const tick = (now: number): void => show(Math.ceil(remainingAt(now) / SECOND));
        tick(clock.getState());
        return clock.subscribe(tick);
      },
    };
  }, [clock, timer, focusMin]);
}

/**
 * Whatever uses this renders every second, so keep it a leaf. Not `useClock`, whose effect would
 * send React down the whole tree twice more.
 */
export function useSecondsLeft({ fullSeconds, follow }: Countdown): number {
  const [seconds, setSeconds] = useState(fullSeconds);
  useLayoutEffect(() => follow(setSeconds), [follow]);
  return seconds;
}
