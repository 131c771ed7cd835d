import { A, B, C, crunch, inDays, PROJECT, taskOf, worked } from "../support/crunch";
import { byMonth, openTask, projectDue } from "../support/factories";
import { onDisk, pendingAlerts, seed } from "../support/process";
import {
  awayUntil,
  chooseTask,
  closeApp,
  dial,
  get,
  has,
  openApp,
  pickDate,
  press,
  pressAll,
  screen,
  textOf,
  type,
  wait,
  workBlock,
} from "../support/screens";
import { at } from "../support/time";

import { MINUTE, toIso } from "@/lib/calendar";
import { setPutOff } from "@/lib/edits/tasks";
import * as history from "@/lib/history";
import { upsert } from "@/lib/months";

const figures = () => ["plan-verdict", "plan-left", "plan-time", "plan-done-by"].map(textOf);
const putOffLargest = () => press(screen.getAllByTestId("plan-later")[0]);

async function openPlan(data = crunch()) {
  seed(data);
  await openApp();
  await press("milestone-banner");
}

test("the verdict changes with Later, on the plan and on the banner, and is kept", async () => {
  await openPlan();
  expect(figures()).toEqual(["Tight", "8 h 33 min", "7 h 30 min", "Sun 10"]);
  expect(textOf("plan-task")).toBe(
    "Steam Deck buildIts time is used up. 22 min left is a guess.LaterDoneSay how much",
  );
  await putOffLargest();
  expect(figures()).toEqual(["On track", "3 h 5 min", "7 h 30 min", "Thu 7"]);
  expect([textOf("plan-put-off"), has("use-milestone")]).toEqual([
    "CryptLevel · 5 h 28 min leftBring back",
    false,
  ]);

  await openApp();
  expect(textOf("milestone-banner")).toBe("Vertical Slice — 3 days leftOn track");
  await pressAll("milestone-banner", "plan-bring-back", "close");
  expect(textOf("banner-verdict")).toBe("Tight");
});

test("a tight plan offers Milestone, and switches only when asked", async () => {
  await openPlan();
  await press("close");
  expect([textOf("advice"), dial()]).toEqual([
    "About 1 h 3 min short. 1 more Milestone block covers it. Use Milestone 90/20",
    "Ready 25:00",
  ]);
  await pressAll("tab-tasks", "open-projects", "project-row", "use-milestone");
  expect(dial()).toBe("Ready 90:00");
});

test("too much leads to the plan, and Milestone is offered nowhere", async () => {
  seed(crunch({ dueIn: 1 }));
  await openApp();
  expect(textOf("advice")).toBe(
    "About 3 h 33 min of work will not fit before the deadline. Put some off",
  );
  await press("advice-action");
  expect([textOf("plan-verdict"), has("use-milestone")]).toEqual(["Too much", false]);
});

test("the verdict follows the clock, and no tick measures the history again", async () => {
  jest.setSystemTime(at("20:53"));
  await openPlan(crunch({ dueIn: 0 }));
  await putOffLargest();
  await pressAll("close", "discipline-Code", "start");
  expect(textOf("banner-verdict")).toBe("Tight");
  const measure = jest.spyOn(history, "blocksAfter");
  await wait(3 * MINUTE);
  expect([textOf("banner-verdict"), measure.mock.calls.length]).toEqual(["Too much", 0]);
  await awayUntil(at("21:20"));
  expect(measure).toHaveBeenCalled();
});

test("an empty plan says what to add, and adds it to its own project", async () => {
  seed({ projects: [{ ...PROJECT, active: false }] });
  await openApp("/projects");
  await press("project-row");
  expect(textOf("plan-sentence")).toMatch(/^Add the tasks/);
  await press("plan-add-task");
  await type("task-title", "Credits");
  await type("task-estimate", "6");
  await pressAll("task-discipline-Art", "save");
  expect([textOf("plan-verdict"), textOf("plan-left"), has("plan-time")]).toEqual([
    "What is your week like?",
    "2 h 30 min",
    false,
  ]);
  await press("plan-open-task");
  expect(get("task-title").props.value).toBe("Credits");
});

test("any plan names the tasks that have no project, and can take them", async () => {
  await openPlan(
    crunch({ tasks: [openTask(11, { title: "Credits" }), openTask(12, { title: "Trailer" })] }),
  );
  expect(textOf("loose-tasks")).toBe(
    "2 open tasks have no project, so they are not counted: Credits, Trailer",
  );
  await press("adopt-tasks");
  expect([
    screen.getAllByTestId("plan-task").length,
    has("loose-tasks"),
    has("plan-add-task"),
  ]).toEqual([5, false, true]);
});

