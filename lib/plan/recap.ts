// What went into a milestone since the project's last one.
import { shiftDay, toIso, workdayOf } from "../calendar";
import { countCompleted, type History, totalMinutes } from "../history";
import { isMilestoneWork } from "../milestone";
import { monthOf } from "../months";
import type { Project, Recap } from "../records";
import { disciplineSplit } from "../stats/week";

const DISCIPLINES_SHOWN = 3;
/** A block can end this many days after the day it is filed under, in another zone. */
const OVERLAP_DAYS = 2;

export function recapOf(
  { blocks, tasks, settings }: History,
  project: Project,
  now: number,
): Recap {
  const last = project.shipped.at(-1);
  const until = toIso(now);
  const isInPeriod = (instant: string | null): boolean =>
    instant !== null && instant > (last?.shippedAt ?? "") && instant <= until;

  const firstMonth = last ? monthOf(shiftDay(last.shippedOn, -OVERLAP_DAYS)) : "";
  // By their ends, so that a block that ran through the last shipping counts once, here.
  const ended = Object.entries(blocks).flatMap(([month, records]) =>
    month >= firstMonth ? records.filter((block) => isInPeriod(block.endedAt)) : [],
  );
  const own = Object.values(tasks).flatMap((month) =>
    month.filter((task) => task.projectId === project.id),
  );
  const ownIds = new Set<string | null>(own.map((task) => task.id));
  const onTasks = ended.filter((block) => ownIds.has(block.taskId));
  const withNoTask = ended.filter(
    (block) => block.taskId === null && block.endedAt > project.createdAt,
  );
  // Someone who times by discipline alone has still worked on the milestone above their timer.
  const usesNoTasks = project.active && onTasks.length === 0 && withNoTask.length > 0;
  const counted = usesNoTasks ? withNoTask : onTasks;

  const milestoneDays = counted.filter(isMilestoneWork).map((block) => workdayOf(block, settings));
  return {
    basis: usesNoTasks ? "noTask" : "tasks",
    minutes: totalMinutes(counted),
    blocks: countCompleted(counted),
    tasksDone: own.filter((task) => isInPeriod(task.completedAt)).length,
    milestoneDays: new Set(milestoneDays).size,
    disciplines: disciplineSplit(counted).slice(0, DISCIPLINES_SHOWN),
  };
}
