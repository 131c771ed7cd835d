// Phrases that several screens, the alerts and the export share.
import { format } from "date-fns/format";

import { type Day, hourOf, startOf, twoDigits } from "./calendar";
import type { Deadline } from "./milestone";
import { type ByMonth, findById } from "./months";
import type { Cadence, Task, Work } from "./records";
import type { AlertSound } from "./sounds";
import { isolate } from "./text";

import { t } from "@/locales/i18n";

/** `isolate` users' text before joining it. */
export const joinWithDot = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

/** Minutes never wrap into hours: `5:00`, `90:00`, `180:00`. */
export const countdownText = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;

export function durationText(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t("duration.minutes", { minutes });
  return minutes === 0 ? t("duration.hours", { hours }) : t("duration.both", { hours, minutes });
}

export const lengthsText = ({ focusMin, breakMin }: Cadence): string => `${focusMin}/${breakMin}`;

export const cadenceText = (cadence: Cadence): string =>
  `${isolate(cadence.name)} ${lengthsText(cadence)}`;

export const dayText = (day: Day, pattern = "EEE d MMM yyyy"): string =>
  format(startOf(day), pattern);

/** Writes an `HH:MM` time in the phone's style. */
export type ClockText = (time: string) => string;

export function daysLeftText({ daysLeft, time }: Deadline, timeText: ClockText): string {
  if (daysLeft === 0)
    return time ? t("deadline.todayAt", { time: timeText(time) }) : t("deadline.today");
  return t(daysLeft > 0 ? "deadline.left" : "deadline.overdue", { count: Math.abs(daysLeft) });
}

export const deadlineText = (deadline: Deadline, timeText: ClockText): string =>
  `${isolate(deadline.name)} — ${daysLeftText(deadline, timeText)}`;

export function taskTitle(tasks: ByMonth<Task>, taskId: string | null): string {
  if (taskId === null) return t("tasks.none");
  return findById(tasks, taskId)?.title ?? t("tasks.deleted");
}

/** What a block is for: its task's title, or else its discipline. */
export const workLabel = (tasks: ByMonth<Task>, { taskId, discipline }: Work): string =>
  isolate(findById(tasks, taskId)?.title ?? discipline);

/** An `HH:MM` time in the phone's style. */
export function clockText(time: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = hourOf(time);
  return t(hour < 12 ? "clock.am" : "clock.pm", { time: `${hour % 12 || 12}${time.slice(2)}` });
}

/** As Android's notification settings list it. */
export const channelName = (sound: AlertSound, isLong: boolean): string =>
  joinWithDot(t(`alerts.channels.${sound}`), isLong && t("chime.longRing"));
