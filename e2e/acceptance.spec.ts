import { at, expect, test } from "./app";
import { crowdedData, tour } from "./tour";

const RED = "rgb(255, 92, 108)";
const FULL_SHADE = "#FF7A1A";

test("check 1: a fresh install lists six cadences, and Tasks and Stats are empty", async ({
  app,
}) => {
  await app.open();
  await app.press("open-cadences");
  await expect(app.page.getByTestId(/^cadence-/)).toHaveText([
    /Bug Hunt15\/3/,
    /Deep Code50\/10/,
    /Asset Grind45\/15/,
    /Playtest30\/10/,
    /Sprint.?25\/5/,
    /Milestonebefore a deadline90\/20/,
  ]);
  await app.press("close", "tab-tasks");
  await expect(app.text("No tasks yet")).toBeVisible();
  await app.press("tab-stats");
  await expect(app.text("Finish a block to see stats.")).toBeVisible();
});

test("check 2: in a hidden tab the alert fires at 25:00, and the break counts down", async ({
  app,
}) => {
  await app.open();
  await app.press("open-cadences", "cadence-Sprint", "discipline-Debug", "start");
  await app.awayFor("25:00");
  expect(await app.page.evaluate("rung")).toEqual([
    { at: at("09:25"), title: "Block finished · Debug", body: "Break until 09:30" },
  ]);
  await expect.poll(() => app.page.evaluate("bells")).toEqual(["bell_mid"]);
  await app.expectDial("Break", "5:00");
  await app.context.clock.runFor(3000);
  await app.expectDial("Break", "4:57");
});

test("check 3: after a closed page, the block is complete and its note is asked for", async ({
  app,
}) => {
  await app.open();
  await app.press("open-cadences", "cadence-Milestone", "discipline-Build", "start");
  await app.reopenAt(at("10:37"));
  await expect(app.id("note-input")).toBeFocused();
  await app.page.keyboard.type("Shader cache was stale\n");
  await app.expectDial("Break", "13:00");
  await app.reopenAt(at("14:00"));
  await expect(app.id("start")).toContainText("Start next block");
  await app.press("open-today");
  await expect(app.page.getByTestId("log-row")).toHaveText([
    /09:00.*Milestone · 90 min.*Shader cache was stale/,
  ]);
});

test("check 4: a custom cadence appears in the picker, and an empty name is rejected", async ({
  app,
}) => {
  await app.open();
  await app.press("open-cadences", "new-cadence");
  await app.fill({ "cadence-name-input": "Jam", "focus-input": "40", "break-input": "8" });
  await app.press("save");
  await expect(app.id("cadence-Jam")).toHaveText("Jam40/8");
  await app.press("edit-cadence-Jam");
  await app.fill({ "cadence-name-input": "" });
  await app.press("save");
  await expect(app.text("This cannot be empty.")).toBeVisible();
  await app.press("close", "cadence-Jam");
  await app.expectDial("Ready", "40:00");
});

test("check 5: three tasks of 4 that took 6 give a multiplier of 1.5", async ({ app }) => {
  await app.open();
  for (const title of ["Inventory", "Dialogue", "Map"]) {
    await app.addTask(title);
    for (let block = 0; block < 6; block++) await app.workBlock();
    await app.press("tab-tasks", "task-row", "complete");
  }
  await app.press("tab-stats");
  await expect(app.id("estimate-card")).toContainText(
    "You estimated 4, plan for 6Multiplier 1.5 · 3 finished tasks",
  );
});

test("check 6: the banner is plain at 12 days left and red at 2", async ({ app }) => {
  await app.open();
  await app.press("milestone-banner");
  await app.fill({
    "project-name": "Moth Lantern",
    "milestone-name": "Vertical Slice",
    "milestone-date": "2027-01-18",
  });
  await app.press("save");
  await expect(app.text("Vertical Slice — 12 days left")).toHaveCSS("color", "rgb(255, 255, 255)");
  await app.press("milestone-banner", "edit-project");
  await app.fill({ "milestone-date": "2027-01-08" });
  await app.press("save", "close");
  await expect(app.text("Vertical Slice — 2 days left")).toHaveCSS("color", RED);
});

