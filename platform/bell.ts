import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";

import type { Bell } from "./types";

import { BELL_SOUNDS } from "@/assets/sounds";
import type { Tone } from "@/lib/records";

/** Long enough to notice on a desk. */
export const VIBRATION_PATTERN = [0, 600, 500, 600, 500, 600];

const players: Partial<Record<Tone, AudioPlayer>> = {};

export const bell: Bell = {
  async play(tone, volume) {
    // Left as it comes, expo-audio would pause the user's music.
    await setAudioModeAsync({
      interruptionMode: "mixWithOthers",
      playsInSilentMode: true,
      shouldPlayInBackground: false,
    });
    const player = (players[tone] ??= createAudioPlayer(BELL_SOUNDS[tone]));
    player.volume = volume;
    await player.seekTo(0);
    player.play();
  },

  silence: () => Object.values(players).forEach((player) => (player.volume = 0)),

  vibrate: () => Vibration.vibrate(VIBRATION_PATTERN),
};
