import { turnBetween } from "./angles.js";
import { azimuthOf } from "./sight.js";
import { createUsualField } from "./usualField.js";

// Each is one standard deviation. Indoors the field is some 10° out, and stays out the
// same way for seconds, so samples closer together than that add little.
const FIELD_ERROR_DEG = 10;
const FIELD_ERROR_LASTS_S = 5;
const GYRO_WANDER_DEG_PER_ROOT_S = 1.5;
const GYRO_DRIFT_DEG_PER_S = 0.3;
const DRIFT_WANDER_PER_ROOT_S = 0.01;

// Wide, because north itself may be the one that is wrong.
const AZIMUTH_TOLERANCE_DEG = 45;
// Magnetometers run 15–40 ms behind gyroscopes, so they mislead during a quick turn.
const TURN_TOLERANCE_DEG_PER_S = 90;

const UNKNOWN_VARIANCE = 1e8;

/**
 * A Kalman filter for two numbers: the azimuth of north in the attitude filter's world, and
 * how fast the gyroscope's bias makes it drift. The further a field strays from the usual
 * one, the less it counts. `update(step)` gives `{ northDeg, missDeg, stray }`,
 * where `missDeg` is how far the field pointed from north, or null if there is no field.
 */
export const createNorthEstimate = () => {
    const usualField = createUsualField();
    let northDeg = null;
    let drift = 0;
    let variance = UNKNOWN_VARIANCE;
    let covariance = 0;
    let driftVariance = GYRO_DRIFT_DEG_PER_S ** 2;

    const forget = () => {
        northDeg = null;
        variance = UNKNOWN_VARIANCE;
        covariance = 0;
    };

    const predict = ({ seconds, unseenDeg }) => {
        northDeg += drift * seconds;
        variance += (2 * covariance + GYRO_WANDER_DEG_PER_ROOT_S ** 2) * seconds;
        variance += unseenDeg ** 2;
        covariance += driftVariance * seconds;
        driftVariance += DRIFT_WANDER_PER_ROOT_S ** 2 * seconds;
    };

    const correct = (missDeg, weight) => {
        const gain = weight / (weight * variance + FIELD_ERROR_DEG ** 2);
        northDeg += gain * variance * missDeg;
        drift += gain * covariance * missDeg;
        driftVariance -= gain * covariance ** 2;
        covariance *= 1 - gain * variance;
        variance *= 1 - gain * variance;
    };

    const update = (step) => {
        if (step.carried && northDeg !== null) predict(step);
        else forget();
        if (!step.field) return null;

        const fieldDeg = azimuthOf(step.field);
        northDeg ??= fieldDeg;
        const missDeg = turnBetween(northDeg, fieldDeg);
        const stray = usualField.update(step.field, step.seconds);
        const doubt =
            stray ** 2 +
            (step.degPerS / TURN_TOLERANCE_DEG_PER_S) ** 2 +
            missDeg ** 2 / (AZIMUTH_TOLERANCE_DEG ** 2 + variance);
        correct(missDeg, (Math.exp(-doubt / 2) * step.seconds) / FIELD_ERROR_LASTS_S);
        return { northDeg, missDeg, stray };
    };

    return { update };
};
