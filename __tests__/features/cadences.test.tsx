import { ScrollView } from "react-native";

import { onDisk } from "../support/process";
import {
  awayUntil,
  dial,
  get,
  has,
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

test("the cadence form takes taps with the keyboard up", async () => {
  await openApp();
  await pressAll("open-cadences", "new-cadence", "save");
  const scrollViews = screen.UNSAFE_getAllByType(ScrollView);
  expect(scrollViews.map((view) => view.props.keyboardShouldPersistTaps)).toEqual([
    "handled",
    "handled",
  ]);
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

test("a Delete that was refused does not become the question once the timer stops", async () => {
  await openApp();
  await addCadence("Jam");
  await pressAll("discipline-Art", "start", "skip", "open-cadences", "edit-cadence-Jam", "delete");
  await awayUntil(at("09:09"));
  expect([has("save"), has("confirm"), screen.queryByText(/is using/)]).toEqual([
    true,
    false,
    null,
  ]);
});

test("for a cadence that is only chosen next, choosing another is enough", async () => {
  await openApp();
  await pressAll("discipline-Art", "start");
  await addCadence("Jam");
  await pressAll("open-cadences", "edit-cadence-Jam", "delete");
  expect(screen.getByText(/Choose another, then delete it/)).toBeOnTheScreen();
});

test("a form that is half typed outlives a kill, until it is discarded", async () => {
  await openApp();
  await pressAll("open-cadences", "new-cadence");
  await type("cadence-name-input", "Ja");
  await openApp();
  await pressAll("open-cadences", "new-cadence");
  expect([get("cadence-name-input").props.value, has("draft-restored")]).toEqual(["Ja", true]);
  await pressAll("close", "confirm", "new-cadence");
  expect([get("cadence-name-input").props.value, onDisk("drafts")]).toEqual(["", []]);
});
