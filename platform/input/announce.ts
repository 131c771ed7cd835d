import { AccessibilityInfo } from "react-native";

/** Queued, or VoiceOver would say only the last of several. */
export const announce = (message: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
