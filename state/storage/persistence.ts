// Moves data between the store and the device's storage, so that no failure or kill loses any.
import { createQueue } from "../queue";
import { type Fault, setToast, type Store } from "../store";
import { decode, encode } from "./codec";
import {
  backupName,
  changedKeys,
  inWriteOrder,
  isOurs,
  type Key,
  keyNamed,
  locate,
  nameOf,
  valueAt,
  withValue,
} from "./keys";
import { merge } from "../engine/merge";

import type { KeyValueStorage } from "@/platform/types";

export interface Vault {
  /** Forgets everything, queued work included, and learns which keys are stored. */
  open: () => Promise<void>;
  /** Drops queued reads and writes. */
  close: () => void;
  unreadKeys: () => Key[];
  load: (keys: readonly Key[]) => Promise<void>;
  /** Writes these keys and any that are still unsaved. */
  save: (keys: readonly Key[]) => Promise<void>;
  erase: () => Promise<void>;
}

interface Ledger {
  unread: Set<Key>;
  unsaved: Set<Key>;
  /** The text of damaged keys, until it has been copied to a backup. */
  damaged: Map<Key, string>;
}

const emptyLedger = (): Ledger => ({ unread: new Set(), unsaved: new Set(), damaged: new Map() });

export function createVault(storage: KeyValueStorage, store: Store): Vault {
  const enqueue = createQueue();
  // Replaced on close, which tells work that is under way to stop.
  let current = emptyLedger();

  const close = (): void => {
    current = emptyLedger();
  };

  function setFault(key: Key, fault: Fault): void {
    store.setState(({ faults }) => ({ faults: { ...faults, [key]: fault } }));
  }

  async function read(ledger: Ledger, key: Key): Promise<void> {
    if (!ledger.unread.has(key)) return;
    const text = await storage.getItem(nameOf(key)).catch(() => undefined);
    if (ledger !== current) return;

    const { data, faults, repaired } = store.getState();
    const { [key]: earlierFault, ...otherFaults } = faults;
    // iOS rejects an unreadable value once, and from then on calls it missing.
    if (text === undefined || (text === null && earlierFault)) return setFault(key, "unreadable");
    if (text === null) return void ledger.unread.delete(key);
    const decoded = decode(key, text);
    if (decoded === "newer") return setFault(key, "newer");

    ledger.unread.delete(key);
    const wasChanged = ledger.unsaved.has(key);
    const loaded = (wasChanged ? merge : withValue)(data, key, decoded.value);
    if (wasChanged) changedKeys(data, loaded).forEach((changed) => ledger.unsaved.add(changed));
    if (decoded.isDamaged) {
      ledger.damaged.set(key, text);
      ledger.unsaved.add(key);
    }
    store.setState({
      data: loaded,
      faults: earlierFault ? otherFaults : faults,
      repaired: decoded.isDamaged ? [...repaired, key] : repaired,
    });
  }

  async function backUp(key: Key, text: string): Promise<void> {
    const names = await storage.getAllKeys();
    let copy = 1;
    while (names.includes(backupName(key, copy))) copy += 1;
    await storage.setItem(backupName(key, copy), text);
  }

  async function write(ledger: Ledger, key: Key, value: unknown): Promise<boolean> {
    if (ledger.unread.has(key)) return false;
    try {
      const damaged = ledger.damaged.get(key);
      if (damaged !== undefined) await backUp(key, damaged);
      ledger.damaged.delete(key);
      await storage.setItem(nameOf(key), encode(value));
      return true;
    } catch {
      return false;
    }
  }

  async function flush(ledger: Ledger): Promise<void> {
    for (const key of ledger.unsaved) {
      if (ledger.unread.has(key) && !store.getState().faults[key]) await read(ledger, key);
    }
    // One snapshot for all keys, so that the timer is never written ahead of its blocks.
    const { data } = store.getState();
    const keys = inWriteOrder(ledger.unsaved);
    ledger.unsaved.clear();

    const failed: Key[] = [];
    for (const key of keys) {
      if (ledger !== current) return;
      const mustWait =
        key === "timer" && failed.some((other) => locate(other).collection === "blocks");
      if (mustWait || !(await write(ledger, key, valueAt(data, key)))) failed.push(key);
    }
    failed.forEach((key) => ledger.unsaved.add(key));
    if (ledger === current) setToast(store, "saveFailed", failed.length > 0);
  }

  return {
    close,

    open() {
      close();
      const ledger = current;
      return enqueue(async () => {
        const names = await storage.getAllKeys();
        ledger.unread = new Set(names.flatMap((name) => keyNamed(name) ?? []));
      });
    },

    unreadKeys: () => [...current.unread],

    load(keys) {
      const ledger = current;
      return enqueue(async () => void (await Promise.all(keys.map((key) => read(ledger, key)))));
    },

    save(keys) {
      const ledger = current;
      keys.forEach((key) => ledger.unsaved.add(key));
      return enqueue(() => flush(ledger));
    },

    erase() {
      close();
      return enqueue(async () => {
        // The timer goes first: left behind by a kill, it would record its block again.
        await storage.multiRemove([nameOf("timer")]);
        await storage.multiRemove((await storage.getAllKeys()).filter(isOurs));
      });
    },
  };
}
