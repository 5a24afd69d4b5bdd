// Writes the spirit level's beep, as 16-bit mono WAV:
//     node scripts/beep.js
import { writeFileSync } from "node:fs";

const OUTPUT = new URL("../assets/beep.wav", import.meta.url);
const SAMPLE_RATE = 44_100;
const SAMPLE_BYTES = 2;
// High enough for a phone's small speaker to play loudly.
const PITCH_HZ = 1320;
const SECONDS = 0.14;
const PEAK = 0.7 * 0x7fff;

// Fades in over 5 ms and out over 60 ms, because a hard edge clicks.
const envelope = (t) => Math.min(1, t / 0.005, (SECONDS - t) / 0.06);

const integer = (value, bytes) => {
    const buffer = Buffer.alloc(bytes);
    buffer.writeIntLE(value, 0, bytes);
    return buffer;
};

const chunk = (name, parts) => {
    const body = Buffer.concat(parts);
    return Buffer.concat([Buffer.from(name), integer(body.length, 4), body]);
};

const format = Object.values({
    pcm: integer(1, 2),
    channels: integer(1, 2),
    sampleRate: integer(SAMPLE_RATE, 4),
    bytesPerSecond: integer(SAMPLE_RATE * SAMPLE_BYTES, 4),
    bytesPerFrame: integer(SAMPLE_BYTES, 2),
    bitsPerSample: integer(SAMPLE_BYTES * 8, 2)
});

const samples = Array.from({ length: Math.round(SAMPLE_RATE * SECONDS) }, (_, i) => {
    const t = i / SAMPLE_RATE;
    const wave = Math.sin(2 * Math.PI * PITCH_HZ * t);
    return integer(Math.round(PEAK * envelope(t) * wave), SAMPLE_BYTES);
});

writeFileSync(
    OUTPUT,
    chunk("RIFF", [Buffer.from("WAVE"), chunk("fmt ", format), chunk("data", samples)])
);
