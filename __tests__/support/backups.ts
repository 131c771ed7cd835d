// Saves and restores in memory, on the real store.
import { Buffer } from "node:buffer";

import { phone } from "./phone";
import { kill, launch, seed } from "./process";

import { inOrder } from "@/lib/months";
import { readBackup } from "@/state/backup/reader";
import { restoreBackup } from "@/state/backup/restore";
import { saveBackup } from "@/state/backup/save";

const yieldToUi = async () => {};

export function fileOf(content) {
  const bytes = Buffer.from(content);
  return { size: bytes.length, read: async () => new Uint8Array(bytes), release() {} };
}

/** A picker whose user always picks this. */
export const picking = (content) => ({ pick: async () => fileOf(content), yieldToUi });

export const read = (content) => readBackup(fileOf(content), yieldToUi);

export async function backupText(app) {
  let saved;
  await saveBackup(app, { yieldToUi, save: async (_name, text) => !!(saved = text) });
  return saved;
}

export const restore = async (app, content, options = {}) =>
  restoreBackup(app, await read(content), { yieldToUi, ...options });

/** Opens the app on a phone that holds this data and nothing else. */
export async function installWith(data = {}, options?) {
  await kill();
  phone.disk.clear();
  seed(data);
  return launch(options);
}

export const backupOf = async (data) => backupText(await installWith(data));

/** A backup's text after someone has changed its JSON. */
export function edited(text, edit) {
  const json = JSON.parse(text);
  edit(json);
  return JSON.stringify(json);
}

/** The data without what belongs to one phone, and however its months are filed. */
export const portable = ({ blocks, tasks, settings, timer, ...lists }) => ({
  ...lists,
  blocks: inOrder(blocks).flat(),
  tasks: inOrder(tasks).flat(),
  settings: { ...settings, lastBackupAt: null, alertsAsked: null, alertsBannerDismissed: null },
  choice: [timer.cadenceId, timer.taskId, timer.discipline],
});

export const customCadence = (id, name, focusMin = 40, breakMin = 8) => ({
  id,
  name,
  focusMin,
  breakMin,
  builtIn: false,
  createdAt: "2026-01-01T00:00:00.000Z",
});
