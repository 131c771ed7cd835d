import * as fc from "fast-check";
import { Platform } from "react-native";

import { lockScreen } from "../support/lockScreen";
import { phone } from "../support/phone";
import {
  blocksOnDisk,
  kill,
  launch,
  pendingAlerts,
  seed,
  setAppState,
  settle,
  wait,
} from "../support/process";
import { recordChecker } from "../support/recordChecker";
import { command, halfSaved, tickingTimer, tickUntil } from "../support/tickingTimer";
import { at } from "../support/time";

import { SPRINT } from "@/lib/cadences";
import { MINUTE, timeOf } from "@/lib/calendar";
import { earlierStarts } from "@/lib/timer/adjustments";
import { isActive, isInFocus, remainingMs } from "@/lib/timer/state";
import { countdownText } from "@/lib/wording";
import { REPLACEMENT_ID } from "@/state/alerts/ringer";

const NO_BREAK = {
  ...SPRINT,
  id: "no-break",
  name: "No break",
  focusMin: 2,
  breakMin: 0,
  builtIn: false,
};

const duration = fc.oneof(
  fc.integer({ min: 1, max: 5000 }),
  fc.constantFrom(2, 5, 15, 25, 30, 90, 110).map((minutes) => minutes * 60_000),
  fc.integer({ min: 0, max: 3 * 3_600_000 }),
);

const action = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.tuple(
      fc.constantFrom("start", "start", "start", "pause", "resume", "resume", "skip", "stop"),
    ),
  },
  {
    weight: 5,
    arbitrary: fc.tuple(
      fc.constantFrom(
        "extend",
        "finishNow",
        "keptWorking",
        "keptWorking",
        "disown",
        "discardBlock",
      ),
    ),
  },
  {
    weight: 3,
    arbitrary: fc.tuple(
      fc.constantFrom("switchNow", "switchNow", "switchWhole"),
      fc.constantFrom("Art", "Audio", "Level"),
    ),
  },
  { weight: 1, arbitrary: fc.tuple(fc.constant("startEarlier"), fc.constantFrom(5, 15, 30)) },
  { weight: 2, arbitrary: fc.tuple(fc.constant("autoStart"), fc.constantFrom(true, true, false)) },
  {
    weight: 1,
    arbitrary: fc.tuple(
      fc.constant("cadence"),
      fc.constantFrom("bug-hunt", "milestone", NO_BREAK.id),
    ),
  },
  { weight: 10, arbitrary: fc.tuple(fc.constantFrom("watch", "pocket", "clockForward"), duration) },
  {
    weight: 1,
    arbitrary: fc.tuple(
      fc.constant("clockBack"),
      duration.map((by) => by + 7),
    ),
  },
);

/** The process dies after so many writes, alert and lock screen calls, and stays dead for a while. */
const death = fc.option(fc.record({ afterEffects: fc.nat(6), staysDead: duration }), { freq: 2 });

const WITH_ARGUMENTS = {
  autoStart: ({ commands }, autoStart) => commands.changeSettings({ autoStart }),
  cadence: ({ commands }, id) => commands.chooseCadence(id),
  switchNow: ({ commands }, discipline) =>
    commands.switchWork({ taskId: null, discipline }, "fromNow"),
  switchWhole: ({ commands }, discipline) =>
    commands.switchWork({ taskId: null, discipline }, "wholeBlock"),
  keptWorking: (app) => app.commands.claimOvertime(app.blocks().at(-1)?.id ?? "none"),
  disown(app) {
    const block = app.blocks().findLast(({ prompt }) => prompt === "unattended");
    return block ? app.commands.disownBlock(block.id) : app.commands.changeSettings({});
  },
};

/** These pick "the latest block", which a clock that was set back makes a matter of opinion. */
const NEED_ORDER = ["keptWorking", "disown"];

