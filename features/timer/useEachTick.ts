import { useLayoutEffect } from "react";
import type { StoreApi } from "zustand/vanilla";

/** Calls `show` before the first frame and whenever `clock` moves, without a render. */
export function useEachTick(clock: StoreApi<number>, show: (now: number) => void): void {
  useLayoutEffect(() => {
    show(clock.getState());
    return clock.subscribe(show);
  }, [clock, show]);
}
