import { A, B, C, crunch, inDays, PROJECT, taskOf, worked } from "../support/crunch";
import { byMonth, dataOf } from "../support/factories";
import { at, setTimeZone, ZONES } from "../support/time";

import { toIso } from "@/lib/calendar";
import { chooseCadence, chooseTask } from "@/lib/edits/choice";
import { saveProject, saveWeek } from "@/lib/edits/projects";
import { saveTask, setPutOff } from "@/lib/edits/tasks";
import { readForm } from "@/lib/forms/fields";
import { weekForm } from "@/lib/forms/project";
import { findById } from "@/lib/months";
import { outlookOf, planOf } from "@/lib/plan/plan";
import { basisText, forecastText, outlookSentence } from "@/lib/plan/wording";
import { start } from "@/lib/timer/controls";
import { nextBlock, press } from "@/lib/timer/session";

const plan = (data, now = at("09:00")) => planOf(data, data.projects[0], now);
const bare = (tasks, blocks = [], project = {}) =>
  dataOf({
    projects: [{ ...PROJECT, ...project }],
    tasks: byMonth(tasks),
    blocks: byMonth(blocks),
  });
const say = (data, task, minutesLeft, now) =>
  saveTask(data, task.id, { ...task, minutesLeft }, now).data;

describe.each(ZONES)("in %s, a week of 5, 1.5, 5, 1.5, 5, 5 and 0 hours", (zone) => {
  const [a, b, c] = [8, 6, 6].map((estimateBlocks, n) => taskOf(n, { estimateBlocks }));
  const saturday = () => at("09:00", "2027-02-20");

  function example() {
    setTimeZone(zone);
    const completedAt = toIso(at("12:00", "2027-02-10"));
    const done = [3, 4, 5].map((n) => taskOf(n, { status: "done", completedAt }));
    const spent = [
      [done[0], 300],
      [done[1], 250],
      [done[2], 250],
      [a, 125],
      [b, 225],
      [b, 225],
    ];
    const blocks = spent.map(([task, minutes], n) =>
      worked(task, -30 - n, minutes, { cadenceId: "deep-code" }),
    );
    return bare([a, b, c, ...done], blocks, {
      milestoneDate: "2027-02-24",
      week: [300, 90, 300, 90, 300, 300, 0],
    });
  }

  test("is 185 minutes short of 875 on the Saturday before a Wednesday", () => {
    const tight = plan(example(), saturday());
    expect(tight.rate).toEqual({ minutes: 62.5, samples: 3 });
    expect(
      tight.included.map(({ task, minutesLeft, isOverrun }) => [task, minutesLeft, isOverrun]),
    ).toEqual([
      [a, 375, false],
      [c, 375, false],
      [b, 125, true],
    ]);
    expect(tight.forecast).toMatchObject({
      verdict: "tight",
      time: 690,
      shortfall: 185,
      doneBy: "2027-02-24",
    });
    expect(Math.round(tight.forecast.toGo)).toBe(380);
    expect(outlookSentence(tight)).toBe(
      "About 3 h short. 3 more Milestone blocks cover it, or put some work off.",
    );
  });

  test("is too much once a task has 4 hours left, and on track with another put off", () => {
    const said = plan(say(example(), b, 240, saturday()), saturday());
    expect(said.forecast).toMatchObject({ verdict: "tooMuch", shortfall: 300 });
    expect(outlookSentence(said)).toBe("About 5 h short. Put some work off, or move the date.");
    const trimmed = plan(setPutOff(example(), c.id, true), saturday());
    expect(trimmed.forecast).toMatchObject({ verdict: "onTrack", shortfall: -190 });
  });
});

