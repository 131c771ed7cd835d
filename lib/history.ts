// Looks up blocks through a summary of each month, so that no screen walks the whole history.
import { type Day, shiftDay, workdayOf } from "./calendar";
import type { Data } from "./data";
import { memoizeWeak } from "./memoize";
import { type ByMonth, inOrder, monthOf } from "./months";
import type { Block, Settings, Task } from "./records";

/** What every figure is worked out from. */
export type History = Pick<Data, "blocks" | "tasks" | "settings">;

const sharedHistory = memoizeWeak((blocks: ByMonth<Block>) =>
  memoizeWeak((tasks: ByMonth<Task>) =>
    memoizeWeak((settings: Settings): History => ({ blocks, tasks, settings })),
  ),
);

/** The same object until one of its parts changes, so that a screen can depend on it. */
export const historyOf = ({ blocks, tasks, settings }: History): History =>
  sharedHistory(blocks)(tasks)(settings);

export interface Totals {
  completed: number;
  minutes: number;
}

export interface MonthSummary {
  /** By calendar day, whatever the hour at which the user's day starts. */
  byDay: Map<Day, Block[]>;
  byTask: Map<string, Totals>;
  /** The months in which those tasks were created. */
  taskMonths: string[];
  cadenceIds: Set<string>;
  prompts: Block[];
}

export function tally<Key>(counts: Map<Key, number>, key: Key, amount: number): void {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

export function append<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export const countCompleted = (blocks: readonly Block[]): number =>
  blocks.filter((block) => block.completed).length;

/** Rounded per block, so that chart, log and export add up alike. */
export const minutesOf = ({ focusSecs }: Pick<Block, "focusSecs">): number =>
  Math.round(focusSecs / 60);

export const totalMinutes = (blocks: readonly Block[]): number =>
  blocks.reduce((sum, block) => sum + minutesOf(block), 0);

/** A block that was stopped within its first minute was a slip, not a use of its cadence. */
export const wasWorked = (block: Block): boolean => block.focusSecs >= 60;

export const summarise = memoizeWeak((blocks: readonly Block[]): MonthSummary => {
  const byDay = new Map<Day, Block[]>();
  const byTask = new Map<string, Totals>();
  const cadenceIds = new Set<string>();
  const prompts: Block[] = [];
  for (const block of blocks) {
    append(byDay, block.day, block);
    if (wasWorked(block)) cadenceIds.add(block.cadenceId);
    if (block.prompt) prompts.push(block);
    if (block.taskId === null) continue;
    let totals = byTask.get(block.taskId);
    if (!totals) byTask.set(block.taskId, (totals = { completed: 0, minutes: 0 }));
    if (block.completed) totals.completed += 1;
    totals.minutes += minutesOf(block);
  }
  const taskMonths = [...new Set([...byTask.keys()].map(monthOf))];
  return { byDay, byTask, taskMonths, cadenceIds, prompts };
});

export const summaries = memoizeWeak((blocks: ByMonth<Block>) => inOrder(blocks).map(summarise));

const datesOf = (day: Day, { dayStartHour }: Settings): Day[] =>
  dayStartHour === 0 ? [day] : [day, shiftDay(day, 1)];

export const monthsHolding = (day: Day, settings: Settings): string[] =>
  datesOf(day, settings).map(monthOf);

/** By id a corrected or added block would be out of place. */
const earliestFirst = (a: Block, b: Block): number =>
  (a.startedAt === b.startedAt ? a.id < b.id : a.startedAt < b.startedAt) ? -1 : 1;

/** The blocks that count for a day, earliest first. */
export const blocksOn = ({ blocks, settings }: History, day: Day): Block[] =>
  datesOf(day, settings)
    .flatMap((date) => {
      const month = blocks[monthOf(date)];
      return (month && summarise(month).byDay.get(date)) ?? [];
    })
    .filter((block) => settings.dayStartHour === 0 || workdayOf(block, settings) === day)
    .sort(earliestFirst);

/** Blocks of these days may reach into day 0, also from another zone. */
export const DAYS_AROUND = [-2, -1, 0, 1, 2];

export const blocksAround = (history: History, day: Day): Block[] =>
  DAYS_AROUND.flatMap((by) => blocksOn(history, shiftDay(day, by)));

/** None, unless the clock or the zone has been set back. */
export const blocksAfter = ({ blocks, settings }: History, day: Day): Block[] =>
  Object.keys(blocks)
    .filter((month) => month >= monthOf(day))
    .flatMap((month) => [...summarise(blocks[month] ?? []).byDay])
    .flatMap(([date, sameDay]) => (date > day ? sameDay : []))
    .filter((block) => workdayOf(block, settings) > day);

export const waitingPrompts = memoizeWeak((blocks: ByMonth<Block>) =>
  summaries(blocks)
    .flatMap(({ prompts }) => prompts)
    .sort(earliestFirst),
);
