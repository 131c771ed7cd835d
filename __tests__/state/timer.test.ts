import { phone } from "../support/phone";
import {
  blocksOnDisk,
  kill,
  launch,
  onDisk,
  pendingAlerts,
  pendingTimes,
  setAppState,
  settle,
  startBlock,
  wait,
  waitUntil,
} from "../support/process";
import { at, setTimeZone } from "../support/time";

import { HOUR, MINUTE, toIso } from "@/lib/calendar";
import { remainingMs } from "@/lib/timer/state";

const TASK = {
  title: "Boss",
  projectId: null,
  discipline: "Level",
  estimateBlocks: 2,
  status: "open",
};

describe("catching up", () => {
  test("opened long after the break, there is one block and the timer waits", async () => {
    await startBlock({ cadence: "milestone" });
    await kill();
    await waitUntil(at("14:00"));
    await launch();
    const app = await launch();
    expect(app.timer().phase).toBe("breakDone");
    expect(app.blocks()).toMatchObject([{ endedAt: toIso(at("10:30")), prompt: "note" }]);
  });

  test("a block whose stop was saved, but not its timer, is not run again", async () => {
    const app = await startBlock();
    await wait(10 * MINUTE);
    phone.effectsUntilKill = 1;
    app.commands.stop();
    await settle();
    await kill();
    expect(onDisk("timer").phase).toBe("focus");
    await wait(HOUR);
    const again = await launch();
    expect(again.timer().phase).toBe("idle");
    expect(again.blocks()).toMatchObject([{ completed: false, focusSecs: 600 }]);
  });

  test("a double Start, and a tick and a return in one instant, give one block", async () => {
    const app = await startBlock();
    app.commands.start();
    jest.advanceTimersByTime(25 * MINUTE);
    void setAppState("background");
    await setAppState("active");
    expect([app.timer().phase, blocksOnDisk().length]).toEqual(["break", 1]);
  });

  test("Stop and Start in one instant keep both blocks", async () => {
    const app = await startBlock();
    app.commands.stop();
    app.commands.start();
    await wait(25 * MINUTE);
    expect(app.blocks().map((block) => block.focusSecs)).toEqual([0, 1500]);
  });

  test("a Skip that arrives just after focus has ended leaves the break alone", async () => {
    const app = await startBlock();
    jest.setSystemTime(at("09:25"));
    app.commands.skip();
    expect([app.timer().phase, app.blocks()[0].completed]).toEqual(["break", true]);
  });
});

test("pauses keep milliseconds and do not count as focus", async () => {
  const app = await startBlock({ cadence: "milestone" });
  for (let pause = 0; pause < 3; pause++) {
    await wait(333);
    app.commands.pause();
    await wait(5 * MINUTE);
    app.commands.resume();
  }
  await setAppState("background");
  await waitUntil(at("10:46"));
  await setAppState("active");
  expect(app.blocks()).toMatchObject([
    { startedAt: toIso(at("09:00")), endedAt: toIso(at("10:45")), focusSecs: 5400 },
  ]);
});

test("a cadence with no break has one alert, then waits", async () => {
  const app = await launch();
  app.commands.saveCadence(null, { name: "Flat out", focusMin: 10, breakMin: 0 });
  await settle();
  const running = await startBlock({ cadence: app.data().cadences[0].id });
  expect(pendingAlerts()).toMatchObject([
    { at: at("09:10"), body: expect.stringContaining("waiting") },
  ]);
  await waitUntil(at("09:10"));
  expect([running.timer().phase, running.blocks()[0].prompt]).toEqual(["breakDone", "note"]);
});

