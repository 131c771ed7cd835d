// A project three days before its milestone: 8 h 33 min of work, and 2 h 30 min on each day but that.
import { byMonth, dataOf, finishedBlock, openTask, projectDue } from "./factories";
import { at, TODAY } from "./time";

import { shiftDay, toIso } from "@/lib/calendar";

export const inDays = (days) => shiftDay(TODAY, days);

export const PROJECT = projectDue(inDays(3));

export const taskOf = (n, changes = {}) =>
  openTask(n, { projectId: PROJECT.id, blockMin: 30, ...changes });

export const worked = (task, daysAgo, minutes, { time = "10:00", ...changes } = {}) =>
  finishedBlock(at(time, inDays(-daysAgo)), {
    taskId: task?.id ?? null,
    discipline: task?.discipline ?? "Admin",
    focusSecs: minutes * 60,
    ...changes,
  });

const done = (n, changes) =>
  taskOf(n, { status: "done", completedAt: toIso(at("18:00", inDays(-1))), ...changes });

export const A = taskOf(1, { title: "Save and load", estimateBlocks: 8, discipline: "Code" });
export const B = taskOf(2, { title: "Steam Deck build", estimateBlocks: 2 });
export const C = taskOf(3, { title: "Crypt", estimateBlocks: 10, discipline: "Level" });
const FINISHED = [
  done(4, { discipline: "Art" }),
  done(5, { discipline: "Art" }),
  done(6, { projectId: null }),
];

export const crunch = ({ dueIn = 3, tasks = [], blocks = [], settings = {} } = {}) =>
  dataOf(
    {
      projects: [
        { ...PROJECT, milestoneDate: inDays(dueIn), week: [150, 150, 150, 150, 150, 0, 150] },
      ],
      tasks: byMonth([A, B, C, ...FINISHED, ...tasks]),
      blocks: byMonth([
        worked(FINISHED[2], 4, 190),
        worked(FINISHED[0], 3, 130),
        worked(FINISHED[1], 2, 130),
        worked(A, 1, 100),
        worked(B, 1, 90, { time: "14:00", cadenceId: "milestone" }),
        ...blocks,
      ]),
    },
    settings,
  );
