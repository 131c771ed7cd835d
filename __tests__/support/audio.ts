// Stands in for expo-audio, whose load and playback errors come only as status events.
import { Platform } from "react-native";

import { nativeCall, phone } from "./phone";

const BELL_MS = 4000;
const DEACTIVATION_MS = 100;

/** It lasts as long as the app's modules do: for a whole test file. */
export const audioSession = { mode: null, timesSet: 0 };

export const setAudioModeAsync = nativeCall("audio", (mode) => {
  Object.assign(audioSession, { mode, timesSet: audioSession.timesSet + 1 });
});

/** iOS soon closes the session unless a player is playing, and so stops one that is still loading. */
function deactivateSession() {
  setTimeout(() => {
    const players = phone.players.filter((player) => player.isRegistered);
    if (!players.some((player) => player.isPlaying)) players.forEach((player) => player.halt());
  }, DEACTIVATION_MS);
}

export function createAudioPlayer(source, { keepAudioSessionActive = false } = {}) {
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
    if (phone.audioLoadMs > 0) timeout = setTimeout(sound, phone.audioLoadMs);
    else sound();
  }

  function sound() {
    player.isPlaying = true;
    const { interruptionMode, playsInSilentMode } = audioSession.mode ?? {};
    const stopsMusic = interruptionMode !== "mixWithOthers";
    phone.chimes.push({ at: Date.now(), source, volume: player.volume, stopsMusic });
    const passesRinger = playsInSilentMode || phone.ringer === "ring";
    if (passesRinger && player.volume * phone.mediaVolume > 0)
      phone.heard.push({ at: Date.now(), from: "app", sound: source });
    timeout = setTimeout(() => {
      stop();
      report({ didJustFinish: true });
    }, BELL_MS);
  }

  function stop() {
    player.halt();
    if (Platform.OS === "ios" && !keepAudioSessionActive) deactivateSession();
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
    isPlaying: false,
    halt() {
      clearTimeout(timeout);
      player.isPlaying = false;
    },
    addListener: alive((_event, listener) => listeners.add(listener)),
    removeAllListeners: alive(() => listeners.clear()),
    play: alive(play),
    pause: alive(stop),
    remove: alive(() => (player.isRegistered = false)),
    release: () => (player.isReleased = true),
  };
  phone.players.push(player);
  return player;
}

export const livePlayers = () =>
  phone.players.filter((player) => player.isRegistered || !player.isReleased);
