// Which of a backup's records are new here, and in what form they come in. Restoring only adds.
import { BUILT_IN_CADENCES, findCadence } from "../cadences";
import type { Data } from "../data";
import { byId } from "../lists";
import { findById, isEmpty } from "../months";
import { type Block, type Cadence, type Draft, LIMITS, type Project, type Task } from "../records";
import { visibleText } from "../text";
import { isInFocus } from "../timer/state";

/** The first of "Jam 2", "Jam 3" and so on that is free, cut to fit a name's limit. */
function numbered(name: string, taken: ReadonlySet<string>): string {
  for (let number = 2; ; number++) {
    const suffix = ` ${number}`;
    const stem = Array.from(name).slice(0, LIMITS.cadenceName.max - suffix.length);
    const candidate = stem.join("").trimEnd() + suffix;
    if (!taken.has(visibleText(candidate))) return candidate;
  }
}

const signatureOf = ({ name, focusMin, breakMin }: Cadence): string =>
  `${focusMin}/${breakMin} ${visibleText(name)}`;

/** One that was made again by hand, with the same name and lengths, is already here. */
export function newCadences(data: Data, incoming: readonly Cadence[]): Cadence[] {
  const here = [...BUILT_IN_CADENCES, ...data.cadences];
  const signatures = new Set(here.map(signatureOf));
  const fresh = incoming.filter(
    (cadence) => !findCadence(data.cadences, cadence.id) && !signatures.has(signatureOf(cadence)),
  );
  const inUse = new Set(here.map(({ name }) => visibleText(name)));
  // A number must not take the name of a cadence that comes later in the file.
  const reserved = new Set([...inUse, ...fresh.map(({ name }) => visibleText(name))]);
  return fresh.map((cadence) => {
    const isTaken = inUse.has(visibleText(cadence.name));
    const name = isTaken ? numbered(cadence.name, reserved) : cadence.name;
    inUse.add(visibleText(name));
    reserved.add(visibleText(name));
    return { ...cadence, name, builtIn: false };
  });
}

export function newProjects({ projects }: Data, incoming: readonly Project[]): Project[] {
  const hasActive = projects.some((project) => project.active);
  return incoming
    .filter(({ id }) => !byId(projects, id))
    .map((project) => (hasActive ? { ...project, active: false } : project));
}

export const newTasks = ({ tasks }: Data, incoming: readonly Task[]): Task[] =>
  incoming.filter(({ id }) => !findById(tasks, id));

/** A record with the running block's id would end that block. */
export function newBlocks({ blocks, timer }: Data, incoming: readonly Block[]): Block[] {
  const runningId = isInFocus(timer) ? timer.block?.id : null;
  return incoming.filter(({ id }) => id !== runningId && !findById(blocks, id));
}

/** Once there is a block, the app has been set up by its user. */
export const takesSettings = ({ blocks }: Data): boolean => isEmpty(blocks);

export const newDrafts = ({ drafts }: Data, incoming: readonly Draft[]): Draft[] =>
  incoming.filter(({ id }) => !byId(drafts, id));

export const isFreshInstall = ({ blocks, tasks }: Data): boolean =>
  isEmpty(blocks) && isEmpty(tasks);

/** The id that one of a backup's cadences has here, once they have all come in. */
export function cadenceIdHere({ cadences }: Data, cadence: Cadence): string {
  const isSame = (here: Cadence): boolean => signatureOf(here) === signatureOf(cadence);
  return (
    findCadence(cadences, cadence.id) ??
    [...BUILT_IN_CADENCES, ...cadences].find(isSame) ??
    cadence
  ).id;
}
