import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent } from "@testing-library/react-native";
import { Platform, Share } from "react-native";

import { byMonth, finishedBlock, openTask } from "../support/factories";
import { blocksOnDisk, onDisk, seed } from "../support/process";
import {
  awayUntil,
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
} from "../support/screens";
import { at, TODAY } from "../support/time";

import * as logRow from "@/features/dayLog/LogRow";

describe("the Day log", () => {
  beforeEach(() => {
    const stopped = finishedBlock(at("08:00"), { completed: false, focusSecs: 600 });
    seed({
      blocks: byMonth([finishedBlock(at("07:00", "2025-03-01"), { note: "Long ago" }), stopped]),
    });
  });

  test("marks a stopped block, and deletes it after a confirm", async () => {
    await openApp(`/day/${TODAY}`);
    expect(textOf("log-row")).toBe("08:00No taskCode · Sprint · Stopped after 10 minAdd a note");
    await pressAll("edit-block", "delete-block", "cancel", "delete-block", "confirm");
    expect([has("log-row"), blocksOnDisk().length]).toEqual([false, 1]);
    expect(get("export")).toBeDisabled();
  });

  test.each(["save", "previous-day", "close"])(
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

  test("a note that is half typed outlives a kill, and opens again", async () => {
    await openApp(`/day/${TODAY}`);
    await press("log-note");
    await type("log-note-input", "Half a");
    await openApp(`/day/${TODAY}`);
    await press("save");
    expect([blocksOnDisk()[1].note, onDisk("drafts")]).toEqual(["Half a", []]);
  });

  test("Cancel asks, and keeps the old note, though the app was left with it cleared", async () => {
    await openApp("/day/2025-03-01");
    await press("log-note");
    await type("log-note-input", "");
    await awayUntil(at("09:01"));
    await pressAll("cancel", "cancel");
    expect(has("log-note-input")).toBe(true);
    await pressAll("cancel", "confirm");
    expect([textOf("log-note"), blocksOnDisk()[0].note]).toEqual(["Long ago", "Long ago"]);
  });

  test("a key in a note renders no row", async () => {
    const rows = jest.spyOn(logRow, "LogRow");
    await openApp(`/day/${TODAY}`);
    await press("log-note");
    await wait(1000);
    rows.mockClear();
    await type("log-note-input", "a");
    expect(rows).not.toHaveBeenCalled();
    rows.mockRestore();
  });

  test("its arrow stops at today", async () => {
    await openApp("/day/2027-01-05");
    await press("next-day");
    expect(get("next-day")).toBeDisabled();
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

describe("the block editor", () => {
  const task = openTask(1, { title: "Crypt", discipline: "Level" });
  beforeEach(() =>
    seed({
      tasks: byMonth([task]),
      blocks: byMonth([finishedBlock(at("08:00"), { note: "Kept" })]),
    }),
  );

  async function pickTime(time) {
    if (Platform.OS === "android") {
      jest
        .spyOn(DateTimePickerAndroid, "open")
        .mockImplementationOnce(({ mode, onValueChange }) => {
          expect(mode).toBe("time");
          onValueChange({}, new Date(at(time)));
        });
    }
    await press("block-time");
    if (Platform.OS === "android") return;
    fireEvent(get("date-picker"), "change", { nativeEvent: { timestamp: at(time) } });
    await press("confirm");
  }

  test("adds a block that ends now, marks it, and counts it", async () => {
    await openApp();
    await pressAll("open-today", "add-block", "save");
    expect(screen.getByText("Pick a discipline.")).toBeOnTheScreen();
    await pressAll("block-discipline-Art", "save");
    expect(textOf("log-row")).toBe("08:35No taskArt · Sprint · Added · 25 minAdd a note");
    await press("close");
    expect([textOf("goal-count"), has("note-input")]).toEqual(["2/8", false]);
  });

  test("a block added as one starts leaves the running one alone", async () => {
    await openApp();
    await pressAll("discipline-Art", "start", "open-today", "add-block", "save", "close");
    await wait(1000);
    expect([dial(), blocksOnDisk().length]).toEqual(["Focus 24:59", 2]);
  });

  test("moves a block to another month, where the log and every figure find it", async () => {
    await openApp();
    await pressAll("open-today", "edit-block", "block-task");
    await press(screen.getByText("Crypt"));
    await pickDate("block-date", "2026-12-31");
    await pickTime("22:15");
    await type("block-minutes", " 040 ");
    await press("save");
    expect([textOf("log-summary"), textOf("log-row")]).toEqual([
      "Thursday · 1 block finished · 40 min focused",
      "22:15CryptLevel · Sprint · 40 minKept",
    ]);
    expect([onDisk("blocks:2027-01"), onDisk("blocks:2026-12").length]).toEqual([[], 1]);
    await press("close");
    expect(textOf("goal-count")).toBe("0/8");
    await pressAll("tab-stats", "previous-week");
    expect(textOf("week-Level")).toBe("Level40 min");
  });

  test("a new block keeps to a free gap until its start is set, and an overlap is refused", async () => {
    await openApp(`/day/${TODAY}`);
    await pressAll("add-block", "block-discipline-Art");
    await type("block-minutes", "15");
    expect(textOf("block-time")).toBe("08:35");
    await type("block-minutes", "50");
    expect(textOf("block-time")).toBe("07:10");
    await pickTime("07:00");
    await type("block-minutes", "61");
    await press("save");
    expect(
      screen.getByText("It overlaps the 08:00 block on Code. Free: 00:00–08:00."),
    ).toBeOnTheScreen();
    await type("block-minutes", "60");
    await press("save");
    expect(blocksOnDisk()[1]).toMatchObject({ time: "07:00", focusSecs: 3600 });
  });

  test("a new block's cadence is shown, and can be changed", async () => {
    await openApp();
    await pressAll("open-cadences", "cadence-Milestone", "open-today", "add-block");
    expect(textOf("block-cadence")).toBe("Sprint");
    await pressAll("block-cadence", "cadence-Bug Hunt", "block-discipline-Art", "save");
    expect(blocksOnDisk()[1]).toMatchObject({
      cadenceId: "bug-hunt",
      cadenceName: "Bug Hunt",
      plannedFocusMin: 15,
    });
  });

  test("a block's own task leaves a corrected discipline as it is", async () => {
    await openApp(`/day/${TODAY}`);
    await pressAll(
      "edit-block",
      "block-task",
      "task-row",
      "block-discipline-Art",
      "block-task",
      "task-row",
      "save",
    );
    expect(blocksOnDisk()).toMatchObject([{ taskId: task.id, discipline: "Art" }]);
  });

  test("a draft yields to a note that was saved later, and keeps its other changes", async () => {
    await openApp(`/day/${TODAY}`);
    await pressAll("edit-block", "block-discipline-Art");
    await type("block-note", "Abandoned");
    await openApp(`/day/${TODAY}`);
    await press("log-note");
    await type("log-note-input", "Newer");
    await pressAll("save", "edit-block", "save");
    expect(blocksOnDisk()).toMatchObject([{ note: "Newer", discipline: "Art" }]);
  });

  test("a field that was only emptied leaves no draft", async () => {
    await openApp(`/day/${TODAY}`);
    await press("edit-block");
    await type("block-minutes", "");
    await pressAll("close", "edit-block");
    expect(get("block-minutes").props.value).toBe("25");
  });

  test("a new block's draft comes back with the time that it showed", async () => {
    await openApp(`/day/${TODAY}`);
    await press("add-block");
    await type("block-note", "Call");
    await awayUntil(at("15:00"));
    await openApp(`/block/new?day=${TODAY}`);
    expect([textOf("block-time"), get("block-note").props.value]).toEqual(["08:35", "Call"]);
  });

  test("a draft with a date and a time that a browser left half typed opens", async () => {
    seed({ drafts: [{ id: `block:new:${TODAY}`, fields: { day: "?", time: "?" } }] });
    await openApp(`/block/new?day=${TODAY}`);
    expect([textOf("block-date"), textOf("block-time")]).toEqual(["Pick a date", "Pick a time"]);
  });

  test("an end in the future is refused at its field, and nothing is lost", async () => {
    await openApp(`/day/${TODAY}`);
    await pressAll("edit-block", "block-stopped");
    await type("block-minutes", "61");
    await press("save");
    expect(screen.getByText(/would end in the future/)).toBeOnTheScreen();
    await type("block-minutes", "60");
    await press("save");
    expect(blocksOnDisk()).toMatchObject([{ focusSecs: 3600, completed: false, note: "Kept" }]);
  });
});

test("a new block's minutes follow its cadence until they are typed", async () => {
  await openApp("/block/new");
  await pressAll("block-cadence", "cadence-Deep Code");
  expect([get("block-minutes").props.value, textOf("block-time")]).toEqual(["50", "08:10"]);
  await type("block-minutes", "40");
  await pressAll("block-cadence", "cadence-Bug Hunt", "block-discipline-Art", "save");
  await pressAll("edit-block", "block-cadence", "cadence-Sprint", "save");
  expect(blocksOnDisk()).toMatchObject([{ cadenceName: "Sprint", focusSecs: 2400 }]);
});
