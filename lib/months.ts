import { toIso } from "./calendar";

export interface Identified {
  id: string;
}

/**
 * Records byMonth under the UTC month of their creation, oldest first. A change replaces only its
 * own month's array, so an unchanged month needs neither a write nor a new summary.
 */
export type ByMonth<T> = Readonly<Record<string, readonly T[]>>;

/** An id is its record's creation instant: it sorts by age and names its month. */
export const idAt = (instant: number): string => toIso(instant).replace(/[:.]/g, "");

export const monthOf = (id: string): string => id.slice(0, 7);

/** The first instant from `now` whose id is unused. */
export function freeInstant(now: number, isTaken: (id: string) => boolean): number {
  let instant = now;
  while (isTaken(idAt(instant))) instant += 1;
  return instant;
}

export const byId = <T extends Identified>(list: readonly T[], id: string | null): T | undefined =>
  list.find((record) => record.id === id);

export const withRecord = <T extends Identified>(list: readonly T[], record: T): T[] =>
  [...withoutRecord(list, record.id), record].sort(oldestFirst);

export const withoutRecord = <T extends Identified>(list: readonly T[], id: string): T[] =>
  list.filter((record) => record.id !== id);

export const oldestFirst = (a: Identified, b: Identified): number => (a.id < b.id ? -1 : 1);

export const findById = <T extends Identified>(
  months: ByMonth<T>,
  id: string | null,
): T | undefined => (id === null ? undefined : byId(months[monthOf(id)] ?? [], id));

export function upsert<T extends Identified>(months: ByMonth<T>, record: T): ByMonth<T> {
  const month = monthOf(record.id);
  return { ...months, [month]: withRecord(months[month] ?? [], record) };
}

export function remove<T extends Identified>(months: ByMonth<T>, id: string): ByMonth<T> {
  const month = monthOf(id);
  return { ...months, [month]: withoutRecord(months[month] ?? [], id) };
}

/** Replaces the records for which `change` returns a new object, and only their months. */
export function mapRecords<T>(months: ByMonth<T>, change: (record: T) => T): ByMonth<T> {
  return Object.fromEntries(
    Object.entries(months).map(([month, records]) => {
      const changed = records.map(change);
      return [month, changed.some((record, at) => record !== records[at]) ? changed : records];
    }),
  );
}

export const isEmpty = (months: ByMonth<unknown>): boolean =>
  Object.values(months).every((records) => records.length === 0);

export const inOrder = <T>(months: ByMonth<T>): (readonly T[])[] =>
  Object.keys(months)
    .sort()
    .map((month) => months[month] ?? []);

/** Remembers a result for as long as its input, which is never mutated, is in use. */
export function memoizeWeak<Input extends object, Result>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return (input) => {
    if (!results.has(input)) results.set(input, compute(input));
    return results.get(input) as Result;
  };
}
