// What a restore makes of the data. It deletes nothing, and changes nothing unasked.
import { dequal } from "dequal";

import { SECOND } from "../calendar";
import { isMonthOverCapacity } from "../capacity";
import { changeSettings, type Data, EMPTY_DATA } from "../data";
import { withBlockLengths } from "../estimates";
import { sharedTime } from "../focusTime";
import { append } from "../history";
import { byId, indexById, sum, withRecord } from "../lists";
import { isPutOff } from "../milestone";
import {
  type ByMonth,
  findById,
  inOrder,
  mapRecords,
  type MonthlyRecord,
  remove,
  upsertAll,
} from "../months";
import { type Block, DEFAULT_SETTINGS, type Project, type Settings, type Task } from "../records";
import {
  type BackupContents,
  type PortableSettings,
  RECORD_KINDS,
  type RecordKind,
} from "./contents";
import { joinCadences, type Joined, joinProjects, type Match, type Side } from "./named";
import { choiceOf, isActive, isInFocus } from "../timer/state";

/** In characters: a month of about 300 blocks, and what a month's key takes beside its records. */
const LEAST_SPARE = 120_000;
const KEY_OVERHEAD = 55;

/** The app keeps these for itself, so a difference in one is nothing to ask about. */
const BOOKKEEPING: readonly string[] = [
  "easeOffDismissedOn",
  "easeOffAfterShipping",
  "milestoneGoalOffered",
  "cadenceBeforeMilestone",
] satisfies (keyof Settings)[];

export type Tally = Record<Match | "leftOut", number>;

export interface Preview {
  tallies: Record<RecordKind | "settings", Tally>;
  /** If older blocks have no room: the first month whose blocks do. */
  fitsFrom: string | null;
}

function tallyOf(matches: readonly Match[]): Tally {
  const counts = { fresh: 0, same: 0, filledIn: 0, different: 0, leftOut: 0 };
  for (const match of matches) counts[match] += 1;
  return counts;
}

const sizeOf = (value: unknown): number => JSON.stringify(value).length;

const newestFirst = <T>(months: ByMonth<T>): [string, readonly T[]][] =>
  Object.entries(months).sort(([a], [b]) => (a < b ? 1 : -1));

/** Newest month first, for as long as `room` lasts. A month that would pass 1 MB is passed over. */
function joinMonths<T extends MonthlyRecord>(
  mine: ByMonth<T>,
  incoming: ByMonth<T>,
  side: Side,
  room: number,
  isRival: (record: T) => boolean = () => false,
): { months: ByMonth<T>; tally: Tally; room: number; fitsFrom: string | null } {
  const own = indexById(inOrder(mine).flat());
  const tally = tallyOf([]);
  const taken: Record<string, T[]> = {};
  const replaced: T[] = [];
  let fitsFrom: string | null = null;
  let isFull = false;
  for (const [month, records] of newestFirst(incoming)) {
    const [fresh, different]: [T[], T[]] = [[], []];
    for (const record of records) {
      const twin = own.get(record.id);
      if (!twin) (isRival(record) ? different : fresh).push(record);
      else if (dequal(twin, record)) tally.same += 1;
      else different.push(record);
    }
    const growth =
      room < Infinity && fresh.length > 0 ? sizeOf(fresh) + (mine[month] ? 0 : KEY_OVERHEAD) : 0;
    isFull ||= growth > Math.max(room, 0);
    const fits = !isFull && !isMonthOverCapacity([...(mine[month] ?? []), ...fresh]);
    const wanted = [...(fits ? fresh : []), ...(side === "file" ? different : [])];
    if (wanted.length > 0) taken[month] = wanted;
    if (side === "file") replaced.push(...different.flatMap(({ id }) => own.get(id) ?? []));
    tally.different += different.length;
    tally[fits ? "fresh" : "leftOut"] += fresh.length;
    if (fits) [room, fitsFrom] = [room - growth, month];
  }
  const months = upsertAll(mine, taken, replaced);
  return isFull ? { months, tally, room: 0, fitsFrom } : { months, tally, room, fitsFrom: null };
}

/** Whether most of a file's block is here as another, such as one that was entered again by hand. */
function rivalTest(mine: ByMonth<Block>, incoming: ByMonth<Block>): (block: Block) => boolean {
  const own = inOrder(mine).flat();
  const inFile = indexById(own.length > 0 ? inOrder(incoming).flat() : []);
  const byDay = new Map<string, Block[]>();
  for (const block of own) if (!inFile.has(block.id)) append(byDay, block.day, block);
  return (block) => {
    const others = byDay.get(block.day);
    return (
      !!others &&
      2 * sum(others.map((other) => sharedTime(block, other))) > block.focusSecs * SECOND
    );
  };
}

/** One that is still at its default takes the file's value. One that was changed is a difference. */
function joinSettings(
  mine: Settings,
  theirs: PortableSettings | null,
  side: Side,
): { settings: Settings; tally: Tally } {
  const compared = Object.entries(theirs ?? {}).map(([name, value]) => {
    const [own, initial] = [mine, DEFAULT_SETTINGS].map(
      (settings) => settings[name as keyof Settings],
    );
    const unlessSame: Match = dequal(own, initial) ? "fresh" : "different";
    return { name, value, match: dequal(own, value) ? ("same" as const) : unlessSame };
  });
  const taken = compared.filter(
    ({ match }) => match === "fresh" || (match === "different" && side === "file"),
  );
  return {
    settings: { ...mine, ...Object.fromEntries(taken.map(({ name, value }) => [name, value])) },
    tally: tallyOf(
      compared.filter(({ name }) => !BOOKKEEPING.includes(name)).map(({ match }) => match),
    ),
  };
}