/** Does the action to the app, and returns what it does to the reference. */
async function perform(app, name, value) {
  const until = Date.now() + value;
  const passTime = (timer) => tickUntil(timer, until);
  if (name === "watch") {
    await wait(value);
    return { passTime };
  }
  if (name === "clockForward") {
    jest.setSystemTime(until);
    await wait(1000);
    return { passTime: (timer) => tickUntil(timer, until + 1000) };
  }
  if (name === "pocket" || name === "clockBack") {
    await setAppState("background");
    if (name === "pocket") await wait(value);
    else jest.setSystemTime(Date.now() - value);
    const whileLocked = cardsShown();
    await setAppState("active");
    return name === "pocket" ? { passTime, applied: "touch", whileLocked } : { applied: name };
  }
  if (name === "startEarlier") {
    const isOffered = earlierStarts(app.data(), Date.now()).options.includes(value);
    app.commands.startEarlier(value);
    await settle();
    return { applied: isOffered ? name : "touch" };
  }
  if (name in WITH_ARGUMENTS) WITH_ARGUMENTS[name](app, value);
  else app.commands[name]();
  await settle();
  return { applied: name };
}

const summaryOf = ({ focusSecs, completed, continuedAt, discipline }) => ({
  secs: focusSecs,
  kind: (completed && "finished") || (continuedAt ? "part" : "stopped"),
  discipline,
});

const sorted = (blocks) =>
  blocks.map(({ secs, kind, discipline }) => `${secs} ${kind} ${discipline}`).sort();

// An alert that is about to ring is left as it is, so only later ones are compared.
const notImminent = (times) =>
  times.map((time) => Math.ceil(time / 1000)).filter((second) => second > Date.now() / 1000 + 3);

const cardsShown = () =>
  lockScreen().map(({ text, countsDownTo }) => ({
    // Without the end of the break, which is among the alerts' times.
    text: text.replace(/ · Break until .*/, ""),
    countsDownTo,
  }));

function cardsOf({ phase, isPaused, left, now, discipline }) {
  if (phase !== "focus" && phase !== "break") return [];
  const title = isPaused
    ? `${phase === "focus" ? "Paused" : "Break paused"} · ${countdownText(Math.ceil(left / 1000))} left`
    : `${phase === "focus" ? "Focus" : "Break"} until ${timeOf(now + left)}`;
  return [{ text: `${title} · ${discipline}`, countsDownTo: isPaused ? null : now + left }];
}

/** Left alone, iOS gets one phase further and then stands still. It never counts a wrong one. */
function matchesWhileLocked(cards, timer) {
  const counting = cards.filter(({ countsDownTo }) => countsDownTo > Date.now());
  if (Platform.OS === "ios" && !timer.isPaused && counting.length === 0) return true;
  return JSON.stringify(cards) === JSON.stringify(cardsOf(timer));
}

const viewOfApp = (app) => ({
  phase: app.timer().phase,
  left: isActive(app.timer()) ? remainingMs(app.timer(), Date.now()) : null,
  autoStart: app.data().settings.autoStart,
  cadence: app.timer().cadenceId,
  discipline: isInFocus(app.timer()) ? app.timer().block.discipline : null,
  blocks: sorted(app.blocks().map(summaryOf)),
  alerts: notImminent(
    pendingAlerts().flatMap(({ id, at: time }) => (id === REPLACEMENT_ID ? [] : time)),
  ),
  lockScreen: cardsShown(),
});

const viewOfReference = (timer) => ({
  phase: timer.isPaused ? "paused" : timer.phase,
  left: timer.phase === "focus" || timer.phase === "break" ? timer.left : null,
  autoStart: timer.autoStart,
  cadence: timer.cadence,
  discipline: timer.phase === "focus" ? timer.discipline : null,
  blocks: sorted(timer.blocks),
  alerts: notImminent(tickUntil({ ...timer, bells: [] }, Infinity).bells),
  lockScreen: cardsOf(timer),
});

