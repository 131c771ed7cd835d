import { SECOND } from "@/lib/calendar";
import { chosenCadence } from "@/lib/timer/session";
import { isActive, remainingMs } from "@/lib/timer/state";
import { useClock, useData } from "@/state/AppProvider";

/** The length of the current phase; before a block starts, that of its focus. */
export const useFullSeconds = (): number =>
  useData((data) =>
    isActive(data.timer) ? data.timer.phaseLengthMs / SECOND : chosenCadence(data).focusMin * 60,
  );

/** What the dial reads, rounded up. Whatever uses this renders every second, so keep it a leaf. */
export function useSecondsLeft(): number {
  const timer = useData((data) => data.timer);
  const fullSeconds = useFullSeconds();
  return useClock((now) =>
    isActive(timer) ? Math.ceil(remainingMs(timer, now) / SECOND) : fullSeconds,
  );
}
