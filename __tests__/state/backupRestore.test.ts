import {
  backupOf,
  backupText,
  customCadence,
  edited,
  installWith,
  portable,
  preview,
  read,
  restore,
} from "../support/backups";
import { A, C, crunch, inDays, PROJECT, worked } from "../support/crunch";
import {
  byMonth,
  dataOf,
  finishedBlock,
  history,
  openTask,
  projectDue,
} from "../support/factories";
import { phone } from "../support/phone";
import {
  blocksOnDisk,
  kill,
  launch,
  pendingTimes,
  setAppState,
  settle,
  waitUntil,
} from "../support/process";
import { at, TODAY } from "../support/time";

import { MINUTE, toIso } from "@/lib/calendar";
import { updateProject } from "@/lib/edits/projects";
import { ship } from "@/lib/edits/shipping";
import { setPutOff } from "@/lib/edits/tasks";
import { isPutOff } from "@/lib/milestone";
import { findById } from "@/lib/months";
import { planOf } from "@/lib/plan/plan";
import { device } from "@/platform/device";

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

describe("restoring deletes nothing, and changes nothing unasked", () => {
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
    const { tallies, hasNews } = await restore(app, text);
    expect([tallies.blocks.different, tallies.tasks.different, hasNews]).toEqual([1, 1, true]);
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

  test("a setting at its default is taken, one that was changed is kept, and the phone's own never come", async () => {
    const text = edited(
      await backupOf(dataOf({}, { dailyGoal: 3, dayStartHour: 4, chimeVolume: 1 })),
      (json) => {
        json.settings.alertsAsked = true;
      },
    );
    const app = await installWith(
      dataOf({ blocks: byMonth([finishedBlock(LAST_YEAR, { focusSecs: 3 })]) }, { chimeVolume: 0 }),
    );
    expect((await restore(app, text)).tallies.settings).toMatchObject({ fresh: 2, different: 1 });
    expect(app.data().settings).toMatchObject({
      dailyGoal: 3,
      dayStartHour: 4,
      chimeVolume: 0,
      alertsAsked: false,
    });
    await restore(app, text, "file");
    expect(app.data().settings.chimeVolume).toBe(1);
  });

  test("a project that was made again is the same one, and takes what it lacks", async () => {
    const week = [60, 0, 0, 0, 0, 0, 0];
    const shipped = ship(crunch(), PROJECT.id, at("08:00"));
    const next = updateProject(shipped, PROJECT.id, () => ({ milestoneDate: "2027-03-01", week }));
    const text = await backupOf(setPutOff(next, C.id, true));
    const again = projectDue(null, { id: "again", name: "moth LANTERN", milestoneName: null });
    const app = await installWith({ projects: [again] });
    expect((await restore(app, text)).tallies.projects).toMatchObject({ filledIn: 1, same: 0 });
    expect((await restore(app, text)).tallies.projects).toMatchObject({ filledIn: 0, same: 1 });
    expect(app.data().projects).toMatchObject([
      { id: "again", milestoneDate: "2027-03-01", week, shipped: [{ name: "Vertical Slice" }] },
    ]);
    const { included, putOff } = planOf(app.data(), app.data().projects[0], Date.now());
    expect([included.length, putOff.length]).toEqual([2, 1]);
  });

  test("a project that was made again keeps its age, and so its first recap", async () => {
    const old = projectDue(TODAY, { createdAt: toIso(LAST_YEAR) });
    const text = await backupOf({ projects: [old], blocks: byMonth([finishedBlock(LAST_YEAR)]) });
    const again = { ...old, id: "again", createdAt: toIso(at("08:00")) };
    const app = await installWith({ projects: [again] });
    await restore(app, text);
    app.commands.ship(again.id);
    expect(app.data().projects[0].shipped).toMatchObject([{ recap: { minutes: 25, blocks: 1 } }]);
  });

  test("a task that has left a restored project stays out of it", async () => {
    const app = await installWith(crunch());
    const text = await backupText(app);
    app.commands.deleteProject(PROJECT.id);
    await restore(app, text);
    app.commands.saveTask(C.id, { ...C, projectId: null });
    await restore(app, text);
    expect(findById(app.data().tasks, C.id).projectId).toBeNull();
  });

  test("a draft does not come back once its task has been saved", async () => {
    const app = await installWith({ drafts: [{ id: "task:new", fields: { title: C.title } }] });
    const text = await backupText(app);
    app.commands.saveTask(null, { ...C, projectId: null });
    app.commands.saveDraft("task:new", null);
    expect([(await restore(app, text)).hasNews, app.data().drafts]).toEqual([false, []]);
  });

  test("a deleted project comes back with its tasks, and what was put off stays off", async () => {
    const before = setPutOff(crunch(), C.id, true);
    const app = await installWith(before);
    const text = await backupText(app);
    app.commands.deleteProject(PROJECT.id);
    expect((await restore(app, text)).tallies.tasks.different).toBe(0);
    expect(portable((await launch()).data()).tasks).toEqual(portable(before).tasks);
  });

  test("a running block runs on, even if the file has a record of it", async () => {
    const duplicate = finishedBlock(at("09:00"), { completed: false, focusSecs: 60 });
    const data = history(50, TODAY);
    data.blocks["2027-01"].push(duplicate);
    const text = await backupOf({ ...data, timer: { ...data.timer, cadenceId: "milestone" } });
    const app = await installWith();
    await startSprint(app);
    const [timer, alerts] = [app.timer(), pendingTimes()];

    await restore(app, text);
    await settle();
    expect([app.timer(), pendingTimes()]).toEqual([timer, alerts]);
    await waitUntil(at("09:25"));
    expect(app.blocks()).toHaveLength(51);
    expect(app.blocks().at(-1)).toMatchObject({
      id: duplicate.id,
      focusSecs: 1500,
      completed: true,
    });
  });

  test("a month that cannot be read here is named and left alone", async () => {
    const data = history(900, TODAY);
    const text = await backupOf(data);
    const [first] = data.blocks["2026-11"];
    phone.unreadable.set("focus-timer:blocks:2026-11", 99);
    const app = await installWith({ blocks: byMonth([{ ...first, note: "Corrected" }]) });
    expect((await restore(app, text, "file")).unreadHere).toEqual(["blocks:2026-11"]);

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
    expect(await preview(app, text)).toBe("projectsUnread");
  });
});

