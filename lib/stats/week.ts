import { type Day, daysFrom } from "../calendar";
import { blocksOn, type History, totalMinutes } from "../history";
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
