import { byMonth, finishedBlock, openTask } from "../support/factories";
import {
  blocksOnDisk,
  kill,
  launch,
  pendingTimes,
  seed,
  setAppState,
  settle,
  startBlock,
  wait,
  waitUntil,
} from "../support/process";
import { at, TODAY } from "../support/time";

import { SPRINT } from "@/lib/cadences";
import { HOUR, MINUTE, timeOf, toIso } from "@/lib/calendar";
import { blocksOn } from "@/lib/history";
import { findById } from "@/lib/months";
import { streaks } from "@/lib/stats/streak";
import { earlierStarts } from "@/lib/timer/adjustments";
import { isConfirming } from "@/lib/timer/disown";
import { openClaim, overtimeMinutes } from "@/lib/timer/overtime";
import { remainingMs } from "@/lib/timer/state";

async function awayUntil(instant) {
  await setAppState("background");
  await waitUntil(instant);
  await setAppState("active");
}

const ART = { taskId: null, discipline: "Art" };

describe("+5 min", () => {
  test("twice, it makes one block of 35 minutes and moves every alert", async () => {
    const app = await startBlock();
    app.commands.extend();
    app.commands.extend();
    await settle();
    expect(pendingTimes()).toEqual([at("09:35"), at("09:40")]);
    await kill();
    await waitUntil(at("09:36"));
    expect((await launch()).blocks()).toMatchObject([{ focusSecs: 35 * 60, completed: true }]);
  });

  test.each([
    ["09:31", { focusSecs: 31 * 60, completed: true, prompt: "note" }],
    ["09:24", { focusSecs: 24 * 60, completed: false, prompt: null }],
  ])("a Stop at %s goes by the planned time", async (time, block) => {
    const app = await startBlock();
    app.commands.extend();
    app.commands.extend();
    await awayUntil(at(time));
    app.commands.stop();
    expect([app.timer().phase, app.blocks()]).toMatchObject(["idle", [block]]);
  });

  test("it works while paused, ends at 300 minutes, and leaves a break alone", async () => {
    const app = await startBlock({ cadence: "milestone" });
    app.commands.pause();
    for (let press = 0; press < 50; press++) app.commands.extend();
    app.commands.resume();
    await awayUntil(at("14:00"));
    app.commands.extend();
    expect(remainingMs(app.timer(), Date.now())).toBe(20 * MINUTE);
    await settle();
    expect((await launch()).blocks()).toMatchObject([{ focusSecs: 300 * 60 }]);
  });
});

function offeredMinutes(app) {
  const claim = openClaim(app.data(), app.timer());
  return claim ? overtimeMinutes(claim, Date.now()) : 0;
}

describe("I kept working", () => {
  test("25 minutes after the bell, it makes 115 minutes and a full break", async () => {
    const app = await startBlock({ cadence: "milestone" });
    await awayUntil(at("10:55"));
    app.commands.claimOvertime(app.blocks()[0].id);
    await settle();
    expect(blocksOnDisk()).toMatchObject([
      { focusSecs: 115 * 60, endedAt: toIso(at("10:55")), prompt: "note" },
    ]);
    expect(pendingTimes()).toEqual([at("11:15")]);
  });

  test.each([
    ["09:25:59", 0],
    ["09:26", 1],
    ["11:25:59", 120],
    ["11:26", 0],
  ])("at %s it offers %i minutes", async (time, minutes) => {
    const app = await startBlock();
    await awayUntil(at(time));
    expect(offeredMinutes(app)).toBe(minutes);
  });

  test.each(["09:50:45", "09:51:00"])("25 offered minutes are 25, claimed at %s", async (time) => {
    const app = await startBlock();
    await awayUntil(at(time));
    app.commands.claimOvertime(app.blocks()[0].id, 25);
    expect(app.blocks()).toMatchObject([{ focusSecs: 50 * 60 }]);
  });

  test("it is not offered once a later block has begun, or was added", async () => {
    const app = await startBlock({ autoStart: true });
    await awayUntil(at("09:31"));
    expect(offeredMinutes(app)).toBe(0);
    app.commands.discardBlock();
    expect(offeredMinutes(app)).toBe(0);

    app.commands.deleteBlock(app.blocks()[0].id);
    app.commands.changeSettings({ autoStart: false });
    app.commands.start();
    await awayUntil(at("10:30"));
    expect(offeredMinutes(app)).toBe(34);
    app.commands.saveBlock(null, {
      ...ART,
      cadenceId: "sprint",
      day: TODAY,
      time: "10:00",
      minutes: 20,
      completed: true,
      note: "",
    });
    expect(offeredMinutes(app)).toBe(0);
  });

  test("a pause before Finish now is not offered as work", async () => {
    const app = await startBlock();
    await awayUntil(at("09:20"));
    app.commands.pause();
    await awayUntil(at("10:00"));
    app.commands.finishNow();
    expect(offeredMinutes(app)).toBe(0);
    await awayUntil(at("10:04"));
    app.commands.claimOvertime(app.blocks()[0].id);
    expect(app.blocks()).toMatchObject([{ focusSecs: 24 * 60, pauses: [[20 * 60, 40 * 60]] }]);
  });

  test("the block stays within 300 minutes", async () => {
    const app = await startBlock({ cadence: "milestone" });
    for (let press = 0; press < 40; press++) app.commands.extend();
    await awayUntil(at("15:00"));
    expect(offeredMinutes(app)).toBe(10);
  });
});

