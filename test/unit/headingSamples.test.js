import * as fc from "fast-check";

import { createAimTracker } from "@/utils/ruler";

import { EARTH_FIELD } from "../../dev/phone/pose";
import {
    hintChanges,
    lookAround,
    simulateCompass,
    trackHeading,
    worstError
} from "../support/compassMotion";
import { ramp, wrongField } from "../support/motion";

const turning = simulateCompass({ seconds: 6, headingAt: lookAround });

const badVector = fc.constantFrom(
    null,
    undefined,
    [],
    [NaN, 0, 1],
    [0, Infinity, 0],
    [1e30, 0, 0],
    [0, 0, 0]
);

// Each fault turns one sample into those that arrive in its place.
const fault = fc.oneof(
    fc.constant(() => []),
    fc.constant((sample) => [sample, sample]),
    fc
        .constantFrom(-100, 15, 100, NaN, Infinity)
        .map((ms) => (sample) => [{ ...sample, t: sample.t + ms }]),
    fc
        .tuple(fc.constantFrom("accel", "gyro", "field"), badVector)
        .map(([name, vector]) => (sample) => [{ ...sample, [name]: vector }])
);

const between = (fromS, toS, change) => (sample) =>
    sample.t >= fromS * 1000 && sample.t < toS * 1000 ? { ...sample, ...change } : sample;

test("late, missing, repeated, backwards and non-finite samples do not upset it", () => {
    const faults = fc.array(fc.tuple(fc.integer({ min: 1, max: 299 }), fault), {
        maxLength: 40,
        size: "max"
    });
    fc.assert(
        fc.property(faults, (entries) => {
            const faultAt = new Map(entries);
            const track = trackHeading(
                turning.flatMap((sample, i) => faultAt.get(i)?.(sample) ?? [sample])
            );
            expect(track.filter(({ error, hint }) => error > 5 || hint)).toEqual([]);
        })
    );
});

test("any numbers at all give a well-formed heading and aim, or none", () => {
    const number = fc.oneof(fc.double(), fc.integer({ min: -50, max: 50 }));
    const vector = fc.option(fc.tuple(number, number, number));
    const sample = fc.record({
        t: fc.oneof(fc.double(), fc.nat(900)),
        accel: vector,
        gyro: vector,
        field: vector
    });
    fc.assert(
        fc.property(fc.array(sample, { minLength: 30 }), (samples) => {
            const readings = trackHeading(samples).map(({ reading }) => reading);
            readings.filter(Boolean).forEach(({ deg, accuracy }) => {
                expect(deg >= 0 && deg < 360).toBe(true);
                expect([0, 1, 2, 3]).toContain(accuracy);
            });
            const aims = samples.map(createAimTracker().update).filter(Boolean);
            aims.forEach((aim) => expect(Math.hypot(...aim)).toBeCloseTo(1));
        })
    );
});

test.each([-1e9, 1e9])("it carries on when the clock jumps by %i ms and back", (ms) => {
    const jumped = turning.map((sample, i) =>
        i >= 100 && i < 200 ? { ...sample, t: sample.t + ms } : sample
    );
    expect(trackHeading(jumped).filter(({ error, hint }) => error > 5 || hint)).toEqual(
        []
    );
});

test("a turn made while no samples came shows at once", () => {
    const samples = simulateCompass({
        seconds: 40,
        headingAt: (s) => 120 * ramp(s, 31, 32)
    });
    const track = trackHeading(samples.filter(({ t }) => t < 30000 || t > 35000));
    expect(worstError(track, 35)).toBeLessThan(3);
});

test("a gyroscope that skips a few samples does not hand the heading to a magnet", () => {
    const fieldAt = (s) => (s < 3 ? EARTH_FIELD : wrongField(90, 3));
    const samples = simulateCompass({ seconds: 6, headingAt: lookAround, fieldAt });
    expect(
        worstError(trackHeading(samples.map(between(4, 4.1, { gyro: null }))), 1)
    ).toBeLessThan(3);
});

test("it carries on when the gyroscope stops, and when it returns", () => {
    const track = trackHeading(turning.map(between(2, 4, { gyro: null })));
    expect(worstError(track, 1)).toBeLessThan(3);
});

test.each([[{ field: null }], [{ field: [0, 0, 0] }], [{ accel: null }], [{ t: NaN }]])(
    "two seconds of %p withdraw the heading, which then returns",
    (change) => {
        const track = trackHeading(turning.map(between(1, 3, change)));
        expect(track.slice(80, 150).filter(({ reading }) => reading)).toEqual([]);
        expect(worstError(track, 3)).toBeLessThan(3);
        expect(hintChanges(track)).toHaveLength(2);
    }
);
