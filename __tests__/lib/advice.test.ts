import { A, C, crunch, inDays, PROJECT, worked } from "../support/crunch";
import { byMonth, dataOf } from "../support/factories";
import { at } from "../support/time";

import { changeSettings } from "@/lib/data";
import { chooseCadence, chooseTask } from "@/lib/edits/choice";
import { saveProject, updateProject } from "@/lib/edits/projects";
import { ship } from "@/lib/edits/shipping";
import { setPutOff, setTaskStatus } from "@/lib/edits/tasks";
import { NO_MILESTONE } from "@/lib/milestone";
import { adviceFor, dismissAdvice } from "@/lib/plan/advice";

const advice = (data, days = 0) => adviceFor(data, at("09:00", inDays(days)));
const kind = (data, days = 0) => advice(data, days)?.kind ?? null;
const dismissed = (data) => dismissAdvice(data, advice(data), inDays(0));
const due = (dueIn, blocks = []) =>
  dataOf({
    projects: dueIn === null ? [] : [{ ...PROJECT, milestoneDate: inDays(dueIn) }],
    blocks: byMonth(blocks),
  });
const onMilestone = (data) =>
  changeSettings(chooseCadence(data, "milestone"), { milestoneGoal: 4 });

describe("the offer of Milestone", () => {
  test("stands from 3 days left to the due day, unless Milestone is chosen", () => {
    expect(
      [due(4), due(3), dismissed(due(0)), dismissed(due(-1))].map((data) => kind(data)),
    ).toEqual([null, "takeMilestone", "takeMilestone", null]);
    expect(kind(onMilestone(due(2)))).toBeNull();
  });

  test("comes in the last week if the plan is tight", () => {
    const heavy = (dueIn) =>
      crunch({ dueIn, tasks: [{ ...C, id: `${C.id}2`, estimateBlocks: 30 }] });
    expect(advice(heavy(7))).toMatchObject({ kind: "takeMilestone", forecast: { extraBlocks: 5 } });
    expect([kind(heavy(8)), kind(crunch({ dueIn: 7 }))]).toEqual([null, null]);
  });

  test("gives way to putting work off when there is too much", () => {
    const data = crunch({ dueIn: 1 });
    expect([kind(data), kind(onMilestone(data))]).toEqual(["putOff", "putOff"]);
    expect(kind(setPutOff(data, C.id, true))).toBe("takeMilestone");
  });

  test("still comes after the advice to put work off was dismissed", () => {
    const huge = [1, 2].map((n) => ({ ...C, id: C.id + n, estimateBlocks: 40 }));
    const data = crunch({ dueIn: 7, tasks: huge });
    expect([kind(data), kind(dismissed(data)), kind(dismissed(data), 5)]).toEqual([
      "putOff",
      null,
      "takeMilestone",
    ]);
  });

  test("once dismissed, returns only for another date", () => {
    const data = dismissed(due(3));
    expect(kind(data, 2)).toBeNull();
    const moved = updateProject(data, PROJECT.id, () => ({ milestoneDate: inDays(2) }));
    expect(kind(moved)).toBe("takeMilestone");
  });
});

test("with no task left, Shipped is asked from the due day on, and a dismissal holds for the day", () => {
  expect([1, 0, -30].map((dueIn) => kind(due(dueIn)) === "askShipped")).toEqual([
    false,
    true,
    true,
  ]);
  expect([0, 1].map((days) => kind(dismissed(due(-1)), days))).toEqual([null, "askShipped"]);
});

test("with work left, Shipped is asked only once the deadline has passed", () => {
  const dueAt = (milestoneTime) =>
    updateProject(crunch({ dueIn: 0 }), PROJECT.id, () => ({ milestoneTime }));
  expect([null, "09:01", "09:00"].map((time) => kind(dueAt(time)))).toEqual([
    "putOff",
    "putOff",
    "askShipped",
  ]);
});

