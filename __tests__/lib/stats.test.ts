import * as fc from "fast-check";

import { byMonth, dataOf, finishedBlock, openTask } from "../support/factories";
import { at, setTimeZone, TODAY, ZONES } from "../support/time";

import { mondayOf, shiftDay } from "@/lib/calendar";
import { DISCIPLINES } from "@/lib/records";
import { heatmap, shadeOf } from "@/lib/stats/heatmap";
import { multiplierOf, planFor } from "@/lib/stats/multiplier";
import { blocksByHour, weekSplit } from "@/lib/stats/splits";
import { streaks } from "@/lib/stats/streak";

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const range = (length) => [...Array(length).keys()];
const localDay = (date) => new Date(date).toLocaleDateString("sv");

// Some are dated after today, as a clock that was set back leaves them.
const daysAgo = fc.oneof(fc.integer({ min: -2, max: 8 }), fc.nat(35), fc.nat(140));
const histories = fc.record({
  // Also just after a month's end, and after the zones' changes of clock.
  dayOfYear: fc.oneof(fc.nat(365), fc.constantFrom(31, 59, 73, 94, 248, 269, 311)),
  goal: fc.constantFrom(1, 2, 3, 8),
  milestoneGoal: fc.constantFrom(null, 1, 2),
  blocks: fc.array(
    fc.record({
      daysAgo,
      minute: fc.oneof(fc.nat(1439), fc.nat(400)),
      secs: fc.nat(1499),
      kind: fc.nat(4),
      task: fc.nat(9),
      discipline: fc.constantFrom(...DISCIPLINES),
    }),
    { maxLength: 160, size: "max" },
  ),
  tasks: fc.array(
    fc.record({
      estimate: fc.integer({ min: 1, max: 40 }),
      minute: fc.nat(1439),
      doneDaysAgo: fc.option(fc.oneof(daysAgo, fc.constantFrom(89, 90))),
    }),
    { maxLength: 8 },
  ),
});

const CASES = ZONES.flatMap((zone) => range(7).map((hour) => [zone, hour]));

test.each(CASES)(
  "in %s with the day from %i:00, every figure is the naive one",
  (zone, dayStartHour) => {
    const workday = (instant) => {
      const date = new Date(instant);
      const back = date.getHours() < dayStartHour ? 1 : 0;
      return localDay(new Date(date.getFullYear(), date.getMonth(), date.getDate() - back, 12));
    };
    setTimeZone(zone);
    const property = fc.property(histories, ({ dayOfYear, goal, milestoneGoal, ...made }) => {
      const moment = (ago, minute = 720) => new Date(2027, 0, 1 + dayOfYear - ago, 0, minute);
      const dayAgo = (ago) => localDay(moment(ago));
      const today = dayAgo(0);
      const tasks = made.tasks.map(({ estimate, minute, doneDaysAgo }, n) =>
        openTask(moment(200 + 20 * n).getTime(), {
          estimateBlocks: estimate,
          ...(doneDaysAgo !== null && {
            status: "done",
            completedAt: moment(doneDaysAgo, minute).toISOString(),
          }),
        }),
      );
      const blocks = made.blocks.map(({ daysAgo: ago, minute, secs, kind, task, discipline }, n) =>
        finishedBlock(moment(ago, minute).getTime() + n, {
          discipline,
          taskId: tasks[task]?.id ?? null,
          cadenceId: kind === 1 ? "milestone" : "sprint",
          ...(kind === 0 && { completed: false, focusSecs: secs }),
        }),
      );
      const data = dataOf(
        { blocks: byMonth(blocks), tasks: byMonth(tasks) },
        { dailyGoal: goal, milestoneGoal, dayStartHour },
      );
      const dayOfBlock = new Map(blocks.map((block) => [block, workday(block.startedAt)]));
      const on = (day) => blocks.filter((block) => dayOfBlock.get(block) === day);
      const done = (day) => on(day).filter((block) => block.completed);

      const goalOn = (day) =>
        milestoneGoal && done(day).some((block) => block.cadenceId === "milestone")
          ? Math.min(goal, milestoneGoal)
          : goal;

      const marks = range(143)
        .map((ago) => (done(dayAgo(ago)).length >= goalOn(dayAgo(ago)) ? "x" : " "))
        .join("");
      expect(streaks(data, today)).toMatchObject({
        current: marks.slice(marks[0] === "x" ? 0 : 1).indexOf(" "),
        best: Math.max(...marks.split(" ").map((run) => run.length)),
      });

      const sinceMonday = (moment(0).getDay() + 6) % 7;
      expect(
        heatmap(data, today).map(({ day, count, shade, isFuture }) => [
          day,
          count,
          shade === 4,
          isFuture,
        ]),
      ).toEqual(
        range(126)
          .map((n) => sinceMonday + 119 - n)
          .map((ago) => [
            dayAgo(ago),
            done(dayAgo(ago)).length,
            done(dayAgo(ago)).length >= goalOn(dayAgo(ago)),
            ago < 0,
          ]),
      );

      const hours = range(30)
        .flatMap((ago) => done(dayAgo(ago)))
        .map((block) => new Date(block.startedAt).getHours());
      expect(blocksByHour(data, today)).toEqual(
        range(24).map((hour) => hours.filter((each) => each === hour).length),
      );

      for (const weeksBack of [0, 1, 4]) {
        const minutes = {};
        for (const block of range(7).flatMap((n) => on(dayAgo(sinceMonday + 7 * weeksBack - n)))) {
          minutes[block.discipline] =
            (minutes[block.discipline] ?? 0) + Math.floor((block.focusSecs + 30) / 60);
        }
        const split = weekSplit(data, shiftDay(mondayOf(today), -7 * weeksBack));
        expect(Object.fromEntries(split.map((share) => [share.discipline, share.minutes]))).toEqual(
          Object.fromEntries(Object.entries(minutes).filter(([, total]) => total > 0)),
        );
      }

      const recent = tasks.filter(
        (task) =>
          task.completedAt &&
          workday(task.completedAt) >= dayAgo(89) &&
          workday(task.completedAt) <= today,
      );
      const actual = blocks.filter(
        (block) =>
          block.completed &&
          dayOfBlock.get(block) <= today &&
          recent.some((task) => task.id === block.taskId),
      ).length;
      const tenths = Math.round(
        (10 * actual) / sum(recent.map((task) => task.estimateBlocks)) + 1e-9,
      );
      expect(multiplierOf(data, today)).toEqual(
        recent.length < 3
          ? "tooFewTasks"
          : actual === 0
            ? "noBlocks"
            : tenths === 0
              ? "tooFewBlocks"
              : expect.objectContaining({ tenths, samples: recent.length }),
      );
    });
    fc.assert(property, { seed: 18 + dayStartHour, numRuns: 12 });
  },
);

