// The one thing that the line under the banner has to say. It only ever offers.
import { MILESTONE } from "../cadences";
import { type Day, dayOf, daysUpTo, workdayAt } from "../calendar";
import { changeSettings, type Data, type Records } from "../data";
import { chooseTask } from "../edits/choice";
import { updateProject } from "../edits/projects";
import type { History } from "../history";
import { byId } from "../lists";
import { activeProject, type Deadline, isPutOff, milestoneDays } from "../milestone";
import { findById } from "../months";
import type { Cadence, Project, Task } from "../records";
import type { Forecast } from "./forecast";
import { type Plan, planOf } from "./plan";
import { LONG_DAY_MIN, suggestedMilestoneGoal } from "../stats/goal";
import { openTasks } from "../taskGroups";
import { ordinaryCadence } from "./rate";
import { isActive, isInFocus } from "../timer/state";

const HABIT_DAYS = 3;
const WEEK_DAYS = 7;

/** About the deadline of the active project. */
type DeadlineAdvice = { project: Project; deadline: Deadline } & (
  | { kind: "askShipped" }
  | { kind: "putOff"; forecast: Forecast }
  /** It has a forecast if that is tight. */
  | { kind: "takeMilestone"; forecast: Forecast | null }
);

export type Advice =
  | DeadlineAdvice
  | { kind: "nextTask"; task: Task }
  | { kind: "afterShipping"; cadence: Cadence }
  | { kind: "easeOff"; cadence: Cadence; daysUsed: number }
  | { kind: "lowerGoal"; goal: number; suggested: number };

/** Once the chosen task is done, time would drift to "No task". */
function nextTaskAdvice({ tasks, timer, projects }: Records): Advice | null {
  const chosen = findById(tasks, timer.taskId);
  const project = chosen?.status === "done" && byId(projects, chosen.projectId);
  const task =
    project &&
    openTasks(tasks).find((open) => open.projectId === project.id && !isPutOff(open, project));
  return task ? { kind: "nextTask", task } : null;
}

function deadlineAdvice(
  project: Project,
  plan: Plan,
  isOnMilestone: boolean,
  calendarDay: Day,
): DeadlineAdvice | null {
  const { deadline, forecast } = plan;
  const about = { project, deadline };
  if (deadline.daysLeft <= 0 && project.shipQuestionDismissedOn !== calendarDay)
    return { ...about, kind: "askShipped" };

  if (deadline.daysLeft < 0 || deadline.daysLeft > WEEK_DAYS) return null;
  if (forecast?.verdict === "tooMuch" && !project.putOffDismissedFor.includes(deadline.date))
    return { ...about, kind: "putOff", forecast };
  if (isOnMilestone || project.offerDismissedFor.includes(deadline.date)) return null;
  if (forecast?.verdict === "tight") return { ...about, kind: "takeMilestone", forecast };
  return deadline.isClose ? { ...about, kind: "takeMilestone", forecast: null } : null;
}

function easeOffAdvice(records: Records, plan: Plan | null, now: number): Advice | null {
  const { settings } = records;
  const isShort = plan?.forecast && plan.forecast.verdict !== "onTrack";
  if (isShort || (plan?.deadline.isClose && plan.deadline.daysLeft >= 0)) return null;
  const cadence = ordinaryCadence(records);
  // An offer that was ignored until the next milestone came due is no longer about shipping.
  if (settings.easeOffAfterShipping && !plan?.deadline.isClose)
    return { kind: "afterShipping", cadence };

  if (daysUpTo(dayOf(now), WEEK_DAYS).includes(settings.easeOffDismissedOn ?? "")) return null;
  const daysUsed = milestoneDays(records, workdayAt(now, settings), WEEK_DAYS);
  return daysUsed < HABIT_DAYS ? null : { kind: "easeOff", cadence, daysUsed };
}

function goalAdvice({ settings }: History): Advice | null {
  const { dailyGoal: goal, milestoneGoal, milestoneGoalOffered } = settings;
  if (milestoneGoalOffered || milestoneGoal !== null) return null;
  if (goal * MILESTONE.focusMin <= LONG_DAY_MIN) return null;
  return { kind: "lowerGoal", goal, suggested: suggestedMilestoneGoal(settings) };
}

/** None in focus. In a break, only what the next block needs. */
export function adviceFor(records: Records, now: number): Advice | null {
  if (isInFocus(records.timer)) return null;
  const nextTask = nextTaskAdvice(records);
  if (nextTask || isActive(records.timer)) return nextTask;

  const project = activeProject(records.projects);
  const plan = project ? planOf(records, project, now) : null;
  const isOnMilestone = records.timer.cadenceId === MILESTONE.id;
  const urgent = project && plan && deadlineAdvice(project, plan, isOnMilestone, dayOf(now));
  if (urgent || !isOnMilestone) return urgent ?? null;
  return easeOffAdvice(records, plan, now) ?? goalAdvice(records);
}

export function dismissAdvice(data: Data, advice: Advice, calendarDay: Day): Data {
  switch (advice.kind) {
    case "askShipped":
      return updateProject(data, advice.project.id, () => ({
        shipQuestionDismissedOn: calendarDay,
      }));
    case "nextTask":
      return chooseTask(data, null);
    case "putOff":
      return updateProject(data, advice.project.id, ({ putOffDismissedFor }) => ({
        putOffDismissedFor: [...putOffDismissedFor, advice.deadline.date],
      }));
    case "takeMilestone":
      return updateProject(data, advice.project.id, ({ offerDismissedFor }) => ({
        offerDismissedFor: [...offerDismissedFor, advice.deadline.date],
      }));
    case "afterShipping":
    case "easeOff":
      return changeSettings(data, { easeOffAfterShipping: false, easeOffDismissedOn: calendarDay });
    case "lowerGoal":
      return changeSettings(data, { milestoneGoalOffered: true });
  }
}
