import { clamp } from "./numbers.js";

// How far the field strays from the usual one, in its tolerances.
const FAIR_STRAY = 1;
const POOR_STRAY = 1.5;

const FALL_S = 0.75;
const RECOVER_S = 1.5;
const DOUBT = { min: 0, max: 1 };

/**
 * Grades the field: 3 as usual, 2 a little off, 1 disturbed, 0 not the Earth's. Doubt has to
 * fill up before the grade falls below 2, and drain away before it returns, so a hint that
 * follows the grade cannot flicker.
 */
export const createAccuracyGrader = () => {
    let doubt = null;
    let isLow = false;

    const update = (stray, seconds) => {
        const isPoor = stray > (isLow ? FAIR_STRAY : POOR_STRAY);
        const change = isPoor ? seconds / FALL_S : -seconds / RECOVER_S;
        doubt = doubt === null ? Number(isPoor) : clamp(doubt + change, DOUBT);
        isLow = isLow ? doubt > DOUBT.min : doubt === DOUBT.max;

        if (isLow) return stray === Infinity ? 0 : 1;
        return stray > FAIR_STRAY ? 2 : 3;
    };

    /** A field that was there and has gone must earn its grade again. */
    const distrust = () => {
        doubt = DOUBT.max;
        isLow = true;
    };

    return { update, distrust };
};
