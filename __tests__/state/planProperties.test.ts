// What a user can rely on in the plan, on the real store, with any due time and any day start.
import * as fc from "fast-check";

import { installWith } from "../support/backups";
import { inDays } from "../support/crunch";
import { kill, setAppState, wait } from "../support/process";
import { at } from "../support/time";

import { BUILT_IN_CADENCES } from "@/lib/cadences";
import { MINUTE, timeOf } from "@/lib/calendar";
import { sum } from "@/lib/lists";
import { planOf } from "@/lib/plan/plan";

afterEach(kill);

const between = (min, max) => fc.integer({ min, max });
const cadenceIds = fc.constantFrom(...BUILT_IN_CADENCES.map(({ id }) => id));

const lives = fc.record({
  startMinute: between(0, 1439),
  dueIn: between(0, 4),
  dueMinute: fc.option(between(0, 1439), { freq: 3 }),
  dayStartHour: between(0, 6),
  week: fc.array(fc.oneof(fc.constantFrom(0, 120), between(0, 960)), {
    minLength: 7,
    maxLength: 7,
  }),
  estimates: fc.array(
    fc.record({ estimateBlocks: between(1, 12), blockMin: fc.constantFrom(15, 25, 50) }),
    { minLength: 1, maxLength: 5 },
  ),
});

async function begin({ startMinute, dueIn, dueMinute, dayStartHour, week, estimates }) {
  await kill();
  jest.setSystemTime(at("00:00") + startMinute * MINUTE);
  const { commands, data } = await installWith();
  commands.changeSettings({ dayStartHour });
  const milestone = {
    milestoneName: null,
    milestoneDate: inDays(dueIn),
    milestoneTime: dueMinute === null ? null : timeOf(at("00:00") + dueMinute * MINUTE),
  };
  const [own, other] = ["Jam", "Contract"].map(
    (name, n) => commands.saveProject(null, { name, ...milestone, active: n === 0 }).id,
  );
  commands.saveWeek(own, week);
  const add = (projectId, estimate) =>
    commands.saveTask(null, {
      title: "Boss",
      discipline: "Code",
      status: "open",
      projectId,
      ...estimate,
    }).id;
  estimates.forEach((estimate) => add(own, estimate));
  commands.chooseDiscipline("Admin");

  async function idle(minutes) {
    await setAppState("background");
    await wait(minutes * MINUTE);
    await setAppState("active");
  }

  /** Up to 90 minutes. */
  async function work(taskId, minutes, whileRunning = () => {}) {
    commands.chooseCadence("milestone");
    commands.chooseTask(taskId);
    commands.start();
    await idle(minutes);
    whileRunning();
    commands.stop();
  }

  const plan = () => planOf(data(), data().projects[0], Date.now());
  return {
    commands,
    plan,
    idle,
    work,
    otherWork: [null, add(null, estimates[0]), add(other, estimates[0])],
  };
}

const holds = (steps, check, numRuns) =>
  fc.assert(
    fc.asyncProperty(lives, steps, async (life, each) => check(await begin(life), each)),
    { seed: 24, numRuns },
  );

test("no choice of cadence, and no block on other work, changes the work left", () =>
  holds(
    fc.array(fc.tuple(cadenceIds, fc.nat(2), between(1, 90)), { minLength: 1, maxLength: 4 }),
    async ({ commands, plan, idle, otherWork }, steps) => {
      const { minutesLeft } = plan();
      for (const [cadenceId, which, minutes] of steps) {
        commands.chooseCadence(cadenceId);
        commands.chooseTask(otherWork[which]);
        commands.start();
        await idle(minutes);
        expect(plan().minutesLeft).toBe(minutesLeft);
        commands.stop();
        expect(plan().minutesLeft).toBe(minutesLeft);
      }
    },
    25,
  ));

test("the figures add up, and minutes move the shortfall by no more than themselves", () =>
  holds(
    fc.array(fc.tuple(fc.boolean(), between(1, 90), between(1, 12)), {
      minLength: 12,
      maxLength: 20,
    }),
    async ({ plan, idle, work }, steps) => {
      for (const [isWorked, minutes, times] of steps) {
        const before = plan();
        if (!before.forecast) return;
        const guesses = ({ included }) => included.filter(({ isGuess }) => isGuess).length;
        function expectMove(least, most) {
          const after = plan();
          if (!after.forecast || guesses(after) !== guesses(before)) return;
          const { shortfall, time } = after.forecast;
          expect(sum(after.included.map((row) => row.minutesLeft))).toBe(after.minutesLeft);
          expect(after.minutesLeft - time).toBe(shortfall);
          expect(Number.isInteger(shortfall)).toBe(true);
          expect(shortfall - before.forecast.shortfall).toBeGreaterThanOrEqual(least);
          expect(shortfall - before.forecast.shortfall).toBeLessThanOrEqual(most);
        }
        if (isWorked) {
          await work(before.included[0].task.id, minutes, () => expectMove(-minutes, minutes));
          expectMove(-minutes, minutes);
        } else {
          await idle(minutes * times);
          expectMove(0, minutes * times);
        }
      }
    },
    80,
  ));

test("with true estimates, doing each to go meets every deadline that was not too much", async () => {
  const verdicts = [];
  await holds(
    fc.constantFrom(25, 50, 90),
    async ({ commands, plan, idle, work }, longest) => {
      const { verdict = "tooMuch" } = plan().forecast ?? {};
      if (verdict === "tooMuch") return;
      verdicts.push(verdict);
      while (plan().forecast) {
        const {
          forecast,
          included: [{ task, minutesLeft }],
        } = plan();
        expect(forecast.verdict).not.toBe("tooMuch");
        const minutes = Math.min(forecast.toGo, minutesLeft, longest);
        if (minutes > 0) await work(task.id, minutes);
        else await idle(60 - new Date().getMinutes());
        if (minutes === minutesLeft) commands.setTaskStatus(task.id, "done");
      }
      expect(plan().minutesLeft).toBe(0);
    },
    120,
  );
  expect(verdicts.filter((verdict) => verdict === "tight").length).toBeGreaterThan(10);
});