describe("auto-start", () => {
  test.each([
    ["sprint", ["09:00", "09:30", "10:00", "10:30"]],
    ["milestone", ["09:00", "10:50"]],
    ["deep-code", ["09:00", "10:00"]],
  ])("left on overnight, %s stops by itself", async (cadence, starts) => {
    await startBlock({ cadence, autoStart: true });
    await kill();
    await wait(20 * HOUR);
    const app = await launch();
    expect(app.blocks().map((block) => block.time)).toEqual(starts);
    expect(app.blocks().map((block) => block.prompt)).toEqual(
      starts.map((_, n) => (n ? "unattended" : "note")),
    );
    expect(phone.rung).toHaveLength(2 * starts.length);
    expect(phone.rung.at(-1).body).toContain("The timer is waiting");
  });

  test("a touch extends it, and the block can still be disowned", async () => {
    await startBlock({ autoStart: true });
    await kill();
    await waitUntil(at("10:40"));
    const app = await launch();
    expect(pendingTimes().at(-1)).toBe(at("12:30"));
    await waitUntil(at("10:55"));
    expect(app.blocks().at(-1).prompt).toBe("unattended");
  });

  test("a Skip meant for the break does not skip the block that has just begun", async () => {
    const app = await startBlock({ autoStart: true });
    await waitUntil(at("09:30:00.300"));
    app.commands.skip();
    expect([app.timer().phase, app.blocks().length]).toEqual(["focus", 1]);
  });

  test("a finished task leaves the discipline of its last block", async () => {
    const app = await startBlock({ autoStart: true });
    app.commands.addChosenTask(TASK);
    const { taskId } = app.timer();
    app.commands.saveTask(taskId, { ...TASK, discipline: "Art" });
    await waitUntil(at("09:31"));
    app.commands.saveTask(taskId, { ...TASK, discipline: "Art", status: "done" });
    await waitUntil(at("10:01"));
    expect(app.timer().block).toMatchObject({ taskId: null, discipline: "Art" });
  });

  test("edits apply from the next block, which drops a task that is done", async () => {
    const app = await launch();
    app.commands.saveTask(null, TASK);
    const [{ id }] = app.data().tasks["2027-01"];
    app.commands.chooseTask(id);
    app.commands.changeSettings({ autoStart: true });
    app.commands.start();
    app.commands.chooseCadence("bug-hunt");
    app.commands.saveTask(id, { ...TASK, discipline: "Art", status: "done" });
    await waitUntil(at("09:45"));
    expect(app.blocks()).toMatchObject([
      { taskId: id, discipline: "Level", cadenceName: "Sprint" },
      { taskId: null, discipline: "Art", cadenceName: "Bug Hunt", time: "09:30" },
    ]);
  });
});

describe("the clock", () => {
  test("found far back at launch, it re-anchors the phase and its alerts", async () => {
    await startBlock();
    await wait(5 * MINUTE);
    await kill();
    jest.setSystemTime(at("06:00:01"));
    const app = await launch();
    expect(remainingMs(app.timer(), Date.now())).toBe(25 * MINUTE);
    expect(pendingTimes()).toEqual([at("06:25:01"), at("06:30:01")]);
    await wait(25 * MINUTE);
    expect(app.blocks()).toMatchObject([
      { focusSecs: 1500, time: "06:00", endedAt: toIso(at("06:25:01")) },
    ]);
  });

  test("set back, and killed between the block and the timer, the break starts on time", async () => {
    await startBlock();
    jest.setSystemTime(at("06:00"));
    await wait(1000);
    phone.effectsUntilKill = 1;
    await waitUntil(at("06:27:01"));
    expect(remainingMs((await launch()).timer(), Date.now())).toBe(3 * MINUTE);
  });

  test("a change of zone moves neither the end nor the block's day", async () => {
    const end = at("09:25");
    await startBlock();
    setTimeZone("Pacific/Honolulu");
    const app = await launch();
    expect(pendingTimes()[0]).toBe(end);
    await waitUntil(end);
    expect(app.blocks()).toMatchObject([{ day: "2027-01-06", time: "09:00" }]);
  });
});

test("the screen is kept on only while a phase runs and the setting is on", async () => {
  const app = await startBlock();
  const isAwakeAfter = async (act) => {
    await act();
    await settle();
    return phone.awakeTags.size === 1;
  };
  expect(await isAwakeAfter(() => {})).toBe(true);
  expect(await isAwakeAfter(app.commands.pause)).toBe(false);
  expect(await isAwakeAfter(app.commands.resume)).toBe(true);
  expect(await isAwakeAfter(app.commands.skip)).toBe(true);
  expect(await isAwakeAfter(() => app.commands.changeSettings({ keepAwake: false }))).toBe(false);
  expect(await isAwakeAfter(() => app.commands.changeSettings({ keepAwake: true }))).toBe(true);
  expect(await isAwakeAfter(() => wait(5 * MINUTE))).toBe(false);
});