describe.each(["mine", "file"])("whichever side wins, here %s", (side) => {
  const edit = (app, changes) =>
    app.commands.saveProject(PROJECT.id, { ...app.data().projects[0], ...changes });
  const BETA = { milestoneName: "Beta", milestoneDate: inDays(30) };
  const putOffIn = (app) =>
    portable(app.data()).tasks.filter((task) => isPutOff(task, app.data().projects[0]));

  test("a note that was written since stays, and is not asked for again", async () => {
    const block = worked(A, 0, 25, { time: "08:00", prompt: "note" });
    const app = await installWith(crunch({ blocks: [block] }));
    const text = await backupText(app);
    app.commands.saveNote(block.id, "It runs");
    const { differences } = await restore(app, text, side);
    expect(differences.blocks).toMatchObject([{ own: { note: "It runs" }, theirs: { note: "" } }]);
    expect(app.blocks().at(-1)).toMatchObject({ note: "It runs", prompt: null });
  });

  test.each([inDays(3), inDays(1)])(
    "a milestone that has shipped since, due on %s, is not due again",
    async (milestoneDate) => {
      const app = await installWith({ ...setPutOff(crunch(), C.id, true), projects: [PROJECT] });
      const text = await backupText(app);
      edit(app, { milestoneDate });
      app.commands.ship(PROJECT.id);
      edit(app, BETA);
      app.commands.saveWeek(PROJECT.id, Array(7).fill(60));
      const { projects } = app.data();
      await restore(app, text, side);
      expect([app.data().projects, putOffIn(app)]).toEqual([projects, []]);
    },
  );

  test.each([
    ["the other ships", () => {}],
    ["both ship", (app) => app.commands.ship(PROJECT.id)],
    [
      "both ship, on other dates",
      (app) => edit(app, { milestoneDate: inDays(5) }) && app.commands.ship(PROJECT.id),
    ],
  ])("when two phones share a project and %s, the recap is there once", async (_name, act) => {
    const shared = setPutOff(crunch(), C.id, true);
    const other = await installWith(shared);
    other.commands.ship(PROJECT.id);
    edit(other, BETA);
    const text = await backupText(other);
    jest.setSystemTime(at("10:00"));
    const app = await installWith(shared);
    act(app);
    await restore(app, text, side);
    expect([app.data().projects, putOffIn(app)]).toMatchObject([
      [{ ...BETA, shipped: [{ name: "Vertical Slice" }] }],
      [],
    ]);
  });

  test("a task that the other phone put off from a later milestone is not put off here", async () => {
    const later = { ...PROJECT, ...BETA, milestoneNumber: 1 };
    const text = await backupOf({
      projects: [later],
      tasks: byMonth([
        { ...C, putOffFrom: 0 },
        { ...A, putOffFrom: 1 },
      ]),
    });
    const app = await installWith({ projects: [PROJECT] });
    await restore(app, text, side);
    expect(putOffIn(app).map(({ id }) => id)).toEqual(side === "file" ? [A.id] : []);
    edit(app, { milestoneName: "Gold", milestoneDate: inDays(60) });
    expect(putOffIn(app)).toEqual([]);
  });

  test.each([
    [at("09:00", inDays(-1)), at("09:00", inDays(-1))],
    [at("23:30", "2026-12-31"), at("00:59", "2027-01-01")],
  ])(
    "no block comes that shares a minute with one that is here (%#)",
    async (theirStart, ownStart) => {
      const long = finishedBlock(theirStart, { focusSecs: 5400 });
      const adjoining = finishedBlock(ownStart + 135 * MINUTE);
      const text = await backupOf({ blocks: byMonth([long, adjoining]) });
      const own = [0, 90].map((after) =>
        finishedBlock(ownStart + after * MINUTE + 1, {
          focusSecs: 2700,
          startedAt: toIso(ownStart + after * MINUTE),
        }),
      );
      const app = await installWith({ blocks: byMonth(own) });
      const { tallies, overlapping } = await restore(app, text, side);
      expect([tallies.blocks, overlapping[side]]).toMatchObject([
        { fresh: 1, overlapping: 1 },
        [long],
      ]);
      expect(app.blocks()).toEqual([...own, adjoining]);
    },
  );

  test("no block moves back into time that another has taken since", async () => {
    const [first, second] = ["06:00", "06:30"].map((time) => finishedBlock(at(time)));
    const app = await installWith({ blocks: byMonth([first, second]) });
    const text = await backupText(app);
    for (const [id, time] of [
      [second.id, "07:00"],
      [first.id, "06:30"],
      [null, "06:00"],
    ])
      app.commands.saveBlock(id, { ...first, time, minutes: 25 });
    await restore(app, text, side);
    expect(app.blocks().map(({ time }) => time)).toEqual(["06:30", "07:00", "06:00"]);
  });

  test("a block with no task follows its project to a namesake", async () => {
    const text = await backupOf({
      projects: [PROJECT],
      blocks: byMonth([worked(null, 1, 40, { projectId: PROJECT.id })]),
    });
    const app = await installWith({ projects: [{ ...PROJECT, id: "again" }] });
    await restore(app, text, side);
    app.commands.ship("again");
    expect(app.data().projects[0].shipped[0].recap.minutes).toBe(40);
  });

  test("so does one that is here, once its project was deleted and made again", async () => {
    const app = await installWith({
      projects: [PROJECT],
      blocks: byMonth([worked(null, 1, 40, { projectId: PROJECT.id })]),
    });
    const text = await backupText(app);
    app.commands.deleteProject(PROJECT.id);
    const { id: _id, ...fields } = PROJECT;
    const { id } = app.commands.saveProject(null, fields);
    expect((await restore(app, text, side)).tallies.blocks).toMatchObject({ same: 1 });
    app.commands.ship(id);
    expect(app.data().projects[0].shipped[0].recap.minutes).toBe(40);
  });
});

