/** @typedef {{ samples: Float32Array, sampleRate: number }} SoundBuffer */

/**
 * @typedef {object} SoundWindow 50 ms of sound.
 * @property {number} power The mean of its squared samples: RMS squared.
 * @property {number} offset The mean of its samples.
 * @property {number} peak The size of its largest sample.
 */

export const SOUND_DB = { min: 30, max: 130 };
export const WINDOW_MS = 50;

const FULL_SCALE_DB = 94;
const NO_SAMPLES = { count: 0, sum: 0, squares: 0, largestSquare: 0 };

/** The level of a power, unclamped: digital silence is −Infinity. */
export const toDecibels = (power) => 10 * Math.log10(power) + FULL_SCALE_DB;

export const samplesPerWindow = (sampleRate) =>
    Math.round((sampleRate * WINDOW_MS) / 1000);

const addUp = ({ count, sum, squares, largestSquare }, samples) => {
    for (let i = 0, { length } = samples; i < length; i++) {
        const sample = samples[i];
        // Skips NaN and Infinity. Without a JIT, a call for every sample is too slow.
        if (sample * 0 !== 0) continue;

        const square = sample * sample;
        sum += sample;
        squares += square;
        if (square > largestSquare) largestSquare = square;
    }
    return { count: count + samples.length, sum, squares, largestSquare };
};

const toWindow = ({ count, sum, squares, largestSquare }) => ({
    power: squares / count,
    offset: sum / count,
    peak: Math.sqrt(largestSquare)
});

/**
 * Cuts a stream into 50 ms windows. Only running totals outlive each buffer.
 *
 * @returns {(buffer: SoundBuffer) => SoundWindow[]} The windows that a buffer completes.
 */
export const createWindows = () => {
    let totals = NO_SAMPLES;

    return ({ samples, sampleRate }) => {
        const size = samplesPerWindow(sampleRate);
        const windows = [];
        let start = 0;

        while (start < samples.length) {
            // A window can already be overfull when the sample rate has just dropped.
            const end = start + Math.max(1, size - totals.count);
            totals = addUp(totals, samples.subarray(start, end));
            start = end;

            if (totals.count >= size) {
                windows.push(toWindow(totals));
                totals = NO_SAMPLES;
            }
        }
        return windows;
    };
};
