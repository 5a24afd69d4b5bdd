import * as fc from "fast-check";

import { beatThresholdDb, createBeatFinder } from "@/utils/beats";

const heard = ({ overall = 0, bass = 0, db = 70 } = {}) => ({
    overall: { db, riseDb: overall },
    bass: { db: db - 15, riseDb: bass }
});
const steady = (ms) => Array(ms / 50).fill(heard());
const rising = (...rises) => rises.map((overall) => heard({ overall }));

/** The start of each window that is a beat, at a threshold of 4 dB. */
const beatsIn = (...windows) => {
    const judge = createBeatFinder();
    return windows.flat().flatMap((rises, i) => (judge(rises, 4).isBeat ? [i * 50] : []));
};

test.each([
    [0, 13],
    [0.9, 4],
    [1, 3]
])("a sensitivity of %d asks for a rise of %d dB", (sensitivity, db) => {
    expect(beatThresholdDb(sensitivity)).toBeCloseTo(db);
});

test("only a rise over the threshold is a beat", () => {
    expect(beatsIn(rising(3.9, 4, 4.1))).toEqual([100]);
});

test("a beat's falling tail is not a new beat", () => {
    expect(beatsIn(rising(20, 17, 14, 11, 8, 5, 2, 20))).toEqual([0, 350]);
});

test("beats come as close as 150 ms, and never closer", () => {
    expect(beatsIn(rising(9, 0, 0, 9, 0, 9))).toEqual([0, 150]);

    const anyWindow = fc.record({ overall: fc.nat(9), bass: fc.nat(9) }).map(heard);
    fc.assert(
        fc.property(fc.array(anyWindow, { minLength: 40 }), (windows) => {
            const beats = beatsIn(windows);
            const gaps = beats.slice(1).map((time, i) => time - beats[i]);
            expect(Math.min(...gaps)).toBeGreaterThanOrEqual(150);
        })
    );
});

describe("a small rise in the bass", () => {
    const flicker = heard({ bass: 5 });

    test("is neither a beat nor on the meter by itself", () => {
        expect(createBeatFinder()(flicker, 4)).toEqual({ isBeat: false, riseDb: 0 });
    });

    test.each(["overall", "bass"])("counts for 6 s after a 7 dB %s rise", (signal) => {
        const clearRise = heard({ [signal]: 7 });
        expect(beatsIn(clearRise, steady(5950), flicker)).toEqual([0, 6000]);
        expect(beatsIn(clearRise, steady(6000), flicker)).toEqual([0]);
    });

    test("stops counting as soon as the music stops", () => {
        const inQuietRoom = heard({ bass: 5, db: 45 });
        expect(beatsIn(rising(7), steady(2000), inQuietRoom)).toEqual([0]);
    });
});
