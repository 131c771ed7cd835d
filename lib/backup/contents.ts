// What a backup holds, whatever the file that carries it.
import type { Data } from "../data";
import type { Settings } from "../records";
import { type Choice, choiceOf } from "../timer/state";

/** These describe one phone, so they are neither saved nor replaced. */
const DEVICE_SETTINGS = [
  "alertsAsked",
  "alertsBannerDismissed",
  "putOffTaskId",
  "lastBackupAt",
  "deletedProjectIds",
  "timerReplacedAt",
] as const;
type DeviceSetting = (typeof DEVICE_SETTINGS)[number];

export type PortableSettings = Omit<Settings, DeviceSetting>;

export interface BackupContents extends Omit<Data, "settings" | "timer"> {
  savedAt: string;
  /** Null if the file's could not be read. */
  settings: PortableSettings | null;
  /** Of the timer, only what is picked for the next block. */
  choice: Choice | null;
}

export const RECORD_KINDS = ["blocks", "tasks", "projects", "cadences"] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const portableSettings = (settings: Settings): PortableSettings =>
  Object.fromEntries(
    Object.entries(settings).filter(([name]) => !DEVICE_SETTINGS.includes(name as DeviceSetting)),
  ) as PortableSettings;

export const contentsOf = (
  { settings, timer, ...records }: Data,
  savedAt: string,
): BackupContents => ({
  ...records,
  savedAt,
  settings: portableSettings(settings),
  choice: choiceOf(timer),
});
