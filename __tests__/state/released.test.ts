// Each fixture is the storage of a real run of its release. Never edit one: add the next.
import { readFileSync } from "node:fs";

import schema1 from "../fixtures/schema-1.json";
import schema2 from "../fixtures/schema-2.json";
import schema3 from "../fixtures/schema-3.json";
import schema4 from "../fixtures/schema-4.json";
import { edited, installWith, portable, preview, restore } from "../support/backups";
import { phone } from "../support/phone";
import { launch, pendingAlerts, waitUntil } from "../support/process";

import { devlog } from "@/lib/devlog";
import { byId } from "@/lib/lists";
import { isPutOff } from "@/lib/milestone";
import { planOf } from "@/lib/plan/plan";
import { valueAt } from "@/state/storage/keys";

async function expectToOpenWhole(fixture, instant) {
  Object.entries(fixture).forEach(([name, text]) => phone.disk.set(name, text));
  jest.setSystemTime(Date.parse(instant));
  const app = await launch();
  expect(app.state()).toMatchObject({ status: "ready", repaired: [], toasts: [] });
  expect(app.state().faults).toEqual({});

  for (const [name, text] of Object.entries(fixture)) {
    // Opening the app is a touch and a return, and the week that new projects took is gone.
    const stored = JSON.parse(text, (field, value) =>
      ["touchedAt", "leftAt", "latestWeek"].includes(field) ? undefined : value,
    ).data;
    expect(valueAt(app.data(), name.replace("focus-timer:", ""))).toMatchObject(stored);
  }
  return app;
}

test("what schema version 1 stored opens whole, and its block runs on", async () => {
  const app = await expectToOpenWhole(schema1, "2027-02-05T09:00:00Z");
  expect(app.blocks()).toHaveLength(15);
  expect(devlog(app.data(), "2027-01-25")).toContain(
    "- 09:00 [Build] Fix the Steam Deck build (90m) — Shader cache was stale 🎮",
  );
  expect(pendingAlerts()[0]).toMatchObject({
    at: Date.parse("2027-02-05T09:30:07Z"),
    sound: "bell_low.wav",
  });
});

test("what schema version 2 stored opens whole, and its extended, split block runs on", async () => {
  const app = await expectToOpenWhole(schema2, "2027-01-06T08:00:00Z");
  await waitUntil(Date.parse("2027-01-06T09:05:00Z"));
  expect(devlog(app.data(), "2027-01-06")).toBe(`# Devlog 2027-01-06

- 09:00 [Level] Crypt, second half (40m)
- 09:40 [Audio] Boss music 🎵 (75m) — Two layers of {drums}
- 13:00 [Audio] Boss music 🎵 (20m)
- 13:20 [Debug] No task (75m)

Total: 210 min
`);
});

test("a task that schema version 2 had put off after a shipped milestone is still put off", async () => {
  const { tasks, projects } = (await expectToOpenWhole(schema2, "2027-01-06T08:00:00Z")).data();
  const task = tasks["2027-01"].find(({ putOffFrom }) => putOffFrom === 1);
  expect(isPutOff(task, byId(projects, task.projectId))).toBe(true);
});

test("what schema version 3 stored opens whole, with its week, and its switched block runs on", async () => {
  const app = await expectToOpenWhole(schema3, "2027-01-06T18:00:00Z");
  expect(pendingAlerts()[0]).toMatchObject({
    at: Date.parse("2027-01-06T18:45:00Z"),
    sound: "bell_high_long.wav",
  });
  await waitUntil(Date.parse("2027-01-06T18:46:00Z"));
  expect(devlog(app.data(), "2027-01-06")).toContain("- 09:50 [Debug] No task (55m)");
  expect(devlog(app.data(), "2026-12-31")).toContain("- 00:10 [Audio] Boss music 🎵 (50m)");
  // Four hours were left of the music, and it has had 80 and 35 minutes since.
  expect(planOf(app.data(), app.data().projects[0], Date.now())).toMatchObject({
    minutesLeft: 125,
    week: [300, 90, 300, 90, 300, 300, 0],
    putOff: [{ task: { title: "Photo mode" } }],
  });
});

test("what schema version 4 stored opens whole, with its block lengths and its due time", async () => {
  const app = await expectToOpenWhole(schema4, "2027-01-06T04:50:00Z");
  await waitUntil(Date.parse("2027-01-06T05:01:00Z"));
  const [project] = app.data().projects;
  expect(app.blocks().at(-1)).toMatchObject({ focusSecs: 1200, projectId: project.id });
  // Three blocks of 40 less those 20 minutes; five days of 4 hours less today's 40, and 48 more.
  expect(planOf(app.data(), project, Date.now())).toMatchObject({
    minutesLeft: 100,
    forecast: { time: 1208 },
  });
});

describe("a task from before block lengths were stored", () => {
  const backup = readFileSync("__tests__/fixtures/backup-schema-3.json", "utf8");
  const lengths = (app) => portable(app.data()).tasks.map(({ blockMin }) => blockMin);
  /** The fixture's only block that is not a Milestone one is a Sprint. */
  const inCadence = (text, id) => text.replace('"cadenceId":"sprint"', `"cadenceId":"${id}"`);

  function upgrade(change) {
    Object.entries(schema3).forEach(([name, text]) => phone.disk.set(name, change(text)));
    jest.setSystemTime(Date.parse("2027-01-06T18:00:00Z"));
    return launch();
  }

  test("has that of the most used cadence other than Milestone, for good", async () => {
    const jam = JSON.parse(backup).cadences[0];
    const app = await upgrade((text) => inCadence(text, jam.id));
    expect(lengths(app)).toEqual([40, 40, 40]);
    app.commands.saveCadence(jam.id, { ...jam, focusMin: 10 });
    await waitUntil(Date.now());
    expect(lengths(await launch())).toEqual([40, 40, 40]);
  });

  test("with no such block, has that of the cadence that Milestone replaced", async () => {
    const app = await upgrade((text) =>
      inCadence(text, "milestone").replace('"sprint"', '"deep-code"'),
    );
    expect(lengths(app)).toEqual([50, 50, 50]);
  });

  test("waits for a month that cannot be read", async () => {
    phone.unreadable.set("focus-timer:blocks:2026-12", 99);
    const app = await upgrade((text) =>
      text.includes('"day":"2026-12') ? text.replaceAll('"milestone"', '"playtest"') : text,
    );
    phone.unreadable.clear();
    phone.lostOnIos.clear();
    await app.lifecycle.retry();
    expect(lengths(app)).toEqual([30, 30, 30]);
  });

  test("has nothing new in its old backup, and on a new phone goes by the file's history", async () => {
    const app = await upgrade((text) => inCadence(text, "deep-code"));
    const file = inCadence(backup, "deep-code");
    const earlier = edited(file, (json) => (json.blocks = []));
    for (const text of [file, earlier]) expect((await preview(app, text)).hasNews).toBe(false);
    const other = await installWith();
    await restore(other, file);
    expect(lengths(other)).toEqual([50, 50, 50]);
  });
});
