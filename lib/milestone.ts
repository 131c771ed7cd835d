// A project's deadline, what was put off until after it, and how the Milestone cadence was used.
import { MILESTONE } from "./cadences";
import { type Day, dayNumber, daysUpTo, instantOf, shiftDay } from "./calendar";
import { blocksOn, type History, summaries, wasWorked } from "./history";
import type { ByMonth } from "./months";
import type { Block, Project, Task } from "./records";
import { visibleText } from "./text";

const CLOSE_DAYS = 3;

export type Milestone = Pick<Project, "milestoneName" | "milestoneDate" | "milestoneTime">;

export const NO_MILESTONE: Milestone = {
  milestoneName: null,
  milestoneDate: null,
  milestoneTime: null,
};

export interface Deadline {
  name: string;
  date: Day;
  time: string | null;
  daysLeft: number;
  /** Three days or fewer, overdue included. */
  isClose: boolean;
}

export const activeProject = (projects: readonly Project[]): Project | undefined =>
  projects.find((project) => project.active);

export function deadlineOf(project: Project | undefined, today: Day): Deadline | null {
  if (!project?.milestoneDate) return null;
  const daysLeft = dayNumber(project.milestoneDate) - dayNumber(today);
  return {
    name: project.milestoneName ?? project.name,
    date: project.milestoneDate,
    time: project.milestoneTime,
    daysLeft,
    isClose: daysLeft <= CLOSE_DAYS,
  };
}

/** Its due time, or else the midnight that ends its day. */
export const dueAt = ({ date, time }: Deadline): number =>
  instantOf(time ? { day: date, time } : { day: shiftDay(date, 1), time: "00:00" });

/** Cleared, or with both its name and its date replaced. Either alone is the same milestone. */
export function endsMilestone(old: Milestone, next: Milestone): boolean {
  if (old.milestoneDate === null || old.milestoneDate === next.milestoneDate) return false;
  const isRenamed = visibleText(old.milestoneName ?? "") !== visibleText(next.milestoneName ?? "");
  return isRenamed || next.milestoneDate === null;
}

/** Whether a task waits until after the current milestone of its project. */
export const isPutOff = (task: Task, project: Project | null | undefined): boolean =>
  task.status === "open" && !!project?.milestoneDate && task.putOffFrom === project.milestoneNumber;

export const isMilestoneWork = (block: Block): boolean =>
  block.cadenceId === MILESTONE.id && wasWorked(block);

export const wasMilestoneUsed = (blocks: ByMonth<Block>): boolean =>
  summaries(blocks).some(({ cadenceIds }) => cadenceIds.has(MILESTONE.id));

export const milestoneDays = (history: History, today: Day, span: number): number =>
  daysUpTo(today, span).filter((day) => blocksOn(history, day).some(isMilestoneWork)).length;
