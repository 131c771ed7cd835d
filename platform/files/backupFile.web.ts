import type { BackupFiles, PickedFile } from "../types";
import { download } from "./download";

const pickedFile = (file: File): PickedFile => ({
  size: file.size,
  text: () => file.text(),
  release: () => undefined,
});

export const backupFiles: BackupFiles = {
  confirmsSaving: false,

  async save(name, text) {
    download(`${name}.json`, "application/json", text);
    return true;
  },

  pick: () =>
    new Promise((resolve) => {
      // It has no `accept`, so that a renamed file can be picked. Safari needs it in the page.
      const input = document.body.appendChild(document.createElement("input"));
      input.type = "file";
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? pickedFile(file) : null);
      };
      input.click();
    }),
};
