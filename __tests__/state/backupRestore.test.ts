import {
  backupOf,
  backupText,
  customCadence,
  edited,
  installWith,
  picking,
  portable,
  read,
  restore,
} from "../support/backups";
import {
  byMonth,
  dataOf,
  finishedBlock,
  history,
  openTask,
  projectDue,
} from "../support/factories";
import { phone } from "../support/phone";
import { blocksOnDisk, kill, launch, pendingTimes, settle, waitUntil } from "../support/process";
import { at, TODAY } from "../support/time";

import { MINUTE } from "@/lib/calendar";
import { createRestoreFlow } from "@/state/backup/restoreFlow";

afterEach(kill);

const LAST_YEAR = at("09:00", "2026-03-02");
const names = (records) => records.map(({ name }) => name);

async function startSprint(app) {
  app.commands.chooseDiscipline("Debug");
  app.commands.start();
  await settle();
}

describe("saving", () => {
  test("waits for the months that are not loaded yet", async () => {
    const app = await installWith(history(900, TODAY), { withHistory: false });
    expect(app.blocks().length).toBeLessThan(900);
    expect(JSON.parse(await backupText(app)).blocks).toHaveLength(900);
  });

  test("includes what a full storage has refused, and leaves out what is this phone's", async () => {
    const app = await installWith();
    await startSprint(app);
    phone.isDiskFull = true;
    await waitUntil(at("09:26"));
    expect(blocksOnDisk()).toEqual([]);

    const text = await backupText(app);
    expect(JSON.parse(text)).toMatchObject({
      app: "game-dev-focus-timer",
      savedAt: "2027-01-06T09:26:00.000Z",
      blocks: [{ time: "09:00", completed: true }],
      choice: { cadenceId: "sprint", discipline: "Debug" },
    });
    expect(text).not.toMatch(/phase|alertsAsked|alertsBannerDismissed|lastBackupAt/);
  });

  test("a file that lacks a month says so, and is not the last backup", async () => {
    phone.unreadable.set("focus-timer:blocks:2026-11", 99);
    const app = await installWith(history(900, TODAY));
    expect((await read(await backupText(app))).missing).toEqual(["blocks:2026-11"]);
    expect(app.data().settings.lastBackupAt).toBeNull();
  });
});

