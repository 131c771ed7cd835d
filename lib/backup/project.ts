// One project, as it is here and in a file. Whichever side wins, what has shipped stays shipped.
import { endsMilestone, NO_MILESTONE } from "../milestone";
import type { Project, ShippedMilestone, Task } from "../records";
import type { Side } from "./comparison";

/** Two phones can each ship one milestone, and one of them may have moved its date first. */
function recapsOnlyIn(project: Project, other: Project): ShippedMilestone[] {
  const pairings: ((a: ShippedMilestone, b: ShippedMilestone) => boolean)[] = [
    (a, b) => a.shippedAt === b.shippedAt,
    (a, b) => a.name === b.name && a.dueOn === b.dueOn,
    (a, b) => project.id === other.id && (a.name === b.name || a.dueOn === b.dueOn),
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

/** Whether the milestone that `project` counts down to has shipped on the other side, on any date. */
function hasShippedIn(other: Project, project: Project): boolean {
  const date = project.milestoneDate ?? "";
  const isAhead = other.id === project.id && other.milestoneNumber > project.milestoneNumber;
  return recapsOnlyIn(other, project).some(
    ({ name, dueOn }) =>
      isAhead || dueOn === date || (name === project.milestoneName && dueOn > date),
  );
}

export function mergeProject(own: Project, theirs: Project, side: Side): Project {
  const [isNamesake, fileWins] = [own.id !== theirs.id, side === "file"];
  const newRecaps = recapsOnlyIn(theirs, own);
  const shipped = [...own.shipped, ...newRecaps].sort((a, b) =>
    a.shippedAt < b.shippedAt ? -1 : 1,
  );

  // Unasked, only the recap of this very date ends the milestone here.
  const hasShipped = fileWins
    ? hasShippedIn(theirs, own)
    : newRecaps.some(({ dueOn }) => dueOn === own.milestoneDate);
  const kept = hasShipped ? NO_MILESTONE : own;
  const wasClearedSince = !isNamesake && own.milestoneNumber > theirs.milestoneNumber;
  const isWanted = fileWins || (!kept.milestoneDate && !wasClearedSince);
  const next = isWanted && theirs.milestoneDate && !hasShippedIn(own, theirs) ? theirs : kept;
  const hasEnded = endsMilestone(own, kept) || endsMilestone(own, next);
  const isAnother = hasEnded || (!own.milestoneDate && next === theirs);

  return {
    ...(fileWins && !isNamesake ? theirs : own),
    milestoneName: next.milestoneName,
    milestoneDate: next.milestoneDate,
    milestoneTime: next.milestoneTime,
    milestoneNumber: Math.max(
      own.milestoneNumber + Number(hasEnded),
      isAnother ? theirs.milestoneNumber : 0,
    ),
    shipped,
    canUndoShipping:
      !next.milestoneDate &&
      [own, theirs].some((each) => each.canUndoShipping && each.shipped.at(-1) === shipped.at(-1)),
    week: fileWins || (isNamesake && !own.week) ? (theirs.week ?? own.week) : own.week,
    // An earlier release's blocks count for it from then.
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
