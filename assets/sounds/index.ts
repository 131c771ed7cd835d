import high from "./bell_high.wav";
import low from "./bell_low.wav";
import mid from "./bell_mid.wav";

export const BELL_SOUNDS = { low, mid, high };
