import { useEffect, useEffectEvent } from "react";

import { device } from "@/platform/device";

/** Runs as the app goes to the background, where the system may end it without warning. */
export function useOnBackground(listener: () => void): void {
  const onBackground = useEffectEvent(listener);
  useEffect(
    () => device.presence.onChange(() => device.presence.isInFront() || onBackground()),
    [],
  );
}
