// Which milestones a restore takes for the same one.
import { backupText, installWith, restore } from "../support/backups";
import { inDays, PROJECT } from "../support/crunch";
import { kill } from "../support/process";

import { MINUTE } from "@/lib/calendar";
import { NO_MILESTONE } from "@/lib/milestone";

afterEach(kill);

const SHIP = null;

/** Each step sets a milestone as [name, days from now, time], or ships it. */
async function phoneAfter(steps, id = PROJECT.id) {
  const app = await installWith({ projects: [{ ...PROJECT, ...NO_MILESTONE, id }] });
  for (const step of steps) {
    jest.setSystemTime(Date.now() + MINUTE);
    if (step === SHIP) app.commands.ship(id);
    else {
      const [milestoneName, days, milestoneTime = null] = step;
      const milestone = { milestoneName, milestoneDate: inDays(days), milestoneTime };
      app.commands.saveProject(id, { ...app.data().projects[0], ...milestone });
    }
  }
  return app;
}

/** The project after a restore, which a second one must leave as it is. */
async function restored({ file, here, id }, side) {
  const text = await backupText(await phoneAfter(file));
  const app = await phoneAfter(here, id);
  await restore(app, text, side);
  const [project] = app.data().projects;
  await restore(app, text, side);
  expect(app.data().projects).toEqual([project]);
  return { ...project, recaps: project.shipped.length };
}

describe.each(["mine", "file"])("whichever side wins, here %s", (side) => {
  test.each([
    {
      title: "a namesake's other milestone of the same date ends none here",
      file: [["Trailer", 4], SHIP],
      here: [["Demo", 4]],
      id: "again",
      expected: { milestoneName: "Demo", recaps: 1 },
    },
    {
      title: "a milestone that the other phone never had goes on",
      file: [["Alpha", 0], SHIP],
      here: [["Launch", 90]],
      expected: { milestoneName: "Launch", recaps: 1 },
    },
    {
      title: "a namesake's milestone that was brought forward and shipped stays shipped",
      file: [["Demo", 9]],
      here: [["Demo", 6], SHIP],
      id: "again",
      expected: { milestoneDate: null, recaps: 1 },
    },
    {
      title: "one that was renamed, moved and shipped stays shipped",
      file: [["Demo", 9]],
      here: [["Demo", 9], ["Beta", 9], ["Beta", 6], SHIP],
      expected: { milestoneDate: null, recaps: 1 },
    },
    {
      title: "two milestones with no name keep a recap each",
      file: [[null, 0], SHIP],
      here: [[null, 54], SHIP],
      expected: { recaps: 2 },
    },
    {
      title: "a due time that was added since stays",
      file: [["Demo", 1]],
      here: [["Demo", 1, "10:00"]],
      expected: { milestoneTime: "10:00" },
    },
  ])("$title", async (phones) => {
    expect(await restored(phones, side)).toMatchObject(phones.expected);
  });
});

test("a milestone that was moved here and shipped there ends only by the user's choice", async () => {
  const phones = { file: [["Demo", 4], SHIP], here: [["Demo", 5]] };
  expect(await restored(phones, "mine")).toMatchObject({ milestoneDate: inDays(5), recaps: 1 });
  expect(await restored(phones, "file")).toMatchObject({ milestoneDate: null, recaps: 1 });
});
