// What went into a milestone since the project's last one.
import { projectIdOf } from "../blockProject";
import { shiftDay, toIso, workdayOf } from "../calendar";
import type { Records } from "../data";
import { countCompleted, totalMinutes } from "../history";
import { isMilestoneWork } from "../milestone";
import { inOrder, monthOf } from "../months";
import type { Project, Recap } from "../records";
import { disciplineSplit } from "../stats/splits";
import { runningRecord } from "../timer/blocks";

const DISCIPLINES_SHOWN = 3;
/** In another zone, a block can start this many days after the day that it is filed under. */
const OVERLAP_DAYS = 2;

export function recapOf(records: Records, project: Project, now: number): Recap {
  const { blocks, tasks, settings, timer } = records;
  const last = project.shipped.at(-1);
  const [since, until] = [last?.shippedAt ?? "", toIso(now)];
  const firstMonth = last ? monthOf(shiftDay(last.shippedOn, -OVERLAP_DAYS)) : "";
  const running = runningRecord(timer, now);
  // By their starts, which neither running on nor "I kept working" moves into the next recap.
  const counted = Object.entries(blocks)
    .flatMap(([month, list]) => (month >= firstMonth ? list : []))
    .concat(running ?? [])
    .filter(({ startedAt }) => startedAt >= since && startedAt <= until)
    .filter((block) => projectIdOf(records, block) === project.id);
  const done = inOrder(tasks)
    .flat()
    .filter(
      ({ projectId, completedAt: at }) =>
        projectId === project.id && at && at > since && at <= until,
    );
  const milestoneDays = counted.filter(isMilestoneWork).map((block) => workdayOf(block, settings));
  return {
    basis: "both",
    minutes: totalMinutes(counted),
    blocks: countCompleted(counted),
    tasksDone: done.length,
    milestoneDays: new Set(milestoneDays).size,
    disciplines: disciplineSplit(counted).slice(0, DISCIPLINES_SHOWN),
  };
}
