import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { NativeModules } from "react-native";

import type { Bell } from "../types";
import { stopVibrating, vibrate } from "./vibration";

import { BELL_SOUNDS } from "@/assets/sounds";
import { SECOND } from "@/lib/calendar";
import { LONG_RING_BELLS } from "@/lib/sounds";

/** A player that has not finished by now never will. */
const STALLED_AFTER = 10 * SECOND;

let isAudioModeSet = false;
/** Ends the chime that is playing, or is about to. */
let cutOff: (() => void) | undefined;

/** Only once, because on Android every call also switches the speakerphone on. */
async function setAudioMode(): Promise<void> {
  if (isAudioModeSet) return;
  // Left as it comes, expo-audio would pause the user's music.
  await setAudioModeAsync({
    interruptionMode: "mixWithOthers",
    playsInSilentMode: true,
    shouldPlayInBackground: false,
  });
  isAudioModeSet = true;
}

/** Load and playback errors come only as status events. */
function playToEnd(player: AudioPlayer, volume: number, signal: AbortSignal): Promise<void> {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  return new Promise<void>((resolve, reject) => {
    signal.onabort = () => resolve();
    timeout = setTimeout(() => reject(new Error("The player has stalled")), STALLED_AFTER);
    player.addListener("playbackStatusUpdate", ({ error, didJustFinish }) => {
      if (error) reject(new Error(error));
      else if (didJustFinish) resolve();
    });
    player.volume = volume;
    player.play();
  }).finally(() => clearTimeout(timeout));
}

/** Until it is released, a player holds a media session and polls twice a second. */
function release(player: AudioPlayer): void {
  player.removeAllListeners("playbackStatusUpdate");
  player.pause();
  player.remove();
  player.release();
}

/**
 * From 0 to 1, or null where it cannot be read. The library is missing from Expo Go, and is not
 * linked on iOS, where it would take over the audio session and let the mute switch silence the
 * chime. Loading it there is fatal, whatever catches it.
 */
async function mediaVolume(): Promise<number | null> {
  if (!NativeModules.VolumeManager) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const library: typeof import("react-native-volume-manager") = require("react-native-volume-manager");
  return (await library.getVolume()).volume;
}

export const bell: Bell = {
  async play(tone, volume, isLong) {
    cutOff?.();
    const chime = new AbortController();
    cutOff = () => chime.abort();
    await setAudioMode();
    for (let left = isLong ? LONG_RING_BELLS : 1; left > 0 && !chime.signal.aborted; left--) {
      // Otherwise iOS closes the session after a strike, while the next is still loading.
      const player = createAudioPlayer(BELL_SOUNDS[tone], { keepAudioSessionActive: true });
      await playToEnd(player, volume, chime.signal).finally(() => release(player));
    }
  },

  async isMuted() {
    const volume = await mediaVolume();
    return volume === null ? null : volume === 0;
  },

  silence() {
    cutOff?.();
    stopVibrating();
  },

  vibrate,
};
