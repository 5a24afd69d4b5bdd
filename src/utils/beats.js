import { WINDOW_MS } from "./soundLevel.js";

export const BEAT_GAP_MS = 150;

/** A narrow band flickers in plain noise, so the bass counts only near a clear rise. */
const CLEAR_RISE_DB = 7;
const BASS_TRUST_MS = 6000;

/** How far over the rolling mean a beat must stand. */
export const beatThresholdDb = (sensitivity) => (1 - sensitivity) * 10 + 3;

/** A level that stays over the threshold is one beat, unless it leaps again. */
const createOnsetCheck = () => {
    let wasOver = false;

    return ({ riseDb, stepDb }, thresholdDb) => {
        const isOver = riseDb > thresholdDb;
        const isOnset = isOver && stepDb > (wasOver ? thresholdDb : 0);
        wasOver = isOver;
        return isOnset;
    };
};

/**
 * Judges each 50 ms window from `createSoundRises` in turn. Time is counted in windows,
 * because several arrive together.
 */
export const createBeatFinder = () => {
    const isOverallOnset = createOnsetCheck();
    const isBassOnset = createOnsetCheck();
    let time = 0;
    let beatAt = -Infinity;
    let clearRiseAt = -Infinity;

    return ({ overall, bass }, thresholdDb) => {
        time += WINDOW_MS;
        const largestRiseDb = Math.max(overall.riseDb, bass.riseDb);
        if (largestRiseDb >= CLEAR_RISE_DB) clearRiseAt = time;
        const bassCounts = time - clearRiseAt <= BASS_TRUST_MS;

        const inOverall = isOverallOnset(overall, thresholdDb);
        const inBass = isBassOnset(bass, thresholdDb) && bassCounts;
        const isBeat = (inOverall || inBass) && time - beatAt >= BEAT_GAP_MS;
        if (isBeat) beatAt = time;

        return { isBeat, riseDb: bassCounts ? largestRiseDb : overall.riseDb };
    };
};
