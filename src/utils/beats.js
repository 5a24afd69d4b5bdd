import { WINDOW_MS } from "./soundLevel.js";

export const BEAT_GAP_MS = 150;

const CLEAR_RISE_DB = 7;
const BASS_TRUST_MS = 6000;

/** A level this far under the last clear rise is the room, after the music has stopped. */
const HUSH_DB = 12;

/** How far over the rolling mean a beat must stand. */
export const beatThresholdDb = (sensitivity) => (1 - sensitivity) * 10 + 3;

/** A level that stays over the threshold is one beat, however long its tail. */
const createOnsetCheck = () => {
    let wasOver = false;

    return (isOver) => {
        const isOnset = isOver && !wasOver;
        wasOver = isOver;
        return isOnset;
    };
};

/** A narrow band flickers in plain noise, so the bass counts only while music plays. */
const createBassTrust = () => {
    let clearRise = { time: -Infinity, db: 0 };

    return (time, { overall, bass }) => {
        if (Math.max(overall.riseDb, bass.riseDb) >= CLEAR_RISE_DB) {
            clearRise = { time, db: overall.db };
        }
        const isHushed = overall.db < clearRise.db - HUSH_DB;
        return time - clearRise.time <= BASS_TRUST_MS && !isHushed;
    };
};

/**
 * Judges each 50 ms window from `createSoundRises` in turn, giving `isBeat` and the largest
 * rise that could count. Time is counted in windows, because several arrive together.
 */
export const createBeatFinder = () => {
    const isOverallOnset = createOnsetCheck();
    const isBassOnset = createOnsetCheck();
    const trustsBass = createBassTrust();
    let time = 0;
    let beatAt = -Infinity;

    return (rises, thresholdDb) => {
        time += WINDOW_MS;
        const overallDb = rises.overall.riseDb;
        const bassDb = trustsBass(time, rises) ? rises.bass.riseDb : 0;

        const inOverall = isOverallOnset(overallDb > thresholdDb);
        const inBass = isBassOnset(bassDb > thresholdDb);
        const isBeat = (inOverall || inBass) && time - beatAt >= BEAT_GAP_MS;
        if (isBeat) beatAt = time;

        return { isBeat, riseDb: Math.max(overallDb, bassDb) };
    };
};
