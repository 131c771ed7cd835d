import { byMonth, dataOf, finishedBlock, openTask } from "../support/factories";
import { phone } from "../support/phone";
import { blocksOnDisk, onDisk, seed } from "../support/process";
import {
  awayUntil,
  chooseTask,
  closeApp,
  dial,
  has,
  openApp,
  press,
  pressAll,
  screen,
  setAppState,
  startBlock,
  textOf,
  type,
  wait,
  waitUntil,
} from "../support/screens";
import { at, setTimeZone } from "../support/time";

import { SPRINT } from "@/lib/cadences";
import { HOUR, MINUTE } from "@/lib/calendar";

const TASKS = [
  openTask(1, { title: "Crypt", discipline: "Level" }),
  openTask(2, { title: "Boss music", discipline: "Audio" }),
];
const statuses = () => onDisk("tasks:1970-01").map((task) => task.status);

async function startOnCrypt() {
  seed({ tasks: byMonth(TASKS) });
  await openApp();
  await chooseTask("Crypt");
  await pressAll("open-cadences", "cadence-Milestone", "start");
}

test("one tap extends, and today's minutes include the running block", async () => {
  await startOnCrypt();
  await awayUntil(at("09:40"));
  await press("extend");
  expect([dial(), textOf("schedule"), textOf("today-minutes")]).toEqual([
    "Focus 55:00",
    "Ends 10:35 · break until 10:55",
    "40 min focused",
  ]);
  await press("pause");
  await awayUntil(at("09:50"));
  expect(textOf("schedule")).toBe("Paused since 09:40");
  await awayUntil(at("09:00", "2027-01-07"));
  expect([textOf("schedule"), textOf("today-minutes")]).toEqual([
    "Paused since Wed 6 Jan, 09:40",
    "0 min focused",
  ]);
});

test("three taps switch from now on; the log shows the part, and the goal rises by one", async () => {
  await startOnCrypt();
  await awayUntil(at("09:40"));
  await press("dial-work");
  await press(screen.getByText("Boss music"));
  expect(screen.getByText("40 min of this block went to Crypt.")).toBeOnTheScreen();
  await pressAll("switch-task-done", "switch-now");
  expect([dial(), textOf("dial-work"), statuses()]).toEqual([
    "Focus 50:00",
    "AudioBoss music0/4",
    ["done", "open"],
  ]);
  await wait(1000);
  expect(textOf("note-block")).toBe("09:00–09:40 · Crypt");
  expect(screen.getByText("Block still running · 49:59")).toBeOnTheScreen();
  await press("note-dismiss");
  await awayUntil(at("10:31"));
  await pressAll("note-dismiss");
  expect([textOf("goal-count"), textOf("open-tasks")]).toEqual(["1/8", "Boss music"]);
  await press("open-today");
  expect(screen.getByText("Level · Milestone · part, 40 min")).toBeOnTheScreen();
  expect(screen.getByText("Audio · Milestone · 50 min")).toBeOnTheScreen();
});

test("in the first minute a pick simply changes the block", async () => {
  await startOnCrypt();
  await pressAll("dial-work", "discipline-Debug");
  expect([has("switch-now"), textOf("dial-work"), textOf("open-tasks")]).toEqual([
    false,
    "Debug",
    "Debug",
  ]);
});

test("a task that is made during a switch leads to the question", async () => {
  await startOnCrypt();
  await awayUntil(at("09:10"));
  await pressAll("dial-work", "new-task");
  await type("task-title", "Crash on load");
  await type("task-estimate", "1");
  await pressAll("task-discipline-Debug", "save", "switch-whole");
  expect([textOf("dial-work"), blocksOnDisk()]).toEqual(["DebugCrash on load0/1", []]);
});

test("a switch that is still open at the bell lapses, and the note comes", async () => {
  await startOnCrypt();
  await awayUntil(at("10:29:58"));
  await pressAll("dial-work", "discipline-Art");
  await wait(2000);
  await wait(1000);
  expect([has("switch-now"), textOf("note-block")]).toEqual([false, "09:00–10:30 · Crypt"]);
});

test("Stop offers Finish now from half time", async () => {
  await startOnCrypt();
  await awayUntil(at("09:44:58"));
  await press("stop");
  expect([has("finish-now"), has("discard-block")]).toEqual([false, false]);
  await wait(2000);
  await press("finish-now");
  await wait(1000);
  expect([dial(), textOf("note-block"), textOf("goal-count")]).toEqual([
    "Break 19:59",
    "09:00–09:45 · Crypt",
    "1/8",
  ]);
});

