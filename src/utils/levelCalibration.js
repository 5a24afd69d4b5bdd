import { toDegrees } from "./angles.js";
import { vec3 } from "./glMatrix.cjs";
import { isEdge, restingSide, tiltOf } from "./levelSides.js";
import { mean } from "./numbers.js";
import { meanUp, upOf } from "./steadyGravity.js";

/** The tap that starts a measurement shakes the phone. */
const SETTLE_MS = 700;
const MEASURE_MS = 1500;

const MOST_SHAKE_DEG = 0.3;
const MOST_DRIFT_DEG = 0.12;

/** More than any camera bump: the phone was not turned, or not put back in its place. */
const MOST_OFFSET_DEG = 5;

const degreesApart = (a, b) => toDegrees(vec3.angle(a, b));

const isStill = (samples, centre) => {
    const half = samples.length / 2;
    const shake = mean(samples.map(({ up }) => degreesApart(up, centre)));
    const drift = degreesApart(
        meanUp(samples.slice(0, half)),
        meanUp(samples.slice(half))
    );
    return shake < MOST_SHAKE_DEG && drift < MOST_DRIFT_DEG;
};

/**
 * Takes accelerometer samples, and gives null until it has enough. Then it gives the
 * uncalibrated `{ side, rollDeg, pitchDeg }`, or `{ problem: "moving" }`.
 */
export const createStillMeasurement = () => {
    const samples = [];
    let startT = null;

    return ({ t, accel }) => {
        startT ??= t;
        const up = upOf(accel);
        if (up && t - startT >= SETTLE_MS) samples.push({ up });
        if (t - startT < SETTLE_MS + MEASURE_MS) return null;

        const centre = meanUp(samples);
        if (!isStill(samples, centre)) return { problem: "moving" };
        const side = restingSide(centre);
        return { side, ...tiltOf(side, centre) };
    };
};

/**
 * A half turn reverses the surface's slope but not the phone's own error, so the mean of
 * the two measurements is that error.
 *
 * @returns `{ side, offset }`, or `{ problem: "otherSide" | "notTurned" }`
 */
export const offsetFromHalfTurn = (before, after) => {
    const { side } = before;
    if (after.side !== side) return { problem: "otherSide" };

    const rollDeg = mean([before.rollDeg, after.rollDeg]);
    // On an edge, the lean is the hand's and not the phone's.
    const pitchDeg = isEdge(side) ? 0 : mean([before.pitchDeg, after.pitchDeg]);
    if (Math.hypot(rollDeg, pitchDeg) > MOST_OFFSET_DEG) return { problem: "notTurned" };
    return { side, offset: { rollDeg, pitchDeg } };
};