/** A file's task, under the id that its project has here. */
function inProjectHere(task: Task, theirs: Project | undefined, here: Project | undefined): Task {
  if (!here || here.id === task.projectId) return task;
  const { putOffFrom: _putOffFrom, ...moved } = { ...task, projectId: here.id };
  const staysPutOff = isPutOff(task, theirs) && here.milestoneDate === theirs?.milestoneDate;
  return staysPutOff ? { ...moved, putOffFrom: here.milestoneNumber } : moved;
}

/** An earlier release's task has the length that it has here, or else goes by the file's history. */
function tasksWithLengths(
  { settings, choice, ...records }: BackupContents,
  here: Data,
): ByMonth<Task> {
  return withBlockLengths({
    ...records,
    tasks: mapRecords(records.tasks, (task) =>
      task.blockMin > 0
        ? task
        : { ...task, blockMin: findById(here.tasks, task.id)?.blockMin ?? 0 },
    ),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    timer: { ...EMPTY_DATA.timer, ...choice },
  }).tasks;
}

/** Tasks with no project rejoin one that the file brings back. */
function withTasksRejoined(data: Data, backup: BackupContents, { here }: Joined<Project>): Data {
  const freed = new Set(data.settings.deletedProjectIds);
  const tasks = mapRecords(data.tasks, (task) => {
    const projectId = task.projectId === null ? findById(backup.tasks, task.id)?.projectId : null;
    const project = projectId && here.get(projectId);
    if (!project || (byId(data.projects, project.id) && !freed.has(projectId))) return task;
    // So that a second restore still knows, if a kill comes between the project and its tasks.
    freed.add(projectId);
    return inProjectHere(task, byId(backup.projects, projectId), project);
  });
  return changeSettings({ ...data, tasks }, { deletedProjectIds: [...freed] });
}

/** Once all is stored, the file's projects are no longer deleted ones that tasks may rejoin. */
export function withRestoreClosed(data: Data, { projects }: BackupContents): Data {
  const { deletedProjectIds: deleted } = data.settings;
  const deletedProjectIds = deleted.filter((id) => !byId(projects, id));
  return deletedProjectIds.length < deleted.length
    ? changeSettings(data, { deletedProjectIds })
    : data;
}

/** `room` is how many more characters the storage holds. */
export function restore(
  before: Data,
  backup: BackupContents,
  side: Side,
  room: number,
): { data: Data; preview: Preview } {
  const cadences = joinCadences(before.cadences, backup.cadences, side);
  const projects = joinProjects(before.projects, backup.projects, side);
  const data = withTasksRejoined(before, backup, projects);
  const { settings, tally } = joinSettings(data.settings, backup.settings, side);

  const recentMonth =
    room < Infinity
      ? newestFirst(backup.blocks)
          .slice(0, 3)
          .map(([, month]) => sizeOf(month))
      : [];
  const listsGrowth =
    sizeOf([cadences.list, projects.list]) - sizeOf([data.cadences, data.projects]);
  const theirTasks = mapRecords(tasksWithLengths(backup, data), (task) =>
    inProjectHere(task, byId(backup.projects, task.projectId), projects.here.get(task.projectId)),
  );
  const tasks = joinMonths(
    data.tasks,
    theirTasks,
    side,
    room - listsGrowth - Math.max(LEAST_SPARE, ...recentMonth),
  );
  // A record with the running block's id would end that block.
  const { timer } = data;
  const theirBlocks = isInFocus(timer) ? remove(backup.blocks, timer.block.id) : backup.blocks;
  const blocks = joinMonths(
    data.blocks,
    theirBlocks,
    side,
    tasks.room,
    rivalTest(data.blocks, theirBlocks),
  );

  const tallies = {
    blocks: blocks.tally,
    tasks: tasks.tally,
    projects: tallyOf(projects.matches),
    cadences: tallyOf(cadences.matches),
    settings: tally,
  };
  // The file's drafts were typed over its own records, and would be stale over others.
  const hasOwnTasks = inOrder(data.tasks).flat().length > tasks.tally.same;
  const takesDrafts =
    side === "file" ||
    (!hasOwnTasks && RECORD_KINDS.every((kind) => tallies[kind].different === 0));
  const drafts = takesDrafts ? backup.drafts.filter(({ id }) => !byId(data.drafts, id)) : [];
  const choice =
    !isActive(timer) && dequal(choiceOf(timer), choiceOf(EMPTY_DATA.timer)) && backup.choice;
  const unlessSame = <T>(old: T, changed: T): T => (dequal(old, changed) ? old : changed);
  return {
    preview: { tallies, fitsFrom: blocks.fitsFrom },
    data: {
      settings: unlessSame(before.settings, settings),
      cadences: unlessSame(before.cadences, cadences.list),
      projects: projects.list,
      tasks: tasks.months,
      blocks: blocks.months,
      drafts: drafts.reduce(withRecord, data.drafts),
      timer: choice
        ? unlessSame(timer, {
            ...timer,
            ...choice,
            cadenceId: cadences.here.get(choice.cadenceId)?.id ?? choice.cadenceId,
          })
        : timer,
    },
  };
}