test.each([
  ["10:25", [{ focusSecs: 85 * 60, completed: true, prompt: "note" }], "break"],
  ["09:45", [{ focusSecs: 45 * 60, completed: true }], "break"],
  ["09:44:59", [], "focus"],
])("Finish now at %s needs half of the planned time", async (time, blocks, phase) => {
  const app = await startBlock({ cadence: "milestone" });
  await awayUntil(at(time));
  app.commands.finishNow();
  expect([app.blocks(), app.timer().phase]).toMatchObject([blocks, phase]);
});

describe("switching", () => {
  const [A, B] = [openTask(1), openTask(2, { discipline: "Audio" })];
  const toB = { taskId: B.id, discipline: B.discipline };

  async function startOnA() {
    seed({ tasks: byMonth([A, B]) });
    const app = await launch();
    app.commands.chooseCadence("milestone");
    app.commands.chooseTask(A.id);
    app.commands.start();
    return app;
  }

  test("from now on leaves a part, keeps the bell, and holds for the next block", async () => {
    const app = await startOnA();
    await awayUntil(at("09:40"));
    app.commands.switchWork(toB, "fromNow", A.id);
    await settle();
    expect(pendingTimes()).toEqual([at("10:30"), at("10:50")]);
    await awayUntil(at("10:51"));
    expect(blocksOnDisk()).toMatchObject([
      {
        taskId: A.id,
        time: "09:00",
        focusSecs: 2400,
        completed: false,
        continuedAt: toIso(at("09:40")),
      },
      { ...toB, time: "09:40", focusSecs: 3000, completed: true },
    ]);
    expect([app.timer().taskId, app.data().tasks["1970-01"][0].status]).toEqual([B.id, "done"]);
  });

  test.each([
    ["09:40", "wholeBlock"],
    ["09:00:59", "fromNow"],
  ])("at %s, %s leaves one block", async (time, scope) => {
    const app = await startOnA();
    await awayUntil(at(time));
    app.commands.switchWork(toB, scope);
    await awayUntil(at("10:31"));
    expect(app.blocks()).toMatchObject([{ ...toB, time: "09:00", focusSecs: 5400 }]);
  });
});

