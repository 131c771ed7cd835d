// Stands in for expo-audio. A player that has played is at its end until it is rewound.
import { nativeCall, phone } from "./phone";

export const setAudioModeAsync = nativeCall("audio", (mode) => void (phone.audioMode = mode));

export const players = [];

export function createAudioPlayer(source) {
  let isAtEnd = false;
  const player = {
    volume: 1,
    seekTo: nativeCall("audio", (seconds) => void (isAtEnd = seconds > 0)),
    play() {
      const stopsMusic = phone.audioMode?.interruptionMode !== "mixWithOthers";
      if (!isAtEnd) phone.chimes.push({ at: Date.now(), source, volume: this.volume, stopsMusic });
      isAtEnd = true;
    },
  };
  players.push(player);
  return player;
}
