import { quat, vec3 } from "gl-matrix";

import { toRadians } from "../../src/utils/angles.js";

// The world's axes: x magnetic east, y magnetic north, z up.
export const GRAVITY = [0, 0, 9.81];
export const EARTH_FIELD = [0, 20, -45];

/**
 * The rotation from phone to world. Degrees, applied in this order: heading turns the
 * phone clockwise, pitch raises its top edge and roll raises its right edge.
 */
export const attitudeOf = ({ heading = 0, pitch = 0, roll = 0 }) => {
    const attitude = [0, 0, 0, 1];
    quat.rotateZ(attitude, attitude, toRadians(-heading));
    quat.rotateX(attitude, attitude, toRadians(pitch));
    return quat.rotateY(attitude, attitude, toRadians(-roll));
};

/** A vector of the world, as the phone's sensors see it. */
export const inPhoneAxes = (worldVector, attitude) =>
    vec3.transformQuat([], worldVector, quat.conjugate([], attitude));

/** What a gyroscope reads, in rad/s, while the phone turns from one attitude to another. */
export const turnRate = (from, to, seconds) => {
    const [x, y, z, w] = quat.multiply([], quat.conjugate([], from), to);
    const angle = 2 * Math.atan(Math.hypot(x, y, z) / w);
    return vec3.scale([], vec3.normalize([], [x, y, z]), angle / seconds);
};
