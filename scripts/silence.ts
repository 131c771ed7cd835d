// Writes the sound of a quiet alert: iOS vibrates only for a notification that has a sound.
import { writeFileSync } from "node:fs";

import { WaveFile } from "wavefile";

const SAMPLE_RATE = 22_050;

const wave = new WaveFile();
wave.fromScratch(1, SAMPLE_RATE, "16", new Int16Array(SAMPLE_RATE / 2));
writeFileSync("assets/sounds/silence.wav", wave.toBuffer());
