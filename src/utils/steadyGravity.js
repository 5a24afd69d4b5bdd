import { toRadians } from "./angles.js";
import { vec3 } from "./glMatrix.cjs";

const LONGEST_AVERAGE_MS = 1200;
const NEWEST_SAMPLES = 5;

/** The jitter is the usual angle between two samples. This is an ordinary phone's. */
const FIRST_JITTER = toRadians(0.17);
const LEAST_JITTER = toRadians(0.05);
const JITTER_LEARNING = 0.02;

/** Noise alone all but never takes the newest samples this many jitters from the rest. */
const MOVED_JITTERS = 1.2;

/** An acceleration as a unit vector, or null if it is broken. */
export const upOf = (accel) => {
    const length = vec3.length(accel);
    return length > 0 && length < Infinity ? vec3.scale([], accel, 1 / length) : null;
};

export const meanUp = (samples) => {
    const sum = samples.reduce((total, { up }) => vec3.add(total, total, up), [0, 0, 0]);
    return vec3.normalize(sum, sum);
};

/**
 * Turns each accelerometer sample into a steady unit vector that points up. At rest it is
 * a long average. Once the phone moves, the older samples are dropped, so it does not lag.
 */
export const createSteadyGravity = () => {
    let samples = [];
    let jitter = FIRST_JITTER;
    let steady = null;

    const learnJitter = (up, previous) => {
        // Capped, so that one jolt is not mistaken for a noisy sensor.
        const step = Math.min(vec3.distance(up, previous), 3 * jitter);
        jitter = Math.max(LEAST_JITTER, jitter + JITTER_LEARNING * (step - jitter));
    };

    return ({ t, accel }) => {
        const up = upOf(accel);
        if (!up) return steady;

        const previous = samples.at(-1)?.up ?? up;
        samples = samples.filter((sample) => Math.abs(t - sample.t) < LONGEST_AVERAGE_MS);
        samples.push({ t, up });
        steady = meanUp(samples);

        const newest = samples.slice(-NEWEST_SAMPLES);
        if (vec3.distance(meanUp(newest), steady) > MOVED_JITTERS * jitter) {
            samples = newest;
            steady = meanUp(newest);
        } else {
            learnJitter(up, previous);
        }
        return steady;
    };
};
