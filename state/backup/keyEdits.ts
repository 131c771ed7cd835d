// Changes to one storage key that either reach the storage or are taken back.
import type { BackupHost } from "./wholeHistory";
import { withinCapacity } from "../commands/runner";
import { type Key, listAt, locate, valueAt, withValue } from "../storage/keys";

import type { Data } from "@/lib/data";
import { byId, type Identified, oldestFirst } from "@/lib/lists";

/** "tooLarge" is about this one key; the other failures are about the storage or the app. */
export type WriteFailure = "tooLarge" | "storageFull" | "saveFailed" | "interrupted";

type List = readonly Identified[];

export const withAdded = (data: Data, key: Key, records: List): Data =>
  records.length === 0
    ? data
    : withValue(data, key, [...listAt(data, key), ...records].sort(oldestFirst));

export const withoutAdded = (data: Data, key: Key, records: List): Data =>
  withValue(
    data,
    key,
    listAt(data, key).filter(({ id }) => !byId(records, id)),
  );

/** The very value that the storage holds needs no write, and nor does a month that it never had. */
function withEarlierValue(data: Data, key: Key, earlier: unknown): Data {
  const { collection, month } = locate(key);
  if (earlier !== undefined || month === null) return withValue(data, key, earlier);
  const { [month]: _unsaved, ...months } = data[collection];
  return { ...data, [collection]: months };
}

/** Takes back an edit, and keeps whatever the timer has done to the same key since. */
function revert(data: Data, key: Key, earlier: unknown, edited: unknown): Data {
  if (valueAt(data, key) === edited) return withEarlierValue(data, key, earlier);
  if (!Array.isArray(edited)) return data;
  const added = (edited as List).filter(({ id }) => !byId((earlier ?? []) as List, id));
  return withoutAdded(data, key, added);
}

/** Resolves to null once the edit is stored. On a failure, memory and storage are as they were. */
export async function writeOrRevert(
  { store, engine }: BackupHost,
  key: Key,
  edit: (data: Data) => Data,
): Promise<WriteFailure | null> {
  let earlier: unknown;
  const refusal = engine.dispatch({
    change: withinCapacity((data) => {
      earlier = valueAt(data, key);
      return edit(data);
    }),
  });
  if (refusal) return refusal === "full" ? "tooLarge" : "interrupted";
  const edited = valueAt(store.getState().data, key);
  if (edited === earlier) return null;

  const result = await engine.storage.save();
  if (!result) return "interrupted";
  if (!result.failed.includes(key)) return null;
  engine.dispatch({ change: (data) => revert(data, key, earlier, edited) });
  await engine.storage.save();
  return result.isFull ? "storageFull" : "saveFailed";
}