test("a new user has a verdict as soon as they have saved a week", async () => {
  await openPlan({ projects: [PROJECT], tasks: byMonth([taskOf(1, { estimateBlocks: 20 })]) });
  await press("edit-week");
  expect([0, 4, 5].map((weekday) => get(`week-${weekday}`).props.value)).toEqual(["4", "4", "0"]);
  await type("week-2", "17");
  await type("week-3", "1,5");
  await pressAll("week-4-up", "save");
  expect(screen.getByText("Must be from 0 to 16 hours.")).toBeOnTheScreen();
  await type("week-2", "1:20");
  await press("save");
  expect(figures()).toEqual(["Tight", "10 h", "7 h 20 min", "Mon 11"]);
  expect(textOf("plan-week")).toBe("Mon4Tue4Wed1:20Thu1.5Fri4.5Sat–Sun–");
});

test("a week that is not kept is pointed out, with the offer of the learnt one", async () => {
  await openPlan(crunch({ blocks: [worked(A, 7, 60)] }));
  expect(textOf("short-week")).toBe(
    "The last 7 days had 8 h 30 min, and this week counts on 15 h.",
  );
  await press("go-by-history");
  expect([textOf("plan-time"), has("short-week"), onDisk("projects")[0].week]).toEqual([
    "1 h",
    false,
    null,
  ]);
  await press("edit-week");
  expect(get("week-2").props.value).toBe("1");
});

test("a task that is over its estimate asks what is left, which then counts down", async () => {
  await openPlan();
  await press("plan-open-task");
  expect(["task-status", "task-estimate-time"].map(textOf)).toEqual([
    "Open · 1 of 2 blocks · 1 h 30 min of 1 h",
    "blocks of 30 min = 1 h",
  ]);
  await type("task-left", "2");
  await press("save");
  expect(textOf("plan-task")).toBe("Steam Deck buildBuild · 2 h leftLater");
  await press("close");
  await chooseTask("Steam Deck build");
  await workBlock();
  await pressAll("milestone-banner", "plan-open-task");
  expect(get("task-left").props.value).toBe("1:35");
  await type("task-left", "");
  await press("save");
  expect(textOf("plan-task")).toContain("Say how much");
});

test("today's share counts down on the Timer, and is there only with a verdict", async () => {
  seed(crunch());
  await openApp();
  await chooseTask("Crypt");
  await press("start");
  expect(textOf("today-share")).toBe(" · 3 h 33 min to go");
  await wait(20 * MINUTE);
  expect(textOf("today-minutes")).toBe("20 min focused · 3 h 13 min to go");
  await pressAll("dial-work", "discipline-Art", "switch-now");
  await wait(5 * MINUTE);
  expect(textOf("today-minutes")).toBe("25 min focused · 3 h 13 min to go on project tasks");
  await closeApp();
  seed({ projects: [PROJECT] });
  await openApp();
  expect(has("today-share")).toBe(false);
});

test.each([
  [60, " · share done"],
  [600, false],
])("today's share of %i minutes is done by an hour's work, not by the clock", async (day, text) => {
  jest.setSystemTime(at("07:00"));
  const projects = [
    { ...PROJECT, milestoneDate: inDays(0), milestoneTime: "09:00", week: Array(7).fill(day) },
  ];
  seed({ projects, tasks: byMonth([C]), blocks: byMonth([worked(C, 0, 60, { time: "06:00" })]) });
  await openApp();
  expect(has("today-share") && textOf("today-share")).toBe(text);
});

test("after Task done, the break offers the project's next task", async () => {
  seed(setPutOff(crunch(), B.id, true));
  await openApp();
  await chooseTask("Save and load");
  await press("start");
  await awayUntil(at("09:26"));
  await pressAll("note-task-done", "note-save");
  expect(textOf("advice")).toBe("Next up: Crypt. Pick it");
  await press("advice-action");
  expect([has("advice"), onDisk("timer").taskId]).toEqual([false, C.id]);
});

test("a Milestone block's alert names the deadline of its own project", async () => {
  const jam = projectDue(inDays(1), { id: "jam", milestoneName: "Jam entry", active: false });
  seed({
    projects: [PROJECT, jam],
    tasks: byMonth([openTask(1, { title: "Title screen", projectId: jam.id })]),
  });
  await openApp();
  await chooseTask("Title screen");
  await pressAll("open-cadences", "cadence-Milestone", "start");
  expect(pendingAlerts()[0].body).toBe("Break until 10:50 · Jam entry — 1 day left");
});

test("a due time is on the banner and in the alerts on its day", async () => {
  seed({ projects: [projectDue(inDays(0), { milestoneTime: "18:00" })] });
  await openApp();
  await pressAll("discipline-Ship", "open-cadences", "cadence-Milestone", "start");
  const words = "Vertical Slice — Due today at 18:00";
  expect([textOf("milestone-banner"), pendingAlerts()[0].body]).toEqual([
    words,
    `Break until 10:50 · ${words}`,
  ]);
});