describe("a pause", () => {
  async function pauseAndResume(start, resume, settings = {}) {
    jest.setSystemTime(start);
    const app = await startBlock({ cadence: "milestone", ...settings });
    await awayUntil(start + 2 * MINUTE);
    app.commands.pause();
    await awayUntil(resume);
    app.commands.resume();
    await awayUntil(resume + 2 * HOUR);
    return app
      .blocks()
      .map(({ day, time, focusSecs, completed }) => [day, time, focusSecs / 60, completed]);
  }

  test("from Friday to Monday leaves a part on Friday", async () => {
    expect(await pauseAndResume(at("17:00", "2027-01-08"), at("09:00", "2027-01-11"))).toEqual([
      ["2027-01-08", "17:00", 2, false],
      ["2027-01-11", "09:00", 88, true],
    ]);
  });

  test.each([
    ["of an hour, over midnight", at("23:30"), at("00:32", "2027-01-07"), {}],
    ["of hours, within the day", at("09:00"), at("15:00"), {}],
    [
      "that ends before the day starts",
      at("23:00"),
      at("03:00", "2027-01-07"),
      { dayStartHour: 4 },
    ],
  ])("%s splits nothing", async (_, start, resume, settings) => {
    expect(await pauseAndResume(start, resume, settings)).toMatchObject([
      [TODAY, expect.anything(), 90, true],
    ]);
  });
});

describe("disowning", () => {
  async function openAfterFourStarts() {
    jest.setSystemTime(at("22:00"));
    await startBlock({ autoStart: true });
    await kill();
    await waitUntil(at("23:50"));
    const app = await launch();
    app
      .blocks()
      .slice(1)
      .forEach(({ id }) => app.commands.disownBlock(id));
    return app;
  }

  test.each([
    ["keepBlock", ["22:00", "23:30"]],
    ["discardBlock", ["22:00"]],
    [null, ["22:00", "23:30"]],
  ])("ends the chain, whatever the answer about the running block (%s)", async (answer, times) => {
    const app = await openAfterFourStarts();
    expect(isConfirming(app.timer())).toBe(true);
    if (answer) app.commands[answer]();
    expect(isConfirming(app.timer())).toBe(!answer);
    await settle();
    await kill();
    await wait(9 * HOUR);
    expect((await launch()).blocks().map((block) => block.time)).toEqual(times);
  });

  test.each(["skip", "claim"])(
    "nothing starts after the kept block's break and a %s",
    async (name) => {
      const app = await openAfterFourStarts();
      app.commands.keepBlock();
      await awayUntil(
        at(name === "skip" ? "23:56" : "00:10", name === "skip" ? TODAY : "2027-01-07"),
      );
      if (name === "skip") app.commands.skip();
      else app.commands.claimOvertime(app.blocks().at(-1).id);
      await awayUntil(Date.now() + 9 * HOUR);
      expect(app.blocks().map((block) => block.time)).toEqual(["22:00", "23:30"]);
    },
  );

  test("the next Start begins a chain of its own", async () => {
    const app = await openAfterFourStarts();
    app.commands.discardBlock();
    app.commands.start();
    await settle();
    expect(pendingTimes()).toHaveLength(8);
  });

  test("a block that was still running when the app was opened can be disowned", async () => {
    await startBlock({ cadence: "milestone", autoStart: true });
    await kill();
    await waitUntil(at("12:15"));
    const app = await launch();
    await waitUntil(at("12:21"));
    expect(app.blocks()[1].prompt).toBe("unattended");
    app.commands.disownBlock(app.blocks()[1].id);
    await settle();
    expect([app.timer().phase, pendingTimes()]).toEqual(["idle", []]);
  });

  test("a block that the user started cannot be discarded", async () => {
    const app = await startBlock();
    app.commands.discardBlock();
    expect(app.timer().phase).toBe("focus");
  });
});

