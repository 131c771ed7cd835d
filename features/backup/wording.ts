import { keyText } from "@/features/shell/storageWording";
import { dayOf, timeOf } from "@/lib/calendar";
import { dayText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { backupFiles } from "@/platform/files/backupFile";
import { useClockText } from "@/state/AppProvider";
import type { Key } from "@/state/storage/keys";

/** Picks the wording that claims no more than the app knows. */
export const SAVED_AS = backupFiles.confirmsSaving ? "file" : "download";

/** Every one by name: the user may have no other record of what a file lacks. */
export const allKeysText = (keys: readonly Key[]): string => keys.map(keyText).join(", ");

export function useInstantText(): (instant: string) => string {
  const clockText = useClockText();
  return (instant) =>
    t("backup.dateAndTime", {
      day: dayText(dayOf(Date.parse(instant))),
      time: clockText(timeOf(instant)),
    });
}
