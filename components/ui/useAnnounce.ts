import { useEffect } from "react";
import { Platform } from "react-native";

import { announce } from "@/platform/input/announce";

/** iOS has no live regions, so a message that appears has to be announced. */
export function useAnnounce(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios") announce(message);
  }, [message]);
}