describe("a clock that is set back", () => {
  test("after it was set a day forward, it leaves a paused block where it was", async () => {
    const app = await startBlock();
    await waitUntil(at("09:20"));
    app.commands.pause();
    for (const day of ["2027-01-07", TODAY]) {
      await setAppState("background");
      jest.setSystemTime(at("09:22", day));
      await setAppState("active");
    }
    app.commands.resume();
    await waitUntil(at("09:27"));
    expect(app.blocks()).toMatchObject([{ day: TODAY, time: "09:00", focusSecs: 1500 }]);
  });

  test("at minute 24, it leaves a minute, and no focus is lost", async () => {
    const app = await startBlock();
    await waitUntil(at("09:24"));
    jest.setSystemTime(at("08:24"));
    await wait(1000);
    expect(remainingMs(app.timer(), Date.now())).toBe(MINUTE);
    expect(pendingTimes()[0]).toBe(at("08:25:01"));
    await wait(30_000);
    app.commands.stop();
    expect(app.blocks()).toMatchObject([{ focusSecs: 24.5 * 60 }]);
  });

  test("while the app is closed, it keeps the time left on leaving", async () => {
    await startBlock();
    await waitUntil(at("09:20"));
    await setAppState("background");
    await kill();
    jest.setSystemTime(at("08:22"));
    const app = await launch();
    expect([remainingMs(app.timer(), Date.now()), pendingTimes()[0]]).toEqual([
      5 * MINUTE,
      at("08:27"),
    ]);
  });

  test.each([
    ["in focus", "09:20", "08:00"],
    ["in the break", "09:27", "09:00"],
  ])("%s, the block's span and its claim stay true", async (_name, time, start) => {
    const app = await startBlock();
    await awayUntil(at(time));
    await setAppState("background");
    jest.setSystemTime(at(time) - HOUR);
    await setAppState("active");
    await awayUntil(at("08:35"));
    expect(offeredMinutes(app)).toBe(10);
    app.commands.claimOvertime(app.blocks()[0].id);
    expect(app.blocks()).toMatchObject([
      { time: start, endedAt: toIso(at(start) + 35 * MINUTE), focusSecs: 35 * 60 },
    ]);
  });

  test("by a day, it does not extend auto-start", async () => {
    const app = await startBlock({ cadence: "milestone", autoStart: true });
    await wait(MINUTE);
    jest.setSystemTime(Date.now() - 24 * HOUR);
    await wait(1000);
    await awayUntil(Date.now() + 12 * HOUR);
    expect(app.blocks()).toHaveLength(2);
  });
});

test("a task's latest discipline outlives it", async () => {
  const app = await launch();
  const task = { ...openTask(0), discipline: "Code" };
  const { id: _id, createdAt: _createdAt, ...fields } = task;
  app.commands.addChosenTask(fields);
  const { taskId } = app.timer();
  app.commands.saveTask(taskId, { ...fields, discipline: "Art" });
  app.commands.setTaskStatus(taskId, "done");
  app.commands.start();
  expect(app.timer().block).toMatchObject(ART);
});

test("with the day from 04:00, the small hours count for the day before, at launch too", async () => {
  const blocks = [at("23:30", "2027-01-31"), at("01:30", "2027-02-01")].map((start) =>
    finishedBlock(start),
  );
  seed({ blocks: byMonth(blocks) });
  jest.setSystemTime(at("03:58", "2027-02-01"));
  (await launch()).commands.changeSettings({ dayStartHour: 4 });
  await settle();
  const app = await launch({ withHistory: false });
  expect(app.state()).toMatchObject({ today: "2027-01-31", calendarDay: "2027-02-01" });
  expect(blocksOn(app.data(), "2027-01-31")).toEqual(blocks);
  await wait(2 * MINUTE);
  expect([app.state().today, blocksOn(app.data(), "2027-02-01"), blocksOnDisk()]).toEqual([
    "2027-02-01",
    [],
    blocks,
  ]);
});

