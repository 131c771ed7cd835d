// A text's `aria-live` or alert role works only in a browser, so a phone has to be told.
import { useEffect, useRef } from "react";
import { Platform } from "react-native";

import { announce } from "@/platform/input/announce";

export function announceOnPhone(message: string | undefined): void {
  if (message && Platform.OS !== "web") announce(message);
}

/** Speaks a message as it appears or changes, and again for each new `attempt`. */
export function useAnnounce(message: string | undefined, attempt?: number): void {
  useEffect(() => announceOnPhone(message), [message, attempt]);
}

/** Speaks a text only when it takes another's place. */
export function useAnnounceChange(text: string | undefined): void {
  const last = useRef(text);
  useEffect(() => {
    if (last.current && last.current !== text) announceOnPhone(text);
    last.current = text;
  }, [text]);
}
