import { at, expect, test } from "./app";

import {
  byMonth,
  dataOf,
  finishedBlock,
  openTask,
  projectDue,
} from "@/__tests__/support/factories";

const TASKS = byMonth([
  openTask(1, { title: "Crypt, second half", discipline: "Level", estimateBlocks: 10 }),
  openTask(2, { title: "Boss music", discipline: "Audio", estimateBlocks: 5 }),
]);

for (const viewport of [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
]) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport, reducedMotion: "reduce" });

    test("a messy day is recorded as it went", async ({ app }, { outputDir }) => {
      let step = 10;
      async function see(...presses) {
        await app.press(...presses);
        await app.page.screenshot({ path: `${outputDir}/${step++}.png`, animations: "disabled" });
      }
      await app.seed({ tasks: TASKS });
      await app.open();
      await app.press("open-cadences", "cadence-Milestone", "open-tasks");
      await app.text("Crypt, second half").click();
      await see();
      const start = await app.id("start").boundingBox();
      await app.press("start");
      await app.page.mouse.move(0, 0);
      expect(await app.id("pause").boundingBox()).toEqual(start);
      await expect(app.id("pause")).toBeInViewport({ ratio: 1 });

      await app.awayFor("40:00");
      await see();
      await see("dial-work");
      await app.text("Boss music").click();
      await see("switch-task-done");
      await app.press("switch-now", "note-dismiss", "extend");
      await app.expectDial("Focus", "55:00");
      await app.awayFor("01:20:00");
      await see();
      await app.press("note-kept-working");
      await app.fill({ "note-input": "Two layers of drums" });
      await see("note-save");

      await app.awayFor("20:00");
      await app.press("start");
      await app.awayFor("01:25:00");
      await see("pause");
      await see("stop");
      await app.press("finish-now", "note-task-done", "note-dismiss", "open-today", "add-block");
      await app.fill({ "block-time": "12:30", "block-minutes": "45" });
      await see("block-discipline-Admin", "save");
      await expect(
        app.text("With these minutes the block would end in the future."),
      ).toBeInViewport();
      await app.fill({ "block-time": "08:00" });
      await see("save");
      await expect(app.page.getByTestId("log-row")).toHaveText([
        /08:00No task.*Admin · Milestone · Added · 45 min/,
        /09:00Crypt, second half.*Level · Milestone · part, 40 min/,
        /09:40Boss music.*Audio · Milestone · 80 minTwo layers of drums/,
        /11:20Boss music.*Audio · Milestone · 85 min/,
      ]);
      await app.press("close");
      await app.reopenAt(at("14:00"));
      await expect(app.id("goal-count")).toHaveText("3/8");
      await expect(app.id("today-minutes")).toHaveText("4 h 10 min focused");
      await see("tab-stats");
      await see("tab-settings");
    });
  });
}

test.describe(() => {
  test.use({ locale: "en-US" });

  test("an American browser gets 12-hour times", async ({ app }) => {
    await app.open();
    await expect(app.id("schedule")).toHaveText("Ends 9:25 AM · break until 9:30 AM");
  });
});

test("with the tab closed at minute 20 and the clock set back an hour, 5:00 is left", async ({
  app,
}) => {
  await app.open();
  await app.press("discipline-Code", "start");
  await app.context.clock.runFor("20:00");
  await app.reopenAt(at("08:20"));
  await app.expectDial("Focus", "5:00");
});

for (const [width, height] of [
  [360, 640],
  [390, 844],
]) {
  test(`at ${width} × ${height} the dial stays in place from Ready to Focus`, async ({ app }) => {
    await app.seed({ projects: [projectDue("2027-01-08")] });
    await app.open();
    await app.page.setViewportSize({ width, height });
    await app.press("discipline-Code");
    await expect(app.id("advice")).toBeVisible();
    const ready = await app.id("dial").boundingBox();
    await app.press("start");
    await app.expectDial("Focus", "25:00");
    expect(await app.id("dial").boundingBox()).toEqual(ready);
  });
}

test("a double click on Skip in a break acts once", async ({ app }) => {
  await app.seed(dataOf({}, { autoStart: true }));
  await app.open();
  await app.press("discipline-Code", "start");
  await app.awayFor("26:00");
  await app.press("note-dismiss");
  await app.id("skip").dblclick({ position: { x: 30, y: 20 }, delay: 50 });
  await app.expectDial("Focus", "25:00");
});

test("Long ring strikes again until the app is touched", async ({ app }) => {
  await app.seed(dataOf({}, { longRing: true }));
  await app.open();
  await app.press("discipline-Code", "start");
  await app.context.clock.runFor("25:00");
  const bells = () => app.page.evaluate(() => window.bells.length);
  await expect.poll(bells, { timeout: 15_000 }).toBe(2);
  await app.press("note-input");
  await app.page.waitForTimeout(5000);
  expect(await bells()).toBe(2);
});

for (const width of [320, 390]) {
  test(`at ${width} wide, three taps in one spot disown three blocks`, async ({ app }) => {
    await app.seed(dataOf({ tasks: TASKS }, { autoStart: true }));
    await app.open();
    await app.press(...(width === 320 ? ["open-tasks", "task-row"] : ["discipline-Code"]), "start");
    await app.reopenAt(at("12:30"));
    await app.page.setViewportSize({ width, height: 700 });
    await app.press("note-save");
    await app.finishAnimations();
    const spot = await app.id("note-not-working").boundingBox();
    for (let tap = 0; tap < 3; tap++) {
      expect(await app.id("note-not-working").boundingBox()).toEqual(spot);
      await app.page.mouse.click(spot.x + 20, spot.y + 20);
    }
    await expect(app.id("today-minutes")).toHaveText("25 min focused");
  });
}

test("a long Day log stays where it is when a block is opened and closed", async ({ app }) => {
  const blocks = Array.from({ length: 24 }, (_, n) =>
    finishedBlock(at("08:00", "2027-01-05") + n * 1_800_000),
  );
  await app.context.clock.resume();
  await app.seed({
    blocks: byMonth(blocks.map((block, n) => ({ ...block, day: "2027-01-05", note: `Room ${n}` }))),
  });
  await app.open("/day/2027-01-05");
  const row = (n) => app.page.getByTestId("log-row").filter({ hasText: `Room ${n}` });
  await row(15).scrollIntoViewIfNeeded();
  await row(20).getByTestId("edit-block").click();
  await app.press("block-discipline-Art", "save");
  await row(21).getByTestId("edit-block").click();
  await app.id("block-minutes").waitFor();
  await app.press("close");
  await app.settle();
  await expect(row(21)).toBeInViewport();
});

test.describe(() => {
  test.use({ permissions: [] });

  for (const [width, height, fits] of [
    [390, 844, true],
    [375, 667, false],
  ]) {
    test(`at ${width} × ${height} with a notch and alerts off, no discipline is hidden without a sign`, async ({
      app,
    }) => {
      await app.seed(dataOf({}, { alertsAsked: true }));
      await app.context.clock.resume();
      await app.open();
      await app.page.setViewportSize({ width, height });
      const session = await app.context.newCDPSession(app.page);
      await session.send("Emulation.setSafeAreaInsetsOverride", {
        insets: { top: 47, bottom: 34 },
      });
      await app.page.reload();
      await expect(app.id("alerts-off")).toBeInViewport({ ratio: 1 });
      if (!fits) await app.press("more-below");
      await expect(app.id("discipline-Admin")).toBeInViewport({ ratio: 1 });
      await expect(app.id("more-below")).toBeHidden();
    });
  }
});
