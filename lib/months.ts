import type { Day } from "./calendar";
import { byId, type Identified, oldestFirst, withoutRecord, withRecord } from "./lists";
import { memoizeWeak } from "./memoize";

/**
 * Records in one list a month. A change replaces only its own month's list, so an unchanged
 * month needs neither a write nor a new summary.
 */
export type ByMonth<T> = Readonly<Record<string, readonly T[]>>;

export interface MonthlyRecord extends Identified {
  day?: Day;
}

export const monthOf = (idOrDay: string): string => idOrDay.slice(0, 7);

/** A block belongs to the month of its day, and a task to the month of its creation. */
const homeMonthOf = (record: MonthlyRecord): string => monthOf(record.day ?? record.id);

export function groupByMonth<T extends MonthlyRecord>(records: readonly T[]): ByMonth<T> {
  const months: Record<string, T[]> = {};
  for (const record of records) (months[homeMonthOf(record)] ??= []).push(record);
  return months;
}

/** `moved` are the few records that their id alone would not find. */
const indexMonth = memoizeWeak(<T extends MonthlyRecord>(records: readonly T[]) => {
  const [first] = records;
  const home = first ? homeMonthOf(first) : "";
  const unusual = records.filter(
    ({ id, day = id }) => !id.startsWith(home) || !day.startsWith(home),
  );
  return {
    sharedHome: unusual.every((record) => homeMonthOf(record) === home) ? home : null,
    moved: unusual.filter((record) => homeMonthOf(record) !== monthOf(record.id)),
  };
});

/** Every change to a collection pays for this walk over its months, so there is only one. */
const indexMonths = memoizeWeak(<T extends MonthlyRecord>(months: ByMonth<T>) => {
  const movedRecords: T[] = [];
  const monthsWithStrays: string[] = [];
  for (const month in months) {
    const records = months[month];
    if (!records?.length) continue;
    const { sharedHome, moved } = indexMonth(records);
    if (moved.length > 0) movedRecords.push(...moved);
    if (sharedHome !== month) monthsWithStrays.push(month);
  }
  return { movedRecords, monthsWithStrays };
});

const NO_RECORDS: readonly never[] = [];

function findInCreationMonth<T extends Identified>(months: ByMonth<T>, id: string): T | undefined {
  // An id can come from a link, and "valueOf" is as long as a month's name.
  const records = months[monthOf(id)];
  return Array.isArray(records) ? byId<T>(records, id) : undefined;
}

export const findById = <T extends MonthlyRecord>(
  months: ByMonth<T>,
  id: string | null,
): T | undefined =>
  id === null
    ? undefined
    : (findInCreationMonth(months, id) ?? byId(indexMonths(months).movedRecords, id));

const withoutIn = <T extends Identified>(
  months: ByMonth<T>,
  month: string,
  id: string,
): ByMonth<T> => ({ ...months, [month]: withoutRecord(months[month] ?? [], id) });

function withAtHome<T extends MonthlyRecord>(months: ByMonth<T>, record: T): ByMonth<T> {
  const home = homeMonthOf(record);
  return { ...months, [home]: withRecord(months[home] ?? [], record) };
}

export function remove<T extends MonthlyRecord>(months: ByMonth<T>, id: string): ByMonth<T> {
  const old = findById(months, id);
  return old ? withoutIn(months, homeMonthOf(old), id) : months;
}

/** Adds or replaces a record. One whose day is now in another month moves there. */
export function upsert<T extends MonthlyRecord>(months: ByMonth<T>, record: T): ByMonth<T> {
  const old = findById(months, record.id);
  const hasMoved = old && homeMonthOf(old) !== homeMonthOf(record);
  return withAtHome(hasMoved ? remove(months, record.id) : months, record);
}

/** The same for many: `records` are filed by month, and take the place of those `replaced`. */
export function upsertAll<T extends MonthlyRecord>(
  months: ByMonth<T>,
  records: ByMonth<T>,
  replaced: readonly T[],
): ByMonth<T> {
  const result = { ...months };
  for (const [month, old] of Object.entries(groupByMonth(replaced)))
    result[month] = (months[month] ?? []).filter(({ id }) => !byId(old, id));
  for (const [month, added] of Object.entries(records))
    result[month] = result[month] ? [...result[month], ...added].sort(oldestFirst) : added;
  return result;
}

function withStraysAtHome<T extends MonthlyRecord>(months: ByMonth<T>): ByMonth<T> {
  let result = months;
  for (const month of indexMonths(months).monthsWithStrays) {
    const records = months[month] ?? NO_RECORDS;
    for (const stray of records.filter((record) => homeMonthOf(record) !== month)) {
      result = withoutIn(result, month, stray.id);
      if (!byId(result[homeMonthOf(stray)] ?? [], stray.id)) result = withAtHome(result, stray);
    }
  }
  return result;
}

/** Puts every record in its own month, once. A kill during a move can leave it otherwise. */
export const refile = memoizeWeak(<T extends MonthlyRecord>(months: ByMonth<T>): ByMonth<T> => {
  const atHome = withStraysAtHome(months);
  return indexMonths(atHome)
    .movedRecords.filter((record) => findById(atHome, record.id) !== record)
    .reduce((result, duplicate) => withoutIn(result, homeMonthOf(duplicate), duplicate.id), atHome);
});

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