test("the heatmap tests the goal first", () => {
  expect([0, 1, 2, 3, 5, 6, 7, 8, 30].map((count) => shadeOf(count, 8))).toEqual([
    0, 1, 1, 2, 2, 3, 3, 4, 4,
  ]);
  expect([shadeOf(2, 2), shadeOf(11, 12)]).toEqual([4, 3]);
});

test("five good days and 3 of 8 today read 5 through yesterday, with 6 days at stake", () => {
  const day = (ago, count) =>
    range(count).map((n) => finishedBlock(at("09:00", shiftDay(TODAY, -ago)) + n));
  const blocks = byMonth([...range(5).flatMap((n) => day(n + 1, 8)), ...day(0, 3)]);
  expect(streaks(dataOf({ blocks }), TODAY)).toEqual({
    current: 5,
    isThroughYesterday: true,
    best: 5,
    atStake: { blocks: 5, days: 6 },
  });
});

test("a day that reaches into the next month is one day of the streak", () => {
  const starts = [
    ["23:00", "2027-01-31"],
    ["01:00", "2027-02-01"],
    ["09:00", "2027-02-01"],
    ["10:00", "2027-02-01"],
  ];
  const blocks = byMonth(starts.map(([time, day]) => finishedBlock(at(time, day))));
  const best = (dayStartHour) =>
    streaks(dataOf({ blocks }, { dailyGoal: 2, dayStartHour }), "2027-02-02").best;
  expect([best(0), best(4)]).toEqual([1, 2]);
});

test("the multiplier rounds half up, and a plan is at least 1", () => {
  const tasks = [8, 2, 6, 4].map((estimateBlocks, n) =>
    openTask(n, {
      estimateBlocks,
      status: "done",
      completedAt: new Date(at("08:00")).toISOString(),
    }),
  );
  const blocks = range(23).map((n) => finishedBlock(n, { taskId: tasks[0].id }));
  expect(multiplierOf(dataOf({ tasks: byMonth(tasks), blocks: byMonth(blocks) }), TODAY)).toEqual({
    tenths: 12,
    samples: 4,
    typicalEstimate: 4,
  });
  expect([planFor(25, { tenths: 23 }), planFor(1, { tenths: 2 })]).toEqual([58, 1]);
});
