// A naive timer that counts down every second and never dies: the reference for the real one.
const LENGTHS = { "bug-hunt": [15, 3], sprint: [25, 5], milestone: [90, 20] };

export const tickingTimer = (now, noBreakId) => ({
  lengths: { ...LENGTHS, [noBreakId]: [2, 0] },
  now,
  phase: "idle",
  isPaused: false,
  left: 0,
  cadence: "sprint",
  autoStart: false,
  blocks: [],
  bells: [],
});

function begin(timer) {
  const [focus, rest] = timer.lengths[timer.cadence].map((minutes) => minutes * 60_000);
  Object.assign(timer, { phase: "focus", isPaused: false, left: focus, focus, rest });
}

function record(timer) {
  const focusSecs = Math.floor((timer.focus - timer.left) / 1000);
  timer.blocks.push({ focusSecs, completed: timer.left === 0 });
}

function endPhase(timer) {
  timer.bells.push(timer.now);
  if (timer.phase === "focus") {
    record(timer);
    if (timer.rest > 0) return Object.assign(timer, { phase: "break", left: timer.rest });
  }
  const isRecent = timer.now - timer.touchedAt < 2 * 3_600_000;
  if (timer.autoStart && [true, isRecent, isRecent][timer.autoStarts++]) begin(timer);
  else timer.phase = "breakDone";
}

const isActive = (timer) => timer.phase === "focus" || timer.phase === "break";

export function tickUntil(from, instant) {
  const timer = structuredClone(from);
  while (timer.now < instant && isActive(timer) && !timer.isPaused) {
    const step = Math.min(1000, timer.left, instant - timer.now);
    timer.now += step;
    timer.left -= step;
    if (timer.left === 0) endPhase(timer);
  }
  return { ...timer, now: instant };
}

const COMMANDS = {
  touch() {},
  start: (timer) => isActive(timer) || begin(timer),
  pause: (timer) => (timer.isPaused = isActive(timer)),
  resume: (timer) => (timer.isPaused = false),
  stop(timer) {
    if (timer.phase === "focus") record(timer);
    if (isActive(timer)) Object.assign(timer, { phase: "idle", isPaused: false });
  },
  skip(timer) {
    if (!isActive(timer)) return;
    if (timer.phase === "focus" && timer.autoStarts > 0 && timer.focus - timer.left < 1000) return;
    const hasBreak = timer.phase === "focus" && timer.rest > 0;
    COMMANDS.stop(timer);
    if (hasBreak) Object.assign(timer, { phase: "break", left: timer.rest });
    else if (timer.autoStart) begin(timer);
  },
  autoStart: (timer, on) => (timer.autoStart = on),
  cadence: (timer, id) => (timer.cadence = id),
  clockBack(timer, by) {
    timer.now -= by;
    if (timer.isPaused) return;
    timer.left = Math.min(timer.left + by, timer.phase === "focus" ? timer.focus : timer.rest);
  },
};

export function command(from, name, value?) {
  const timer = structuredClone(from);
  COMMANDS[name](timer, value);
  return { ...timer, touchedAt: timer.now, autoStarts: 0 };
}
