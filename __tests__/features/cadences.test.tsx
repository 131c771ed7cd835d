import { AccessibilityInfo, Platform, ScrollView } from "react-native";

import { onDisk } from "../support/process";
import {
  awayUntil,
  dial,
  openApp,
  press,
  pressAll,
  screen,
  textOf,
  type,
  wait,
} from "../support/screens";
import { at } from "../support/time";

async function addCadence(name) {
  await pressAll("open-cadences", "new-cadence");
  await type("cadence-name-input", name);
  await type("focus-input", "40");
  await type("break-input", "8");
  await pressAll("save", `cadence-${name}`);
}

test("the cadence form takes taps with the keyboard up, and its errors are spoken", async () => {
  await openApp();
  await pressAll("open-cadences", "new-cadence", "save");
  const scrollViews = screen.UNSAFE_getAllByType(ScrollView);
  expect(scrollViews.map((view) => view.props.keyboardShouldPersistTaps)).toEqual([
    "handled",
    "handled",
  ]);
  const spoken = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(spoken.includes("This cannot be empty.")).toBe(Platform.OS === "ios");
});

test("a cadence in use cannot be deleted; afterwards its blocks keep its name", async () => {
  await openApp();
  await addCadence("Jam");
  await pressAll("discipline-Art", "start", "pause", "open-cadences", "edit-cadence-Jam", "delete");
  expect(screen.getByText(/The timer is using this cadence/)).toBeOnTheScreen();
  await type("focus-input", "10");
  await pressAll("save", "close", "resume");
  expect(dial()).toBe("Focus 40:00");

  await awayUntil(at("10:00"));
  await wait(1000);
  await pressAll("note-dismiss", "open-cadences", "edit-cadence-Jam", "delete", "confirm", "close");
  expect([dial(), onDisk("cadences")]).toEqual(["Ready 25:00", []]);
  await press("open-today");
  expect(textOf("log-row")).toContain("Jam · 40 min");
});
