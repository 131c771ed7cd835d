import * as v from "valibot";

import { finishedBlock } from "../support/factories";
import { at, setTimeZone, TODAY } from "../support/time";

import { spanOf, startOfMissedBlock } from "@/lib/blockSpan";
import { BUILT_IN_CADENCES } from "@/lib/cadences";
import { toIso } from "@/lib/calendar";
import { blockForm } from "@/lib/forms/block";
import { cadenceForm } from "@/lib/forms/cadence";
import { readForm } from "@/lib/forms/fields";
import { dayStartForm } from "@/lib/forms/settings";
import { isolate } from "@/lib/text";
import { unattendedRun } from "@/lib/timer/session";
import { clockText } from "@/lib/wording";

const TYPED = {
  taskId: null,
  discipline: "Art",
  day: TODAY,
  time: "08:00",
  minutes: "25",
  completed: true,
  note: "",
};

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
  expect(readForm(blockForm(at("09:00")), { ...TYPED, ...changes }).errors).toEqual(errors);
});

test("a block of seconds, or one left in the future by the clock, can still be corrected", () => {
  const old = finishedBlock(at("11:00"), { focusSecs: 12 });
  expect(
    readForm(blockForm(at("09:00"), old), { ...TYPED, time: "11:00", minutes: "0" }).errors,
  ).toEqual({});
});

test("a correction keeps what it does not change, in any zone", () => {
  const old = finishedBlock(at("08:00:20"), { focusSecs: 610, endedAt: toIso(at("08:30")) });
  setTimeZone("Pacific/Auckland");
  expect(old).toMatchObject(spanOf({ day: TODAY, time: "08:00", minutes: 10 }, old));
  expect(spanOf({ day: TODAY, time: "08:00", minutes: 40 }, old)).toEqual({
    startedAt: old.startedAt,
    endedAt: "2027-01-06T08:40:20.000Z",
    focusSecs: 2400,
  });
  expect(spanOf({ day: TODAY, time: "07:00", minutes: 10 }, old).focusSecs).toBe(610);
});

test.each([
  [TODAY, "09:00", 0, { day: TODAY, time: "08:35" }],
  ["2027-01-02", "09:00", 0, { day: "2027-01-02", time: "08:35" }],
  [TODAY, "00:10", 0, { day: "2027-01-05", time: "23:45" }],
  ["2027-01-02", "02:00", 4, { day: "2027-01-03", time: "01:35" }],
])(
  "a block added to %s at %s, with the day from %i:00, ends then",
  (day, now, dayStartHour, start) => {
    expect(startOfMissedBlock(day, 25, at(now), { dayStartHour })).toEqual(start);
  },
);

test.each([
  ["4", 4],
  [" 04 ", 4],
  ["04:00", 4],
  ["4 AM", 4],
  ["4.00", 4],
  ["12 am", 0],
  ["٤", 4],
  ["4:30", "Use a whole hour, from 0 to 6."],
  ["7", "Must be from 0 to 6."],
  ["4 pm", "Enter a number from 0 to 6, in digits."],
])("the day's start %j reads as %j", (typed, result) => {
  const { success, output, issues } = v.safeParse(dayStartForm, typed, { abortPipeEarly: true });
  expect(success ? output : issues[0].message).toBe(result);
});

test.each([
  ["\u200b", "This cannot be empty."],
  ["\u2060 \u3164\ufe0f\u2800", "This cannot be empty."],
  ["Spr\u200bint", "Another cadence already has this name."],
  ["deep  code\u200d", "Another cadence already has this name."],
  ["👩‍💻", undefined],
])("the name %j gets %j", (name, message) => {
  expect(readForm(cadenceForm([]), { name, focusMin: "1", breakMin: "0" }).errors.name).toBe(
    message,
  );
});

test("only text that could reorder its neighbours is fenced in, and it cannot break out", () => {
  expect(["Demo", "הדגמה", "a\u2069\u202eb"].map(isolate)).toEqual([
    "Demo",
    "\u200e\u2068הדגמה\u2069",
    "\u200e\u2068a\u202eb\u2069",
  ]);
});

test("a 12-hour clock has no hour 0", () => {
  expect(["00:05", "09:25", "12:00", "23:59"].map((time) => clockText(time, false))).toEqual([
    "12:05 AM",
    "9:25 AM",
    "12:00 PM",
    "11:59 PM",
  ]);
});

test("left alone with auto-start, each cadence runs for a known time", () => {
  expect(
    BUILT_IN_CADENCES.map(unattendedRun).map(({ blocks, minutes }) => [blocks, minutes]),
  ).toEqual([
    [4, 72],
    [2, 120],
    [2, 120],
    [3, 120],
    [4, 120],
    [2, 220],
  ]);
});
