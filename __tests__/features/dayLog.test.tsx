import { Share } from "react-native";

import { byMonth, finishedBlock } from "../support/factories";
import { blocksOnDisk, onDisk, seed } from "../support/process";
import { get, has, openApp, pickDate, press, pressAll, textOf, type } from "../support/screens";
import { at, TODAY } from "../support/time";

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
