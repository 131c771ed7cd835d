import { Share } from "react-native";

import { byMonth, finishedBlock, history, openTask, projectDue } from "../support/factories";
import { blocksOnDisk, onDisk, seed } from "../support/process";
import {
  get,
  has,
  openApp,
  pickDate,
  press,
  pressAll,
  screen,
  setAppState,
  settle,
  textOf,
  type,
} from "../support/screens";
import { at, TODAY } from "../support/time";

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
    expect(textOf("dial-work")).toBe("AudioCurrent");
    await pressAll("stop", "start");
    expect(textOf("dial-work")).toBe("Art");
  });

  test("one that is made from the picker is chosen", async () => {
    await openApp();
    await pressAll("open-tasks", "new-task");
    await type("task-title", "Fresh");
    await type("task-estimate", "2");
    await pressAll("task-discipline-Ship", "save");
    expect(textOf("dial-work")).toBe("ShipFresh");
  });

  test("a deleted task's blocks stay", async () => {
    await openApp("/tasks");
    await pressAll("task-row", "delete", "confirm", "tab-timer", "open-today");
    expect(textOf("log-row")).toContain("Deleted task");
  });
});

describe("the Day log", () => {
  beforeEach(() => {
    const stopped = finishedBlock(at("08:00"), { completed: false, focusSecs: 600 });
    seed({
      blocks: byMonth([finishedBlock(at("07:00", "2025-03-01"), { note: "Long ago" }), stopped]),
    });
  });

  test("marks a stopped block, and deletes it after a confirm", async () => {
    await openApp(`/day/${TODAY}`);
    expect(textOf("log-row")).toBe("08:00CodeNo taskSprint · Stopped after 10 minAdd a note");
    await pressAll("delete-block", "cancel", "delete-block", "confirm");
    expect([has("log-row"), blocksOnDisk().length]).toEqual([false, 1]);
    expect(get("export")).toBeDisabled();
  });

  test.each(["save", "next-day", "close"])(
    "%s saves the note being edited, unless it is too long",
    async (exit) => {
      await openApp(`/day/${TODAY}`);
      await press("log-note");
      await type("log-note-input", "x".repeat(141));
      await press(exit);
      await type("log-note-input", "Pasted\nlines");
      await press(exit);
      expect([has("log-note-input"), blocksOnDisk()[1].note]).toEqual([false, "Pasted lines"]);
    },
  );

  test("leaving the app saves the note being edited", async () => {
    await openApp(`/day/${TODAY}`);
    await press("log-note");
    await type("log-note-input", "Half a");
    await setAppState("background");
    expect(blocksOnDisk()[1].note).toBe("Half a");
  });

  test("reaches any day", async () => {
    await openApp(`/day/${TODAY}`);
    await pickDate("log-date", "2025-03-02");
    await press("previous-day");
    expect(textOf("log-row")).toContain("Long ago");
  });

  test("says so when sharing fails", async () => {
    jest.spyOn(Share, "share").mockRejectedValue(new Error("No activity"));
    await openApp(`/day/${TODAY}`);
    await press("export");
    expect(textOf("toast")).toContain("could not be shared");
  });
});

test("Stats moves by week, and future cells are inert", async () => {
  seed(history(300, TODAY));
  await openApp("/stats");
  expect(textOf("week")).toBe("4 – 10 Jan");
  expect(get("next-week")).toBeDisabled();
  await pressAll("previous-week", "heat-2027-01-07");
  expect(textOf("week")).toBe("28 Dec – 3 Jan");
  await press("previous-week");
  expect(textOf("week")).toBe("21 – 27 Dec 2026");
  expect(get("heat-2027-01-04")).toHaveAccessibleName(/^Monday 4 January · \d+ blocks/);
});

test("a double tap on a heatmap cell opens one Day log", async () => {
  seed(history(30, TODAY));
  await openApp("/stats");
  const [cell] = screen.UNSAFE_getAllByProps({ testID: "heat-2027-01-04" });
  await press(cell, { timestamp: 1e9, pageX: 100, pageY: 500 });
  await settle(() =>
    cell.props.onPress({ nativeEvent: { timestamp: 1e9 + 150, pageX: 100, pageY: 500 } }),
  );
  await press("close");
  expect(screen).toHavePathname("/stats");
});
