import { byMonth, finishedBlock, openTask, projectDue } from "../support/factories";
import { onDisk, seed } from "../support/process";
import { has, openApp, press, pressAll, screen, textOf, type } from "../support/screens";
import { at } from "../support/time";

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
    expect([titles(), textOf("task-row")]).toEqual([["Loose"], "Loose1/4BuildDone"]);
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
    await type("task-title", "Fresh");
    await type("task-estimate", "2");
    await pressAll("task-discipline-Ship", "save");
    expect(textOf("dial-work")).toBe("ShipFresh0/2");
  });

  test("a deleted task's blocks stay", async () => {
    await openApp("/tasks");
    await pressAll("task-row", "delete", "confirm", "tab-timer", "open-today");
    expect(textOf("log-row")).toContain("Deleted task");
  });
});
