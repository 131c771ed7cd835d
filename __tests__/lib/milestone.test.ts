import { byMonth, finishedBlock, projectDue } from "../support/factories";
import { at, setTimeZone, TODAY, ZONES } from "../support/time";

import { dayOf, shiftDay } from "@/lib/calendar";
import { EMPTY_DATA } from "@/lib/data";
import { adviceFor, deadlineOf, dismissAdvice, milestoneDays } from "@/lib/milestone";
import { deadlineText } from "@/lib/wording";

const inDays = (days) => shiftDay(TODAY, days);
const worked = (daysAgo, cadenceId, changes = {}) =>
  finishedBlock(at("23:30", inDays(-daysAgo)), { cadenceId, ...changes });
const dataWith = ({ cadenceId = "sprint", dueIn = null, blocks = [] }) => ({
  ...EMPTY_DATA,
  timer: { ...EMPTY_DATA.timer, cadenceId },
  projects: dueIn === null ? [] : [projectDue(inDays(dueIn))],
  blocks: byMonth(blocks),
});
const offered = (data, day = TODAY) => adviceFor(data, day)?.cadence.name;

describe.each(ZONES)("in %s", (zone) => {
  beforeEach(() => setTimeZone(zone));

  test("the zone is in force", () => {
    expect(new Date(2027, 0, 6).getTimezoneOffset() === 0).toBe(zone === "UTC");
  });

  test.each([
    ["2027-01-10", "4 days left", false],
    ["2027-01-09", "3 days left", true],
    ["2027-01-07", "1 day left", true],
    ["2027-01-06", "Due today", true],
    ["2027-01-05", "1 day overdue", true],
    ["2026-12-27", "10 days overdue", true],
    ["2027-07-06", "181 days left", false],
  ])("%s reads %s all day", (date, text, isClose) => {
    for (const time of ["00:00", "23:59:59"]) {
      const deadline = deadlineOf(projectDue(date), dayOf(at(time)));
      expect([deadlineText(deadline), deadline.isClose]).toEqual([
        `Vertical Slice — ${text}`,
        isClose,
      ]);
    }
  });

  test("stepping through a year meets every date once", () => {
    const days = Array.from({ length: 366 }, (_, n) => shiftDay("2027-01-01", n));
    expect(days).toEqual(
      days.map((_, n) => new Date(Date.UTC(2027, 0, 1 + n)).toISOString().slice(0, 10)),
    );
  });

  test("use is counted in days, without blocks stopped in their first minute", () => {
    const slip = worked(2, "milestone", { completed: false, focusSecs: 5 });
    const blocks = byMonth([
      worked(0, "milestone"),
      worked(1, "sprint"),
      slip,
      worked(13, "milestone"),
      worked(14, "milestone"),
    ]);
    expect(milestoneDays({ ...EMPTY_DATA, blocks }, TODAY, 14)).toBe(2);
  });
});

test("a date with no milestone name takes the project's; no date is no deadline", () => {
  expect(deadlineOf(projectDue(TODAY, { milestoneName: null }), TODAY).name).toBe("Moth Lantern");
  expect(deadlineOf(projectDue(null), TODAY)).toBeNull();
});

describe("the offer of Milestone", () => {
  test("stands from 3 days left to the due day, unless Milestone is chosen", () => {
    expect([4, 3, 0, -1].map((dueIn) => offered(dataWith({ dueIn })))).toEqual([
      undefined,
      "Milestone",
      "Milestone",
      undefined,
    ]);
    expect(offered(dataWith({ dueIn: 2, cadenceId: "milestone" }))).toBeUndefined();
  });

  test("once dismissed, returns only for another date", () => {
    const data = dismissAdvice(dataWith({ dueIn: 3 }), TODAY);
    expect(offered(data, inDays(2))).toBeUndefined();
    expect(
      offered({ ...data, projects: [{ ...data.projects[0], milestoneDate: inDays(2) }] }),
    ).toBe("Milestone");
  });
});

describe("the offer to ease off", () => {
  const habit = [0, 3, 6].map((daysAgo) => worked(daysAgo, "milestone"));
  const onMilestone = (blocks, dueIn = null) => dataWith({ cadenceId: "milestone", blocks, dueIn });

  test("needs 3 of the last 7 days, outside a deadline's window", () => {
    expect([null, -1, 0, 3, 4].map((dueIn) => offered(onMilestone(habit, dueIn)))).toEqual([
      "Sprint",
      "Sprint",
      undefined,
      undefined,
      "Sprint",
    ]);
    expect(offered(onMilestone(habit), inDays(1))).toBeUndefined();
    expect(offered(dataWith({ blocks: habit }))).toBeUndefined();
  });

  test("names the latest other cadence that still exists", () => {
    const others = [worked(60, "bug-hunt"), worked(40, "deep-code"), worked(20, "deleted")];
    expect(offered(onMilestone([...habit, ...others]))).toBe("Deep Code");
  });

  test("once dismissed, holds for 7 days", () => {
    const daily = Array.from({ length: 14 }, (_, n) => worked(6 - n, "milestone"));
    const data = dismissAdvice(onMilestone(daily), TODAY);
    expect([0, 6, 7].map((days) => offered(data, inDays(days)))).toEqual([
      undefined,
      undefined,
      "Sprint",
    ]);
  });
});
