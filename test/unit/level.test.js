import * as fc from "fast-check";

import {
    LEVEL_TRAVEL,
    bubblePosition,
    createArrivalCheck,
    readLevel,
    sideToRaise,
    slopePercent
} from "@/utils/level";
import { restingSide } from "@/utils/levelSides";

import { attitudeOf, inPhoneAxes } from "../../dev/phone/pose";

const upAt = (pose) => inPhoneAxes([0, 0, 1], attitudeOf(pose));

const read = (pose, reference = null) => {
    const up = upAt(pose);
    return readLevel({
        side: reference?.side ?? restingSide(up),
        up,
        reference,
        calibration: {}
    });
};

const lockedAt = (pose) => {
    const { side, tilt } = read(pose);
    return { side, ...tilt };
};

const angle = fc.integer({ min: -1800, max: 1800 }).map((tenths) => tenths / 10);
const anyPose = fc.record({ pitch: angle, roll: angle });

test("level means under 0.5° on both axes", () => {
    expect(read({ roll: 0.4, pitch: 0.4 }).isLevel).toBe(true);
    expect(read({ roll: 0.4, pitch: 0.5 }).isLevel).toBe(false);
    expect(read({ roll: -0.5 }).isLevel).toBe(false);
});

test.each([
    [
        [3, 0.4, 0.8, 0.3, 1.2, 0.2],
        [0.4, 0.2]
    ],
    [[0.1, 0.9, 0.2, 1, 0.3], []],
    [[0.8, 0.3], [0.3]]
])("deviations of %j beep at %j", (deviations, beeps) => {
    const hasArrived = createArrivalCheck();
    expect(deviations.filter((roll) => hasArrived(read({ roll })))).toEqual(beeps);
});

test.each([
    [{ roll: 3, pitch: 1 }, "flat", "left"],
    [{ roll: -3, pitch: 1 }, "flat", "right"],
    [{ roll: 1, pitch: 3 }, "flat", "bottom"],
    [{ roll: 179, pitch: -3 }, "faceDown", "top"]
])("%j lies %s, with its %s side low", (pose, side, low) => {
    expect(read(pose).side).toBe(side);
    expect(sideToRaise(read(pose))).toBe(low);
});

test.each([
    ["bottom", 0],
    ["left", 90],
    ["top", 180],
    ["right", 270]
])(
    "on its %s edge with the left end 1.5° low, it says to raise the left",
    (side, turnDeg) => {
        // Turning an upright phone anticlockwise lowers whichever end is on the left.
        const turn = ((turnDeg + 1.5) * Math.PI) / 180;
        const up = [Math.sin(turn), Math.cos(turn), 0.1];
        const reading = readLevel({
            side: restingSide(up),
            up,
            reference: null,
            calibration: {}
        });
        expect(reading).toMatchObject({ side, x: 1.5, y: 0 });
        expect(sideToRaise(reading)).toBe("left");
    }
);

test("wavering around 45° changes no view", () => {
    let side;
    const sides = [0, 44, 50, 40, 50, 60, 50, 40, 50, 30].map(
        (pitch) => (side = restingSide(upAt({ pitch }), side))[0]
    );
    expect(sides.join("")).toBe("fffffbbbbf");
});

test("a reference locked at any angle reads level there", () => {
    fc.assert(fc.property(anyPose, (pose) => read(pose, lockedAt(pose)).worstDeg === 0));
});

test("a pose that mirrors the reference does not pass for it", () => {
    expect(read({ pitch: 140 }, lockedAt({ pitch: 40 })).y).toBe(100);
    expect(read({}, lockedAt({ pitch: 90 }))).toBeNull();
});

test("the bubble floats to the high side, within the vial, and inside the ring when level", () => {
    const nearLevel = anyPose.map(({ pitch, roll }) => ({
        pitch: pitch / 300,
        roll: roll / 300
    }));
    fc.assert(
        fc.property(fc.oneof(anyPose, nearLevel), (pose) => {
            const reading = read(pose);
            const { x, y } = bubblePosition(reading);
            expect(x * reading.x + y * reading.y).toBeGreaterThanOrEqual(0);
            expect(Math.hypot(x, y)).toBeLessThan(
                (reading.isLevel ? LEVEL_TRAVEL : 1) + 1e-9
            );
        })
    );
});

test("slope is rise over run", () => {
    expect(slopePercent(-45)).toBeCloseTo(100);
    expect(slopePercent(3)).toBeCloseTo(5.24);
    expect(slopePercent(90)).toBeNull();
});
