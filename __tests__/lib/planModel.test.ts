// The plan against a naive model that walks every block and plays the days out one by one.
import * as fc from "fast-check";

import { inDays, PROJECT, taskOf, worked } from "../support/crunch";
import { byMonth, dataOf } from "../support/factories";
import { at, TODAY } from "../support/time";

import { toIso, twoDigits } from "@/lib/calendar";
import { setPutOff, setTaskStatus } from "@/lib/edits/tasks";
import { planOf, verdictOf } from "@/lib/plan/plan";
import { basisText, minutesText, needText, outlookSentence } from "@/lib/plan/wording";

const OPTIONS = { seed: 20_270_106, numRuns: 400 };
const FOCUS = { sprint: 25, "deep-code": 50, milestone: 90 };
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
        cadenceId: fc.constantFrom(...Object.keys(FOCUS)),
        completed: fc.boolean(),
      }),
      { maxLength: 50, size: "max" },
    ),
    age: fc.constantFrom(2, 6, 16, 121),
    dueIn: fc.oneof(between(-1, 3), between(0, 30)),
    minute: between(0, 1439),
    milestoneGoal: fc.option(between(1, 8), { freq: 2 }),
  })
  .map(({ age, ...world }) => ({
    ...world,
    blocks: world.blocks.map((block) => ({ ...block, ago: block.ago % age })),
  }));

const clock = (minute) => `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

function dataFor({ tasks, blocks, dueIn, milestoneGoal }) {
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
  const logged = blocks.map(({ task, ago, minutes, ...rest }, n) =>
    worked(records[task], ago, minutes, { ...rest, time: clock(n) }),
  );
  const projects = [{ ...PROJECT, milestoneDate: inDays(dueIn) }];
  return dataOf({ projects, tasks: byMonth(records), blocks: byMonth(logged) }, { milestoneGoal });
}

const nowOf = ({ minute }) => at(clock(minute), TODAY);
const planFor = (world, data = dataFor(world)) => planOf(data, data.projects[0], nowOf(world));
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

function model({ tasks, blocks, dueIn, minute, milestoneGoal }) {
  const past = blocks.filter(({ ago, minutes }) => ago >= 0 && minutes > 0);
  const minutesWhere = (test) => sum(past.filter(test).map(({ minutes }) => minutes));
  const all = tasks.map((task, n) => ({
    ...task,
    spent: minutesWhere((block) => block.task === n),
  }));

  const samples = all.filter(
    ({ doneAgo, spent }) => doneAgo !== null && doneAgo >= 0 && doneAgo < 90 && spent > 0,
  );
  const latest = past
    .filter(({ cadenceId }) => cadenceId !== "milestone")
    .sort((a, b) => b.ago - a.ago)
    .at(-1);
  const rate =
    samples.length >= 3
      ? sum(samples.map(({ spent }) => spent)) / sum(samples.map((task) => task.estimateBlocks))
      : FOCUS[latest?.cadenceId ?? "sprint"];
  const open = all.filter(({ isOwn, doneAgo, isPutOff }) => isOwn && doneAgo === null && !isPutOff);
  const work = sum(open.map((task) => Math.max(task.estimateBlocks * rate - task.spent, rate / 2)));

  const isOwn = (block) => tasks[block.task]?.isOwn;
  const days = Math.min(14, Math.max(0, ...past.filter(isOwn).map(({ ago }) => ago)));
  const recent = minutesWhere((block) => isOwn(block) && block.ago >= 1 && block.ago <= 14);
  const pace = days >= 3 ? recent / days : null;

  const spentToday = minutesWhere((block) => isOwn(block) && block.ago === 0);
  function undoneAt(dayLength) {
    let undone = work - Math.min(Math.max(dayLength - spentToday, 0), 1440 - minute);
    for (let day = 1; day < dueIn; day++) undone -= dayLength;
    return undone;
  }
  const fits = (dayLength) => undoneAt(dayLength) <= 1e-6;
  const longDay = Math.max(360, (milestoneGoal ?? 0) * 90, pace ?? 0);

  let verdict = null;
  if (open.length > 0 && dueIn >= 0) {
    if (!fits(longDay)) verdict = "tooMuch";
    else if (pace !== null) verdict = fits(pace) ? "onTrack" : "tight";
  }
  return { work, pace, verdict, fits, excess: undoneAt(verdict === "tight" ? pace : longDay) };
}

test("the plan agrees with playing the days out", () => {
  const seen = new Set();
  fc.assert(
    fc.property(worlds, (world) => {
      const plan = planFor(world);
      const { work, pace, verdict, fits, excess } = model(world);
      seen.add(plan.outlook.kind);
      expect(plan.minutesLeft).toBeCloseTo(work, 6);
      expect([plan.pace?.minutes ?? null, verdictOf(plan)]).toEqual([pace, verdict]);
      if (world.dueIn < 0 || work === 0) return;

      if (plan.need === null) expect(fits(1e9)).toBe(false);
      else expect([fits(plan.need), fits(plan.need - 0.01)]).toEqual([true, false]);
      if ("excess" in plan.outlook) expect(plan.outlook.excess).toBeCloseTo(excess, 6);
      if (verdict !== "tight") return;
      const { milestoneBlocks } = plan.outlook;
      expect([fits(milestoneBlocks * 90), fits((milestoneBlocks - 1) * 90)]).toEqual([true, false]);
    }),
    OPTIONS,
  );
  expect(seen.size).toBe(6);
});

test("putting a task off, or finishing one that leaves the rate alone, never makes it worse", () => {
  const severity = (plan) => ({ tight: 1, tooMuch: 2 })[verdictOf(plan)] ?? 0;
  fc.assert(
    fc.property(worlds, (world) => {
      const data = dataFor(world);
      const before = planFor(world, data);
      const lighter = before.included.flatMap(({ task: { id } }) => [
        planFor(world, setPutOff(data, id, true)),
        planFor(world, setTaskStatus(data, id, "done", nowOf(world))),
      ]);
      for (const after of lighter.filter(({ rate }) => rate.minutes === before.rate.minutes)) {
        expect(severity(after)).toBeLessThanOrEqual(severity(before));
        expect(after.minutesLeft).toBeLessThan(before.minutesLeft);
      }
    }),
    { ...OPTIONS, numRuns: 150 },
  );
});

test("no history gives NaN, a negative time, no time for some work or a day of over 24 hours", () => {
  fc.assert(
    fc.property(worlds, (world) => {
      const plan = planFor(world);
      const lefts = plan.included.map(({ minutesLeft }) => minutesText(minutesLeft));
      const words = [outlookSentence(plan), basisText(plan), ...lefts].join(" ");
      expect(words).not.toMatch(/NaN|Infinity|undefined|\{\{|-\d|\d\.\d|\b0 (min|Milestone)/);
      expect(needText(plan)).toMatch(/^((1?\d|2[0-4]) h)? ?(\d+ min)?$|^(Over 24 h|—)$/);
    }),
    OPTIONS,
  );
});
