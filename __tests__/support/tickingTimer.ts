// A naive timer that counts down every second and never dies: the reference for the real one.
const MINUTE = 60_000;
const LENGTHS = { "bug-hunt": [15, 3], sprint: [25, 5], milestone: [90, 20] };

export const tickingTimer = (now, noBreakId) => ({
  lengths: { ...LENGTHS, [noBreakId]: [2, 0] },
  now,
  phase: "idle",
  isPaused: false,
  left: 0,
  cadence: "sprint",
  chosen: "Code",
  autoStart: false,
  blocks: [],
  bells: [],
  begun: 0,
});

const isActive = (timer) => timer.phase === "focus" || timer.phase === "break";
const elapsed = (timer) => timer.focus - timer.left;
const ownSecs = (timer) => Math.floor(elapsed(timer) / 1000) - timer.partsSecs;
const dateOf = (instant) => new Date(instant).toLocaleDateString("sv");
const halt = (timer) => Object.assign(timer, { phase: "idle", isPaused: false });

function begin(timer, isAuto) {
  const [focus, breakLength] = timer.lengths[timer.cadence].map((minutes) => minutes * MINUTE);
  Object.assign(timer, { phase: "focus", isPaused: false, left: focus, focus, planned: focus });
  Object.assign(timer, { breakLength, isAuto, partsSecs: 0, isChainEnded: false });
  Object.assign(timer, { startedAt: timer.now, discipline: timer.chosen, begun: timer.begun + 1 });
}

function record(timer, kind) {
  const { discipline, begun, isAuto, startedAt } = timer;
  const endedAt = Math.max(startedAt, timer.now);
  timer.blocks.push({ secs: ownSecs(timer), kind, discipline, begun, isAuto, endedAt });
}

function split(timer) {
  const secs = ownSecs(timer);
  if (secs > 0) record(timer, "part");
  timer.partsSecs += secs;
  timer.startedAt = Math.max(timer.now, timer.startedAt);
}

function endBreak(timer) {
  const sinceTouch = timer.now - timer.touchedAt;
  const isRecent = sinceTouch >= 0 && sinceTouch < 120 * MINUTE;
  const goesOn = timer.autoStart && !timer.isChainEnded;
  if (goesOn && [true, isRecent, isRecent][timer.autoStarts++]) begin(timer, true);
  else Object.assign(timer, { phase: "breakDone", isPaused: false });
}

function startBreak(timer) {
  if (timer.breakLength === 0) endBreak(timer);
  else Object.assign(timer, { phase: "break", isPaused: false, left: timer.breakLength });
}

export function tickUntil(from, instant) {
  const timer = structuredClone(from);
  while (timer.now < instant && isActive(timer) && !timer.isPaused) {
    const step = Math.min(1000, timer.left, instant - timer.now);
    timer.now += step;
    timer.left -= step;
    if (timer.left > 0) continue;
    timer.bells.push(timer.now);
    if (timer.phase === "break") endBreak(timer);
    else {
      record(timer, "finished");
      startBreak(timer);
    }
  }
  return { ...timer, now: instant };
}

const COMMANDS = {
  touch() {},
  start: (timer) => isActive(timer) || begin(timer, false),
  pause(timer) {
    if (isActive(timer) && !timer.isPaused)
      Object.assign(timer, { isPaused: true, pausedAt: timer.now });
  },
  resume(timer) {
    const isLong = timer.isPaused && timer.now - timer.pausedAt > 60 * MINUTE;
    if (isLong && timer.phase === "focus" && dateOf(timer.now) > dateOf(timer.startedAt))
      split(timer);
    timer.isPaused = false;
  },
  stop(timer) {
    if (timer.phase === "focus")
      record(timer, elapsed(timer) >= timer.planned ? "finished" : "stopped");
    if (isActive(timer)) halt(timer);
  },
  skip(timer, { wasUntouched }) {
    if (!isActive(timer)) return;
    if (timer.phase === "focus" && wasUntouched && elapsed(timer) < 1000) return;
    const hasBreak = timer.phase === "focus" && timer.breakLength > 0;
    COMMANDS.stop(timer);
    if (hasBreak) startBreak(timer);
    else if (timer.autoStart) begin(timer, false);
  },
  extend(timer) {
    if (timer.phase !== "focus") return;
    const by = Math.min(5 * MINUTE, 300 * MINUTE - timer.focus);
    timer.focus += by;
    timer.left += by;
  },
  finishNow(timer) {
    if (timer.phase !== "focus" || elapsed(timer) < timer.planned / 2) return;
    record(timer, "finished");
    startBreak(timer);
  },
  switchNow(timer, { value }) {
    if (timer.phase === "focus" && ownSecs(timer) >= 60) split(timer);
    COMMANDS.switchWhole(timer, { value });
  },
  switchWhole(timer, { value }) {
    timer.chosen = value;
    if (timer.phase === "focus") timer.discipline = value;
  },
  keptWorking(timer) {
    const last = timer.blocks.at(-1);
    if (timer.phase === "focus" || last?.kind !== "finished" || last.begun !== timer.begun) return;
    const late = Math.floor((timer.now - last.endedAt) / 1000);
    const secs = Math.min(late, 300 * 60 - last.secs);
    if (secs < 60 || late >= 121 * 60) return;
    Object.assign(last, { secs: last.secs + secs, endedAt: timer.now });
    if (!isActive(timer)) timer.isChainEnded = false;
    startBreak(timer);
  },
  disown(timer) {
    const block = timer.blocks.findLast(({ isAuto, kind }) => isAuto && kind === "finished");
    if (!block) return;
    timer.blocks.splice(timer.blocks.indexOf(block), 1);
    if (isActive(timer) && block.begun === timer.begun) halt(timer);
    else if (timer.isAuto) timer.isChainEnded = true;
  },
  discardBlock: (timer) => timer.phase === "focus" && timer.isAuto && halt(timer),
  autoStart: (timer, { value }) => (timer.autoStart = value),
  cadence: (timer, { value }) => (timer.cadence = value),
  clockBack(timer, { value: { by, lastShownAt } }) {
    if (!timer.isPaused) timer.left += Math.min(by, timer.now - lastShownAt);
    timer.now -= by;
  },
};

export function command(from, name, value?) {
  const timer = { ...structuredClone(from), touchedAt: from.now, autoStarts: 0 };
  COMMANDS[name](timer, { value, wasUntouched: from.autoStarts > 0 });
  return { ...timer, touchedAt: timer.now, autoStarts: 0 };
}

/** What is left of a command if the process dies between writing its block and its timer. */
export function blockOnly(from, name, value) {
  const { blocks } = command(from, name, value);
  const timer = structuredClone({ ...from, blocks });
  const added = blocks[from.blocks.length];
  if (added?.kind === "stopped") halt(timer);
  if (added?.kind === "part") {
    timer.partsSecs += added.secs;
    if (name === "switchNow") Object.assign(timer, { chosen: value, discipline: value });
    timer.startedAt = Math.max(timer.now, timer.startedAt);
  }
  if (added?.kind === "finished") {
    timer.now = timer.isPaused ? added.endedAt : Math.min(added.endedAt, timer.now + timer.left);
    startBreak(timer);
  }
  return timer;
}
