import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage, Unsubscribe } from "./types";

export const storage: KeyValueStorage = AsyncStorage;

/** The largest backup is half of what Android is allowed, and iOS has no limit. */
export const storageRoom = (): number => Infinity;

/** Takes the storage from any other copy of the app. A phone runs only one. */
export const claimStorage = (): void => undefined;

/** Calls `listener` as this copy of the app loses the storage, or has it back. */
export const watchStorageOwner =
  (_listener: (isOwner: boolean) => void): Unsubscribe =>
  () =>
    undefined;

/** While on, closing the page asks first. A phone does not ask before it ends an app. */
export const confirmBeforeClosing = (_on: boolean): void => undefined;
