import * as fc from "fast-check";

import { byMonth, dataOf, finishedBlock } from "../support/factories";
import { at, setTimeZone, TODAY } from "../support/time";

import { SPRINT } from "@/lib/cadences";
import { timeOf, toIso, workdayOf } from "@/lib/calendar";
import { saveBlock, saveNote } from "@/lib/edits/blocks";
import { chooseCadence } from "@/lib/edits/choice";
import { blockForm, missedBlock } from "@/lib/forms/block";
import { readForm } from "@/lib/forms/fields";
import { blocksOn } from "@/lib/history";
import { findById } from "@/lib/months";
import { start } from "@/lib/timer/controls";
import { press } from "@/lib/timer/session";

const TYPED = {
  taskId: null,
  cadenceId: "sprint",
  discipline: "Art",
  day: TODAY,
  time: "08:00",
  minutes: "25",
  completed: true,
  note: "",
};

const logOf = (blocks, settings = {}) => dataOf({ blocks: byMonth(blocks) }, settings);
const read = (records, changes, { now = at("09:00"), old } = {}) =>
  readForm(blockForm({ records, now, old, timeText: (time) => time }), { ...TYPED, ...changes });
const errorsOf = (...args) => read(...args).errors;

function saved(records, changes, { now = at("09:00"), old } = {}) {
  const { fields, errors } = read(records, changes, { now, old });
  expect(errors).toEqual({});
  const { data, id } = saveBlock(records, old?.id ?? null, fields, now);
  return findById(data.blocks, id);
}

test.each([
  [{ time: "08:35" }, {}],
  [{ time: "08:36" }, { minutes: "With these minutes the block would end in the future." }],
  [{ time: "09:00" }, { time: "That time is still in the future." }],
  [{ day: "2027-01-07" }, { day: "That day has not come yet." }],
  [{ day: "2027-02-30" }, { day: "That date is incomplete or does not exist." }],
  [{ day: "1027-01-05" }, { day: "Check the year: it reads 1027." }],
  [{ time: "?" }, { time: "That time is incomplete or does not exist." }],
  [{ minutes: "301" }, { minutes: "Must be from 1 to 300." }],
  [{ minutes: "0" }, { minutes: "Must be from 1 to 300." }],
  [{ discipline: null }, { discipline: "Pick a discipline." }],
])("at 09:00, a block with %j gets %j", (changes, errors) => {
  expect(errorsOf(logOf([]), changes)).toEqual(errors);
});

test("a block of seconds, or one left in the future by the clock, can still be corrected", () => {
  const old = finishedBlock(at("11:00"), { focusSecs: 12 });
  expect(errorsOf(logOf([old]), { time: "11:00", minutes: "0" }, { old })).toEqual({});
});

test("a correction keeps what it does not change, in any zone", () => {
  const old = finishedBlock(at("08:00:20"), { focusSecs: 610, endedAt: toIso(at("08:30")) });
  const context = { old, now: at("12:00") };
  setTimeZone("Pacific/Auckland");
  const corrected = (changes) => saved(logOf([old]), { discipline: "Code", ...changes }, context);
  expect(corrected({ minutes: "10" })).toEqual(old);
  expect(corrected({ minutes: "40" })).toEqual({
    ...old,
    endedAt: "2027-01-06T08:40:20.000Z",
    focusSecs: 2400,
  });
  expect(corrected({ time: "07:00", minutes: "10" }).focusSecs).toBe(610);
});

test("a time is read in the zone where its block, or its day, was recorded", () => {
  setTimeZone("Europe/Berlin");
  const blocks = ["09:00", "10:00"].map((time) => finishedBlock(at(time)));
  const [soon, later, inBerlin] = [at("11:00"), at("18:00", "2027-01-08"), toIso(at("09:30"))];
  setTimeZone("America/Los_Angeles");
  const starts = [{ now: soon, old: blocks[1] }, { now: later }].map((context) =>
    saved(logOf(blocks), { time: "09:30" }, context),
  );
  expect(starts).toMatchObject(Array(2).fill({ day: TODAY, time: "09:30", startedAt: inBerlin }));
});

