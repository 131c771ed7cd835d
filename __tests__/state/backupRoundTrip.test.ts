import * as fc from "fast-check";

import { backupOf, customCadence, installWith, portable, restore } from "../support/backups";
import { byMonth, dataOf, history } from "../support/factories";
import { phone } from "../support/phone";
import { kill, launch, settle } from "../support/process";
import { at, setTimeZone, TODAY, ZONES } from "../support/time";

import { daysUpTo, mondayOf, shiftDay } from "@/lib/calendar";
import { devlog } from "@/lib/devlog";
import { inOrder } from "@/lib/months";
import { planOf } from "@/lib/plan/plan";
import { heatmap } from "@/lib/stats/heatmap";
import { multiplierOf } from "@/lib/stats/multiplier";
import { streaks } from "@/lib/stats/streak";
import { weekSplit } from "@/lib/stats/week";
import { blocksByHour } from "@/lib/stats/wheel";

afterEach(kill);

const AWKWARD = [
  '"},{\\n',
  "<b>*hp*</b> {{count}} $t(x)",
  "\u202eשלום\u2028",
  "\ud83c",
  "e\u0301\ufeff",
];
const text = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc.string({ unit: "binary", minLength: 1, maxLength: 30 }),
);

const recipes = fc.record({
  seed: fc.integer({ min: 1, max: 1_000_000 }),
  size: fc.integer({ min: 0, max: 500 }),
  zone: fc.constantFrom(...ZONES),
  texts: fc.array(text, { minLength: 4, maxLength: 4 }),
  cadenceId: fc.constantFrom("sprint", "milestone", "deep-code"),
  settings: fc.record({
    dailyGoal: fc.integer({ min: 1, max: 12 }),
    dayStartHour: fc.integer({ min: 0, max: 6 }),
    autoStart: fc.boolean(),
  }),
});

/** A history as it was made in its own zone, with moved blocks and any text at all. */
function dataFrom({ seed, size, zone, texts, cadenceId, settings }) {
  setTimeZone(zone);
  const { blocks, tasks, projects, timer } = history(size, TODAY, seed);
  const [note, title, name, typed] = texts;
  const varied = (months, changes) =>
    byMonth(
      inOrder(months)
        .flat()
        .map((record, n) => (n % 7 === 0 ? { ...record, ...changes(record) } : record)),
    );
  return dataOf(
    {
      blocks: varied(blocks, ({ day }) => ({ note, day: shiftDay(day, -20), prompt: "note" })),
      tasks: varied(tasks, () => ({ title })),
      projects: projects.map((project) => ({ ...project, name })),
      cadences: [customCadence(`c${seed}`, `c${seed}`)],
      drafts: [{ id: "task:new", fields: { title: typed } }],
      timer: { ...timer, cadenceId, discipline: "Art" },
    },
    settings,
  );
}

const figuresOf = (data) => ({
  week: weekSplit(data, mondayOf(TODAY)),
  multiplier: multiplierOf(data, TODAY),
  wheel: blocksByHour(data, TODAY),
  streaks: streaks(data, TODAY),
  heatmap: heatmap(data, TODAY),
  plan: planOf(data, data.projects[0], at("09:00")),
  exports: daysUpTo(TODAY, 90).map((day) => devlog(data, day)),
});

test("an empty app in another zone gets the same records, figures, plan and exports", () =>
  fc.assert(
    fc.asyncProperty(recipes, fc.constantFrom(...ZONES), async (recipe, newZone) => {
      const data = dataFrom(recipe);
      const file = await backupOf(data);
      setTimeZone(newZone);
      await restore(await installWith(), file);

      const reopened = await launch();
      expect(reopened.state()).toMatchObject({ repaired: [], toasts: [] });
      expect(portable(reopened.data())).toEqual(portable(data));
      // What is done and left depends on the day, so the old phone is asked in the new zone too.
      expect(figuresOf(reopened.data())).toEqual(figuresOf(data));
    }),
    { seed: 1, numRuns: 20 },
  ));

test("an app with other data keeps both, and twice is the same as once", () =>
  fc.assert(
    fc.asyncProperty(recipes, recipes, async (theirRecipe, ourRecipe) => {
      const [theirs, ours] = [dataFrom(theirRecipe), dataFrom(ourRecipe)];
      const file = await backupOf(theirs);
      const app = await installWith(ours);
      await restore(app, file);

      const once = portable(app.data());
      for (const kind of ["blocks", "tasks", "projects", "cadences"]) {
        const byId = (...lists) => new Map(lists.flat().map((record) => [record.id, record]));
        const both = byId(portable(theirs)[kind], portable(ours)[kind]);
        expect(once[kind]).toHaveLength(both.size);
        expect(Object.fromEntries(byId(once[kind]))).toEqual(Object.fromEntries(both));
      }
      await restore(app, file);
      expect(portable((await launch()).data())).toEqual(once);
    }),
    { seed: 2, numRuns: 15 },
  ));

test("a kill between any two writes, then a second restore, is the same as one restore", () =>
  fc.assert(
    fc.asyncProperty(recipes, fc.option(recipes, { freq: 2 }), async (theirRecipe, ourRecipe) => {
      const file = await backupOf(dataFrom({ ...theirRecipe, size: 100 + theirRecipe.size }));
      const ours = ourRecipe ? dataFrom({ ...ourRecipe, size: 30 }) : {};
      const undisturbed = await installWith(ours);
      await restore(undisturbed, file);

      let effects = 0;
      for (let wasKilled = true; wasKilled; effects++) {
        const app = await installWith(ours);
        phone.effectsUntilKill = effects;
        void restore(app, file);
        await settle();
        wasKilled = phone.isDead;
        await restore(await launch(), file);
        expect(portable((await launch()).data())).toEqual(portable(undisturbed.data()));
      }
      expect(effects).toBeGreaterThan(4);
    }),
    { seed: 3, numRuns: 5 },
  ));
