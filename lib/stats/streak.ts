import { type Day, dayNumber, isBeforeDayStart } from "../calendar";
import { type History, summarise } from "../history";
import { memoizeWeak } from "../memoize";
import { inOrder } from "../months";
import type { Block, Settings } from "../records";
import { goalFor, isFinishedMilestone, progressOn } from "./goal";

export interface Streaks {
  current: number;
  /** Today is begun but short of the goal, so `current` is the run up to yesterday. */
  isThroughYesterday: boolean;
  best: number;
  /** While today is short of the goal: the blocks that it lacks, and the streak that they make. */
  atStake: { blocks: number; days: number } | null;
}

interface DayCount {
  day: number;
  completed: number;
  hasMilestone: boolean;
}

function countDays(month: readonly Block[], settings: Settings): DayCount[] {
  const counts = new Map<number, DayCount>();
  summarise(month).byDay.forEach((blocks, date) => {
    const dateNumber = dayNumber(date);
    for (const block of blocks) {
      if (!block.completed) continue;
      const day = isBeforeDayStart(block.firstTime ?? block.time, settings)
        ? dateNumber - 1
        : dateNumber;
      let count = counts.get(day);
      if (!count) counts.set(day, (count = { day, completed: 0, hasMilestone: false }));
      count.completed += 1;
      count.hasMilestone ||= isFinishedMilestone(block);
    }
  });
  return [...counts.values()].sort((a, b) => a.day - b.day);
}

const countsByDayStart = memoizeWeak((_month: readonly Block[]): DayCount[][] => []);

/** A month's days in order. Its first may be the last day of the month before. */
export const dayCountsOf = (month: readonly Block[], settings: Settings): readonly DayCount[] =>
  (countsByDayStart(month)[settings.dayStartHour] ??= countDays(month, settings));

export function streaks(history: History, today: Day, milestoneDays: readonly Day[] = []): Streaks {
  const { blocks, settings } = history;
  const todayNumber = dayNumber(today);
  const expected = milestoneDays.map(dayNumber);
  const [usualGoal, milestoneGoal] = [goalFor(settings, false), goalFor(settings, true)];

  let [best, run, lastReached] = [0, 0, NaN];
  let previous: DayCount | undefined;
  for (const month of inOrder(blocks)) {
    for (let count of dayCountsOf(month, settings)) {
      const { day } = count;
      if (day >= todayNumber || day === lastReached) continue;
      if (previous?.day === day) {
        const completed = previous.completed + count.completed;
        count = { day, completed, hasMilestone: previous.hasMilestone || count.hasMilestone };
      }
      previous = count;
      if (count.completed < milestoneGoal) continue;
      if (count.completed < usualGoal && !count.hasMilestone && !expected.includes(day)) continue;
      run = day === lastReached + 1 ? run + 1 : 1;
      lastReached = day;
      if (run > best) best = run;
    }
  }

  const untilYesterday = lastReached === todayNumber - 1 ? run : 0;
  const days = untilYesterday + 1;
  const { completed, goal } = progressOn(history, today, milestoneDays);
  if (completed >= goal)
    return { current: days, isThroughYesterday: false, best: Math.max(best, days), atStake: null };
  return {
    current: untilYesterday,
    isThroughYesterday: completed > 0 && untilYesterday > 0,
    best,
    atStake: { blocks: goal - completed, days },
  };
}