describe("restoring only adds", () => {
  test("a record that is here stays as it is, even in another month", async () => {
    const block = finishedBlock(LAST_YEAR, { note: "Old note" });
    const text = await backupOf({
      blocks: byMonth([block]),
      tasks: byMonth([openTask(LAST_YEAR)]),
    });
    const here = {
      blocks: byMonth([{ ...block, day: "2026-05-01", note: "Corrected" }]),
      tasks: byMonth([openTask(LAST_YEAR, { title: "Renamed" })]),
    };
    const app = await installWith(here);
    expect((await restore(app, text)).added).toMatchObject({ blocks: 0, tasks: 0 });
    expect(app.data()).toMatchObject(here);
    expect(phone.writes.filter((key) => /blocks|tasks/.test(key))).toEqual([]);
  });

  test("the project that is active here stays active, though the file's is newer", async () => {
    const text = await backupOf({ projects: [projectDue(TODAY, { id: "b", name: "Theirs" })] });
    const app = await installWith({ projects: [projectDue(TODAY, { id: "a", name: "Ours" })] });
    await restore(app, text);
    expect(app.data().projects).toMatchObject([
      { name: "Ours", active: true },
      { name: "Theirs", active: false },
    ]);
  });

  test("a different cadence with a name in use gets a number that fits", async () => {
    const long = "🎮".repeat(30);
    const text = await backupOf({
      cadences: [
        customCadence("c", "JAM", 50),
        customCadence("d", "Jam 2"),
        customCadence("e", long, 50),
        customCadence("f", "Sprint"),
        customCadence("g", "Jam"),
      ],
    });
    const app = await installWith({
      cadences: [customCadence("a", "Jam"), customCadence("b", long)],
    });
    await restore(app, text);
    await restore(app, text);
    expect(names(app.data().cadences)).toEqual([
      "Jam",
      long,
      "JAM 3",
      "Jam 2",
      `${"🎮".repeat(28)} 2`,
      "Sprint 2",
    ]);
  });

  test("settings go only to an app with no blocks, and never what the phone was asked", async () => {
    const text = edited(await backupOf(dataOf({}, { dailyGoal: 3 })), (json) => {
      json.settings.alertsAsked = true;
    });
    const used = await installWith({ blocks: byMonth([finishedBlock(LAST_YEAR)]) });
    expect((await restore(used, text)).tookSettings).toBe(false);
    expect(used.data().settings.dailyGoal).toBe(8);

    const unused = await installWith();
    expect((await restore(unused, text)).tookSettings).toBe(true);
    expect(unused.data().settings).toMatchObject({ dailyGoal: 3, alertsAsked: false });
  });

  test("a running block runs on, even if the file has a record of it", async () => {
    const twin = finishedBlock(at("09:00"), { completed: false, focusSecs: 60 });
    const data = history(50, TODAY);
    data.blocks["2027-01"].push(twin);
    const text = await backupOf({ ...data, timer: { ...data.timer, cadenceId: "milestone" } });
    const app = await installWith();
    await startSprint(app);
    const [timer, alerts] = [app.timer(), pendingTimes()];

    await restore(app, text);
    await settle();
    expect([app.timer(), pendingTimes()]).toEqual([timer, alerts]);
    await waitUntil(at("09:25"));
    expect(app.blocks()).toHaveLength(51);
    expect(app.blocks().at(-1)).toMatchObject({ id: twin.id, focusSecs: 1500, completed: true });
  });

  test("a month that cannot be read here is named and left alone", async () => {
    const data = history(900, TODAY);
    const text = await backupOf(data);
    const [first] = data.blocks["2026-11"];
    phone.unreadable.set("focus-timer:blocks:2026-11", 99);
    const app = await installWith({ blocks: byMonth([{ ...first, note: "Corrected" }]) });
    const flow = createRestoreFlow(app, picking(text));
    await flow.start();
    expect(flow.stage.getState().preview).toMatchObject({
      unreadHere: ["blocks:2026-11"],
      settings: "kept",
    });
    await flow.confirm();

    phone.unreadable.clear();
    phone.lostOnIos.clear();
    await app.lifecycle.retry();
    expect(app.data().blocks["2026-11"]).toEqual([{ ...first, note: "Corrected" }]);
    expect(app.data().blocks["2026-12"]).toEqual(data.blocks["2026-12"]);
  });

  test("nothing is restored while the projects here cannot be read", async () => {
    const text = await backupOf(history(20, TODAY));
    phone.disk.set("focus-timer:projects", '{"schemaVersion":99}');
    const app = await launch();
    await app.lifecycle.continueWithout();
    const flow = createRestoreFlow(app, picking(text));
    await flow.start();
    expect(flow.stage.getState()).toEqual({ name: "refused", problem: "projectsUnread" });
  });
});

