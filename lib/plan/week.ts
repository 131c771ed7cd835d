// The time that a project's tasks have been getting.
import { isOnTaskOf } from "../blockProject";
import { type Day, dayOf, daysUpTo, shiftDay, weekdayOf, workdayOf } from "../calendar";
import type { Records } from "../data";
import { blocksOn, type History, minutesOf, totalMinutes } from "../history";
import { sum } from "../lists";
import { monthOf } from "../months";
import { type Block, LIMITS, type Project, type Week } from "../records";
import { summariseTasks } from "../taskGroups";

const LEARNING_DAYS = 8 * 7;
const STEP_MIN = 15;

export interface Effort {
  /** Each weekday's mean. Null until there are 7 days to go by, and if all are 0. */
  learntWeek: Week | null;
  /** In the 7 days before today, once the project is that old. */
  minutesLastWeek: number | null;
}

/** The months before the project and all of its tasks were made need no walk. */
function monthsInLifeOf({ id, createdAt }: Project, history: History): (readonly Block[])[] {
  const made = monthOf(createdAt);
  const hasEarlierTask = (month: string): boolean =>
    month < made && summariseTasks(history.tasks[month] ?? []).projectIds.has(id);
  const first = Object.keys(history.tasks).sort().find(hasEarlierTask) ?? made;
  return Object.entries(history.blocks).map(([month, blocks]) => (month >= first ? blocks : []));
}

/** `days` are the minutes of each day up to yesterday. */
function weekdayMeans(days: readonly number[], today: Day): Week | null {
  const firstWeekday = weekdayOf(shiftDay(today, -days.length));
  const means = Array.from({ length: 7 }, (_, weekday) => {
    const same = days.filter((_minutes, index) => (firstWeekday + index) % 7 === weekday);
    const mean = STEP_MIN * Math.round(sum(same) / same.length / STEP_MIN);
    return Math.min(mean, LIMITS.weekday.max * 60);
  });
  return sum(means) > 0 ? means : null;
}

export function effortOn(
  project: Project,
  history: History,
  projects: Records["projects"],
  today: Day,
): Effort {
  const owners = { tasks: history.tasks, projects };
  const counts = (block: Block): boolean =>
    minutesOf(block) > 0 && isOnTaskOf(owners, project.id, block);
  const before = daysUpTo(shiftDay(today, -1), LEARNING_DAYS).map((day) =>
    totalMinutes(blocksOn(history, day).filter(counts)),
  );
  const firstDay = shiftDay(today, -LEARNING_DAYS);
  const isOld = monthsInLifeOf(project, history).some((month) =>
    month.some((block) => counts(block) && workdayOf(block, history.settings) < firstDay),
  );
  const firstWorked = before.findIndex((minutes) => minutes > 0);
  const days = firstWorked < 0 ? [] : before.slice(isOld ? 0 : firstWorked);
  const isWeekOld = days.length >= 7 || dayOf(Date.parse(project.createdAt)) <= shiftDay(today, -7);
  return {
    learntWeek: days.length >= 7 ? weekdayMeans(days, today) : null,
    minutesLastWeek: isWeekOld ? sum(before.slice(-7)) : null,
  };
}
