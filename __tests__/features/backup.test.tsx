import { Buffer } from "node:buffer";

import { Platform } from "react-native";

import { backupOf, edited } from "../support/backups";
import { A, crunch, worked } from "../support/crunch";
import { byMonth, dataOf, finishedBlock, history } from "../support/factories";
import { cachedFiles, files, ownFiles, resetFiles, savedFiles } from "../support/files";
import { phone } from "../support/phone";
import { blocksOnDisk, kill, onDisk, seed } from "../support/process";
import {
  dial,
  get,
  has,
  openApp,
  press,
  pressAll,
  screen,
  settle,
  textOf,
  type,
  wait,
  waitUntil,
} from "../support/screens";
import { at, TODAY } from "../support/time";

import { saveNote } from "@/lib/edits/blocks";
import { setPutOff, setTaskStatus } from "@/lib/edits/tasks";

jest.mock("expo-file-system", () => jest.requireActual("../support/files").fileSystem);
jest.mock("expo-document-picker", () => jest.requireActual("../support/files").documentPicker);

beforeEach(resetFiles);

const NAME = "game-dev-focus-timer-backup-2027-01-06";

/** Until a picker or a sheet has slid away. */
async function finish() {
  for (let slice = 0; slice < 8; slice++) await wait(200);
}

async function pressAndFinish(testID) {
  await press(testID);
  await finish();
}

async function oldPhonesBackup(data) {
  const text = await backupOf(data);
  await kill();
  phone.disk.clear();
  return text;
}

async function pick(content, button = "restore-backup") {
  files.fileAnswer = content;
  await pressAndFinish(button);
}

const tally = () => ["blocks", "tasks", "settings"].map((kind) => textOf(`restore-${kind}`));

describe("Save a backup", () => {
  test("writes a dated file, never over an earlier one, and shows when", async () => {
    seed(history(40, TODAY));
    await openApp("/settings");
    expect(textOf("last-backup")).toBe("No backup yet.");
    await pressAndFinish("save-backup");
    expect(textOf("backup-notice")).toBe("The backup is saved.");
    await pressAndFinish("save-backup");
    expect(Object.keys(savedFiles())).toEqual([`${NAME}.json`, `${NAME} (1).json`]);
    expect(JSON.parse(savedFiles()[`${NAME}.json`]).blocks).toHaveLength(40);
    await pressAll("tab-timer", "tab-settings");
    expect(has("backup-notice")).toBe(false);

    await openApp("/settings");
    expect(textOf("last-backup")).toBe("Last backup: Wed 6 Jan 2027, 09:00");
  });

  test("claims nothing after a cancel, a broken picker or a failed write", async () => {
    await openApp("/settings");
    files.folderAnswer = null;
    await pressAndFinish("save-backup");
    expect([files.dialogsShown, has("backup-notice")]).toEqual([1, false]);

    for (const fault of [
      { folderAnswer: new Error("No activity found") },
      { folderAnswer: true, isFolderFull: true },
    ]) {
      Object.assign(files, fault);
      await pressAndFinish("save-backup");
      expect(textOf("backup-notice")).toMatch(/^The backup was not saved\./);
    }
    expect(savedFiles()).toEqual({});
    expect(textOf("last-backup")).toMatch(/^No backup/);
  });

  test("names every month that the file lacks, and so does that file's preview", async () => {
    seed(history(1500, TODAY));
    for (const month of ["08", "09", "10", "11"])
      phone.unreadable.set(`focus-timer:blocks:2026-${month}`, 99);
    await openApp("/settings");
    await pressAndFinish("save-backup");
    const months = /August 2026.*September 2026.*October 2026.*November 2026/;
    expect(textOf("backup-notice")).toMatch(months);
    await pick(savedFiles()[`${NAME}.json`]);
    expect(textOf("restore-notice")).toMatch(months);
  });

  test("is offered before Delete all, and its file brings everything back", async () => {
    seed(history(40, TODAY));
    await openApp("/settings");
    await press("delete-all");
    await pressAndFinish("save-backup-first");
    expect(textOf("backup-notice")).toBe("The backup is saved.");
    await type("erase-input", "delete");
    await pressAndFinish("confirm");
    expect(blocksOnDisk()).toEqual([]);

    await pick(savedFiles()[`${NAME}.json`]);
    await pressAndFinish("confirm");
    expect(blocksOnDisk()).toHaveLength(40);
  });

  test("is offered when the storage is full, and holds the block that did not fit", async () => {
    await openApp();
    await pressAll("discipline-Code", "start");
    phone.isDiskFull = true;
    await waitUntil(at("09:25"));
    await press("note-dismiss");
    await pressAndFinish("toast-action");
    expect(textOf("backup-notice")).toBe("The backup is saved.");
    expect(JSON.parse(savedFiles()[`${NAME}.json`]).blocks).toMatchObject([{ time: "09:00" }]);
  });
});