test("check 7: Export shares the day as Markdown", async ({ app }) => {
  await app.context.addInitScript(() => {
    navigator.share = async ({ text }) => {
      window.shared = text;
      throw new DOMException("Share canceled", "AbortError");
    };
  });
  await app.open();
  await app.addTask("Fix the Steam Deck build");
  await app.workBlock("Shader cache was stale");
  await app.workBlock("Boots now");
  await app.press("open-today", "export");
  expect(await app.page.evaluate("shared")).toBe(`# Devlog 2027-01-06

- 09:00 [Build] Fix the Steam Deck build (25m) — Shader cache was stale
- 09:30 [Build] Fix the Steam Deck build (25m) — Boots now

Total: 50 min
`);
  await expect(app.id("toast")).toHaveCount(0);
});

test("check 8: two days at a goal of 2 make a streak of 2 and two full cells", async ({ app }) => {
  await app.open("/settings");
  await app.fill({ "daily-goal": "2" });
  for (const day of ["2027-01-06", "2027-01-07"]) {
    await app.reopenAt(at("10:00", day));
    await app.press("discipline-Art");
    await app.workBlock();
    await app.workBlock();
  }
  await app.press("tab-stats");
  await expect(app.id("streak")).toHaveText("2 days");
  await expect(app.page.getByTestId(/^heat-/)).toHaveCount(126);
  await expect(app.id("heat-2027-01-05")).not.toHaveAttribute("fill", FULL_SHADE);
  await expect(app.id("heat-2027-01-06")).toHaveAttribute("fill", FULL_SHADE);
  await expect(app.id("heat-2027-01-07")).toHaveAttribute("fill", FULL_SHADE);
});

test("check 9: a block stopped at 10 minutes adds to the chart only", async ({ app }) => {
  await app.open();
  await app.press("discipline-Level", "start");
  await app.awayFor("10:00");
  await app.press("stop", "confirm");
  await expect(app.id("goal-count")).toHaveText("0/8");
  await app.press("tab-stats");
  await expect(app.id("week-Level")).toHaveText("Level10 min");
  await expect(app.id("wheel")).toHaveAccessibleName(/: none$/);
});

test.describe(() => {
  test.use({ permissions: [], viewport: { width: 360, height: 640 } });

  test("check 10: with permission denied the banner shows and the countdown runs", async ({
    app,
  }) => {
    await app.open();
    await expect(app.id("start")).toBeInViewport({ ratio: 1 });
    await app.press("discipline-Code", "start");
    await expect(app.id("alerts-off")).toContainText("Alerts are off");
    await app.context.clock.runFor(5000);
    await app.expectDial("Focus", "24:55");
    await app.press("alerts-off-dismiss");
    await expect(app.id("alerts-off")).toHaveCount(0);
  });
});

test("check 11: with reduced motion the arc steps, and the setting is live", async ({ app }) => {
  async function arcPositionsInFirstSecond() {
    await app.press("start");
    const seen = new Set();
    for (let frame = 0; frame < 18; frame++) {
      seen.add(await app.id("dial-arc").getAttribute("stroke-dashoffset"));
      await app.context.clock.runFor(50);
    }
    await app.press("stop");
    return seen.size;
  }
  await app.open();
  await app.press("discipline-Code");
  expect(await arcPositionsInFirstSecond()).toBeGreaterThan(5);
  await app.page.emulateMedia({ reducedMotion: "reduce" });
  await app.settle();
  expect(await arcPositionsInFirstSecond()).toBe(1);
});

test("check 12: every screen works offline", async ({ app }) => {
  await app.seed(crowdedData());
  await app.open();
  await app.context.setOffline(true);
  const visited = [];
  await tour(app, (name) => visited.push(name));
  await app.press("preview-chime");
  await app.settle();
  await expect(app.id("toast")).toHaveCount(0);
  expect(visited).toHaveLength(34);
});