describe("when it cannot finish", () => {
  /** As a browser does, this refuses a write that would pass the quota. */
  function limitStorage(quota) {
    const set = phone.disk.set.bind(phone.disk);
    phone.disk.set = (key, value) => {
      const others = [...phone.disk].filter(([other]) => other !== key);
      if (others.reduce((sum, [, text]) => sum + text.length, value.length) > quota)
        throw new Error("QuotaExceededError");
      return set(key, value);
    };
  }

  test("a small storage gets the newest months, and keeps room to work in", async () => {
    const data = history(3000, TODAY);
    const text = await backupOf(data);
    const own = finishedBlock(at("03:00", "2026-02-10"), { note: "Mine" });
    await installWith({ blocks: byMonth([own]) });
    limitStorage(600_000);
    let app = await launch();

    const result = await restore(app, text);
    expect(result).toMatchObject({ endedEarly: "storageFull", added: { tasks: 600 } });
    const fitting = portable(data).blocks.filter(({ day }) => day >= result.oldestMonth);
    expect(fitting.length).toBeGreaterThan(500);
    expect([result.added.blocks, result.leftOut.blocks]).toEqual([
      fitting.length,
      3000 - fitting.length,
    ]);
    expect(app.blocks()).toEqual([own, ...fitting]);
    expect(blocksOnDisk()).toEqual(app.blocks());
    expect(app.state()).toMatchObject({ toasts: [], historyLoaded: true });
    expect([...phone.disk.values()].join("").length).toBeLessThan(550_000);

    app = await launch();
    expect((await restore(app, text)).added.blocks).toBe(0);
    expect(blocksOnDisk()).toEqual([own, ...fitting]);
  });

  test("a failed write of the projects lets no task in without them", async () => {
    const data = history(50, TODAY);
    const text = await backupOf(data);
    const app = await installWith();
    phone.failsToWrite = (key) => key.endsWith("projects");
    expect(await restore(app, text)).toMatchObject({
      endedEarly: "saveFailed",
      leftOut: { projects: 1, tasks: 10, blocks: 50 },
    });
    expect(portable(app.data())).toMatchObject({ projects: [], tasks: [] });

    phone.failsToWrite = () => false;
    await restore(app, text);
    expect(portable(app.data())).toEqual(portable(data));
  });

  test("a block that ends during a write that fails is not taken back with it", async () => {
    const text = await backupOf({ blocks: byMonth([finishedBlock(at("09:00", "2027-01-04"))]) });
    const app = await installWith();
    await startSprint(app);
    phone.failsToWrite = (key) => {
      if (!key.includes("blocks")) return false;
      jest.setSystemTime(at("09:25"));
      app.engine.dispatch();
      return app.blocks().length > 1;
    };
    await restore(app, text);
    expect(blocksOnDisk()).toMatchObject([{ day: TODAY, completed: true }]);
  });

  test("a month that would pass 1 MB is passed over, and the others come in", async () => {
    const crowd = (from) =>
      Array.from({ length: 2000 }, (_, n) => finishedBlock(from + n * MINUTE));
    const older = finishedBlock(at("09:00", "2026-01-05"));
    const text = await backupOf({ blocks: byMonth([older, ...crowd(LAST_YEAR)]) });
    const app = await installWith({ blocks: byMonth(crowd(at("09:00", "2026-03-10"))) });
    expect(await restore(app, text)).toMatchObject({
      tooLarge: ["blocks:2026-03"],
      added: { blocks: 1 },
      leftOut: { blocks: 2000 },
    });
    expect(blocksOnDisk()).toHaveLength(2001);
  });

  test("progress only rises, and Stop ends it after the month in hand", async () => {
    const text = await backupOf(history(900, TODAY));
    const app = await installWith();
    const flow = createRestoreFlow(app, picking(text));
    const shares = [];
    flow.stage.subscribe(({ share }) => {
      if (share !== undefined) shares.push(share);
      if (share > 0.4) flow.close();
    });
    await flow.start();
    await flow.confirm();
    const { result } = flow.stage.getState();
    expect(shares).toEqual([...shares].sort());
    expect(result.endedEarly).toBe("stopped");
    expect(result.leftOut.blocks).toBeGreaterThan(0);
    expect(blocksOnDisk()).toHaveLength(900 - result.leftOut.blocks);
  });

  test("it ends where it is when another tab takes over", async () => {
    const text = await backupOf(history(900, TODAY));
    const app = await installWith();
    const onProgress = (share) => share > 0.4 && app.lifecycle.yieldToOtherTab();
    const { endedEarly, added } = await restore(app, text, { onProgress });
    expect(endedEarly).toBe("interrupted");
    expect(blocksOnDisk()).toHaveLength(added.blocks);
  });
});

test("a chosen cadence that was made again by hand stays chosen", async () => {
  const withJam = (id) => {
    const data = dataOf({ cadences: [customCadence(id, "Jam")] });
    return { ...data, timer: { ...data.timer, cadenceId: id, discipline: "Art" } };
  };
  const text = await backupOf(withJam("old"));
  const app = await installWith(withJam("new"));
  await restore(app, text);
  app.commands.start();
  expect(app.timer().block.cadenceName).toBe("Jam");
});
