// Lists of records in the order of their ids.
import { toIso } from "./calendar";
import { memoizeWeak } from "./memoize";

export interface Identified {
  id: string;
}

/** An id is its record's creation instant, so ids sort by age. */
export const idAt = (instant: number): string => toIso(instant).replace(/[:.]/g, "");

/** The first instant from `now` whose id is unused. */
export function freeInstant(now: number, isTaken: (id: string) => boolean): number {
  let instant = now;
  while (isTaken(idAt(instant))) instant += 1;
  return instant;
}

/** The id and creation time of a new record. */
export function identityAt(
  now: number,
  find: (id: string) => unknown,
): { id: string; createdAt: string } {
  const instant = freeInstant(now, (id) => find(id) !== undefined);
  return { id: idAt(instant), createdAt: toIso(instant) };
}

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const oldestFirst = (a: Identified, b: Identified): number => (a.id < b.id ? -1 : 1);

export const indexById = memoizeWeak(
  <T extends Identified>(list: readonly T[]): ReadonlyMap<string | null, T> =>
    new Map(list.map((record) => [record.id, record])),
);

export const byId = <T extends Identified>(list: readonly T[], id: string | null): T | undefined =>
  indexById(list).get(id);

export const withoutRecord = <T extends Identified>(list: readonly T[], id: string): T[] =>
  list.filter((record) => record.id !== id);

export const withRecord = <T extends Identified>(list: readonly T[], record: T): T[] =>
  [...withoutRecord(list, record.id), record].sort(oldestFirst);