async function play(steps, startTime = "21:00") {
  await kill();
  phone.disk.clear();
  phone.pending.clear();
  // Close to the end of a month, so that runs span two storage keys.
  jest.setSystemTime(at(startTime, "2027-01-31"));
  seed({ cadences: [NO_BREAK] });
  let app = await launch();
  app.commands.chooseDiscipline("Code");
  await settle();
  // More than one, where a kill has left states that look alike so far.
  let references = [tickingTimer(Date.now(), NO_BREAK.id)];
  let wasClockSetBack = false;
  const checkRecords = recordChecker();

  for (const [[name, value], dies] of steps) {
    wasClockSetBack ||= name === "clockBack";
    if (wasClockSetBack && NEED_ORDER.includes(name)) continue;
    const before = app.data();
    const isKilled = dies && name !== "clockBack";
    if (isKilled) phone.effectsUntilKill = dies.afterEffects;
    const { passTime = (timer) => timer, applied, whileLocked } = await perform(app, name, value);
    if (whileLocked)
      expect(references.map((timer) => matchesWhileLocked(whileLocked, passTime(timer)))).toContain(
        true,
      );
    let outcomes = references.map(passTime).flatMap((from) => {
      if (!applied) return from;
      const whole = command(from, applied, value);
      // A command that was cut short may be lost, or saved only as far as its touch or its block.
      return phone.isDead
        ? [whole, from, command(from, "touch"), halfSaved(from, applied, value)]
        : whole;
    });

    if (isKilled) {
      await kill();
      const saved = blocksOnDisk();
      await wait(dies.staysDead);
      app = await launch();
      outcomes = outcomes.map((timer) => command(tickUntil(timer, Date.now()), "touch"));
      expect(app.blocks()).toEqual(expect.arrayContaining(saved));
    }

    checkRecords(name, before, app);
    const distinct = [...new Map(outcomes.map((each) => [JSON.stringify(each), each])).values()];
    const views = distinct.map(viewOfReference);
    const view = viewOfApp(app);
    expect(views).toContainEqual(view);
    references = distinct.filter((_, n) => JSON.stringify(views[n]) === JSON.stringify(view));
    expect(blocksOnDisk()).toEqual(app.blocks());
    expect(new Set(app.blocks().map(({ id }) => id)).size).toBe(app.blocks().length);
    expect(app.blocks().filter((block) => block.endedAt < block.startedAt)).toEqual([]);
  }
}

/** Each command that writes both a block and the timer, after what gives it something to do. */
const TWO_WRITES = [
  [[["pocket", 20 * MINUTE]], ["switchNow", "Art"]],
  [
    [["pocket", 20 * MINUTE], ["pause"]],
    ["switchNow", "Art"],
  ],
  [[["pocket", 20 * MINUTE], ["pause"], ["pocket", 600 * MINUTE]], ["resume"]],
  [[["pocket", 20 * MINUTE]], ["finishNow"]],
  [
    [
      ["pocket", 20 * MINUTE],
      ["switchNow", "Art"],
      ["pocket", 10_000],
    ],
    ["finishNow"],
  ],
  [
    [["autoStart", true], ["pocket", 20 * MINUTE], ["pause"], ["pocket", 600 * MINUTE]],
    ["finishNow"],
  ],
  [[["extend"], ["pocket", 27 * MINUTE]], ["stop"]],
  [[["pocket", 40 * MINUTE]], ["keptWorking"]],
  [
    [
      ["pocket", 24.5 * MINUTE],
      ["switchNow", "Art"],
      ["pocket", 10 * MINUTE],
    ],
    ["keptWorking"],
  ],
  [
    [
      ["autoStart", true],
      ["pocket", 65 * MINUTE],
    ],
    ["disown"],
  ],
];

test.each(TWO_WRITES)("after %j, %j survives a kill at each write", async (before, cutShort) => {
  const alive = (actions) => actions.map((each) => [each, null]);
  for (const afterEffects of [0, 1, 2]) {
    await play([
      ...alive([["start"], ...before]),
      [cutShort, { afterEffects, staysDead: MINUTE }],
      ...alive([["resume"], ["pocket", 60 * MINUTE]]),
    ]);
  }
});

test("through any kills, the app matches a timer that ticked every second", async () => {
  const runs = fc.array(fc.tuple(action, death), { minLength: 12, maxLength: 30 });
  await fc.assert(fc.asyncProperty(runs, fc.constantFrom("21:00", "23:30", "23:55"), play), {
    seed: 20270106,
    numRuns: 150,
  });
});
