// The deadline, and the advice that keeps the Milestone cadence for the days before it.
import { findCadence, MILESTONE, SPRINT } from "./cadences";
import { type Day, dayNumber, daysUpTo } from "./calendar";
import type { Data } from "./data";
import { changeSettings } from "./edits/settings";
import { blocksOn, type History, summaries, wasWorked } from "./history";
import { withRecord } from "./lists";
import { inOrder, type ByMonth } from "./months";
import type { Block, Cadence, Project } from "./records";
import { isActive } from "./timer/state";

const CLOSE_DAYS = 3;
const HABIT_DAYS = 3;
const WEEK_DAYS = 7;

export interface Deadline {
  name: string;
  date: Day;
  daysLeft: number;
  /** Three days or fewer, overdue included. */
  isClose: boolean;
}

export type Advice =
  | { kind: "takeMilestone"; cadence: Cadence; project: Project; date: Day }
  | { kind: "easeOff"; cadence: Cadence; daysUsed: number };

export const activeProject = (projects: readonly Project[]): Project | undefined =>
  projects.find((project) => project.active);

export function deadlineOf(project: Project | undefined, today: Day): Deadline | null {
  if (!project?.milestoneDate) return null;
  const daysLeft = dayNumber(project.milestoneDate) - dayNumber(today);
  return {
    name: project.milestoneName ?? project.name,
    date: project.milestoneDate,
    daysLeft,
    isClose: daysLeft <= CLOSE_DAYS,
  };
}

export const wasMilestoneUsed = (blocks: ByMonth<Block>): boolean =>
  summaries(blocks).some(({ cadenceIds }) => cadenceIds.has(MILESTONE.id));

export const milestoneDays = (history: History, today: Day, span: number): number =>
  daysUpTo(today, span).filter((day) =>
    blocksOn(history, day).some((block) => block.cadenceId === MILESTONE.id && wasWorked(block)),
  ).length;

function latestOtherCadence({ blocks, cadences }: Data): Cadence {
  for (const month of inOrder(blocks).reverse()) {
    for (const block of [...month].reverse()) {
      const cadence = findCadence(cadences, block.cadenceId);
      if (cadence && cadence !== MILESTONE && wasWorked(block)) return cadence;
    }
  }
  return SPRINT;
}

export function adviceFor(data: Data, today: Day): Advice | null {
  if (isActive(data.timer)) return null;
  const onMilestone = data.timer.cadenceId === MILESTONE.id;
  const project = activeProject(data.projects);
  const deadline = deadlineOf(project, today);

  if (project && deadline?.isClose && deadline.daysLeft >= 0) {
    if (onMilestone || project.offerDismissedFor.includes(deadline.date)) return null;
    return { kind: "takeMilestone", cadence: MILESTONE, project, date: deadline.date };
  }

  const dismissedOn = data.settings.easeOffDismissedOn;
  if (!onMilestone || (dismissedOn && daysUpTo(today, WEEK_DAYS).includes(dismissedOn)))
    return null;
  const daysUsed = milestoneDays(data, today, WEEK_DAYS);
  return daysUsed >= HABIT_DAYS
    ? { kind: "easeOff", cadence: latestOtherCadence(data), daysUsed }
    : null;
}

export function dismissAdvice(data: Data, today: Day): Data {
  const advice = adviceFor(data, today);
  if (!advice) return data;
  if (advice.kind === "easeOff") return changeSettings(data, { easeOffDismissedOn: today });
  const offerDismissedFor = [...advice.project.offerDismissedFor, advice.date];
  return { ...data, projects: withRecord(data.projects, { ...advice.project, offerDismissedFor }) };
}
