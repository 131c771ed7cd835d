// Stands in for expo-file-system and expo-document-picker, and for the user in their dialogs.
import { Buffer, isUtf8 } from "node:buffer";

import { Platform } from "react-native";

import { emit, phone } from "./phone";

const isAndroid = Platform.OS === "android";
const FOLDER = isAndroid ? "content://documents/tree/Documents" : "file:///iCloud/Documents";
const CACHE = "file:///cache/DocumentPicker";

const fresh = () => ({
  /** Bytes by URI. */
  stored: new Map(),
  /** What the user does in the next dialog: null cancels, and a promise keeps it open. */
  folderAnswer: true,
  fileAnswer: null,
  dialogsShown: 0,
  isDialogOpen: false,
  isFolderFull: false,
  reads: 0,
});

export const files = fresh();

export const resetFiles = () => Object.assign(files, fresh());

const filesIn = (folder) =>
  Object.fromEntries(
    [...files.stored]
      .filter(([uri]) => uri.startsWith(folder))
      .map(([uri, bytes]) => [uri.slice(folder.length + 1), bytes.toString()]),
  );

export const savedFiles = () => filesIn(FOLDER);
export const ownFiles = () => filesIn("content://cloud");
export const cachedFiles = () => filesIn(CACHE);

const coded = (code) => Object.assign(new Error(code), { code });

function setAppState(state) {
  phone.appState = state;
  emit("appState", state);
}

/** On Android a picker is another app. An answer that is an error is the picker failing. */
async function showDialog(answer) {
  if (files.isDialogOpen) throw coded("ERR_PICKING_IN_PROGRESS");
  files.isDialogOpen = true;
  files.dialogsShown += 1;
  if (isAndroid) setAppState("background");
  const given = await answer;
  files.isDialogOpen = false;
  if (isAndroid) setAppState("active");
  if (given instanceof Error) throw given;
  return given;
}

class File {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
    if (parts.length > 1 && this.uri.startsWith("content:"))
      throw new Error("A document's URI cannot be made by joining");
  }

  get exists() {
    return files.stored.has(this.uri);
  }

  get size() {
    return files.stored.get(this.uri)?.length ?? null;
  }

  /** Android replaces a byte that is not UTF-8, and iOS rejects the file. */
  async text() {
    if (!this.exists) throw coded("ERR_FILE_NOT_FOUND");
    files.reads += 1;
    const bytes = files.stored.get(this.uri);
    if (!isAndroid && !isUtf8(bytes)) throw new Error("The text encoding could not be determined");
    return bytes.toString();
  }

  write(text) {
    const bytes = Buffer.from(text);
    files.stored.set(this.uri, files.isFolderFull ? bytes.subarray(0, 50) : bytes);
    if (files.isFolderFull) throw new Error("ENOSPC (No space left on device)");
  }

  delete() {
    if (!files.stored.delete(this.uri)) throw coded("ERR_UNABLE_TO_DELETE");
  }
}

class Directory {
  uri = FOLDER;

  static async pickDirectoryAsync() {
    if (await showDialog(files.folderAnswer)) return new Directory();
    throw coded(isAndroid ? "ERR_PICKER_CANCELLED" : "ERR_FILE_PICKING_CANCELLED");
  }

  createFile(name, mimeType) {
    if (/[/\\]/.test(name)) throw coded("ERR_UNABLE_TO_CREATE");
    // Android adds the type's extension to a name that lacks it, and calls no type plain text.
    const full = isAndroid && mimeType !== "application/json" ? `${name}.txt` : name;
    let uri = `${FOLDER}/${full}`;
    for (let copy = 1; files.stored.has(uri); copy++) {
      if (!isAndroid) throw coded("ERR_FILE_ALREADY_EXISTS");
      uri = `${FOLDER}/${full.replace(/\.\w+$/, ` (${copy})$&`)}`;
    }
    files.stored.set(uri, Buffer.alloc(0));
    return new File(uri);
  }
}

export const fileSystem = { File, Directory };

/** Every file comes from a cloud folder, which mislabels it and does not know its size. */
export const documentPicker = {
  async getDocumentAsync({ type = "*/*", copyToCacheDirectory = true } = {}) {
    const content = await showDialog(type === "*/*" ? files.fileAnswer : null);
    if (content === null) return { canceled: true, assets: null };
    const uri = `${copyToCacheDirectory ? CACHE : "content://cloud"}/${files.dialogsShown}`;
    files.stored.set(uri, Buffer.from(content));
    const mimeType = "application/octet-stream";
    return { canceled: false, assets: [{ uri, name: "Untitled", mimeType, lastModified: 0 }] };
  },
};
