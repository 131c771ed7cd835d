import { at, expect, MOST_STOPS, test } from "./app";
import { TOURS } from "./tour";

import { byMonth, openTask, projectDue } from "@/__tests__/support/factories";

const focused = (app) => app.page.locator(":focus").filter({ visible: true });

/** Goes once round with Tab, and gives the controls that it missed or did not mark. */
async function unreachedControls(app) {
  await app.page.evaluate(() => (window.reached = new Map()));
  const isRound = () => {
    const control = document.activeElement;
    // A date box takes several stops.
    if (window.reached.has(control)) return control !== [...window.reached.keys()].at(-1);
    window.reached.set(control, getComputedStyle(control).outlineStyle !== "none");
  };
  for (let stops = 0; stops < MOST_STOPS && !(await app.page.evaluate(isRound)); stops++)
    await app.page.keyboard.press("Tab");
  return app.page.evaluate(() =>
    [
      ...(document.querySelector("[aria-modal]") ?? document).querySelectorAll(
        "button, input, [role=radio], [role=checkbox], [role=switch], [role=tab]",
      ),
    ]
      .filter((each) => each.checkVisibility() && !each.disabled && !window.reached.get(each))
      .map((each) => each.dataset.testid ?? each.outerHTML),
  );
}

for (const { name, data, walk } of TOURS) {
  test(`the keyboard leads to every screen and control of ${name}, and never loses its place`, async ({
    app,
  }) => {
    test.slow();
    await app.seed(data());
    await app.open();
    await app.page.keyboard.press("Tab");
    app.press = async (...testIDs) => {
      for (const testID of testIDs) {
        await app.context.clock.runFor(600);
        await app.operate(testID);
      }
    };
    await walk(app, async (screen) => {
      await app.finishAnimations();
      await expect.soft(focused(app), screen).toHaveCount(1);
      expect.soft(await unreachedControls(app), screen).toEqual([]);
    });
  });
}

test("when a control goes, the one that follows it takes the focus", async ({ app }) => {
  const project = projectDue("2027-01-20");
  const tasks = ["Capsule", "Trailer", "Credits"].map((title, index) =>
    openTask(at(`0${index}:00`), { title, projectId: project.id }),
  );
  await app.seed({ projects: [project], tasks: byMonth(tasks) });
  await app.open();
  const { keyboard } = app.page;
  await keyboard.press("Space");
  await app.settle();
  await expect(focused(app), "a key on no control moves nothing").toHaveCount(0);

  await app.operate("milestone-banner");
  const [, second] = await app.page.getByTestId("plan-open-task").allTextContents();
  await app.page.getByTestId("plan-later").first().press("Enter");
  await expect(focused(app)).toHaveText(second);

  await app.operate("close");
  await app.operate("tab-tasks");
  await app.page.getByTestId("task-tick").first().press("Space");
  await expect(app.page.getByTestId("task-tick")).toHaveCount(2);
  await expect(app.page.getByTestId("task-tick").first()).toBeFocused();

  await app.operate("tab-timer");
  await app.operate("discipline-Code");
  await app.operate("start");
  await app.awayFor("25:00");
  await keyboard.type("Half a note");
  await app.operate("note-dismiss");
  await expect(focused(app)).toHaveText("Keep editing");
  await keyboard.press("Enter");
  await expect(app.id("note-dismiss")).toBeFocused();
});

test("the keyboard's focus stays with the work", async ({ app }) => {
  await app.open();
  await app.press("discipline-Code", "open-cadences");
  await expect(app.page.getByRole("dialog").getByTestId("close")).toBeFocused();
  await app.press("close", "open-today", "close");
  await expect(app.id("open-today")).toBeFocused();
  await app.press("start");
  await app.awayFor("27:00");
  await app.press("note-kept-working");
  await expect(app.id("note-input")).toBeFocused();
});

test("a block, its note, the heatmap and the settings work by keyboard alone", async ({ app }) => {
  await app.open();
  const { keyboard } = app.page;

  await app.operate("open-cadences", "Enter");
  await app.page.getByRole("dialog").waitFor();
  await keyboard.press("Escape");
  await expect(app.id("open-cadences")).toBeFocused();
  await keyboard.press("Space");
  await app.operate("cadence-Bug Hunt", "Space");
  await app.operate("discipline-Art", "Space");
  await app.operate("start", "Enter");
  await expect(app.id("pause")).toBeFocused();
  await expect(app.page.locator("body > [aria-live]")).toHaveText("The block is running");
  await app.awayFor("15:00");
  await expect(app.id("note-input")).toBeFocused();
  await keyboard.type("By keyboard\n");

  await app.operate("tab-stats", "Enter");
  await app.operate("heat-2027-01-06", "ArrowLeft");
  await expect(app.id("heat-2026-12-30")).toBeFocused();
  await keyboard.press("ArrowRight");
  await keyboard.press("Enter");
  await expect(app.id("log-row")).toContainText("By keyboard");
  await app.operate("close", "Enter");

  await app.operate("tab-settings", "Space");
  await app.operate("auto-start", "Space");
  await expect(app.id("auto-start")).toBeChecked();
  await app.operate("chime-volume", "ArrowLeft");
  await expect(app.text("Volume 75%")).toBeVisible();
});
