import { clamp, mean } from "./numbers.js";
import { SOUND_DB, WINDOW_MS, createWindows, toDecibels } from "./soundLevel.js";

export const BAR_COUNT = 50;

const WINDOWS_PER_BAR = 200 / WINDOW_MS;
const CLIPPED_SAMPLE = 0.99;
const CLIPPING_HOLD_MS = 2000;

const COMPARISONS = [
    { belowDb: 35, words: "Like a whisper" },
    { belowDb: 45, words: "Like a library" },
    { belowDb: 55, words: "Like a quiet office" },
    { belowDb: 65, words: "Like a conversation" },
    { belowDb: 75, words: "Like a vacuum cleaner" },
    { belowDb: 85, words: "Like a busy road" },
    { belowDb: 95, words: "Like a lawnmower" },
    { belowDb: 105, words: "Like a nightclub" },
    { belowDb: 115, words: "Like a rock concert" },
    { belowDb: Infinity, words: "Like a siren close by" }
];

/** A familiar sound that is about this loud. */
export const everydayComparison = (db) =>
    COMPARISONS.find(({ belowDb }) => Math.round(db) < belowDb).words;

/** Turns microphone buffers into a reading, its peak and 10 s of bars. Keeps no audio. */
export const createSoundMeter = () => {
    const windowsIn = createWindows();
    const bars = [];
    let barPowers = [];
    let currentDb = null;
    let peakDb = null;
    let msSinceClipping = Infinity;

    const updateLevel = () => {
        currentDb = toDecibels(mean(barPowers));
        peakDb = Math.max(peakDb ?? currentDb, currentDb);
    };

    const finishBar = () => {
        updateLevel();
        barPowers = [];
        bars.push(currentDb);
        if (bars.length > BAR_COUNT) bars.shift();
    };

    /** @returns {boolean} Whether `read` has a new level. */
    const hear = (buffer) => {
        let hasNewBar = false;
        for (const { power, peak } of windowsIn(buffer)) {
            msSinceClipping = peak >= CLIPPED_SAMPLE ? 0 : msSinceClipping + WINDOW_MS;
            barPowers.push(power);
            if (barPowers.length === WINDOWS_PER_BAR) {
                finishBar();
                hasNewBar = true;
            }
        }
        // Reading the first bar before it is complete halves the initial latency.
        const isFirstBarPartial = bars.length === 0 && barPowers.length > 0;
        if (isFirstBarPartial) updateLevel();
        return hasNewBar || isFirstBarPartial;
    };

    const resetPeak = () => {
        peakDb = null;
    };

    /** Levels are kept untrimmed, so a new trim moves the history and the peak too. */
    const read = (trimDb = 0) => {
        const shown = (db) => (db === null ? null : clamp(db + trimDb, SOUND_DB));
        return {
            db: shown(currentDb),
            peakDb: shown(peakDb),
            bars: bars.map(shown),
            isClipping: msSinceClipping < CLIPPING_HOLD_MS
        };
    };

    return { hear, resetPeak, read };
};
