// Writes the spirit level's beep:
//     node scripts/beep.js
import { writeFileSync } from "node:fs";

import { toWav } from "./wav.js";

const OUTPUT = new URL("../assets/beep.wav", import.meta.url);
const SAMPLE_RATE = 44_100;
// High enough for a phone's small speaker to play loudly.
const PITCH_HZ = 1320;
const SECONDS = 0.14;
const PEAK = 0.7;

// Fades in over 5 ms and out over 60 ms, because a hard edge clicks.
const envelope = (t) => Math.min(1, t / 0.005, (SECONDS - t) / 0.06);

const samples = Array.from({ length: Math.round(SAMPLE_RATE * SECONDS) }, (_, i) => {
    const t = i / SAMPLE_RATE;
    return PEAK * envelope(t) * Math.sin(2 * Math.PI * PITCH_HZ * t);
});

writeFileSync(OUTPUT, toWav(samples, SAMPLE_RATE));
