// Tabs share one storage, so only one may use it: the newest, until it closes.
import AsyncStorage from "@react-native-async-storage/async-storage";

import { logError } from "./log";
import { nextTask } from "./nextTask";
import type { KeyValueStorage, Unsubscribe } from "./types";

const OWNER_KEY = "focus-timer-tab";
// As long as a real token, so that replacing one with the other fits into a full storage.
const NOBODY = "0.000000000000";

let token: string | null = null;

function setOwner(owner: string): void {
  try {
    localStorage.setItem(OWNER_KEY, owner);
  } catch (cause) {
    // The storage is full. The app still opens, and its first save will say so.
    logError("claim the storage", cause);
  }
  token = localStorage.getItem(OWNER_KEY);
}

const isOwner = (): boolean => [token, null].includes(localStorage.getItem(OWNER_KEY));

/** Checked at each write too, because a sleeping tab hears late that it has been replaced. */
function requireOwnership(): void {
  if (!isOwner()) throw new Error("Another tab owns the storage");
}

export const storage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),

  async getItem(key) {
    // localStorage answers at once; without this, loading the history would freeze the dial.
    await nextTask();
    return AsyncStorage.getItem(key);
  },

  async setItem(key, value) {
    requireOwnership();
    await AsyncStorage.setItem(key, value);
  },

  async multiRemove(keys) {
    requireOwnership();
    await AsyncStorage.multiRemove(keys);
  },
};

/** What browsers allow an origin, in characters. */
const QUOTA = 5 * 1024 * 1024;

export const storageRoom = (): number =>
  Object.entries(localStorage).reduce(
    (room, [key, value]) => room - key.length - value.length,
    QUOTA,
  );

export const claimStorage = (): void => setOwner(Math.random().toFixed(12));

export function watchStorageOwner(listener: (isOwner: boolean) => void): Unsubscribe {
  const claim = (): void => {
    claimStorage();
    listener(true);
  };
  const followOwner = (): void => {
    if (localStorage.getItem(OWNER_KEY) === NOBODY) claim();
    else if (!isOwner()) listener(false);
  };

  const listening = new AbortController();
  const { signal } = listening;
  addEventListener("storage", ({ key }) => key === OWNER_KEY && followOwner(), { signal });
  addEventListener("pageshow", ({ persisted }) => persisted && claim(), { signal });
  addEventListener("pagehide", () => isOwner() && setOwner(NOBODY), { signal });
  return () => listening.abort();
}

const askBeforeUnload = (event: Event): void => event.preventDefault();

export const confirmBeforeClosing = (on: boolean): void =>
  (on ? addEventListener : removeEventListener)("beforeunload", askBeforeUnload);
