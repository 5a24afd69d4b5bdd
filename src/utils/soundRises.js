import { createBassBand } from "./bassBand.js";
import { mean } from "./numbers.js";
import { WINDOW_MS, createPowerWindows, toDecibels } from "./soundLevel.js";

/**
 * How far a window stands over the 1 s rolling mean, and over the window before it.
 *
 * @typedef {{ riseDb: number, stepDb: number }} Rise
 */

const MEAN_WINDOWS = 1000 / WINDOW_MS;

/** A microphone fades in as it opens, and its first window may be part silence. */
const SETTLING_WINDOWS = 4;

/** Under the smallest step of 16-bit audio. */
const SILENCE_DB = 0;

const NO_RISE = { riseDb: 0, stepDb: 0 };

const createRollingRise = () => {
    const levels = [];
    let heard = 0;

    return (power) => {
        const db = Math.max(SILENCE_DB, toDecibels(power));
        if (++heard <= SETTLING_WINDOWS) {
            levels.push(db);
            levels.fill(Math.max(...levels));
            return NO_RISE;
        }

        const rise = { riseDb: db - mean(levels), stepDb: db - levels.at(-1) };
        levels.push(db);
        if (levels.length > MEAN_WINDOWS) levels.shift();
        return rise;
    };
};

/**
 * Digital silence before any sound, or after a second of unbroken sound, is the microphone
 * dropping out: in the mean, it would make a beat of the room's return. Silence between
 * short sounds is a noise gate closing between beats, and counts.
 */
const createDropoutCheck = () => {
    let soundWindows = Infinity;
    let wasSilent = true;

    return (power) => {
        const isSilent = toDecibels(power) < SILENCE_DB;
        if (!isSilent) soundWindows = wasSilent ? 1 : soundWindows + 1;
        wasSilent = isSilent;
        return isSilent && soundWindows >= MEAN_WINDOWS;
    };
};

/**
 * Follows the level of a stream, as a whole and in the bass.
 *
 * @returns {(samples: Float32Array) => { overall: Rise, bass: Rise }[]} One per 50 ms.
 */
export const createSoundRises = (sampleRate) => {
    const bassOf = createBassBand(sampleRate);
    const overallPowersIn = createPowerWindows();
    const bassPowersIn = createPowerWindows();
    const overallRise = createRollingRise();
    const bassRise = createRollingRise();
    const isDropout = createDropoutCheck();

    return (samples) => {
        const bassPowers = bassPowersIn(bassOf(samples));
        return overallPowersIn({ samples, sampleRate }).map((power, i) =>
            isDropout(power)
                ? { overall: NO_RISE, bass: NO_RISE }
                : { overall: overallRise(power), bass: bassRise(bassPowers[i]) }
        );
    };
};
