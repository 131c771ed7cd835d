// How the time divides: by discipline over a week, and by the hour of the day.
import { type Day, daysFrom, daysUpTo, hourOf } from "../calendar";
import { blocksOn, type History, tally, totalMinutes } from "../history";
import { type Block, type Discipline, DISCIPLINES } from "../records";

export interface DisciplineMinutes {
  discipline: Discipline;
  minutes: number;
}

/** The disciplines that these blocks gave any minutes, largest first. Stopped blocks count. */
export function disciplineSplit(blocks: readonly Block[]): DisciplineMinutes[] {
  return DISCIPLINES.flatMap((discipline) => {
    const minutes = totalMinutes(blocks.filter((block) => block.discipline === discipline));
    return minutes > 0 ? { discipline, minutes } : [];
  }).sort((a, b) => b.minutes - a.minutes);
}

export const blocksOfWeek = (history: History, monday: Day): Block[] =>
  daysFrom(monday, 7).flatMap((day) => blocksOn(history, day));

export const weekSplit = (history: History, monday: Day): DisciplineMinutes[] =>
  disciplineSplit(blocksOfWeek(history, monday));

/** Completed blocks of the last 30 days, counted by the hour in which they started. */
export function blocksByHour(history: History, today: Day): number[] {
  const counts = new Map<number, number>();
  for (const block of daysUpTo(today, 30).flatMap((day) => blocksOn(history, day))) {
    if (block.completed) tally(counts, hourOf(block.time), 1);
  }
  return Array.from({ length: 24 }, (_, hour) => counts.get(hour) ?? 0);
}
