import { Share } from "react-native";

import { byMonth, finishedBlock, history, openTask } from "../support/factories";
import { seed } from "../support/process";
import {
  get,
  has,
  openApp,
  press,
  pressAll,
  screen,
  settle,
  textOf,
  type,
  workBlock,
} from "../support/screens";
import { at, TODAY } from "../support/time";

import { shiftDay, toIso } from "@/lib/calendar";

test("Stats moves by week, and future cells are inert", async () => {
  seed(history(300, TODAY));
  await openApp("/stats");
  expect(textOf("week")).toBe("4 – 10 Jan");
  expect(get("next-week")).toBeDisabled();
  await pressAll("previous-week", "heat-2027-01-07");
  expect(textOf("week")).toBe("28 Dec – 3 Jan");
  await press("previous-week");
  expect(textOf("week")).toBe("21 – 27 Dec 2026");
  expect(get("heat-2027-01-04")).toHaveAccessibleName(/^Monday 4 January · \d+ blocks/);
});

test("a double tap on a heatmap cell opens one Day log", async () => {
  seed(history(30, TODAY));
  await openApp("/stats");
  const [cell] = screen.UNSAFE_getAllByProps({ testID: "heat-2027-01-04" });
  await press(cell, { timestamp: 1e9, pageX: 100, pageY: 500 });
  await settle(() =>
    cell.props.onPress({ nativeEvent: { timestamp: 1e9 + 150, pageX: 100, pageY: 500 } }),
  );
  await press("close");
  expect(screen).toHavePathname("/stats");
});

test("today's first block never lowers the streak, and the cards give their totals", async () => {
  const days = ["2027-01-03", "2027-01-04", "2027-01-05"];
  const starts = days.flatMap((day) => [at("09:00", day), at("14:00", day)]);
  seed({ blocks: byMonth(starts.map((start) => finishedBlock(start))) });
  await openApp("/settings");
  await type("daily-goal", "2");
  await pressAll("tab-timer", "discipline-Code");
  await workBlock();
  await press("tab-stats");
  expect(screen.getByText("Streak through yesterday")).toBeOnTheScreen();
  expect(["streak", "week-total", "wheel-busiest"].map(textOf)).toEqual([
    "3 days",
    "Total 2 h 5 min",
    "Busiest at 09:00\n4 blocks",
  ]);
});

test("finished tasks that were never timed give no multiplier, and the card says why", async () => {
  const done = { status: "done", completedAt: new Date(at("08:00")).toISOString() };
  seed({
    tasks: byMonth([1, 2, 3].map((n) => openTask(n, done))),
    blocks: byMonth([finishedBlock(at("07:00"))]),
  });
  await openApp("/stats");
  expect(textOf("estimate-card")).toContain(
    "Not enough dataYour finished tasks have no finished blocks.",
  );
});

test("Stats shows what changed in the Day log above it, and on another tab", async () => {
  seed({ blocks: byMonth([finishedBlock(at("07:00"))]) });
  await openApp("/stats");
  await pressAll("stats-today", "edit-block");
  await type("block-minutes", "40");
  await pressAll("save", "close");
  expect(textOf("week-total")).toBe("Total 40 min");
  await pressAll("tab-timer", "discipline-Code");
  await workBlock();
  await press("tab-stats");
  expect(textOf("week-total")).toBe("Total 1 h 5 min");
});

test("the week's card writes hours as its total does, and exports the week that it shows", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const long = [0, 1, 2, 3, 4].map((n) =>
    finishedBlock(at("09:00", shiftDay("2026-12-28", n)), { focusSecs: 211 * 60 }),
  );
  seed({ blocks: byMonth(long) });
  await openApp("/stats");
  expect(has("export-week")).toBe(false);
  await pressAll("previous-week", "export-week");
  expect([textOf("week-Code"), textOf("week-total")]).toEqual([
    "Code17 h 35 min",
    "Total 17 h 35 min",
  ]);
  expect(share.mock.calls[0][0].message).toMatch(
    /^# Devlog 2026-12-28 to 2027-01-03\n\n- \[Code] No task \(1055m\)/,
  );
});

test("a multiplier that would round to 0.0 is not given", async () => {
  const tasks = [1, 2, 3].map((n) =>
    openTask(n, { estimateBlocks: 8, status: "done", completedAt: toIso(at("08:00")) }),
  );
  seed({
    tasks: byMonth(tasks),
    blocks: byMonth([finishedBlock(at("07:00"), { taskId: tasks[0].id })]),
  });
  await openApp("/stats");
  expect(textOf("estimate-card")).toMatch(/Not enough dataYour finished tasks have hardly any/);
});

test("a week with a finished task and no block can be exported", async () => {
  const task = openTask(1, { status: "done", completedAt: toIso(at("08:00")) });
  seed({ tasks: byMonth([task]), blocks: byMonth([finishedBlock(at("09:00", "2027-01-01"))]) });
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await openApp("/stats");
  await press("export-week");
  expect(share.mock.lastCall[0].message).toContain("- [Build] Fix the Steam Deck build, done\n");
});
