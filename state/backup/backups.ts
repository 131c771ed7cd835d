// Saving a backup, and restoring one.
import { withinCapacity } from "../commands/runner";
import type { Engine } from "../engine/engine";
import type { Lifecycle } from "../lifecycle/lifecycle";
import { changedKeys, type Key, locate } from "../storage/keys";
import { faultyKeys, setToast, type Store, type StoreState } from "../store";
import { APP_ID, writeBackup } from "./format";
import { type FileProblem, type ReadBackup, readBackup } from "./reader";

import type { Side } from "@/lib/backup/comparison";
import { contentsOf } from "@/lib/backup/contents";
import { type Preview, restore, withRestoreClosed } from "@/lib/backup/restore";
import { dayOf, toIso } from "@/lib/calendar";
import { changeSettings, type Data } from "@/lib/data";
import { logged } from "@/platform/log";
import type { Device } from "@/platform/types";

/** `missing` is what could not be read here, and so is not in the file. */
export type BackupResult = { missing: readonly Key[] } | "cancelled" | "failed";

export type RestoreProblem = FileProblem | "projectsUnread" | "full" | "notReady";

export interface OpenedBackup extends Omit<Preview, "overlapping"> {
  overlapping: Record<Side, Preview["overlapping"]>;
  backup: ReadBackup;
  /** The file has records for these, but what they hold here is unknown, so they are left alone. */
  unreadHere: Key[];
  hasNews: boolean;
}

export interface Backups {
  /** Saves the data in memory, so changes that the storage has refused are in the file too. */
  save: (isAbandoned?: () => boolean) => Promise<BackupResult>;
  /** Asks for a file, and works out what restoring it would do. Null if the user cancels. */
  open: () => Promise<OpenedBackup | RestoreProblem | null>;
  restore: (backup: ReadBackup, side: Side) => Promise<RestoreProblem | null>;
}

function without(backup: ReadBackup, key: Key): ReadBackup {
  const { collection, month } = locate(key);
  if (month !== null) return { ...backup, [collection]: { ...backup[collection], [month]: [] } };
  if (collection === "timer") return { ...backup, choice: null };
  return { ...backup, [collection]: collection === "settings" ? null : [] };
}

export function createBackups(
  device: Device,
  store: Store,
  engine: Engine,
  lifecycle: Lifecycle,
): Backups {
  /** Waits until every stored month has been tried. Null if the app has stopped running here. */
  async function wholeHistory(): Promise<StoreState | null> {
    if (!store.getState().historyLoaded) await lifecycle.loadHistory();
    const state = store.getState();
    return state.status === "ready" && state.historyLoaded ? state : null;
  }

  const restored = (data: Data, backup: ReadBackup, side: Side): ReturnType<typeof restore> =>
    restore(data, backup, side, device.storageRoom(), Date.now());

  return {
    async save(isAbandoned) {
      const state = await wholeHistory();
      if (!state || isAbandoned?.()) return "cancelled";
      const now = Date.now();
      const savedAt = toIso(now);
      const missing = faultyKeys(state.faults);
      const contents = contentsOf(state.data, savedAt);
      // Settings that were never read are the defaults, which must not pass for the user's.
      const settings = missing.includes("settings") ? null : contents.settings;
      const text = writeBackup({ ...contents, settings, missing });

      const name = `${APP_ID}-backup-${dayOf(now)}`;
      const isSaved = await device.files.save(name, text).catch(logged("save the backup", null));
      if (!isSaved) return isSaved === null ? "failed" : "cancelled";
      // The date says that everything up to then is safe, which a file with gaps does not make true.
      if (missing.length === 0)
        engine.dispatch({ change: (data) => changeSettings(data, { lastBackupAt: savedAt }) });
      return { missing };
    },

    async open() {
      const file = await device.files.pick().catch(logged("pick a file", "unopened" as const));
      if (file === null) return file;
      setToast(store, "restored", false);
      if (file === "unopened") return file;
      const read = await readBackup(file).finally(file.release);
      if (typeof read === "string") return read;
      const state = await wholeHistory();
      if (!state) return null;
      // Without them, no project of the file could be told from one that is here.
      if (state.faults.projects) return "projectsUnread";
      const unreadHere = faultyKeys(state.faults);
      const backup = unreadHere.reduce(without, read);
      const { data, preview } = restored(state.data, backup, "mine");
      const ifFileWins =
        preview.tallies.blocks.different > 0
          ? restored(state.data, backup, "file").preview
          : preview;
      const differs = Object.values(preview.tallies).some(({ different }) => different > 0);
      return {
        ...preview,
        overlapping: { mine: preview.overlapping, file: ifFileWins.overlapping },
        backup,
        unreadHere,
        hasNews: differs || changedKeys(state.data, data).length > 0,
      };
    },

    async restore(backup, side) {
      const error = engine.dispatch({
        change: withinCapacity((data) => restored(data, backup, side).data),
      });
      if (error) return error === "full" ? error : "notReady";
      const result = await engine.storage.save();
      const isStored = result?.failed.length === 0;
      if (isStored) engine.dispatch({ change: (data) => withRestoreClosed(data, backup) });
      await engine.storage.save();
      setToast(store, "restored", isStored);
      return null;
    },
  };
}
