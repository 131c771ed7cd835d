// Which part of the data lives under which storage key.
import { bytesOf, isMonthOverCapacity, isOverCapacity } from "@/lib/capacity";
import type { Data } from "@/lib/data";
import type { Identified } from "@/lib/lists";
import { memoizeWeak } from "@/lib/memoize";
import type { ByMonth } from "@/lib/months";

export const CORE_KEYS = ["timer", "settings", "cadences", "projects", "drafts"] as const;
const MONTHLY = ["blocks", "tasks"] as const;

type CoreKey = (typeof CORE_KEYS)[number];
type Monthly = (typeof MONTHLY)[number];
export type Collection = CoreKey | Monthly;
export type Key = CoreKey | `${Monthly}:${string}`;
export type Location =
  { collection: CoreKey; month: null } | { collection: Monthly; month: string };

const PREFIX = "focus-timer:";
const KEY_PATTERN = new RegExp(
  `^${PREFIX}(${CORE_KEYS.join("|")}|(?:${MONTHLY.join("|")}):\\d{4}-(?:0[1-9]|1[0-2]))$`,
);

/**
 * Projects are written before the tasks that refer to them, blocks before the timer that has moved
 * past them, and a record before its draft is dropped.
 */
export const WRITE_ORDER: readonly Collection[] = [
  "settings",
  "cadences",
  "projects",
  "tasks",
  "blocks",
  "timer",
  "drafts",
];

export const nameOf = (key: Key): string => PREFIX + key;

export const keyNamed = (name: string): Key | undefined =>
  KEY_PATTERN.exec(name)?.[1] as Key | undefined;

export const backupName = (key: Key, copy: number): string => `backup:${nameOf(key)}:${copy}`;

export const isOurs = (name: string): boolean =>
  name.startsWith(PREFIX) || name.startsWith(`backup:${PREFIX}`);

export function locate(key: Key): Location {
  const [collection, month = null] = key.split(":");
  return { collection, month } as Location;
}

export function valueAt(data: Data, key: Key): unknown {
  const { collection, month } = locate(key);
  return month === null ? data[collection] : data[collection][month];
}

export const listAt = (data: Data, key: Key): readonly Identified[] =>
  (valueAt(data, key) ?? []) as readonly Identified[];

export function withValue(data: Data, key: Key, value: unknown): Data {
  const { collection, month } = locate(key);
  return {
    ...data,
    [collection]: month === null ? value : { ...data[collection], [month]: value },
  };
}

export const inWriteOrder = (keys: Iterable<Key>): Key[] => {
  const rank = (key: Key): number => WRITE_ORDER.indexOf(locate(key).collection);
  return [...keys].sort((a, b) => rank(a) - rank(b) || (a < b ? -1 : 1));
};

/** Remembered, since each save asks several times and most leave a collection as it was. */
const changedMonths = memoizeWeak((old: ByMonth<unknown>) =>
  memoizeWeak((current: ByMonth<unknown>) => {
    const months: string[] = [];
    for (const month in current) if (old[month] !== current[month]) months.push(month);
    return months;
  }),
);

export function changedKeys(before: Data, after: Data): Key[] {
  const keys: Key[] = CORE_KEYS.filter((key) => before[key] !== after[key]);
  for (const collection of MONTHLY) {
    const [old, current] = [before[collection], after[collection]];
    if (old === current) continue;
    for (const month of changedMonths(old)(current)) keys.push(`${collection}:${month}`);
  }
  return keys;
}

/** Whether a change makes some value too large. Shrinking a full one is always allowed. */
export const outgrowsKey = (before: Data, after: Data): boolean =>
  changedKeys(before, after).some((key) => {
    const [old = [], current] = [valueAt(before, key), valueAt(after, key)];
    if (!Array.isArray(old) || !Array.isArray(current)) return false;
    const isOver = locate(key).month === null ? isOverCapacity : isMonthOverCapacity;
    return isOver(current) && bytesOf(current) > bytesOf(old);
  });
