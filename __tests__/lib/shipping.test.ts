import { A, C, crunch, inDays, PROJECT, worked } from "../support/crunch";
import { byMonth, dataOf } from "../support/factories";
import { at, TODAY } from "../support/time";

import { toIso } from "@/lib/calendar";
import { saveDraft } from "@/lib/drafts";
import { choose, chooseCadence, chooseTask } from "@/lib/edits/choice";
import { activateProject, saveProject } from "@/lib/edits/projects";
import { ship, undoShipping } from "@/lib/edits/shipping";
import { setPutOff, setTaskStatus } from "@/lib/edits/tasks";
import { planOf } from "@/lib/plan/plan";
import { shippedText } from "@/lib/plan/wording";
import { start, stop } from "@/lib/timer/controls";
import { nextBlock, press } from "@/lib/timer/session";

const shipAt = (data, now = at("09:00")) => ship(data, PROJECT.id, now);
const lastShipped = (data) => data.projects[0].shipped.at(-1);
const edit = (data, changes) =>
  saveProject(data, PROJECT.id, { ...data.projects[0], ...changes }, 0).data;
const withDate = (data, milestoneDate) => edit(data, { milestoneDate });
const putOffIn = (data) => planOf(data, data.projects[0], at("09:00")).putOff.length;

test("shipping keeps the milestone, with a recap of the project's work and that with no task", () => {
  const stopped = worked(C, 0, 10, { time: "08:00", completed: false });
  const data = shipAt(crunch({ blocks: [stopped, worked(null, 5, 60), worked(A, -1, 60)] }));
  expect(data.projects[0]).toMatchObject({ milestoneName: null, milestoneDate: null });
  expect(lastShipped(data)).toEqual({
    name: "Vertical Slice",
    dueOn: inDays(3),
    dueTime: null,
    shippedOn: TODAY,
    shippedAt: toIso(at("09:00")),
    recap: {
      basis: "both",
      minutes: 710,
      blocks: 6,
      tasksDone: 2,
      milestoneDays: 1,
      disciplines: [
        { discipline: "Build", minutes: 280 },
        { discipline: "Art", minutes: 260 },
        { discipline: "Code", minutes: 100 },
      ],
    },
  });
  expect(shipAt(data)).toBe(data);
});

test("a block is in the recap in whose time it began, however long it becomes", () => {
  const blocks = [worked(A, 0, 50, { time: "08:30" }), worked(A, -30, 25)];
  const next = withDate(shipAt(crunch({ blocks })), inDays(40));
  const finished = setTaskStatus(next, A.id, "done", at("12:00", inDays(30)));
  const { shipped } = shipAt(finished, at("09:00", inDays(41))).projects[0];
  expect(shipped.map(({ recap }) => recap)).toMatchObject([
    { minutes: 690 },
    { minutes: 25, blocks: 1, tasksDone: 1, milestoneDays: 0 },
  ]);
});

test("an earlier release's blocks with no task, or a deleted one, count for the active project alone", () => {
  const long = [1, 2, 3, 4].map((daysAgo) => worked(null, daysAgo, 90, { cadenceId: "milestone" }));
  const blocks = byMonth([...long, worked(A, 0, 0.05, { time: "08:00" }), worked(C, 5, 40)]);
  const minutes = (changes) =>
    lastShipped(
      shipAt(dataOf({ projects: [{ ...PROJECT, ...changes }], tasks: byMonth([A]), blocks })),
    ).recap.minutes;
  const createdAt = toIso(at("00:00", inDays(-4)));
  expect([minutes({}), minutes({ active: false }), minutes({ createdAt })]).toEqual([400, 0, 360]);
});

test("the running block counts as far as it has come", () => {
  const chosen = chooseTask(chooseCadence(crunch(), "milestone"), C.id);
  const running = press(chosen, start(nextBlock(chosen)), at("09:00"));
  expect(lastShipped(shipAt(running, at("10:20"))).recap).toMatchObject({
    minutes: 720,
    blocks: 5,
  });
});

test("a task stays put off when the date moves, and is back once the milestone is cleared", () => {
  const putOff = setPutOff(crunch(), C.id, true);
  const dates = [[inDays(9)], [null, inDays(9)]];
  expect(dates.map((each) => putOffIn(each.reduce(withDate, putOff)))).toEqual([1, 0]);
});

test("a new name alone is the same milestone, and a new name and date are another", () => {
  const putOff = setPutOff(crunch(), C.id, true);
  const edits = [
    { milestoneName: "Beta" },
    { milestoneName: "Beta", milestoneDate: inDays(9) },
    { milestoneName: "vertical slice", milestoneDate: inDays(9) },
  ];
  expect(edits.map((changes) => putOffIn(edit(putOff, changes)))).toEqual([1, 0, 1]);
});

test("time with no task belongs to the project that was active then", () => {
  const other = { ...PROJECT, id: "other", active: false };
  const work = (data, from, to) =>
    press(press(data, start(nextBlock(data)), at(from)), stop, at(to));
  let data = choose(dataOf({ projects: [PROJECT, other] }), {
    cadenceId: "milestone",
    discipline: "Art",
  });
  data = work(data, "09:00", "10:20");
  data = work(activateProject(data, other.id, at("11:00")), "11:00", "11:50");
  const { projects } = ship(shipAt(data, at("12:00")), other.id, at("12:00"));
  expect(projects.map(({ shipped }) => shipped[0].recap.minutes)).toEqual([80, 50]);
});

test("shipping drops the unsaved milestone from Project edit, and keeps an unsaved name", () => {
  const fields = { name: "Moth", milestoneName: "Alpha", milestoneDate: inDays(5) };
  const { drafts } = shipAt(saveDraft(crunch(), `project:${PROJECT.id}`, fields));
  expect(drafts.map((draft) => draft.fields)).toEqual([{ name: "Moth" }]);
});

test("tasks put off come back, and an undo restores everything", () => {
  const before = edit(setPutOff(crunch(), C.id, true), { milestoneTime: "18:00" });
  expect([putOffIn(before), putOffIn(withDate(shipAt(before), inDays(30)))]).toEqual([1, 0]);
  expect(undoShipping(shipAt(before), PROJECT.id)).toEqual(before);
});

test("it can be undone until another milestone is set, and only once", () => {
  const shippedAfterUndo = (data) => undoShipping(data, PROJECT.id).projects[0].shipped.length;
  const renamed = withDate(shipAt(crunch()), null);
  const next = withDate(renamed, inDays(30));
  expect([renamed, next, withDate(next, null)].map(shippedAfterUndo)).toEqual([0, 1, 1]);
  expect(shippedAfterUndo(undoShipping(shipAt(next), PROJECT.id))).toBe(1);
});

test.each([
  [3, "3 days early"],
  [0, "on the day"],
  [-1, "1 day after its date"],
])("with %i days left it shipped %s", (dueIn, words) => {
  expect(shippedText(lastShipped(shipAt(crunch({ dueIn }))))).toBe(`Wed 6 Jan 2027, ${words}`);
});
