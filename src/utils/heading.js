import { turnBetween, wrapDegrees } from "./angles.js";
import { createAttitudeFilter } from "./attitude.js";
import { createAccuracyGrader } from "./headingAccuracy.js";
import { createNorthFinder } from "./north.js";
import { sightAzimuth } from "./sight.js";
import { createBriefHold, smoothingShare } from "./steadying.js";

/**
 * Turns motion samples into a magnetic heading. `update({ t, accel, gyro, field }, sight)`
 * gives `{ deg, accuracy }`, or null while there is no heading. Units are ms, m/s², rad/s
 * and µT; `gyro` and `field` may be null; `sight` is `"dial"` or `"camera"`.
 */
export const createHeadingTracker = () => {
    const filter = createAttitudeFilter();
    const finder = createNorthFinder();
    const grader = createAccuracyGrader();
    const hold = createBriefHold();
    let reading = null;

    const read = ({ attitude, seconds }, { northDeg, stray }, sight) => {
        const target = sightAzimuth(attitude, sight) - northDeg;
        const from = reading?.deg ?? target;
        return {
            deg: wrapDegrees(from + smoothingShare(seconds) * turnBetween(from, target)),
            accuracy: grader.update(stray, seconds)
        };
    };

    const update = (sample, sight) => {
        const step = filter.update(sample);
        const north = step && finder.update(step);
        const next = hold(north && read(step, north, sight), sample.t);
        if (reading && !next) grader.distrust();
        reading = next;
        return reading;
    };

    return { update };
};
