import * as fc from "fast-check";

import { BAR_COUNT, createSoundMeter, everydayComparison } from "@/utils/soundMeter";

import { whiteNoise } from "../../dev/phone/sounds";
import { buffersOf, clipOf, silence, tone } from "../support/listening";

const note = (ms, db, sampleRate) => clipOf(tone, { hz: 1000, ms, db, sampleRate });
const about = (db) => expect.closeTo(db, 1);

/** One bar's worth of samples: 200 ms. */
const wave = (sampleAt) => ({
    samples: Float32Array.from({ length: 9600 }, (_, i) => sampleAt(i)),
    sampleRate: 48_000
});

const meterAfter = (...buffers) => {
    const meter = createSoundMeter();
    buffers.forEach(meter.hear);
    return meter;
};

test.each([
    ["an RMS of 0.01", 54, (i) => (i % 2 ? 0.01 : -0.01)],
    ["a sine of amplitude 0.1", 71, (i) => 0.1 * Math.sin(i / 8)],
    ["all zeros", 30, () => 0]
])("%s reads %i dB", (_, db, sampleAt) => {
    expect(meterAfter(wave(sampleAt)).read().db).toEqual(about(db));
});

test("there is no reading before the first buffer", () => {
    expect(createSoundMeter().read()).toEqual({
        db: null,
        peakDb: null,
        bars: [],
        isClipping: false
    });
});

test("the first 100 ms buffer gives a level before it gives a bar", () => {
    expect(meterAfter(note(100, 60)).read()).toMatchObject({ db: about(60), bars: [] });
});

test("the peak includes the level shown for the first buffer", () => {
    expect(meterAfter(note(100, 80), note(100, 50)).read().peakDb).toEqual(about(80));
});

test("a change is reported for the first buffer, then once per 200 ms bar", () => {
    const meter = createSoundMeter();
    const buffers = buffersOf(note(600, 60), 100);
    expect(buffers.map(meter.hear)).toEqual([true, true, false, true, false, true]);
});

test("the chart holds the last 10 s, and the peak outlives it", () => {
    const { bars, peakDb } = meterAfter(
        note(200, 80),
        note(200, 70),
        note(9800, 50)
    ).read();
    expect(bars).toEqual([70, ...Array(BAR_COUNT - 1).fill(50)].map(about));
    expect(peakDb).toEqual(about(80));
});

test("a reset peak starts again from the next bar", () => {
    const meter = meterAfter(note(200, 80));
    meter.resetPeak();
    expect(meter.read()).toMatchObject({ db: about(80), peakDb: null });
    meter.hear(note(200, 50));
    expect(meter.read().peakDb).toEqual(about(50));
});

test("the trim moves the reading, the peak and the chart, before the limits apply", () => {
    const meter = meterAfter(note(200, 20), note(200, 80), note(200, 45));
    expect(meter.read(36)).toMatchObject({ db: about(81), peakDb: about(116) });
    expect(meter.read(36).bars).toEqual([56, 116, 81].map(about));
    expect(meter.read(-20).bars).toEqual([30, 60, 30].map(about));
});

test.each([1, -1])("one sample of %i shows as clipping for 2 s", (fullScale) => {
    const meter = meterAfter(note(200, 90));
    expect(meter.read().isClipping).toBe(false);

    meter.hear(wave((i) => (i === 9599 ? fullScale : 0)));
    meter.hear(silence(1900));
    expect(meter.read().isClipping).toBe(true);
    meter.hear(silence(100));
    expect(meter.read().isClipping).toBe(false);
});

test.each([NaN, Infinity, -Infinity])("a sample of %d is passed over", (broken) => {
    const spoilt = wave((i) => (i === 100 ? broken : 0.1 * Math.sin(i / 8)));
    expect(meterAfter(spoilt).read()).toMatchObject({ db: about(71), isClipping: false });
});

test("buffers of any size give the same reading", () => {
    const clip = clipOf(whiteNoise, { sampleRate: 44_100, ms: 1100, db: 70 });
    const uncut = meterAfter(clip).read().bars;

    expect(uncut).toHaveLength(5);
    fc.assert(
        fc.property(fc.integer({ min: 10, max: 5000 }), (tenthsOfMs) => {
            const { bars } = meterAfter(...buffersOf(clip, tenthsOfMs / 10)).read();
            expect(bars).toEqual(uncut.map((db) => expect.closeTo(db, 6)));
        })
    );
});

test("the reading holds when the sample rate drops part-way through a window", () => {
    const { bars } = meterAfter(note(240, 60, 48_000), note(400, 60, 16_000)).read();
    expect(bars).toEqual([60, 60, 60].map(about));
});

test.each([
    [30, "Like a whisper"],
    [54.4, "Like a quiet office"],
    [54.6, "Like a conversation"],
    [130, "Like a siren close by"]
])("%d dB is “%s”, going by the figure shown", (db, words) => {
    expect(everydayComparison(db)).toBe(words);
});
