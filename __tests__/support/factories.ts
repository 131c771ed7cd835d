// Seeded histories for the benchmark, the screenshots and the tests.
import { SPRINT } from "@/lib/cadences";
import { type Day, MINUTE, shiftDay, startOf, toIso } from "@/lib/calendar";
import { type Data, EMPTY_DATA } from "@/lib/data";
import { idAt, oldestFirst } from "@/lib/lists";
import { groupByMonth, type ByMonth, type MonthlyRecord } from "@/lib/months";
import { type Block, DISCIPLINES, type Project, type Settings, type Task } from "@/lib/records";
import { liveBlock } from "@/lib/timer/blocks";
import { encode } from "@/state/storage/codec";
import { changedKeys, nameOf, valueAt } from "@/state/storage/keys";

const BLOCKS_PER_TASK = 5;
const OPEN_TASKS = 12;

const TITLES = [
  "Cave tileset, second pass",
  "Boss arena greybox",
  "Save system",
  "Footstep sounds",
  "Update the press kit",
  "Controller remapping",
];
const NOTES = [
  "",
  "Shader cache was stale",
  "Cut the second phase, it dragged",
  "Jump feels right with 80 ms of grace",
];

/** Park and Miller's generator: whole numbers below `limit`, the same for the same seed. */
function seeded(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => (state = (state * 48_271) % 2_147_483_647) % limit;
}

export const byMonth = <T extends MonthlyRecord>(records: readonly T[]): ByMonth<T> =>
  groupByMonth([...records].sort(oldestFirst));

export function finishedBlock(at: number, changes: Partial<Block> = {}): Block {
  const plan = { cadence: SPRINT, taskId: null, discipline: "Code" } as const;
  const {
    projectId: _projectId,
    breakMin: _breakMin,
    unattended: _unattended,
    partsSecs: _partsSecs,
    pauses: _pauses,
    bellLagMs: _bellLagMs,
    ...start
  } = liveBlock(plan, at, false);
  const focusSecs = changes.focusSecs ?? SPRINT.focusMin * 60;
  return {
    ...start,
    endedAt: toIso(at + focusSecs * 1000),
    focusSecs,
    completed: true,
    note: "",
    prompt: null,
    ...changes,
  };
}

export const openTask = (at: number, changes: Partial<Task> = {}): Task => ({
  id: idAt(at),
  projectId: null,
  title: "Fix the Steam Deck build",
  discipline: "Build",
  estimateBlocks: 4,
  blockMin: SPRINT.focusMin,
  status: "open",
  completedAt: null,
  createdAt: toIso(at),
  ...changes,
});

export const projectDue = (milestoneDate: Day, changes: Partial<Project> = {}): Project => ({
  id: idAt(0),
  name: "Moth Lantern",
  milestoneName: "Vertical Slice",
  milestoneDate,
  milestoneTime: null,
  active: true,
  createdAt: toIso(0),
  offerDismissedFor: [],
  shipQuestionDismissedOn: null,
  shipped: [],
  canUndoShipping: false,
  putOffDismissedFor: [],
  milestoneNumber: 0,
  week: null,
  ...changes,
});

/** `count` blocks, about 3,000 to a year and ending yesterday, with a task for every five. */
export function history(count: number, today: Day, seed = 1): Data {
  const random = seeded(seed);
  const pick = <T>(options: readonly T[]): T => options[random(options.length)] as T;

  const starts: number[] = [];
  for (let day = shiftDay(today, -1); starts.length < count; day = shiftDay(day, -1)) {
    const morning = startOf(day).setHours(8 + random(5));
    const blocksToday = random(8) === 0 ? random(3) : 4 + random(12);
    for (let n = blocksToday - 1; n >= 0 && starts.length < count; n--)
      starts.push(morning + n * 40 * MINUTE);
  }
  starts.reverse();

  const project = projectDue(shiftDay(today, 12));
  const tasks: Task[] = [];
  const blocks = starts.map((at, index) => {
    if (index % BLOCKS_PER_TASK === 0) {
      const isOpen = index >= count - OPEN_TASKS * BLOCKS_PER_TASK;
      tasks.push(
        openTask(at, {
          projectId: random(4) === 0 ? null : project.id,
          title: pick(TITLES),
          discipline: pick(DISCIPLINES),
          estimateBlocks: 1 + random(6),
          status: isOpen ? "open" : "done",
          completedAt: isOpen ? null : toIso(starts[index + BLOCKS_PER_TASK] ?? at),
        }),
      );
    }
    const { id: taskId, discipline } = tasks.at(-1) as Task;
    const stopped = random(20) === 0 && { completed: false, focusSecs: random(1500) };
    return finishedBlock(at, {
      taskId,
      discipline,
      projectId: project.id,
      note: pick(NOTES),
      ...stopped,
    });
  });
  return { ...EMPTY_DATA, projects: [project], tasks: byMonth(tasks), blocks: byMonth(blocks) };
}

/** Empty data, with these parts in place. */
export const dataOf = (parts: Partial<Data>, settings: Partial<Settings> = {}): Data => ({
  ...EMPTY_DATA,
  settings: { ...EMPTY_DATA.settings, ...settings },
  ...parts,
});

/** The storage keys and values that the app would have written for this data. */
export function stored(changes: Partial<Data>): [string, string][] {
  const data = { ...EMPTY_DATA, ...changes };
  return changedKeys(EMPTY_DATA, data).map((key) => [nameOf(key), encode(valueAt(data, key))]);
}
