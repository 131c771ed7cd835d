import { A, B, C, crunch, inDays, PROJECT, taskOf, worked } from "../support/crunch";
import { byMonth, dataOf } from "../support/factories";
import { at, setTimeZone, ZONES } from "../support/time";

import { chooseCadence } from "@/lib/edits/choice";
import { saveTask, setPutOff } from "@/lib/edits/tasks";
import { findById } from "@/lib/months";
import { planOf, verdictOf } from "@/lib/plan/plan";
import { basisText, minutesText, needText, outlookSentence } from "@/lib/plan/wording";

const plan = (data, now = at("09:00")) => planOf(data, data.projects[0], now);
const bare = (tasks, blocks = []) =>
  dataOf({ projects: [PROJECT], tasks: byMonth(tasks), blocks: byMonth(blocks) });

test.each(ZONES)("in %s, 9 h 54 min in 3 days at a pace of 2 h 30 min is tight", (zone) => {
  setTimeZone(zone);
  const tight = plan(crunch());
  expect(tight.rate).toEqual({ minutes: 37.5, samples: 3 });
  expect(
    tight.included.map(({ task, minutesLeft, isOverrun }) => [task, minutesLeft, isOverrun]),
  ).toEqual([
    [C, 375, false],
    [A, 200, false],
    [B, 18.75, true],
  ]);
  expect([minutesText(tight.minutesLeft), needText(tight), tight.pace]).toEqual([
    "9 h 54 min",
    "3 h 18 min",
    { minutes: 150, days: 3 },
  ]);
  expect(outlookSentence(tight)).toBe(
    "It needs longer days: 3 Milestone blocks a day. At your pace, leave 2 h 24 min for later.",
  );

  const trimmed = plan(setPutOff(crunch(), C.id, true));
  expect([verdictOf(trimmed), needText(trimmed)]).toEqual(["onTrack", "1 h 13 min"]);
});

describe("with fewer than three timed and finished tasks, the rate is a first guess", () => {
  const guess = (data) => plan(data).rate;

  test("from the latest cadence other than Milestone", () => {
    const blocks = [
      worked(A, 70, 15, { cadenceId: "bug-hunt" }),
      worked(A, 40, 50, { cadenceId: "deep-code" }),
      worked(A, 2, 0.2, { cadenceId: "playtest", completed: false }),
      worked(A, 1, 90, { cadenceId: "milestone" }),
      worked(A, -1, 45, { cadenceId: "asset-grind" }),
    ];
    expect(guess(bare([A], blocks))).toEqual({ minutes: 50, samples: null });
    expect(basisText(plan(bare([A], blocks)))).toMatch(/^A first guess: 50 min a block/);
  });

  test("even a deleted one, or else from the chosen cadence", () => {
    const block = worked(A, 1, 40, { cadenceId: "deleted", plannedFocusMin: 40 });
    expect(guess(bare([A], [block])).minutes).toBe(40);
    expect(guess(chooseCadence(bare([A]), "asset-grind")).minutes).toBe(45);
  });
});

test("pace needs three days, counts days off, and looks back fourteen", () => {
  const pace = (...blocks) => plan(bare([A], blocks)).pace;
  expect(pace(worked(A, 2, 100), worked(A, 0, 100), worked(null, 9, 100))).toBeNull();
  expect(pace(worked(A, 5, 100), worked(A, 0, 100))).toEqual({ minutes: 20, days: 5 });
  expect(pace(worked(A, 15, 100), worked(A, 1, 140))).toEqual({ minutes: 10, days: 14 });
  expect(pace(worked(A, 200, 100))).toEqual({ minutes: 0, days: 14 });
});

test("today offers no more than is left of it", () => {
  expect(plan(crunch(), at("23:00")).need).toBe((593.75 - 60) / 2);
  const lastEvening = plan(crunch({ dueIn: 1 }), at("23:00"));
  expect([needText(lastEvening), lastEvening.outlook]).toEqual([
    "9 h 54 min",
    { kind: "tooMuch", excess: 593.75 - 60 },
  ]);
});

test("too much asks to put work off, and suggests no longer days", () => {
  expect(outlookSentence(plan(crunch({ dueIn: 1 })))).toBe(
    "The work will not fit before the due day. Leave at least 3 h 54 min for later, or move the date.",
  );
});

test("a Milestone goal of over six hours makes a longer day acceptable", () => {
  const verdict = (milestoneGoal) =>
    verdictOf(plan(crunch({ dueIn: 0, settings: { milestoneGoal } })));
  expect([null, 6, 7].map(verdict)).toEqual(["tooMuch", "tooMuch", "tight"]);
});

test("with no pace only too much is said; with no task, or overdue, nothing is", () => {
  const huge = [1, 2, 3, 4, 5].map((n) => taskOf(n, { estimateBlocks: 40 }));
  const plans = [bare([A]), bare(huge), bare([]), crunch({ dueIn: -1 })].map((data) => plan(data));
  expect(plans.map(verdictOf)).toEqual([null, "tooMuch", null, null]);
  expect(plans.map(needText)).toEqual(["1 h 7 min", "Over 24 h", "0 min", "—"]);
});

test("the small hours of a late day belong to it, but the due day comes by the calendar", () => {
  const late = (dueIn) => crunch({ dueIn, settings: { dayStartHour: 4 } });
  const night = at("01:00", inDays(1));
  expect(plan(late(2), night).need).toBe(593.75 - 180);
  expect(plan(late(1), night).need).toBe(593.75 - 180);
  expect(plan(late(0), night).outlook.kind).toBe("overdue");
  expect(plan(late(0), at("23:00")).outlook.excess).toBe(593.75 - 60);
});

test("a task that moves to another project is no longer put off", () => {
  const putOff = setPutOff(crunch(), C.id, true);
  const saved = (projectId) =>
    findById(saveTask(putOff, C.id, { ...C, projectId }, 0).data.tasks, C.id);
  expect([saved(PROJECT.id).putOffFrom, saved(null).putOffFrom]).toEqual([0, undefined]);
});
