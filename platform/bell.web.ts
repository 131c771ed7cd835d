import { Asset } from "expo-asset";

import type { Bell } from "./types";

import { BELL_SOUNDS } from "@/assets/sounds";

export const bell: Bell = {
  // expo-audio's web player drops the promise that says whether the browser allowed the sound.
  async play(tone, volume) {
    const audio = new Audio(Asset.fromModule(BELL_SOUNDS[tone]).uri);
    audio.volume = volume;
    await audio.play();
  },

  vibrate: () => undefined,
};
