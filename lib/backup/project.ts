// One project, as it is here and in a file. Whichever side wins, what has shipped stays shipped.
import { endsMilestone, NO_MILESTONE } from "../milestone";
import type { Project, ShippedMilestone, Task } from "../records";
import type { Side } from "./comparison";

type NameAndDate = Pick<ShippedMilestone, "name"> & { dueOn: string | null };

const upcoming = (project: Project): NameAndDate => ({
  name: project.milestoneName,
  dueOn: project.milestoneDate,
});

const isEqual = (a: NameAndDate, b: NameAndDate): boolean =>
  a.dueOn === b.dueOn && a.name === b.name;

/** One side may have renamed the milestone, or moved its date. */
const isAlike = (a: NameAndDate, b: NameAndDate): boolean =>
  a.dueOn === b.dueOn || (a.name !== null && a.name === b.name);

/** Two phones can each ship one milestone. Each recap pairs once, the surest pairs first. */
function recapsOnlyIn(project: Project, other: Project): ShippedMilestone[] {
  const pairings: ((a: ShippedMilestone, b: ShippedMilestone) => boolean)[] = [
    (a, b) => a.shippedAt === b.shippedAt,
    isEqual,
    (a, b) => project.id === other.id && isAlike(a, b),
  ];
  const unpaired = [...other.shipped];
  return pairings.reduce(
    (recaps, isSame) =>
      recaps.filter((recap) => {
        const index = unpaired.findIndex((each) => isSame(each, recap));
        if (index >= 0) unpaired.splice(index, 1);
        return index < 0;
      }),
    project.shipped,
  );
}

/** In doubt it has, since the file keeps its milestone either way. */
function hasShippedHere(own: Project, theirs: Project): boolean {
  const isAhead = own.id === theirs.id && own.milestoneNumber > theirs.milestoneNumber;
  return recapsOnlyIn(own, theirs).some((recap) => isAhead || isAlike(recap, upcoming(theirs)));
}

export function mergeProject(own: Project, theirs: Project, side: Side): Project {
  const [isNamesake, fileWins] = [own.id !== theirs.id, side === "file"];
  const newRecaps = recapsOnlyIn(theirs, own);
  const shipped = [...own.shipped, ...newRecaps].sort((a, b) =>
    a.shippedAt < b.shippedAt ? -1 : 1,
  );

  // In doubt the milestone here goes on, unless the user has chosen the file.
  const isSame = fileWins && !isNamesake ? isAlike : isEqual;
  const kept = newRecaps.some((recap) => isSame(recap, upcoming(own))) ? NO_MILESTONE : own;
  const wasClearedSince = !isNamesake && own.milestoneNumber > theirs.milestoneNumber;
  const isWanted = fileWins || (!kept.milestoneDate && !wasClearedSince);
  const next = isWanted && theirs.milestoneDate && !hasShippedHere(own, theirs) ? theirs : kept;
  const hasEnded = endsMilestone(own, kept) || endsMilestone(own, next);
  const isAnother = hasEnded || (!own.milestoneDate && next === theirs);

  return {
    ...(fileWins && !isNamesake ? theirs : own),
    milestoneName: next.milestoneName,
    milestoneDate: next.milestoneDate,
    milestoneTime:
      next.milestoneTime ?? (next.milestoneDate === own.milestoneDate ? own.milestoneTime : null),
    milestoneNumber: Math.max(
      own.milestoneNumber + Number(hasEnded),
      isAnother ? theirs.milestoneNumber : 0,
    ),
    shipped,
    canUndoShipping:
      !next.milestoneDate &&
      [own, theirs].some((each) => each.canUndoShipping && each.shipped.at(-1) === shipped.at(-1)),
    week: fileWins || (isNamesake && !own.week) ? (theirs.week ?? own.week) : own.week,
    // The earlier date, as blocks that store no project count from it.
    createdAt: own.createdAt < theirs.createdAt ? own.createdAt : theirs.createdAt,
  };
}

/** A file's task, in what its project has become here. It is put off only from the same milestone. */
export function taskInProject(task: Task, theirs?: Project, here?: Project): Task {
  if (!theirs || !here) return task;
  const { putOffFrom, ...moved } = { ...task, projectId: here.id };
  if (putOffFrom === undefined) return moved;
  const isSameMilestone =
    here.milestoneDate === theirs.milestoneDate ||
    (here.id === theirs.id && here.milestoneNumber === theirs.milestoneNumber);
  if (isSameMilestone && putOffFrom === theirs.milestoneNumber)
    return { ...moved, putOffFrom: here.milestoneNumber };
  return putOffFrom < here.milestoneNumber ? { ...moved, putOffFrom } : moved;
}