describe("the usual block", () => {
  const rate = (data) => plan(data).rate.minutes;
  const other = taskOf(9, { projectId: null });

  test("is the project's most used cadence other than Milestone, or else any work's", () => {
    const own = [
      worked(A, 91, 300, { cadenceId: "playtest" }),
      worked(A, 40, 100, { cadenceId: "deep-code" }),
      worked(A, 2, 15, { cadenceId: "bug-hunt" }),
      worked(A, 1, 270, { cadenceId: "milestone" }),
      worked(A, -1, 200, { cadenceId: "playtest" }),
    ];
    const elsewhere = worked(other, 3, 300, { cadenceId: "asset-grind" });
    expect([
      rate(bare([A, other], [...own, elsewhere])),
      rate(bare([A, other], [elsewhere])),
    ]).toEqual([50, 45]);
    expect(basisText(plan(bare([A], own)))).toMatch(/^A first guess: 50 min a block/);
  });

  test("may be a deleted cadence, or else is the chosen one, which Milestone does not replace", () => {
    expect(rate(bare([A], [worked(A, 1, 40, { cadenceId: "deleted", plannedFocusMin: 40 })]))).toBe(
      40,
    );
    const fresh = bare([4, 3, 3].map((estimateBlocks, n) => taskOf(n, { estimateBlocks })));
    const workLeft = (...ids) => plan(ids.reduce(chooseCadence, fresh)).minutesLeft;
    expect([workLeft(), workLeft("milestone"), workLeft("asset-grind", "milestone")]).toEqual([
      250, 250, 450,
    ]);
  });
});

test("hours left count down with the time after they were said, to 10 minutes", () => {
  const said = (...blocks) => {
    const data = say(bare([A], [worked(A, 1, 200), ...blocks]), A, 120, at("10:30"));
    const [{ minutesLeft, isOverrun }] = plan(data, at("20:00")).included;
    return [minutesLeft, isOverrun];
  };
  expect(said()).toEqual([120, false]);
  expect(said(worked(A, 0, 50))).toEqual([100, false]);
  expect(said(worked(A, 0, 50), worked(A, 0, 200, { time: "12:00" }))).toEqual([10, true]);
});

test("a week is learnt from 7 days on, by weekday, over 8 weeks at most", () => {
  const week = (...blocks) => plan(bare([A], blocks)).week;
  expect(week(worked(A, 6, 100), worked(A, 0, 100), worked(null, 9, 100))).toBeNull();
  expect(week(worked(A, 8, 100), worked(A, 1, 50), worked(A, 7, 30))).toEqual([
    0, 75, 30, 0, 0, 0, 0,
  ]);
  expect(week(worked(A, 57, 100), worked(A, 2, 240))).toEqual([30, 0, 0, 0, 0, 0, 0]);
  expect(week(worked(A, 200, 100))).toBeNull();
});

test("a typed week is doubted after 7 days with under three quarters of it, and passed on", () => {
  const week = [400, 0, 0, 0, 0, 0, 0];
  const shortWeek = (minutes, project) =>
    plan(bare([A], [worked(A, 2, minutes)], { week, ...project })).shortWeek;
  const young = { createdAt: toIso(at("09:00", inDays(-3))) };
  expect([shortWeek(299), shortWeek(300), shortWeek(10, young)]).toEqual([299, null, null]);

  const { data } = saveWeek(bare([]), PROJECT.id, week);
  const fields = { name: "Jam", milestoneName: null, milestoneDate: null, active: false };
  expect(saveProject(data, null, fields, at("09:00")).data.projects[1].week).toEqual(week);
});

test("today offers four fifths of its clock at most, and the due day is as long as any", () => {
  expect(plan(crunch({ dueIn: 1 }), at("23:00")).forecast.time).toBe(48);
  const dueOnADayOff = bare([A], [worked(A, 0, 60, { time: "07:00" })], {
    milestoneDate: inDays(0),
    week: [300, 0, 0, 0, 0, 0, 0],
  });
  expect(plan(dueOnADayOff).forecast.time).toBe(240);
});

