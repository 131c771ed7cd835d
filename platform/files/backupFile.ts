import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";

import { MODAL_EXIT_MS } from "../input/modals";
import { logError } from "../log";
import type { BackupFiles } from "./backupTypes";

const CANCELLED = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

const FRAME_MS = 16;
let lastYield = 0;

const pause = (duration: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, duration));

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
    // Any type, as cloud folders mislabel JSON. Copying also makes them download the file.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    if (Platform.OS === "ios") await pause(MODAL_EXIT_MS);
    const copy = new File(assets[0].uri);
    return { size: copy.size, read: () => copy.bytes(), release: () => discard(copy) };
  },

  async yieldToUi() {
    // A timeout waits for the next frame, so one for every small slice would add up.
    if (Math.abs(Date.now() - lastYield) < FRAME_MS) return;
    await pause(0);
    lastYield = Date.now();
  },
};
