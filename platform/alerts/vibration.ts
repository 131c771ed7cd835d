import { Platform, Vibration } from "react-native";

import { SECOND } from "@/lib/calendar";
import { BELL_SECONDS, LONG_RING_BELLS } from "@/lib/sounds";

const [BUZZ_MS, REST_MS] = [600, 500];

/** Three are long enough to notice on a desk. */
const buzzesOf = (isLong: boolean): number =>
  isLong ? Math.round((LONG_RING_BELLS * BELL_SECONDS * SECOND) / (BUZZ_MS + REST_MS)) : 3;

/** As Android reads it: wait, buzz, wait, buzz. */
export const vibrationPattern = (isLong: boolean): number[] =>
  Array.from({ length: buzzesOf(isLong) }, (_, n) => [n && REST_MS, BUZZ_MS]).flat();

/** The same rhythm for iOS, which reads every number as the wait before a buzz of its own length. */
const iosPattern = (isLong: boolean): number[] =>
  Array.from({ length: buzzesOf(isLong) }, (_, n) => n && BUZZ_MS + REST_MS);

export const vibrate = (isLong: boolean): void =>
  Vibration.vibrate((Platform.OS === "ios" ? iosPattern : vibrationPattern)(isLong));

export const stopVibrating = (): void => Vibration.cancel();