test("the small hours of a late day belong to it, but the due day comes by the calendar", () => {
  const late = (dueIn) =>
    plan(crunch({ dueIn, settings: { dayStartHour: 4 } }), at("03:00", inDays(1)));
  expect([late(2).forecast.time, late(1).forecast.time, outlookOf(late(0))]).toEqual([
    48 + 150,
    150,
    "overdue",
  ]);
});

test("the running block counts as far as it has come, so a day that is kept moves nothing", () => {
  const chosen = chooseTask(chooseCadence(crunch(), "milestone"), C.id);
  const running = press(chosen, start(nextBlock(chosen)), at("09:00"));
  const [before, during] = ["09:00", "10:00"].map((time) => plan(running, at(time)).forecast);
  expect(during.shortfall).toBeCloseTo(before.shortfall);
  expect(during.toGo).toBeCloseTo(before.toGo - 60);
});

test("a deleted task's hours stay in the week, unless they may be another project's", () => {
  const learnt = (data) => plan(data).learntWeek;
  const blocks = byMonth([worked(A, 7, 120), worked(B, 1, 30)]);
  const having = (...tasks) =>
    dataOf({ projects: [{ ...PROJECT, createdAt: toIso(0) }], tasks: byMonth(tasks), blocks });
  expect(learnt(having(B, C))).toEqual([0, 30, 120, 0, 0, 0, 0]);
  expect(learnt(having({ ...B, projectId: "other" }, C))).toBeNull();
});

test("no more is to go than the clock has room for", () => {
  expect(plan(crunch({ dueIn: 1 }), at("23:30")).forecast.toGo).toBe(24);
});

test("there is no verdict without a week or a task, or once overdue", () => {
  const plans = [bare([A]), bare([]), setPutOff(bare([A]), A.id, true), crunch({ dueIn: -1 })].map(
    (data) => plan(data),
  );
  expect(plans.map(outlookOf)).toEqual(["noWeek", "noTasks", "allPutOff", "overdue"]);
  expect(plan(bare([A], [], { week: Array(7).fill(0) })).forecast).toMatchObject({
    verdict: "tooMuch",
    doneBy: null,
    toGo: 0,
  });
});

test("a tenth to spare is only just", () => {
  const sentence = (minutes) =>
    outlookSentence(plan(bare([A], [], { week: [0, 0, minutes, 0, 0, 0, 0] })));
  expect([sentence(222), sentence(223)]).toEqual([
    "The work fits, but only just.",
    "The work fits, with about 20 min to spare.",
  ]);
});

test("figures are shown to 10 minutes, then to half an hour, and never as none", () => {
  expect([0, 1, 114, 134, 135].map(forecastText)).toEqual([
    "0 min",
    "10 min",
    "1 h 50 min",
    "2 h",
    "2 h 30 min",
  ]);
});

test("hours are read as people type them", () => {
  const read = (text) => readForm(weekForm, { 0: text });
  for (const text of [
    "1.5",
    "1,5",
    "1:30",
    " 01.50 ",
    "1h30",
    "1 h 30 min",
    "1.5 hours",
    "90 min",
    "１.５",
  ])
    expect([text, read(text).fields]).toEqual([text, { 0: 90 }]);
  expect(["", ".5", "2.", "16"].map((text) => read(text).fields[0])).toEqual([0, 30, 120, 960]);
  for (const text of ["1:5", "1:60", "1,500", "-1", "lots"])
    expect(read(text).errors[0]).toMatch(/^Enter hours/);
  expect(read("16.5").errors[0]).toBe("Must be from 0 to 16 hours.");
});

test("a task that moves to another project is no longer put off", () => {
  const putOff = setPutOff(crunch(), C.id, true);
  const saved = (projectId) =>
    findById(saveTask(putOff, C.id, { ...C, projectId }, 0).data.tasks, C.id);
  expect([saved(PROJECT.id).putOffFrom, saved(null).putOffFrom]).toEqual([0, undefined]);
});
