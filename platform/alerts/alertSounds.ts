// How an alert sounds: through its channel on Android, and through its own sound on iOS.
import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { logged } from "../log";
import type { MutedSetting } from "../types";
import { vibrationPattern } from "./vibration";

import type { AlertSound } from "@/lib/sounds";
import { channelName } from "@/lib/wording";

/** Android fixes a channel's sound and importance for good: raise the version to change them. */
export const channelOf = (sound: AlertSound, isLong: boolean): string =>
  `bell-${sound}${isLong ? "-long" : ""}-v1`;

/** A file's name, true for the system's own sound, or false for none. */
export function soundFileOf(sound: AlertSound, isLong: boolean): string | boolean {
  // Expo Go lacks the app's files, and shows an error for each one that is asked for.
  if (isRunningInExpoGo()) return sound !== "quiet";
  if (sound !== "quiet") return `bell_${sound}${isLong ? "_long" : ""}.wav`;
  // iOS vibrates only for an alert that has a sound.
  return Platform.OS === "ios" && "silence.wav";
}

/** Without its channel an alert still rings, with the system's own sound. */
export async function createChannel(sound: AlertSound, isLong: boolean): Promise<void> {
  if (Platform.OS !== "android") return;
  const file = soundFileOf(sound, isLong);
  await Notifications.setNotificationChannelAsync(channelOf(sound, isLong), {
    name: channelName(sound, isLong),
    importance: Notifications.AndroidImportance.MAX,
    ...(file !== true && { sound: file || null }),
    // Alarms still sound on silent, and under the Do Not Disturb of a phone lying face down.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: vibrationPattern(isLong && sound === "quiet"),
  }).catch(logged("create the alerts' channel"));
}

export async function mutedSettingFor(
  sound: AlertSound,
  isLong: boolean,
): Promise<MutedSetting | null> {
  if (Platform.OS === "ios") {
    const { ios } = await Notifications.getPermissionsAsync();
    return ios?.allowsSound === false ? "sounds" : null;
  }
  const channel = await Notifications.getNotificationChannelAsync(channelOf(sound, isLong));
  if (!channel) return null;
  // Below the default importance a channel neither sounds nor vibrates.
  const isAlerting = channel.importance >= Notifications.AndroidImportance.DEFAULT;
  const hasSignal = sound === "quiet" ? channel.enableVibrate : channel.sound !== null;
  return isAlerting && hasSignal ? null : "channel";
}