test("a block that is moved past a change of daylight saving keeps its time", () => {
  setTimeZone("Europe/Berlin");
  const old = finishedBlock(at("08:00"));
  expect(saved(logOf([old]), { day: "2026-07-01" }, { old }).startedAt).toBe(
    "2026-07-01T06:00:00.000Z",
  );
});

test.each([
  ["2027-01-03", "02:30", "09:00"],
  ["2027-01-05", "16:00", "02:00"],
  ["2027-01-05", "01:00", "02:00"],
])("with the day from 04:00, a block added to %s at %s counts for that day", (day, time, now) => {
  const block = saved(logOf([], { dayStartHour: 4 }), { day, time }, { now: at(now) });
  expect([workdayOf(block, { dayStartHour: 4 }), timeOf(block.startedAt)]).toEqual([day, time]);
});

test("what a switch carried past midnight stays there when its time is corrected", () => {
  const old = finishedBlock(at("00:10"), { day: "2027-01-05", firstTime: "23:30" });
  expect(saved(logOf([old]), { day: "2027-01-05", time: "00:20" }, { old })).toMatchObject({
    day: "2027-01-05",
    startedAt: toIso(at("00:20")),
  });
  expect(saved(logOf([old]), { day: "2027-01-05", time: "10:00" }, { old }).startedAt).toBe(
    toIso(at("10:00", "2027-01-05")),
  );
});

describe("no minute counts twice", () => {
  const paused = finishedBlock(at("06:00"), {
    focusSecs: 3600,
    endedAt: toIso(at("07:30")),
    pauses: [[1800, 1800]],
  });

  test.each([
    [{ time: "06:10" }, { time: "It overlaps the 06:00 block on Code. Free: 06:30–07:00." }],
    [{ time: "05:50" }, { minutes: "It overlaps the 06:00 block on Code. Free: 00:00–06:00." }],
    [{ time: "06:30", minutes: "30" }, {}],
    [{ time: "06:30", minutes: "31" }, { minutes: expect.stringContaining("07:30–09:00") }],
    [{ time: "07:29" }, { time: expect.stringContaining("07:30–09:00") }],
  ])("beside a block with a pause, %j gets %j", (changes, errors) => {
    expect(errorsOf(logOf([paused]), changes)).toEqual(errors);
  });

  test("a block whose minutes or start are changed loses its pauses", () => {
    const old = finishedBlock(at("09:00"), { endedAt: toIso(at("09:55")), pauses: [[600, 1800]] });
    const spanAfter = (changes) => {
      const { endedAt, pauses } = saved(
        logOf([old]),
        { time: "09:00", ...changes },
        { old, now: at("10:00") },
      );
      return [timeOf(endedAt), pauses];
    };
    expect([{ minutes: "50" }, { time: "09:30" }, { note: "Kept" }].map(spanAfter)).toEqual([
      ["09:50", undefined],
      ["09:55", undefined],
      ["09:55", old.pauses],
    ]);
  });

  test("the free time that is named holds the block", () => {
    const sprints = logOf(
      ["07:00", "07:30", "08:00", "08:30"].map((time) => finishedBlock(at(time))),
    );
    expect(errorsOf(sprints, { time: "07:40" }).time).toMatch(/Free: 00:00–07:00\.$/);
    expect(
      errorsOf(logOf([finishedBlock(at("04:00"))]), { time: "04:00", minutes: "290" }).time,
    ).toMatch(/no free time that holds 290 min\.$/);
  });

  test("a pause of an earlier release, whose place is unknown, is free once", () => {
    const { pauses: _pauses, ...older } = paused;
    const filler = finishedBlock(at("06:30"));
    expect([
      errorsOf(logOf([older]), { time: "07:00" }),
      errorsOf(logOf([older, filler]), { time: "07:00" }),
    ]).toEqual([{}, { time: expect.any(String) }]);
  });

  test("the running block has its minutes too", () => {
    const running = press(
      logOf([]),
      start({ cadence: SPRINT, taskId: null, discipline: "Art" }),
      at("08:40"),
    );
    expect(errorsOf(running, { time: "08:30" }).minutes).toMatch(/the 08:40 block on Art/);
  });

  test("an overlap that is stored already stops no other edit", () => {
    const [old, other] = [finishedBlock(at("08:00")), finishedBlock(at("08:10"))];
    expect(saved(logOf([old, other]), { note: "Kept" }, { old }).note).toBe("Kept");
  });

  test("whatever is added or corrected, a day never holds a minute twice", () => {
    const edits = fc.array(
      fc.tuple(fc.option(fc.nat(9), { freq: 2 }), fc.nat(1439), fc.integer({ min: 1, max: 300 })),
      { minLength: 20 },
    );
    const property = fc.property(edits, fc.constantFrom(0, 4), (steps, dayStartHour) => {
      let records = logOf([], { dayStartHour });
      const blocks = () => Object.values(records.blocks).flat();
      for (const [index, minute, minutes] of steps) {
        const [old, now] = [blocks()[index], at("09:00", "2027-01-09")];
        const typed = { time: timeOf(at("00:00") + minute * 60_000), minutes: String(minutes) };
        const { fields } = read(records, typed, { now, old });
        if (fields) records = saveBlock(records, old?.id ?? null, fields, now).data;
      }
      const taken = blocks().flatMap(({ startedAt, focusSecs }) =>
        Array.from({ length: focusSecs / 60 }, (_, n) => Date.parse(startedAt) / 60_000 + n),
      );
      expect([new Set(taken).size, blocksOn(records, TODAY).length]).toEqual([
        taken.length,
        blocks().length,
      ]);
    });
    fc.assert(property, { seed: 33, numRuns: 60 });
  });
});

