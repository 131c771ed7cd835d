// iOS: one Live Activity. It counts down with the app dead, but only the app can update or end it.
import { requireOptionalNativeModule } from "expo";
import type { LiveActivityFactory } from "expo-widgets";

import { type ActivityCard, type ActivityProps, activityLayout } from "./liveActivity";
import type { LockScreen, LockScreenCard } from "../types";

import palette from "@/constants/palette.json";
import { t } from "@/locales/i18n";

const LOOKS = {
  focus: { color: palette.accent, symbol: "timer" },
  break: { color: palette.break, symbol: "cup.and.saucer.fill" },
  paused: { color: palette.quiet, symbol: "pause.fill" },
  over: { color: palette.quiet, symbol: "checkmark" },
} as const;

let factory: LiveActivityFactory<ActivityProps> | undefined;

function createFactory(): LiveActivityFactory<ActivityProps> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const library: typeof import("expo-widgets") = require("expo-widgets");
  return library.createLiveActivity("Timer", activityLayout);
}

const activityCard = ({ phase, title, work, detail, countdown }: LockScreenCard): ActivityCard => ({
  ...LOOKS[phase],
  title,
  work,
  detail,
  ...(countdown && { countdown }),
});

const propsOf = (current: LockScreenCard, next: LockScreenCard | undefined): ActivityProps => ({
  current: activityCard(current),
  next: next
    ? activityCard(next)
    : { ...LOOKS.over, title: t("lockScreen.over"), work: current.work, detail: "" },
  colors: { ground: palette.ground, text: palette.text, quiet: palette.soft },
});

export const lockScreen: LockScreen = {
  async show([current, next]) {
    // Expo Go lacks it, and loading the library without it is fatal, whatever catches it.
    if (!requireOptionalNativeModule("ExpoWidgets")) return;
    factory ??= createFactory();
    const running = factory.getInstances();
    const kept = current && running[0];
    await Promise.all(running.filter((one) => one !== kept).map((one) => one.end("immediate")));
    if (!current) return;

    const props = propsOf(current, next);
    // Going stale is the one redraw that the system makes by itself.
    const staleDate = current.countdown ? new Date(current.countdown.to) : undefined;
    if (kept) await kept.update(props, staleDate);
    else factory.start(props, undefined, staleDate);
  },
};
