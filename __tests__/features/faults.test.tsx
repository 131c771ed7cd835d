import { screen as routerScreen } from "expo-router/testing-library";

import { byMonth, finishedBlock, history, openTask, projectDue } from "../support/factories";
import { phone } from "../support/phone";
import { seed } from "../support/process";
import {
  dial,
  get,
  has,
  openApp,
  press,
  pressAll,
  screen,
  setAppState,
  textOf,
  wait,
} from "../support/screens";
import { at, TODAY } from "../support/time";

import * as wording from "@/lib/wording";

test("unreadable settings stop the launch, by name, until Retry", async () => {
  phone.disk.set(
    "focus-timer:settings",
    '{"schemaVersion":1,"data":{"dailyGoal":3,"chimeTone":"?"}}',
  );
  phone.unreadable.set("focus-timer:settings", 1);
  await openApp();
  expect(screen.getByText(/^Could not read your settings\./)).toBeOnTheScreen();
  await press("retry");
  expect(textOf("goal-count")).toBe("0/3");
  expect(textOf("storage-repaired")).toContain("Found damage in your settings.");
});

test("a newer version's data is explained, and the app can go on without it", async () => {
  phone.disk.set("focus-timer:projects", '{"schemaVersion":99}');
  await openApp();
  await press("continue");
  expect(dial()).toBe("Ready 25:00");
  expect(textOf("storage-fault")).toContain("A newer version of this app saved your projects.");
});

test("storage that does not answer at all can be retried", async () => {
  phone.broken.add("storage");
  await openApp();
  expect([has("retry"), has("continue")]).toEqual([true, false]);
  phone.broken.clear();
  await press("retry");
  expect(dial()).toBe("Ready 25:00");
});

test("Stats shows no figure while a month is unreadable", async () => {
  seed(history(600, TODAY));
  phone.unreadable.set("focus-timer:blocks:2026-11", 1);
  await openApp("/stats");
  expect(has("streak")).toBe(false);
  expect(textOf("storage-fault")).toContain("Could not read the blocks of November 2026.");
  await press("storage-fault-action");
  expect([has("streak"), has("storage-fault")]).toEqual([true, false]);
});

test("a day whose tasks are unreadable is not shown or exported as if they were deleted", async () => {
  seed(history(30, TODAY));
  phone.unreadable.set("focus-timer:tasks:2027-01", 1);
  await openApp("/day/2027-01-04");
  expect(has("log-row")).toBe(false);
  expect(screen.getByTestId("export")).toBeDisabled();
  await press("storage-fault-action");
  expect(has("log-row")).toBe(true);
});

test("a failed write and a failed alert are both shown while the block runs", async () => {
  await openApp();
  phone.isDiskFull = true;
  phone.broken.add("notifications");
  await pressAll("discipline-Code", "start");
  expect([dial(), has("alerts-failed")]).toEqual(["Focus 25:00", true]);
  expect(textOf("toast")).toContain("Storage is full");
});

test.each([
  ["/task/gone", "This task does not exist"],
  ["/project/gone", "This project does not exist"],
  ["/day/2027-02-30", "This day does not exist"],
  ["/nowhere", "This page does not exist"],
])("a link to %s shows a way back", async (link, message) => {
  await openApp(link);
  expect(screen.getByText(message)).toBeOnTheScreen();
  await press("go-back");
  expect(dial()).toBe("Ready 25:00");
});

test("when Android destroys the screens but not the process, the alerts still ring", async () => {
  await openApp();
  await pressAll("discipline-Code", "start");
  await setAppState("background");
  screen.unmount();
  await wait(31 * 60_000);
  expect(phone.rung).toHaveLength(2);
});

test("after a crash in a screen, Retry returns to the running block", async () => {
  await openApp();
  await pressAll("discipline-Code", "start");
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(wording, "lengthsText").mockImplementation(() => {
    throw new Error("Boom");
  });
  await press("open-cadences");
  expect(screen.getByText(/Boom/)).toBeOnTheScreen();
  expect(phone.pending.size).toBe(2);
  jest.restoreAllMocks();
  await press("retry");
  expect(dial()).toBe("Focus 25:00");
});

test("a backup of a damaged month is claimed only once it is written", async () => {
  phone.disk.set("focus-timer:blocks:2026-11", "damaged");
  phone.isDiskFull = true;
  await openApp();
  expect(textOf("storage-repaired")).not.toContain("backup");
  phone.isDiskFull = false;
  await press("discipline-Code");
  expect(textOf("storage-repaired")).toContain("and so is a backup of the original");
});

test.each([{ note: null }, { note: true }])(
  "the stored draft %j is passed over, and does not crash its form",
  async (fields) => {
    const block = finishedBlock(at("08:00"), { prompt: "note" });
    seed({ blocks: byMonth([block]), drafts: [{ id: `note:${block.id}`, fields }] });
    await openApp();
    expect(get("note-input").props.value).toBe("");
    await press("note-save");
    expect(has("note-input")).toBe(false);
  },
);

test.each(["/task/valueOf", "/block/valueOf", "/plan/valueOf", "/project/__proto__"])(
  "%s is not found",
  async (link) => {
    await openApp(link);
    expect(screen.getByText("Not found")).toBeOnTheScreen();
  },
);

describe("a form that is opened by a link or a reload closes to the screen that it belongs to", () => {
  const project = projectDue("2027-01-20");
  const task = openTask(1, { projectId: project.id });
  const block = finishedBlock(at("10:00", "2027-01-04"));
  test.each([
    [`/task/${task.id}`, "/tasks"],
    [`/task/${task.id}?plan=${project.id}`, `/plan/${project.id}`],
    [`/block/${block.id}`, "/day/2027-01-04"],
    [`/project/${project.id}`, "/projects"],
    [`/project/${project.id}?from=plan`, `/plan/${project.id}`],
  ])("%s", async (link, home) => {
    seed({ projects: [project], tasks: byMonth([task]), blocks: byMonth([block]) });
    for (const button of ["save", "close"]) {
      await openApp(link);
      await press(button);
      expect(routerScreen).toHavePathname(home);
    }
  });

  test("or to Projects, once the plan's project is deleted", async () => {
    seed({ projects: [project] });
    await openApp(`/project/${project.id}?from=plan`);
    await pressAll("delete", "confirm");
    expect(routerScreen).toHavePathname("/projects");
  });
});
