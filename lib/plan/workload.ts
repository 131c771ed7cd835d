// The work that is left on a project's open tasks.
import { type Day, MINUTE, workdayAt, workdayOf } from "../calendar";
import type { Records } from "../data";
import { estimatedMinutes } from "../estimates";
import { timeWithin } from "../focusTime";
import { type History, minutesOf, summarise } from "../history";
import { sum } from "../lists";
import type { Block, Project, Task } from "../records";
import { recentlyDone } from "../stats/multiplier";
import { openTasks } from "../taskGroups";
import { taskTotalsUpTo } from "../taskTotals";
import { runningRecord } from "../timer/blocks";

/** As if so much work had gone exactly as estimated, so that one small task moves little. */
const PRIOR_MIN = 600;
const LEAST_GUESS_MIN = 15;

interface TaskTime {
  task: Task;
  /** For an open task with hours left, only since the user said so. */
  spent: number;
}

/** The part of a plan that only a change of the history moves. */
export type Workload = Record<Task["status"], TaskTime[]>;

/** What finished tasks took, against their estimates. A fraction, so that halves round exactly. */
export type Overrun = Record<"taken" | "estimated", number>;

export interface PlannedTask {
  task: Task;
  minutesLeft: number;
  /** Its estimate, or what the user said, is used up. */
  isGuess: boolean;
}

/** What a block takes off a task's figure. */
function minutesOn({ id, status, left }: Task, block: Block | null): number {
  if (block?.taskId !== id) return 0;
  if (!left || status === "done") return minutesOf(block);
  const since = timeWithin(block, { from: Date.parse(left.saidAt), to: Infinity });
  return Math.min(minutesOf(block), Math.round(since / MINUTE));
}

function spentSinceSaid({ blocks, settings }: History, task: Task, today: Day): number {
  const own = Object.values(blocks)
    .filter((month) => summarise(month).byTask.has(task.id))
    .flat()
    .filter((block) => block.taskId === task.id && workdayOf(block, settings) <= today);
  return sum(own.map((block) => minutesOn(task, block)));
}

export function workloadOf(project: Project, history: History, today: Day): Workload {
  const totalsOf = taskTotalsUpTo(history, today);
  const timeOn = (task: Task): TaskTime => ({ task, spent: totalsOf(task.id).minutes });
  const open = openTasks(history.tasks)
    .filter((task) => task.projectId === project.id)
    .map((task) =>
      task.left ? { task, spent: spentSinceSaid(history, task, today) } : timeOn(task),
    );
  return { open, done: recentlyDone(history, today).map(timeOn) };
}

export function overrunOf(done: readonly TaskTime[], running: Block | null): Overrun {
  const takenBy = ({ task, spent }: TaskTime): number => spent + minutesOn(task, running);
  const timed = done.filter((time) => takenBy(time) > 0);
  const estimated = PRIOR_MIN + sum(timed.map(({ task }) => estimatedMinutes(task)));
  return { estimated, taken: Math.max(PRIOR_MIN + sum(timed.map(takenBy)), estimated) };
}

function countedDown(whole: number, { task, spent }: TaskTime, running: Block | null): PlannedTask {
  const unspent = whole - spent - minutesOn(task, running);
  const guess = Math.max(Math.round(whole / 3), LEAST_GUESS_MIN);
  return { task, minutesLeft: unspent > 0 ? unspent : guess, isGuess: unspent <= 0 };
}

export function plannedTask(time: TaskTime, overrun: Overrun, running: Block | null): PlannedTask {
  const expected = Math.round((estimatedMinutes(time.task) * overrun.taken) / overrun.estimated);
  return countedDown(time.task.left?.minutes ?? expected, time, running);
}

/** What the plan counts for a task, if it goes by what the user said was left. */
export function saidMinutesLeft(records: Records, task: Task, now: number): number | null {
  if (!task.left) return null;
  const time = { task, spent: spentSinceSaid(records, task, workdayAt(now, records.settings)) };
  return countedDown(task.left.minutes, time, runningRecord(records.timer, now)).minutesLeft;
}
