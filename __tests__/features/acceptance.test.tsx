import { Share } from "react-native";

import { emit, phone } from "../support/phone";
import { blocksOnDisk } from "../support/process";
import {
  addTask,
  awayUntil,
  chooseTask,
  closeApp,
  dial,
  get,
  has,
  openApp,
  pickDate,
  press,
  pressAll,
  screen,
  setAppState,
  setMilestone,
  settle,
  textOf,
  type,
  wait,
  waitUntil,
  workBlock,
} from "../support/screens";
import { at } from "../support/time";

import { palette } from "@/constants/theme";
import { MINUTE } from "@/lib/calendar";

const cadenceIds = () => screen.getAllByTestId(/^cadence-/).map((row) => row.props.testID);

test("check 1: a fresh install lists six cadences, and Tasks and Stats are empty", async () => {
  await openApp();
  expect(dial()).toBe("Ready 25:00");
  await press("open-cadences");
  expect(cadenceIds().map(textOf)).toEqual([
    "Bug Hunt15/3",
    "Deep Code50/10",
    "Asset Grind45/15",
    "Playtest30/10",
    "Sprint25/5",
    "Milestonebefore a deadline90/20Your goal of 8 blocks would take 12 h",
  ]);
  await pressAll("close", "tab-tasks");
  expect(screen.getByText("No tasks yet")).toBeOnTheScreen();
  await press("tab-stats");
  expect(screen.getByText("Finish a block to see stats.")).toBeOnTheScreen();
});

test("check 2: in the background the alert fires at 25:00, and the break counts down", async () => {
  await openApp();
  await pressAll("open-cadences", "cadence-Sprint", "discipline-Debug", "start");
  await awayUntil(at("09:25"));
  expect(phone.rung).toMatchObject([
    {
      at: at("09:25"),
      sound: "bell_mid.wav",
      title: "Block finished · Debug",
      body: "Break until 09:30",
    },
  ]);
  expect(phone.chimes).toEqual([]);
  await press("note-dismiss");
  expect(dial()).toBe("Break 5:00");
  await wait(3000);
  expect(dial()).toBe("Break 4:57");
});

test("check 3: after a kill, the block is complete and its note is asked for", async () => {
  await openApp();
  await pressAll("discipline-Code", "start");
  await closeApp();
  await waitUntil(at("09:27"));
  await openApp();
  expect(textOf("note-block")).toBe("09:00–09:25 · Code");
  await type("note-input", "Fixed the jump");
  await press("note-save");
  expect([dial(), textOf("goal-count")]).toEqual(["Break 3:00", "1/8"]);
  expect(blocksOnDisk()).toMatchObject([
    {
      completed: true,
      endedAt: "2027-01-06T09:25:00.000Z",
      focusSecs: 1500,
      note: "Fixed the jump",
    },
  ]);
});

test("check 4: a custom cadence appears in the picker, and an empty name is rejected", async () => {
  await openApp();
  await pressAll("open-cadences", "new-cadence");
  await type("cadence-name-input", "Jam");
  await type("focus-input", "40");
  await type("break-input", "8");
  await press("save");
  expect(cadenceIds().at(-1)).toBe("cadence-Jam");
  expect(textOf("cadence-Jam")).toBe("Jam40/8");
  await press("edit-cadence-Jam");
  await type("cadence-name-input", "  ");
  await press("save");
  expect(screen.getByText("This cannot be empty.")).toBeOnTheScreen();
  await pressAll("close", "cadence-Jam");
  expect(dial()).toBe("Ready 40:00");
});

test("check 5: three tasks of 4 that took 6 give a multiplier of 1.5", async () => {
  await openApp();
  for (const title of ["Inventory", "Dialogue", "Map"]) {
    await addTask(title);
    await chooseTask(title);
    for (let block = 0; block < 6; block++) await workBlock();
    await press("tab-tasks");
    expect(textOf("task-row")).toContain("6/4");
    await pressAll("task-row", "complete");
  }
  await press("tab-stats");
  expect(screen.getByText("You estimated 4, plan for 6")).toBeOnTheScreen();
  expect(screen.getByText("Multiplier 1.5 · 3 finished tasks")).toBeOnTheScreen();
  await pressAll("tab-tasks", "add-task");
  await type("task-estimate", "10");
  expect(screen.getByText("You estimated 10, plan for 15")).toBeOnTheScreen();
});

test("check 6: the banner is plain at 12 days left and red at 2", async () => {
  await openApp();
  await setMilestone("2027-01-18");
  expect(screen.getByText("Vertical Slice — 12 days left")).toHaveStyle({ color: palette.text });
  await pressAll("milestone-banner", "edit-project");
  await pickDate("milestone-date", "2027-01-08");
  await pressAll("save", "close");
  expect(screen.getByText("Vertical Slice — 2 days left")).toHaveStyle({ color: palette.danger });
});

