// Joins a backup's projects and cadences with those here. People know these by name, not by id.
import { dequal } from "dequal";

import { BUILT_IN_CADENCES } from "../cadences";
import { byId, withoutRecord, withRecord } from "../lists";
import { activeProject } from "../milestone";
import { type Cadence, LIMITS, type Project } from "../records";
import { visibleText } from "../text";

/** Whose version wins where the two differ. */
export type Side = "mine" | "file";

/** "filledIn": it is here, and takes from the file only what it lacks. */
export type Match = "fresh" | "same" | "filledIn" | "different";

export interface Joined<T> {
  list: readonly T[];
  matches: Match[];
  /** What each of the file's records has become here, by its id in the file. */
  here: Map<string | null, T>;
}

interface Named {
  id: string;
  name: string;
}

interface Rules<T> {
  longestName: number;
  /** Whether two with one name and different ids are one. */
  isTwin: (own: T, theirs: T) => boolean;
  /** Without `own` it is new here. */
  merge: (own: T | undefined, theirs: T, side: Side) => T;
  /** What a user would see of a difference. */
  shown: (record: T) => unknown;
}

/** The name itself if it is free, or else the first of "Jam 2", "Jam 3" and so on that is. */
function freeName(
  name: string,
  longest: number,
  inUse: Named[],
  reserved: readonly Named[],
): string {
  const isIn = (others: readonly Named[], text: string): boolean =>
    others.some((other) => visibleText(other.name) === visibleText(text));
  if (!isIn(inUse, name)) return name;
  for (let number = 2; ; number++) {
    const suffix = ` ${number}`;
    const candidate =
      Array.from(name)
        .slice(0, longest - suffix.length)
        .join("")
        .trimEnd() + suffix;
    if (!isIn(inUse, candidate) && !isIn(reserved, candidate)) return candidate;
  }
}

function join<T extends Named>(
  mine: readonly T[],
  incoming: readonly T[],
  side: Side,
  rules: Rules<T>,
): Joined<T> {
  const byName = new Map(
    mine.filter(({ id }) => !byId(incoming, id)).map((own) => [visibleText(own.name), own]),
  );
  const joined: Joined<T> = { list: mine, matches: [], here: new Map() };
  for (const theirs of incoming) {
    const namesake = byName.get(visibleText(theirs.name));
    const ownId =
      !byId(mine, theirs.id) && namesake && rules.isTwin(namesake, theirs)
        ? namesake.id
        : theirs.id;
    const own = byId(joined.list, ownId);
    const mergedFor = (winner: Side): T => {
      const merged = rules.merge(own, theirs, winner);
      if (merged.name === own?.name) return merged;
      return {
        ...merged,
        name: freeName(merged.name, rules.longestName, withoutRecord(joined.list, ownId), incoming),
      };
    };
    const versions = { mine: mergedFor("mine"), file: mergedFor("file") };
    const looksLike = (other: T): boolean => dequal(rules.shown(versions.mine), rules.shown(other));
    if (!own) joined.matches.push("fresh");
    else if (!looksLike(versions.file)) joined.matches.push("different");
    else joined.matches.push(looksLike(own) ? "same" : "filledIn");
    joined.here.set(theirs.id, versions[side]);
    if (!dequal(versions[side], own)) joined.list = withRecord(joined.list, versions[side]);
  }
  return joined;
}

export function joinCadences(
  mine: readonly Cadence[],
  incoming: readonly Cadence[],
  side: Side,
): Joined<Cadence> {
  const joined = join([...BUILT_IN_CADENCES, ...mine], incoming, side, {
    longestName: LIMITS.cadenceName.max,
    isTwin: (own, theirs) => own.focusMin === theirs.focusMin && own.breakMin === theirs.breakMin,
    merge: (own, theirs, winner) =>
      own && (winner === "mine" || own.builtIn || own.id !== theirs.id)
        ? own
        : { ...theirs, builtIn: false },
    shown: (cadence) => cadence,
  });
  return { ...joined, list: joined.list.filter(({ builtIn }) => !builtIn) };
}

/** A project that was made again by hand takes what it lacks, or all that the file has. */
function twinOf(own: Project, theirs: Project, side: Side): Project {
  const { milestoneName, milestoneDate } = theirs;
  const hasShippedIt = own.shipped.some(({ dueOn }) => dueOn === milestoneDate);
  const takesMilestone = milestoneDate && !hasShippedIt && (side === "file" || !own.milestoneDate);
  const week = side === "file" ? (theirs.week ?? own.week) : (own.week ?? theirs.week);
  // Its first recap counts from then.
  const createdAt = own.createdAt < theirs.createdAt ? own.createdAt : theirs.createdAt;
  return { ...own, ...(takesMilestone && { milestoneName, milestoneDate }), week, createdAt };
}

export function joinProjects(
  mine: readonly Project[],
  incoming: readonly Project[],
  side: Side,
): Joined<Project> {
  const hasActive = !!activeProject(mine);
  return join(mine, incoming, side, {
    longestName: LIMITS.projectName.max,
    isTwin: () => true,
    merge(own, theirs, winner) {
      const active = hasActive ? !!own?.active : theirs.active;
      if (!own) return { ...theirs, active };
      if (own.id === theirs.id && winner === "mine") return own;
      const merged = own.id === theirs.id ? theirs : twinOf(own, theirs, winner);
      // No recap is lost, whichever side wins.
      const byTime = new Map(
        [...own.shipped, ...theirs.shipped].map((each) => [each.shippedAt, each]),
      );
      const shipped = [...byTime.values()].sort((a, b) => (a.shippedAt < b.shippedAt ? -1 : 1));
      const canUndoShipping =
        merged.canUndoShipping &&
        !merged.milestoneDate &&
        dequal(shipped.at(-1), merged.shipped.at(-1));
      return { ...merged, active, shipped, canUndoShipping };
    },
    shown: ({ name, milestoneName, milestoneDate, week, shipped }) => [
      name,
      milestoneName,
      milestoneDate,
      week,
      shipped,
    ],
  });
}
