// A project's deadline, what was put off until after it, and how the Milestone cadence was used.
import { MILESTONE } from "./cadences";
import { type Day, dayNumber, daysUpTo } from "./calendar";
import { blocksOn, type History, summaries, wasWorked } from "./history";
import type { ByMonth } from "./months";
import type { Block, Project, Task } from "./records";

const CLOSE_DAYS = 3;

export interface Deadline {
  name: string;
  date: Day;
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
    daysLeft,
    isClose: daysLeft <= CLOSE_DAYS,
  };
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