test("check 7: Export shares the day as Markdown", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
  await openApp();
  await addTask("Fix the Steam Deck build");
  await chooseTask("Fix the Steam Deck build");
  await workBlock("Shader cache was stale");
  await workBlock("Boots *now*");
  await pressAll("open-today", "export");
  expect(share.mock.lastCall[0].message).toBe(`# Devlog 2027-01-06

- 09:00 [Build] Fix the Steam Deck build (25m) — Shader cache was stale
- 09:30 [Build] Fix the Steam Deck build (25m) — Boots \\*now\\*

Total: 50 min
`);
  expect(has("toast")).toBe(false);
});

test("check 8: two days at a goal of 2 make a streak of 2 and two full cells", async () => {
  await openApp();
  await press("tab-settings");
  await type("daily-goal", "2");
  await pressAll("tab-timer", "discipline-Art");
  for (const day of ["2027-01-06", "2027-01-07"]) {
    await awayUntil(at("10:00", day));
    await workBlock();
    await workBlock();
  }
  await press("tab-stats");
  expect(textOf("streak")).toBe("2 days");
  const fillOf = (day) => screen.UNSAFE_getAllByProps({ testID: `heat-${day}` })[0].props.fill;
  expect(["2027-01-05", "2027-01-06", "2027-01-07"].map(fillOf)).toEqual([
    palette.border,
    palette.accent,
    palette.accent,
  ]);
  expect(screen.getAllByTestId(/^heat-/)).toHaveLength(126);
});

test("check 9: a block stopped at 10 minutes adds to the chart only", async () => {
  await openApp();
  await pressAll("discipline-Level", "start");
  await awayUntil(at("09:10"));
  await pressAll("stop", "confirm");
  expect([textOf("goal-count"), has("note-input")]).toEqual(["0/8", false]);
  await press("tab-stats");
  expect(textOf("week-Level")).toBe("Level10 min");
  expect(get("wheel")).toHaveAccessibleName(/: none$/);
});

test("check 10: with permission denied the banner shows and the countdown runs", async () => {
  Object.assign(phone, { permission: "undetermined", permissionAnswer: "denied" });
  await openApp();
  expect(has("alerts-off")).toBe(false);
  await pressAll("discipline-Code", "start");
  await wait(5000);
  expect([has("alerts-off"), dial(), phone.pending.size]).toEqual([true, "Focus 24:55", 0]);
  await pressAll("alerts-off-dismiss", "stop", "start");
  await openApp();
  expect([has("alerts-off"), phone.timesAsked]).toEqual([false, 1]);
});

test("check 11: with reduced motion the arc steps and sheets fade, and the setting is live", async () => {
  const arcPositionsWithin = async (duration) => {
    const seen = new Set();
    for (let elapsed = 0; elapsed < duration; elapsed += 50) {
      seen.add(
        screen.getByTestId("dial-arc", { includeHiddenElements: true }).props.strokeDashoffset,
      );
      await wait(50);
    }
    return seen.size;
  };
  phone.reducedMotion = true;
  await openApp();
  await pressAll("discipline-Code", "start");
  expect(await arcPositionsWithin(2000)).toBe(2);
  await press("open-cadences");
  expect(get("sheet").props.animationType).toBe("fade");
  await pressAll("close", "stop");

  await settle(() => emit("reducedMotion", false));
  await press("start");
  expect(await arcPositionsWithin(900)).toBeGreaterThan(5);
  await press("open-cadences");
  expect(get("sheet").props.animationType).toBe("slide");
});

test("check 12: every screen works with no network", async () => {
  const network = jest.fn(() => {
    throw new Error("Network request failed");
  });
  Object.assign(globalThis, { fetch: network, XMLHttpRequest: network, WebSocket: network });
  const errors = jest.spyOn(console, "error");
  await openApp();
  await setMilestone("2027-01-08");
  await addTask("Credits");
  await chooseTask("Credits");
  await workBlock("Done");
  await pressAll(
    "open-cadences",
    "new-cadence",
    "close",
    "close",
    "tab-tasks",
    "open-projects",
    "project-row",
    "edit-project",
    "close",
    "close",
    "back",
  );
  await pressAll("task-row", "close", "tab-stats", "previous-week", "heat-2027-01-06");
  expect(textOf("log-row")).toContain("Done");
  await pressAll("close", "tab-settings", "preview-chime", "test-alert");
  await setAppState("background");
  await wait(MINUTE);
  expect([phone.chimes.length, phone.rung.at(-1).title]).toEqual([1, "Test alert"]);
  expect(network).not.toHaveBeenCalled();
  expect(errors).not.toHaveBeenCalled();
});