test.each([
  ["with", crunch()],
  ["without", {}],
])(
  "%s records, Keep mine keeps a setting that was put back to its default",
  async (_name, data) => {
    const app = await installWith(data);
    app.commands.changeSettings({ autoStart: true });
    const text = await backupText(app);
    app.commands.changeSettings({ autoStart: false, ...(data.tasks && { lastBackupAt: null }) });
    const { differences } = await restore(app, text);
    expect([differences.settings, app.data().settings.autoStart]).toEqual([
      [{ name: "autoStart", isTaken: false }],
      false,
    ]);
  },
);

test("Keep mine brings back no milestone that was cleared, and no week that was given up", async () => {
  const app = await installWith(crunch());
  const text = await backupText(app);
  app.commands.saveProject(PROJECT.id, { ...PROJECT, milestoneName: null, milestoneDate: null });
  await restore(app, text);
  expect(app.data().projects).toMatchObject([{ milestoneDate: null, week: null }]);
});

describe("when it does not all fit", () => {
  test("a small storage gets the newest months, and keeps a month's room", async () => {
    const data = history(3000, TODAY);
    const text = await backupOf(data);
    const own = finishedBlock(at("03:00", "2026-02-10"), { note: "Mine" });
    let app = await installWith({ blocks: byMonth([own]) });
    const room = () => 600_000 - [...phone.disk].flat().join("").length;
    const limit = jest.spyOn(device, "storageRoom").mockImplementation(room);

    const { tallies, fitsFrom } = await restore(app, text);
    const fitting = portable(data).blocks.filter(({ day }) => day >= fitsFrom);
    expect(fitting.length).toBeGreaterThan(500);
    expect(tallies).toMatchObject({
      tasks: { fresh: 600 },
      blocks: { fresh: fitting.length, leftOut: 3000 - fitting.length },
    });
    expect(blocksOnDisk()).toEqual([own, ...fitting]);
    expect(app.state().toasts).toEqual(["restored"]);
    expect(room()).toBeGreaterThan(JSON.stringify(data.blocks["2026-12"]).length);

    app = await launch();
    expect(await restore(app, text)).toMatchObject({ hasNews: false, fitsFrom });
    expect(blocksOnDisk()).toEqual([own, ...fitting]);
    limit.mockRestore();
  });

  test("a month that would pass 1 MB is passed over, and the others come in", async () => {
    const crowd = (from) =>
      Array.from({ length: 2000 }, (_, n) => finishedBlock(from + n * MINUTE));
    const older = finishedBlock(at("09:00", "2026-01-05"));
    const text = await backupOf({ blocks: byMonth([older, ...crowd(LAST_YEAR)]) });
    const app = await installWith({ blocks: byMonth(crowd(at("09:00", "2026-03-10"))) });
    expect((await restore(app, text)).tallies.blocks).toMatchObject({ fresh: 1, leftOut: 2000 });
    expect(blocksOnDisk()).toHaveLength(2001);
  });
});

test("a failed write of the projects lets no task in without them, and is retried like any other", async () => {
  const data = history(50, TODAY);
  const text = await backupOf(data);
  const app = await installWith();
  phone.failsToWrite = (key) => key.endsWith("projects");
  await restore(app, text);
  expect([
    app.state().toasts,
    [...phone.disk.keys()].filter((key) => key.includes("tasks")),
  ]).toEqual([["saveFailed"], []]);

  phone.failsToWrite = () => false;
  await setAppState("background");
  expect(portable((await launch()).data())).toEqual(portable(data));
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
