import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

const ReducedMotion = createContext(true);

/** Follows the system setting live. Nothing moves until it is known. */
export function MotionProvider({ children }: { children: ReactNode }): ReactNode {
  const [isReduced, setReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setReduced);
    return () => subscription.remove();
  }, []);
  return <ReducedMotion value={isReduced}>{children}</ReducedMotion>;
}

export const useReducedMotion = (): boolean => use(ReducedMotion);
