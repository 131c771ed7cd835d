import { type Day, daysFrom } from "../calendar";
import { blocksOn, type History, totalMinutes } from "../history";
import { type Discipline, DISCIPLINES } from "../records";

export interface DisciplineMinutes {
  discipline: Discipline;
  minutes: number;
}

/** The disciplines worked on in a week, largest first. Stopped blocks count. */
export function weekSplit(history: History, monday: Day): DisciplineMinutes[] {
  const week = daysFrom(monday, 7).flatMap((day) => blocksOn(history, day));
  return DISCIPLINES.flatMap((discipline) => {
    const minutes = totalMinutes(week.filter((block) => block.discipline === discipline));
    return minutes > 0 ? { discipline, minutes } : [];
  }).sort((a, b) => b.minutes - a.minutes);
}
