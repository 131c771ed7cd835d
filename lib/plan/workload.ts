// The work that is left on a project's open tasks.
import { type Day, MINUTE, workdayAt, workdayOf } from "../calendar";
import type { Records } from "../data";
import { timeWithin } from "../focusTime";
import { type History, minutesOf, summarise } from "../history";
import { sum } from "../lists";
import type { Block, Project, Task } from "../records";
import { openTasks } from "../taskGroups";
import { taskTotalsUpTo } from "../taskTotals";
import type { Rate } from "./rate";
import { type Effort, effortOn } from "./week";
import { runningRecord } from "../timer/blocks";

/** However much time an open task has had, this share of its estimate is still to come. */
const LEAST_SHARE_LEFT = 1 / 3;
const LEAST_SAID_MINUTES = 10;

export interface TaskTime {
  task: Task;
  spent: number;
  /** Since the user said how much was left. */
  spentSinceSaid: number;
}

/** The part of a plan that only a change of the history moves. */
export interface Workload extends Effort {
  rate: Rate;
  open: TaskTime[];
}

export interface PlannedTask {
  task: Task;
  minutesLeft: number;
  /** It has outrun its estimate, or what the user said, so `minutesLeft` is a guess. */
  isOverrun: boolean;
}

const minutesSince = (instant: string, block: Block): number =>
  Math.min(
    minutesOf(block),
    timeWithin(block, { from: Date.parse(instant), to: Infinity }) / MINUTE,
  );

function spentSinceSaid({ blocks, settings }: History, { id, left }: Task, today: Day): number {
  if (!left) return 0;
  const later = Object.values(blocks)
    .filter((month) => summarise(month).byTask.has(id))
    .flat()
    .filter((block) => block.taskId === id && workdayOf(block, settings) <= today);
  return sum(later.map((block) => minutesSince(left.saidAt, block)));
}

export function workloadOf(history: History, project: Project, today: Day, rate: Rate): Workload {
  const totalsOf = taskTotalsUpTo(history, today);
  const open = openTasks(history.tasks)
    .filter((task) => task.projectId === project.id)
    .map((task) => ({
      task,
      spent: totalsOf(task.id).minutes,
      spentSinceSaid: spentSinceSaid(history, task, today),
    }));
  return { rate, open, ...effortOn(history, project, today) };
}

function countDown({ left, id }: Task, spent: number, running: Block | null): number | null {
  if (!left) return null;
  return left.minutes - spent - (running?.taskId === id ? minutesSince(left.saidAt, running) : 0);
}

/** What the user said was left of a task, less the time that it has had since. */
export function saidMinutesLeft(records: Records, task: Task, now: number): number | null {
  const spent = spentSinceSaid(records, task, workdayAt(now, records.settings));
  const minutes = countDown(task, spent, runningRecord(records.timer, now));
  return minutes === null ? null : Math.max(minutes, LEAST_SAID_MINUTES);
}

export function plannedTask(time: TaskTime, rate: number, running: Block | null): PlannedTask {
  const { task } = time;
  const said = countDown(task, time.spentSinceSaid, running);
  if (said !== null)
    return { task, minutesLeft: Math.max(said, LEAST_SAID_MINUTES), isOverrun: said < 0 };
  const whole = task.estimateBlocks * rate;
  const unspent = whole - time.spent - (running?.taskId === task.id ? minutesOf(running) : 0);
  const minutesLeft = Math.max(unspent, whole * LEAST_SHARE_LEFT, rate / 2);
  return { task, minutesLeft, isOverrun: unspent < 0 };
}