describe("Restore from a backup", () => {
  test.each(["tasks", "stats"])(
    "the empty %s screen leads to the preview, and to the data",
    async (tab) => {
      const text = await oldPhonesBackup(history(40, TODAY));
      await openApp(`/${tab}`);
      await pick(text, `${tab}-restore-backup`);
      expect(textOf("restore-date")).toMatch(/^Saved Wed 6 Jan 2027, 09:00\./);
      expect(tally()).toEqual(["40 new", "8 new", "8 the same"]);
      expect([blocksOnDisk(), cachedFiles()]).toEqual([[], {}]);

      await pressAndFinish("confirm");
      expect([textOf("toast"), blocksOnDisk().length]).toEqual(["Backup restored.", 40]);
      expect([has("sheet"), has(`${tab}-restore-backup`)]).toEqual([false, false]);
      expect(has(tab === "tasks" ? "task-row" : "streak")).toBe(true);
    },
  );

  test("the preview counts what is new, here and unreadable, and Cancel changes nothing", async () => {
    const data = history(40, TODAY);
    const text = await oldPhonesBackup(data);
    seed({ blocks: byMonth(Object.values(data.blocks).flat().slice(0, 10)) });
    await openApp("/settings");
    const disk = new Map(phone.disk);
    await pick(edited(text, ({ blocks }) => (blocks[39].day = "2027-02-30")));
    expect(tally()).toEqual(["29 new · 10 the same · 1 cannot be read", "8 new", "8 the same"]);
    expect(textOf("restore-notice")).toMatch(/^Some records will be left out: a date/);
    await press("cancel");
    expect([has("sheet"), phone.disk]).toEqual([false, disk]);
  });

  test("a second time there is nothing new", async () => {
    const text = await oldPhonesBackup(history(40, TODAY));
    await openApp("/settings");
    await pick(text);
    await pressAndFinish("confirm");
    await pick(text);
    expect(screen.getByText("Nothing new to restore")).toBeOnTheScreen();
    expect(has("toast")).toBe(false);
    await press("confirm");
    expect([has("sheet"), blocksOnDisk().length]).toEqual([false, 40]);
  });

  test("cancelling the picker shows nothing, and a bad file gets its cause", async () => {
    await openApp("/settings");
    await pick(null);
    expect([files.dialogsShown, has("sheet")]).toEqual([1, false]);

    for (const [content, cause] of [
      [Buffer.alloc(65 * 1024 * 1024), "The file is over 64 MB"],
      [new Error("The provider is offline"), "The file could not be opened."],
      ["# Devlog 2027-01-06\n", "This is a devlog"],
      [
        Buffer.from("ffd8ffe000104a464946", "hex"),
        "This is not a backup. Look for a file with a name like game-dev",
      ],
    ]) {
      await pick(content);
      expect(textOf("restore-notice")).toContain(cause);
      await press("restore-done");
    }
    expect([files.reads, cachedFiles()]).toEqual([2, {}]);
    // Android reads the user's own file, and leaves it.
    expect(Object.keys(ownFiles())).toHaveLength(Platform.OS === "android" ? 3 : 0);
  });

  test("a detail is shown where it is what differs", async () => {
    const text = await oldPhonesBackup(setPutOff(crunch(), A.id, true));
    seed(crunch());
    await openApp("/settings");
    await pick(edited(text, ({ blocks }) => (blocks.at(-1).completed = false)));
    expect(screen.getAllByTestId("restore-difference").map(({ props }) => props.children)).toEqual([
      "Here: Save and load · Open · 4 h\nFile: Save and load · Open · 4 h · later",
      expect.stringMatching(/90 min · Finished\n.*90 min · Stopped$/),
    ]);
  });

  test("a later backup shows what differs, and the file's versions can be taken", async () => {
    const later = setTaskStatus(
      saveNote(crunch({ dueIn: 9 }), worked(A, 1, 100).id, "Later"),
      A.id,
      "done",
      at("08:00"),
    );
    const text = await oldPhonesBackup(later);
    seed(crunch({ settings: { autoStart: true } }));
    await openApp("/settings");
    await pick(text);
    expect(screen.getByText("4 differ from what is here")).toBeOnTheScreen();
    expect(screen.getAllByTestId("restore-difference").map(({ props }) => props.children)).toEqual([
      "Auto-start the next block: on here, off in the file",
      "Here: Moth Lantern · Vertical Slice · Sat 9 Jan 2027 · 15 h a week\nFile: Moth Lantern · Vertical Slice · Fri 15 Jan 2027 · 15 h a week",
      "Here: Save and load · Open · 4 h\nFile: Save and load · Done · 4 h",
      "Here: Tue 5 Jan 2027, 10:00 · Save and load · 100 min\nFile: Tue 5 Jan 2027, 10:00 · Save and load · 100 min · Later",
    ]);
    expect(get("restore-keep-mine")).toBeChecked();
    await press("restore-keep-file");
    await pressAndFinish("confirm");
    expect(onDisk("projects")[0].milestoneDate).toBe("2027-01-15");
    expect(blocksOnDisk().map(({ note }) => note)).toContain("Later");
  });

  test("a storage that turns out to be full gets the ordinary message", async () => {
    const text = await oldPhonesBackup(history(40, TODAY));
    await openApp("/settings");
    await pick(text);
    phone.isDiskFull = true;
    await pressAndFinish("confirm");
    expect(textOf("toast")).toMatch(/^Storage is full/);
  });

  test("a block that ends behind the picker, and a restored prompt, wait for the restore", async () => {
    const unanswered = finishedBlock(at("17:00", "2027-01-05"), { prompt: "note" });
    const text = await oldPhonesBackup({ blocks: byMonth([unanswered]) });
    await openApp();
    await pressAll("discipline-Code", "start", "tab-settings");
    let answer;
    await pick(new Promise((resolve) => (answer = resolve)));
    await waitUntil(at("09:26"));
    expect(has("note-input")).toBe(false);
    expect(phone.heard).not.toEqual([]);

    await settle(() => answer(text));
    await finish();
    expect([textOf("restore-blocks"), has("note-input")]).toEqual(["1 new", false]);
    await pressAndFinish("confirm");
    expect(screen.getByText("Keep all 2 blocks, no notes")).toBeOnTheScreen();
    await press(screen.getByText("Keep all 2 blocks, no notes"));
    await press("tab-timer");
    await waitUntil(at("09:27"));
    expect(dial()).toBe("Break 3:00");
  });
});

test("a restored goal takes the place of one that was refused", async () => {
  const text = await oldPhonesBackup(dataOf({}, { dailyGoal: 5 }));
  await openApp("/settings");
  await type("daily-goal", "99");
  await pick(text);
  expect(textOf("restore-difference")).toBe("Daily goal: from 8 to 5");
  await pressAndFinish("confirm");
  expect(get("daily-goal").props.value).toBe("5");
});
