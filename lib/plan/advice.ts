// The one thing that the line under the banner has to say. It only ever offers.
import { MILESTONE } from "../cadences";
import { type Day, dayOf, daysUpTo, workdayAt } from "../calendar";
import { changeSettings, type Data, type Records } from "../data";
import { chooseTask } from "../edits/choice";
import { updateProject } from "../edits/projects";
import type { History } from "../history";
import { activeProject, type Deadline, milestoneDays } from "../milestone";
import type { Cadence, Project, Task } from "../records";
import type { Forecast } from "./forecast";
import { type Plan, planOf } from "./plan";
import { LONG_DAY_MIN, suggestedMilestoneGoal } from "../stats/goal";
import { nextTask, ordinaryCadence } from "../timer/session";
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
  | { kind: "afterMilestone"; cadence: Cadence }
  | { kind: "easeOff"; cadence: Cadence; daysUsed: number }
  | { kind: "lowerGoal"; goal: number; suggested: number };

function deadlineAdvice(
  project: Project,
  plan: Plan,
  isOnMilestone: boolean,
  calendarDay: Day,
): DeadlineAdvice | null {
  const { deadline, forecast, hasPassed, included } = plan;
  const about = { project, deadline };
  const mayHaveShipped = hasPassed || (deadline.daysLeft === 0 && included.length === 0);
  if (mayHaveShipped && project.shipQuestionDismissedOn !== calendarDay)
    return { ...about, kind: "askShipped" };

  if (hasPassed || deadline.daysLeft > WEEK_DAYS) return null;
  if (forecast?.verdict === "tooMuch" && !project.putOffDismissedFor.includes(deadline.date))
    return { ...about, kind: "putOff", forecast };
  if (isOnMilestone || project.offerDismissedFor.includes(deadline.date)) return null;
  if (forecast?.verdict === "tight") return { ...about, kind: "takeMilestone", forecast };
  return deadline.isClose ? { ...about, kind: "takeMilestone", forecast: null } : null;
}

function easeOffAdvice(records: Records, plan: Plan | null, now: number): Advice | null {
  const { settings } = records;
  const isShort = plan?.forecast && plan.forecast.verdict !== "onTrack";
  if (isShort || (plan?.deadline.isClose && !plan.hasPassed)) return null;
  const cadence = ordinaryCadence(records);
  const dismissedOn = settings.easeOffDismissedOn ?? "";
  const isOver = plan?.hasPassed ? dismissedOn < plan.deadline.date : settings.easeOffAfterShipping;
  if (isOver) return { kind: "afterMilestone", cadence };

  if (daysUpTo(dayOf(now), WEEK_DAYS).includes(dismissedOn)) return null;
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
  const task = nextTask(records);
  const nextUp: Advice | null = task ? { kind: "nextTask", task } : null;
  if (isActive(records.timer)) return nextUp;

  const project = activeProject(records.projects);
  const plan = project ? planOf(records, project, now) : null;
  const isOnMilestone = records.timer.cadenceId === MILESTONE.id;
  const urgent = project && plan && deadlineAdvice(project, plan, isOnMilestone, dayOf(now));
  if (urgent || !isOnMilestone) return urgent ?? nextUp;
  return easeOffAdvice(records, plan, now) ?? nextUp ?? goalAdvice(records);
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
    case "afterMilestone":
    case "easeOff":
      return changeSettings(data, { easeOffAfterShipping: false, easeOffDismissedOn: calendarDay });
    case "lowerGoal":
      return changeSettings(data, { milestoneGoalOffered: true });
  }
}
