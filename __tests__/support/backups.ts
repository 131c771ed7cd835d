// Saves and restores in memory, on the real store.
import { Buffer } from "node:buffer";

import { phone } from "./phone";
import { kill, launch, seed } from "./process";

import { inOrder } from "@/lib/months";
import { device } from "@/platform/device";
import { readBackup } from "@/state/backup/reader";

export function fileOf(content) {
  const bytes = Buffer.from(content);
  return { size: bytes.length, text: async () => bytes.toString(), release() {} };
}

export const read = (content) => readBackup(fileOf(content));

export async function backupText(app) {
  let saved;
  jest.spyOn(device.files, "save").mockImplementationOnce(async (_name, text) => !!(saved = text));
  await app.backups.save();
  return saved;
}

export function preview(app, content) {
  jest.spyOn(device.files, "pick").mockResolvedValueOnce(fileOf(content));
  return app.backups.open();
}

/** Restores as a user would, and gives what the preview showed. */
export async function restore(app, content, side = "mine") {
  const opened = await preview(app, content);
  await app.backups.restore(opened.backup, side);
  return opened;
}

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