describe("a switch", () => {
  test.each([
    [0, "23:30", "2027-01-31", at("00:10", "2027-02-01")],
    [4, "03:30", "2027-02-01", at("04:10", "2027-02-01")],
  ])(
    "with the day from %i, one begun at %s stays on its day",
    async (dayStartHour, time, day, switchAt) => {
      jest.setSystemTime(at(time, day));
      const app = await startBlock({ cadence: "milestone", dayStartHour, dailyGoal: 1 });
      await awayUntil(switchAt);
      app.commands.switchWork(ART, "fromNow");
      await awayUntil(switchAt + HOUR);
      const { data } = await launch();
      expect(blocksOn(data(), "2027-01-31")).toMatchObject([
        { time, focusSecs: 40 * 60 },
        { time: timeOf(switchAt), focusSecs: 50 * 60, completed: true },
      ]);
      expect(streaks(data(), "2027-02-01")).toMatchObject({ current: 1, atStake: { blocks: 1 } });
    },
  );

  test.each([
    ["finishNow", "10:20", 80 * 60 + 10],
    ["stop", "10:20", 80 * 60 + 10],
    [null, "10:29:30", 90 * 60],
  ])("a last piece of under a minute goes back (%s)", async (ending, time, focusSecs) => {
    const app = await startBlock({ cadence: "milestone" });
    await awayUntil(at(time));
    app.commands.switchWork(ART, "fromNow");
    await wait(ending ? 10_000 : 30_000);
    if (ending) app.commands[ending]();
    const completed = ending !== "stop";
    expect(app.blocks()).toMatchObject([
      { discipline: "Debug", time: "09:00", focusSecs, completed },
    ]);
    await wait(2 * MINUTE);
    expect([app.blocks()[0].continuedAt, offeredMinutes(app)]).toEqual([
      undefined,
      completed ? 2 : 0,
    ]);
  });

  test("just before the bell, it still gets the time that is claimed after it", async () => {
    const app = await startBlock({ cadence: "milestone" });
    await awayUntil(at("10:29:30"));
    app.commands.switchWork(ART, "fromNow");
    await awayUntil(at("10:55"));
    app.commands.claimOvertime(app.blocks()[0].id);
    await settle();
    expect((await launch()).blocks()).toMatchObject([
      { discipline: "Debug", focusSecs: 90 * 60, completed: false, prompt: "note" },
      { ...ART, time: "10:30", endedAt: toIso(at("10:55")), focusSecs: 25 * 60, completed: true },
    ]);
    expect(pendingTimes()).toEqual([at("11:15")]);
  });
});

test("finished on Monday, a block that was paused on Friday ended then, with no break or claim", async () => {
  jest.setSystemTime(at("16:00", "2027-01-08"));
  const app = await startBlock({ cadence: "milestone", autoStart: true });
  await awayUntil(at("17:00", "2027-01-08"));
  app.commands.pause();
  await awayUntil(at("09:00", "2027-01-11"));
  app.commands.finishNow();
  await wait(10 * MINUTE);
  expect(app.blocks()).toMatchObject([
    { day: "2027-01-08", endedAt: toIso(at("17:00", "2027-01-08")), completed: true },
  ]);
  expect([app.timer().phase, offeredMinutes(app)]).toEqual(["idle", 0]);
});

describe("Started earlier", () => {
  test("is offered after a false start, and after a pause into another day", async () => {
    const app = await startBlock();
    await wait(3000);
    app.commands.stop();
    app.commands.chooseCadence("milestone");
    app.commands.start();
    expect(earlierStarts(app.data(), Date.now()).options).toEqual([5, 10, 15, 20, 30]);

    await wait(40 * MINUTE);
    app.commands.pause();
    await awayUntil(at("09:20", "2027-01-07"));
    app.commands.resume();
    app.commands.startEarlier(15);
    await waitUntil(at("09:55", "2027-01-07"));
    expect(app.blocks().at(-1)).toMatchObject({ time: "09:05", focusSecs: 3000, completed: true });
  });

  test("moves the start, the bell and the break", async () => {
    jest.setSystemTime(at("09:20"));
    const app = await startBlock({ cadence: "milestone" });
    app.commands.startEarlier(15);
    await settle();
    expect(pendingTimes()).toEqual([at("10:35"), at("10:55")]);
    await kill();
    await waitUntil(at("11:00"));
    expect((await launch()).blocks()).toMatchObject([
      { time: "09:05", startedAt: toIso(at("09:05")), focusSecs: 90 * 60 },
    ]);
  });

  test("offers only what overlaps no block and leaves a minute to run", async () => {
    seed({ blocks: byMonth([finishedBlock(at("08:20"))]) });
    const app = await startBlock();
    const offered = (time) => earlierStarts(app.data(), at(time)).options;
    expect(["09:00", "09:14", "09:14:01", "09:20"].map(offered)).toEqual([
      [5, 10, 15],
      [5, 10],
      [5],
      [],
    ]);
    app.commands.startEarlier(20);
    expect(app.timer().block.time).toBe("09:00");
  });

  test("back over the turn of a month, the block is filed there, once", async () => {
    jest.setSystemTime(at("00:05", "2027-02-01"));
    const app = await startBlock();
    app.commands.startEarlier(10);
    await awayUntil(at("01:00", "2027-02-01"));
    await launch();
    expect(blocksOnDisk()).toMatchObject([{ day: "2027-01-31", time: "23:55" }]);
  });
});

