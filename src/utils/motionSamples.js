import { toRadians } from "./angles.js";
import { vec3 } from "./glMatrix.cjs";

// Past the range of any phone's sensor, so only a glitch reads more.
const MOST_ACCEL = 300;
const MOST_RAD_PER_S = 100;
const MOST_FIELD_UT = 10000;

const CLEAR_TILT = toRadians(2);
const SAME_STRENGTH = 0.002;

const readable = (vector, most) => (vector && vec3.length(vector) < most ? vector : null);

const pointing = (vector) => (vector && vec3.length(vector) > 0 ? vector : null);

// A turn moves the field and keeps its strength, which a magnet hardly ever does.
const hasTurned = (from, to) => {
    if (vec3.angle(from.accel, to.accel) > CLEAR_TILT) return true;
    const growth = Math.abs(vec3.length(to.field) - vec3.length(from.field));
    return growth < SAME_STRENGTH * vec3.distance(from.field, to.field);
};

/**
 * Makes a function that gives a sample back with null for each reading that is no use.
 * That includes a gyroscope that has only ever read zero, though the phone has turned.
 */
export const createSampleCheck = () => {
    let first = null;
    let hasSpun = false;
    let isStuck = false;

    return ({ t, accel, gyro, field }) => {
        const sample = {
            t: Number.isFinite(t) ? t : null,
            accel: pointing(readable(accel, MOST_ACCEL)),
            gyro: readable(gyro, MOST_RAD_PER_S),
            field: pointing(readable(field, MOST_FIELD_UT))
        };
        hasSpun ||= pointing(sample.gyro) !== null;
        if (hasSpun) return sample;

        if (!isStuck && sample.accel && sample.gyro && sample.field) {
            first ??= { accel: [...accel], field: [...field] };
            isStuck = hasTurned(first, sample);
        }
        return isStuck ? { ...sample, gyro: null } : sample;
    };
};
