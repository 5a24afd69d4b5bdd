// Sounds for the simulated microphone. Each gives a function that returns its next sample,
// at an RMS of 1.
import { createRandom } from "./random.js";

export { drumLoop } from "./drumLoop.js";

export const whiteNoise = ({ seed = 1 } = {}) => {
    const { uniform } = createRandom(seed);
    return () => (uniform() - 0.5) * Math.sqrt(12);
};

/** Equal power in every octave from `lowestHz` up: low-passed noises, layered. */
export const pinkNoise = ({ sampleRate, seed = 1, lowestHz = 20 }) => {
    const white = whiteNoise({ seed });
    const layers = [];
    for (let cornerHz = lowestHz; cornerHz < sampleRate; cornerHz *= 4) {
        const memory = Math.exp((-2 * Math.PI * cornerHz) / sampleRate);
        layers.push({ memory, gain: Math.sqrt(1 - memory ** 2), value: white() });
    }

    return () => {
        let sum = 0;
        for (const layer of layers) {
            layer.value = layer.value * layer.memory + white() * layer.gain;
            sum += layer.value;
        }
        return sum / Math.sqrt(layers.length);
    };
};

/** The next `count` samples of a sound at the given RMS, clipped as a microphone clips. */
export const record = (nextSample, count, rms) => {
    const samples = new Float32Array(count);
    for (let i = 0; i < samples.length; i++) {
        samples[i] = Math.max(-1, Math.min(1, nextSample() * rms));
    }
    return samples;
};
