// Stands in for expo-notifications, with the quirks of its iOS and Android source.
import { Platform } from "react-native";

import { channelNow, ongoingNow, present } from "./notificationCenter";
import { emit, listen, nativeCall, phone } from "./phone";

export {
  AndroidAudioUsage,
  AndroidImportance,
} from "expo-notifications/build/NotificationChannelManager.types";
export {
  AndroidNotificationPriority,
  SchedulableTriggerInputTypes,
} from "expo-notifications/build/Notifications.types";

const HANDLER_LIMIT_MS = 3000;

const isAndroid = Platform.OS === "android";
const call = (run, options?) => nativeCall("notifications", run, options);
const effect = (run) => call(run, { isEffect: true });
const requestOf = ({ id, ...content }) => ({ identifier: id, content });

function permissions() {
  const granted = phone.permission === "granted";
  // Android 13 says "denied" before it has asked, and lets an app ask twice.
  const status =
    isAndroid && (!granted || phone.areNotificationsDisabled) ? "denied" : phone.permission;
  const canAskAgain = phone.permission !== "denied" || (isAndroid && phone.timesAsked === 1);
  const ios = isAndroid ? undefined : { allowsSound: granted ? phone.allowsSound : null };
  return { granted, status, canAskAgain, ios };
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

function checkSound(sound) {
  if (typeof sound !== "string") return;
  if (!/^[a-z0-9_]+\.wav$/.test(sound)) throw new Error("Not a resource name");
  if (phone.isExpoGo) phone.errorToasts.push(`Custom sound '${sound}' not found`);
}

export const setNotificationChannelAsync = nativeCall("channels", (id, channel) => {
  checkSound(channel.sound);
  if (!phone.channels.has(id)) phone.channels.set(id, { sound: "default", ...channel });
});

export const getNotificationChannelAsync = nativeCall("channels", channelNow);

export const setNotificationCategoryAsync = nativeCall("categories", (id, actions) => {
  phone.categories.set(id, actions);
});

export const scheduleNotificationAsync = effect(({ identifier: id, content, trigger }) => {
  checkSound(content.sound);
  const notification = { ...content, id, channelId: trigger.channelId };
  if (!trigger.type) {
    // Posted at once. An alarm with the same id stays pending.
    void show({ ...notification, at: Date.now() });
    return id;
  }
  if (trigger.type !== "date") throw new TypeError("The trigger is invalid");
  const at = isAndroid ? trigger.date : Math.floor(trigger.date / 1000) * 1000;
  const pending = content.sticky ? phone.pendingOngoing : phone.pending;
  if (at > Date.now()) pending.set(id, { ...notification, at });
  else if (isAndroid) pending.delete(id);
  else throw new Error("time interval must be greater than 0");
  return id;
});

export const cancelScheduledNotificationAsync = effect((id) => {
  phone.pending.delete(id);
  phone.pendingOngoing.delete(id);
});

export const getAllScheduledNotificationsAsync = call(() =>
  [...phone.pending.values(), ...phone.pendingOngoing.values()].map(requestOf),
);

export const getPresentedNotificationsAsync = nativeCall("presented", () =>
  [...phone.tray, ...ongoingNow()].map((shown) => ({ request: requestOf(shown) })),
);

export const dismissNotificationAsync = effect((id) => {
  phone.tray = phone.tray.filter((alert) => alert.id !== id);
  phone.ongoing.delete(id);
});

export const setNotificationHandler = (handler) => void (phone.handler = handler);

export const addNotificationResponseReceivedListener = (listener) =>
  listen("alertOpened", listener);

export const getLastNotificationResponse = () => phone.lastResponse;

export const clearLastNotificationResponse = () => void (phone.lastResponse = null);

/** In front, a notification goes only to the handler, and is dropped unless that answers in time. */
async function show(notification) {
  if (permissions().status !== "granted") return;
  if (phone.isDead || phone.appState === "background") return present(notification);
  const { handler } = phone;
  const behaviour = await handler?.handleNotification({ request: requestOf(notification) });
  if (phone.handlerDelay >= HANDLER_LIMIT_MS)
    handler?.handleError?.(notification.id, new Error("Notification handling timed out"));
  else if (behaviour?.shouldShowBanner || behaviour?.shouldShowList)
    present(notification, behaviour.shouldPlaySound);
}

/** What the system does when a scheduled notification falls due. */
export async function deliver(notification) {
  phone.pending.delete(notification.id);
  phone.pendingOngoing.delete(notification.id);
  await show(notification);
}

export const buttonsOf = (alert) => phone.categories.get(alert.categoryIdentifier) ?? [];

/** A tap on the alert, or on one of its buttons. A dead app hears of it only if it is opened. */
export function respond(alert, button?) {
  if (phone.isDead && button && !button.options?.opensAppToForeground) return;
  phone.lastResponse = {
    actionIdentifier: button?.identifier ?? "expo.modules.notifications.actions.DEFAULT",
    notification: { request: requestOf(alert) },
  };
  emit("alertOpened", phone.lastResponse);
}
