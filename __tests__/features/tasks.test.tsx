import { fireEvent } from "@testing-library/react-native";

import { byMonth, finishedBlock, openTask, projectDue } from "../support/factories";
import { onDisk, seed } from "../support/process";
import {
  get,
  has,
  openApp,
  press,
  pressAll,
  screen,
  settle,
  textOf,
  type,
} from "../support/screens";
import { at } from "../support/time";

import { toIso } from "@/lib/calendar";

const titles = () =>
  screen.queryAllByTestId("task-row").map((row) => row.props.accessibilityLabel.split(" · ")[0]);

describe("Tasks", () => {
  const projects = [
    projectDue(null, { id: "a", name: "Old", active: false }),
    projectDue(null, { id: "b" }),
  ];
  const tasks = [
    openTask(1, { title: "Loose" }),
    openTask(2, { title: "Shelved", projectId: "a" }),
    openTask(3, { title: "Current", projectId: "b", discipline: "Audio" }),
  ];
  beforeEach(() =>
    seed({
      projects,
      tasks: byMonth(tasks),
      blocks: byMonth([finishedBlock(at("08:00"), { taskId: tasks[0].id })]),
    }),
  );

  test("are grouped with the active project first, and move between filters", async () => {
    await openApp("/tasks");
    expect(titles()).toEqual(["Current", "Shelved", "Loose"]);
    await pressAll("task-row", "complete");
    expect(titles()).toEqual(["Current", "Shelved"]);
    await press("filter-done");
    expect([titles(), textOf("task-row")]).toEqual([["Loose"], "LooseBuild · 25 min1/4"]);
    await pressAll("task-row", "reopen");
    expect([titles(), onDisk("tasks:1970-01")[0].completedAt]).toEqual([[], null]);
  });

  test("the picker gives the block its task and discipline", async () => {
    await openApp();
    await press("open-tasks");
    expect(titles()).toEqual(["Current", "Shelved", "Loose"]);
    await press(screen.getByText("Current"));
    expect(has("discipline-Code")).toBe(false);
    await pressAll("start", "open-tasks", "next-discipline-Art");
    expect(textOf("dial-work")).toBe("AudioCurrent0/4");
    await pressAll("stop", "start");
    expect(textOf("dial-work")).toBe("Art");
  });

  test("one that is made from the picker is chosen", async () => {
    await openApp();
    await pressAll("open-tasks", "new-task");
    expect([has("task-status"), has("complete")]).toEqual([false, false]);
    await type("task-title", "Fresh");
    await type("task-estimate", "2");
    await pressAll("task-discipline-Ship", "save");
    expect([textOf("open-tasks"), has("dial-work")]).toEqual(["Ship · 0/2Fresh", false]);
  });

  test("a deleted task's blocks stay", async () => {
    await openApp("/tasks");
    await pressAll("task-row", "delete", "confirm", "tab-timer", "open-today");
    expect(textOf("log-row")).toContain("Deleted task");
  });

  test("a tick completes or reopens, and can be undone", async () => {
    await openApp("/tasks");
    await press("task-tick");
    expect([titles(), textOf("ticked")]).toEqual([["Current", "Shelved"], "Completed Loose. Undo"]);
    const { completedAt } = onDisk("tasks:1970-01")[0];
    jest.setSystemTime(at("15:00"));
    await pressAll("filter-done", "task-tick");
    expect(titles()).toEqual([]);
    await press("ticked-action");
    expect(get("task-tick")).toBeChecked();
    expect(onDisk("tasks:1970-01")[0].completedAt).toBe(completedAt);
  });

  test("deleting a finished one says that it leaves the multiplier", async () => {
    await openApp("/tasks");
    await pressAll("task-row", "delete");
    expect(screen.queryByText(/multiplier/)).toBeNull();
    await pressAll("cancel", "complete", "filter-done", "task-row");
    expect(textOf("task-status")).toBe("Done · 1 of 4 blocks · 25 min of 1 h 40 min");
    await press("delete");
    expect(screen.getByText(/It leaves your multiplier/)).toBeOnTheScreen();
  });

  test("a new one is shown, whichever filter was on", async () => {
    await openApp("/tasks");
    await pressAll("filter-done", "add-task");
    await type("task-title", "Fresh");
    await type("task-estimate", "2");
    await pressAll("task-discipline-Ship", "save");
    expect(titles()).toEqual(["Current", "Fresh", "Shelved", "Loose"]);
  });
});

test("sixteen tasks take three taps beyond typing and Enter, and the last is in the list", async () => {
  seed({ projects: [projectDue("2027-02-01")] });
  await openApp("/tasks");
  await press("add-task");
  expect(get("task-title").props.autoFocus).toBe(true);
  await type("task-estimate", "3");
  await press("task-discipline-Level");
  const names = Array.from({ length: 16 }, (_, n) => `Room ${n + 1}`);
  for (const name of names) {
    await type("task-title", name);
    await settle(() => fireEvent(get("task-title"), "submitEditing"));
  }
  expect(screen.getByText("16 added. The last was Room 16")).toBeOnTheScreen();
  await press("save");
  expect(titles()).toEqual(names);
  const kept = { projectId: projectDue(null).id, discipline: "Level", estimateBlocks: 3 };
  expect(onDisk("tasks:2027-01")).toMatchObject(names.map((title) => ({ title, ...kept })));
});

