import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";

import { MODAL_EXIT_MS } from "../input/modals";
import { logError, logged } from "../log";
import type { BackupFiles } from "../types";

const CANCELLED = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

/** Not the share sheet: it may offer no way to keep a file, and does not say whether one was kept. */
const pickFolder = (): Promise<Directory | null> =>
  Directory.pickDirectoryAsync().catch((cause) => {
    if (CANCELLED.includes(cause?.code)) return null;
    throw cause;
  });

/** Android numbers a second file of one name by itself; iOS refuses it. */
function freeName(folder: Directory, name: string): string {
  let free = `${name}.json`;
  for (let copy = 1; Platform.OS === "ios" && new File(folder, free).exists; copy++)
    free = `${name} (${copy}).json`;
  return free;
}

function discard(file: File): void {
  try {
    file.delete();
  } catch (cause) {
    logError("delete a file", cause);
  }
}

export const backupFiles: BackupFiles = {
  confirmsSaving: true,

  async save(name, text) {
    const folder = await pickFolder();
    if (!folder) return false;
    const file = folder.createFile(freeName(folder, name), "application/json");
    try {
      file.write(text);
    } catch (cause) {
      // Half a file would pass for a backup until the day that it is needed.
      discard(file);
      throw cause;
    }
    return true;
  },

  async pick() {
    // Any type, as cloud folders mislabel JSON. Android would copy the file on its UI thread.
    const isCopy = Platform.OS === "ios";
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: isCopy });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    const size = assets[0].size ?? file.size;
    // Without a copy it is the user's own file, which must never be deleted.
    if (!isCopy) return { size, text: () => file.text(), release: () => undefined };
    await new Promise((resolve) => setTimeout(resolve, MODAL_EXIT_MS));
    // iOS rejects what is not text.
    return {
      size,
      text: () => file.text().catch(logged("read the file", null)),
      release: () => discard(file),
    };
  },
};
