// What the writer and the reader of a backup file agree on.
import type { Key } from "../storage/keys";

import type { BackupContents } from "@/lib/backup/contents";

/** The value of a backup's `app`, and the start of its file's name. */
export const APP_ID = "game-dev-focus-timer";

/** How every file that the app writes begins. */
export const OPENING = `{\n  "app": "${APP_ID}"`;

export const MOST_MEGABYTES = 64;

export interface Backup extends BackupContents {
  savedAt: string;
  /** What the app that saved it could not read. */
  missing: readonly Key[];
}

export type YieldToUi = () => Promise<void>;
