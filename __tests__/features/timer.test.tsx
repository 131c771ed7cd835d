import { AccessibilityInfo, Linking, Platform } from "react-native";

import { byMonth, finishedBlock } from "../support/factories";
import { emit, phone } from "../support/phone";
import { blocksOnDisk, onDisk, seed } from "../support/process";
import {
  awayUntil,
  closeApp,
  dial,
  get,
  has,
  openApp,
  press,
  pressAll,
  screen,
  setAppState,
  settle,
  textOf,
  type,
  wait,
  waitUntil,
} from "../support/screens";
import { at } from "../support/time";

import * as appText from "@/components/ui/AppText";
import { HOUR, MINUTE } from "@/lib/calendar";

async function startBlock() {
  await openApp();
  await pressAll("discipline-Debug", "start");
}

test("Start says why it is disabled, and the last choice is remembered", async () => {
  await openApp();
  expect(get("start")).toBeDisabled();
  expect([textOf("start"), textOf("schedule")]).toEqual([
    "Pick a discipline to start",
    "Ends 09:25 · break until 09:30",
  ]);
  await pressAll("discipline-Audio", "open-cadences", "cadence-Deep Code");
  await openApp();
  expect(get("discipline-Audio")).toBeChecked();
  await wait(MINUTE);
  expect([textOf("start"), textOf("schedule")]).toEqual([
    "Start",
    "Ends 09:51 · break until 10:01",
  ]);
});

