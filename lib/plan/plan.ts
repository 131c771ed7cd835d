// A project's open work, against the time that it has before its deadline.
import { isOnTaskOf } from "../blockProject";
import { dayOf, workdayAt, workdayOf } from "../calendar";
import type { Records } from "../data";
import { blocksOn, type History, historyOf, totalMinutes } from "../history";
import { oldestFirst, sum } from "../lists";
import { memoizeLast, memoizeWeak } from "../memoize";
import { type Deadline, deadlineOf, dueAt, isPutOff } from "../milestone";
import type { Project, Week } from "../records";
import { type Forecast, forecastOf, lastDayOf, type Verdict } from "./forecast";
import { effortOn } from "./week";
import { overrunOf, type PlannedTask, plannedTask, workloadOf } from "./workload";
import { runningRecord } from "../timer/blocks";
import type { Timer } from "../timer/state";

/** A typed week is in doubt once the last 7 days had less of it than this. */
const KEPT_SHARE = 3 / 4;

export interface Plan {
  deadline: Deadline;
  hasPassed: boolean;
  /** What each estimate is multiplied by. */
  overrun: number;
  /** The open tasks in the milestone, and those put off until after it. Most work first. */
  included: PlannedTask[];
  putOff: PlannedTask[];
  /** Of the included tasks. */
  minutesLeft: number;
  /** What the project's tasks have had today. The last day lasts until the deadline. */
  minutesToday: number;
  /** The typed week, or else the learnt one. */
  week: Week | null;
  learntWeek: Week | null;
  /** What the last 7 days had, if that is well short of the typed week. */
  shortWeek: number | null;
  /** Null with no week, with no open task, and once the deadline has passed. */
  forecast: Forecast | null;
}

export type Outlook = Verdict | "noWeek" | "noTasks" | "allPutOff" | "overdue";

export function outlookOf({ forecast, hasPassed, included, putOff }: Plan): Outlook {
  if (forecast) return forecast.verdict;
  if (hasPassed) return "overdue";
  if (included.length > 0) return "noWeek";
  return putOff.length > 0 ? "allPutOff" : "noTasks";
}

/** The running block counts as far as it has come, since the clock has lost those minutes. */
function planAt(
  project: Project,
  history: History,
  projects: Records["projects"],
  timer: Timer,
  now: number,
): Plan | null {
  const deadline = deadlineOf(project, dayOf(now));
  if (!deadline) return null;
  const { settings, tasks } = history;
  const today = workdayAt(now, settings);
  const steps = stepsFor(project);
  const workload = steps.workload(project, history, today);
  const { learntWeek, minutesLastWeek } = steps.effort(project, history, projects, today);

  const running = runningRecord(timer, now);
  const overrun = overrunOf(workload.done, running);
  const open = workload.open
    .map((time) => plannedTask(time, overrun, running))
    .sort((a, b) => b.minutesLeft - a.minutesLeft || oldestFirst(a.task, b.task));
  const included = open.filter(({ task }) => !isPutOff(task, project));
  const minutesLeft = sum(included.map((task) => task.minutesLeft));

  const day = today < lastDayOf(deadline) ? today : lastDayOf(deadline);
  const spent = totalMinutes(
    [...new Set([day, today])]
      .flatMap((each) => blocksOn(history, each))
      .concat(running && workdayOf(running, settings) >= day ? running : [])
      .filter((block) => isOnTaskOf({ tasks, projects }, project.id, block)),
  );
  const week = project.week ?? learntWeek;
  const hasPassed = now >= dueAt(deadline);
  const isWeekShort =
    project.week && (minutesLastWeek ?? Infinity) < KEPT_SHARE * sum(project.week);
  return {
    deadline,
    hasPassed,
    overrun: overrun.taken / overrun.estimated,
    included,
    putOff: open.filter(({ task }) => isPutOff(task, project)),
    minutesLeft,
    minutesToday: spent,
    week,
    learntWeek,
    shortWeek: isWeekShort ? minutesLastWeek : null,
    forecast:
      week && included.length > 0 && !hasPassed
        ? forecastOf(minutesLeft, week, deadline, { ...settings, day, now, spent })
        : null,
  };
}

/** Each step keeps its last result, so screens share one plan, and a new minute measures no history. */
const stepsFor = memoizeWeak((_project: Project) => ({
  workload: memoizeLast(workloadOf),
  effort: memoizeLast(effortOn),
  plan: memoizeLast(planAt),
}));

/** Null for a project with no milestone. */
export const planOf = (records: Records, project: Project, now: number): Plan | null =>
  stepsFor(project).plan(project, historyOf(records), records.projects, records.timer, now);
