import { Asset } from "expo-asset";

import type { Bell } from "./types";

import { BELL_SOUNDS } from "@/assets/sounds";

// Not expo-audio, whose web player drops the promise that says whether the browser allowed the sound.
const load = (sound: number): HTMLAudioElement => new Audio(Asset.fromModule(sound).uri);

/** Loaded with the page, because its server may be out of reach by the time that a block ends. */
const players = {
  low: load(BELL_SOUNDS.low),
  mid: load(BELL_SOUNDS.mid),
  high: load(BELL_SOUNDS.high),
};

export const bell: Bell = {
  async play(tone, volume) {
    const player = players[tone];
    player.volume = volume;
    player.currentTime = 0;
    await player.play();
  },

  silence: () => undefined,
  vibrate: () => undefined,
};
