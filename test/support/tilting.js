import { GRAVITY, attitudeOf, inPhoneAxes } from "../../dev/phone/pose.js";
import { createRandom } from "../../dev/phone/random.js";
import { tiltOf } from "../../src/utils/levelSides.js";
import { range, roundTo } from "../../src/utils/numbers.js";

/** Accelerometer samples at 50 Hz, of a flat phone whose roll at each time is `rollAt`. */
export const tiltSamples = ({ rollAt, ms, noiseDeg = 0.1, seed = 1 }) => {
    const { normal } = createRandom(seed);
    return range(0, ms, 20).map((t) => {
        const pose = {
            roll: rollAt(t) + noiseDeg * normal(),
            pitch: noiseDeg * normal()
        };
        return { t, accel: inPhoneAxes(GRAVITY, attitudeOf(pose)) };
    });
};

/**
 * Rests a phone for 5 s, tilts it at once, and rests it for 5 s more.
 *
 * @returns the number's worst error at rest, and how long it took to stay within 0.1°
 */
export const stepResponse = (filter, { stepDeg, noiseDeg, seed }) => {
    const rollAt = (t) => (t < 5000 ? 0 : stepDeg);
    const errors = tiltSamples({ rollAt, ms: 10_000, noiseDeg, seed }).map((sample) => {
        const { rollDeg } = tiltOf("flat", filter(sample));
        return { t: sample.t, deg: Math.abs(rollDeg - rollAt(sample.t)) };
    });
    const resting = errors.filter(({ t }) => t >= 1000 && t < 5000);
    const lastWrong = errors.findLast(({ t, deg }) => t >= 5000 && roundTo(deg, 1) > 0.1);

    return {
        restingDeg: Math.max(...resting.map(({ deg }) => deg)),
        settleMs: lastWrong ? lastWrong.t + 20 - 5000 : 0
    };
};
