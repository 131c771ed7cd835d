// Synthesises the bells into assets/sounds. Run with `npm run bells`.
import { writeFileSync } from "node:fs";

import { WaveFile } from "wavefile";

import { type Tone, TONES } from "@/lib/records";
import { BELL_SECONDS, LONG_RING_BELLS } from "@/lib/sounds";

const SAMPLE_RATE = 32_000;
/** The least that holds a bell's main modes, which keeps 24 seconds under 400 KB. */
const LONG_SAMPLE_RATE = 8000;
const PEAK = 0.89;

/** Phone speakers give little below 400 Hz, so even the low bell sits above that. */
const PITCH_HZ: Record<Tone, number> = { low: 440, mid: 659.3, high: 987.8 };

/** A bell's modes are not multiples of its pitch, and the higher ones die away first. */
const MODES = [
  { ratio: 1, level: 1, decaySeconds: 1.1 },
  { ratio: 1.004, level: 0.35, decaySeconds: 1.3 }, // beats slowly against the first
  { ratio: 2.02, level: 0.55, decaySeconds: 0.8 },
  { ratio: 2.74, level: 0.5, decaySeconds: 0.55 },
  { ratio: 4.11, level: 0.28, decaySeconds: 0.3 },
  { ratio: 5.43, level: 0.2, decaySeconds: 0.18 },
  { ratio: 8.21, level: 0.1, decaySeconds: 0.07 },
];

/** Two strikes: a single one is easy to miss. */
const STRIKES = [
  { at: 0, force: 0.8 },
  { at: 0.7, force: 1 },
];

/** Rises from 0 to 1 without a corner, which would click. */
const ramp = (progress: number): number =>
  Math.sin((Math.PI / 2) * Math.min(Math.max(progress, 0), 1)) ** 2;

function strike(pitch: number, time: number, sampleRate: number): number {
  if (time < 0) return 0;
  // A mode above half the sample rate would fold down into a wrong note.
  const ringing = MODES.filter(({ ratio }) => 2 * pitch * ratio < sampleRate).map(
    ({ ratio, level, decaySeconds }) =>
      level * Math.exp(-time / decaySeconds) * Math.sin(2 * Math.PI * pitch * ratio * time),
  );
  return ramp(time / 0.004) * ringing.reduce((sum, mode) => sum + mode);
}

function synthesise(pitch: number, sampleRate: number): number[] {
  const samples = Array.from({ length: BELL_SECONDS * sampleRate }, (_, index) => {
    const time = index / sampleRate;
    const sound = STRIKES.reduce(
      (sum, { at, force }) => sum + force * strike(pitch, time - at, sampleRate),
      0,
    );
    return sound * ramp((BELL_SECONDS - time) / 0.8);
  });
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => Math.round((sample / loudest) * PEAK * 32_767));
}

function write(name: string, sampleRate: number, samples: number[]): void {
  const wave = new WaveFile();
  wave.fromScratch(1, sampleRate, "16", samples);
  writeFileSync(`assets/sounds/${name}.wav`, wave.toBuffer());
}

for (const tone of TONES) {
  write(`bell_${tone}`, SAMPLE_RATE, synthesise(PITCH_HZ[tone], SAMPLE_RATE));
  const bell = synthesise(PITCH_HZ[tone], LONG_SAMPLE_RATE);
  write(`bell_${tone}_long`, LONG_SAMPLE_RATE, Array(LONG_RING_BELLS).fill(bell).flat());
}
