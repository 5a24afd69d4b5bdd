import * as fc from "fast-check";

import {
    VERTICAL_FOV_DEG,
    createAimTracker,
    estimateGap,
    projectToView,
    surfacePoint
} from "@/utils/ruler";

import { EARTH_FIELD, attitudeOf } from "../../dev/phone/pose";
import { PHONE_NOISE, wrongField } from "../support/motion";
import { aimAlong, measureGap } from "../support/rulerMotion";

const heightM = 1.2;

const aimAt = (x, y) => aimAlong([x, y, -heightM]);

const near = (point) =>
    Object.fromEntries(
        Object.entries(point).map(([axis, value]) => [axis, expect.closeTo(value, 6)])
    );

test("a point is where the camera's axis meets the surface", () => {
    expect(surfacePoint(attitudeOf({ heading: 90, pitch: 45 }), 1.2)).toEqual(
        near({ x: 1.2, y: 0, z: -1.2 })
    );
});

test("there is no surface until the camera points 30° below the horizon", () => {
    const hasSurface = (pitch) => surfacePoint(attitudeOf({ pitch }), heightM) !== null;
    expect([0, 60, 60.1, 90, 180].map(hasSurface)).toEqual([
        true,
        true,
        false,
        false,
        false
    ]);
});

describe.each([
    ["across the view", aimAt(-0.15, 0.9), aimAt(0.15, 0.9)],
    ["away from the user", aimAt(0.7, 0), aimAt(1, 0)],
    ["from straight below", aimAt(0, 0), aimAt(-0.18, -0.24)]
])("30 cm %s", (_, from, to) => {
    test.each([
        ["with a gyroscope", { noise: PHONE_NOISE }],
        ["tapped as the turn ends", { waitS: 0.02 }],
        ["without a gyroscope", { hasGyro: false, noise: PHONE_NOISE }],
        ["without one, tapped soon", { hasGyro: false, waitS: 0.25 }],
        [
            "as a magnet comes near",
            { fieldAt: (s) => (s < 1.2 ? EARTH_FIELD : wrongField(70, 1.2)) }
        ],
        [
            "as a magnet leaves",
            { fieldAt: (s) => (s < 1.2 ? wrongField(70, 3) : EARTH_FIELD), waitS: 30 }
        ]
    ])("reads within 1 cm %s", (__, scene) => {
        const { distanceM } = measureGap({ from, to, heightM, ...scene });
        expect(Math.abs(distanceM - 0.3)).toBeLessThan(0.01);
    });

    test("has a margin of 3–5 cm", () => {
        const { marginM } = estimateGap(from, to, heightM);
        expect(marginM).toBeGreaterThan(0.03);
        expect(marginM).toBeLessThan(0.05);
    });
});

test("the margin grows with the gap, and with its distance from the user", () => {
    const margin = (fromY, toY) =>
        estimateGap(aimAt(0, fromY), aimAt(0, toY), heightM).marginM;
    expect(margin(0.2, 1.2)).toBeGreaterThan(2 * margin(0.2, 0.5));
    expect(margin(1.7, 2)).toBeGreaterThan(1.5 * margin(0.2, 0.5));
});

test("a gap is Euclidean, has a margin even when empty, and is the same from either end", () => {
    const metres = fc.integer({ min: -140, max: 140 }).map((cm) => cm / 100);
    fc.assert(
        fc.property(metres, metres, metres, metres, (ax, ay, bx, by) => {
            const gap = estimateGap(aimAt(ax, ay), aimAt(bx, by), heightM);
            expect(gap.distanceM).toBeCloseTo(Math.hypot(bx - ax, by - ay), 6);
            expect(gap.marginM).toBeGreaterThan(0.01);
            expect(estimateGap(aimAt(bx, by), aimAt(ax, ay), heightM)).toEqual(near(gap));
        }),
        { examples: [[0, 0, 0, 0]] }
    );
});

test("there is no aim when nothing can tell how far the phone turns", () => {
    const sample = { t: 0, accel: [0, 0, 9.81], gyro: null, field: null };
    expect(createAimTracker().update(sample)).toBeNull();
    expect(createAimTracker().update({ ...sample, gyro: [0, 0, 0] })).toHaveLength(4);
});

test("a point leaves the centre of the view as the camera turns from it", () => {
    const point = surfacePoint(attitudeOf({}), heightM);
    const seenAt = (pose) => projectToView(point, attitudeOf(pose));
    expect(seenAt({})).toEqual(near({ x: 0, y: 0 }));
    expect(seenAt({ pitch: VERTICAL_FOV_DEG / 2 })).toEqual(near({ x: 0, y: 0.5 }));
    expect(seenAt({ roll: VERTICAL_FOV_DEG / 2 })).toEqual(near({ x: -0.5, y: 0 }));
    expect(seenAt({ pitch: 120 })).toBeNull();
});
