import { projectDue } from "../support/factories";
import { TODAY } from "../support/time";

import { noteForm } from "@/lib/forms/block";
import { cadenceForm } from "@/lib/forms/cadence";
import { readForm } from "@/lib/forms/fields";
import { projectForm } from "@/lib/forms/project";
import { eraseForm } from "@/lib/forms/settings";
import { taskForm } from "@/lib/forms/task";
import { countdownText, durationText } from "@/lib/wording";

const cadence = (changes) =>
  readForm(cadenceForm([]), { name: "Jam", focusMin: "40", breakMin: "8", ...changes });
const project = (milestoneDate, changes = {}, { projects = [], old = undefined } = {}) =>
  readForm(projectForm(projects, TODAY, old), {
    name: "Moth",
    milestoneName: " ",
    milestoneDate,
    milestoneTime: "",
    active: true,
    ...changes,
  });

test.each([" 40 ", "040", "+40", "４０", "٤٠", "۴۰", "\u00a040\n"])("%j is 40", (focusMin) => {
  expect(cadence({ focusMin }).fields.focusMin).toBe(40);
});

test.each([
  ["2.5", "Use a whole number, with no decimals."],
  ["2,5", "Use a whole number, with no decimals."],
  ["0", "Must be from 1 to 180."],
  ["181", "Must be from 1 to 180."],
  ["-5", "Must be from 1 to 180."],
  ["", "Enter a number from 1 to 180, in digits."],
  ["1e2", "Enter a number from 1 to 180, in digits."],
  ["4 0", "Enter a number from 1 to 180, in digits."],
])("%j focus minutes names its fault", (focusMin, message) => {
  expect(cadence({ focusMin })).toEqual({ fields: null, errors: { focusMin: message } });
});

test("a break may be 0 to 60 minutes", () => {
  expect(["0", "60", "61"].map((breakMin) => cadence({ breakMin }).fields?.breakMin)).toEqual([
    0,
    60,
    undefined,
  ]);
});

test("a cadence needs a name of its own", () => {
  expect(cadence({ name: " \n" }).errors.name).toBe("This cannot be empty.");
  expect(cadence({ name: "sprint " }).errors.name).toBe("Another cadence already has this name.");
});

test("text is trimmed to one line, and limits count code points", () => {
  expect(readForm(noteForm, { note: " one\r\ntwo\u2028three\0 " }).fields.note).toBe(
    "one two three",
  );
  expect(readForm(noteForm, { note: "🎮".repeat(140) }).fields.note).toBe("🎮".repeat(140));
  expect(readForm(noteForm, { note: "🎮".repeat(142) }).errors.note).toBe(
    "2 characters too long. The limit is 140.",
  );
});

test("a milestone is optional, and its date must exist", () => {
  expect(project("").fields).toMatchObject({ milestoneName: null, milestoneDate: null });
  expect(project("2028-02-29").fields.milestoneDate).toBe("2028-02-29");
  for (const date of ["2027-02-30", "2027-02-29", "0027-01-01", "20270-01-01", "?"]) {
    expect(project(date).errors.milestoneDate).toBe("That date is incomplete or does not exist.");
  }
});

test.each([{ milestoneName: "Demo" }, { milestoneTime: "18:00" }])("%j needs a date", (typed) => {
  expect(project("", typed).errors).toEqual({
    milestoneDate: "A milestone needs a date. Pick one, or clear the milestone's name and time.",
  });
});

test("a half-typed due time is not taken for none", () => {
  expect(project("2027-02-01", { milestoneTime: "?" }).errors).toEqual({
    milestoneTime: "That time is incomplete or does not exist.",
  });
});

test("a mistyped year is named, unless it is the one already stored", () => {
  for (const year of ["1027", "2025", "2207"])
    expect(project(`${year}-02-26`).errors.milestoneDate).toBe(`Check the year: it reads ${year}.`);
  for (const date of ["2026-12-20", "2035-01-01"]) expect(project(date).errors).toEqual({});
  expect(project("1027-02-26", {}, { old: projectDue("1027-02-26") }).errors).toEqual({});
});

test("a project's name must be its own, though namesakes that exist may keep theirs", () => {
  const projects = ["Moth", "Moth", "Jam"].map((name, id) => projectDue(null, { id, name }));
  const nameError = (name, old) => project("", { name }, { projects, old }).errors.name;
  const taken = "Another project already has this name.";
  expect(nameError(" mo\u200bth")).toBe(taken);
  expect(nameError("Moth", projects[2])).toBe(taken);
  expect(nameError("Moth", projects[1])).toBeUndefined();
  expect(nameError("JAM", projects[2])).toBeUndefined();
});

test("a task reports every wrong field at once", () => {
  const typed = {
    title: "",
    projectId: null,
    discipline: null,
    estimateBlocks: "41",
    blockMin: "25",
    minutesLeft: "",
  };
  expect(readForm(taskForm, typed).errors).toEqual({
    title: "This cannot be empty.",
    discipline: "Pick a discipline.",
    estimateBlocks: "Must be from 1 to 40.",
  });
});

test("the typed confirm ignores case and surrounding spaces", () => {
  const isAccepted = (word) => readForm(eraseForm, { word }).fields !== null;
  expect(["DELETE", " delete ", "Delete", "delet", ""].map(isAccepted)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});

test("the dial never wraps into hours; totals do", () => {
  expect([0, 300, 5400, 10_800].map(countdownText)).toEqual(["0:00", "5:00", "90:00", "180:00"]);
  expect([0, 45, 75, 720].map(durationText)).toEqual(["0 min", "45 min", "1 h 15 min", "12 h"]);
});
