import { vec3 } from "./glMatrix.cjs";
import { isWithin, median } from "./numbers.js";
import { elevationOf } from "./sight.js";

// The Earth's field is 22–67 µT, and a sensor may read it a few percent out.
const EARTH_UT = { min: 21, max: 69 };

const STRENGTH_TOLERANCE = 0.1;
const DIP_TOLERANCE_DEG = 8;
const MEMORY_S = 60;

export const couldBeEarths = (field) => isWithin(vec3.length(field), EARTH_UT);

/**
 * Learns the usual strength and dip of the field: their medians over the last minute.
 * `update(field, seconds)` gives how far a field strays from them, in tolerances, or
 * Infinity if it cannot be the Earth's.
 */
export const createUsualField = () => {
    const history = [];
    let usual = null;
    let sinceNoteS = Infinity;

    const note = (strength, dip) => {
        if (history.push({ strength, dip }) > MEMORY_S) history.shift();
        usual = {
            strength: median(history.map((past) => past.strength)),
            dip: median(history.map((past) => past.dip))
        };
        sinceNoteS = 0;
    };

    const update = (field, seconds) => {
        if (!couldBeEarths(field)) return Infinity;

        const strength = vec3.length(field);
        const dip = -elevationOf(field);
        sinceNoteS += seconds;
        if (sinceNoteS >= 1) note(strength, dip);
        return Math.hypot(
            (strength / usual.strength - 1) / STRENGTH_TOLERANCE,
            (dip - usual.dip) / DIP_TOLERANCE_DEG
        );
    };

    return { update };
};
