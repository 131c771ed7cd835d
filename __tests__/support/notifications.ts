// Stands in for expo-notifications, with the quirks of its iOS and Android source.
import { Platform } from "react-native";

import { listen, nativeCall, phone } from "./phone";

export {
  AndroidAudioUsage,
  AndroidImportance,
} from "expo-notifications/build/NotificationChannelManager.types";
export {
  AndroidNotificationPriority,
  SchedulableTriggerInputTypes,
} from "expo-notifications/build/Notifications.types";

const isAndroid = Platform.OS === "android";
const call = (run, options?) => nativeCall("notifications", run, options);

function permissions() {
  const granted = phone.permission === "granted";
  // Android 13 says "denied" before it has asked, and lets an app ask twice.
  const status = isAndroid && !granted ? "denied" : phone.permission;
  const canAskAgain = phone.permission !== "denied" || (isAndroid && phone.timesAsked === 1);
  return { granted, status, canAskAgain };
}

export const getPermissionsAsync = call(permissions);

export const requestPermissionsAsync = call(async () => {
  if (isAndroid && phone.channels.size === 0) return permissions();
  if (phone.permission !== "granted" && permissions().canAskAgain) {
    phone.timesAsked += 1;
    phone.permission = await phone.permissionAnswer;
  }
  return permissions();
});

export const setNotificationChannelAsync = nativeCall("channels", (id, channel) => {
  if (!phone.channels.has(id)) phone.channels.set(id, channel);
});

export const scheduleNotificationAsync = call(
  ({ identifier: id, content, trigger }) => {
    if (trigger.type !== "date") throw new TypeError("The trigger is invalid");
    if (!/^[a-z0-9_]+\.wav$/.test(content.sound)) throw new Error("Not a resource name");
    const at = isAndroid ? trigger.date : Math.floor(trigger.date / 1000) * 1000;
    if (at <= Date.now()) {
      if (!isAndroid) throw new Error("time interval must be greater than 0");
      phone.pending.delete(id);
      return id;
    }
    const sound = isAndroid
      ? (phone.channels.get(trigger.channelId)?.sound ?? "default")
      : content.sound;
    phone.pending.set(id, { ...content, id, at, sound, channelId: trigger.channelId });
    return id;
  },
  { isEffect: true },
);

export const cancelScheduledNotificationAsync = call((id) => void phone.pending.delete(id), {
  isEffect: true,
});

export const dismissAllNotificationsAsync = call(() => void (phone.tray = []));

export const setNotificationHandler = (handler) => void (phone.handler = handler);

export const addNotificationResponseReceivedListener = (listener) =>
  listen("alertOpened", listener);

/** What the system does when an alert falls due. In front, it shows only if the handler says so. */
export async function deliver(alert) {
  phone.pending.delete(alert.id);
  if (phone.permission !== "granted") return;
  if (!phone.isDead && phone.appState !== "background") {
    const behaviour = await phone.handler?.handleNotification({
      request: { identifier: alert.id },
    });
    if (!behaviour?.shouldShowBanner || !behaviour.shouldPlaySound) return;
  }
  phone.rung.push(alert);
  phone.tray.push(alert);
}
