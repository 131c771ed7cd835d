import type { Key } from "../storage/keys";
import { faultyKeys } from "../store";
import { APP_ID } from "./format";
import { type BackupHost, wholeHistory } from "./wholeHistory";
import { writeBackup } from "./writer";

import { contentsOf } from "@/lib/backup/contents";
import { dayOf, toIso } from "@/lib/calendar";
import { changeSettings } from "@/lib/data";
import type { BackupFiles } from "@/platform/files/backupTypes";
import { logged } from "@/platform/log";

/** `missing` is what could not be read here, and so is not in the file. */
export type BackupResult = { missing: readonly Key[] } | "cancelled" | "failed";

/** Saves the data in memory, so changes that the storage has refused are in the file too. */
export async function saveBackup(
  app: BackupHost,
  files: BackupFiles,
  isAbandoned: () => boolean = () => false,
): Promise<BackupResult> {
  const state = await wholeHistory(app);
  if (!state) return "cancelled";

  const now = Date.now();
  const savedAt = toIso(now);
  const missing = faultyKeys(state.faults);
  const contents = contentsOf(state.data);
  // Settings that were never read are the defaults, which must not pass for the user's.
  const settings = missing.includes("settings") ? null : contents.settings;
  const text = await writeBackup({ ...contents, settings, savedAt, missing }, files.yieldToUi);
  if (isAbandoned()) return "cancelled";

  const name = `${APP_ID}-backup-${dayOf(now)}`;
  const isSaved = await files.save(name, text).catch(logged("save the backup", null));
  if (!isSaved) return isSaved === null ? "failed" : "cancelled";
  // The date says that everything up to then is safe, which a file with gaps does not make true.
  if (missing.length === 0)
    app.engine.dispatch({ change: (data) => changeSettings(data, { lastBackupAt: savedAt }) });
  return { missing };
}
