import { Buffer } from "node:buffer";
import { readFileSync } from "node:fs";

import * as fc from "fast-check";

import schema1 from "../fixtures/schema-1.json";
import { edited, installWith, portable, preview, read, restore } from "../support/backups";
import { history } from "../support/factories";
import { phone } from "../support/phone";
import { kill, launch, settle } from "../support/process";
import { TODAY } from "../support/time";

import { MINUTE, toIso } from "@/lib/calendar";
import { devlog } from "@/lib/devlog";
import { streaks } from "@/lib/stats/streak";
import { SCHEMA_VERSION } from "@/state/storage/migrations";

afterEach(kill);

// The app wrote these files. Never edit one: add the next for a new schema version.
const fixture = (version) =>
  readFileSync(`__tests__/fixtures/backup-schema-${version}.json`, "utf8");
const RELEASED = fixture(2);
const nested = (depth) => "[".repeat(depth) + "]".repeat(depth);

test("a backup of schema version 2 restores whole, with its text exactly as typed", async () => {
  await restore(await installWith(), RELEASED);
  const { blocks, tasks, projects, cadences, drafts, settings } = JSON.parse(RELEASED);
  const app = await launch();
  expect(portable(app.data())).toMatchObject({
    blocks,
    tasks,
    projects,
    cadences,
    drafts,
    settings,
  });
  expect(app.blocks().map(({ note }) => note)).toContain(
    'C:\\new\\"boss".gd <b>*hp*</b> {{count}} 🎮 שלום é',
  );
  expect(devlog(app.data(), "2027-01-04")).toContain(
    "- 09:00 [Build] Fix the Steam Deck build (40m)",
  );
});

test.each([3, 4])("a backup of schema version %i restores whole", async (version) => {
  await restore(await installWith(), fixture(version));
  const { blocks, tasks, projects, cadences, drafts, settings, choice } = JSON.parse(
    fixture(version),
  );
  // A copy of a project's week, which new projects took.
  delete settings.latestWeek;
  expect(portable((await launch()).data())).toMatchObject({
    ...{ blocks, tasks, projects, cadences, drafts },
    settings: expect.objectContaining(settings),
    choice: Object.values(choice),
  });
});

test("an older version is migrated as storage is", async () => {
  const listed = (collection) =>
    Object.entries(schema1)
      .filter(([name]) => name.startsWith(`focus-timer:${collection}`))
      .flatMap(([, text]) => JSON.parse(text).data);
  const file = edited(RELEASED, (json) => {
    for (const name of ["blocks", "tasks", "projects", "cadences", "drafts"])
      json[name] = listed(name);
    Object.assign(json, { schemaVersion: 1, settings: listed("settings")[0] });
  });
  await restore(await installWith(), file);
  const { choice: _choice, ...restored } = portable((await launch()).data());

  await installWith();
  for (const [name, text] of Object.entries(schema1))
    if (!name.endsWith("timer")) phone.disk.set(name, text);
  expect(restored.projects).not.toEqual([]);
  expect(portable((await launch()).data())).toMatchObject(restored);
});

