// A backup as JSON with one record to a line, which a person can read and search.
import type { Key } from "../storage/keys";
import { SCHEMA_VERSION } from "../storage/migrations";

import type { BackupContents } from "@/lib/backup/contents";
import { inOrder } from "@/lib/months";

/** The value of a backup's `app`, and the start of its file's name. */
export const APP_ID = "game-dev-focus-timer";

/** How every file that the app writes begins. */
export const OPENING = `{\n  "app": "${APP_ID}"`;

export const MOST_MEGABYTES = 64;

/** Far more than a lifetime's work, and few enough to read without a long wait. */
export const MOST_RECORDS = {
  blocks: 200_000,
  tasks: 50_000,
  projects: 1000,
  cadences: 1000,
  drafts: 10_000,
} as const;

export interface Backup extends BackupContents {
  /** What the app that saved it could not read. */
  missing: readonly Key[];
}

const listText = (records: readonly unknown[]): string =>
  records.length === 0
    ? "[]"
    : `[\n    ${records.map((record) => JSON.stringify(record)).join(",\n    ")}\n  ]`;

export function writeBackup(backup: Backup): string {
  const { savedAt, missing, settings, choice, cadences, projects, drafts } = backup;
  const header = { schemaVersion: SCHEMA_VERSION, savedAt, missing, settings, choice };
  const lists = {
    cadences,
    projects,
    drafts,
    tasks: inOrder(backup.tasks).flat(),
    blocks: inOrder(backup.blocks).flat(),
  };
  const fields = [
    ...Object.entries(header).map(([name, value]) => [name, JSON.stringify(value)]),
    ...Object.entries(lists).map(([name, records]) => [name, listText(records)]),
  ];
  return [OPENING, ...fields.map(([name, text]) => `,\n  "${name}": ${text}`), "\n}\n"].join("");
}
