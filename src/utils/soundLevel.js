/** @typedef {{ samples: Float32Array, sampleRate: number }} SoundBuffer */

export const SOUND_DB = { min: 30, max: 130 };
export const WINDOW_MS = 50;

const FULL_SCALE_DB = 94;

/** The level of a power (RMS squared), unclamped: digital silence is −Infinity. */
export const toDecibels = (power) => 10 * Math.log10(power) + FULL_SCALE_DB;

export const samplesPerWindow = (sampleRate) =>
    Math.round((sampleRate * WINDOW_MS) / 1000);

const sumOfSquares = (samples) => {
    let sum = 0;
    for (let i = 0, count = samples.length; i < count; i++) {
        const sample = samples[i];
        sum += sample * sample;
    }
    // Broken samples are rare, so they are looked for only once they have spoilt a sum.
    return Number.isFinite(sum) ? sum : sumOfSquares(samples.filter(Number.isFinite));
};

/**
 * Cuts a stream into 50 ms windows. Only a sum and a count outlive each buffer.
 *
 * @returns {(buffer: SoundBuffer) => number[]} The power of each window that it completes.
 */
export const createPowerWindows = () => {
    let sum = 0;
    let count = 0;

    return ({ samples, sampleRate }) => {
        const size = samplesPerWindow(sampleRate);
        const powers = [];

        for (let start = 0; start < samples.length;) {
            // A window can already be overfull when the sample rate has just dropped.
            const part = samples.subarray(
                start,
                start + (size > count ? size - count : 1)
            );
            sum += sumOfSquares(part);
            count += part.length;
            start += part.length;

            if (count >= size) {
                powers.push(sum / count);
                sum = 0;
                count = 0;
            }
        }
        return powers;
    };
};
