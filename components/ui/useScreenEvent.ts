import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/** A screen stays mounted behind another screen or tab: "blur" is leaving it, "focus" returning. */
export function useScreenEvent(event: "focus" | "blur", listener: (() => void) | undefined): void {
  const navigation = useNavigation();
  const onEvent = useEffectEvent(() => listener?.());
  useEffect(() => navigation.addListener(event, () => onEvent()), [navigation, event]);
}
