import { readFileSync } from "node:fs";

import { at } from "./app";

import {
  byMonth,
  finishedBlock,
  history,
  openTask,
  projectDue,
} from "@/__tests__/support/factories";
import { SPRINT } from "@/lib/cadences";
import { upsert } from "@/lib/months";

const longest = (length) => "Wider words ".repeat(20).slice(0, length - 1) + "W";

/** A year of work, and the longest names that the limits allow. */
export function crowdedData() {
  const data = history(3000, "2027-01-06");
  const task = openTask(at("06:00"), {
    title: longest(80),
    estimateBlocks: 40,
    projectId: data.projects[0].id,
  });
  const usedUp = { ...task, id: `${task.id}2`, left: { minutes: 0, saidAt: task.createdAt } };
  const cadence = {
    ...SPRINT,
    id: "long",
    name: longest(30),
    focusMin: 180,
    breakMin: 60,
    builtIn: false,
  };
  const block = finishedBlock(at("06:00"), {
    day: "2027-01-06",
    taskId: task.id,
    cadenceName: cadence.name,
    note: longest(140),
  });
  return {
    projects: [
      projectDue("2027-01-08", {
        name: longest(40),
        milestoneName: longest(40),
        milestoneTime: "18:00",
        week: [960, 80, 960, 0, 960, 960, 960],
      }),
    ],
    cadences: [cadence],
    timer: { ...data.timer, cadenceId: cadence.id, taskId: task.id },
    tasks: {
      ...byMonth(
        Object.values(data.tasks)
          .flat()
          .filter(({ status }) => status === "done"),
      ),
      ...byMonth([task, usedUp]),
    },
    blocks: upsert(data.blocks, block),
    settings: { ...data.settings, chimeVolume: 0.5, dailyGoal: 24 },
  };
}

const pressAndVisit =
  (app, visit) =>
  async (name, ...presses) => {
    await app.press(...presses);
    await visit(name);
  };

/** Visits every screen and sheet of an app seeded with `crowdedData`. */
export async function tour(app, visit) {
  const see = pressAndVisit(app, visit);
  await app.id("advice").waitFor();
  await see("ready");
  await see("cadence picker", "open-cadences");
  await see("cadence form", "new-cadence", "save");
  await see("task picker", "close", "close", "open-tasks");
  await see("discipline chips", "no-task");
  await see("focus", "open-tasks", "task-row", "start");
  await see("started earlier", "schedule");
  await app.press("close");
  await app.awayFor("01:40:00");
  await see("confirm", "stop");
  await see("switch picker", "cancel", "dial-work");
  await see("switch question", "discipline-Art");
  await see("paused", "close", "pause");
  await app.press("resume");
  await app.awayFor("01:30:00");
  await see("note");
  await see("break", "note-dismiss");
  await see("plan", "milestone-banner");
  await app.id("plan-done").scrollIntoViewIfNeeded();
  await see("plan rows");
  await see("plan undo", "plan-done");
  await see("week editor", "ticked-action", "edit-week");
  await see("tasks", "close", "close", "tab-tasks");
  await see("task edit", "task-row");
  await see("new task", "close", "add-task", "save");
  await see("projects", "close", "open-projects");
  await see("project edit", "project-row", "edit-project");
  await see("ship question", "close", "ship");
  await see("recap", "confirm");
  await see("stats", "close", "back", "tab-stats");
  await see("day log", "heat-2027-01-06");
  await see("note edit", "log-note");
  await see("block edit", "cancel", "edit-block");
  await see("block cadence", "block-cadence");
  await app.press("close", "close", "add-block");
  await app.fill({ "block-time": "09:30", "block-minutes": "25" });
  await see("overlap", "save");
  await see("settings", "close", "confirm", "close", "tab-settings");
  await app.pickFile("# Devlog 2027");
  await app.id("restore-done").waitFor();
  await see("restore refused");
  await app.press("restore-done");
  await app.pickFile(readFileSync("__tests__/fixtures/backup-schema-2.json"));
  await app.id("confirm").waitFor();
  await see("restore preview");
  await see("delete all", "close", "delete-all");
  await app.press("close");
}

/** Visits the states that need another history: a first task, a late milestone, a chain left alone. */
export async function tourFromEmpty(app, visit) {
  const see = pressAndVisit(app, visit);
  await app.press("milestone-banner");
  await app.fill({ "project-name": longest(40), "milestone-date": "2027-01-05" });
  await see("late ship question", "save", "advice-action");
  await see("plan with no week", "cancel", "milestone-banner");
  await app.press("plan-add-task");
  await app.fill({ "task-title": longest(80), "task-estimate": "40" });
  await see("first task", "task-discipline-Art", "task-length-90");
  await app.press("save-and-add");
  await app.fill({ "task-title": "Credits" });
  await app.press(
    "save",
    "close",
    "tab-settings",
    "auto-start",
    "tab-timer",
    "open-tasks",
    "task-row",
    "start",
  );
  await app.awayFor("01:28:00");
  await see("waiting notes", "note-dismiss");
  await see("last note", "note-dismiss", "note-task-done");
  await app.press("note-dismiss");
  await app.awayFor("03:00");
  await see("next task on the tag");

  await app.press("tab-settings");
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.press("save-backup"),
  ]);
  const backup = JSON.parse(readFileSync(await download.path(), "utf8"));
  const [first, second] = backup.blocks;
  backup.blocks = [
    { ...first, note: longest(140) },
    { ...second, id: `${second.id}2` },
  ];
  backup.settings.dailyGoal = 4;
  backup.projects[0].milestoneTime = "10:00";
  backup.tasks[1].discipline = "Code";
  await app.pickFile(JSON.stringify(backup));
  await app.id("restore-difference").scrollIntoViewIfNeeded();
  await see("restore differences");
}

export const TOURS = [
  { name: "a crowded app", data: crowdedData, walk: tour },
  { name: "a new app", data: () => ({}), walk: tourFromEmpty },
];
