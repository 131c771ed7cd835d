// What a restore makes of the data. It deletes nothing, and changes nothing unasked.
import { dequal } from "dequal";

import { changeSettings, type Data, EMPTY_DATA } from "../data";
import { withBlockLengths } from "../estimates";
import { byId, oldestFirst } from "../lists";
import { type ByMonth, findById, inOrder, mapRecords, remove } from "../months";
import { type Block, type Cadence, DEFAULT_SETTINGS, type Project, type Task } from "../records";
import { blockRules } from "./blocks";
import type { Difference, Side, Tally } from "./comparison";
import { type BackupContents, RECORD_KINDS, type RecordKind } from "./contents";
import { joinMonths, newestMonthsFirst, sizeOf } from "./monthly";
import { joinCadences, type Joined, joinProjects } from "./named";
import { taskInProject } from "./project";
import { joinSettings, type SettingDifference } from "./settings";
import { runningRecord } from "../timer/blocks";
import { choiceOf, isActive } from "../timer/state";

/** In characters: a month of about 300 blocks. */
const LEAST_SPARE = 120_000;

export interface Preview {
  tallies: Record<RecordKind | "settings", Tally>;
  differences: {
    blocks: Difference<Block>[];
    tasks: Difference<Task>[];
    projects: Difference<Project>[];
    cadences: Difference<Cadence>[];
    settings: SettingDifference[];
  };
  /** The file's blocks that stay out, as they share a minute with one that is here. */
  overlapping: Block[];
  /** If older blocks have no room: the first month whose blocks do. */
  fitsFrom: string | null;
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

/** A block follows its project to the namesake that it has joined. */
function inJoinedProject(block: Block, { results }: Joined<Project>): Block {
  const projectId = results.get(block.projectId)?.id ?? block.projectId;
  return projectId === block.projectId ? block : { ...block, projectId };
}

/** A prompt that was answered here is not asked again. */
const withoutAnsweredPrompt = (block: Block, here: Data): Block =>
  block.prompt && findById(here.blocks, block.id)?.prompt === null
    ? { ...block, prompt: null }
    : block;

/** What stays free for the coming month, going by the file's last three. */
const spareRoom = ({ blocks }: BackupContents): number =>
  Math.max(LEAST_SPARE, ...newestMonthsFirst(blocks).slice(0, 3).map(sizeOf));

/** Tasks with no project rejoin one that the file brings back. */
function withTasksRejoined(data: Data, backup: BackupContents, { results }: Joined<Project>): Data {
  const freed = new Set(data.settings.deletedProjectIds);
  const tasks = mapRecords(data.tasks, (task) => {
    const projectId = task.projectId === null ? findById(backup.tasks, task.id)?.projectId : null;
    const project = projectId && results.get(projectId);
    if (!project || (byId(data.projects, project.id) && !freed.has(projectId))) return task;
    // So that a second restore still knows, if a kill comes between the project and its tasks.
    freed.add(projectId);
    return taskInProject(task, byId(backup.projects, projectId), project);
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
  now: number,
): { data: Data; preview: Preview } {
  const cadences = joinCadences(before.cadences, backup.cadences, side);
  const projects = joinProjects(before.projects, backup.projects, side);
  const data = withTasksRejoined(before, backup, projects);

  const listsGrowth =
    sizeOf([cadences.list, projects.list]) - sizeOf([data.cadences, data.projects]);
  const roomLeft = room < Infinity ? room - listsGrowth - spareRoom(backup) : room;
  const theirTasks = mapRecords(tasksWithLengths(backup, data), (task) =>
    taskInProject(
      task,
      byId(backup.projects, task.projectId),
      projects.results.get(task.projectId),
    ),
  );
  const tasks = joinMonths(data.tasks, theirTasks, side, roomLeft);

  const { timer } = data;
  const running = runningRecord(timer, now);
  // A record with the running block's id would end that block.
  const theirBlocks = mapRecords(
    running ? remove(backup.blocks, running.id) : backup.blocks,
    (block) => withoutAnsweredPrompt(inJoinedProject(block, projects), data),
  );
  const ownBlocks = mapRecords(data.blocks, (block) => inJoinedProject(block, projects));
  const rules = blockRules(
    inOrder(ownBlocks)
      .flat()
      .concat(running ?? []),
    theirBlocks,
  );
  const blocks = joinMonths(ownBlocks, theirBlocks, side, tasks.room, rules);

  const isNewPhone =
    data.settings.lastBackupAt !== backup.savedAt &&
    [tasks, blocks].every(({ tally }) => tally.same + tally.different === 0) &&
    !backup.projects.some(({ id }) => byId(data.projects, id)) &&
    !backup.cadences.some(({ id }) => byId(data.cadences, id));
  const settings = joinSettings(data.settings, backup.settings, side, isNewPhone);

  const tallies = {
    blocks: blocks.tally,
    tasks: tasks.tally,
    projects: projects.tally,
    cadences: cadences.tally,
    settings: settings.tally,
  };
  const differences = {
    blocks: blocks.differences,
    tasks: tasks.differences,
    projects: projects.differences,
    cadences: cadences.differences,
    settings: settings.differences,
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
    preview: { tallies, differences, overlapping: blocks.refused, fitsFrom: blocks.fitsFrom },
    data: {
      settings: unlessSame(before.settings, settings.settings),
      cadences: unlessSame(before.cadences, cadences.list),
      projects: unlessSame(before.projects, projects.list),
      tasks: tasks.months,
      blocks: blocks.months,
      drafts: drafts.length > 0 ? [...data.drafts, ...drafts].sort(oldestFirst) : data.drafts,
      timer: choice
        ? unlessSame(timer, {
            ...timer,
            ...choice,
            cadenceId: cadences.results.get(choice.cadenceId)?.id ?? choice.cadenceId,
          })
        : timer,
    },
  };
}
