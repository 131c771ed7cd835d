import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage, Unsubscribe } from "./types";

export const storage: KeyValueStorage = AsyncStorage;

/** Calls `listener` as this copy of the app gains or loses the storage. A phone runs one copy. */
export function claimStorage(listener: (owned: boolean) => void): Unsubscribe {
  listener(true);
  return () => undefined;
}
