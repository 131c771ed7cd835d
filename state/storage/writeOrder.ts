// The writes that bring the storage up to the data, in an order that a kill cannot spoil.
import {
  type Collection,
  inWriteOrder,
  type Key,
  listAt,
  locate,
  valueAt,
  WRITE_ORDER,
} from "./keys";

import type { Data } from "@/lib/data";
import { tally } from "@/lib/history";
import { byId, type Identified, indexById } from "@/lib/lists";
import { findById, type MonthlyRecord } from "@/lib/months";

export interface Write {
  key: Key;
  value: unknown;
  /** It is skipped unless every earlier write to these collections has succeeded. */
  needs: readonly Collection[];
}

/** The records that are stored under `key` and now belong in another month. */
function movingOut(key: Key, onDisk: Data, data: Data): Identified[] {
  const { collection, month } = locate(key);
  if (month === null) return [];
  const staying = indexById(listAt(data, key));
  return listAt(onDisk, key)
    .filter(({ id }) => !staying.has(id))
    .flatMap(({ id }) => findById<MonthlyRecord>(data[collection], id) ?? []);
}

const dropsRecord = (key: Key, onDisk: Data, data: Data): boolean =>
  listAt(onDisk, key).some(({ id }) => !byId(listAt(data, key), id));

/** A disowned block goes after the timer has ended its chain, so that no kill lets that run on. */
const onlyLosesBlocks = (key: Key, onDisk: Data, data: Data): boolean =>
  locate(key).collection === "blocks" &&
  listAt(data, key).length < listAt(onDisk, key).length &&
  listAt(data, key).every((block) => byId(listAt(onDisk, key), block.id) === block);

/** Nothing is written ahead of the change that it follows from. */
function prerequisitesOf(key: Key, onDisk: Data, data: Data): readonly Collection[] {
  const { collection } = locate(key);
  if (collection === "timer") return ["blocks"];
  if (collection === "tasks") return ["projects"];
  return collection === "drafts" && dropsRecord(key, onDisk, data) ? WRITE_ORDER : [];
}

/**
 * A record that moves is first changed where it is, then written to its new month, and only then
 * taken from the old one. So it is always stored, and `refile` drops a second copy.
 */
export function writeOrder(keys: readonly Key[], onDisk: Data, data: Data): Write[] {
  const [inPlace, writes, removals]: [Write[], Write[], Write[]] = [[], [], []];
  const collections = new Map<Collection, number>();
  for (const key of keys) tally(collections, locate(key).collection, 1);
  const changesMonths = (key: Key): boolean => collections.get(locate(key).collection) !== 1;
  for (const key of inWriteOrder(keys)) {
    const value = valueAt(data, key);
    const moving = changesMonths(key) ? movingOut(key, onDisk, data) : [];
    if (moving.length === 0) {
      (onlyLosesBlocks(key, onDisk, data) ? removals : writes).push({
        key,
        value,
        needs: prerequisitesOf(key, onDisk, data),
      });
    } else {
      inPlace.push({ key, value: [...listAt(data, key), ...moving], needs: [] });
      removals.push({ key, value, needs: [locate(key).collection] });
    }
  }
  return [...inPlace, ...writes, ...removals];
}
