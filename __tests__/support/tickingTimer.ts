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
  Object.assign(timer, { breakLength, isAuto, partsSecs: 0, canRejoin: false });
  if (!isAuto) timer.isChainEnded = false;
  Object.assign(timer, { startedAt: timer.now, discipline: timer.chosen, begun: timer.begun + 1 });
}

const isLongPause = (timer) => timer.isPaused && timer.now - timer.pausedAt > 60 * MINUTE;

function record(timer, kind) {
  const { discipline, begun, isAuto } = timer;
  const block = { secs: ownSecs(timer), kind, discipline, begun, isAuto, bellAt: timer.now };
  const part = kind !== "part" && timer.canRejoin && block.secs < 60 && timer.blocks.pop();
  timer.blocks.push(
    part
      ? { ...block, secs: part.secs + block.secs, discipline: part.discipline, next: discipline }
      : block,
  );
}

/** A switch keeps the block on the day that it began. */
function split(timer, isSwitch) {
  timer.splitAt = timer.now;
  const secs = ownSecs(timer);
  if (secs > 0) record(timer, "part");
  timer.partsSecs += secs;
  timer.canRejoin = isSwitch;
  if (!isSwitch) timer.startedAt = timer.now;
}

/** Ends the focus early, and says whether a break may follow. */
function endFocus(timer, isFinished) {
  const isStale = isFinished && isLongPause(timer);
  record(timer, isFinished ? "finished" : "stopped");
  if (isStale) timer.begun += 1;
  halt(timer);
  return !isStale;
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
    if (
      isLongPause(timer) &&
      timer.phase === "focus" &&
      dateOf(timer.now) > dateOf(timer.startedAt)
    )
      split(timer, false);
    timer.isPaused = false;
  },
  stop(timer) {
    if (timer.phase === "focus") endFocus(timer, elapsed(timer) >= timer.planned);
    else if (isActive(timer)) halt(timer);
  },
  skip(timer, { wasUntouched }) {
    if (!isActive(timer)) return;
    if (timer.phase === "focus" && wasUntouched && elapsed(timer) < 1000) return;
    if (timer.phase === "focus" && timer.breakLength > 0) {
      if (endFocus(timer, elapsed(timer) >= timer.planned)) startBreak(timer);
      return;
    }
    COMMANDS.stop(timer);
    if (timer.autoStart && !timer.isChainEnded) begin(timer, false);
  },
  startEarlier(timer, { value }) {
    timer.left -= value * MINUTE;
    timer.startedAt -= value * MINUTE;
  },
  extend(timer) {
    if (timer.phase !== "focus") return;
    const by = Math.min(5 * MINUTE, 300 * MINUTE - timer.focus);
    timer.focus += by;
    timer.left += by;
  },
  finishNow(timer) {
    if (timer.phase !== "focus" || elapsed(timer) < timer.planned / 2) return;
    if (endFocus(timer, true)) startBreak(timer);
  },
  switchNow(timer, { value }) {
    if (timer.phase === "focus" && ownSecs(timer) >= 60) split(timer, true);
    COMMANDS.switchWhole(timer, { value });
  },
  switchWhole(timer, { value }) {
    timer.chosen = value;
    if (timer.phase === "focus") timer.discipline = value;
  },
  keptWorking(timer) {
    const last = timer.blocks.at(-1);
    if (timer.phase === "focus" || last?.kind !== "finished" || last.begun !== timer.begun) return;
    const late = Math.floor((timer.now - last.bellAt) / 1000);
    const secs = 60 * Math.floor(Math.min(late, 300 * 60 - last.secs) / 60);
    if (secs < 60 || late >= 121 * 60) return;
    if (last.next) {
      const piece = { secs, discipline: last.next, next: null, isAuto: false, bellAt: timer.now };
      timer.blocks.push({ ...last, ...piece });
      last.kind = "part";
    } else Object.assign(last, { secs: last.secs + secs, bellAt: timer.now });
    startBreak(timer);
  },
  disown(timer) {
    const block = timer.blocks.findLast(({ isAuto, kind }) => isAuto && kind === "finished");
    if (!block) return;
    timer.blocks.splice(timer.blocks.indexOf(block), 1);
    if (isActive(timer) && block.begun === timer.begun) halt(timer);
    timer.isChainEnded = true;
  },
  discardBlock: (timer) => timer.phase === "focus" && timer.isAuto && halt(timer),
  autoStart: (timer, { value }) => (timer.autoStart = value),
  cadence: (timer, { value }) => (timer.cadence = value),
  clockBack(timer, { value: by }) {
    timer.now -= by;
    const ahead = Math.max(timer.pausedAt, timer.splitAt ?? 0, timer.now) - timer.now;
    const moved = timer.isPaused ? Math.min(by, ahead) : by;
    timer.pausedAt -= moved;
    timer.splitAt = (timer.splitAt ?? 0) - moved;
    if (!timer.canRejoin) timer.startedAt -= moved;
  },
};

export function command(from, name, value?) {
  const timer = { ...structuredClone(from), touchedAt: from.now, autoStarts: 0 };
  COMMANDS[name](timer, { value, wasUntouched: from.autoStarts > 0 });
  return { ...timer, touchedAt: timer.now, autoStarts: 0 };
}

/** What is left of a command if the process dies between writing its block and its timer. */
export function halfSaved(from, name, value) {
  const whole = command(from, name, value);
  if (name === "disown") return { ...whole, blocks: from.blocks };
  const timer = structuredClone({ ...from, blocks: whole.blocks });
  const last = whole.blocks.at(-1);
  const isNew =
    name !== "keptWorking" && JSON.stringify(last) !== JSON.stringify(from.blocks.at(-1));
  if (!isNew) return timer;
  if (last.kind === "part") {
    const { partsSecs, canRejoin, startedAt, chosen, discipline } = whole;
    return { ...timer, partsSecs, canRejoin, startedAt, chosen, discipline };
  }
  if (last.kind === "stopped" || timer.isPaused) return { ...halt(timer), begun: timer.begun + 1 };
  startBreak(timer);
  return timer;
}
