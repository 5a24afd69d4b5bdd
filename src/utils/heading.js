import { vec3 } from "gl-matrix";

import { turnBetween, wrapDegrees } from "./angles.js";
import { createAttitudeFilter } from "./attitude.js";
import { isWithin } from "./numbers.js";
import { azimuthOf, sightAzimuth } from "./sight.js";

const ALPHA = 0.15;
const ALPHA_HZ = 50;
const NORTH_SETTLE_S = 8;
const EARTH_UT = { min: 22, max: 67 };

/** Turns motion samples into `{ deg, accuracy }`, or null while there is no heading. */
export const createHeadingTracker = () => {
    const filter = createAttitudeFilter();
    let north = 0;
    let reading = null;

    const update = (sample, sight) => {
        const step = filter.update(sample);
        if (!step?.field) return reading;

        const pull = step.carried ? step.seconds / NORTH_SETTLE_S : 1;
        north += pull * turnBetween(north, azimuthOf(step.field));
        const target = sightAzimuth(step.attitude, sight) - north;
        const from = reading?.deg ?? target;
        const share = 1 - (1 - ALPHA) ** (step.seconds * ALPHA_HZ);
        reading = {
            deg: wrapDegrees(from + share * turnBetween(from, target)),
            accuracy: isWithin(vec3.length(step.field), EARTH_UT) ? 3 : 0
        };
        return reading;
    };

    return { update };
};
