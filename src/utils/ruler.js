import { toRadians } from "./angles.js";
import { createAttitudeFilter } from "./attitude.js";
import { quat, vec3 } from "./glMatrix.cjs";
import { gapMargin } from "./rulerMargin.js";
import { cameraAxis, elevationOf, inPhone } from "./sight.js";
import { createBriefHold, smoothingShare } from "./steadying.js";

/** Along the long side of the picture, for the usual 26 mm-equivalent main camera. */
export const VERTICAL_FOV_DEG = 67;

const LEAST_DEPRESSION_DEG = 30;
const ROUNDING_DEG = 1e-6;

// Far more than a magnetometer's jitter.
const CLEAR_MOVE = toRadians(10);

/** Smooths jitter away, but keeps up with a real move, so that a quick tap lands true. */
const steadied = (aim, { attitude, seconds }) => {
    const move = 2 * Math.acos(Math.min(1, Math.abs(quat.dot(aim, attitude))));
    const share = Math.min(1, smoothingShare(seconds) + (move / CLEAR_MOVE) ** 2);
    return quat.normalize([], quat.slerp([], aim, attitude, share));
};

/** Follows where the phone aims: `update(sample)` gives its attitude, or null. */
export const createAimTracker = () => {
    const filter = createAttitudeFilter();
    const hold = createBriefHold();
    let aim = null;

    const follow = (step) => (aim && !step.carried ? steadied(aim, step) : step.attitude);

    const update = (sample) => {
        const step = filter.update(sample);
        aim = hold(step && follow(step), sample.t);
        return aim && [...aim];
    };

    return { update };
};

const meetSurface = (attitude, heightM) => {
    const axis = cameraAxis(attitude);
    return vec3.scale(axis, axis, heightM / -axis[2]);
};

/** Where the camera's axis meets the surface, in metres from it; null if aimed too high. */
export const surfacePoint = (attitude, heightM) => {
    const depressionDeg = -elevationOf(cameraAxis(attitude));
    if (depressionDeg < LEAST_DEPRESSION_DEG - ROUNDING_DEG) return null;
    const [x, y] = meetSurface(attitude, heightM);
    return { x, y, z: -heightM };
};

/** The distance between two aimed points of the surface, with its ± margin. */
export const estimateGap = (attitudeA, attitudeB, heightM) => {
    const a = meetSurface(attitudeA, heightM);
    const b = meetSurface(attitudeB, heightM);
    return { distanceM: vec3.distance(a, b), marginM: gapMargin(a, b) };
};

/** Where a point appears, in view heights right of and below the centre; null if behind. */
export const projectToView = ({ x, y, z }, attitude) => {
    const [right, up, back] = inPhone([x, y, z], attitude);
    if (back >= 0) return null;
    const viewHeight = -back * 2 * Math.tan(toRadians(VERTICAL_FOV_DEG / 2));
    return { x: right / viewHeight, y: -up / viewHeight };
};
