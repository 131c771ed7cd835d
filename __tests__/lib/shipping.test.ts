import { A, C, crunch, inDays, PROJECT, worked } from "../support/crunch";
import { byMonth, dataOf } from "../support/factories";
import { at, TODAY } from "../support/time";

import { toIso } from "@/lib/calendar";
import { saveProject } from "@/lib/edits/projects";
import { ship, undoShipping } from "@/lib/edits/shipping";
import { setPutOff, setTaskStatus } from "@/lib/edits/tasks";
import { planOf } from "@/lib/plan/plan";
import { shippedText } from "@/lib/plan/wording";

const shipAt = (data, now = at("09:00")) => ship(data, PROJECT.id, now);
const lastShipped = (data) => data.projects[0].shipped.at(-1);
const withDate = (data, milestoneDate) =>
  saveProject(
    data,
    PROJECT.id,
    { name: "Moth", milestoneName: null, milestoneDate, active: true },
    0,
  ).data;
const putOffIn = (data) => planOf(data, data.projects[0], at("09:00")).putOff.length;

test("shipping keeps the milestone, with a recap of the project's own work", () => {
  const stopped = worked(C, 0, 10, { time: "08:00", completed: false });
  const data = shipAt(crunch({ blocks: [stopped, worked(null, 5, 60), worked(A, -1, 60)] }));
  expect(data.projects[0]).toMatchObject({ milestoneName: null, milestoneDate: null });
  expect(lastShipped(data)).toEqual({
    name: "Vertical Slice",
    dueOn: inDays(3),
    shippedOn: TODAY,
    shippedAt: toIso(at("09:00")),
    recap: {
      basis: "tasks",
      minutes: 460,
      blocks: 4,
      tasksDone: 2,
      milestoneDays: 1,
      disciplines: [
        { discipline: "Art", minutes: 260 },
        { discipline: "Code", minutes: 100 },
        { discipline: "Build", minutes: 90 },
      ],
    },
  });
  expect(shipAt(data)).toBe(data);
});

test("the next recap starts where the last ended, with the block that ran through it", () => {
  const blocks = [worked(A, 0, 50, { time: "08:30" }), worked(A, -30, 25)];
  const next = withDate(shipAt(crunch({ blocks })), inDays(40));
  const finished = setTaskStatus(next, A.id, "done", at("12:00", inDays(30)));
  const { recap } = lastShipped(shipAt(finished, at("09:00", inDays(41))));
  expect(recap).toMatchObject({ minutes: 75, blocks: 2, tasksDone: 1, milestoneDays: 0 });
});

test("someone who uses no tasks gets a recap of their blocks", () => {
  const data = dataOf({ projects: [PROJECT], blocks: byMonth([worked(null, 1, 50)]) });
  expect(lastShipped(shipAt(data)).recap).toMatchObject({ basis: "noTask", minutes: 50 });
});

test("tasks put off come back, and an undo restores everything", () => {
  const before = setPutOff(crunch(), C.id, true);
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
