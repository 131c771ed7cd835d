// What only a real layout shows of the plan and the backlog.
import { at, expect, test } from "./app";

import { byMonth, openTask, projectDue } from "@/__tests__/support/factories";

const project = projectDue("2027-01-08", { week: Array(7).fill(360) });
const backlog = (count, changes = {}) =>
  byMonth(
    Array.from({ length: count }, (_, n) =>
      openTask(at("08:00") + n, { title: `Room ${n}`, projectId: project.id, ...changes }),
    ),
  );
const rowOf = (app, testID, title) => app.page.getByTestId(testID).filter({ hasText: title });

test.use({ viewport: { width: 360, height: 640 } });

test("tasks are entered with Enter, and the last lands in view", async ({ app }) => {
  await app.seed({ projects: [project], tasks: backlog(40) });
  await app.open("/tasks");
  await app.press("filter-done", "add-task", "task-discipline-Art", "task-title");
  await app.page.keyboard.type("Capsule\n2\nTrailer\nCredits\n");
  await expect(app.text("3 added. The last was Credits")).toBeVisible();
  await app.press("save");
  await expect(rowOf(app, "task-row", "Credits")).toBeInViewport({ ratio: 1 });
});

test("far down the plan, a new task is in view and so is what Later does", async ({ app }) => {
  await app.seed({ projects: [project], tasks: backlog(30, { estimateBlocks: 2 }) });
  await app.open();
  await expect(app.id("advice")).toContainText("will not fit");
  await expect(app.id("start")).toBeInViewport({ ratio: 1 });
  await app.press("milestone-banner", "plan-add-task");
  await expect(app.id("task-title")).toBeFocused();
  await app.page.keyboard.type("Credits\n1");
  await app.press("task-discipline-Art", "save");
  await expect(rowOf(app, "plan-task", "Credits")).toBeInViewport({ ratio: 1 });
  await expect(app.id("verdict-line")).toHaveText("Too much · 7 h 25 min short");
  await app.id("plan-later").press("Enter");
  await expect(app.id("verdict-line")).toHaveText("Too much · 7 h short");
});

test("after a run of tasks, Set your week is still in view", async ({ app }) => {
  await app.seed({ projects: [{ ...project, week: null }] });
  await app.open();
  await app.press("milestone-banner", "plan-add-task", "task-discipline-Art", "task-title");
  await app.page.keyboard.type(`Capsule\n2\n${"Room\n".repeat(9)}`);
  await app.press("save");
  await expect(app.id("plan-task")).toBeInViewport();
  await expect(app.id("edit-week")).toBeInViewport({ ratio: 1 });
});

test("on the smallest phone, Task edit shows what is wrong", async ({ app }) => {
  await app.open("/task/new");
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.press("save");
  await expect(app.text("This cannot be empty.")).toBeInViewport({ ratio: 1 });
  await app.fill({ "task-title": "Credits", "task-estimate": "2" });
  await app.press("save");
  await expect(app.text("Pick a discipline.")).toBeInViewport({ ratio: 1 });
});

for (const name of ["הדגמה", "عرض", "\u202eDemo"]) {
  test(`the milestone name ${JSON.stringify(name)} leaves the days in order`, async ({ app }) => {
    await app.seed({ projects: [projectDue("2027-01-18", { milestoneName: name })] });
    await app.open();
    const positions = await app.page.getByText("12 days left").evaluate(({ firstChild: text }) =>
      ["1", "2", "days", "left"].map((word) => {
        const range = new Range();
        range.setStart(text, text.data.indexOf(word));
        range.setEnd(text, text.data.indexOf(word) + 1);
        return range.getBoundingClientRect().x;
      }),
    );
    expect(positions).toEqual([...positions].sort((a, b) => a - b));
  });
}

test("another filter starts from the top of its list", async ({ app }) => {
  const done = { status: "done", completedAt: "2027-01-05T09:00:00.000Z" };
  const tasks = Object.values(backlog(160))
    .flat()
    .map((task, n) => (n % 2 ? { ...task, ...done } : task));
  await app.context.clock.resume();
  await app.seed({ projects: [project], tasks: byMonth(tasks) });
  await app.open("/tasks");
  await rowOf(app, "task-row", "Room 40").scrollIntoViewIfNeeded();
  await app.press("filter-done");
  await expect(app.page.getByTestId("task-row").first()).toBeInViewport({ ratio: 1 });
});

test("after a reload, a form closes to its own screen", async ({ app }) => {
  await app.seed({ projects: [project], tasks: backlog(1) });
  await app.open();
  await app.press("milestone-banner", "plan-open-task");
  await app.page.reload();
  await app.press("save");
  await expect(app.id("plan-verdict")).toBeVisible();
  await app.press("close", "open-today", "previous-day", "add-block");
  await app.page.reload();
  await app.press("close");
  await expect(app.id("log-date")).toHaveValue("2027-01-05");
});

test("the plan stays where it is when a task is opened and closed, also after one was added", async ({
  app,
}) => {
  await app.context.clock.resume();
  await app.seed({ projects: [project], tasks: backlog(30) });
  await app.open();
  await app.press("milestone-banner", "plan-add-task", "task-discipline-Art");
  await app.fill({ "task-title": "Credits", "task-estimate": "1" });
  await app.press("save");
  await rowOf(app, "plan-task", "Room 28").getByTestId("plan-open-task").click();
  await app.id("task-left").waitFor();
  await app.press("close");
  await app.page.waitForTimeout(500);
  await expect(rowOf(app, "plan-task", "Room 28")).toBeInViewport();
});
