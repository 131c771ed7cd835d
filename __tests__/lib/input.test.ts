import * as v from "valibot";

import { BUILT_IN_CADENCES } from "@/lib/cadences";
import { cadenceForm } from "@/lib/forms/cadence";
import { readForm } from "@/lib/forms/fields";
import { dayStartForm } from "@/lib/forms/settings";
import { isolate } from "@/lib/text";
import { unattendedRun } from "@/lib/timer/session";
import { clockText } from "@/lib/wording";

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
