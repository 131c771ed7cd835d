import * as fc from "fast-check";

import { byMonth, finishedBlock, openTask, projectDue } from "../support/factories";
import { phone, resetPhone } from "../support/phone";
import {
  blocksOnDisk,
  kill,
  launch,
  onDisk,
  revive,
  seed,
  settle,
  startBlock,
  wait,
} from "../support/process";
import { at, TODAY } from "../support/time";

import { MINUTE } from "@/lib/calendar";
import { EMPTY_DATA } from "@/lib/data";
import { blocksOn } from "@/lib/history";
import { device } from "@/platform/device";
import { createApp } from "@/state/app";
import { encode } from "@/state/storage/codec";
import { nameOf } from "@/state/storage/keys";

const store = (key, value) => phone.disk.set(nameOf(key), encode(value));
const backups = () => [...phone.disk.keys()].filter((name) => name.startsWith("backup:"));
const movedTo = (day, { taskId, discipline, cadenceId, time, note }) => ({
  ...{ taskId, discipline, cadenceId, day, time, note },
  minutes: 25,
  completed: true,
});

test("a project made active while the others were unreadable is the only active one", async () => {
  seed({ projects: [projectDue(TODAY)] });
  phone.unreadable.set(nameOf("projects"), 1);
  const app = await launch();
  await app.lifecycle.continueWithout();
  app.commands.saveProject(null, {
    name: "New",
    milestoneName: null,
    milestoneDate: null,
    active: true,
  });
  await app.lifecycle.retry();
  expect(onDisk("projects")).toMatchObject([{ active: false }, { name: "New", active: true }]);
});

describe("a task of an old month", () => {
  const project = projectDue(TODAY);
  beforeEach(() =>
    seed({ projects: [project], tasks: byMonth([openTask(0, { projectId: project.id })]) }),
  );

  test("loses a project that was deleted before the month had loaded", async () => {
    const app = await launch({ withHistory: false });
    app.commands.deleteProject(project.id);
    await app.lifecycle.loadHistory();
    expect(onDisk("tasks:1970-01")).toMatchObject([{ projectId: null }]);
  });

  test("loses it after a kill too", async () => {
    (await launch({ withHistory: false })).commands.deleteProject(project.id);
    await settle();
    await launch();
    expect(onDisk("tasks:1970-01")).toMatchObject([{ projectId: null }]);
  });

  test("keeps a project that was damaged, or whose deletion could not be saved", async () => {
    phone.failsToWrite = (name) => name === nameOf("projects");
    (await launch()).commands.deleteProject(project.id);
    await settle();
    phone.failsToWrite = () => false;
    expect((await launch()).data().tasks["1970-01"]).toMatchObject([{ projectId: project.id }]);

    seed({ settings: { ...EMPTY_DATA.settings } });
    phone.disk.set(nameOf("projects"), "damaged");
    await launch();
    expect(onDisk("tasks:1970-01")).toMatchObject([{ projectId: project.id }]);
  });

  test("keeps a project that came back, and only cannot be read", async () => {
    seed({ settings: { ...EMPTY_DATA.settings, deletedProjectIds: [project.id] } });
    phone.unreadable.set(nameOf("projects"), Infinity);
    const app = await launch();
    await app.lifecycle.continueWithout();
    await app.lifecycle.loadHistory();
    expect(app.data().tasks["1970-01"]).toMatchObject([{ projectId: project.id }]);
  });
});

test("a command before the app is ready is refused", async () => {
  revive();
  const { commands } = createApp(device);
  expect([commands.changeSettings({ dailyGoal: 2 }), commands.start()]).toEqual([
    "notReady",
    "notReady",
  ]);
});

test.each([
  { day: "2026-11-31" },
  { day: "2026-02-29" },
  { day: "2100-02-29" },
  { endedAt: "2026-11-31T09:00:00.000Z" },
  { id: "no month" },
])("a block with %j is backed up and dropped like any invalid record", async (fault) => {
  const good = finishedBlock(at("09:00", "2026-11-02"));
  store("blocks:2026-11", [
    good,
    finishedBlock(at("09:00", "2026-11-30"), { prompt: "note", ...fault }),
  ]);
  const app = await launch();
  expect([app.blocks(), app.state().repaired, backups().length]).toEqual([
    [good],
    ["blocks:2026-11"],
    1,
  ]);
});

