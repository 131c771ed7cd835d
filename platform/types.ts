import type { Tone } from "@/lib/records";

export type Permission = "granted" | "denied" | "undetermined";

export interface AlertMessage {
  /** Scheduling an id again replaces the pending alert. */
  id: string;
  title: string;
  body: string;
}

export interface AlertScheduler {
  /** Resolves to the alert's id, or to null when notifications are not allowed. */
  schedule: (phaseEndsAt: number, tone: Tone, message: AlertMessage) => Promise<string | null>;
  cancel: (id: string) => Promise<void>;
  permissionStatus: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
}

export type Unsubscribe = () => void;

/** What becomes of alerts once they are due. */
export interface AlertTray {
  /** Asks `shouldShow` about each alert that falls due while the app's code is running. */
  onDue: (shouldShow: (id: string) => boolean) => void;
  onOpened: (listener: () => void) => Unsubscribe;
  clear: () => Promise<void>;
}

export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface Bell {
  play: (tone: Tone, volume: number) => Promise<void>;
  /** For leaving the app: expo-audio would play the rest of a cut-off bell on return. */
  silence: () => void;
  vibrate: () => void;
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
  bell: Bell;
  presence: Presence;
  uses24HourClock: () => boolean;
  confirmBeforeClosing: (on: boolean) => void;
  keepAwake: (on: boolean) => Promise<void>;
}
