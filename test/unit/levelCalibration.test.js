import * as fc from "fast-check";

import { createStillMeasurement, offsetFromHalfTurn } from "@/utils/levelCalibration";

import { tiltSamples } from "../support/tilting";

const measure = (rollAt, seed) =>
    tiltSamples({ rollAt, seed, ms: 2300 }).map(createStillMeasurement()).find(Boolean);

const flat = (rollDeg, pitchDeg = 0) => ({ side: "flat", rollDeg, pitchDeg });

test("+2.0° and then +0.8° make an offset of 1.4°", () => {
    expect(offsetFromHalfTurn(flat(2), flat(0.8))).toEqual({
        side: "flat",
        offset: { rollDeg: 1.4, pitchDeg: 0 }
    });
});

test("it finds the phone's own error on any slope, through ordinary noise", () => {
    const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
    fc.assert(
        fc.property(degrees(20), degrees(3), fc.nat(), (slope, error, seed) => {
            const before = measure(() => error + slope, seed);
            const after = measure(() => error - slope, seed + 1);
            expect(offsetFromHalfTurn(before, after).offset.rollDeg).toBeCloseTo(
                error,
                1
            );
        })
    );
});

test("the jolt of the tap is left out", () => {
    expect(measure((t) => (t < 500 ? 5 : 1)).rollDeg).toBeCloseTo(1, 1);
});

test.each([
    ["drifts", (t) => t / 2000],
    ["trembles", (t) => Math.sin(t / 20)]
])("a phone that %s is refused", (_, rollAt) => {
    expect(measure(rollAt)).toEqual({ problem: "moving" });
});

test("so is one that changed side, or was not turned on a slope", () => {
    expect(offsetFromHalfTurn(flat(1), { ...flat(1), side: "left" }).problem).toBe(
        "otherSide"
    );
    expect(offsetFromHalfTurn(flat(8), flat(8)).problem).toBe("notTurned");
});
