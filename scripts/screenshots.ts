// Photographs the web export for the README, on made-up data. Run with `npm run screenshots`.
import { chromium } from "@playwright/test";

import { launchOptions } from "./chromium";
import { serve } from "./serve";

import { history, openTask, projectDue, stored } from "@/__tests__/support/factories";
import type { Data } from "@/lib/data";
import { mapRecords, upsert } from "@/lib/months";

const TODAY = "2027-01-06";
const MORNING = new Date(`${TODAY}T09:00`).getTime();

const WEEK = [300, 90, 300, 90, 300, 300, 0];

const BACKLOG = [
  { title: "Crypt, second half", discipline: "Level", estimateBlocks: 8, blockMin: 50 },
  { title: "Boss music", discipline: "Audio", estimateBlocks: 5, blockMin: 50 },
  { title: "Steam Deck build", discipline: "Build", estimateBlocks: 4, blockMin: 25 },
  { title: "Photo mode", discipline: "Code", estimateBlocks: 3, blockMin: 25 },
] as const;

/** Three days out, with somewhat more work than the week has room for. */
function beforeADeadline(): Data {
  const past = history(1100, TODAY);
  const project = projectDue("2027-01-09", { milestoneName: "Next Fest demo", week: WEEK });
  const backlog = BACKLOG.map((task, n) =>
    openTask(MORNING + n, { ...task, projectId: project.id }),
  );
  const finished = mapRecords(past.tasks, (task) => ({
    ...task,
    status: "done" as const,
    completedAt: task.completedAt ?? task.createdAt,
  }));
  return {
    ...past,
    settings: { ...past.settings, milestoneGoal: 4 },
    projects: [project],
    tasks: backlog.reduce(upsert, finished),
    timer: { ...past.timer, taskId: backlog[0]?.id ?? null },
  };
}

async function photograph(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    permissions: ["notifications"],
    locale: "en-GB",
    reducedMotion: "reduce",
  });
  const press = (testID: string): Promise<void> => page.getByTestId(testID).click();
  const shoot = (name: string): Promise<unknown> =>
    page.screenshot({ path: `docs/images/${name}.png`, animations: "disabled" });

  const entries = stored(beforeADeadline());
  await page.clock.install({ time: MORNING - 60_000 });
  await page.clock.pauseAt(MORNING);
  await page.goto(await serve("dist"));
  await page.evaluate(
    (all) => all.forEach(([key, value]) => localStorage.setItem(key, value)),
    entries,
  );
  await page.reload();

  await press("tab-stats");
  await page.getByTestId("streak").waitFor();
  await shoot("stats");
  await press("tab-timer");
  await press("milestone-banner");
  await shoot("plan");
  await press("use-milestone");
  await press("start");
  await page.mouse.move(0, 0);
  await page.clock.fastForward("31:34");
  await shoot("focus");
  await page.clock.fastForward("01:10:44");
  await page.getByTestId("note-input").fill("Greyboxed the ossuary");
  await shoot("note");
  await browser.close();
}

void photograph();