test("Stop offers Task done, and then asks for the note", async () => {
  await startOnCrypt();
  await awayUntil(at("09:30"));
  await pressAll("stop", "ending-task-done", "cancel");
  expect(statuses()).toEqual(["open", "open"]);
  await pressAll("stop", "ending-task-done", "confirm");
  await wait(1000);
  await type("note-input", "Greyboxed");
  await press("note-save");
  expect([statuses()[0], blocksOnDisk()]).toMatchObject([
    "done",
    [{ completed: false, note: "Greyboxed" }],
  ]);
});

test("a claim is of the minutes that were offered", async () => {
  jest.setSystemTime(at("09:00:30"));
  await startBlock();
  await awayUntil(at("09:51:15"));
  await wait(30_000);
  expect(textOf("note-kept-working")).toBe("I kept working · 25 min");
  await press("note-kept-working");
  expect(blocksOnDisk()[0].focusSecs).toBe(50 * 60);
});

test("a block that auto-start begins after Task done offers the next task", async () => {
  seed(dataOf({}, { autoStart: true }));
  await startOnCrypt();
  await awayUntil(at("10:49:58"));
  await pressAll("note-task-done", "note-dismiss");
  await wait(3000);
  expect(textOf("dial-work")).toBe("LevelNext up: Boss music?");
  await pressAll("dial-work", "task-row");
  expect(textOf("dial-work")).toBe("AudioBoss music0/4");
});

test("a piece that began after midnight is not dated the evening before", async () => {
  jest.setSystemTime(at("23:30"));
  await startOnCrypt();
  await awayUntil(at("00:20", "2027-01-07"));
  await pressAll("dial-work", "discipline-Art", "switch-now");
  await awayUntil(at("01:01", "2027-01-07"));
  expect(textOf("note-block")).toBe("00:20–01:00 · Art");
});

test("Started earlier says why it offers no more", async () => {
  seed({ blocks: byMonth([finishedBlock(at("08:20"))]) });
  await startBlock();
  await press("schedule");
  expect(textOf("earlier-limit")).toMatch(/would overlap/);
  await wait(12 * MINUTE);
  expect(textOf("earlier-limit")).toMatch(/under a minute/);
  await pressAll("close", "dial-work", "discipline-Art", "switch-now", "schedule");
  expect(textOf("earlier-limit")).toMatch(/switched its task/);
});

test("with no break, the Stop question promises none", async () => {
  seed({ cadences: [{ ...SPRINT, id: "flow", name: "Flow", breakMin: 0, builtIn: false }] });
  await openApp();
  await pressAll("open-cadences", "cadence-Flow", "discipline-Art", "start");
  await awayUntil(at("09:20"));
  await press("stop");
  expect(screen.getByText(/Stop keeps only its minutes\.$/)).toBeOnTheScreen();
});

test("the note sheet claims the time after the bell and completes the task, and stays open", async () => {
  await startOnCrypt();
  await awayUntil(at("10:55"));
  await type("note-input", "Greyboxed");
  expect(textOf("note-kept-working")).toBe("I kept working · 25 min");
  await pressAll("note-kept-working", "note-task-done");
  expect([textOf("note-block"), has("note-kept-working"), statuses()[0]]).toEqual([
    "09:00–10:55 · Crypt",
    false,
    "done",
  ]);
  await press("note-task-done");
  expect(statuses()[0]).toBe("open");
  await press("note-save");
  expect([dial(), blocksOnDisk()[0].note]).toEqual(["Break 20:00", "Greyboxed"]);
});

test("the note sheet gives the block's own time after a change of zone", async () => {
  seed({
    blocks: byMonth([
      finishedBlock(at("08:00:40"), { prompt: "note", endedAt: "2027-01-06T08:25:10.000Z" }),
    ]),
  });
  setTimeZone("Asia/Kolkata");
  await openApp();
  expect(textOf("note-block")).toBe("08:00–08:25 · Code");
});

test("times follow the phone's 12-hour style", async () => {
  phone.uses24HourClock = false;
  await startOnCrypt();
  expect(textOf("schedule")).toBe("Ends 10:30 AM · break until 10:50 AM");
  await awayUntil(at("13:00"));
  expect(textOf("note-block")).toBe("9:00 AM–10:30 AM · Crypt");
  await pressAll("note-dismiss", "open-today");
  expect(textOf("log-row")).toMatch(/^9:00 AMCrypt/);
});

test("a block of 12 seconds shows its seconds, and draws no bar", async () => {
  await startOnCrypt();
  await wait(12_000);
  await pressAll("stop", "tab-stats");
  expect(has("week-Level")).toBe(false);
  await press("stats-today");
  expect(textOf("log-row")).toContain("Stopped after 12 seconds");
});