test("of two records with one id, one is kept, in one month or in two", async () => {
  const [first, second] = [finishedBlock(at("07:00")), finishedBlock(at("08:00"))];
  store("blocks:2027-01", [first, { ...first, note: "Duplicate" }, second]);
  store("blocks:2026-12", [{ ...second, day: "2026-12-24" }]);
  await launch();
  expect([blocksOnDisk(), backups().length]).toEqual([[first, second], 1]);
});

test("a valid record under the wrong month is refiled", async () => {
  const [block, task] = [finishedBlock(at("08:00")), openTask(at("08:00"))];
  store("blocks:2026-03", [block]);
  store("tasks:2026-03", [task]);
  const app = await launch();
  expect([blocksOn(app.data(), TODAY), app.state().repaired]).toEqual([[block], []]);
  expect(
    ["blocks:2026-03", "blocks:2027-01", "tasks:2026-03", "tasks:2027-01"].map(onDisk),
  ).toEqual([[], [block], [], [task]]);
});

test("through kills and failed writes, a block that moves is stored once, as before or after", async () => {
  const DAYS = ["2026-11-30", "2026-12-01", "2027-01-05"];
  const move = fc.record({ block: fc.nat(2), to: fc.constantFrom(...DAYS) });
  const round = fc.record({
    moves: fc.array(move, { minLength: 1, maxLength: 3 }),
    writes: fc.nat(6),
    failing: fc.option(fc.constantFrom(...DAYS)),
  });
  const property = fc.asyncProperty(
    fc.array(round, { minLength: 1, maxLength: 4 }),
    async (rounds) => {
      await kill();
      resetPhone();
      const blocks = DAYS.map((day, n) => finishedBlock(at("08:00", day), { note: `Block ${n}` }));
      seed({ blocks: byMonth(blocks) });
      const dayOf = (app, { id }) =>
        app
          .blocks()
          .filter((each) => each.id === id)
          .map(({ day }) => day);
      let app = await launch();
      for (const { moves, writes, failing } of rounds) {
        const before = blocks.map((block) => dayOf(app, block));
        phone.effectsUntilKill = writes;
        phone.failsToWrite = (name) => !!failing && name.endsWith(failing.slice(0, 7));
        moves.forEach(({ block, to }) =>
          app.commands.saveBlock(blocks[block].id, movedTo(to, blocks[block])),
        );
        const after = blocks.map((block) => dayOf(app, block));
        await settle();
        const wasSaved = !phone.isDead && !failing;
        phone.failsToWrite = () => false;
        app = await launch();
        blocks.forEach((block, n) => {
          expect(wasSaved ? [after[n]] : [before[n], after[n]]).toContainEqual(dayOf(app, block));
          expect(blocksOn(app.data(), dayOf(app, block)[0]).map(({ id }) => id)).toContain(
            block.id,
          );
        });
        expect([blocksOnDisk(), app.state().repaired]).toEqual([app.blocks(), []]);
      }
    },
  );
  await fc.assert(property, { seed: 9, numRuns: 250 });
});

