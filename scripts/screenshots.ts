// Photographs the web export for the README, on made-up data. Run with `npm run screenshots`.
import { chromium } from "@playwright/test";

import { launchOptions } from "./chromium";
import { serve } from "./serve";

import { history, openTask, projectDue, stored } from "@/__tests__/support/factories";
import { upsert } from "@/lib/months";

const TODAY = "2027-01-06";
const MORNING = new Date(`${TODAY}T09:00`).getTime();

async function photograph(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    permissions: ["notifications"],
    reducedMotion: "reduce",
  });
  const press = (testID: string): Promise<void> => page.getByTestId(testID).click();
  const shoot = (name: string): Promise<unknown> =>
    page.screenshot({ path: `docs/images/${name}.png`, animations: "disabled" });

  const past = history(1100, TODAY);
  const task = openTask(MORNING);
  const entries = stored({
    ...past,
    projects: [projectDue("2027-01-08")],
    tasks: upsert(past.tasks, task),
    timer: { ...past.timer, taskId: task.id },
  });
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
  await press("advice-action");
  await press("open-cadences");
  await shoot("cadences");
  await press("close");
  await press("start");
  await page.clock.fastForward("11:34");
  await shoot("focus");
  await page.clock.fastForward("01:18:44");
  await page.getByTestId("note-input").fill("Shader cache was stale, boots now");
  await shoot("note");
  await browser.close();
}

void photograph();
