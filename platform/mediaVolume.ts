import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";

/**
 * From 0 to 1, or null where it cannot be read. The library is missing from Expo Go, and is not
 * linked on iOS, where it would take over the audio session and let the mute switch silence the
 * chime. Loading it throws in both.
 */
export async function mediaVolume(): Promise<number | null> {
  if (Platform.OS !== "android" || isRunningInExpoGo()) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const library: typeof import("react-native-volume-manager") = require("react-native-volume-manager");
  return (await library.getVolume()).volume;
}
