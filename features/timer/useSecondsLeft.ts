import { useLayoutEffect } from "react";

import { SECOND } from "@/lib/calendar";
import { chosenCadence } from "@/lib/timer/session";
import { isActive, remainingMs, type Timer } from "@/lib/timer/state";
import { useApp, useClock, useData } from "@/state/AppProvider";

/** The length of the current phase; before a block starts, that of its focus. */
export const useFullSeconds = (): number =>
  useData((data) =>
    isActive(data.timer) ? data.timer.phaseLengthMs / SECOND : chosenCadence(data).focusMin * 60,
  );

/** What the dial reads, rounded up. */
const secondsLeft = (timer: Timer, fullSeconds: number, now: number): number =>
  isActive(timer) ? Math.ceil(remainingMs(timer, now) / SECOND) : fullSeconds;

/** Whatever uses this renders every second, so keep it a leaf. */
export function useSecondsLeft(): number {
  const timer = useData((data) => data.timer);
  const fullSeconds = useFullSeconds();
  return useClock((now) => secondsLeft(timer, fullSeconds, now));
}

/** Calls `show` before the first frame and at each tick, without a render. */
export function useEachSecond(show: (secondsLeft: number) => void): void {
  const { clock } = useApp();
  const timer = useData((data) => data.timer);
  const fullSeconds = useFullSeconds();
  useLayoutEffect(() => {
    const tick = (now: number): void => show(secondsLeft(timer, fullSeconds, now));
    tick(clock.getState());
    return clock.subscribe(tick);
  }, [clock, timer, fullSeconds, show]);
}
