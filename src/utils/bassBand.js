import { samplesPerWindow } from "./soundLevel.js";

const HIGH_PASS_HZ = 100;
const LOW_PASS_HZ = 80;

/** Ample for bass, and a twenty-fourth of the filtering that 48 kHz would need. */
const FILTER_RATE_HZ = 2000;

/** A second-order Butterworth filter that works on samples in place. */
const createFilter = (pass, cornerHz, sampleRate) => {
    const k = Math.tan((Math.PI * cornerHz) / sampleRate);
    const a0 = k * k + Math.SQRT2 * k + 1;
    const a1 = (2 * (k * k - 1)) / a0;
    const a2 = (k * k - Math.SQRT2 * k + 1) / a0;
    const b0 = (pass === "low" ? k * k : 1) / a0;
    const b1 = (pass === "low" ? 2 : -2) * b0;
    let z1 = 0;
    let z2 = 0;

    return (samples) => {
        for (let i = 0, count = samples.length; i < count; i++) {
            const input = samples[i];
            const output = b0 * input + z1;
            z1 = b1 * input - a1 * output + z2;
            z2 = b0 * input - a2 * output;
            samples[i] = output;
        }
    };
};

/** Averages every `step` samples of a stream into one. */
const createDownsampler = (step) => {
    let carried = { sum: 0, count: 0 };

    return (samples) => {
        const total = carried.count + samples.length;
        const averages = new Float64Array(Math.floor(total / step));
        let { sum } = carried;
        let i = 0;

        for (let n = 0; n < averages.length; n++) {
            const end = (n + 1) * step - carried.count;
            while (i < end) sum += samples[i++];
            // One broken sample would stay in the filters for good.
            averages[n] = Number.isFinite(sum) ? sum / step : 0;
            sum = 0;
        }
        while (i < samples.length) sum += samples[i++];
        carried = { sum, count: total % step };
        return averages;
    };
};

/**
 * Keeps the part of a stream where kick drums are, at a lower sample rate.
 *
 * @returns {(samples: Float32Array) => import("./soundLevel.js").SoundBuffer}
 */
export const createBassBand = (sampleRate) => {
    // A step that divides a window keeps the band's windows in time with the stream's.
    let step = Math.ceil(sampleRate / FILTER_RATE_HZ);
    while (samplesPerWindow(sampleRate) % step > 0) step--;

    const bassRate = sampleRate / step;
    const downsample = createDownsampler(step);
    const filters = [
        createFilter("high", HIGH_PASS_HZ, bassRate),
        createFilter("low", LOW_PASS_HZ, bassRate),
        createFilter("low", LOW_PASS_HZ, bassRate)
    ];

    return (samples) => {
        const bass = downsample(samples);
        filters.forEach((filter) => filter(bass));
        return { samples: bass, sampleRate: bassRate };
    };
};
