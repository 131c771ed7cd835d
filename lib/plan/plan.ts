// A project's open work, against the time that it has before its deadline.
import { dayOf, workdayAt, workdayOf } from "../calendar";
import type { Records } from "../data";
import { type History, historyOf, minutesOf } from "../history";
import { oldestFirst, sum } from "../lists";
import { memoizeLast, memoizeWeak } from "../memoize";
import { type Deadline, deadlineOf, isPutOff } from "../milestone";
import type { Project, Week } from "../records";
import { type Forecast, forecastOf, todayBefore, type Verdict } from "./forecast";
import { isOnProject, ordinaryCadence, type Rate, rateOf } from "./rate";
import { type PlannedTask, plannedTask, type Workload, workloadOf } from "./workload";
import { runningRecord } from "../timer/blocks";
import type { Timer } from "../timer/state";

/** A typed week is in doubt once the last 7 days had less of it than this. */
const KEPT_SHARE = 3 / 4;

export interface Plan {
  deadline: Deadline;
  rate: Rate;
  /** The open tasks in the milestone, and those put off until after it. Most work first. */
  included: PlannedTask[];
  putOff: PlannedTask[];
  /** Of the included tasks. */
  minutesLeft: number;
  /** The typed week, or else the learnt one. */
  week: Week | null;
  learntWeek: Week | null;
  /** What the last 7 days had, if that is well short of the typed week. */
  shortWeek: number | null;
  /** Null with no week, with no open task, and once overdue. */
  forecast: Forecast | null;
}

export type Outlook = Verdict | "noWeek" | "noTasks" | "allPutOff" | "overdue";

export function outlookOf({ forecast, deadline, included, putOff }: Plan): Outlook {
  if (forecast) return forecast.verdict;
  if (deadline.daysLeft < 0) return "overdue";
  if (included.length > 0) return "noWeek";
  return putOff.length > 0 ? "allPutOff" : "noTasks";
}

/** The running block counts as far as it has come, since the clock has lost those minutes. */
function planAt(
  project: Project,
  workload: Workload,
  history: History,
  timer: Timer,
  now: number,
): Plan | null {
  const deadline = deadlineOf(project, dayOf(now));
  if (!deadline) return null;
  const { rate, learntWeek, minutesLastWeek } = workload;
  const { settings } = history;
  const running = runningRecord(timer, now);
  const open = workload.open
    .map((time) => plannedTask(time, rate.minutes, running))
    .sort((a, b) => b.minutesLeft - a.minutesLeft || oldestFirst(a.task, b.task));
  const included = open.filter(({ task }) => !isPutOff(task, project));
  const minutesLeft = sum(included.map((task) => task.minutesLeft));

  const countsToday =
    running &&
    isOnProject(history, running, project.id) &&
    workdayOf(running, settings) === workdayAt(now, settings);
  const spent = workload.minutesToday + (countsToday ? minutesOf(running) : 0);
  const today = todayBefore(deadline.date, now, settings, spent);
  const week = project.week ?? learntWeek;
  const hasForecast = week && included.length > 0 && deadline.daysLeft >= 0;
  const isWeekShort =
    project.week && (minutesLastWeek ?? Infinity) < KEPT_SHARE * sum(project.week);
  return {
    deadline,
    rate,
    included,
    putOff: open.filter(({ task }) => isPutOff(task, project)),
    minutesLeft,
    week,
    learntWeek,
    shortWeek: isWeekShort ? minutesLastWeek : null,
    forecast: hasForecast ? forecastOf(minutesLeft, week, deadline.date, today) : null,
  };
}

/** Each step keeps its last result, so screens share one plan, and a new minute measures no history. */
const stepsFor = memoizeWeak((_project: Project) => ({
  rate: memoizeLast(rateOf),
  workload: memoizeLast(workloadOf),
  plan: memoizeLast(planAt),
}));

/** Null for a project with no milestone. */
export function planOf(records: Records, project: Project, now: number): Plan | null {
  if (!project.milestoneDate) return null;
  const steps = stepsFor(project);
  const history = historyOf(records);
  const today = workdayAt(now, records.settings);
  const rate = steps.rate(history, project.id, today, records.cadences, ordinaryCadence(records));
  return steps.plan(
    project,
    steps.workload(history, project, today, rate),
    history,
    records.timer,
    now,
  );
}
