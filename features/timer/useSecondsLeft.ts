import { SECOND } from "@/lib/calendar";
import { chosenCadence } from "@/lib/timer/session";
import { isActive, remainingMs } from "@/lib/timer/state";
import { useClock, useData } from "@/state/AppProvider";

/** What the dial reads, rounded up. Whatever uses this renders every second, so keep it a leaf. */
export function useSecondsLeft(): number {
  const timer = useData((data) => data.timer);
  const readyMinutes = useData((data) => chosenCadence(data).focusMin);
  return useClock((now) =>
    isActive(timer) ? Math.ceil(remainingMs(timer, now) / SECOND) : readyMinutes * 60,
  );
}