test("a task whose time is used up can be called done from its row, and that undone", async () => {
  await openPlan();
  await press("plan-done");
  expect([screen.getAllByTestId("plan-task").length, has("plan-done")]).toEqual([2, false]);
  await press(screen.getByText("Undo"));
  expect([has("plan-done"), has("ticked")]).toEqual([true, false]);
});

test("a first task opens on the chosen cadence's length, and the next on the last task's", async () => {
  await openApp();
  await pressAll("open-cadences", "cadence-Deep Code", "tab-tasks", "add-task");
  await type("task-title", "Credits");
  await type("task-estimate", "4");
  expect(textOf("task-estimate-time")).toBe("blocks of 50 min = 3 h 20 min");
  expect(screen.getByText(/^Is that the block you mean/)).toBeOnTheScreen();
  await pressAll("task-length-15", "task-discipline-Art", "save", "add-task");
  expect(onDisk("tasks:2027-01")).toMatchObject([{ estimateBlocks: 4, blockMin: 15 }]);
  expect(textOf("task-estimate-time")).toBe("blocks of 15 min");
  expect(screen.queryByText(/^Is that the block you mean/)).toBeNull();
});

test("right-to-left names are fenced off from the words around them", async () => {
  await openPlan({ projects: [{ ...PROJECT, name: "\u202eMoth", milestoneName: "הדגמה" }] });
  expect(textOf("plan-due")).toBe("\u200e\u2068\u202eMoth\u2069 · Sat 9 Jan · 3 days left");
  await press("ship");
  expect(screen.getByText("Has \u200e\u2068הדגמה\u2069 shipped?")).toBeOnTheScreen();
});

describe("Shipped", () => {
  test("asks first, gives the recap, and offers back the cadence that Milestone replaced", async () => {
    seed(crunch());
    await openApp();
    await pressAll("open-cadences", "cadence-Deep Code", "advice-action", "milestone-banner");
    await pressAll("ship", "cancel");
    expect(onDisk("projects")[0].shipped).toEqual([]);
    await pressAll("ship", "confirm");
    expect(textOf("recap")).toContain(
      "3 days early10 h 40 minfocused5blocks finished2tasks done1day on Milestone",
    );
    expect([textOf("recap-Art"), has("recap-save-backup")]).toEqual(["Art4 h 20 min", true]);
    await press("close");
    expect([textOf("milestone-banner"), textOf("advice")]).toEqual([
      "Set your next milestone",
      "That deadline is behind you, so the long blocks can end. Back to Deep Code 50/10",
    ]);
  });

  test("is asked after the deadline, can be on its date, and can be undone from the project after a restart", async () => {
    jest.setSystemTime(at("00:20"));
    seed(crunch({ dueIn: -1 }));
    await openApp();
    expect(textOf("advice")).toMatch(/^Shipped\?/);
    await pressAll("advice-action", "ship-on-date");
    expect(textOf("recap-date")).toBe("Tue 5 Jan 2027, on the day");
    await openApp();
    await pressAll("milestone-banner", "shipped-row", "undo-ship");
    expect([get("milestone-name").props.value, has("shipped-row")]).toEqual([
      "Vertical Slice",
      false,
    ]);
    await press("save");
    expect(textOf("milestone-banner")).toContain("Vertical Slice — 1 day overdue");
  });

  test("leads to the next milestone, which has the tasks put off and ends the undo", async () => {
    await openPlan();
    await putOffLargest();
    await pressAll("ship", "confirm", "next-milestone");
    await pickDate("milestone-date", inDays(30));
    await pressAll("save", "milestone-banner");
    expect(screen.getAllByTestId("plan-task")).toHaveLength(3);
    await pressAll("edit-project", "shipped-row");
    expect([has("recap"), has("undo-ship")]).toEqual([true, false]);
    await pressAll("close", "delete");
    expect(screen.getByText(/The recap of its shipped milestone goes for good/)).toBeOnTheScreen();
  });
});

test("Say how much can be answered with the figure that it proposes", async () => {
  const left = { minutes: 30, saidAt: toIso(at("00:00", "2026-12-01")) };
  const data = crunch();
  seed({ ...data, tasks: upsert(data.tasks, { ...B, left }) });
  await openApp(`/plan/${PROJECT.id}`);
  await press(screen.getByText(/Say how much/));
  expect(get("task-left").props.value).toBe("0.25");
  await press("save");
  expect(screen.queryByText(/Say how much/)).toBeNull();
});