describe("Task done, with the end of a piece of work", () => {
  const task = openTask(1);

  async function tenMinutesIn(cadenceId = "sprint", settings = {}) {
    const noBreak = { ...SPRINT, id: "flow", name: "Flow", breakMin: 0, builtIn: false };
    seed({ tasks: byMonth([task]), cadences: [noBreak] });
    const app = await startBlock({ cadence: cadenceId, ...settings });
    app.commands.switchWork({ taskId: task.id, discipline: "Build" }, "wholeBlock");
    await awayUntil(at("09:10"));
    return app;
  }

  test("a block that follows at once is not on the task", async () => {
    const app = await tenMinutesIn("flow", { autoStart: true });
    app.commands.skip(task.id);
    expect([app.blocks(), app.timer().block]).toMatchObject([
      [{ prompt: "note" }],
      { taskId: null },
    ]);
  });

  test("a part's note outlasts the seconds that come back to it", async () => {
    const app = await tenMinutesIn();
    await awayUntil(at("09:24:40"));
    app.commands.switchWork(ART, "fromNow", task.id);
    app.commands.saveNote(app.blocks()[0].id, "It runs");
    await awayUntil(at("09:26"));
    expect(app.blocks()).toMatchObject([{ completed: true, note: "It runs", prompt: null }]);
  });

  test("seconds after the next day's Resume, it is the work before the pause that is asked", async () => {
    const app = await tenMinutesIn();
    app.commands.pause();
    await awayUntil(at("09:00", "2027-01-07"));
    app.commands.resume();
    await wait(5000);
    app.commands.stop(task.id);
    expect(app.blocks()).toMatchObject([{ focusSecs: 600, prompt: "note" }, { prompt: null }]);
  });

  test("Discard keeps the tick", async () => {
    const app = await tenMinutesIn("sprint", { autoStart: true });
    await awayUntil(at("09:35"));
    app.commands.discardBlock(task.id);
    expect([app.blocks().length, findById(app.data().tasks, task.id).status]).toEqual([1, "done"]);
  });

  test("a Stop within a minute of the switch still asks", async () => {
    const app = await tenMinutesIn();
    app.commands.switchWork(ART, "fromNow", task.id);
    app.commands.stop();
    expect(app.blocks()).toMatchObject([{ completed: false, prompt: "note" }]);
  });
});

describe("a last piece that goes back to the part before it", () => {
  test("keeps the pause between them free", async () => {
    const app = await startBlock();
    await awayUntil(at("09:24:30"));
    app.commands.switchWork(ART, "fromNow");
    app.commands.pause();
    await awayUntil(at("09:44:30"));
    app.commands.resume();
    await awayUntil(at("09:46"));
    expect(app.blocks()).toMatchObject([
      { focusSecs: 1500, endedAt: toIso(at("09:45")), pauses: [[1470, 1200]] },
    ]);
  });

  test("takes its break with it when it is disowned", async () => {
    const app = await startBlock({ autoStart: true });
    await awayUntil(at("09:54:30"));
    app.commands.switchWork(ART, "fromNow");
    await awayUntil(at("09:56"));
    app.commands.disownBlock(app.blocks()[1].id);
    await settle();
    expect([app.timer().phase, app.blocks().length, pendingTimes()]).toEqual(["idle", 1, []]);
  });
});

test("of more than 12 pauses the longest are kept, in their order", async () => {
  const app = await startBlock();
  const minutes = [3, 1, 4, 5, 6, 7, 2, 8, 9, 10, 11, 12, 14, 13];
  for (const length of minutes) {
    await wait(MINUTE);
    app.commands.pause();
    await awayUntil(Date.now() + length * MINUTE);
    app.commands.resume();
  }
  app.commands.stop();
  expect(app.blocks()[0].pauses.map(([, secs]) => secs / 60)).toEqual(
    minutes.filter((length) => length > 2),
  );
});
