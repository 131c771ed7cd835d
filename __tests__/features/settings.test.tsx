import { Linking, Platform } from "react-native";

import { byMonth, finishedBlock } from "../support/factories";
import { phone } from "../support/phone";
import { onDisk, seed } from "../support/process";
import {
  dial,
  get,
  has,
  openApp,
  press,
  pressAll,
  screen,
  settle,
  textOf,
  type,
  startBlock,
} from "../support/screens";
import { at } from "../support/time";

describe("Settings", () => {
  test("a wrong goal is explained and leaves the old one", async () => {
    await openApp("/settings");
    await type("daily-goal", "2");
    await type("daily-goal", "25");
    expect(screen.getByText("Must be from 1 to 24.")).toBeOnTheScreen();
    expect(onDisk("settings").dailyGoal).toBe(8);
    await type("daily-goal", " 012 ");
    await pressAll("daily-goal-up", "tab-timer");
    expect(textOf("goal-count")).toBe("0/13");
  });

  test("Long ring names Banner Style, on an iPhone only", async () => {
    await openApp("/settings");
    expect(textOf("long-ring").includes("Banner Style")).toBe(Platform.OS === "ios");
  });

  test("a wrong number is gone after leaving the tab", async () => {
    await openApp("/settings");
    await type("daily-goal", "30");
    await pressAll("tab-timer", "tab-settings");
    expect(get("daily-goal").props.value).toBe("8");
  });

  test("the day's start moves the small hours to the day before, on every screen", async () => {
    seed({
      blocks: byMonth(
        [at("23:30", "2027-01-05"), at("01:30")].map((start) => finishedBlock(start)),
      ),
    });
    await openApp("/settings");
    await type("day-start", "04:00");
    await press("tab-timer");
    expect(textOf("goal-count")).toBe("0/8");
    await pressAll("open-today", "previous-day");
    expect([textOf("log-summary"), textOf("log-row")]).toEqual([
      expect.stringContaining("2 blocks finished"),
      expect.stringMatching(/^01:30/),
    ]);
  });

  test("a goal for Milestone days holds on the dial, and can be taken away", async () => {
    await openApp("/settings");
    await pressAll("milestone-goal-up", "tab-timer");
    expect(textOf("goal-count")).toBe("0/8");
    await pressAll("open-cadences", "cadence-Milestone");
    expect(textOf("goal-count")).toBe("0/4");
    await pressAll("discipline-Ship", "start", "open-cadences", "cadence-Sprint");
    expect(textOf("goal-count")).toBe("0/4");
    await press("tab-settings");
    await type("milestone-goal", " ");
    await press("tab-timer");
    expect(textOf("goal-count")).toBe("0/8");
  });

  test("a tone is previewed at the chosen volume, again and again", async () => {
    await openApp("/settings");
    await settle(() =>
      get("chime-volume").props.onRNCSliderSlidingComplete({ nativeEvent: { value: 35 } }),
    );
    await pressAll("tone-high", "preview-chime");
    expect(phone.chimes).toMatchObject(Array(2).fill({ source: "bell_high.wav", volume: 0.35 }));
  });

  test("a screen reader can change the volume", async () => {
    await openApp("/settings");
    await settle(() =>
      get("chime-volume").props.onRNCSliderValueChange({ nativeEvent: { value: 60 } }),
    );
    expect(onDisk("settings").chimeVolume).toBe(0.6);
  });

  test("with alerts off, it says so and leads to the system's settings", async () => {
    phone.permission = "denied";
    await openApp("/settings");
    await pressAll("test-alert", "open-system-settings");
    expect(textOf("permission-status")).toBe("Notifications are off");
    expect(screen.getByText("Allow notifications first, then try again.")).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test("Delete all data needs the word, also mid-block", async () => {
    await startBlock();
    await pressAll("tab-settings", "delete-all", "confirm");
    expect(phone.pending.size).toBe(2);
    await type("erase-input", " Delete ");
    await pressAll("confirm", "tab-timer");
    expect([dial(), phone.disk.size, phone.pending.size]).toEqual(["Ready 25:00", 0, 0]);
    expect(textOf("toast")).toBe("All data was deleted.");
    await press("discipline-Art");
    expect(has("toast")).toBe(false);
  });
});

test("Delete all takes a refused goal and a test alert's notice with it", async () => {
  await openApp("/settings");
  await type("daily-goal", "99");
  await pressAll("test-alert", "delete-all");
  await type("erase-input", "delete");
  await press("confirm");
  expect([get("daily-goal").props.value, screen.queryByText("Must be from 1 to 24.")]).toEqual([
    "8",
    null,
  ]);
  expect(textOf("test-alert-result")).toMatch(/^It rings after 10 seconds/);
});
