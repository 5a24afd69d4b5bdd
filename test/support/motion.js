import { vec3 } from "gl-matrix";

import { EARTH_FIELD, GRAVITY, inPhoneAxes, turnRate } from "../../dev/phone/pose.js";
import { createRandom } from "../../dev/phone/random.js";
import { toRadians } from "../../src/utils/angles.js";
import { clamp, range } from "../../src/utils/numbers.js";

/** One standard deviation per sample, on each axis of an ordinary phone's sensors. */
export const PHONE_NOISE = { accel: 0.015, gyro: 0.002, field: 0.4 };

/** Raw samples of a phone in motion. `attitudeAt` and `fieldAt` take a time in seconds. */
export const simulateMotion = ({
    seconds,
    attitudeAt,
    fieldAt = () => EARTH_FIELD,
    hz = 50,
    hasGyro = true,
    gyroBias = [0, 0, 0],
    accelOffset = [0, 0, 0],
    noise = { accel: 0, gyro: 0, field: 0 },
    seed = 1
}) => {
    const { normal } = createRandom(seed);
    const noisy = (vector, size) => vector.map((value) => value + size * normal());

    return range(0, seconds * hz).map((i) => {
        const attitude = attitudeAt(i / hz);
        const up = inPhoneAxes(GRAVITY, attitude);
        const rate = turnRate(attitudeAt((i - 1) / hz), attitude, 1 / hz);
        return {
            t: (i * 1000) / hz,
            accel: noisy(vec3.add([], up, accelOffset), noise.accel),
            gyro: hasGyro ? noisy(vec3.add([], rate, gyroBias), noise.gyro) : null,
            field: noisy(inPhoneAxes(fieldAt(i / hz), attitude), noise.field)
        };
    });
};

/** From 0 before `start` to 1 after `end`. */
export const ramp = (s, start, end) =>
    clamp((s - start) / (end - start), { min: 0, max: 1 });

/** The Earth's field, turned about the vertical and scaled. */
export const wrongField = (degrees, scale = 1) =>
    vec3.scale([], vec3.rotateZ([], EARTH_FIELD, [0, 0, 0], toRadians(-degrees)), scale);
