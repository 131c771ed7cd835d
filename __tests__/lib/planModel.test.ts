// The plan against a naive model that walks every block and plays the days out one by one.
import * as fc from "fast-check";

import { inDays, PROJECT, taskOf, worked } from "../support/crunch";
import { byMonth, dataOf } from "../support/factories";
import { at, TODAY } from "../support/time";

import { toIso, twoDigits } from "@/lib/calendar";
import { setPutOff } from "@/lib/edits/tasks";
import { planOf } from "@/lib/plan/plan";
import { basisText, outlookSentence } from "@/lib/plan/wording";

const OPTIONS = { seed: 20_270_106, numRuns: 400 };
const between = (min, max) => fc.integer({ min, max });

const worlds = fc
  .record({
    tasks: fc.array(
      fc.record({
        estimateBlocks: fc.oneof(between(1, 6), between(1, 40)),
        blockMin: fc.constantFrom(15, 25, 50),
        isOwn: between(0, 3).map(Boolean),
        doneAgo: fc.option(between(-2, 110), { freq: 2 }),
        isPutOff: between(0, 5).map((n) => n === 0),
      }),
      { minLength: 1, maxLength: 14, size: "max" },
    ),
    blocks: fc.array(
      fc.record({
        task: fc.nat(15),
        ago: between(-2, 120),
        minutes: between(0, 300),
        cadenceId: fc.constantFrom("sprint", "deep-code", "milestone"),
        completed: fc.boolean(),
      }),
      { maxLength: 50, size: "max" },
    ),
    age: fc.constantFrom(2, 9, 16, 121),
    dueIn: fc.oneof(between(-1, 3), between(0, 30)),
    minute: between(0, 1439),
    dueMinute: fc.option(between(0, 1439), { freq: 2 }),
    dayStartHour: fc.oneof(fc.constant(0), between(0, 6)),
    week: fc.option(
      fc.array(fc.oneof(fc.constantFrom(0, 20, 90), between(0, 960)), {
        minLength: 7,
        maxLength: 7,
      }),
      { freq: 3 },
    ),
  })
  .map(({ age, ...world }) => ({
    ...world,
    blocks: world.blocks.map((block) => ({ ...block, ago: block.ago % age })),
  }));

