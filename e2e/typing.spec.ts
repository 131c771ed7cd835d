import { at, expect, test } from "./app";

import { byMonth, finishedBlock, openTask } from "@/__tests__/support/factories";
import { SPRINT } from "@/lib/cadences";

const blockAt = (time, changes = {}) =>
  finishedBlock(at(time), { day: "2027-01-06", time, ...changes });
const morning = (count, changes = {}) =>
  byMonth(Array.from({ length: count }, (_, n) => blockAt(`06:${10 + n}`, changes)));

/** Each leaves the screen, and comes back to it by these presses if it has to. */
const WAYS_OUT = {
  Back: (app, ...presses) => app.page.goBack().then(() => app.press(...presses)),
  "a reload": (app) => app.page.reload(),
  "a second tab": (app, ...presses) => app.open().then(() => app.press(...presses)),
};

for (const [name, leaveAndReturn] of Object.entries(WAYS_OUT)) {
  test(`a form and a note that are half typed outlive ${name}`, async ({ app }) => {
    await app.seed({ blocks: morning(1) });
    await app.open();
    await app.press("tab-tasks", "add-task");
    await app.fill({ "task-title": "Half a title" });
    await leaveAndReturn(app, "tab-tasks", "add-task");
    await expect(app.id("task-title")).toHaveValue("Half a title");
    await app.press("close", "confirm", "tab-timer", "open-today", "log-note");
    await app.fill({ "log-note-input": "x".repeat(150) });
    await leaveAndReturn(app, "open-today");
    await expect(app.id("log-note-input")).toHaveValue("x".repeat(150));
  });
}

test("Back closes a sheet with its screen", async ({ app }) => {
  await app.open();
  await app.press("tab-settings", "delete-all");
  await app.page.goBack();
  await expect(app.page.getByRole("dialog")).toHaveCount(0);
  await app.press("tab-settings");
  await expect(app.page.getByRole("dialog")).toHaveCount(0);
});

test("a goal that is being typed keeps the keys when a block ends", async ({ app }) => {
  await app.open();
  await app.press("discipline-Code", "start", "tab-settings");
  await app.press("daily-goal");
  await app.awayFor("24:59");
  await app.fill({ "daily-goal": "1" });
  await app.context.clock.runFor(2000);
  await app.page.keyboard.type("2");
  await app.press("tab-timer");
  await expect(app.id("note-input")).toHaveValue("");
  await expect(app.id("goal-count")).toHaveText("1/12");
});

test("with notes waiting, Enter twice or a double click outside answers one", async ({ app }) => {
  await app.seed({ blocks: morning(4, { prompt: "note" }) });
  await app.open();
  await expect(app.id("note-input")).toBeFocused();
  await app.page.keyboard.type("\n\n");
  await expect(app.id("note-block")).toContainText("06:11");
  await expect(app.id("note-input")).toBeFocused();
  await app.page.mouse.dblclick(200, 100);
  await expect(app.id("note-block")).toContainText("06:12");
});

test.describe(() => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("a message scrolls into view, at every Save that fails", async ({ app }) => {
    await app.seed({ blocks: morning(8) });
    await app.open("/day/2027-01-06");
    await app.press("log-note");
    await app.fill({ "log-note-input": "x".repeat(141) });
    const message = app.text("1 character too long. The limit is 140.");
    for (let attempt = 0; attempt < 2; attempt++) {
      await app.id("log-summary").scrollIntoViewIfNeeded();
      await app.press("save");
      await expect(message).toBeInViewport({ ratio: 1 });
    }
    await app.press("cancel", "confirm", "previous-day", "next-day");
    await expect(app.id("log-summary")).toBeInViewport();
  });

  test("a new cadence, and a block that was added, come into view", async ({ app }) => {
    const cadences = [1, 2, 3].map((n) => ({
      ...SPRINT,
      id: `1-${n}`,
      name: `Jam ${n}`,
      builtIn: false,
    }));
    await app.seed({ cadences, blocks: morning(30) });
    await app.open();
    await app.press("discipline-Art", "open-cadences", "new-cadence");
    await app.fill({ "cadence-name-input": "Fresh", "focus-input": "40", "break-input": "8" });
    await app.press("save");
    await expect(app.id("cadence-Fresh")).toBeInViewport({ ratio: 1 });
    await app.press("close", "open-today", "add-block", "save");
    await expect(app.text("Art · Sprint · Added · 25 min")).toBeInViewport({ ratio: 1 });
  });

  test("a long unbroken word pushes nothing off the screen", async ({ app }) => {
    const word = "PlayerMovementController.OnCollisionEnter2D";
    const task = openTask(1, { title: word });
    const cadence = { ...SPRINT, id: "long", name: word.slice(0, 30), builtIn: false };
    const block = {
      taskId: task.id,
      cadenceName: cadence.name,
      note: `C:\\src\\${word}.cs`,
      prompt: "note",
    };
    await app.seed({ tasks: byMonth([task]), cadences: [cadence], blocks: morning(2, block) });
    await app.open();
    const stickingOut = () =>
      [...document.querySelectorAll("#root *, [aria-modal] *")]
        .filter(
          (each) => each.checkVisibility() && each.getBoundingClientRect().right > innerWidth + 1,
        )
        .map((each) => each.textContent);
    for (const presses of [
      [],
      ["note-save", "note-save", "open-cadences"],
      [`cadence-${cadence.name}`, "open-tasks"],
      ["task-row"],
      ["start"],
      ["open-today"],
      ["edit-block"],
      ["close", "close", "tab-tasks"],
    ]) {
      await app.press(...presses);
      expect(await app.page.evaluate(stickingOut), presses.join()).toEqual([]);
    }
  });
});

test("the Day log's day outlives a reload", async ({ app }) => {
  await app.open();
  await app.press("open-today", "previous-day", "previous-day");
  await expect(app.page).toHaveURL(/day\/2027-01-04$/);
  await app.page.reload();
  await expect(app.id("log-date")).toHaveValue("2027-01-04");
});
