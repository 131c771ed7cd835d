import { expect, test } from "./app";

function fillStorage() {
  let filler = "";
  for (let size = 2 ** 22; size >= 1; size /= 2) {
    try {
      localStorage.setItem("filler", filler + "x".repeat(size));
      filler += "x".repeat(size);
    } catch {
      // That much no longer fits.
    }
  }
}

test("with the storage full, work outlives another tab, and closing asks first", async ({
  app,
}) => {
  await app.open();
  const first = app.page;
  await app.press("discipline-Code");
  await app.workBlock();
  await app.settle();
  await first.evaluate(fillStorage);
  await app.workBlock();
  await app.workBlock();
  await expect(app.id("toast")).toContainText("Storage is full");

  await app.open();
  await expect(app.id("goal-count")).toHaveText("1/8");
  const second = app.page;
  app.page = first;
  await app.press("use-here");
  await expect(app.id("goal-count")).toHaveText("3/8");
  await second.close();

  const asked = first.waitForEvent("dialog");
  await first.close({ runBeforeUnload: true });
  const dialog = await asked;
  expect(dialog.type()).toBe("beforeunload");
  await dialog.dismiss();

  await first.evaluate(() => localStorage.removeItem("filler"));
  await app.press("discipline-Art");
  await expect(app.id("toast")).toHaveCount(0);
  await app.settle();
  await first.reload();
  await expect(app.id("goal-count")).toHaveText("3/8");
});
