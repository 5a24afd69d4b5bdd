import { quat, vec3 } from "gl-matrix";

import { markRunning } from "./activity.js";
import { attitudeAt } from "./hand.js";
import { EARTH_FIELD, GRAVITY, attitudeOf, inPhoneAxes, turnRate } from "./pose.js";
import { getState, has } from "./state.js";
import { every, stopAll } from "./streams.js";

const INTERVAL_MS = 20;

// East and down, so that the magnet changes the field's direction and its strength.
const MAGNET_DIRECTION = [0.8, 0, -0.6];

const accelOf = (attitude) => {
    const mounting = attitudeOf(getState().sensorOffsetDeg);
    return inPhoneAxes(GRAVITY, quat.multiply([], attitude, mounting));
};

const fieldOf = (attitude) => {
    const { field, magnet } = getState();
    if (field) return [...field];
    const inWorld = vec3.scaleAndAdd([], EARTH_FIELD, MAGNET_DIRECTION, magnet);
    return inPhoneAxes(inWorld, attitude);
};

const watchHand = (onAttitude) =>
    stopAll(
        markRunning("motion"),
        every(INTERVAL_MS, (t) => has("tilt") && onAttitude(t, attitudeAt(t)))
    );

const watchGravity = (onSample) =>
    watchHand((t, attitude) => onSample({ t, accel: accelOf(attitude) }));

const watchAttitude = (onSample) => {
    let last = null;

    return watchHand((t, attitude) => {
        const rate = last
            ? turnRate(last.attitude, attitude, (t - last.t) / 1000)
            : [0, 0, 0];
        last = { t, attitude };
        onSample({
            t,
            accel: accelOf(attitude),
            gyro: has("gyroscope") ? rate : null,
            field: has("compass") ? fieldOf(attitude) : null
        });
    });
};

const motion = {
    hasTilt: async () => has("tilt"),
    hasCompass: async () => has("tilt") && has("compass"),
    hasGyroscope: async () => has("gyroscope"),
    watchGravity,
    watchAttitude
};

export default motion;
