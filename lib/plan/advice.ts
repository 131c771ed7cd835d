// The one thing that the line under the banner has to say. It only ever offers.
import { findCadence, MILESTONE, SPRINT } from "../cadences";
import { type Day, daysUpTo } from "../calendar";
import { changeSettings, type Data } from "../data";
import { updateProject } from "../edits/projects";
import type { History } from "../history";
import { type Deadline, deadlineOf, milestoneDays } from "../milestone";
import type { Cadence, Project } from "../records";
import type { Outlook } from "./plan";
import { type CadenceChoice, latestOrdinaryBlock } from "./rate";
import { LONG_DAY_MIN, suggestedMilestoneGoal } from "../stats/goal";

const HABIT_DAYS = 3;
const WEEK_DAYS = 7;

/** About the deadline of the active project. */
type DeadlineAdvice = { project: Project; deadline: Deadline } & (
  | { kind: "askShipped" }
  | { kind: "putOff"; excess: number }
  /** `blocksADay` is what a tight plan needs. */
  | { kind: "takeMilestone"; blocksADay: number | null }
);

export type Advice =
  | DeadlineAdvice
  | { kind: "afterShipping"; cadence: Cadence }
  | { kind: "easeOff"; cadence: Cadence; daysUsed: number }
  | { kind: "lowerGoal"; goal: number; suggested: number };

export interface Situation {
  history: History;
  cadences: CadenceChoice;
  /** The active project, and its plan's outlook. Without a whole history there is none. */
  project: Project | undefined;
  outlook: Outlook | null;
  today: Day;
  calendarDay: Day;
}

/** The cadence that Milestone replaced or, if that is gone, the latest that is still there. */
function cadenceToReturnTo({ history, cadences: { custom }, today }: Situation): Cadence {
  const find = (id?: string | null): Cadence | undefined => findCadence(custom, id ?? "");
  return (
    find(history.settings.cadenceBeforeMilestone) ??
    find(latestOrdinaryBlock(history, today, (id) => !!find(id))?.cadenceId) ??
    SPRINT
  );
}

function deadlineAdvice(situation: Situation): DeadlineAdvice | null {
  const { project, outlook, cadences, calendarDay } = situation;
  const deadline = deadlineOf(project, calendarDay);
  if (!project || !deadline) return null;
  const about = { project, deadline };
  if (deadline.daysLeft <= 0 && project.shipQuestionDismissedOn !== calendarDay)
    return { ...about, kind: "askShipped" };

  const isLastWeek = deadline.daysLeft >= 0 && deadline.daysLeft <= WEEK_DAYS;
  if (!isLastWeek || project.offerDismissedFor.includes(deadline.date)) return null;
  if (outlook?.kind === "tooMuch") return { ...about, kind: "putOff", excess: outlook.excess };
  if (cadences.chosen === MILESTONE) return null;
  if (outlook?.kind === "tight")
    return { ...about, kind: "takeMilestone", blocksADay: outlook.milestoneBlocks };
  return deadline.isClose ? { ...about, kind: "takeMilestone", blocksADay: null } : null;
}

function easeOffAdvice(situation: Situation): Advice | null {
  const { history, project, outlook, today, calendarDay } = situation;
  const { easeOffAfterShipping, easeOffDismissedOn } = history.settings;
  const deadline = deadlineOf(project, calendarDay);
  const isPressed = outlook?.kind === "tight" || (deadline?.isClose && deadline.daysLeft >= 0);
  if (isPressed) return null;
  // An offer that was ignored until the next milestone came due is no longer about shipping.
  if (easeOffAfterShipping && !deadline?.isClose)
    return { kind: "afterShipping", cadence: cadenceToReturnTo(situation) };

  if (daysUpTo(calendarDay, WEEK_DAYS).includes(easeOffDismissedOn ?? "")) return null;
  const daysUsed = milestoneDays(history, today, WEEK_DAYS);
  if (daysUsed < HABIT_DAYS) return null;
  return { kind: "easeOff", cadence: cadenceToReturnTo(situation), daysUsed };
}

function goalAdvice({ settings }: History): Advice | null {
  const { dailyGoal: goal, milestoneGoal, milestoneGoalOffered } = settings;
  if (milestoneGoalOffered || milestoneGoal !== null) return null;
  if (goal * MILESTONE.focusMin <= LONG_DAY_MIN) return null;
  return { kind: "lowerGoal", goal, suggested: suggestedMilestoneGoal(settings) };
}

export function adviceFor(situation: Situation): Advice | null {
  const urgent = deadlineAdvice(situation);
  if (urgent || situation.cadences.chosen !== MILESTONE) return urgent;
  return easeOffAdvice(situation) ?? goalAdvice(situation.history);
}

export function dismissAdvice(data: Data, advice: Advice, calendarDay: Day): Data {
  switch (advice.kind) {
    case "askShipped":
      return updateProject(data, advice.project.id, () => ({
        shipQuestionDismissedOn: calendarDay,
      }));
    case "putOff":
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
