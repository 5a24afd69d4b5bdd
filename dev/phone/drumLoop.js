import { createRandom } from "./random.js";

const sine = (cycles) => Math.sin(2 * Math.PI * cycles);
const decay = (t, seconds) => Math.exp(-t / seconds);

/** Each drum's wave, `t` seconds after it is struck. The kick falls from 150 to 55 Hz. */
const DRUMS = {
    kick: (t) => sine(55 * t + 95 * 0.025 * (1 - decay(t, 0.025))) * decay(t, 0.08),
    snare: (t, hiss) => 0.6 * sine(190 * t) * decay(t, 0.05) + hiss * decay(t, 0.07),
    hat: (t, hiss) => 0.25 * hiss * decay(t, 0.02)
};

/** One bar of four beats, in quavers. */
export const GROOVES = {
    rock: { kick: "x...x...", snare: "..x...x.", hat: "xxxxxxxx" },
    dance: { kick: "x.x.x.x.", snare: "..x...x.", hat: ".x.x.x.x" }
};

/** A minor, F, C and G, a bar each, over their bass notes. In semitones from concert A. */
const CHORDS_HZ = [
    [-24, -12, -9, -5],
    [-28, -12, -9, -4],
    [-21, -14, -9, -5],
    [-26, -14, -10, -7]
].map((chord) => chord.map((semitones) => 440 * 2 ** (semitones / 12)));

const drums = ({ sampleRate, seed, barLength, groove }) => {
    const { uniform } = createRandom(seed);
    const bar = new Float32Array(Math.ceil(barLength));

    for (const [drum, quavers] of Object.entries(GROOVES[groove])) {
        for (const { index } of quavers.matchAll(/x/g)) {
            const start = Math.round((index / quavers.length) * barLength);
            const force = 0.8 + 0.4 * uniform();
            for (let i = 0; i < sampleRate / 2; i++) {
                const wave = DRUMS[drum](i / sampleRate, 2 * uniform() - 1);
                bar[(start + i) % bar.length] += force * wave;
            }
        }
    }

    const rms = Math.sqrt(bar.reduce((sum, value) => sum + value ** 2, 0) / bar.length);
    return (position) => bar[Math.floor(position % barLength)] / rms;
};

const chords = ({ sampleRate, barLength }) => {
    // Each voice keeps its phase through a change of chord, which would otherwise click.
    const phases = new Float64Array(CHORDS_HZ[0].length);

    return (position) => {
        const chord = CHORDS_HZ[Math.floor(position / barLength) % CHORDS_HZ.length];
        let sum = 0;
        for (let voice = 0; voice < chord.length; voice++) {
            phases[voice] += chord[voice] / sampleRate - Math.floor(phases[voice]);
            sum += sine(phases[voice]);
        }
        return sum * Math.sqrt(2 / chord.length);
    };
};

/**
 * Drums over sustained chords, with a beat on the first sample and every 60 / `bpm` seconds.
 * `chordLevel` is the chords' RMS as a share of the drums'.
 */
export const drumLoop = ({
    sampleRate,
    seed = 1,
    bpm = 120,
    chordLevel = 0.5,
    groove = "rock"
}) => {
    const barLength = (4 * 60 * sampleRate) / bpm;
    const drumsAt = drums({ sampleRate, seed, barLength, groove });
    const chordsAt = chords({ sampleRate, barLength });
    const rms = Math.hypot(1, chordLevel);
    let position = -1;

    return () => {
        position++;
        return (drumsAt(position) + chordLevel * chordsAt(position)) / rms;
    };
};