describe("the next task", () => {
  test("comes after the offers about the deadline", () => {
    const data = setTaskStatus(chooseTask(crunch(), C.id), C.id, "done", at("08:00"));
    expect([kind(data), advice(dismissed(data))]).toEqual([
      "takeMilestone",
      { kind: "nextTask", task: A },
    ]);
  });

  test("takes the place of a chosen one that is put off, which can still be picked", () => {
    const data = setPutOff(chooseTask(crunch({ dueIn: 9 }), C.id), C.id, true);
    expect([data.timer.taskId, advice(data).task]).toEqual([null, A]);
    expect([kind(dismissed(data)), kind(chooseTask(data, C.id))]).toEqual([null, null]);
  });
});

describe("the offer to ease off", () => {
  const long = (daysAgo) => worked(null, daysAgo, 90, { cadenceId: "milestone", time: "23:30" });
  const habit = [0, 3, 6].map(long);

  test("needs 3 of the last 7 days, and no deadline that presses", () => {
    const kinds = [null, 1, 3, 4].map((dueIn) => kind(onMilestone(due(dueIn, habit))));
    expect(kinds).toEqual(["easeOff", null, null, "easeOff"]);
    expect([kind(onMilestone(due(null, habit)), 1), kind(due(null, habit))]).toEqual([null, null]);
  });

  test("waits while the plan is tight", () => {
    const withExtra = (estimateBlocks) =>
      onMilestone(
        crunch({ dueIn: 9, blocks: habit, tasks: [{ ...C, id: `${C.id}2`, estimateBlocks }] }),
      );
    expect([kind(withExtra(1)), kind(withExtra(40))]).toEqual(["easeOff", null]);
  });

  test("names the cadence that Milestone replaced, or Sprint if that is gone", () => {
    const after = (id) => advice(onMilestone(chooseCadence(due(null, habit), id))).cadence.name;
    expect([after("playtest"), after("deleted")]).toEqual(["Playtest", "Sprint"]);
  });

  test("once dismissed, holds for 7 days", () => {
    const daily = Array.from({ length: 14 }, (_, n) => long(6 - n));
    const data = dismissed(onMilestone(due(null, daily)));
    expect([0, 6, 7].map((days) => kind(data, days))).toEqual([null, null, "easeOff"]);
  });

  test("does not follow the shipping of another project than the active one", () => {
    const other = { ...PROJECT, id: "other", active: false };
    const data = onMilestone({ ...due(20), projects: [...due(20).projects, other] });
    expect(kind(ship(data, other.id, at("09:00")))).toBeNull();
  });

  test("follows a deadline that has passed or was cleared, once", () => {
    const passed = dismissed(onMilestone(due(-1)));
    expect([kind(passed), kind(dismissed(passed))]).toEqual(["afterMilestone", null]);
    const cleared = saveProject(
      onMilestone(due(2)),
      PROJECT.id,
      { ...PROJECT, ...NO_MILESTONE },
      0,
    ).data;
    expect([kind(cleared), kind(dismissed(cleared))]).toEqual(["afterMilestone", null]);
  });

  test("follows shipping, until it is answered", () => {
    const shipped = ship(onMilestone(chooseCadence(due(2), "deep-code")), PROJECT.id, at("09:00"));
    expect(advice(shipped)).toMatchObject({
      kind: "afterMilestone",
      cadence: { name: "Deep Code" },
    });
    expect(kind(dismissed(shipped))).toBeNull();
    expect(kind(onMilestone(chooseCadence(shipped, "deep-code")))).toBeNull();
  });
});

test("a lower goal is offered once, if the goal in Milestone blocks is over six hours", () => {
  const withGoal = (dailyGoal) => chooseCadence(dataOf({}, { dailyGoal }), "milestone");
  expect(advice(withGoal(5))).toEqual({ kind: "lowerGoal", goal: 5, suggested: 4 });
  expect([kind(withGoal(4)), kind(dismissed(withGoal(8)), 30)]).toEqual([null, null]);
});
