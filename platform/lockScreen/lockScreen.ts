// Android: an ongoing notification for each phase, which the system posts, counts down and removes.
import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";

import type { LockScreen, LockScreenCard } from "../types";

import { joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";

const CHANNEL = "lock-screen-v1";
const ID_PREFIX = "lock-screen:";

const idOf = (card: LockScreenCard): string => ID_PREFIX + card.id;

const createChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t("lockScreen.channel"),
    // Quiet by having no sound: many phones keep a lower importance off the lock screen.
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });

/** At once, or at `date`. */
const post = (card: LockScreenCard, date?: number): Promise<string> =>
  Notifications.scheduleNotificationAsync({
    identifier: idOf(card),
    content: {
      title: joinWithDot(card.title, card.work),
      body: card.detail,
      sound: false,
      priority: Notifications.AndroidNotificationPriority.DEFAULT,
      sticky: true,
      autoDismiss: false,
      // The Kotlin in patches/ reads `countsDownTo`.
      data: card.countdown ? { countsDownTo: card.countdown.to } : {},
    },
    trigger: date
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL }
      : { channelId: CHANNEL },
  });

/** Asks the system, which also knows what an earlier process left behind. */
async function removeAllBut(
  current: LockScreenCard | undefined,
  later: readonly LockScreenCard[],
): Promise<void> {
  const isUnwanted = (id: string, wanted: readonly LockScreenCard[]): boolean =>
    id.startsWith(ID_PREFIX) && !wanted.some((card) => idOf(card) === id);

  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  await Promise.all(
    scheduled
      .map(({ identifier }) => identifier)
      .filter((id) => isUnwanted(id, later))
      .map((id) => Notifications.cancelScheduledNotificationAsync(id)),
  );
  const shown = await Notifications.getPresentedNotificationsAsync();
  await Promise.all(
    shown
      .map(({ request }) => request.identifier)
      .filter((id) => isUnwanted(id, current ? [current] : []))
      .map((id) => Notifications.dismissNotificationAsync(id)),
  );
}

export const lockScreen: LockScreen = {
  async show([current, ...later]) {
    // Expo Go lacks the patch, so nothing would remove a card when its phase ends.
    if (isRunningInExpoGo()) return;
    await removeAllBut(current, later);
    if (!current) return;
    await createChannel();
    await Promise.all([post(current), ...later.map((card) => post(card, card.countdown?.from))]);
  },
};
