import { AccessibilityInfo, Text } from "react-native";

import { emit, phone } from "../support/phone";
import { blocksOnDisk } from "../support/process";
import {
  awayUntil,
  dial,
  get,
  has,
  openApp,
  press,
  pressAll,
  screen,
  settle,
  textOf,
  wait,
  waitUntil,
  startBlock,
} from "../support/screens";
import { at } from "../support/time";

import { MINUTE } from "@/lib/calendar";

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

test("a running second renders the digits alone, a minute today's time too, and it writes nothing and asks for no frame", async () => {
  await startBlock();
  await wait(3000);
  const texts = jest.spyOn(Text.prototype, "render");
  const frames = jest.spyOn(globalThis, "requestAnimationFrame");
  phone.writes = [];
  for (let step = 0; step < 280; step++) await wait(250);
  expect(texts.mock.contexts.map((text) => text.props.testID).sort()).toEqual([
    ...Array(70).fill("dial-time"),
    "today-minutes",
  ]);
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
