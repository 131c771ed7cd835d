import { readFile } from "node:fs/promises";

import { expect, test } from "./app";

import { history } from "@/__tests__/support/factories";
import { contentsOf } from "@/lib/backup/contents";
import { writeBackup } from "@/state/backup/format";

const TODAY = "2027-01-06";

const backupWith = (blocks) =>
  writeBackup({
    ...contentsOf(history(blocks, TODAY)),
    savedAt: "2027-01-05T12:30:00.000Z",
    missing: [],
  });

const storedRecords = (app) =>
  app.page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => /^focus-timer:(blocks|tasks|projects)/.test(key))
      .sort()
      .flatMap(([, text]) => JSON.parse(text).data),
  );

test("a downloaded backup brings everything back after Delete all", async ({ app }) => {
  await app.seed(history(300, TODAY));
  await app.open();
  await app.press("discipline-Art");
  await app.workBlock('"Boss" <b>*hp*</b> 🎮');
  await app.press("tab-settings");
  const before = await storedRecords(app);

  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.press("save-backup"),
  ]);
  expect(download.suggestedFilename()).toBe("game-dev-focus-timer-backup-2027-01-06.json");
  await expect(app.id("backup-notice")).toContainText("The download has started.");
  await expect(app.id("last-backup")).toHaveText("Last download started: Wed 6 Jan 2027, 09:30");

  await app.press("delete-all");
  await app.fill({ "erase-input": "delete" });
  await app.press("confirm");
  await expect.poll(() => storedRecords(app)).toEqual([]);
  await expect(app.id("toast")).toContainText("All data was deleted.");
  await expect(app.id("backup-notice")).toHaveCount(0);

  await app.press("tab-stats");
  await app.pickFile(await readFile(await download.path()), "stats-restore-backup");
  await expect(app.id("restore-blocks")).toHaveText("301 new");
  await app.press("confirm");
  await expect(app.page.getByTestId("toast")).toHaveText(/Backup restored/);
  await expect(app.id("streak")).toBeVisible();
  expect(await storedRecords(app)).toEqual(before);
});

test("ten years do not fit: the newest months come in, and the timer still saves", async ({
  app,
}) => {
  await app.open();
  await app.press("discipline-Art");
  await app.workBlock("Mine");
  const [mine] = await storedRecords(app);
  await app.press("tab-settings");
  await app.pickFile(backupWith(30_000));
  await expect(app.id("restore-notice")).toContainText(/Not all of it fits.*from \w+ 202\d on/, {
    timeout: 30_000,
  });
  await expect(app.id("restore-blocks")).toHaveText(/^[\d,]+ new · [\d,]+ left out$/);

  await app.press("confirm");
  await expect(app.id("toast")).toContainText("Backup restored.");
  await app.page.evaluate(() => localStorage.setItem("a month", "x".repeat(110_000)));
  await app.press("tab-timer");
  await app.workBlock("Still saved");
  await expect(app.id("toast")).toBeHidden();
  expect(await storedRecords(app)).toEqual(
    expect.arrayContaining([mine, expect.objectContaining({ note: "Still saved" })]),
  );
});

test("a cancel shows nothing, and a bad file gets its cause and changes nothing", async ({
  app,
}) => {
  await app.open("/settings");
  await app.pickFile(null);
  await app.settle();
  await expect(app.page.getByRole("dialog")).toBeHidden();

  const text = backupWith(20);
  const nested = "[".repeat(100_000) + "]".repeat(100_000);
  for (const [content, cause] of [
    [text.slice(0, 2000), "cut off"],
    [text.replace('"missing": []', `"missing": ${nested}`), "nested far deeper"],
  ]) {
    await app.pickFile(content);
    await expect(app.id("restore-notice")).toContainText(cause);
    await app.press("restore-done");
  }
  expect(await storedRecords(app)).toEqual([]);
});

test("a backup is restored by keyboard alone", async ({ app }) => {
  await app.open("/settings");
  const { keyboard } = app.page;
  const chooser = app.page.waitForEvent("filechooser");
  await app.id("restore-backup").focus();
  await app.settle();
  await keyboard.press("Enter");
  await (await chooser).setFiles("__tests__/fixtures/backup-schema-2.json");

  await app.id("confirm").waitFor();
  await app.operate("confirm");
  // The file's last block has no note yet.
  await expect(app.id("note-input")).toBeFocused();
  expect(await storedRecords(app)).not.toEqual([]);
});
