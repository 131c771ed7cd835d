// A phone's soft keyboard, which no browser shows.
import { fireEvent } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from "react-native";

import { byMonth, finishedBlock, projectDue } from "../support/factories";
import { seed } from "../support/process";
import { get, has, openApp, pressAll, screen, settle, type } from "../support/screens";
import { at } from "../support/time";

const isIos = Platform.OS === "ios";
const FIELD = { y: 900, height: 52 };
const [CONTENT, FULL_HEIGHT, ABOVE_KEYBOARD] = [970, 600, 280];

const above = (element, type) => (element.type === type ? element : above(element.parent, type));

const keyboardEvent = (name) =>
  settle(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 524, height: 320 } }));

/** Lays a field out at the end of its scroll view, which scrolls no further than its height allows. */
function layOut(testID) {
  const content = {};
  above(get(testID), TextInput).instance.measureLayout = (ancestor, onSuccess) =>
    ancestor === content && onSuccess(16, FIELD.y, 300, FIELD.height);
  const element = above(get(testID), ScrollView);
  const view = Object.assign(element.instance, {
    scrollTop: CONTENT - FULL_HEIGHT,
    clientHeight: FULL_HEIGHT,
    getInnerViewRef: () => content,
    scrollTo: ({ y }) => (view.scrollTop = Math.min(y, CONTENT - view.clientHeight)),
  });

  function shrink() {
    view.clientHeight = ABOVE_KEYBOARD;
    const layout = { x: 0, y: 0, width: 390, height: ABOVE_KEYBOARD };
    element.props.onLayout?.({ nativeEvent: { layout } });
  }

  return {
    isInView: () =>
      FIELD.y >= view.scrollTop && FIELD.y + FIELD.height <= view.scrollTop + view.clientHeight,
    /** KeyboardAvoidingView makes room before the keyboard is up on iOS, and after on Android. */
    async raiseKeyboard() {
      if (isIos) await settle(shrink);
      await keyboardEvent("keyboardDidShow");
      if (!isIos) await settle(shrink);
    },
  };
}

const focus = (testID) => settle(() => fireEvent(get(testID), "focus"));

/** Enter, or the Done above an iPhone's number pad. Gives whether the keyboard goes. */
async function pressDone(testID) {
  const { onSubmitEditing, submitBehavior } = get(testID).props;
  await settle(onSubmitEditing);
  return submitBehavior !== "submit";
}

beforeEach(async () => {
  seed({ projects: [projectDue("2027-01-20")], blocks: byMonth([finishedBlock(at("07:00"))]) });
  await openApp();
  await keyboardEvent("keyboardDidHide");
});

test.each([
  ["log-note-input", ["open-today", "log-note"]],
  ["block-note", ["open-today", "edit-block"]],
  ["week-6", ["milestone-banner", "edit-week"]],
  ["day-start", ["tab-settings"]],
])("%s comes into view once the keyboard is up", async (testID, way) => {
  await pressAll(...way);
  const field = layOut(testID);
  await focus(testID);
  await field.raiseKeyboard();
  expect(field.isInView()).toBe(true);
});

test("under a keyboard that is up already, a field comes into view only with the focus", async () => {
  await pressAll("milestone-banner", "edit-week");
  const field = layOut("week-6");
  await focus("week-6");
  await settle(() => fireEvent(get("week-6"), "blur"));
  await field.raiseKeyboard();
  expect(field.isInView()).toBe(false);
  await focus("week-6");
  expect(field.isInView()).toBe(true);
});

describe("Done above an iPhone's number pad only puts it away, where Android's Enter saves", () => {
  test("the week", async () => {
    await pressAll("milestone-banner", "edit-week");
    await type("week-0", "6");
    expect([await pressDone("week-0"), has("week-1")]).toEqual([true, isIos]);
  });

  test("a new task", async () => {
    await pressAll("tab-tasks", "add-task", "task-discipline-Art");
    await type("task-title", "Tiles");
    await type("task-estimate", "4");
    expect([await pressDone("task-estimate"), !screen.queryByText(/Tiles/)]).toEqual([
      isIos,
      isIos,
    ]);
  });
});
