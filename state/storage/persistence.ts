// Reads and writes the device's storage, and reports what happened. It knows nothing of the store.
import { decode, encode } from "./codec";
import {
  backupName,
  changedKeys,
  type Collection,
  isOurs,
  type Key,
  keyNamed,
  locate,
  nameOf,
  valueAt,
  withValue,
} from "./keys";
import { writeOrder, type Write } from "./writeOrder";

import { type Data, EMPTY_DATA } from "@/lib/data";
import { logError, logged } from "@/platform/log";
import type { KeyValueStorage } from "@/platform/types";

/** Why a stored key is not in memory. Nothing is written to it while this lasts. */
export type Fault = "unreadable" | "newer";

/** A key without a status has been read, or was never stored. */
type KeyStatus = "unread" | Fault;

export type ReadResult =
  | { key: Key; fault: Fault }
  /** `previous` is what the key was thought to hold, from which any unsaved change began. */
  | { key: Key; fault: null; value: unknown; previous: unknown; isDamaged: boolean };

export interface WriteResult {
  failed: Key[];
  isFull: boolean;
  /** Damaged keys whose original has no backup copy yet. */
  withoutBackup: Key[];
}

export interface Persistence {
  /** Learns which keys are stored. */
  open: () => Promise<void>;
  /** Ends the work that is under way at its next step. */
  close: () => void;
  /** What the storage is known to hold. */
  onDisk: () => Data;
  unreadKeys: () => Key[];
  statusOf: (key: Key) => KeyStatus | undefined;
  unsavedKeys: (data: Data) => Key[];
  read: (key: Key) => Promise<ReadResult>;
  /** Writes whatever differs from the storage. */
  write: (data: Data) => Promise<WriteResult>;
}

/** The words of browsers, SQLite and iOS for it. */
const FULL = /quota|is full|no space|out of space|enough space/i;

/** `presumed` is what an earlier launch knew of the keys whose changes it could not save. */
export function createPersistence(storage: KeyValueStorage, presumed = EMPTY_DATA): Persistence {
  let onDisk = presumed;
  let isClosed = false;
  let statuses = new Map<Key, KeyStatus>();
  /** The original text of damaged keys, or null once it has been copied to a backup. */
  const damaged = new Map<Key, string | null>();

  const unsavedKeys = (data: Data): Key[] => [
    ...new Set([...changedKeys(onDisk, data), ...damaged.keys()]),
  ];

  function fail(key: Key, fault: Fault): ReadResult {
    statuses.set(key, fault);
    return { key, fault };
  }

  async function read(key: Key): Promise<ReadResult> {
    const text = await storage.getItem(nameOf(key)).catch(logged(`read ${key}`));
    // The store will not hear of this value, so it must not pass for one that the user removed.
    if (isClosed) return { key, fault: "unreadable" };
    // iOS rejects an unreadable value once, and from then on calls it missing.
    const hasVanished = text === null && statuses.get(key) !== "unread";
    if (text === undefined || hasVanished) return fail(key, "unreadable");
    const decoded =
      text === null
        ? { value: valueAt(EMPTY_DATA, key) ?? [], invalidCount: 0 }
        : decode(locate(key).collection, text);
    if (decoded === "newer") return fail(key, "newer");

    const { value, invalidCount } = decoded;
    const previous = valueAt(onDisk, key);
    statuses.delete(key);
    onDisk = withValue(onDisk, key, value);
    if (invalidCount > 0) damaged.set(key, text);
    return { key, fault: null, value, previous, isDamaged: invalidCount > 0 };
  }

  async function backUp(key: Key, text: string): Promise<void> {
    const names = await storage.getAllKeys();
    let copy = 1;
    while (names.includes(backupName(key, copy))) copy += 1;
    await storage.setItem(backupName(key, copy), text);
    damaged.set(key, null);
  }

  async function writeOne({ key, value }: Write): Promise<void> {
    const original = damaged.get(key);
    if (typeof original === "string") await backUp(key, original);
    await storage.setItem(nameOf(key), encode(value));
    damaged.delete(key);
    onDisk = withValue(onDisk, key, value);
  }

  async function write(data: Data): Promise<WriteResult> {
    const failed = new Set<Collection>();
    let isFull = false;
    for (const step of writeOrder(unsavedKeys(data), onDisk, data)) {
      const { key, needs } = step;
      if (isClosed) break;
      if (statuses.has(key) || needs.some((collection) => failed.has(collection))) {
        failed.add(locate(key).collection);
        continue;
      }
      await writeOne(step).catch((cause) => {
        logError(`save ${key}`, cause);
        failed.add(locate(key).collection);
        isFull ||= FULL.test(String(cause));
      });
    }
    const withoutBackup = [...damaged].flatMap(([key, text]) => (text === null ? [] : key));
    return { failed: unsavedKeys(data), isFull, withoutBackup };
  }

  return {
    read,
    write,
    unsavedKeys,
    async open() {
      const stored = (await storage.getAllKeys()).flatMap((name) => keyNamed(name) ?? []);
      const keys = [...stored, ...changedKeys(EMPTY_DATA, presumed)];
      statuses = new Map(keys.map((key) => [key, "unread"]));
    },
    close: () => void (isClosed = true),
    onDisk: () => onDisk,
    unreadKeys: () => [...statuses.keys()],
    statusOf: (key) => statuses.get(key),
  };
}

export async function eraseStorage(storage: KeyValueStorage): Promise<void> {
  // The timer goes first: left behind by a kill, it would record its block again.
  await storage.multiRemove([nameOf("timer")]);
  await storage.multiRemove((await storage.getAllKeys()).filter(isOurs));
}
