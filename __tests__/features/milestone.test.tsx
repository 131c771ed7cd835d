import { byMonth, finishedBlock, projectDue } from "../support/factories";
import { onDisk, seed } from "../support/process";
import {
  addTask,
  dial,
  get,
  has,
  openApp,
  pickDate,
  press,
  pressAll,
  screen,
  setMilestone,
  textOf,
  type,
  wait,
} from "../support/screens";
import { at, setTimeZone } from "../support/time";

const milestoneOn = (...days) =>
  byMonth(days.map((day) => finishedBlock(at("10:00", day), { cadenceId: "milestone" })));

test.each(["America/Los_Angeles", "Asia/Kolkata", "Pacific/Auckland"])(
  "in %s, banner and goal roll over at midnight, mid-block",
  async (zone) => {
    setTimeZone(zone);
    jest.setSystemTime(at("23:59:58"));
    seed({ blocks: milestoneOn("2027-01-06") });
    await openApp();
    await setMilestone("2027-01-07");
    await pressAll("discipline-Ship", "start");
    expect([textOf("milestone-banner"), textOf("goal-count")]).toEqual([
      "Vertical Slice — 1 day left",
      "1/8",
    ]);
    await wait(2000);
    expect([textOf("milestone-banner"), textOf("goal-count")]).toEqual([
      "Vertical Slice — Due today",
      "0/8",
    ]);
  },
);

test("clearing the date brings the prompt back, which opens the same project", async () => {
  seed({ projects: [projectDue("2027-01-08")] });
  await openApp();
  await pressAll("milestone-banner", "edit-project", "clear-date", "save");
  expect(textOf("milestone-banner")).toBe("Set your next milestone");
  await press("milestone-banner");
  expect(get("project-name").props.value).toBe("Moth Lantern");
});

test("one project is active at most, and deleting one asks and frees its tasks", async () => {
  await openApp();
  await setMilestone("2027-02-01");
  await addTask("Credits");
  await pressAll("tab-tasks", "open-projects", "add-project");
  expect(get("project-active")).not.toBeChecked();
  await type("project-name", "Jam game");
  await pressAll("project-active", "save");
  expect(onDisk("projects").map((project) => project.active)).toEqual([false, true]);

  await pressAll("project-row", "edit-project", "delete", "cancel");
  expect(onDisk("projects")).toHaveLength(2);
  await pressAll("delete", "confirm", "back");
  expect(onDisk("tasks:2027-01")).toMatchObject([{ projectId: null }]);
  expect(screen.getByText("No project")).toBeOnTheScreen();
});

test("clearing the date is a change, so closing asks", async () => {
  seed({ projects: [projectDue("2027-01-08", { milestoneName: null })] });
  await openApp();
  await pressAll("milestone-banner", "edit-project", "clear-date", "close");
  expect(has("confirm")).toBe(true);
});

test("closing a form asks before it drops typed text", async () => {
  await openApp();
  await press("milestone-banner");
  await type("project-name", "Moth");
  await pressAll("close", "cancel");
  expect(get("project-name").props.value).toBe("Moth");
  await pressAll("close", "confirm");
  expect([has("project-name"), onDisk("projects")]).toEqual([false, undefined]);
});

test("Milestone's row gives the deadline, its recent use and the goal's length", async () => {
  seed({
    projects: [projectDue("2027-01-08")],
    blocks: milestoneOn("2026-12-23", "2026-12-24", "2027-01-05"),
  });
  await openApp();
  await press("open-cadences");
  expect(textOf("cadence-Milestone")).toContain(
    "Vertical Slice — 2 days leftUsed on 2 of the last 14 daysYour goal of 8 blocks would take 12 h",
  );
  expect(has("edit-cadence-Milestone")).toBe(false);
});

test("near a deadline Milestone is offered, never taken by itself, and not mid-block", async () => {
  seed({ projects: [projectDue("2027-01-09")] });
  await openApp();
  await pressAll("discipline-Ship", "start");
  expect([dial(), has("advice")]).toEqual(["Focus 25:00", false]);
  await pressAll("stop", "advice-action");
  expect(dial()).toBe("Ready 90:00");
  await pressAll("open-cadences", "cadence-Sprint", "advice-dismiss");
  await openApp();
  expect(has("advice")).toBe(false);
});

test("as a habit, Milestone gets an offer to ease off", async () => {
  seed({ blocks: milestoneOn("2026-12-31", "2027-01-02", "2027-01-05") });
  await openApp();
  await pressAll("open-cadences", "cadence-Deep Code", "open-cadences", "cadence-Milestone");
  expect(textOf("advice")).toBe(
    "Milestone on 3 of the last 7 days. It is meant for a short push. Back to Deep Code 50/10",
  );
  await press("advice-action");
  expect(dial()).toBe("Ready 50:00");
});

test("choosing Milestone offers a goal that fits a day, once", async () => {
  await openApp();
  await pressAll("open-cadences", "cadence-Milestone");
  expect(textOf("advice")).toBe("8 Milestone blocks take 12 h. Aim for 4 on Milestone days?");
  await press("advice-action");
  expect([textOf("goal-count"), has("advice")]).toEqual(["0/4", false]);
  await press("open-cadences");
  expect(textOf("cadence-Milestone")).toContain("Your goal of 4 blocks would take 6 h");
});

describe("with projects but none active, the prompt", () => {
  beforeEach(async () => {
    seed({ projects: [projectDue(null, { milestoneName: null, active: false })] });
    await openApp();
    await press("milestone-banner");
  });

  test("offers those that exist", async () => {
    await press("project-row");
    expect(get("project-name").props.value).toBe("Moth Lantern");
    await pickDate("milestone-date", "2027-01-18");
    await press("save");
    expect(textOf("milestone-banner")).toBe("Moth Lantern — 12 days left");
  });

  test("refuses a namesake", async () => {
    await press("add-project");
    await type("project-name", "moth lantern");
    await press("save");
    expect(screen.getByText("Another project already has this name.")).toBeOnTheScreen();
    expect(onDisk("projects")).toHaveLength(1);
  });
});