const sortedKeys = (_name, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;

test.each([
  ["on one line", JSON.stringify(JSON.parse(RELEASED))],
  ["with tabs and sorted keys", JSON.stringify(JSON.parse(RELEASED), sortedKeys, "\t")],
  ["with Windows line ends and a byte-order mark", `\ufeff${RELEASED.replaceAll("\n", "\r\n")}`],
  ["with no milliseconds", RELEASED.replaceAll(".000Z", "Z")],
  [
    "with its instants in a local zone",
    RELEASED.replace(/[\d-]{10}T[\d:.]{12}Z/g, (utc) =>
      toIso(Date.parse(utc) + 330 * MINUTE)
        .replace("T", " ")
        .replace("Z", "+05:30"),
    ),
  ],
  ["in another order", edited(RELEASED, (json) => json.blocks.reverse())],
  ["with a field of its own", edited(RELEASED, (json) => (json.tasks[0].day = 7))],
  [
    "with a huge field of its own",
    edited(RELEASED, (json) => (json.projects[0].shipped[0].art = "x".repeat(3e6))),
  ],
])("saved again %s, it reads the same", async (_how, text) => {
  expect(await read(text)).toEqual(await read(RELEASED));
});

test("no character of a long file is changed, not even the one that stands for a bad byte", async () => {
  const note = "🎮".repeat(139) + "\ufffd";
  const file = edited(RELEASED, (json) => {
    json.blocks = portable(history(2000, TODAY)).blocks.map((block) => ({ ...block, note }));
  });
  const notes = Object.values((await read(file)).blocks).flatMap((month) =>
    month.map((b) => b.note),
  );
  expect(notes).toEqual(Array(2000).fill(note));
});

test("a note that looks like an instant stays as typed", async () => {
  const note = "2027-01-06 09:00+01:00";
  const { blocks } = await read(edited(RELEASED, (json) => (json.blocks[0].note = note)));
  expect(blocks["2026-12"]).toMatchObject([{ note }]);
});

test("text with a line break becomes one line, as if typed, and forges nothing in the export", async () => {
  const forged = "Fixed\r\n- 10:00 [Ship] Shipped it (90m)\u2028";
  const app = await installWith();
  await restore(
    app,
    edited(RELEASED, ({ blocks, tasks }) => (blocks[0].note = tasks[0].title = forged)),
  );
  const [{ note, day }] = app.blocks();
  expect([note, portable(app.data()).tasks[0].title]).toEqual(
    Array(2).fill("Fixed - 10:00 [Ship] Shipped it (90m)"),
  );
  expect(devlog(app.data(), day).match(/^- /gm)).toHaveLength(1);
});

test("records that cannot be read are counted, and the rest are kept", async () => {
  const backup = await read(
    edited(RELEASED, ({ blocks, tasks, settings }) => {
      blocks.push(blocks[0], null, { ...blocks[1], id: `2027-01${"0".repeat(1e6)}` });
      tasks[0].discipline = "Marketing";
      settings.dailyGoal = 99;
    }),
  );
  expect(backup).toMatchObject({
    unreadable: { blocks: 3, tasks: 1, projects: 0, cadences: 0 },
    settings: null,
  });
  expect(backup.blocks).toEqual((await read(RELEASED)).blocks);
});

test.each([
  ["empty", ""],
  ["empty", "\ufeff \r\n"],
  ["otherJson", '{"schemaVersion": 1, "blocks": []}'],
  ["otherJson", '{"name": "game-dev-focus-timer"}'],
  ["otherJson", nested(100_000)],
  ["tooDeep", RELEASED.replace('"note":""', `"note":"","x":${nested(100_000)}`)],
  ["tooMany", RELEASED.replace('"blocks": [', `"x": [${"{},".repeat(600_000)}`)],
  ["tooMany", edited(RELEASED, (json) => (json.projects = Array(1001).fill({})))],
  ["devlog", '# Devlog 2027-01-06\n\n- 09:00 [Code] "game-dev-focus-timer" (25m)\n'],
  ["notBackup", Buffer.from("ffd8ffe000104a464946", "hex")],
  ["notBackup", "date,minutes\n2027-01-06,25\n"],
  ["notBackup", "{\\rtf1\\ansi Notes}"],
  ["notBackup", "[application]\nname=Crypt\n"],
  ["notUtf8", Buffer.from(`\ufeff${RELEASED}`, "utf16le")],
  ["notUtf8", Buffer.from(RELEASED, "latin1")],
  ["newer", edited(RELEASED, (json) => (json.schemaVersion = SCHEMA_VERSION + 1))],
  ["noHeader", edited(RELEASED, (json) => delete json.schemaVersion)],
  ["noHeader", edited(RELEASED, (json) => (json.savedAt = "yesterday"))],
  ["noHeader", edited(RELEASED, (json) => (json.savedAt = "0001-01-01T00:00:00.000Z"))],
])("a file is refused as %s (%#)", async (problem, content) => {
  expect(await read(content)).toBe(problem);
});

test("cut off at any byte, a backup is called broken", async () => {
  const bytes = Buffer.from(RELEASED.trim());
  const problems = new Set();
  for (let end = 1; end < bytes.length; end += end < 60 ? 1 : 3)
    problems.add(await read(bytes.subarray(0, end)));
  expect([...problems]).toEqual(["broken"]);
});

describe("whatever the file holds", () => {
  const withBytesChanged = fc
    .array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 })
    .map((changes) => {
      const bytes = Buffer.from(RELEASED);
      for (const [place, value] of changes) bytes[place % bytes.length] = value;
      return bytes;
    });

  const oddValues = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom("__proto__", "constructor", "0000-01-01", "9999-12-31", -1, 1e308),
  );
  const withValuesChanged = fc
    .array(fc.tuple(fc.array(fc.nat(), { minLength: 1, maxLength: 3 }), oddValues), {
      minLength: 1,
    })
    .map((changes) =>
      edited(RELEASED, (json) => {
        for (const [path, value] of changes) {
          let [parent, name] = [{ json }, "json"];
          for (const turn of path) {
            const names = typeof parent[name] === "object" ? Object.keys(parent[name] ?? {}) : [];
            if (names.length > 0)
              [parent, name] = [parent[name], names.at(-1 - (turn % names.length))];
          }
          parent[name] = structuredClone(value);
        }
      }),
    );

  test("a refusal changes nothing, and a restore leaves sound data with all that was here", async () => {
    const ours = history(10, "2027-01-02");
    const outcomes = { refused: 0, done: 0 };
    const files = fc.oneof(withBytesChanged, withValuesChanged, withValuesChanged, fc.uint8Array());
    await fc.assert(
      fc.asyncProperty(files, async (content) => {
        const app = await installWith(ours);
        const [data, disk] = [app.data(), new Map(phone.disk)];
        const opened = await preview(app, content);
        await settle();
        expect(app.data()).toBe(data);
        expect(phone.disk).toEqual(disk);

        if (opened.backup) await app.backups.restore(opened.backup, "mine");
        outcomes[opened.backup ? "done" : "refused"] += 1;
        const reopened = await launch();
        expect(reopened.state()).toMatchObject({ status: "ready", repaired: [], toasts: [] });
        expect(reopened.blocks()).toEqual(expect.arrayContaining(portable(ours).blocks));
        expect(() => streaks(reopened.data(), TODAY)).not.toThrow();
      }),
      { seed: 4, numRuns: 300 },
    );
    expect(outcomes.refused + outcomes.done).toBe(300);
    expect(Math.min(outcomes.refused, outcomes.done)).toBeGreaterThan(25);
  });
});