const clock = (minute) => `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

function dataFor({ tasks, blocks, dueIn, dueMinute, dayStartHour, week }) {
  const records = tasks.map(({ isOwn, doneAgo, isPutOff, ...estimate }, n) =>
    taskOf(n, {
      ...estimate,
      projectId: isOwn ? PROJECT.id : null,
      ...(isPutOff && { putOffFrom: 0 }),
      ...(doneAgo !== null && {
        status: "done",
        completedAt: toIso(at("12:00", inDays(-doneAgo))),
      }),
    }),
  );
  return dataOf(
    {
      projects: [
        {
          ...PROJECT,
          milestoneDate: inDays(dueIn),
          milestoneTime: dueMinute === null ? null : clock(dueMinute),
          week,
        },
      ],
      tasks: byMonth(records),
      blocks: byMonth(
        blocks.map(({ task, ago, minutes, ...changes }, n) =>
          worked(records[task], ago, minutes, { time: clock(420 + n), ...changes }),
        ),
      ),
    },
    { dayStartHour },
  );
}

const total = (items, of = ({ minutes }) => minutes) =>
  items.reduce((all, item) => all + of(item), 0);
const weekdayIn = (days) => (new Date(`${inDays(days)}T12:00`).getDay() + 6) % 7;
const range = (length) => Array.from({ length }, (_, n) => n);

function naiveWork({ tasks, blocks }, today) {
  const spentOn = (task) =>
    total(blocks.filter((block) => tasks[block.task] === task && -block.ago <= today));
  const estimate = (task) => task.estimateBlocks * task.blockMin;
  const timed = tasks.filter(
    (task) =>
      task.doneAgo !== null && range(90).includes(task.doneAgo + today) && spentOn(task) > 0,
  );
  const open = tasks.filter((task) => task.isOwn && task.doneAgo === null && !task.isPutOff);
  return total(open, (task) => {
    const scaled =
      (estimate(task) * (total(timed, spentOn) + 600)) / (total(timed, estimate) + 600);
    const whole = Math.round(Math.max(scaled, estimate(task)));
    return whole > spentOn(task) ? whole - spentOn(task) : Math.max(Math.round(whole / 3), 15);
  });
}

function naiveWeek(own, today) {
  const age = Math.min(56, Math.max(0, ...own.map(({ ago }) => ago + today)));
  if (age < 7) return null;
  const means = range(7).map((weekday) => {
    const days = range(age)
      .map((n) => today - 1 - n)
      .filter((day) => weekdayIn(day) === weekday);
    const mean = total(own.filter(({ ago }) => days.includes(-ago))) / days.length;
    return Math.min(15 * Math.round(mean / 15), 960);
  });
  return means.some(Boolean) ? means : null;
}

/** Days count from today's date, and minutes from its midnight. */
function naiveForecast(world) {
  const { tasks, blocks, dueIn, dueMinute, dayStartHour, minute } = world;
  const deadline = 1440 * dueIn + (dueMinute ?? 1440);
  const last = Math.floor((deadline - 540) / 1440);
  const workday = minute < 60 * dayStartHour ? -1 : 0;
  const today = Math.min(workday, last);
  const own = blocks.filter(({ task, minutes }) => tasks[task]?.isOwn && minutes > 0);
  const [work, week] = [naiveWork(world, workday), world.week ?? naiveWeek(own, workday)];
  if (!week || work === 0 || minute >= deadline) return null;

  const had = total(own.filter(({ ago }) => -ago >= today && -ago <= workday));
  const clockOf = (day) =>
    day === last
      ? deadline - Math.max(minute, 1440 * day + 540)
      : Math.min(1440, 1440 * (day + 1) + 60 * dayStartHour - minute);
  function offer(day, more = 0) {
    const length = week[weekdayIn(day)] + more - (day === today ? had : 0);
    return Math.max(Math.min(length, Math.floor((4 * clockOf(day)) / 5)), 0);
  }
  const longer = (day) => (day === last ? Math.min(offer(day) + 90, clockOf(day)) : offer(day, 90));
  const days = range(last - today + 1).map((n) => today + n);
  const time = total(days, offer);
  const verdict =
    (work <= time && "onTrack") || (work <= total(days, longer) ? "tight" : "tooMuch");
  let [done, left] = [today, work - offer(today)];
  while (left > 0 && done < 400) left -= offer(++done);
  const asked =
    verdict === "tight" ? Math.min(offer(today) + work - time, longer(today)) : offer(today);
  return {
    verdict,
    time,
    shortfall: work - time,
    toGo: Math.min(asked, work),
    ...(done < 400 && { doneBy: inDays(done) }),
  };
}

const planFor = (data, { minute }, day = TODAY) =>
  planOf(data, data.projects[0], at(clock(minute), day));
const holds = (...args) => fc.assert(fc.property(...args), OPTIONS);
const severity = ({ forecast }) => ["onTrack", "tight", "tooMuch"].indexOf(forecast?.verdict);

test("the plan agrees with working through the days one by one", () => {
  const verdicts = new Set();
  holds(worlds, (world) => {
    const plan = planFor(dataFor(world), world);
    const expected = naiveForecast(world);
    expect(plan.forecast).toEqual(expected && expect.objectContaining(expected));
    expect(outlookSentence(plan) + basisText(plan, String)).not.toMatch(
      /NaN|Infinity|undefined|\{\{|plan\.| 0 min/,
    );
    verdicts.add(plan.forecast?.verdict);
  });
  expect(verdicts.size).toBe(4);
});

test("a day off, or a short day that is worked in full, leaves the shortfall as it was", () => {
  const week = fc.array(fc.constantFrom(0, 0, 20, 90, 240), { minLength: 7, maxLength: 7 });
  holds(week, between(2, 30), (minutes, dueIn) => {
    const task = { estimateBlocks: 40, blockMin: 25, isOwn: true, doneAgo: null };
    const world = {
      tasks: [task],
      blocks: [],
      dueIn,
      dueMinute: null,
      dayStartHour: 0,
      week: minutes,
      minute: 480,
    };
    const day = { task: 0, ago: 0, minutes: minutes[weekdayIn(0)], cadenceId: "sprint" };
    const tomorrow = planFor(dataFor({ ...world, blocks: [day] }), world, inDays(1));
    expect(tomorrow.forecast.shortfall).toBe(planFor(dataFor(world), world).forecast.shortfall);
  });
});

test("putting a task off, or adding hours, never worsens the verdict", () => {
  holds(worlds, fc.nat(6), between(1, 200), (world, weekday, more) => {
    const data = dataFor(world);
    const before = planFor(data, world);
    for (const { task } of before.included)
      expect(severity(planFor(setPutOff(data, task.id, true), world))).toBeLessThanOrEqual(
        severity(before),
      );
    const week = before.week?.with(weekday, before.week[weekday] + more) ?? null;
    expect(severity(planFor(dataFor({ ...world, week }), world))).toBeLessThanOrEqual(
      severity(before),
    );
  });
});
