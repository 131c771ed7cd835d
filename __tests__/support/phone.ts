// The operating system, as the stand-ins for the native modules share it. It outlives the app.
const fresh = () => ({
  appState: "active",
  reducedMotion: false,
  uses24HourClock: true,
  listeners: { appState: new Set(), reducedMotion: new Set(), alertOpened: new Set() },

  disk: new Map(),
  writes: [],
  isDiskFull: false,
  failsToWrite: (_key) => false,
  /** Keys whose reads reject, and how many more times. */
  unreadable: new Map(),
  lostOnIos: new Set(),

  permission: "granted",
  /** What the user will answer; a promise keeps the dialog open. */
  permissionAnswer: "granted",
  timesAsked: 0,
  channels: new Map(),
  pending: new Map(),
  /** Every notification that was shown, and those still in the tray. */
  rung: [],
  tray: [],
  handler: null,

  audioMode: null,
  chimes: [],
  vibrations: 0,
  awakeTags: new Set(),
  /** What the user will pick in Android's date dialog. */
  pickedDay: null,

  /** The modules whose every call throws. */
  broken: new Set(),
  isDead: false,
  /** The process dies instead of making the write or alert call after this many. */
  effectsUntilKill: Infinity,
});

export const phone = fresh();

export const resetPhone = () => Object.assign(phone, fresh());

export function listen(name, listener) {
  phone.listeners[name].add(listener);
  return { remove: () => phone.listeners[name].delete(listener) };
}

export const emit = (name, value) =>
  [...phone.listeners[name]].forEach((listener) => listener(value));

/** An asynchronous native call. It never returns to a process that has died. */
export const nativeCall =
  (module, call, { isEffect = false } = {}) =>
  async (...args) => {
    await null;
    if (isEffect && phone.effectsUntilKill-- <= 0) phone.isDead = true;
    if (phone.isDead) return new Promise(() => {});
    if (phone.broken.has(module)) throw new Error(`${module} is broken`);
    return call(...args);
  };
