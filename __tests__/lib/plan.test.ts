import { A, B, C, crunch, inDays, PROJECT, taskOf, worked } from "../support/crunch";
import { byMonth, dataOf } from "../support/factories";
import { at, setTimeZone, ZONES } from "../support/time";

import { toIso } from "@/lib/calendar";
import { chooseCadence, chooseTask } from "@/lib/edits/choice";
import { saveProject, saveWeek } from "@/lib/edits/projects";
import { deleteTask, saveTask, setPutOff, setTaskStatus } from "@/lib/edits/tasks";
import { readForm } from "@/lib/forms/fields";
import { weekForm } from "@/lib/forms/project";
import { findById } from "@/lib/months";
import { outlookOf, planOf } from "@/lib/plan/plan";
import { basisText, doneByText, outlookSentence } from "@/lib/plan/wording";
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
  const [a, b, c, d] = [
    [8, 50],
    [6, 50],
    [8, 15],
    [8, 50],
  ].map(([estimateBlocks, blockMin], n) => taskOf(n, { estimateBlocks, blockMin }));
  const saturday = () => at("09:00", "2027-02-20");

  function example(milestoneTime = null) {
    setTimeZone(zone);
    const completedAt = toIso(at("12:00", "2027-02-10"));
    const done = [4, 5, 6].map((n) => taskOf(n, { status: "done", completedAt, blockMin: 50 }));
    const spent = [...done.map((task) => [task, 300]), [a, 125], [b, 225], [b, 225]];
    const blocks = spent.map(([task, minutes], n) => worked(task, -30 - n, minutes));
    return bare([a, b, c, d, ...done], blocks, {
      milestoneDate: "2027-02-24",
      milestoneTime,
      week: [300, 90, 300, 90, 300, 300, 0],
    });
  }

  test("is 160 minutes short of 1,150 on the Saturday before a Wednesday", () => {
    const tight = plan(example(), saturday());
    expect(tight).toMatchObject({ overrun: 1.25, minutesLeft: 1150 });
    expect(tight.included.map(Object.values)).toEqual([
      [d, 500, false],
      [a, 375, false],
      [c, 150, false],
      [b, 125, true],
    ]);
    expect(tight.forecast).toEqual({
      verdict: "tight",
      time: 990,
      shortfall: 160,
      extraBlocks: 2,
      doneBy: "2027-02-26",
      toGo: 390,
      isDayDone: false,
    });
    expect([outlookSentence(tight), basisText(tight, String)]).toEqual([
      "About 2 h 40 min short. 2 more Milestone blocks cover it, or put some work off.",
      "Time counts until the end of Wed 24 Feb. Estimates count 25% more, as your finished tasks ran over.",
    ]);
  });

  test("has 738 minutes if it is due at 10:00", () => {
    const morning = plan(example("10:00"), saturday());
    expect(morning.forecast.time).toBe(738);
    expect(basisText(morning, String)).toMatch(/^Time counts until Wed 24 Feb at 10:00\./);
  });

  test("is on track with a task put off", () => {
    expect(plan(setPutOff(example(), d.id, true), saturday()).forecast).toMatchObject({
      verdict: "onTrack",
      shortfall: -340,
      doneBy: "2027-02-23",
      toGo: 300,
    });
  });
});

test("a task that is finished early makes the others no cheaper", () => {
  const tasks = [8, 30, 34].map((estimateBlocks, n) => taskOf(n, { estimateBlocks, blockMin: 25 }));
  const ticked = setTaskStatus(
    bare(tasks, [worked(tasks[0], 1, 25)]),
    tasks[0].id,
    "done",
    at("08:00"),
  );
  expect(plan(ticked).minutesLeft).toBe(26 * 60 + 40);
});

test("work left counts down to its end, and only then is a guess", () => {
  const task = taskOf(1, { estimateBlocks: 6, blockMin: 50 });
  const after = (minutes) =>
    Object.values(plan(bare([task], [worked(task, 1, minutes)])).included[0]).slice(1);
  expect([200, 250, 299, 300].map(after)).toEqual([
    [100, false],
    [50, false],
    [1, false],
    [100, true],
  ]);
});

test("hours left count down with the time after they were said, and then a third is guessed", () => {
  const said = (...blocks) => {
    const data = say(bare([A], [worked(A, 1, 200), ...blocks]), A, 120, at("10:30"));
    const [{ minutesLeft, isGuess }] = plan(data, at("20:00")).included;
    return [minutesLeft, isGuess];
  };
  expect(said()).toEqual([120, false]);
  expect(said(worked(A, 0, 50))).toEqual([100, false]);
  expect(said(worked(A, 0, 50), worked(A, 0, 200, { time: "12:00" }))).toEqual([40, true]);
  expect(plan(say(bare([A]), A, 0, at("08:00"))).minutesLeft).toBe(15);
});

test("a week is learnt from 7 days on, by weekday, over 8 weeks at most", () => {
  const week = (...blocks) => plan(bare([A], blocks)).week;
  expect(week(worked(A, 6, 100), worked(A, 0, 100), worked(null, 9, 100))).toBeNull();
  expect(week(worked(A, 8, 100), worked(A, 1, 50), worked(A, 7, 30))).toEqual([
    0, 75, 30, 0, 0, 0, 0,
  ]);
  expect(week(worked(A, 57, 100), worked(A, 2, 240))).toEqual([30, 0, 0, 0, 0, 0, 0]);
  expect([week(worked(A, 200, 100)), week(worked(A, 7, 7))]).toEqual([null, null]);
  expect(week(worked(A, 7, 98))).toEqual([0, 0, 105, 0, 0, 0, 0]);
});

