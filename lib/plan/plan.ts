// Whether a project's open work fits before its deadline. All figures are unrounded minutes.
import { MILESTONE } from "../cadences";
import { dayOf, workdayAt } from "../calendar";
import type { Data } from "../data";
import { historyOf } from "../history";
import { type Deadline, deadlineOf } from "../milestone";
import type { Project, Settings } from "../records";
import { capacityAt, needFor, timeUntil } from "./need";
import { type Workload, workloadOf } from "./workload";
import { LONG_DAY_MIN } from "../stats/goal";
import { chosenCadence } from "../timer/session";

/** Keeps a sum of fractions from tipping a comparison that is really a tie. */
const ROUNDING_ERROR = 1e-6;

export type Outlook =
  | { kind: "onTrack"; spare: number }
  /** `excess` is the work to put off: to stay at the pace if tight, or else to fit long days. */
  | { kind: "tight"; excess: number; milestoneBlocks: number }
  | { kind: "tooMuch"; excess: number }
  | { kind: "noPace" | "noTasks" | "overdue" };

export type Verdict = Extract<Outlook["kind"], "onTrack" | "tight" | "tooMuch">;

export interface Plan extends Workload {
  deadline: Deadline;
  /** A day. Null once overdue, and when the last day ends too soon for the work. */
  need: number | null;
  isLastDay: boolean;
  outlook: Outlook;
}

export const verdictOf = ({ outlook: { kind } }: Plan): Verdict | null =>
  kind === "onTrack" || kind === "tight" || kind === "tooMuch" ? kind : null;

export function planAt(
  workload: Workload,
  deadline: Deadline,
  settings: Settings,
  now: number,
): Plan {
  if (deadline.daysLeft < 0)
    return { ...workload, deadline, need: null, isLastDay: false, outlook: { kind: "overdue" } };

  const { included, minutesLeft, pace, minutesToday } = workload;
  const time = timeUntil(deadline.date, now, settings, minutesToday);
  const need = needFor(minutesLeft, time);
  const excessAt = (dayLength: number): number => minutesLeft - capacityAt(dayLength, time);

  function outlook(): Outlook {
    if (included.length === 0) return { kind: "noTasks" };
    const goalLength = (settings.milestoneGoal ?? 0) * MILESTONE.focusMin;
    const overLongDays = excessAt(Math.max(LONG_DAY_MIN, goalLength, pace?.minutes ?? 0));
    if (need === null || overLongDays > ROUNDING_ERROR)
      return { kind: "tooMuch", excess: overLongDays };
    if (!pace) return { kind: "noPace" };
    const excess = excessAt(pace.minutes);
    if (excess <= ROUNDING_ERROR) return { kind: "onTrack", spare: Math.max(0, -excess) };
    const milestoneBlocks = Math.ceil((need - ROUNDING_ERROR) / MILESTONE.focusMin);
    return { kind: "tight", excess, milestoneBlocks };
  }

  return { ...workload, deadline, need, isLastDay: time.laterDays === 0, outlook: outlook() };
}

/** Both steps in one. Null for a project with no milestone. */
export function planOf(data: Data, project: Project, now: number): Plan | null {
  const deadline = deadlineOf(project, dayOf(now));
  if (!deadline) return null;
  const cadences = { custom: data.cadences, chosen: chosenCadence(data) };
  const workload = workloadOf(historyOf(data), project, workdayAt(now, data.settings), cadences);
  return planAt(workload, deadline, data.settings, now);
}
