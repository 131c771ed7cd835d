// Runs reads and writes one after another, and applies their results to the store.
import { createQueue } from "../queue";
import { changedKeys, type Key, valueAt, withValue } from "../storage/keys";
import {
  createPersistence,
  eraseStorage,
  type Persistence,
  type ReadResult,
  type WriteResult,
} from "../storage/persistence";
import { setToast, type Store, type StoreState } from "../store";
import { endReplacedTimer, merge } from "./merge";

import { type Data, EMPTY_DATA } from "@/lib/data";
import type { Device } from "@/platform/types";

export type Commit = (data: Data, alongside?: Partial<StoreState>) => void;

export interface StorageSync {
  /** Starts afresh from the storage. Changes that were never saved are kept, to be merged in. */
  open: () => Promise<void>;
  /** Drops queued reads and writes. */
  close: () => void;
  unreadKeys: () => Key[];
  isRead: (key: Key) => boolean;
  load: (keys: readonly Key[]) => Promise<void>;
  /** Writes all that is unsaved. Resolves to null if the storage was closed meanwhile. */
  save: () => Promise<WriteResult | null>;
  /** Empties the data at once, and then the storage. */
  erase: () => Promise<void>;
}

const pick = (data: Data, keys: readonly Key[]): Data =>
  keys.reduce((picked, key) => {
    const value = valueAt(data, key);
    return value === undefined ? picked : withValue(picked, key, value);
  }, EMPTY_DATA);

export function createStorageSync(device: Device, store: Store, commit: Commit): StorageSync {
  const enqueue = createQueue();
  let latest = createPersistence(device.storage);
  let isOpen = false;
  /** Until the keys are listed, an empty collection may only look empty. */
  let isListed = false;

  const isCurrent = (persistence: Persistence): boolean => isOpen && persistence === latest;

  function close(): void {
    latest.close();
    isOpen = false;
  }

  function restart(presumed: Data): Persistence {
    close();
    isOpen = true;
    return (latest = createPersistence(device.storage, presumed));
  }

  function applyRead(result: ReadResult): void {
    const { data, faults, repaired, withoutBackup } = store.getState();
    const { key } = result;
    if (result.fault) return store.setState({ faults: { ...faults, [key]: result.fault } });
    const { [key]: earlierFault, ...otherFaults } = faults;
    const merged = merge(data, key, result.value, result.previous);
    commit(latest.statusOf("timer") ? merged : endReplacedTimer(merged), {
      ...(earlierFault && { faults: otherFaults }),
      ...(result.isDamaged && {
        repaired: [...repaired, key],
        withoutBackup: [...withoutBackup, key],
      }),
    });
  }

  function applyWrite({ failed, isFull, withoutBackup }: WriteResult): void {
    const hasFailed = failed.length > 0;
    setToast(store, "storageFull", hasFailed && isFull);
    setToast(store, "saveFailed", hasFailed && !isFull);
    device.confirmBeforeClosing(hasFailed);
    if (withoutBackup.length !== store.getState().withoutBackup.length)
      store.setState({ withoutBackup });
  }

  async function read(persistence: Persistence, key: Key): Promise<void> {
    if (!isCurrent(persistence) || !persistence.statusOf(key)) return;
    const result = await persistence.read(key);
    if (isCurrent(persistence)) applyRead(result);
  }

  async function write(persistence: Persistence): Promise<WriteResult | null> {
    // No key is written before it has been read, and reading one can change another.
    const nextUnread = (): Key | undefined =>
      persistence
        .unsavedKeys(store.getState().data)
        .find((key) => persistence.statusOf(key) === "unread");
    for (let key = nextUnread(); key && isCurrent(persistence); key = nextUnread())
      await read(persistence, key);
    if (!isCurrent(persistence)) return null;

    const result = await persistence.write(store.getState().data);
    if (!isCurrent(persistence)) return null;
    applyWrite(result);
    return result;
  }

  return {
    close,
    unreadKeys: () => latest.unreadKeys(),
    isRead: (key) => isListed && !latest.statusOf(key),

    async open() {
      const { data } = store.getState();
      const onDisk = latest.onDisk();
      const unsaved = changedKeys(onDisk, data);
      const persistence = restart(pick(onDisk, unsaved));
      isListed = false;
      commit(pick(data, unsaved));
      await enqueue(persistence.open);
      if (persistence === latest) isListed = true;
    },

    load(keys) {
      const persistence = latest;
      return enqueue(
        async () => void (await Promise.all(keys.map((key) => read(persistence, key)))),
      );
    },

    save() {
      const persistence = latest;
      return enqueue(() => write(persistence));
    },

    erase() {
      restart(EMPTY_DATA);
      isListed = true;
      commit(EMPTY_DATA);
      device.confirmBeforeClosing(false);
      return enqueue(() => eraseStorage(device.storage));
    },
  };
}
