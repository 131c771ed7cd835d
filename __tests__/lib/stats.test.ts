import * as fc from "fast-check";

import { byMonth, finishedBlock, openTask } from "../support/factories";
import { at, setTimeZone, TODAY, ZONES } from "../support/time";

import { mondayOf, shiftDay } from "@/lib/calendar";
import { DISCIPLINES } from "@/lib/records";
import { heatmap, shadeOf } from "@/lib/stats/heatmap";
import { multiplierOf, planFor } from "@/lib/stats/multiplier";
import { streaks } from "@/lib/stats/streak";
import { weekSplit } from "@/lib/stats/week";
import { blocksByHour } from "@/lib/stats/wheel";

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const range = (length) => [...Array(length).keys()];
const localDay = (date) => new Date(date).toLocaleDateString("sv");

const daysAgo = fc.oneof(fc.nat(8), fc.nat(35), fc.nat(140));
const histories = fc.record({
  dayOfYear: fc.nat(365),
  goal: fc.constantFrom(1, 2, 3, 8),
  blocks: fc.array(
    fc.record({
      daysAgo,
      minute: fc.nat(1439),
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

test.each(ZONES)("in %s, every figure agrees with a naive count", (zone) => {
  setTimeZone(zone);
  const property = fc.property(histories, ({ dayOfYear, goal, ...made }) => {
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
        ...(kind === 0 && { completed: false, focusSecs: secs }),
      }),
    );
    const months = byMonth(blocks);
    const dayOfBlock = new Map(blocks.map((block) => [block, localDay(block.startedAt)]));
    const on = (day) => blocks.filter((block) => dayOfBlock.get(block) === day);
    const done = (day) => on(day).filter((block) => block.completed);

    const marks = range(142)
      .map((ago) => (done(dayAgo(ago)).length >= goal ? "x" : " "))
      .join("");
    expect(streaks(months, goal, today)).toMatchObject({
      current: marks.slice(done(today).length === 0 ? 1 : 0).indexOf(" "),
      best: Math.max(...marks.split(" ").map((run) => run.length)),
    });

    const sinceMonday = (moment(0).getDay() + 6) % 7;
    expect(
      heatmap(months, goal, today).map(({ day, count, isFuture }) => [day, count, isFuture]),
    ).toEqual(
      range(126)
        .map((n) => sinceMonday + 119 - n)
        .map((ago) => [dayAgo(ago), done(dayAgo(ago)).length, ago < 0]),
    );

    const hours = range(30)
      .flatMap((ago) => done(dayAgo(ago)))
      .map((block) => new Date(block.startedAt).getHours());
    expect(blocksByHour(months, today)).toEqual(
      range(24).map((hour) => hours.filter((each) => each === hour).length),
    );

    for (const weeksBack of [0, 1, 4]) {
      const minutes = {};
      for (const block of range(7).flatMap((n) => on(dayAgo(sinceMonday + 7 * weeksBack - n)))) {
        minutes[block.discipline] =
          (minutes[block.discipline] ?? 0) + Math.floor((block.focusSecs + 30) / 60);
      }
      const split = weekSplit(months, shiftDay(mondayOf(today), -7 * weeksBack));
      expect(Object.fromEntries(split.map((share) => [share.discipline, share.minutes]))).toEqual(
        minutes,
      );
    }

    const recent = tasks.filter(
      (task) => task.completedAt && localDay(task.completedAt) >= dayAgo(89),
    );
    const actual = blocks.filter(
      (block) => block.completed && recent.some((task) => task.id === block.taskId),
    ).length;
    const tenths = Math.round(
      (10 * actual) / sum(recent.map((task) => task.estimateBlocks)) + 1e-9,
    );
    expect(multiplierOf(byMonth(tasks), months, today)).toEqual(
      recent.length < 3 ? null : expect.objectContaining({ tenths, samples: recent.length }),
    );
  });
  fc.assert(property, { seed: 18, numRuns: 40 });
});

test("the heatmap tests the goal first", () => {
  expect([0, 1, 2, 3, 5, 6, 7, 8, 30].map((count) => shadeOf(count, 8))).toEqual([
    0, 1, 1, 2, 2, 3, 3, 4, 4,
  ]);
  expect([shadeOf(2, 2), shadeOf(11, 12)]).toEqual([4, 3]);
});

test("five good days and 3 of 8 today read 0, with 6 days at stake", () => {
  const day = (ago, count) =>
    range(count).map((n) => finishedBlock(at("09:00", shiftDay(TODAY, -ago)) + n));
  const blocks = byMonth([...range(5).flatMap((n) => day(n + 1, 8)), ...day(0, 3)]);
  expect(streaks(blocks, 8, TODAY)).toEqual({
    current: 0,
    best: 5,
    atStake: { blocks: 5, days: 6 },
  });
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
  expect(multiplierOf(byMonth(tasks), byMonth(blocks), TODAY)).toEqual({
    tenths: 12,
    samples: 4,
    typicalEstimate: 4,
  });
  expect([planFor(25, { tenths: 23 }), planFor(1, { tenths: 2 })]).toEqual([58, 1]);
});
