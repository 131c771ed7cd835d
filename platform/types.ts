import type { Tone } from "@/lib/records";

export type Permission = "granted" | "denied" | "undetermined";

export interface AlertMessage {
  /** Scheduling an id again replaces the pending alert. */
  id: string;
  title: string;
  body: string;
  /** The chime's volume. A browser plays it; a phone rings at its own, or at 0 only vibrates. */
  volume: number;
  isLong: boolean;
  /** Gives the alert a "Start next block" button, for the block after the one with this id. */
  startsAfter?: string;
}

export interface AlertScheduler {
  /** Resolves to the alert's id, or to null when notifications are not allowed. */
  schedule: (phaseEndsAt: number, tone: Tone, message: AlertMessage) => Promise<string | null>;
  cancel: (id: string) => Promise<void>;
  permissionStatus: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
}

export type Unsubscribe = () => void;

/** What a user can turn off while notifications stay allowed. */
export type MutedSetting = "channel" | "sounds";

/** "quiet" is for an alert at volume 0, for which the app has asked for a vibration already. */
export type Presentation = "ring" | "quiet" | "hidden";

/** What becomes of alerts once they are due. */
export interface AlertTray {
  /** Asks `present` about each alert that falls due while the app's code is running. */
  onDue: (present: (id: string) => Presentation) => void;
  onOpened: (listener: () => void) => Unsubscribe;
  /** The `startsAfter` of an alert whose button was pressed. It is given only once. */
  takeStartRequest: () => string | null;
  /** What would keep an alert with this chime from being noticed. */
  mutedSetting: (tone: Tone, volume: number, isLong: boolean) => Promise<MutedSetting | null>;
  clear: () => Promise<void>;
}

export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface Bell {
  /** Rejects if the sound fails, which a phone may report only after it has begun. */
  play: (tone: Tone, volume: number, isLong: boolean) => Promise<void>;
  /** Whether the chime is turned down where an alert is not. Null if that cannot be known. */
  isMuted: () => Promise<boolean | null>;
  /** Ends a long ring. On leaving, expo-audio would play the rest of a cut-off bell on return. */
  silence: () => void;
  vibrate: (isLong: boolean) => void;
}

/** One phase, as the lock screen shows it. */
export interface LockScreenCard {
  /** A phase keeps its id from when it is planned until it ends. */
  id: string;
  phase: "focus" | "break" | "paused";
  /** True also once the phase is over, as "Focus until 10:30" is. */
  title: string;
  work: string;
  detail: string;
  /** Null while paused. */
  countdown: { from: number; to: number } | null;
}

export interface LockScreen {
  /** Shows the first card now, and each of the others when its turn comes. None clears it. */
  show: (cards: readonly LockScreenCard[]) => Promise<void>;
}

export interface PickedFile {
  /** In bytes. */
  size: number;
  /** Null if the system finds that it is no text. */
  text: () => Promise<string | null>;
  /** Removes any copy that picking has made. */
  release: () => void;
}

export interface BackupFiles {
  /** A phone writes the file itself. A browser starts a download, and never learns how it ends. */
  confirmsSaving: boolean;
  /** Saves `name`.json where the user says. Resolves to false if they cancel. */
  save: (name: string, text: string) => Promise<boolean>;
  /** Resolves to null if the user cancels. */
  pick: () => Promise<PickedFile | null>;
}

export interface Presence {
  isInFront: () => boolean;
  onChange: (listener: () => void) => Unsubscribe;
}

/** All that the store needs from a phone or a browser. */
export interface Device {
  alerts: AlertScheduler;
  tray: AlertTray;
  storage: KeyValueStorage;
  /** How many more characters the storage holds. */
  storageRoom: () => number;
  files: BackupFiles;
  bell: Bell;
  lockScreen: LockScreen;
  presence: Presence;
  uses24HourClock: () => boolean;
  confirmBeforeClosing: (on: boolean) => void;
  keepAwake: (on: boolean) => Promise<void>;
}