describe("with auto-start", () => {
  beforeEach(async () => {
    await openApp("/settings");
    await pressAll("auto-start", "tab-timer", "discipline-Code", "start");
  });

  test("disowning asks once about the running block, after the notes", async () => {
    await closeApp();
    await waitUntil(at("10:50"));
    await openApp();
    await pressAll("note-dismiss", "note-not-working", "note-not-working");
    expect(screen.getByText("Keep the running block?")).toBeOnTheScreen();
    await press("cancel");
    await openApp();
    expect([has("discard-block"), dial()]).toEqual([false, "Focus 5:00"]);
    await pressAll("stop", "discard-block");
    expect([dial(), blocksOnDisk().length]).toEqual(["Ready 25:00", 1]);
  });

  test("leaving the app with the note sheet open is not a touch", async () => {
    await waitUntil(at("10:40"));
    await setAppState("background");
    await closeApp();
    await wait(9 * HOUR);
    await openApp();
    expect(blocksOnDisk()).toHaveLength(4);
  });

  test("Settings says how long the chosen cadence runs alone", async () => {
    await pressAll("open-cadences", "cadence-Milestone", "tab-settings");
    expect(textOf("auto-start")).toContain("it stops after 3 h 40 min: 2 blocks of Milestone.");
  });
});

test("the line under the dial moves the start back, and later offers I kept working", async () => {
  await startBlock();
  await pressAll("schedule", "earlier-10");
  expect([dial(), textOf("schedule")]).toEqual(["Focus 15:00", "Ends 09:15 · break until 09:20"]);
  await awayUntil(at("09:27"));
  expect([has("note-kept-working"), has("kept-working")]).toEqual([true, false]);
  await press("note-dismiss");
  expect(textOf("kept-working")).toBe("I kept working, 12 min");
  await press("kept-working");
  expect([dial(), has("kept-working"), blocksOnDisk()[0].focusSecs]).toEqual([
    "Break 5:00",
    false,
    37 * 60,
  ]);
});

test("after a switch, the questions speak of the whole block", async () => {
  await startOnCrypt();
  await awayUntil(at("09:40"));
  await pressAll("dial-work", "discipline-Art", "switch-now");
  await awayUntil(at("09:45"));
  await pressAll("dial-work", "discipline-Code");
  expect(screen.getByText("5 of this block's 45 min went to Art.")).toBeOnTheScreen();
  expect(textOf("switch-whole")).toBe("Since 09:40");
  await pressAll("switch-whole", "stop");
  expect(textOf("finish-now")).toBe("Finish now · 45 min");
});

test("the Stop question names the day that a paused block counts for", async () => {
  await startBlock();
  await awayUntil(at("09:20"));
  await press("pause");
  await awayUntil(at("09:00", "2027-01-08"));
  await press("stop");
  expect(
    screen.getByText(
      "Finish now counts the block toward the goal of Wednesday 6 Jan. Stop keeps only its minutes.",
    ),
  ).toBeOnTheScreen();
  await press("finish-now");
  await wait(1000);
  expect(textOf("note-block")).toBe("Wed 6 Jan · 09:00–09:20 · Debug");
});

test("the tag marks a running task that has been completed", async () => {
  await startOnCrypt();
  await press("tab-tasks");
  await press(screen.getAllByTestId("task-tick")[0]);
  await press("tab-timer");
  expect(textOf("dial-work")).toBe("DoneCryptSwitch?");
});

describe("a block that follows a break by itself", () => {
  beforeEach(async () => {
    seed(dataOf({}, { autoStart: true }));
    await startBlock();
  });

  test("says so, and can be discarded from its first second", async () => {
    await awayUntil(at("09:30:40"));
    await press("note-dismiss");
    expect(textOf("dial-unattended")).toBe("Started by itself");
    await pressAll("stop", "discard-block");
    expect([dial(), blocksOnDisk().length]).toEqual(["Ready 25:00", 1]);
  });

  test("after a switch, its Discard says how much it takes", async () => {
    await awayUntil(at("09:42"));
    await pressAll("note-dismiss", "dial-work", "discipline-Art", "switch-now");
    await wait(2 * MINUTE);
    await press("stop");
    expect(textOf("discard-block")).toBe("Discard the time since 09:42");
  });

  test("is not extended by the second half of a double tap on Skip", async () => {
    await awayUntil(at("09:26"));
    await press("note-dismiss");
    const tap = (timestamp) => ({ timestamp, pageX: 0, pageY: 0 });
    await press("skip", tap(1e9));
    await press("extend", tap(1e9 + 150));
    expect(dial()).toBe("Focus 25:00");
    await press("extend", tap(1e9 + 1000));
    await press("extend", tap(1e9 + 1150));
    expect(dial()).toBe("Focus 35:00");
  });
});
