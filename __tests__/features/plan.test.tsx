import { crunch, inDays, PROJECT } from "../support/crunch";
import { byMonth, openTask } from "../support/factories";
import { onDisk, seed } from "../support/process";
import {
  awayUntil,
  dial,
  get,
  has,
  openApp,
  pickDate,
  press,
  pressAll,
  screen,
  textOf,
  type,
  wait,
} from "../support/screens";
import { at } from "../support/time";

import { MINUTE } from "@/lib/calendar";
import * as workload from "@/lib/plan/workload";

const figures = () => ["plan-verdict", "plan-left", "plan-need", "plan-pace"].map(textOf);
const putOffLargest = () => press(screen.getAllByTestId("plan-later")[0]);

async function openPlan(data = crunch()) {
  seed(data);
  await openApp();
  await press("milestone-banner");
}

test("the verdict changes with Later, on the plan and on the banner, and is kept", async () => {
  await openPlan();
  expect(figures()).toEqual(["Tight", "9 h 54 min", "3 h 18 min", "2 h 30 min"]);
  expect(textOf("plan-task")).toBe("Steam Deck buildBuild · 19 min left · over estimateLater");
  await putOffLargest();
  expect(figures()).toEqual(["On track", "3 h 39 min", "1 h 13 min", "2 h 30 min"]);
  expect([textOf("plan-put-off"), has("use-milestone")]).toEqual([
    "CryptLevel · 6 h 15 min leftBring back",
    false,
  ]);

  await openApp();
  expect(textOf("milestone-banner")).toBe("Vertical Slice — 3 days leftOn track");
  await pressAll("milestone-banner", "plan-bring-back", "close");
  expect(textOf("banner-verdict")).toBe("Tight");
});

test("a tight plan offers Milestone, and switches only when asked", async () => {
  await openPlan();
  await press("close");
  expect([textOf("advice"), dial()]).toEqual([
    "It fits with 3 Milestone blocks a day. Use Milestone 90/20",
    "Ready 25:00",
  ]);
  await pressAll("tab-tasks", "open-projects", "project-row", "use-milestone");
  expect(dial()).toBe("Ready 90:00");
});

test("too much leads to the plan, and Milestone is offered nowhere", async () => {
  seed(crunch({ dueIn: 1 }));
  await openApp();
  expect(textOf("advice")).toBe("3 h 54 min of work will not fit before the due day. Put some off");
  await press("advice-action");
  expect([textOf("plan-verdict"), has("use-milestone")]).toEqual(["Too much", false]);
});

test("the verdict follows the clock, and no tick measures the history again", async () => {
  jest.setSystemTime(at("20:19"));
  await openPlan(crunch({ dueIn: 1 }));
  await putOffLargest();
  await pressAll("close", "discipline-Code", "start");
  expect(textOf("banner-verdict")).toBe("Tight");
  const measure = jest.spyOn(workload, "workloadOf");
  await wait(3 * MINUTE);
  expect([textOf("banner-verdict"), measure.mock.calls.length]).toEqual(["Too much", 0]);
  await awayUntil(at("20:45"));
  expect(measure).toHaveBeenCalled();
});

test("an empty plan says what to add, and adds it to its own project", async () => {
  seed({ projects: [{ ...PROJECT, active: false }] });
  await openApp("/projects");
  await press("project-row");
  expect(textOf("plan-sentence")).toMatch(/^Add the tasks/);
  await press("plan-add-task");
  await type("task-title", "Credits");
  await type("task-estimate", "6");
  await pressAll("task-discipline-Art", "save");
  expect(figures()).toEqual(["No pace yet", "2 h 30 min", "50 min", "—"]);
  await press("plan-open-task");
  expect(get("task-title").props.value).toBe("Credits");
});

test("an empty plan can take the tasks that have no project", async () => {
  await openPlan({ projects: [PROJECT], tasks: byMonth([openTask(1), openTask(2)]) });
  await press("adopt-tasks");
  expect(screen.getAllByTestId("plan-task")).toHaveLength(2);
});

test("right-to-left names are fenced off from the words around them", async () => {
  await openPlan({ projects: [{ ...PROJECT, name: "\u202eMoth", milestoneName: "הדגמה" }] });
  expect(textOf("plan-due")).toBe("\u200e\u2068\u202eMoth\u2069 · Sat 9 Jan · 3 days left");
  await press("ship");
  expect(screen.getByText("Has \u200e\u2068הדגמה\u2069 shipped?")).toBeOnTheScreen();
});

describe("Shipped", () => {
  test("asks first, gives the recap, and offers back the cadence that Milestone replaced", async () => {
    seed(crunch());
    await openApp();
    await pressAll("open-cadences", "cadence-Deep Code", "advice-action", "milestone-banner");
    await pressAll("ship", "cancel");
    expect(onDisk("projects")[0].shipped).toEqual([]);
    await pressAll("ship", "confirm");
    expect(textOf("recap")).toContain(
      "3 days early7 h 30 minfocused4blocks finished2tasks done1day on Milestone",
    );
    expect([textOf("recap-Art"), has("recap-save-backup")]).toEqual(["Art4 h 20 min", true]);
    await press("close");
    expect([textOf("milestone-banner"), textOf("advice")]).toEqual([
      "Set your next milestone",
      "You shipped, so the long blocks can end. Back to Deep Code 50/10",
    ]);
  });

  test("is asked on the due day, and can be undone from the project after a restart", async () => {
    seed(crunch({ dueIn: 0 }));
    await openApp();
    expect(textOf("advice")).toMatch(/^Shipped\?/);
    await pressAll("advice-action", "confirm");
    await openApp();
    await pressAll("milestone-banner", "shipped-row", "undo-ship");
    expect([get("milestone-name").props.value, has("shipped-row")]).toEqual([
      "Vertical Slice",
      false,
    ]);
    await press("save");
    expect(textOf("milestone-banner")).toContain("Vertical Slice — Due today");
  });

  test("leads to the next milestone, which has the tasks put off and ends the undo", async () => {
    await openPlan();
    await putOffLargest();
    await pressAll("ship", "confirm", "next-milestone");
    await pickDate("milestone-date", inDays(30));
    await pressAll("save", "milestone-banner");
    expect(screen.getAllByTestId("plan-task")).toHaveLength(3);
    await pressAll("edit-project", "shipped-row");
    expect([has("recap"), has("undo-ship")]).toEqual([true, false]);
  });
});
