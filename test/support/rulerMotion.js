import { quat } from "gl-matrix";

import { attitudeOf } from "../../dev/phone/pose.js";
import { toDegrees } from "../../src/utils/angles.js";
import { createAimTracker, estimateGap } from "../../src/utils/ruler.js";
import { ramp, simulateMotion } from "./motion.js";

/** The attitude that aims the camera along a vector of the world. */
export const aimAlong = ([x, y, z]) =>
    attitudeOf({
        heading: toDegrees(Math.atan2(x, y)),
        pitch: toDegrees(Math.atan2(Math.hypot(x, y), -z))
    });

/** Holds one aim for a second, turns to another in half a second, and waits before B. */
export const measureGap = ({ from, to, heightM, waitS = 0.5, ...options }) => {
    const tracker = createAimTracker();
    const aims = simulateMotion({
        seconds: 1.5 + waitS,
        attitudeAt: (s) => quat.normalize([], quat.slerp([], from, to, ramp(s, 1, 1.5))),
        ...options
    }).map((sample) => ({ t: sample.t, aim: tracker.update(sample) }));
    return estimateGap(aims.findLast(({ t }) => t <= 1000).aim, aims.at(-1).aim, heightM);
};
