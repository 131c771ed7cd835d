export interface PickedFile {
  /** In bytes. */
  size: number;
  read: () => Promise<Uint8Array>;
  /** Removes any copy that picking has made. */
  release: () => void;
}

/** All that saving and restoring need from a phone or a browser. */
export interface BackupFiles {
  /** A phone writes the file itself. A browser starts a download, and never learns how it ends. */
  confirmsSaving: boolean;
  /** Saves `name`.json where the user says. Resolves to false if they cancel. */
  save: (name: string, text: string) => Promise<boolean>;
  /** Resolves to null if the user cancels. */
  pick: () => Promise<PickedFile | null>;
  /** Called between slices of long work, so that ticks and taps get their turn. */
  yieldToUi: () => Promise<void>;
}