describe("a handover to another tab and back", () => {
  async function handOver(app, meanwhile = async () => {}) {
    await settle();
    app.lifecycle.yieldToOtherTab();
    const other = createApp(device);
    await other.lifecycle.launch();
    await meanwhile(other);
    await settle();
    other.lifecycle.yieldToOtherTab();
    await app.lifecycle.launch();
    await app.lifecycle.loadHistory();
  }

  test("keeps the blocks that could not be saved, and saves them once there is room", async () => {
    const app = await startBlock();
    phone.isDiskFull = true;
    for (let block = 0; block < 3; block++) {
      await wait(30 * MINUTE);
      app.commands.saveNote(app.blocks().at(-1).id, `Note ${block}`);
      if (block < 2) app.commands.start();
    }
    await handOver(app);
    const notes = ["Note 0", "Note 1", "Note 2"];
    expect([app.blocks().map(({ note }) => note), app.timer().phase]).toEqual([notes, "breakDone"]);
    expect(app.state().toasts).toEqual(["storageFull"]);
    phone.isDiskFull = false;
    await handOver(app);
    expect([blocksOnDisk().map(({ note }) => note), app.state().toasts]).toEqual([notes, []]);
  });

  test.each([1, 2, 3])("loses nothing if it comes during read %i of a launch", async (count) => {
    const settings = { ...EMPTY_DATA.settings, dailyGoal: 3 };
    seed({
      settings,
      projects: [projectDue(TODAY)],
      blocks: byMonth([finishedBlock(at("08:00"))]),
    });
    const stored = new Map(phone.disk);
    let reads = 0;
    async function getItem(name) {
      await settle();
      if (++reads === count) lifecycle.yieldToOtherTab();
      return device.storage.getItem(name);
    }
    const { lifecycle } = createApp({ ...device, storage: { ...device.storage, getItem } });
    await lifecycle.launch();
    await lifecycle.launch();
    await lifecycle.loadHistory();
    expect(phone.disk).toEqual(stored);
  });

  test("keeps the other's record of a block that this tab caught up on unawares", async () => {
    const app = await startBlock();
    const stopped = finishedBlock(at("09:00"), {
      focusSecs: 600,
      completed: false,
      note: "A call",
    });
    seed({ blocks: byMonth([stopped]) });
    phone.failsToWrite = () => true;
    await wait(26 * MINUTE);
    await handOver(app, () => (phone.failsToWrite = () => false));
    expect(blocksOnDisk()).toEqual([stopped]);
  });

  test("keeps an unsaved note on a block that the other tab only caught up on", async () => {
    const app = await startBlock();
    phone.failsToWrite = () => true;
    await wait(10 * MINUTE);
    app.commands.stop();
    app.commands.saveNote(app.blocks()[0].id, "A call");
    await wait(20 * MINUTE);
    await handOver(app, ({ engine }) => {
      phone.failsToWrite = () => false;
      return engine.storage.save();
    });
    expect(blocksOnDisk()).toMatchObject([{ focusSecs: 600, note: "A call" }]);
  });

  test("joins this tab's unsaved edits and deletions with the other's changes", async () => {
    const blocks = ["05:00", "06:00", "07:00"].map((time) => finishedBlock(at(time)));
    seed({ blocks: byMonth(blocks) });
    const app = await launch();
    phone.isDiskFull = true;
    app.commands.deleteBlock(blocks[0].id);
    app.commands.saveNote(blocks[1].id, "Here");
    app.commands.changeSettings({ dailyGoal: 3 });
    await handOver(app, async ({ commands }) => {
      phone.isDiskFull = false;
      commands.saveNote(blocks[2].id, "There");
      commands.changeSettings({ chimeTone: "low" });
    });
    expect(blocksOnDisk().map(({ note }) => note)).toEqual(["Here", "There"]);
    expect(onDisk("settings")).toMatchObject({ dailyGoal: 3, chimeTone: "low" });
  });
});

test("a failure that the app recovers from is logged with its cause", async () => {
  phone.failsToWrite = () => true;
  await startBlock();
  expect(console.warn).toHaveBeenCalledWith("Could not save timer:", new Error("disk I/O error"));
});

describe("a draft", () => {
  const block = finishedBlock(at("08:00"));
  const draft = { id: `note:${block.id}`, fields: { note: "Typed" } };
  beforeEach(() => seed({ blocks: byMonth([block]), drafts: [draft] }));

  test("stays stored until its record is", async () => {
    const { commands } = await launch();
    phone.failsToWrite = (name) => name.includes("blocks");
    commands.saveNote(block.id, "Typed");
    commands.saveDraft(draft.id, null);
    await settle();
    expect(onDisk("drafts")).toEqual([draft]);
  });

  test("goes with its block", async () => {
    (await launch()).commands.deleteBlock(block.id);
    await settle();
    expect(onDisk("drafts")).toEqual([]);
  });

  test("that cannot be read does not hold up the timer", async () => {
    phone.unreadable.set(nameOf("drafts"), 1);
    expect((await launch()).state()).toMatchObject({
      status: "ready",
      faults: { drafts: "unreadable" },
    });
  });
});
