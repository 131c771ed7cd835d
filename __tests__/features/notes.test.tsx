import { fireEvent, within } from "@testing-library/react-native";
import { Platform, TextInput } from "react-native";

import { byMonth, finishedBlock } from "../support/factories";
import { phone } from "../support/phone";
import { blocksOnDisk, onDisk, seed } from "../support/process";
import {
  awayUntil,
  closeApp,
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
  startBlock,
} from "../support/screens";
import { at } from "../support/time";

import { HOUR } from "@/lib/calendar";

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
    await pressAll("note-dismiss", "confirm");
    expect([blocksOnDisk(), onDisk("drafts")]).toMatchObject([[{ note: "", prompt: null }], []]);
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

  test("keeps a draft that is too long through a kill, with no chance to leave first", async () => {
    await startBlock();
    await awayUntil(at("09:26"));
    await type("note-input", "x".repeat(146));
    await openApp();
    expect(get("note-input").props.value).toHaveLength(146);
  });

  test("No note asks about a typed note, as the X does", async () => {
    await startBlock();
    await awayUntil(at("09:26"));
    await type("note-input", "Worth keeping");
    await pressAll("note-dismiss", "cancel", "note-save");
    expect(blocksOnDisk()).toMatchObject([{ note: "Worth keeping" }]);
  });

  test.each([
    ["Enter", () => fireEvent(get("note-input"), "submitEditing")],
    [
      "a tap outside",
      () =>
        fireEvent.press(screen.getByTestId("scrim", { includeHiddenElements: true }), {
          nativeEvent: {},
        }),
    ],
    ["Android's Back", () => get("sheet").props.onRequestClose()],
  ])("%s, twice in a row, answers one prompt", async (_, gesture) => {
    const blocks = ["05:00", "06:00", "07:00"].map((time) =>
      finishedBlock(at(time), { prompt: "note" }),
    );
    seed({ blocks: byMonth(blocks) });
    await openApp();
    for (const pause of [150, 1000]) {
      await settle(gesture);
      await wait(pause);
    }
    expect(textOf("note-block")).toMatch(/^06:00/);
    await settle(gesture);
    expect(textOf("note-block")).toMatch(/^07:00/);
  });

  test("waits for a field that has the focus", async () => {
    await startBlock();
    await press("tab-settings");
    await settle(() => fireEvent(get("daily-goal"), "focus"));
    await type("daily-goal", "1");
    await awayUntil(at("09:26"));
    expect(has("note-input")).toBe(false);
    await type("daily-goal", "12");
    await settle(() => fireEvent(get("daily-goal"), "blur"));
    await wait(500);
    await wait(1000);
    expect([has("note-input"), onDisk("settings").dailyGoal]).toEqual([true, 12]);
  });

  test("on Android it takes the focus only once its window has it", async () => {
    await startBlock();
    await awayUntil(at("09:26"));
    const focusCalls = () => TextInput.prototype.focus.mock.calls.length;
    const isIos = Platform.OS === "ios";
    expect([get("note-input").props.autoFocus, focusCalls()]).toEqual([isIos, isIos ? 1 : 0]);
    await settle(() => get("sheet").props.onShow());
    expect(focusCalls()).toBe(1);
  });

  test("a save that fails is shown over it", async () => {
    await startBlock();
    phone.isDiskFull = true;
    await awayUntil(at("09:26"));
    expect(within(get("sheet")).getByText(/Storage is full/)).toBeOnTheScreen();
    expect(screen.getAllByTestId("toast")).toHaveLength(1);
  });

  test("one from an old month comes up once the history has loaded", async () => {
    seed({ blocks: byMonth([finishedBlock(at("09:00", "2026-08-03"), { prompt: "note" })]) });
    await openApp();
    expect(textOf("note-block")).toBe("Mon 3 Aug · 09:00–09:25 · Code");
  });
});
