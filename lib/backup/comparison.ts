// How a file's records stand to those here.

/** Whose version wins where the two differ. */
export type Side = "mine" | "file";

/** "filledIn": it is here, and takes from the file only what it lacks. */
export type Match = "fresh" | "same" | "filledIn" | "different";

/** "overlapping" blocks share a minute with one that is here, and "leftOut" records have no room. */
export type Tally = Record<Match | "overlapping" | "leftOut", number>;

export interface Difference<T> {
  own: T;
  theirs: T;
}

export interface Compared<T> {
  tally: Tally;
  differences: Difference<T>[];
}

export const emptyTally = (): Tally => ({
  fresh: 0,
  same: 0,
  filledIn: 0,
  different: 0,
  overlapping: 0,
  leftOut: 0,
});
