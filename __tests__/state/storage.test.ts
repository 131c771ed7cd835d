import { Buffer } from "node:buffer";

import { Platform } from "react-native";
import * as v from "valibot";

import { byMonth, finishedBlock, history, openTask, projectDue } from "../support/factories";
import { phone } from "../support/phone";
import {
  blocksOnDisk,
  kill,
  launch,
  onDisk,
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
import { HOUR, MINUTE } from "@/lib/calendar";
import { EMPTY_DATA } from "@/lib/data";
import { blockSchema } from "@/lib/records";
import { device } from "@/platform/device";
import { selectHistory } from "@/state/selectors";
import { changedKeys, CORE_KEYS, nameOf, valueAt } from "@/state/storage/keys";
import { createPersistence } from "@/state/storage/persistence";
import { writeOrder } from "@/state/storage/writeOrder";

const twoOf = (make) => [make(0), make(1)];
const DECEMBER = at("09:00", "2026-12-01");

const DATA = {
  drafts: [],
  settings: { ...EMPTY_DATA.settings, dailyGoal: 3, chimeTone: "low" },
  timer: { ...EMPTY_DATA.timer, cadenceId: "milestone", discipline: "Ship" },
  cadences: twoOf((n) => ({ ...SPRINT, id: `c${n}`, name: `Jam {${n}`, builtIn: false })),
  projects: twoOf((n) => projectDue(TODAY, { id: `p${n}`, active: n === 0 })),
  blocks: byMonth(
    [DECEMBER, at("06:00")].flatMap((start) =>
      twoOf((n) => finishedBlock(start + n * HOUR, { note: '{"a"}' })),
    ),
  ),
  tasks: byMonth(twoOf((n) => openTask(DECEMBER + n))),
};
const LIST_KEYS = ["cadences", "projects", "blocks:2026-12", "blocks:2027-01", "tasks:2026-12"];
const KEYS = ["settings", "timer", ...LIST_KEYS];

const backups = () =>
  [...phone.disk].filter(([name]) => name.startsWith("backup:")).map(([, text]) => text);

function damage(key, change) {
  seed(DATA);
  const text = change(phone.disk.get(nameOf(key)));
  phone.disk.set(nameOf(key), text);
  return text;
}

function expectOthersWhole(app, key) {
  for (const other of KEYS.filter((each) => each !== key))
    expect(valueAt(app.data(), other)).toEqual(valueAt(DATA, other));
}

/** Changes something under every key that the fixtures have. */
async function changeEverything(app) {
  app.commands.changeSettings({ dailyGoal: 5 });
  app.commands.saveCadence(null, { name: "New", focusMin: 1, breakMin: 1 });
  app.commands.saveProject(null, {
    name: "New",
    milestoneName: null,
    milestoneDate: null,
    active: false,
  });
  app.commands.deleteProject("p0");
  app.commands.chooseDiscipline("Art");
  app.commands.start();
  app.commands.stop();
  await settle();
}

describe.each(KEYS)("%s", (key) => {
  const isList = LIST_KEYS.includes(key);
  const withData = (change) => (text) =>
    JSON.stringify({ ...JSON.parse(text), data: change(JSON.parse(text).data) });

  test.each([
    ["truncated", (text) => text.slice(0, -20), 1],
    ["of the wrong type", withData(() => 42), 0],
    ["empty", () => "", 0],
    [
      "holding one bad record",
      withData((data) =>
        isList ? [data[0], { ...data[1], id: 7 }] : { ...data, phase: 7, chimeTone: 7 },
      ),
      1,
    ],
  ])("%s is backed up, reported once, and keeps what is valid", async (_, change, recordsKept) => {
    const text = damage(key, change);
    const app = await launch();
    expect([app.state().status, app.state().repaired, backups()]).toEqual(["ready", [key], [text]]);
    expect(onDisk(key)).toEqual(
      isList ? valueAt(DATA, key).slice(0, recordsKept) : app.data()[key],
    );
    expectOthersWhole(app, key);
    expect((await launch()).state().repaired).toEqual([]);
  });

  test("damaged, it is not replaced until its backup is written", async () => {
    const text = damage(key, (whole) => whole.slice(0, -20));
    phone.failsToWrite = (name) => name.startsWith("backup:");
    const app = await launch();
    await changeEverything(app);
    expect([phone.disk.get(nameOf(key)), app.state().toasts]).toEqual([text, ["saveFailed"]]);
    phone.failsToWrite = () => false;
    await setAppState("background");
    expect([backups(), app.state().toasts]).toEqual([[text], []]);
  });

  test("unreadable once, it is whole after Retry", async () => {
    seed(DATA);
    phone.unreadable.set(nameOf(key), 1);
    const app = await launch();
    expect(app.state()).toMatchObject({
      status: CORE_KEYS.includes(key) ? "blocked" : "ready",
      faults: { [key]: "unreadable" },
    });
    expect(selectHistory(app.state())).toMatch(/loading|unreadable/);
    await app.lifecycle.retry();
    await app.lifecycle.loadHistory();
    expect([app.state().status, app.state().faults, app.data(), phone.writes]).toEqual([
      "ready",
      {},
      DATA,
      [],
    ]);
  });

  test.each(["unreadable", "newer"])(
    "always %s, it is never written and the timer still runs",
    async (fault) => {
      const text = damage(key, (whole) =>
        fault === "newer" ? '{"schemaVersion":99,"shape":"unknown"}' : whole,
      );
      if (fault === "unreadable") phone.unreadable.set(nameOf(key), Infinity);
      const app = await launch();
      await app.lifecycle.retry();
      await app.lifecycle.continueWithout();
      await changeEverything(app);
      app.commands.start();
      await app.lifecycle.retry();
      await settle();
      expect([app.state().faults, phone.disk.get(nameOf(key)), backups()]).toEqual([
        { [key]: fault },
        text,
        [],
      ]);
      expect([app.timer().phase, pendingTimes().length]).toEqual(["focus", 2]);
    },
  );
});

test("one bad setting leaves the others as they were", async () => {
  damage("settings", (text) => text.replace('"low"', '"loud"'));
  expect((await launch()).data().settings).toMatchObject({ dailyGoal: 3, chimeTone: "mid" });
});

test("a second repair does not overwrite the first backup", async () => {
  damage("projects", () => "first");
  await launch();
  damage("projects", () => "second");
  await launch();
  expect(backups()).toEqual(["first", "second"]);
});

describe("continuing without a key that then reads", () => {
  async function continueWithout(key) {
    phone.unreadable.set(nameOf(key), 1);
    const app = await launch();
    await app.lifecycle.continueWithout();
    await settle();
    return app;
  }

  test("keeps the stored settings and the one that was changed", async () => {
    seed(DATA);
    const app = await continueWithout("settings");
    app.commands.changeSettings({ keepAwake: false });
    await app.lifecycle.retry();
    expect(onDisk("settings")).toEqual({ ...DATA.settings, keepAwake: false });
  });

  test("keeps the stored block running, and its alerts throughout", async () => {
    await startBlock();
    const app = await continueWithout("timer");
    app.commands.chooseDiscipline("Art");
    await settle();
    expect(pendingTimes()).toHaveLength(2);
    await app.lifecycle.retry();
    expect(onDisk("timer").block.discipline).toBe("Debug");
  });

  test("records the stored block if another has started since", async () => {
    await startBlock();
    await wait(10 * MINUTE);
    const app = await continueWithout("timer");
    app.commands.chooseDiscipline("Art");
    app.commands.start();
    await app.lifecycle.retry();
    expect(blocksOnDisk()).toMatchObject([{ discipline: "Debug", focusSecs: 600 }]);
    expect(onDisk("timer").block.discipline).toBe("Art");
  });
});

test("the catch-up waits for the running block's task", async () => {
  const [task] = DATA.tasks["2026-12"];
  seed({ ...DATA, blocks: {}, settings: { ...DATA.settings, autoStart: true } });
  const { commands } = await launch();
  commands.chooseTask(task.id);
  commands.start();
  await settle();
  await kill();
  await wait(5 * HOUR);
  phone.unreadable.set(nameOf("tasks:2026-12"), 1);
  const app = await launch();
  await app.lifecycle.retry();
  expect(app.blocks().map((block) => block.taskId)).toEqual([task.id, task.id]);
});

test("an unreadable timer leaves its pending alerts alone", async () => {
  await startBlock();
  phone.unreadable.set(nameOf("timer"), 1);
  await launch();
  expect(pendingTimes()).toHaveLength(2);
});

test("a block that ends while its month is unreadable joins that month after Retry", async () => {
  seed(DATA);
  await startBlock();
  await kill();
  await waitUntil(at("09:26"));
  phone.unreadable.set(nameOf("blocks:2027-01"), 1);
  const app = await launch();
  expect(onDisk("timer").phase).toBe("focus");
  await app.lifecycle.retry();
  await settle();
  expect(onDisk("blocks:2027-01").map((block) => block.time)).toEqual(["06:00", "07:00", "09:00"]);
  expect([onDisk("timer").phase, app.state().toasts]).toEqual(["break", []]);
});

test("a task added before its month has loaded joins that month", async () => {
  seed({ tasks: byMonth([openTask(at("06:00"))]) });
  const app = await launch({ withHistory: false });
  app.commands.saveTask(null, {
    title: "New",
    projectId: null,
    discipline: "Art",
    estimateBlocks: 1,
    status: "open",
  });
  await settle();
  expect(onDisk("tasks:2027-01").map((task) => task.title)).toEqual([
    "Fix the Steam Deck build",
    "New",
  ]);
});

describe("a full disk", () => {
  test.each([
    ["the next change", (app) => app.commands.chooseDiscipline("Art")],
    ["leaving the app", () => setAppState("background")],
  ])("shows the toast, and everything is saved on %s once there is room", async (_, trigger) => {
    const app = await startBlock();
    phone.isDiskFull = true;
    await wait(26 * MINUTE);
    app.commands.saveNote(app.blocks()[0].id, "Kept");
    app.commands.changeSettings({ dailyGoal: 4 });
    await settle();
    expect(app.state().toasts).toEqual(["storageFull"]);
    phone.isDiskFull = false;
    await trigger(app);
    await settle();
    expect(app.state().toasts).toEqual([]);
    expect([blocksOnDisk()[0].note, onDisk("settings").dailyGoal, onDisk("timer").phase]).toEqual([
      "Kept",
      4,
      "break",
    ]);
  });

  test("the timer is not saved ahead of a block that could not be", async () => {
    await startBlock();
    phone.failsToWrite = (name) => name.includes("blocks");
    await wait(31 * MINUTE);
    phone.failsToWrite = () => false;
    expect((await launch()).blocks()).toMatchObject([{ completed: true }]);
  });
});

test("a month that is full refuses more, ends its running block, and can be trimmed", async () => {
  const note = "💾".repeat(140);
  const size = Buffer.byteLength(JSON.stringify(finishedBlock(0, { note }))) + 1;
  const blocks = Array.from({ length: Math.floor(989_999 / size) }, (_, n) =>
    finishedBlock(at("01:00") + n, { note }),
  );
  seed({ blocks: byMonth(blocks) });
  const app = await startBlock({ autoStart: true });
  for (let round = 0; round < 4; round++) {
    await setAppState("background");
    await wait(2 * HOUR);
    await setAppState("active");
    app.commands.start();
  }
  await settle();
  expect([app.timer().phase, app.state().toasts]).toEqual(["breakDone", ["full"]]);
  expect(app.commands.saveNote(app.blocks().at(-1).id, note)).toBe("full");
  expect(Buffer.byteLength(phone.disk.get(nameOf("blocks:2027-01")))).toBeLessThan(1_000_000);
  blocks.slice(0, 5).forEach(({ id }) => app.commands.deleteBlock(id));
  const { id } = app.blocks().at(-1);
  expect(app.commands.saveNote(id, note)).toEqual({ id });
});

test(`30,000 blocks save and load within ${Platform.OS}'s limits; launch and a save touch one month`, async () => {
  const data = history(30_000, TODAY);
  const keys = ["blocks", "tasks"].flatMap((name) =>
    Object.keys(data[name]).map((month) => `${name}:${month}`),
  );
  await createPersistence(device.storage).write(data);

  const app = await launch({ withHistory: false });
  expect([app.state().status, Object.keys(app.data().blocks)]).toEqual(["ready", ["2027-01"]]);
  await app.lifecycle.loadHistory();
  const parsed = Object.values(data.blocks)
    .flat()
    .map((block) => v.parse(blockSchema, block));
  expect(JSON.stringify(app.blocks())).toBe(JSON.stringify(parsed));

  phone.writes = [];
  app.commands.saveNote(app.blocks()[0].id, "Ten years ago");
  await settle();
  expect(phone.writes).toEqual([nameOf(keys[0])]);
});

test("a record that lacks a newer field gets its default, and is not damage", async () => {
  const { shipped: _shipped, canUndoShipping: _canUndo, ...older } = projectDue(TODAY);
  seed({ projects: [older], settings: { dailyGoal: 3 } });
  const app = await launch();
  expect([app.state().repaired, app.data().projects, app.data().settings]).toEqual([
    [],
    [projectDue(TODAY)],
    { ...EMPTY_DATA.settings, dailyGoal: 3 },
  ]);
});

test("blocks that 1.0.0 filed by their UTC month move with work that grows linearly", async () => {
  async function idsRead(count) {
    const { blocks } = history(count, TODAY);
    let reads = 0;
    const counted = (block) =>
      Object.defineProperty({ ...block }, "id", { get: () => (reads++, block.id) });
    const lists = Object.values(blocks).map((month) => month.map(counted));
    const months = Object.keys(blocks);
    const filed = (listOf) => ({
      ...EMPTY_DATA,
      blocks: Object.fromEntries(months.map((month, n) => [month, listOf(n)])),
    });
    const onDisk = filed((n) => [
      ...lists[n].slice(n > 0 ? 1 : 0),
      ...(lists[n + 1]?.slice(0, 1) ?? []),
    ]);
    const data = filed((n) => lists[n]);
    const writes = writeOrder(changedKeys(onDisk, data), onDisk, data);
    expect(writes).toHaveLength(2 * months.length - 1);
    return reads;
  }
  expect(await idsRead(10_000)).toBeLessThan(11 * (await idsRead(1000)));
});

describe.each([
  ["Retry", async (app) => (await app.lifecycle.retry(), app)],
  ["the next launch", () => launch()],
])("a timer that was unreadable until %s", (_, readAgain) => {
  test.each(["09:20", "09:50"])(
    "ends where the block that replaced it began, at %s",
    async (time) => {
      await startBlock({ cadence: "milestone" });
      await kill();
      await waitUntil(at("09:10"));
      phone.unreadable.set(nameOf("timer"), 1);
      const without = await launch();
      await without.lifecycle.continueWithout();
      without.commands.chooseDiscipline("Art");
      without.commands.start();
      await waitUntil(at(time));
      const app = await readAgain(without);
      await waitUntil(at("11:00"));
      const minutesOn = (discipline) =>
        app
          .blocks()
          .flatMap((block) => (block.discipline === discipline ? block.focusSecs / 60 : []));
      expect([minutesOn("Debug"), app.data().settings.timerReplacedAt]).toEqual([[10], null]);
      if (time === "09:50") expect(minutesOn("Art")).toEqual([25]);
    },
  );
});

describe("Delete all data", () => {
  test("mid-block, it leaves no key, alert or block, and keeps other apps' keys", async () => {
    damage("projects", () => "damaged");
    phone.disk.set("another-app", "kept");
    const app = await startBlock();
    await app.permission.sendTestAlert();
    app.commands.changeSettings({ dailyGoal: 9 });
    await app.lifecycle.eraseAll();
    await wait(HOUR);
    expect([[...phone.disk.keys()], phone.rung, phone.awakeTags.size]).toEqual([
      ["another-app"],
      [],
      0,
    ]);
    expect(app.data()).toEqual(EMPTY_DATA);
  });

  test("while the history loads, nothing comes back", async () => {
    seed(history(1000, TODAY));
    const app = await launch({ withHistory: false });
    await Promise.all([app.lifecycle.loadHistory(), app.lifecycle.eraseAll()]);
    expect([app.data(), phone.disk.size]).toEqual([EMPTY_DATA, 0]);
  });

  test("if it fails, the app says so and shows what is left", async () => {
    seed(DATA);
    const app = await launch();
    jest.spyOn(device.storage, "multiRemove").mockRejectedValueOnce(new Error("I/O error"));
    await app.lifecycle.eraseAll();
    expect([app.state().toasts, app.data().projects]).toEqual([["eraseFailed"], DATA.projects]);
    expect([app.data(), selectHistory(app.state()).blocks]).toEqual([DATA, DATA.blocks]);
  });
});
