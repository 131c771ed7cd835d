import { byMonth, finishedBlock, projectDue } from "../support/factories";
import { at, setTimeZone, TODAY, ZONES } from "../support/time";

import { dayOf, shiftDay } from "@/lib/calendar";
import { EMPTY_DATA } from "@/lib/data";
import { deadlineOf, milestoneDays } from "@/lib/milestone";
import { deadlineText } from "@/lib/wording";

const inDays = (days) => shiftDay(TODAY, days);
const worked = (daysAgo, cadenceId, changes = {}) =>
  finishedBlock(at("23:30", inDays(-daysAgo)), { cadenceId, ...changes });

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
