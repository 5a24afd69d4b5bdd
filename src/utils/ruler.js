import { quat, vec3 } from "gl-matrix";

import { toRadians } from "./angles.js";
import { createAttitudeFilter } from "./attitude.js";
import { cameraAxis, elevationOf } from "./sight.js";

/** Along the long side of the picture, for the usual 26 mm-equivalent main camera. */
export const VERTICAL_FOV_DEG = 67;

const LEAST_DEPRESSION_DEG = 30;

/** Follows where the phone aims: `update(sample)` gives its attitude, or null. */
export const createAimTracker = () => {
    const filter = createAttitudeFilter();
    let aim = null;

    const update = (sample) => {
        aim = filter.update(sample)?.attitude ?? aim;
        return aim && [...aim];
    };

    return { update };
};

const meetSurface = (attitude, heightM) => {
    const axis = cameraAxis(attitude);
    return vec3.scale(axis, axis, heightM / -axis[2]);
};

/** Where the camera's axis meets the surface, or null if it is aimed too high. */
export const surfacePoint = (attitude, heightM) => {
    if (-elevationOf(cameraAxis(attitude)) < LEAST_DEPRESSION_DEG - 1e-6) return null;
    const [x, y] = meetSurface(attitude, heightM);
    return { x, y, z: -heightM };
};

/** The distance between two aimed points, with its margin. */
export const estimateGap = (attitudeA, attitudeB, heightM) => {
    const a = meetSurface(attitudeA, heightM);
    const b = meetSurface(attitudeB, heightM);
    const distanceM = vec3.distance(a, b);
    return { distanceM, marginM: Math.hypot(0.1 * distanceM, 0.1 * vec3.angle(a, b)) };
};

/** Where a point appears in the picture, or null behind the camera. */
export const projectToView = ({ x, y, z }, attitude) => {
    const [right, up, back] = vec3.transformQuat(
        [],
        [x, y, z],
        quat.conjugate([], attitude)
    );
    if (back >= 0) return null;
    const viewHeight = -back * 2 * Math.tan(toRadians(VERTICAL_FOV_DEG / 2));
    return { x: right / viewHeight, y: -up / viewHeight };
};
