import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { VIBRATION_PATTERN } from "./bell";
import type { AlertScheduler, AlertTray, Permission } from "./types";

import { type Tone, TONES } from "@/lib/records";
import { t } from "@/locales/i18n";

const soundOf = (tone: Tone): string => `bell_${tone}.wav`;

/** Android fixes a channel's sound and importance for good: raise the version to change them. */
const channelOf = (tone: Tone): string => `bell-${tone}-v1`;

async function createChannel(tone: Tone): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(channelOf(tone), {
    name: t("alerts.channel", { tone: t(`chime.tones.${tone}`) }),
    importance: Notifications.AndroidImportance.MAX,
    sound: soundOf(tone),
    // Alarms still sound on silent, and under the Do Not Disturb of a phone lying face down.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN,
    // Expo Go has no custom channels; the alert then rings with the default sound.
  }).catch(() => null);
}

/** Android 13 reports "denied" before it has ever asked, so go by whether it can ask. */
function permissionOf(status: Notifications.NotificationPermissionsStatus): Permission {
  if (status.granted) return "granted";
  return status.canAskAgain ? "undetermined" : "denied";
}

export const alerts: AlertScheduler = {
  async schedule(phaseEndsAt, tone, { id, title, body }) {
    if ((await alerts.permissionStatus()) !== "granted") return null;
    await createChannel(tone);
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: soundOf(tone),
        priority: Notifications.AndroidNotificationPriority.MAX,
        interruptionLevel: "timeSensitive",
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        // iOS drops the milliseconds, which would ring before the phase is over.
        date: Math.ceil(phaseEndsAt / 1000) * 1000,
        channelId: channelOf(tone),
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  permissionStatus: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await Promise.all(TONES.map(createChannel));
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
};

export const tray: AlertTray = {
  onDue(shouldShow) {
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        const show = shouldShow(request.identifier);
        return {
          shouldShowBanner: show,
          shouldShowList: show,
          shouldPlaySound: show,
          shouldSetBadge: false,
        };
      },
    });
  },

  onOpened(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },

  clear: () => Notifications.dismissAllNotificationsAsync(),
};

/** Null where the app cannot open them. */
export const openAlertSettings: (() => Promise<void>) | null = () => Linking.openSettings();
