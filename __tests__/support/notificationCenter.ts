// What each system makes of a notification: whether it is seen, heard and felt.
import { readFileSync } from "node:fs";

import { Platform } from "react-native";

import { phone } from "./phone";

const DEFAULT_IMPORTANCE = 5;
const NO_IMPORTANCE = 2;
const ALARM_USAGE = 4;

// The keys come from the installed Kotlin, so the app's own must match the patch's.
const builder = readFileSync(
  "node_modules/expo-notifications/android/src/main/java/expo/modules/notifications/notifications/presentation/builders/ExpoNotificationBuilder.kt",
  "utf8",
);
const ALARM_KEY = builder.match(/optBoolean\("(\w+)"\)[^}]*CATEGORY_ALARM/)?.[1];
const GROUP_KEY = builder.match(/optBoolean\("(\w+)"\)[^}]*builder\.setGroup\(/)?.[1];
const TIMEOUT_KEY = builder.match(/optLong\("(\w+)"\)[^}]*setTimeoutAfter/)?.[1];

/** Expo Go has the library without the patch. */
const patched = ({ data }, key) => (phone.isExpoGo ? undefined : data?.[key]);

export const countdownEndOf = (notification) => patched(notification, TIMEOUT_KEY) ?? null;

/** A channel as the user has left it. */
export const channelNow = (id) =>
  phone.channels.has(id) ? { ...phone.channels.get(id), ...phone.channelChanges.get(id) } : null;

export const blockChannel = (id) => phone.channelChanges.set(id, { importance: NO_IMPORTANCE });

export const ongoingNow = () =>
  [...phone.ongoing.values()].filter((shown) => (countdownEndOf(shown) ?? Infinity) > Date.now());

/** Android 16 groups a notification that has no group with any other that is up, and silences it. */
const isAutoGrouped = (notification) =>
  !patched(notification, GROUP_KEY) &&
  [...phone.tray, ...ongoingNow()].some(({ id }) => id !== notification.id);

/** Null if the notification is not even shown. */
function onAndroid(notification, maySound) {
  const channel = channelNow(notification.channelId) ?? {
    importance: DEFAULT_IMPORTANCE,
    sound: "default",
    enableVibrate: true,
  };
  if (channel.importance === NO_IMPORTANCE) return null;
  const isAlarm = patched(notification, ALARM_KEY);
  const isSilenced =
    !maySound ||
    (notification.sound === false && !notification.vibrate) ||
    channel.importance < DEFAULT_IMPORTANCE ||
    (phone.doNotDisturb && !isAlarm) ||
    isAutoGrouped(notification);
  if (isSilenced) return {};
  const hasAlarmAudio = isAlarm && channel.audioAttributes?.usage === ALARM_USAGE;
  return {
    sound: (hasAlarmAudio || phone.ringer === "ring") && channel.sound,
    vibrates: channel.enableVibrate && phone.ringer !== "silent",
    buzzes: channel.vibrationPattern?.length / 2,
  };
}

function onIos({ sound, interruptionLevel }, maySound) {
  const passesFocus = !phone.doNotDisturb || interruptionLevel === "timeSensitive";
  if (!maySound || !passesFocus || !sound || !phone.allowsSound) return {};
  const file = sound === true ? "default" : sound;
  return {
    sound: phone.ringer === "ring" && file !== "silence.wav" && file,
    vibrates: phone.ringer !== "silent",
  };
}

export function present(notification, maySound = true) {
  const effects = (Platform.OS === "android" ? onAndroid : onIos)(notification, maySound);
  if (!effects) return;
  if (notification.sticky) phone.ongoing.set(notification.id, notification);
  else {
    phone.rung.push(notification);
    phone.tray.push(notification);
  }
  const at = Date.now();
  if (effects.sound) phone.heard.push({ at, from: "system", sound: effects.sound });
  if (effects.vibrates) phone.felt.push({ at, from: "system", buzzes: effects.buzzes });
}

/** React Native's `Vibration.vibrate`. iOS buzzes after every number, Android for every second one. */
export function vibrate(pattern) {
  phone.vibrations += 1;
  if (Platform.OS === "ios" ? phone.ringer === "silent" : phone.isBatterySaverOn) return;
  let time = Date.now();
  const starts = pattern
    .map((duration) => (time += duration))
    .filter((_, index) => Platform.OS === "ios" || (index % 2 === 0 && index + 1 < pattern.length));
  const vibration = { at: Date.now(), from: "app", buzzes: starts.length };
  phone.felt.push(vibration);
  phone.cutVibration = () => {
    const begun = starts.filter((start) => start <= Date.now()).length;
    vibration.buzzes = Math.min(vibration.buzzes, begun);
  };
}
