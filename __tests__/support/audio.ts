// Stands in for expo-audio, whose load and playback errors come only as status events.
import { nativeCall, phone } from "./phone";

const BELL_MS = 4000;

/** It lasts as long as the app's modules do: for a whole test file. */
export const audioSession = { mode: null, timesSet: 0 };

export const setAudioModeAsync = nativeCall("audio", (mode) => {
  Object.assign(audioSession, { mode, timesSet: audioSession.timesSet + 1 });
});

export function createAudioPlayer(source) {
  const listeners = new Set();
  const report = (status) =>
    listeners.forEach((listener) => listener({ error: null, didJustFinish: false, ...status }));
  let timeout;

  function play() {
    if (phone.broken.has("audio")) throw new Error("The audio session could not be activated");
    if (phone.audioFault === "stall") return;
    if (phone.audioFault) {
      timeout = setTimeout(report, phone.audioFault === "load" ? 50 : 1000, {
        error: "Source error",
      });
      return;
    }
    const { interruptionMode, playsInSilentMode } = audioSession.mode ?? {};
    const stopsMusic = interruptionMode !== "mixWithOthers";
    phone.chimes.push({ at: Date.now(), source, volume: player.volume, stopsMusic });
    const passesRinger = playsInSilentMode || phone.ringer === "ring";
    if (passesRinger && player.volume * phone.mediaVolume > 0)
      phone.heard.push({ at: Date.now(), from: "app", sound: source });
    timeout = setTimeout(report, BELL_MS, { didJustFinish: true });
  }

  const alive =
    (method) =>
    (...args) => {
      if (player.isReleased) throw new Error("Cannot use a shared object that was released");
      return method(...args);
    };

  const player = {
    volume: 1,
    isRegistered: true,
    isReleased: false,
    addListener: alive((_event, listener) => listeners.add(listener)),
    removeAllListeners: alive(() => listeners.clear()),
    play: alive(play),
    pause: alive(() => clearTimeout(timeout)),
    remove: alive(() => (player.isRegistered = false)),
    release: () => (player.isReleased = true),
  };
  phone.players.push(player);
  return player;
}

export const livePlayers = () =>
  phone.players.filter((player) => player.isRegistered || !player.isReleased);
