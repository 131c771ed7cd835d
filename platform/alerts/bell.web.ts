import { Asset } from "expo-asset";

import type { Bell } from "../types";

import { BELL_SOUNDS } from "@/assets/sounds";
import type { Tone } from "@/lib/records";
import { LONG_RING_BELLS } from "@/lib/sounds";

// Not expo-audio, whose web player drops the promise that says whether the browser allowed the sound.
const load = (sound: number): HTMLAudioElement => new Audio(Asset.fromModule(sound).uri);

/** Loaded with the page, because its server may be out of reach by the time that a block ends. */
const players = {
  low: load(BELL_SOUNDS.low),
  mid: load(BELL_SOUNDS.mid),
  high: load(BELL_SOUNDS.high),
};

/** A browser refuses sound to a page that was never clicked. */
export const canPlay = (tone: Tone): boolean =>
  !players[tone].error && navigator.userActivation?.hasBeenActive === true;

export const bell: Bell = {
  async play(tone, volume, isLong) {
    const player = players[tone];
    let left = isLong ? LONG_RING_BELLS : 1;
    player.onended = () => --left > 0 && player.play();
    player.volume = volume;
    player.currentTime = 0;
    await player.play();
  },

  // A browser's alert comes from the same speaker, at the same volume.
  isMuted: async () => false,
  silence: () => Object.values(players).forEach((player) => player.pause()),
  vibrate: () => undefined,
};