test("a cycle passes through every phase, and a screen reader hears only the changes", async () => {
  await startBlock();
  await wait(1500);
  await press("pause");
  await wait(MINUTE);
  expect(dial()).toBe("Paused 24:59");
  await press("resume");
  await waitUntil(at("09:26"));
  await press("note-dismiss");
  expect([dial(), textOf("schedule")]).toEqual(["Break 5:00", "Break until 09:31"]);
  await waitUntil(at("09:31"));
  expect([dial(), textOf("start"), textOf("open-today")]).toEqual([
    "Ready 25:00",
    "Start next block",
    "25 min focusedToday",
  ]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(5);
});

test("a running second renders the digits alone, writes nothing and asks for no frame", async () => {
  await startBlock();
  await wait(3000);
  const texts = jest.spyOn(appText, "AppText");
  // The spy is a new component type, so let the tree settle on it first.
  await pressAll("pause", "resume");
  await wait(1000);
  texts.mockClear();
  const frames = jest.spyOn(globalThis, "requestAnimationFrame");
  phone.writes = [];
  for (let step = 0; step < 280; step++) await wait(250);
  expect(texts.mock.calls.map(([props]) => props.testID)).toEqual(Array(70).fill("dial-time"));
  expect([phone.writes, frames.mock.calls]).toEqual([[], []]);
  jest.restoreAllMocks();
});

describe("Stop and Skip", () => {
  test("act at once in the first minute, and ask after it", async () => {
    await startBlock();
    await wait(59_000);
    await pressAll("stop", "start");
    await wait(MINUTE);
    await press("skip");
    await wait(2000);
    await press("confirm");
    expect([dial(), has("note-input")]).toEqual(["Break 5:00", false]);
    expect(blocksOnDisk().map((block) => block.focusSecs)).toEqual([59, 62]);
    await press("skip");
    expect([dial(), textOf("start")]).toEqual(["Ready 25:00", "Start"]);
  });

  test("the question closes if focus ends beneath it", async () => {
    await startBlock();
    await awayUntil(at("09:24:58"));
    await press("stop");
    await wait(2000);
    await wait(1000);
    expect([has("confirm"), has("note-input"), blocksOnDisk()[0].completed]).toEqual([
      false,
      true,
      true,
    ]);
  });

  test("a double tap acts once, whichever button comes under the thumb", async () => {
    await openApp();
    await press("discipline-Debug");
    const doubleTap = async (timestamp, first, second) => {
      await press(first, { timestamp, pageX: 100, pageY: 500 });
      await press(second, { timestamp: timestamp + 150, pageX: 104, pageY: 498 });
    };
    await doubleTap(1e9, "start", "stop");
    expect(dial()).toBe("Focus 25:00");
    await doubleTap(2e9, "skip", "skip");
    expect(dial()).toBe("Break 5:00");
  });
});

describe("the note sheet", () => {
  test("opens on any tab, and keeps typed text through a phase change", async () => {
    await startBlock();
    await press("tab-settings");
    await awayUntil(at("09:29:58"));
    await type("note-input", "Half a thought");
    expect(screen.getByText("Break running · 0:02")).toBeOnTheScreen();
    await wait(5000);
    await press("note-save");
    expect(blocksOnDisk()).toMatchObject([{ note: "Half a thought", prompt: null }]);
  });

  test("survives a kill, but not an answer", async () => {
    await startBlock();
    await awayUntil(at("09:26"));
    await openApp();
    await press("note-dismiss");
    await openApp();
    expect(has("note-input")).toBe(false);
  });

  test("keeps half a note through a kill in the background, until No note drops it", async () => {
    await startBlock();
    await awayUntil(at("09:26"));
    await type("note-input", "Half a");
    await setAppState("background");
    await openApp();
    expect(get("note-input").props.value).toBe("Half a");
    await press("note-dismiss");
    expect(blocksOnDisk()).toMatchObject([{ note: "", prompt: null }]);
  });

  test("keeps a note that is too long, and asks before closing drops it", async () => {
    await startBlock();
    await awayUntil(at("09:26"));
    await type("note-input", "x".repeat(141));
    await press("note-save");
    expect(screen.getByText("1 character too long. The limit is 140.")).toBeOnTheScreen();
    await pressAll("close", "cancel");
    expect(get("note-input").props.value).toHaveLength(141);
    await pressAll("close", "confirm");
    expect(has("note-input")).toBe(false);
  });

  test.each([
    ["a picker", "open-cadences"],
    ["a form", "milestone-banner"],
  ])("waits for %s to close", async (_, opener) => {
    await startBlock();
    await press(opener);
    await awayUntil(at("09:26"));
    expect(has("note-input")).toBe(false);
    await press("close");
    expect(has("note-input")).toBe(Platform.OS !== "ios");
    await wait(1000);
    expect(has("note-input")).toBe(true);
  });

  test("several come oldest first; an unattended block can be removed, and the rest dismissed", async () => {
    await startBlock();
    await pressAll("tab-settings", "auto-start");
    await closeApp();
    await wait(10 * HOUR);
    await openApp();
    expect([textOf("note-block"), has("note-not-working")]).toEqual(["09:00–09:25 · Debug", false]);
    await type("note-input", "First");
    await press("note-save");
    expect([textOf("note-block"), get("note-input").props.value]).toEqual([
      "09:30–09:55 · Debug",
      "",
    ]);
    await pressAll("note-not-working", "note-dismiss-all");
    expect([has("note-input"), blocksOnDisk().map((block) => block.time)]).toEqual([
      false,
      ["09:00", "10:00", "10:30"],
    ]);
  });

  test("one from an old month comes up once the history has loaded", async () => {
    seed({ blocks: byMonth([finishedBlock(at("09:00", "2026-08-03"), { prompt: "note" })]) });
    await openApp();
    expect(textOf("note-block")).toBe("Mon 3 Aug · 09:00–09:25 · Code");
  });
});

test.each([["tab-stats"], ["tab-tasks", "open-projects"]])(
  "an alert tapped early opens the Timer from %s, and ends nothing",
  async (...path) => {
    await startBlock();
    await pressAll(...path);
    await settle(() => emit("alertOpened"));
    expect(screen).toHavePathname("/");
    expect([dial(), blocksOnDisk()]).toEqual(["Focus 25:00", []]);
  },
);

describe("Settings", () => {
  test("a wrong goal is explained and leaves the old one", async () => {
    await openApp("/settings");
    await type("daily-goal", "2");
    await type("daily-goal", "25");
    expect(screen.getByText("Must be from 1 to 24.")).toBeOnTheScreen();
    expect(onDisk("settings").dailyGoal).toBe(8);
    await type("daily-goal", " 012 ");
    await pressAll("goal-up", "tab-timer");
    expect(textOf("goal-count")).toBe("0/13");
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
  });
});
