import { View } from "react-native";

import { phone } from "../support/phone";
import {
  addTask,
  get,
  has,
  openApp,
  pressAll,
  screen,
  settle,
  textOf,
  type,
  wait,
} from "../support/screens";

import { t } from "@/locales/i18n";

const EMPTY = "This cannot be empty.";

async function spokenAfter(...testIDs) {
  phone.spoken = [];
  await pressAll(...testIDs);
  return phone.spoken;
}

/** VoiceOver asks each native view above the focus, and React Native flattens a collapsable one. */
function escapeFrom(element) {
  const { onAccessibilityEscape, collapsable } = element.props;
  if (onAccessibilityEscape && collapsable === false) return settle(onAccessibilityEscape);
  return element.type === "Modal" || !element.parent || escapeFrom(element.parent);
}

test("a refused Save speaks each error once, and so does the next", async () => {
  await openApp();
  await pressAll("open-cadences", "new-cadence");
  await type("focus-input", "181");
  await type("break-input", "5");
  const errors = [EMPTY, "Must be from 1 to 180."];
  expect(await spokenAfter("save")).toEqual(errors);
  await type("break-input", "6");
  expect(phone.spoken).toEqual(errors);
  expect(await spokenAfter("save")).toEqual(errors);
});

test.each([
  ["a sheet", ["open-cadences", "new-cadence"], "cadence-name-input"],
  ["a page", ["tab-tasks", "add-task"], "task-title"],
])("the escape gesture on %s with typed text asks aloud, as Back does", async (_, way, field) => {
  await openApp();
  await pressAll(...way);
  await type(field, "Jam");
  expect(await spokenAfter("close", "cancel")).toEqual([t("discard.title")]);
  phone.spoken = [];
  await escapeFrom(get(field));
  expect([phone.spoken, has(field)]).toEqual([[t("discard.title")], true]);
});

test.each([
  ["a sheet", "open-cadences", "new-cadence"],
  ["a page", "open-today", "add-block"],
])("the escape gesture closes %s", async (_, opener, control) => {
  await openApp();
  await pressAll(opener);
  await escapeFrom(get(control));
  expect(has(control)).toBe(false);
});

test("a question that takes another sheet's place is spoken, as no new window is", async () => {
  await openApp();
  expect(await spokenAfter("open-cadences")).toEqual([]);
  await pressAll("new-cadence");
  await type("cadence-name-input", "Jam");
  await type("focus-input", "40");
  await type("break-input", "8");
  await pressAll("save", "edit-cadence-Jam");
  expect(await spokenAfter("delete")).toEqual([t("cadences.delete")]);
});

test("a notice is announced, and is no live region for TalkBack to read again", async () => {
  await openApp();
  await addTask("Tiles");
  expect(await spokenAfter("tab-tasks", "task-tick")).toEqual([expect.stringContaining("Tiles")]);
  expect(screen.UNSAFE_getAllByType(View).filter(({ props }) => props["aria-live"])).toHaveLength(
    0,
  );
});

test("the test alert's result is spoken, and its standing hint is not", async () => {
  await openApp();
  await spokenAfter("tab-settings", "test-alert");
  await wait(11_000);
  expect(phone.spoken).toEqual([t("alertSettings.test.sent")]);
});

test("a toast is spoken once, though it moves into a sheet and back", async () => {
  await openApp();
  phone.isDiskFull = true;
  await spokenAfter("discipline-Art", "open-cadences", "close");
  expect(phone.spoken).toHaveLength(1);
  expect(textOf("toast")).toContain(phone.spoken[0]);
});
