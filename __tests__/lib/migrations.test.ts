// Schema 1 is spelled out here as it was released, so that no later change can move it.
import * as fc from "fast-check";

import { EMPTY_DATA } from "@/lib/data";
import { blocksOn, totalMinutes } from "@/lib/history";
import { restoreInvariants } from "@/lib/invariants";
import { DISCIPLINES } from "@/lib/records";
import { remainingMs } from "@/lib/timer/state";
import { decode } from "@/state/storage/codec";

const record = (fields) => fc.record(fields, { noNullPrototype: true });
const integer = (min, max) => fc.integer({ min, max });
const text = (min, max) =>
  fc.string({ unit: fc.constantFrom(...'{}[]",:\\ aé🎮\u200bש'), minLength: min, maxLength: max });
const instant = fc
  .date({ min: new Date("2020-01-01"), max: new Date("2033-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());
const id = instant.map((iso) => iso.replace(/[:.]/g, ""));
const day = fc.oneof(
  instant.map((iso) => iso.slice(0, 10)),
  fc.constantFrom("1027-01-01", "2028-02-29"),
);
const discipline = fc.constantFrom(...DISCIPLINES);

const blockStart = {
  id,
  taskId: fc.option(id),
  discipline,
  cadenceId: text(1, 9),
  cadenceName: text(1, 30),
  plannedFocusMin: integer(1, 180),
  startedAt: instant,
  day,
  time: instant.map((iso) => iso.slice(11, 16)),
};

const RECORDS = {
  cadences: {
    id,
    name: text(1, 30),
    focusMin: integer(1, 180),
    breakMin: integer(0, 60),
    builtIn: fc.constant(false),
    createdAt: instant,
  },
  projects: {
    id,
    name: text(1, 40),
    milestoneName: fc.option(text(0, 40)),
    milestoneDate: fc.option(day),
    active: fc.boolean(),
    createdAt: instant,
    offerDismissedFor: fc.array(day),
  },
  tasks: {
    id,
    projectId: fc.option(id),
    title: text(1, 80),
    discipline,
    estimateBlocks: integer(1, 40),
    status: fc.constantFrom("open", "done"),
    completedAt: fc.option(instant),
    createdAt: instant,
  },
  blocks: {
    ...blockStart,
    endedAt: instant,
    focusSecs: integer(0, 10_800),
    completed: fc.boolean(),
    note: text(0, 140),
    prompt: fc.constantFrom(null, "note", "unattended"),
  },
};

const asSchema1 = (data) => JSON.stringify({ schemaVersion: 1, data });

test.each(Object.keys(RECORDS))(
  "any %s, whole or cut off, keep every complete record",
  (collection) => {
    const lists = fc.uniqueArray(record(RECORDS[collection]), {
      selector: (each) => each.id,
      maxLength: 6,
    });
    const property = fc.property(lists, fc.nat(), (records, cutAt) => {
      const whole = asSchema1(records);
      expect(decode(collection, whole)).toMatchObject({ value: records, invalidCount: 0 });

      const cut = whole.slice(0, cutAt % whole.length);
      const complete = records.filter((each) => cut.includes(JSON.stringify(each)));
      const salvaged = decode(collection, cut);
      expect(salvaged.value).toMatchObject(complete);
      expect(salvaged.invalidCount).toBeGreaterThan(0);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  },
);

test("any settings are kept, and gain the defaults", () => {
  const settings = record({
    dailyGoal: integer(1, 24),
    keepAwake: fc.boolean(),
    chimeTone: fc.constantFrom("low", "mid", "high"),
    chimeVolume: integer(0, 20).map((steps) => steps / 20),
    autoStart: fc.boolean(),
    alertsAsked: fc.boolean(),
    alertsBannerDismissed: fc.boolean(),
    easeOffDismissedOn: fc.option(day),
  });
  const property = fc.property(settings, (stored) => {
    expect(decode("settings", asSchema1(stored))).toEqual({
      value: { ...EMPTY_DATA.settings, ...stored },
      invalidCount: 0,
    });
  });
  fc.assert(property, { seed: 2 });
});

test("any timer keeps its block, its choice and its time left", () => {
  const timers = record({
    choice: record({
      cadenceId: text(1, 9),
      taskId: fc.option(id),
      discipline: fc.option(discipline),
    }),
    block: record({ ...blockStart, breakMin: integer(1, 60), unattended: fc.boolean() }),
    timed: fc.constantFrom("focus", "break"),
    state: fc.constantFrom("running", "paused", "idle", "breakDone"),
    percentLeft: integer(0, 100),
    touchedAt: instant,
  });
  const property = fc.property(
    timers,
    ({ choice, block, timed, state, percentLeft, touchedAt }) => {
      const now = Date.parse(touchedAt);
      const left = (timed === "focus" ? block.plannedFocusMin : block.breakMin) * 600 * percentLeft;
      const idle = {
        ...choice,
        phase: state,
        block: null,
        phaseStartedAt: null,
        phaseEndsAt: null,
        pausedRemainingSecs: null,
        scheduledNotificationId: null,
      };
      const active = {
        ...idle,
        block,
        phaseStartedAt: block.startedAt,
        touchedAt,
        autoStartsSinceTouch: 1,
      };
      const stored =
        {
          running: {
            ...active,
            phase: timed,
            phaseEndsAt: new Date(now + left).toISOString(),
            scheduledNotificationId: "phase-3",
          },
          paused: { ...active, pausedPhase: timed, pausedRemainingSecs: left / 1000 },
        }[state] ?? idle;

      const { value, invalidCount } = decode("timer", asSchema1(stored));
      expect([value, invalidCount]).toMatchObject([
        { ...choice, phase: stored.phase, block: stored.block },
        0,
      ]);
      if (value.block) expect(remainingMs(value, now)).toBe(left);
    },
  );
  fc.assert(property, { seed: 3, numRuns: 200 });
});

test("a block that schema 1 filed under its UTC month is found on its own day", () => {
  const [made] = fc.sample(record(RECORDS.blocks), { seed: 4, numRuns: 1 });
  const block = { ...made, id: "2027-02-01T030000000Z", day: "2027-01-31", focusSecs: 600 };
  const blocks = { "2027-02": decode("blocks", asSchema1([block])).value };
  expect(totalMinutes(blocksOn(restoreInvariants({ ...EMPTY_DATA, blocks }), "2027-01-31"))).toBe(
    10,
  );
});

test("a newer version is left alone even when it is cut off", () => {
  expect(decode("blocks", '{"schemaVersion":99,"data":[{"id"')).toBe("newer");
});
