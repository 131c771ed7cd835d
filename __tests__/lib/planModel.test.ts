// The plan against a naive model that walks every block and plays the days out one by one.
import * as fc from "fast-check";

import { inDays, PROJECT, taskOf, worked } from "../support/crunch";
import { byMonth, dataOf } from "../support/factories";
import { at, TODAY } from "../support/time";

import { toIso, twoDigits } from "@/lib/calendar";
import { chooseCadence } from "@/lib/edits/choice";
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

function dataFor({ tasks, blocks, dueIn, week }) {
  const records = tasks.map(({ estimateBlocks, isOwn, doneAgo, isPutOff }, n) =>
    taskOf(n, {
      estimateBlocks,
      projectId: isOwn ? PROJECT.id : null,
      ...(isPutOff && { putOffFrom: 0 }),
      ...(doneAgo !== null && {
        status: "done",
        completedAt: toIso(at("12:00", inDays(-doneAgo))),
      }),
    }),
  );
  return dataOf({
    projects: [{ ...PROJECT, milestoneDate: inDays(dueIn), week }],
    tasks: byMonth(records),
    blocks: byMonth(
      blocks.map(({ task, ago, minutes, ...changes }, n) =>
        worked(records[task], ago, minutes, { time: clock(n), ...changes }),
      ),
    ),
  });
}

const total = (items, of = ({ minutes }) => minutes) =>
  items.reduce((all, item) => all + of(item), 0);
const weekdayIn = (days) => (new Date(`${inDays(days)}T12:00`).getDay() + 6) % 7;
const range = (length) => Array.from({ length }, (_, n) => n);

function naiveWork({ tasks, blocks }) {
  const past = blocks.filter(({ ago }) => ago >= 0);
  const spentOn = (task) => total(past.filter((block) => tasks[block.task] === task));
  const ordinary = past.filter(
    ({ ago, minutes, cadenceId }) => ago < 90 && minutes > 0 && cadenceId !== "milestone",
  );
  const own = ordinary.filter(({ task }) => tasks[task]?.isOwn);
  const [sprint, deep] = ["sprint", "deep-code"].map((id) =>
    total((own.length ? own : ordinary).filter(({ cadenceId }) => cadenceId === id)),
  );
  fc.pre(sprint !== deep || sprint === 0);
  const timed = tasks.filter(
    (task) => task.doneAgo !== null && task.doneAgo >= 0 && task.doneAgo < 90 && spentOn(task) > 0,
  );
  const rate =
    (total(timed, spentOn) + 4 * (deep > sprint ? 50 : 25)) /
    (total(timed, (task) => task.estimateBlocks) + 4);
  const open = tasks.filter((task) => task.isOwn && task.doneAgo === null && !task.isPutOff);
  const whole = (task) => task.estimateBlocks * rate;
  return total(open, (task) => Math.max(whole(task) - spentOn(task), whole(task) / 3, rate / 2));
}

function naiveWeek(own) {
  const age = Math.min(56, Math.max(0, ...own.map(({ ago }) => ago)));
  if (age < 7) return null;
  const means = range(7).map((weekday) => {
    const days = range(age + 1).filter((ago) => ago > 0 && weekdayIn(-ago) === weekday);
    return total(own.filter(({ ago }) => days.includes(ago))) / days.length;
  });
  return means.some(Boolean) ? means : null;
}

/** Works through the days one by one, each `extra` longer if it is a working day. */
function naiveForecast(world) {
  const { tasks, blocks, dueIn, minute } = world;
  const own = blocks.filter(({ task, minutes }) => tasks[task]?.isOwn && minutes > 0);
  const [work, week] = [naiveWork(world), world.week ?? naiveWeek(own)];
  if (!week || work === 0 || dueIn < 0) return null;
  const had = total(own.filter(({ ago }) => ago === 0));
  const lengthOf = (day) => (day === 0 && dueIn === 0 ? Math.max(...week) : week[weekdayIn(day)]);
  function offered(day, extra = 0) {
    const length = lengthOf(day) + (lengthOf(day) >= 30 ? extra : 0);
    return day > 0 ? length : Math.min(Math.max(length - had, 0), 0.8 * (1440 - minute));
  }
  const days = range(Math.max(dueIn, 1));
  const time = total(days, (day) => offered(day));
  const fits = (extra) => work <= total(days, (day) => offered(day, extra)) + 1e-6;
  let [done, left] = [0, work - offered(0)];
  while (left > 1e-6 && done < 400) left -= offered(++done);
  const share =
    lengthOf(0) && Math.min(((work + had) * lengthOf(0)) / total(days, lengthOf), lengthOf(0) + 90);
  return {
    verdict: (fits(0) && "onTrack") || (fits(90) ? "tight" : "tooMuch"),
    time: expect.closeTo(time),
    shortfall: expect.closeTo(work - time),
    toGo: expect.closeTo(Math.min(Math.max(share - had, 0), 0.8 * (1440 - minute))),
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
    expect(outlookSentence(plan) + basisText(plan)).not.toMatch(
      /NaN|Infinity|undefined|\{\{|plan\.| 0 min/,
    );
    verdicts.add(plan.forecast?.verdict);
  });
  expect(verdicts.size).toBe(4);
});

test("a day off, or a short day that is worked in full, leaves the shortfall as it was", () => {
  const week = fc.array(fc.constantFrom(0, 0, 20, 90, 240), { minLength: 7, maxLength: 7 });
  holds(week, between(2, 30), (minutes, dueIn) => {
    const task = { estimateBlocks: 40, isOwn: true, doneAgo: null };
    const world = { tasks: [task], blocks: [], dueIn, week: minutes, minute: 480 };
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

test("a block with no task changes nothing once the project has an ordinary block", () => {
  holds(worlds, between(0, 10), between(1, 300), (world, ago, minutes) => {
    const tasks = [{ ...world.tasks[0], isOwn: true }, ...world.tasks.slice(1)];
    const blocks = [...world.blocks, { task: 0, ago: 1, minutes: 25, cadenceId: "sprint" }];
    const stray = { task: 99, ago, minutes, cadenceId: "bug-hunt" };
    const plans = [blocks, [...blocks, stray]].map((all) =>
      planFor(dataFor({ ...world, tasks, blocks: all }), world),
    );
    expect(plans[1]).toEqual(plans[0]);
  });
});

test("a change of cadence to Milestone changes nothing", () => {
  holds(worlds, fc.constantFrom("sprint", "deep-code", "bug-hunt"), (world, cadenceId) => {
    const data = chooseCadence(dataFor(world), cadenceId);
    expect(planFor(chooseCadence(data, "milestone"), world)).toEqual(planFor(data, world));
  });
});
