import { useRef } from "react";

const GESTURE_MS = 500;

/** Gives a test that is false for a call that follows hard on the last, as a second Enter does. */
export function useOncePerGesture(): () => boolean {
  const lastCall = useRef(-Infinity);
  return () => {
    const isNew = Math.abs(Date.now() - lastCall.current) >= GESTURE_MS;
    lastCall.current = Date.now();
    return isNew;
  };
}
