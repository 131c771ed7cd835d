import { readFileSync } from "node:fs";

import { WaveFile } from "wavefile";

const peak = (samples) => samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);

describe.each([
  ["low", 440],
  ["mid", 659.3],
  ["high", 987.8],
])("the %s bell", (tone, pitch) => {
  const wave = new WaveFile(readFileSync(`assets/sounds/bell_${tone}.wav`));
  const { sampleRate } = wave.fmt;
  const samples = wave.getSamples().map((sample) => sample / 32_768);

  function strengthAt(hertz, fromSecond) {
    const window = samples.slice(fromSecond * sampleRate, (fromSecond + 0.2) * sampleRate);
    const along = (wavelet) =>
      window.reduce(
        (sum, sample, n) => sum + sample * wavelet((2 * Math.PI * hertz * n) / sampleRate),
        0,
      );
    return Math.hypot(along(Math.sin), along(Math.cos));
  }

  test("is 16-bit PCM and short enough for iOS", () => {
    expect(wave.fmt).toMatchObject({ audioFormat: 1, bitsPerSample: 16, numChannels: 1 });
    expect(samples.length / sampleRate).toBeLessThan(30);
  });

  test("is loud without clipping, and starts and ends without a click", () => {
    expect(peak(samples)).toBeCloseTo(0.89);
    expect(peak([...samples.slice(0, 4), ...samples.slice(-100)])).toBeLessThan(0.005);
  });

  test("has a long ring of about 25 seconds, which is small and strikes to the end", () => {
    const file = readFileSync(`assets/sounds/bell_${tone}_long.wav`);
    const long = new WaveFile(file);
    const { sampleRate: rate } = long.fmt;
    expect(long.fmt).toMatchObject({ audioFormat: 1, bitsPerSample: 16, numChannels: 1 });
    expect([long.getSamples().length / rate, file.length < 400_000]).toEqual([24, true]);
    expect(peak(long.getSamples().slice(20 * rate)) / 32_768).toBeCloseTo(0.89);
  });

  test("has an inharmonic partial that dies sooner than its pitch", () => {
    const share = (second) => strengthAt(pitch * 2.74, second) / strengthAt(pitch, second);
    expect(strengthAt(pitch * 2.74, 0)).toBeGreaterThan(10 * strengthAt(pitch * 3, 0));
    expect(share(2.5)).toBeLessThan(share(0) / 2);
  });
});
