import { Platform } from "react-native";

import { byMonth, finishedBlock } from "../support/factories";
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
  textOf,
  type,
  wait,
} from "../support/screens";
import { at } from "../support/time";

import { HOUR } from "@/lib/calendar";

async function startBlock() {
  await openApp();
  await pressAll("discipline-Debug", "start");
}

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

  test("one from an old month comes up once the history has loaded", async () => {
    seed({ blocks: byMonth([finishedBlock(at("09:00", "2026-08-03"), { prompt: "note" })]) });
    await openApp();
    expect(textOf("note-block")).toBe("Mon 3 Aug · 09:00–09:25 · Code");
  });
});
