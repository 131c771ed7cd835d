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

  isExpoGo: false,
  errorToasts: [],

  /** "ring", "vibrate" or "silent". The last two are an iPhone's switch, with and without haptics. */
  ringer: "ring",
  doNotDisturb: false,
  isBatterySaverOn: false,
  mediaVolume: 0.5,
  /** Every sound and every vibration that got past those, from the app or from the system. */
  heard: [],
  felt: [],

  permission: "granted",
  /** Android's switch for the whole app, and iOS's for its sounds. */
  areNotificationsDisabled: false,
  allowsSound: true,
  /** What the user will answer; a promise keeps the dialog open. */
  permissionAnswer: "granted",
  timesAsked: 0,
  channels: new Map(),
  /** What the user has changed in Android's settings, by channel. */
  channelChanges: new Map(),
  categories: new Map(),
  pending: new Map(),
  /** Every notification that was shown, and those still in the tray. */
  rung: [],
  tray: [],
  handler: null,
  /** How long the app's thread takes to answer the handler. */
  handlerDelay: 0,
  lastResponse: null,

  /** The lock screen: Android's ongoing notifications, and iOS's Live Activities. */
  pendingOngoing: new Map(),
  ongoing: new Map(),
  activities: [],

  /** How the next player goes wrong after `play` has returned: "load", "playback" or "stall". */
  audioFault: null,
  /** From `play` to the first sound. */
  audioLoadMs: 0,
  players: [],
  chimes: [],
  vibrations: 0,
  /** Ends the vibration that the app asked for last. */
  cutVibration: () => {},
  /** What the screen reader got to say. */
  spoken: [],
  awakeTags: new Set(),
  /** What the user will pick in Android's date dialog. */
  pickedDay: null,

  /** The modules whose every call throws. */
  broken: new Set(),
  /** The modules whose calls never return. */
  hung: new Set(),
  /** Counts the native calls, other than to the storage. */
  calls: 0,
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
    if (module !== "storage") phone.calls += 1;
    if (phone.isDead || phone.hung.has(module)) return new Promise(() => {});
    if (phone.broken.has(module)) throw new Error(`${module} is broken`);
    return call(...args);
  };
