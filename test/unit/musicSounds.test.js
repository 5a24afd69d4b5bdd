import { WINDOW_MS } from "@/utils/soundLevel";

import { pinkNoise, whiteNoise } from "../../dev/phone/sounds";
import {
    beatLags,
    buffersOf,
    clipOf,
    drumClip,
    durationMs,
    flashTimes,
    inTurn,
    silence,
    tone
} from "../support/listening";

test("all-zero samples give no flashes", () => {
    expect(flashTimes(buffersOf(silence(5000)), 1)).toEqual([]);
});

test.each([50, 60, 100, 120, 440, 1000])("a steady %i Hz hum gives no flashes", (hz) => {
    expect(flashTimes(buffersOf(clipOf(tone, { hz, ms: 3000, db: 75 })), 1)).toEqual([]);
});

test.each([
    ["silence", silence(2000)],
    ["quiet noise", clipOf(whiteNoise, { ms: 2000, db: 40 })]
])("a step from %s to loud is one flash, at any sensitivity", (_, before) => {
    const buffers = inTurn(before, clipOf(whiteNoise, { ms: 500, db: 75 }));
    expect(flashTimes(buffers, 0)).toEqual([2100]);
    expect(flashTimes(buffers, 1)).toEqual([2100]);
});

test.each([
    { groove: "rock", bpm: 83, chordLevel: 0.25, sampleRate: 8000 },
    { groove: "dance", bpm: 107, chordLevel: 1, sampleRate: 8000 },
    { groove: "rock", bpm: 131, chordLevel: 1, sampleRate: 44_100 },
    { groove: "dance", bpm: 157, chordLevel: 0.5, sampleRate: 48_000 }
])("it follows $groove at $bpm BPM over chords at $chordLevel", (loop) => {
    const { clip, beats } = drumClip({ ...loop, ms: 8000, lateMs: 130 });
    const flashes = flashTimes(buffersOf(clip, WINDOW_MS));
    const found = beatLags(beats, flashes).length;

    expect(found / beats.length).toBeGreaterThanOrEqual(0.9);
    expect(found / flashes.length).toBeGreaterThanOrEqual(0.9);
});

test("it finds a bass drum under music that barely moves the overall level", () => {
    const dense = ({ sampleRate }) => {
        const wall = tone({ sampleRate, hz: 440 });
        const kick = tone({ sampleRate, hz: 80 });
        let position = 0;
        const isKicking = () => (position++ / sampleRate) % 0.5 >= 0.4;
        return () => wall() + (isKicking() ? 0.3 * kick() : 0);
    };
    const buffers = buffersOf(clipOf(dense, { ms: 2000, db: 80 }));
    expect(flashTimes(buffers)).toEqual([500, 1000, 1500, 2000]);
});

test("the flashes end when the music does", () => {
    const { clip } = drumClip({ bpm: 120, ms: 3000, lateMs: 130 });
    const flashes = flashTimes(inTurn(clip, clipOf(pinkNoise, { ms: 7000, db: 40 })), 1);
    expect(flashes.at(-1)).toBeLessThan(durationMs(clip));
});

test.each([
    ["white noise", whiteNoise, { db: 40 }],
    ["pink noise", pinkNoise, { db: 75 }],
    ["pink noise with rumble", pinkNoise, { db: 60, lowestHz: 1 }]
])("a minute of %s gives at most one flash", (_, noise, options) => {
    const buffers = buffersOf(clipOf(noise, { ...options, ms: 60_000 }));
    expect(flashTimes(buffers).length).toBeLessThanOrEqual(1);
});
