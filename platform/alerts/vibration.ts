import { Platform, Vibration } from "react-native";

/** Three buzzes, long enough to notice on a desk, as Android reads it: wait, buzz, wait, buzz. */
export const VIBRATION_PATTERN = [0, 600, 500, 600, 500, 600];

/** The same rhythm for iOS, which reads every number as the wait before a buzz of its own length. */
const IOS_PATTERN = [0, 1100, 1100];

export const vibrate = (): void =>
  Vibration.vibrate(Platform.OS === "ios" ? IOS_PATTERN : VIBRATION_PATTERN);

export const stopVibrating = (): void => Vibration.cancel();