test("a typed week is doubted after 7 days with under three quarters of it, and not passed on", () => {
  const week = [400, 0, 0, 0, 0, 0, 0];
  const shortWeek = (minutes, project) =>
    plan(bare([A], [worked(A, 2, minutes)], { week, ...project })).shortWeek;
  const young = { createdAt: toIso(at("09:00", inDays(-3))) };
  expect([shortWeek(299), shortWeek(300), shortWeek(10, young)]).toEqual([299, null, null]);

  const { data } = saveWeek(bare([]), PROJECT.id, week);
  const fields = { name: "Jam", milestoneName: null, milestoneDate: null, active: false };
  expect(saveProject(data, null, fields, at("09:00")).data.projects[1].week).toBeNull();
});

test("the due day counts like any other, on both sides of midnight", () => {
  const week = [120, 120, 120, 120, 120, 360, 0];
  const data = bare([A], [], { milestoneDate: "2027-01-12", week });
  expect(
    [at("23:55", "2027-01-11"), at("00:05", "2027-01-12")].map((now) => plan(data, now).forecast),
  ).toMatchObject([
    { verdict: "tooMuch", shortfall: 116 },
    { verdict: "tooMuch", shortfall: 120 },
  ]);
});

test("the last hour of a jam has an hour at most, and then there is no verdict", () => {
  const jam = (estimateBlocks, time) =>
    plan(
      bare([{ ...A, estimateBlocks }], [], {
        milestoneDate: inDays(0),
        milestoneTime: "18:00",
        week: Array(7).fill(840),
      }),
      at(time),
    );
  expect(jam(6, "17:00").forecast).toMatchObject({ verdict: "tooMuch", time: 48, toGo: 48 });
  expect(jam(2, "17:00").forecast).toMatchObject({ verdict: "tight", toGo: 60 });
  expect(outlookOf(jam(2, "18:00"))).toBe("overdue");
});

test("a deadline at 03:00 ends the evening before, whose hours are counted once", () => {
  const blocks = [worked(A, 1, 60, { time: "20:00" }), worked(A, 0, 40, { time: "00:10" })];
  const data = bare([A], blocks, {
    milestoneDate: inDays(0),
    milestoneTime: "03:00",
    week: [0, 120, 600, 0, 0, 0, 0],
  });
  expect(plan(data, at("01:00")).forecast.time).toBe(20);
});

test("no night is counted before a deadline at 09:00", () => {
  const project = { milestoneDate: inDays(1), milestoneTime: "09:00", week: Array(7).fill(600) };
  expect(plan(bare([A], [], project), at("21:00")).forecast.time).toBe((4 * 180) / 5);
});

test("too much asks for no more than the day offers", () => {
  const data = bare([{ ...A, estimateBlocks: 20 }], [], {
    milestoneDate: inDays(1),
    week: Array(7).fill(120),
  });
  expect(plan(data).forecast).toMatchObject({ verdict: "tooMuch", toGo: 120 });
});

test("the small hours of a late day belong to it, and work that fits them is done today", () => {
  const data = bare([{ ...A, estimateBlocks: 1 }], [], { week: Array(7).fill(150) });
  const { forecast } = plan(
    dataOf({ ...data, settings: { ...data.settings, dayStartHour: 4 } }),
    at("01:30", inDays(1)),
  );
  expect([forecast.time, doneByText(forecast.doneBy, inDays(0))]).toEqual([120 + 3 * 150, "Today"]);
});

test("the running block counts as far as it has come, so a day that is kept moves nothing", () => {
  const chosen = chooseTask(chooseCadence(crunch(), "milestone"), C.id);
  const running = press(chosen, start(nextBlock(chosen)), at("09:00"));
  const [before, during] = ["09:00", "10:00"].map((time) => plan(running, at(time)).forecast);
  expect(during.shortfall).toBe(before.shortfall);
  expect(during.toGo).toBe(before.toGo - 60);
  expect(plan(deleteTask(running, C.id), at("10:00")).minutesToday).toBe(60);
});

test("the week has a deleted task's hours, and none of another project, a loose task or no task", () => {
  const own = { projectId: PROJECT.id };
  const blocks = [
    worked(A, 7, 120, own),
    worked(A, 6, 45),
    worked(A, 5, 60, { projectId: "other" }),
    worked(B, 4, 60, own),
    worked(null, 3, 60, own),
  ];
  expect(plan(bare([{ ...B, projectId: null }, C], blocks)).week).toEqual([0, 0, 120, 45, 0, 0, 0]);
});

test("no more is to go than the clock has room for", () => {
  expect(plan(crunch({ dueIn: 1 }), at("23:30")).forecast.toGo).toBe(24);
});

test("there is no verdict without a week or a task, or once overdue", () => {
  const plans = [bare([A]), bare([]), setPutOff(bare([A]), A.id, true), crunch({ dueIn: -1 })].map(
    (data) => plan(data),
  );
  expect(plans.map(outlookOf)).toEqual(["noWeek", "noTasks", "allPutOff", "overdue"]);
  expect(plan(bare([A, C], [], { week: Array(7).fill(0) })).forecast).toMatchObject({
    verdict: "tooMuch",
    doneBy: null,
    toGo: 0,
  });
});

test("a tenth to spare is only just", () => {
  const sentence = (minutes) =>
    outlookSentence(plan(bare([A], [], { week: [0, 0, minutes, 0, 0, 0, 0] })));
  expect([sentence(266), sentence(267)]).toEqual([
    "The work fits, but only just.",
    "The work fits, with about 27 min to spare.",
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
    "١٫٥",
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
