import { readFileSync } from "node:fs";

import { at, expect, test } from "./app";

test("in front, a boundary plays the bell once and posts no notification", async ({ app }) => {
  await app.open();
  await app.press("discipline-Code", "start");
  await app.awayFor("24:58");
  await app.settle();
  await app.context.clock.runFor(5000);
  await expect.poll(() => app.page.evaluate("[bells, rung]")).toEqual([["bell_mid"], []]);
});

test("between seconds there is no frame, and each second changes the dial alone", async ({
  app,
}) => {
  await app.open();
  await app.press("discipline-Code", "start");
  await app.context.clock.runFor(2000);
  await app.expectDial("Focus", "24:58");
  await app.page.evaluate(() => {
    window.work = [];
    const note = ({ target }) =>
      window.work.push((target.closest ? target : target.parentElement).dataset.testid);
    new MutationObserver((changes) => changes.forEach(note)).observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    window.requestAnimationFrame = () => window.work.push("frame");
    Storage.prototype.setItem = () => window.work.push("write");
  });
  for (const time of ["24:57", "24:56", "24:55", "24:54", "24:53"]) {
    await app.context.clock.runFor(1000);
    await app.expectDial("Focus", time);
  }
  // The arc of a Sprint shortens by 0.6 points a second, and is drawn in steps of three.
  expect((await app.page.evaluate("work")).sort()).toEqual([
    "dial-arc",
    ...Array(5).fill("dial-time"),
  ]);
});

test("today's minutes follow the running block", async ({ app }) => {
  await app.open();
  await expect(app.id("today-minutes")).toHaveText("0 min focused");
  await app.press("discipline-Code", "start");
  await app.context.clock.runFor("03:01");
  await expect(app.id("today-minutes")).toHaveText("3 min focused");
});

test("the first screen has its typefaces and its icons' font", async ({ app }) => {
  await app.open();
  const { used, loaded } = await app.page.evaluate(() => ({
    used: [...document.querySelectorAll("[dir=auto]")].map(
      (text) => getComputedStyle(text).fontFamily,
    ),
    loaded: [...document.fonts]
      .filter(({ status }) => status === "loaded")
      .map(({ family }) => family),
  }));
  expect(new Set(used)).toEqual(new Set(loaded));
});

test("the dial is whole again after a block is stopped", async ({ app }) => {
  await app.open();
  await app.press("discipline-Code", "start");
  await app.context.clock.runFor(20_000);
  await expect(app.id("dial-arc")).toHaveAttribute("stroke-dashoffset", "12");
  await app.press("stop");
  await app.expectDial("Ready", "25:00");
  await expect(app.id("dial-arc")).toHaveAttribute("stroke-dashoffset", "0");
});

test("a double click acts once", async ({ app }) => {
  await app.open();
  await app.press("discipline-Code");
  await app.id("start").dblclick();
  await app.expectDial("Focus", "25:00");
  await app.id("skip").dblclick();
  await app.expectDial("Break", "5:00");
});

test("two tabs take turns, and neither overwrites the other's blocks", async ({ app }) => {
  await app.open();
  const first = app.page;
  await app.press("discipline-Code");
  await app.workBlock("From the first tab");
  await app.press("start");

  await app.open();
  await expect(first.getByText("Open in another tab")).toBeVisible();
  await app.awayFor("30:00");
  await app.fill({ "note-input": "From the second tab" });
  await app.press("note-save");
  expect(await first.evaluate("rung.length")).toBe(2);
  await app.page.goto("about:blank");

  app.page = first;
  await app.press("open-today");
  await expect(first.getByTestId("log-row")).toHaveText([/first tab/, /second tab/]);
});

test("a tab that has not heard of its replacement cannot write", async ({ app }) => {
  await app.open();
  await app.page.evaluate(() => localStorage.setItem("focus-timer-tab", "another"));
  await app.press("discipline-Code");
  await expect(app.id("toast")).toContainText("Could not save");
  expect(await app.page.evaluate(() => localStorage.getItem("focus-timer:timer"))).toBeNull();
});

test("with no share sheet, Export downloads the file", async ({ app }) => {
  await app.open();
  await app.press("discipline-Code");
  await app.workBlock("<b>größe</b> 🎮");
  await app.press("open-today");
  const [download] = await Promise.all([app.page.waitForEvent("download"), app.press("export")]);
  expect(download.suggestedFilename()).toBe("devlog-2027-01-06.md");
  expect(readFileSync(await download.path(), "utf8")).toContain("(25m) — \\<b>größe\\</b> 🎮\n");
});

test("30 February, typed, gets a message and keeps the form", async ({ app }) => {
  await app.open("/project/new?from=timer");
  await app.fill({ "project-name": "Moth Lantern" });
  await app.id("milestone-date").pressSequentially("02302027");
  await app.press("save");
  await expect(app.text("That date is incomplete or does not exist.")).toBeVisible();
  await app.press("clear-date", "save");
  await expect(app.id("milestone-banner")).toContainText("Set your next milestone");
});

test("a day can be typed into the Day log", async ({ app }) => {
  await app.open();
  await app.press("discipline-Code");
  await app.workBlock("Long ago");
  await app.reopenAt(at("09:00", "2028-03-20"));
  await app.press("open-today");
  await app.id("log-date").pressSequentially("01062027");
  await expect(app.id("log-row")).toContainText("Long ago");
});

test("a link to nothing shows a way back", async ({ app }) => {
  for (const link of ["/task/gone", "/project/gone", "/day/2027-02-30", "/nowhere"]) {
    await app.open(link);
    await app.press("go-back");
    await app.expectDial("Ready", "25:00");
    await app.page.close();
  }
});
