// The goal that a day is measured against, which is lower on a Milestone day if the user wishes.
import { MILESTONE } from "../cadences";
import { type Day, workdayOf } from "../calendar";
import type { Data } from "../data";
import { blocksOn, countCompleted, type History } from "../history";
import type { Block, Settings } from "../records";
import { isInFocus } from "../timer/state";

export const LONG_DAY_MIN = 6 * 60;

/** As many Milestone blocks as fit in a long day. */
const SUGGESTED_GOAL = Math.floor(LONG_DAY_MIN / MILESTONE.focusMin);

export const suggestedMilestoneGoal = ({ dailyGoal }: Settings): number =>
  Math.min(dailyGoal, SUGGESTED_GOAL);

export const isFinishedMilestone = (block: Block): boolean =>
  block.completed && block.cadenceId === MILESTONE.id;

export const goalFor = ({ dailyGoal, milestoneGoal }: Settings, isMilestoneDay: boolean): number =>
  isMilestoneDay ? Math.min(dailyGoal, milestoneGoal ?? dailyGoal) : dailyGoal;

/**
 * Milestone days that have no finished Milestone block to show it: the day of one that is running,
 * and today while Milestone is chosen and nothing is finished yet.
 */
export function expectedMilestoneDays(data: Data, today: Day): Day[] {
  const { timer, settings } = data;
  const isRunning = isInFocus(timer) && timer.block.cadenceId === MILESTONE.id;
  const isChosen = timer.cadenceId === MILESTONE.id && countCompleted(blocksOn(data, today)) === 0;
  return [...(isRunning ? [workdayOf(timer.block, settings)] : []), ...(isChosen ? [today] : [])];
}

export interface DayProgress {
  completed: number;
  goal: number;
}

export function progressOn(history: History, day: Day, expected: readonly Day[]): DayProgress {
  const blocks = blocksOn(history, day);
  const isMilestoneDay = expected.includes(day) || blocks.some(isFinishedMilestone);
  return { completed: countCompleted(blocks), goal: goalFor(history.settings, isMilestoneDay) };
}
