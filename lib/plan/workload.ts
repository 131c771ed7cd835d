// What the history says about a project: the part of its plan that the time of day does not move.
import type { Day } from "../calendar";
import type { History } from "../history";
import { isPutOff } from "../milestone";
import type { Project, Task } from "../records";
import { openTasks } from "../taskGroups";
import { taskTotalsUpTo } from "../taskTotals";
import { effortOn, type Pace } from "./pace";
import { type CadenceChoice, type Rate, rateOf } from "./rate";

export interface PlannedTask {
  task: Task;
  minutesLeft: number;
  /** It has had more time than its estimate allows. */
  isOverrun: boolean;
}

export interface Workload {
  rate: Rate;
  /** The open tasks in the milestone, and those put off until after it. Most work first. */
  included: PlannedTask[];
  putOff: PlannedTask[];
  /** Of the included tasks. */
  minutesLeft: number;
  pace: Pace | null;
  minutesToday: number;
}

export function workloadOf(
  history: History,
  project: Project,
  today: Day,
  cadences: CadenceChoice,
): Workload {
  const rate = rateOf(history, today, cadences);
  const totalsOf = taskTotalsUpTo(history, today);
  const open = openTasks(history.tasks)
    .filter((task) => task.projectId === project.id)
    .map((task) => {
      const unspent = task.estimateBlocks * rate.minutes - totalsOf(task.id).minutes;
      // A task that is still open always has something left.
      return { task, minutesLeft: Math.max(unspent, rate.minutes / 2), isOverrun: unspent < 0 };
    })
    .sort((a, b) => b.minutesLeft - a.minutesLeft || (a.task.id < b.task.id ? -1 : 1));
  const included = open.filter(({ task }) => !isPutOff(task, project));
  return {
    rate,
    included,
    putOff: open.filter(({ task }) => isPutOff(task, project)),
    minutesLeft: included.reduce((sum, { minutesLeft }) => sum + minutesLeft, 0),
    ...effortOn(history, project.id, today),
  };
}
