import { createBassBand } from "./bassBand.js";
import { mean } from "./numbers.js";
import { WINDOW_MS, createWindows, toDecibels } from "./soundLevel.js";

/**
 * A window's level, and how far that stands over the mean of the second before it.
 *
 * @typedef {{ db: number, riseDb: number }} Rise
 */

const MEAN_WINDOWS = 1000 / WINDOW_MS;

/** Under the smallest step of 16-bit audio. It gives silence a level to average. */
const SILENT_POWER = 1e-10;

const createRollingRise = () => {
    const levels = [];

    return ({ power, offset }) => {
        // A window's offset is rumble too deep to hear, whose swells would pass for beats.
        const db = toDecibels(Math.max(SILENT_POWER, power - offset ** 2));
        const riseDb = levels.length > 0 ? db - mean(levels) : 0;

        levels.push(db);
        if (levels.length > MEAN_WINDOWS) levels.shift();
        return { db, riseDb };
    };
};

/**
 * Follows the level of a stream, as a whole and in the bass.
 *
 * @returns {(samples: Float32Array) => { overall: Rise, bass: Rise }[]} One per 50 ms.
 */
export const createSoundRises = (sampleRate) => {
    const bassOf = createBassBand(sampleRate);
    const overallWindowsIn = createWindows();
    const bassWindowsIn = createWindows();
    const overallRise = createRollingRise();
    const bassRise = createRollingRise();

    return (samples) => {
        const bassWindows = bassWindowsIn(bassOf(samples));
        return overallWindowsIn({ samples, sampleRate }).map((overallWindow, i) => ({
            overall: overallRise(overallWindow),
            bass: bassRise(bassWindows[i])
        }));
    };
};