describe("Add block opens on a free gap", () => {
  const PAST = "2027-01-02";
  test.each([
    [TODAY, "09:00", [], "08:35", "25"],
    [TODAY, "00:20", [], "00:00", "20"],
    [TODAY, "09:00", [["08:30", TODAY]], "08:05", "25"],
    [PAST, "09:00", [], "12:00", "25"],
    [PAST, "09:00", [["17:00", PAST]], "17:25", "25"],
  ])("on %s at %s, beside %j", (day, now, others, time, minutes) => {
    const records = logOf(others.map((start) => finishedBlock(at(...start))));
    const typed = missedBlock(records, day, at(now));
    expect(typed).toMatchObject({ day, time, minutes });
    expect(errorsOf(records, { ...typed, discipline: "Art" }, { now: at(now) })).toEqual({});
  });

  test("in the day's latest cadence or else the one that Milestone replaced", () => {
    const blocks = [
      finishedBlock(at("08:00", PAST), { cadenceId: "bug-hunt" }),
      finishedBlock(at("08:00", "2027-01-03"), { cadenceId: "deep-code", focusSecs: 3000 }),
    ];
    const cadenceOn = (day, all) =>
      missedBlock(["playtest", "milestone"].reduce(chooseCadence, logOf(all)), day, at("09:00"))
        .cadenceId;
    expect([cadenceOn(PAST, blocks), cadenceOn("2027-01-04", blocks), cadenceOn(PAST, [])]).toEqual(
      ["bug-hunt", "playtest", "playtest"],
    );
  });
});

test("a note that is saved takes the place of one in the editor's draft, also of an earlier release", () => {
  const block = finishedBlock(at("06:00"));
  const drafts = [{ id: `block:${block.id}`, fields: { note: "Old", minutes: "40" } }];
  expect(saveNote({ ...logOf([block]), drafts }, block.id, "New").drafts).toEqual([
    { id: drafts[0].id, fields: { minutes: "40" } },
  ]);
});
