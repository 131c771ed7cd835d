// Joins a backup's tasks or blocks with those here: compare, screen, budget, count, merge.
import { dequal } from "dequal";

import { isMonthOverCapacity } from "../capacity";
import { byId, indexById, oldestFirst, sum } from "../lists";
import { type ByMonth, groupByMonth, inOrder, type MonthlyRecord, upsertAll } from "../months";
import { type Compared, type Difference, type Side, type Tally } from "./comparison";

/** In characters: what a month's key takes beside its records. */
const KEY_OVERHEAD = 55;

export const sizeOf = (value: unknown): number => JSON.stringify(value).length;

export const newestMonthsFirst = <T>(months: ByMonth<T>): [string, readonly T[]][] =>
  Object.entries(months).sort(([a], [b]) => (a < b ? 1 : -1));

const countOf = (months: ByMonth<unknown>): number =>
  sum(inOrder(months).map(({ length }) => length));

const without = <T extends MonthlyRecord>(months: ByMonth<T>, others: readonly T[]): ByMonth<T> =>
  Object.fromEntries(
    Object.entries(months).map(([month, all]) => [
      month,
      all.filter(({ id }) => !byId(others, id)),
    ]),
  );

function differencesOf<T extends MonthlyRecord>(
  here: readonly T[],
  incoming: ByMonth<T>,
): Difference<T>[] {
  const inFile = indexById(here.length > 0 ? inOrder(incoming).flat() : []);
  return here.flatMap((own) => {
    const theirs = inFile.get(own.id);
    return theirs && !dequal(own, theirs) ? { own, theirs } : [];
  });
}

interface Budget {
  /** How many more characters the storage holds afterwards. */
  room: number;
  /** If older records have no room: the first month whose records do. */
  fitsFrom: string | null;
}

/** Newest month first, for as long as `room` lasts. A month that would pass 1 MB is passed over. */
function withinRoom<T>(
  mine: ByMonth<T>,
  fresh: ByMonth<T>,
  room: number,
): Budget & { added: ByMonth<T> } {
  const added: Record<string, readonly T[]> = {};
  let fitsFrom: string | null = null;
  for (const [month, records] of newestMonthsFirst(fresh)) {
    const growth =
      room < Infinity && records.length > 0
        ? sizeOf(records) + (mine[month] ? 0 : KEY_OVERHEAD)
        : 0;
    if (growth > Math.max(room, 0)) return { added, room: 0, fitsFrom };
    if (isMonthOverCapacity([...(mine[month] ?? []), ...records])) continue;
    if (records.length > 0) added[month] = records;
    [room, fitsFrom] = [room - growth, month];
  }
  return { added, room, fitsFrom: null };
}

/** Each is a part of the one before. */
type Stages = Record<"incoming" | "fresh" | "allowed" | "added", ByMonth<unknown>>;

const tallyOf = ({ incoming, fresh, allowed, added }: Stages, different: number): Tally => ({
  fresh: countOf(added),
  same: countOf(incoming) - countOf(fresh) - different,
  filledIn: 0,
  different,
  overlapping: countOf(fresh) - countOf(allowed),
  leftOut: countOf(allowed) - countOf(added),
});

function withVersions<T extends MonthlyRecord>(
  mine: ByMonth<T>,
  taken: Difference<T>[],
  merge: (difference: Difference<T>) => T,
): ByMonth<T> {
  const replaced = taken.map(({ own }) => own);
  return upsertAll(mine, groupByMonth(taken.map(merge).sort(oldestFirst)), replaced);
}

export interface MonthlyRules<T> {
  /** What a record becomes if the file's version wins. */
  merge?: (difference: Difference<T>) => T;
  /** Which of the file's new records, and of its versions that win, must stay out. */
  refuse?: (fresh: ByMonth<T>, taken: Difference<T>[]) => T[];
}

export function joinMonths<T extends MonthlyRecord>(
  mine: ByMonth<T>,
  incoming: ByMonth<T>,
  side: Side,
  room: number,
  { merge = ({ theirs }) => theirs, refuse = () => [] }: MonthlyRules<T> = {},
): Compared<T> & Budget & { months: ByMonth<T>; refused: T[] } {
  const here = inOrder(mine).flat();
  const [fresh, differences] = [without(incoming, here), differencesOf(here, incoming)];
  const wanted = side === "file" ? differences : [];
  const refused = refuse(fresh, wanted);
  const allowed = without(fresh, refused);
  const { added, ...budget } = withinRoom(mine, allowed, room);
  const taken = wanted.filter(({ own }) => !byId(refused, own.id));
  return {
    ...budget,
    differences,
    refused,
    tally: tallyOf({ incoming, fresh, allowed, added }, differences.length),
    months: upsertAll(withVersions(mine, taken, merge), added, []),
  };
}
