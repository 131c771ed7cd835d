// What TalkBack and VoiceOver make of an announcement.
import { Platform } from "react-native";

import { phone } from "./phone";

let isSpeaking = false;

/** VoiceOver drops what it has only just begun to say, unless the next message is queued. */
export function speak(message, { queue = false } = {}) {
  if (Platform.OS === "ios" && isSpeaking && !queue) phone.spoken.pop();
  phone.spoken.push(message);
  isSpeaking = true;
  void Promise.resolve().then(() => (isSpeaking = false));
}
