import { toDegrees, toRadians } from "./angles.js";
import { quat, vec3 } from "./glMatrix.cjs";
import { createSampleCheck } from "./motionSamples.js";
import { azimuthOf, inPhone, inWorld } from "./sight.js";

const UP = [0, 0, 1];

// Long enough for the push and pull of a walk to cancel out.
const TILT_SETTLE_S = 3;
const BIAS_SETTLE_S = 60;
// No bias leans the estimate this far. It is a jolt, and teaches nothing.
const JOLT = toRadians(15);

const LONGEST_STEP_S = 0.5;
const GYRO_WAIT_S = 0.2;

/** Turns an attitude about a vector of the phone, by `scale` radians per unit of length. */
const turn = (attitude, vector, scale) => {
    const axis = vec3.normalize([], vector);
    const rotation = quat.setAxisAngle([], axis, vec3.length(vector) * scale);
    quat.normalize(attitude, quat.multiply(attitude, attitude, rotation));
};

/** The turn that would make the measured gravity vertical. */
const leanOf = (attitude, accel) => {
    const [x, y, z] = inWorld(accel, attitude);
    const angle = Math.atan2(Math.hypot(x, y), z);
    const side = Math.atan2(y, x);
    return inPhone([angle * Math.sin(side), -angle * Math.cos(side), 0], attitude);
};

/**
 * Follows the rotation from the phone to a level world. While the gyroscope carries it the
 * field plays no part, so no magnet can turn it, and that world's y need not be north.
 * `update(sample)` gives null for a sample that is no use, or else
 * - `attitude`, and the `field` in that world (null if there is none),
 * - the `seconds` since the last step, and whether the gyroscope `carried` this one,
 * - `degPerS`, how fast it turns, and `unseenDeg`, how far it may have between samples.
 */
export const createAttitudeFilter = () => {
    const check = createSampleCheck();
    const attitude = [0, 0, 0, 1];
    const bias = [0, 0, 0];
    let last = { t: -Infinity, gyro: null, field: [0, 1, 0] };
    let carriedS = 0;

    const followGyro = ({ accel, gyro }, seconds) => {
        turn(attitude, vec3.subtract([], gyro, bias), seconds);
        carriedS += seconds;

        // A plain average at first, so that a shaky start is soon forgotten.
        const share = seconds / Math.min(carriedS + seconds, TILT_SETTLE_S);
        const lean = leanOf(attitude, accel);
        turn(attitude, lean, share);
        if (carriedS > TILT_SETTLE_S && vec3.length(lean) < JOLT) {
            vec3.scaleAndAdd(bias, bias, lean, -share / BIAS_SETTLE_S);
        }
    };

    const followField = ({ accel, field }) => {
        carriedS = 0;
        turn(attitude, leanOf(attitude, accel), 1);
        if (!field) return;
        const slipDeg = azimuthOf(inWorld(field, attitude)) - azimuthOf(last.field);
        turn(attitude, inPhone(UP, attitude), toRadians(slipDeg));
    };

    const update = (raw) => {
        const sample = check(raw);
        const { t, accel, gyro } = sample;
        if (t === null || !accel || !(gyro || sample.field)) return null;

        // After a long gap, or a jump of the clock either way, it starts afresh.
        const isFresh = Math.abs(t - last.t) > LONGEST_STEP_S * 1000;
        const seconds = isFresh ? LONGEST_STEP_S : (t - last.t) / 1000;
        if (seconds <= 0 || (last.gyro && !gyro && seconds < GYRO_WAIT_S)) return null;

        const carried = gyro !== null && !isFresh;
        if (carried) followGyro(sample, seconds);
        else followField(sample);

        const field = sample.field && inWorld(sample.field, attitude);
        const degPerS = gyro ? toDegrees(vec3.length(gyro)) : 0;
        const rateChange = gyro && last.gyro ? vec3.distance(gyro, last.gyro) : 0;
        const unseenDeg = toDegrees(rateChange * seconds) / 2;
        last = { t, gyro, field: field ?? last.field };
        return { attitude: [...attitude], field, seconds, carried, degPerS, unseenDeg };
    };

    return { update };
};