test("Save and add another keeps a task that is not valid yet", async () => {
  await openApp("/task/new");
  await type("task-title", "Credits");
  await press("save-and-add");
  expect([get("task-title").props.value, onDisk("tasks:2027-01")]).toEqual(["Credits", undefined]);
  await type("task-estimate", "1");
  await pressAll("task-discipline-Art", "save-and-add");
  expect([get("task-title").props.value, get("task-estimate").props.value]).toEqual(["", "1"]);
  expect(onDisk("tasks:2027-01")).toHaveLength(1);
});

test("a row marks an overrun by time, and tasks put off come last, in the picker too", async () => {
  const project = projectDue("2027-02-01");
  const later = openTask(1, { title: "Photo mode", projectId: project.id, putOffFrom: 0 });
  const over = openTask(2, { title: "Port", projectId: project.id, estimateBlocks: 1 });
  const blocks = [finishedBlock(at("07:00"), { taskId: over.id, focusSecs: 3000 })];
  seed({ projects: [project], tasks: byMonth([later, over]), blocks: byMonth(blocks) });
  await openApp();
  await press("open-tasks");
  expect(titles()).toEqual(["Port", "Photo mode"]);
  await pressAll("close", "tab-tasks");
  expect(titles()).toEqual(["Port", "Photo mode"]);
  expect(screen.getByText("Build · 50 min · over estimate")).toBeOnTheScreen();
  expect(textOf("task-row")).toBe("Photo modeBuild · later0/4");
});

test("among many projects, Task edit shows a few and finds the rest in a list", async () => {
  const projects = Array.from({ length: 8 }, (_, n) =>
    projectDue(null, { id: `p${n}`, name: `Game ${n}`, active: false }),
  );
  seed({ projects, tasks: byMonth([openTask(1)]) });
  await openApp("/tasks");
  await press("task-row");
  expect(has("task-project-p7")).toBe(false);
  await pressAll("task-project-more", "project-row");
  expect(get("task-project-p7")).toBeChecked();
  await press("save");
  expect(onDisk("tasks:1970-01")[0].projectId).toBe("p7");
});

test("done tasks are listed latest first, and a picker has the chosen one first, then the open ones", async () => {
  const done = ["10", "12", "11"].map((day, n) =>
    openTask(n, {
      title: `Done ${day}`,
      status: "done",
      completedAt: toIso(at("09:00", `2026-12-${day}`)),
    }),
  );
  const block = finishedBlock(at("08:00"), { taskId: done[0].id });
  seed({ tasks: byMonth([...done, openTask(5, { title: "Open" })]), blocks: byMonth([block]) });
  await openApp("/tasks");
  await press("filter-done");
  expect(titles()).toEqual(["Done 12", "Done 11", "Done 10"]);
  await openApp(`/block/${block.id}`);
  await press("block-task");
  expect(titles()).toEqual(["Done 10", "Open", "Done 12", "Done 11"]);
});

test("a task that is added from a plan is that project's, whatever an abandoned draft says", async () => {
  seed({
    projects: [
      projectDue("2027-02-01", { id: "a" }),
      projectDue("2027-02-01", { id: "b", name: "Jam", active: false }),
    ],
  });
  await openApp("/task/new");
  await type("task-title", "Credits");
  await type("task-estimate", "2");
  await openApp("/plan/b");
  await pressAll("plan-add-task", "task-discipline-Art", "save");
  expect(onDisk("tasks:2027-01")).toMatchObject([{ title: "Credits", projectId: "b" }]);
});

test("Delete all takes the filter with it", async () => {
  seed({ tasks: byMonth([openTask(1)]) });
  await openApp("/tasks");
  await pressAll("filter-done", "tab-settings", "delete-all");
  await type("erase-input", "delete");
  await pressAll("confirm", "tab-timer", "open-tasks", "new-task");
  await type("task-title", "Credits");
  await type("task-estimate", "1");
  await pressAll("task-discipline-Art", "save", "tab-tasks");
  expect(titles()).toEqual(["Credits"]);
});

test("a draft may hold any field, and its form takes those that it has, of their own types", async () => {
  const fields = {
    title: "Credits",
    isUrgent: true,
    estimateBlocks: null,
    discipline: "Marketing",
  };
  seed({ drafts: [{ id: "task:new", fields }] });
  await openApp("/task/new");
  expect([
    has("storage-repaired"),
    get("task-title").props.value,
    get("task-estimate").props.value,
  ]).toEqual([false, "Credits", ""]);
  await press("save");
  expect(screen.getByText("Pick a discipline.")).toBeOnTheScreen();
});
