import { type Day, daysFrom } from "../calendar";
import { blocksOn, totalMinutes } from "../history";
import type { ByMonth } from "../months";
import { type Block, type Discipline, DISCIPLINES } from "../records";

export interface DisciplineMinutes {
  discipline: Discipline;
  minutes: number;
}

/** The disciplines worked on in a week, largest first. Stopped blocks count. */
export function weekSplit(blocks: ByMonth<Block>, monday: Day): DisciplineMinutes[] {
  const week = daysFrom(monday, 7).flatMap((day) => blocksOn(blocks, day));
  return DISCIPLINES.flatMap((discipline) => {
    const own = week.filter((block) => block.discipline === discipline);
    return own.length > 0 ? { discipline, minutes: totalMinutes(own) } : [];
  }).sort((a, b) => b.minutes - a.minutes);
}
