import * as fc from "fast-check";

import {
  backupOf,
  backupText,
  customCadence,
  installWith,
  portable,
  restore,
} from "../support/backups";
import { byMonth, dataOf, history } from "../support/factories";
import { phone } from "../support/phone";
import { kill, launch, settle } from "../support/process";
import { at, setTimeZone, TODAY, ZONES } from "../support/time";

import { daysUpTo, mondayOf, shiftDay } from "@/lib/calendar";
import { devlog } from "@/lib/devlog";
import { isPutOff } from "@/lib/milestone";
import { inOrder } from "@/lib/months";
import { planOf } from "@/lib/plan/plan";
import { heatmap } from "@/lib/stats/heatmap";
import { multiplierOf } from "@/lib/stats/multiplier";
import { blocksByHour, weekSplit } from "@/lib/stats/splits";
import { streaks } from "@/lib/stats/streak";
import { LINE_BREAK } from "@/lib/text";

afterEach(kill);

const AWKWARD = ['"},{\\n', "<b>*hp*</b> {{count}} $t(x)", "\u202eשלום", "\ud83c", "e\u0301\ufeff"];
const text = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc
    .string({ unit: "binary", minLength: 1, maxLength: 30 })
    .filter((typed) => !LINE_BREAK.test(typed)),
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

describe("two phones that share an old backup, and both carry on", () => {
  const KINDS = ["blocks", "tasks", "projects", "cadences"];
  const pick = (list, n) => list[n % list.length];
  const projectFields = (name, n) => ({
    name,
    milestoneName: null,
    milestoneDate: shiftDay(TODAY, n),
    milestoneTime: null,
    active: n % 2 === 0,
  });
  const isFree = (records, name) => records.every((record) => record.name !== name);

  const EDITS = {
    note: ({ commands }, { blocks }, n) => commands.saveNote(pick(blocks, n).id, `Note ${n}`),
    deleteBlock: ({ commands }, { blocks }, n) => commands.deleteBlock(pick(blocks, n).id),
    moveBlock({ commands }, { blocks }, n) {
      const { id, taskId, discipline, cadenceId, day, time, completed, note } = pick(blocks, n);
      commands.saveBlock(id, {
        taskId,
        discipline,
        cadenceId,
        day: shiftDay(day, -40),
        time,
        minutes: 25,
        completed,
        note,
      });
    },
    tick: ({ commands }, { tasks }, n) => commands.setTaskStatus(pick(tasks, n).id, "done"),
    putOff: ({ commands }, { tasks }, n) => commands.setPutOff(pick(tasks, n).id, true),
    addTask: ({ commands }, { tasks, projects }, n) =>
      commands.saveTask(null, {
        title: `Task ${n}`,
        discipline: pick(tasks, n).discipline,
        estimateBlocks: 2,
        blockMin: 50,
        status: "open",
        projectId: pick(projects, n)?.id ?? null,
      }),
    addProject: ({ commands }, { projects }, n) =>
      isFree(projects, `Game ${n % 2}`) &&
      commands.saveProject(null, projectFields(`Game ${n % 2}`, n)),
    moveDate: ({ commands }, { projects }, n) =>
      projects[0] && commands.saveProject(projects[0].id, projectFields(projects[0].name, n)),
    ship: ({ commands }, { projects }, n) => commands.ship(pick(projects, n)?.id),
    deleteProject: ({ commands }, { projects }, n) =>
      projects[0] && commands.deleteProject(pick(projects, n).id),
    addCadence: ({ commands }, { cadences }, n) =>
      isFree(cadences, "Jam") &&
      commands.saveCadence(null, { name: "Jam", focusMin: 40 + (n % 2), breakMin: 8 }),
    goal: ({ commands }, _records, n) => commands.changeSettings({ dailyGoal: 1 + (n % 12) }),
  };
  const edits = fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(60)), {
    minLength: 3,
    maxLength: 12,
  });

  async function carryOn(steps) {
    const app = await installWith(history(40, "2027-01-03"));
    for (const [name, n] of steps) {
      jest.setSystemTime(Date.now() + 1000);
      EDITS[name](app, portable(app.data()), n);
    }
    await settle();
    return app;
  }

  const holds = (check, numRuns = 60) =>
    fc.assert(
      fc.asyncProperty(
        edits,
        edits,
        fc.constantFrom("mine", "file"),
        async (theirSteps, ourSteps, side) => {
          const other = await carryOn(theirSteps);
          const [theirs, file] = [portable(other.data()), await backupText(other)];
          const app = await carryOn(ourSteps);
          await check({ app, ours: portable(app.data()), theirs, file, side });
        },
      ),
      { seed: 2, numRuns },
    );

  const find = (records, { id }) => records.find((record) => record.id === id);

  test("nothing is deleted, and the side that was chosen keeps its records", () =>
    holds(async ({ app, ours, theirs, file, side }) => {
      await restore(app, file, side);
      const after = portable((await launch()).data());
      for (const kind of KINDS)
        expect(ours[kind].filter((record) => !find(after[kind], record))).toEqual([]);
      for (const { shipped, ...project } of ours.projects)
        expect(find(after.projects, project).shipped).toEqual(expect.arrayContaining(shipped));
      for (const kind of ["projects", "cadences"])
        expect(new Set(after[kind].map(({ name }) => name)).size).toBe(after[kind].length);

      const winner = side === "mine" ? ours : theirs;
      const joined = theirs.projects.filter((project) => !find(after.projects, project));
      const projectName = ({ projects }, task) => find(projects, { id: task.projectId })?.name;
      for (const block of winner.blocks) {
        const note = block.note || (find(ours.blocks, block)?.note ?? "");
        expect(find(after.blocks, block)).toEqual({ ...block, note });
      }
      const isLater = ({ projects }, task) =>
        isPutOff(task, find(projects, { id: task.projectId }));
      for (const task of winner.tasks) {
        const kept = find(after.tasks, task);
        const mayMove =
          side === "mine" ? task.projectId === null : find(joined, { id: task.projectId });
        const { projectId } = mayMove ? kept : task;
        expect(kept).toEqual({ ...task, projectId, putOffFrom: kept.putOffFrom });
        if (task.projectId && isLater(after, kept)) expect(isLater(winner, task)).toBe(true);
        if (task.projectId) expect(projectName(after, kept)).toBe(projectName(winner, task));
      }
      for (const project of winner.projects.filter(({ name }) => isFree(joined, name))) {
        const { name, milestoneDate, shipped } = find(after.projects, project);
        // A milestone that either side has shipped gives way, and one that is missing is filled in.
        if (project.milestoneDate && shipped.length === project.shipped.length)
          expect([name, milestoneDate]).toEqual([project.name, project.milestoneDate]);
      }
      if (side === "file") expect(after.settings.dailyGoal).toBe(theirs.settings.dailyGoal);
      else expect(after.cadences).toEqual(expect.arrayContaining(ours.cadences));
    }));

  test("twice is once, also with a kill between any two writes", () =>
    holds(async ({ app, file, side }) => {
      const disk = new Map(phone.disk);
      await restore(app, file, side);
      const once = portable(app.data());
      for (let effects = 0, wasKilled = true; wasKilled; effects++) {
        await kill();
        phone.disk = new Map(disk);
        const doomed = await launch();
        phone.effectsUntilKill = effects;
        void restore(doomed, file, side);
        await settle();
        wasKilled = phone.isDead;
        await restore(await launch(), file, side);
        expect(portable((await launch()).data())).toEqual(once);
      }
    }, 40));
});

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
