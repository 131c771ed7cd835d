import { useEffect, useEffectEvent } from "react";

import { device } from "@/platform/device";

/** Runs as the app goes to the background, where the system may end it without warning. */
export function useOnLeave(listener: () => void): void {
  const onLeave = useEffectEvent(listener);
  useEffect(() => device.presence.onChange(() => device.presence.isInFront() || onLeave()), []);
}
