// Joins a backup's projects and cadences with those here. People know these by name, not by id.
import { dequal } from "dequal";

import { BUILT_IN_CADENCES } from "../cadences";
import { byId, oldestFirst } from "../lists";
import { activeProject } from "../milestone";
import { type Cadence, LIMITS, type Project } from "../records";
import { visibleText } from "../text";
import { type Compared, emptyTally, type Match, type Side } from "./comparison";
import { mergeProject } from "./project";

export interface Joined<T> extends Compared<T> {
  list: readonly T[];
  /** What each of the file's records has become here, by its id in the file. */
  results: Map<string | null | undefined, T>;
}

interface Named {
  id: string;
  name: string;
}

interface NamedRules<T> {
  longestName: number;
  /** Whether a namesake with another id is the same record. */
  isDuplicate: (own: T, theirs: T) => boolean;
  /** Without `own` it is new here. */
  merge: (own: T | undefined, theirs: T, side: Side) => T;
  /** What a user would see of a difference, apart from the name. */
  shown: (record: T) => unknown;
}

/** The first of "Jam 2", "Jam 3" and so on that is free. */
function numbered(name: string, longest: number, isTaken: (name: string) => boolean): string {
  for (let number = 2; ; number++) {
    const suffix = ` ${number}`;
    const start = Array.from(name).slice(0, longest - suffix.length);
    const candidate = start.join("").trimEnd() + suffix;
    if (!isTaken(visibleText(candidate))) return candidate;
  }
}

function matchOf<T extends Named>(
  own: T,
  theirs: T,
  merged: Record<Side, T>,
  { shown }: NamedRules<T>,
): Match {
  const looksLike = (other: T): boolean =>
    other.name === merged.mine.name && dequal(shown(other), shown(merged.mine));
  if (!looksLike(merged.file)) return "different";
  if (!looksLike(own)) return "filledIn";
  return own.id !== theirs.id || dequal(shown(own), shown(theirs)) ? "same" : "different";
}

function join<T extends Named>(
  mine: readonly T[],
  incoming: readonly T[],
  side: Side,
  rules: NamedRules<T>,
): Joined<T> {
  const namesakes = new Map(
    mine.filter(({ id }) => !byId(incoming, id)).map((own) => [visibleText(own.name), own]),
  );
  const records = new Map(mine.map((own) => [own.id, own]));
  const namesInUse = new Set(mine.map(({ name }) => visibleText(name)));
  const namesInFile = new Set(incoming.map(({ name }) => visibleText(name)));
  const joined: Omit<Joined<T>, "list"> = {
    tally: emptyTally(),
    differences: [],
    results: new Map(),
  };

  function withFreeName(record: T, own: T | undefined): T {
    const isTaken = (name: string): boolean =>
      namesInUse.has(name) && name !== (own && visibleText(own.name));
    if (!isTaken(visibleText(record.name))) return record;
    const isReserved = (name: string): boolean => isTaken(name) || namesInFile.has(name);
    return { ...record, name: numbered(record.name, rules.longestName, isReserved) };
  }

  for (const theirs of incoming) {
    const namesake = !byId(mine, theirs.id) && namesakes.get(visibleText(theirs.name));
    const own = records.get(
      (namesake && rules.isDuplicate(namesake, theirs) ? namesake : theirs).id,
    );
    const mergedFor = (winner: Side): T => withFreeName(rules.merge(own, theirs, winner), own);
    const versions = { mine: mergedFor("mine"), file: mergedFor("file") };
    const match = own ? matchOf(own, theirs, versions, rules) : "fresh";
    joined.tally[match] += 1;
    if (own && match !== "same") joined.differences.push({ own, theirs });

    const merged = versions[side];
    joined.results.set(theirs.id, merged);
    if (own) namesInUse.delete(visibleText(own.name));
    namesInUse.add(visibleText(merged.name));
    if (!dequal(merged, own)) records.set(merged.id, merged);
  }
  return { ...joined, list: [...records.values()].sort(oldestFirst) };
}

export function joinCadences(
  mine: readonly Cadence[],
  incoming: readonly Cadence[],
  side: Side,
): Joined<Cadence> {
  const joined = join([...BUILT_IN_CADENCES, ...mine], incoming, side, {
    longestName: LIMITS.cadenceName.max,
    isDuplicate: (own, theirs) =>
      own.focusMin === theirs.focusMin && own.breakMin === theirs.breakMin,
    merge: (own, theirs, winner) =>
      own && (winner === "mine" || own.builtIn || own.id !== theirs.id)
        ? own
        : { ...theirs, builtIn: false },
    shown: ({ focusMin, breakMin }) => [focusMin, breakMin],
  });
  return { ...joined, list: joined.list.filter(({ builtIn }) => !builtIn) };
}

export function joinProjects(
  mine: readonly Project[],
  incoming: readonly Project[],
  side: Side,
): Joined<Project> {
  const hasActive = !!activeProject(mine);
  return join(mine, incoming, side, {
    longestName: LIMITS.projectName.max,
    isDuplicate: () => true,
    merge(own, theirs, winner) {
      const keepsOwn = hasActive || (own?.id === theirs.id && winner === "mine");
      const merged = own ? mergeProject(own, theirs, winner) : theirs;
      return { ...merged, active: keepsOwn ? !!own?.active : theirs.active };
    },
    shown: (each) => [
      each.milestoneName,
      each.milestoneDate,
      each.milestoneTime,
      each.week,
      each.shipped.length,
    ],
  });
}
