// What an alert sounds like, and for how long.
import type { Tone } from "./records";

export type AlertSound = Tone | "quiet";

export const alertSoundOf = (tone: Tone, volume: number): AlertSound =>
  volume === 0 ? "quiet" : tone;

/** A bell lasts 4 seconds, and Long ring is so many in a row. */
export const BELL_SECONDS = 4;
export const LONG_RING_BELLS = 6;
