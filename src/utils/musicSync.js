import { BEAT_GAP_MS, beatThresholdDb, createBeatFinder } from "./beats.js";
import { createSoundRises } from "./soundRises.js";
import { createTimedLight, systemClock } from "./timedLight.js";

const FLASH_MS = 80;

/** Flashes as soon as the gap allows. Only one flash can wait, so no backlog builds up. */
const createFlasher = (onLight, clock) => {
    const light = createTimedLight(onLight, clock);
    let litAt = -Infinity;
    let isWanted = false;

    const startFlash = () => {
        isWanted = false;
        litAt = clock.now();
        light.turn(true);
        light.at(litAt + FLASH_MS, endFlash);
    };

    const endFlash = () => {
        light.turn(false);
        if (isWanted) flash();
    };

    const flash = () => {
        isWanted = true;
        if (!light.isLit()) light.at(litAt + BEAT_GAP_MS, startFlash);
    };

    return { flash, stop: light.stop };
};

/**
 * Flashes a light on the beats in the microphone's buffers.
 *
 * @param {object} options
 * @param {number} options.sensitivity From 0 to 1.
 * @param {(isLit: boolean) => void} options.onLight
 * @param {(level: { riseDb: number, thresholdDb: number }) => void} options.onLevel
 *     Once per buffer: the largest rise that could count as a beat, never below 0.
 */
export const followMusic = ({ sensitivity, onLight, onLevel }, clock = systemClock) => {
    const flasher = createFlasher(onLight, clock);
    const judge = createBeatFinder();
    let thresholdDb = beatThresholdDb(sensitivity);
    let stream = null;
    let isStopped = false;

    const hear = ({ samples, sampleRate }) => {
        if (isStopped) return;
        if (stream?.sampleRate !== sampleRate) {
            stream = { sampleRate, risesIn: createSoundRises(sampleRate) };
        }

        const windows = stream.risesIn(samples).map((rises) => judge(rises, thresholdDb));
        if (windows.some(({ isBeat }) => isBeat)) flasher.flash();
        onLevel({
            riseDb: Math.max(0, ...windows.map(({ riseDb }) => riseDb)),
            thresholdDb
        });
    };

    const setSensitivity = (next) => {
        thresholdDb = beatThresholdDb(next);
    };

    const stop = () => {
        isStopped = true;
        flasher.stop();
    };

    return { hear, setSensitivity, stop };
};
