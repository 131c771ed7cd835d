import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { logError, logged } from "../log";
import type { AlertScheduler, AlertTray, Permission } from "../types";
import { channelOf, createChannel, mutedSettingFor, soundFileOf } from "./alertSounds";
import { vibrationPattern } from "./vibration";

import { TONES } from "@/lib/records";
import { alertSoundOf } from "@/lib/sounds";
import { t } from "@/locales/i18n";

/** Names both the button and the category of alerts that have it. */
const START_NEXT = "startNext";

async function createStartButton(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(START_NEXT, [
    {
      identifier: START_NEXT,
      buttonTitle: t("alerts.startNext"),
      // Otherwise the button does nothing once the process has been killed.
      options: { opensAppToForeground: true },
    },
  ]).catch(logged("add the alert's button"));
}

/**
 * Android 13 says "denied" before it has ever asked, and keeps `granted` true when notifications
 * have been turned off, which asking again would not change.
 */
function permissionOf(answer: Notifications.NotificationPermissionsStatus): Permission {
  if (answer.status === "granted") return "granted";
  return answer.canAskAgain && !answer.granted ? "undetermined" : "denied";
}

export const alerts: AlertScheduler = {
  async schedule(phaseEndsAt, tone, { id, title, body, volume, isLong, startsAfter }) {
    if ((await alerts.permissionStatus()) !== "granted") return null;
    const sound = alertSoundOf(tone, volume);
    await Promise.all([createChannel(sound, isLong), startsAfter && createStartButton()]);
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: soundFileOf(sound, isLong),
        // With neither a sound nor this, Android would drop the channel's vibration too.
        vibrate: vibrationPattern(isLong && sound === "quiet"),
        priority: Notifications.AndroidNotificationPriority.MAX,
        interruptionLevel: "timeSensitive",
        // The Kotlin in patches/ reads `isAlarm`.
        data: { isAlarm: true, ...(startsAfter && { startsAfter }) },
        ...(startsAfter && { categoryIdentifier: START_NEXT }),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        // iOS drops the milliseconds, which would ring before the phase is over.
        date: Math.ceil(phaseEndsAt / 1000) * 1000,
        channelId: channelOf(sound, isLong),
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  permissionStatus: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await Promise.all(TONES.map((tone) => createChannel(tone, false)));
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
};

export const tray: AlertTray = {
  onDue(present) {
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        const presentation = present(request.identifier);
        return {
          shouldShowBanner: presentation !== "hidden",
          shouldShowList: presentation !== "hidden",
          // Battery Saver drops the app's own vibration. Without this Android drops the channel's too.
          shouldPlaySound:
            presentation === "ring" || (presentation === "quiet" && Platform.OS === "android"),
          shouldSetBadge: false,
        };
      },
      handleError: (_id, cause) => logError("show an alert", cause),
    });
  },

  onOpened(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },

  // A listener subscribes too late for the press that launched the app.
  takeStartRequest() {
    const response = Notifications.getLastNotificationResponse();
    if (response?.actionIdentifier !== START_NEXT) return null;
    Notifications.clearLastNotificationResponse();
    const startsAfter = response.notification.request.content.data?.startsAfter;
    return typeof startsAfter === "string" ? startsAfter : null;
  },

  mutedSetting: (tone, volume, isLong) => mutedSettingFor(alertSoundOf(tone, volume), isLong),

  // One by one, since Android's lock screen card is a notification too.
  async clear() {
    const shown = await Notifications.getPresentedNotificationsAsync();
    await Promise.all(
      shown
        .filter(({ request }) => request.content.data?.isAlarm)
        .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
    );
  },
};

/** Null where the app cannot open them. */
export const openAlertSettings: (() => Promise<void>) | null = () => Linking.openSettings();
