// Drives the real screens and the real store as a user would.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Platform } from "react-native";

import { phone } from "./phone";
import * as system from "./process";

import { startOf } from "@/lib/calendar";

export { screen };

let isOpen = false;
let tapCount = 0;

afterEach(async () => {
  isOpen = false;
  await system.kill();
});

export const waitUntil = (instant) => act(() => system.waitUntil(instant));
export const wait = (duration) => waitUntil(Date.now() + duration);
export const settle = (event = () => {}) =>
  act(async () => {
    event();
    await system.settle();
  });
export const setAppState = (state) => act(() => system.setAppState(state));

export async function closeApp() {
  await act(system.kill);
  screen.unmount();
  await system.kill();
  isOpen = false;
}

export async function openApp(initialUrl = "/") {
  if (isOpen) await closeApp();
  system.revive();
  renderRouter("./app", { initialUrl });
  isOpen = true;
  await settle();
  await settle();
}

/** Locks the phone, and comes back at `instant`. */
export async function awayUntil(instant) {
  await setAppState("background");
  await waitUntil(instant);
  await setAppState("active");
}

export const get = (testID) => screen.getAllByTestId(testID).at(-1);
export const has = (testID) => screen.queryAllByTestId(testID).length > 0;

export async function press(
  target,
  nativeEvent = { timestamp: 1000 * tapCount++, pageX: 0, pageY: 0 },
) {
  fireEvent.press(typeof target === "string" ? get(target) : target, { nativeEvent });
  await settle();
}

export async function pressAll(...testIDs) {
  for (const testID of testIDs) await press(testID);
}

export async function type(testID, text) {
  fireEvent.changeText(get(testID), text);
  await settle();
}

export async function pickDate(testID, day) {
  phone.pickedDay = day;
  await press(testID);
  if (Platform.OS === "ios") {
    fireEvent(get("date-picker"), "change", { nativeEvent: { timestamp: startOf(day).getTime() } });
    await press("confirm");
  }
}

export async function startBlock() {
  await openApp();
  await pressAll("discipline-Debug", "start");
}

export async function addTask(title, { estimate = "4", discipline = "Build" } = {}) {
  await pressAll("tab-tasks", "add-task");
  await type("task-title", title);
  await type("task-estimate", estimate);
  await pressAll(`task-discipline-${discipline}`, "save", "tab-timer");
}

export async function chooseTask(title) {
  await press("open-tasks");
  await press(screen.getAllByText(title).at(-1));
}

export async function setMilestone(day) {
  await press("milestone-banner");
  await type("project-name", "Moth Lantern");
  await type("milestone-name", "Vertical Slice");
  await pickDate("milestone-date", day);
  await press("save");
}

/** Runs a Sprint block and its break with the phone locked, then answers the prompt. */
export async function workBlock(note = "") {
  await press("start");
  await awayUntil(Date.now() + 30 * 60_000);
  await type("note-input", note);
  await press("note-save");
}

export const textOf = (testID) => {
  const collect = (node) => (typeof node === "string" ? node : node.children.map(collect).join(""));
  // Icons are private-use characters.
  return collect(get(testID))
    .replace(/[\ue000-\uf8ff]/g, "")
    .replaceAll("\u00a0", " ");
};

export const dial = () => `${textOf("dial-phase")} ${textOf("dial-time")}`;
