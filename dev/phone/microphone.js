import { toDecibels } from "../../src/utils/soundLevel.js";
import { markRunning } from "./activity.js";
import { drumLoop, pinkNoise, record, whiteNoise } from "./sounds.js";
import { getState, has, mayUse } from "./state.js";
import { every, stopAll } from "./streams.js";
import { wander } from "./wander.js";

const sampleRate = 48_000;
const BUFFER_MS = 100;
const BUFFER_LENGTH = (sampleRate * BUFFER_MS) / 1000;

const ROOM_DB = 52;
const DRUMS_DB = 74;

export const rmsOf = (decibels) => 10 ** ((decibels - toDecibels(1)) / 20);

const createAir = () => {
    const white = whiteNoise();
    // Every sample is ±rms and none is clipped, so any stretch has exactly that RMS.
    const hiss = (rms) =>
        new Float32Array(BUFFER_LENGTH).map(() => (white() < 0 ? -rms : rms));
    const room = pinkNoise({ sampleRate });
    let drums;

    return (t) => {
        const { micRms, sound } = getState();
        if (micRms !== null) return hiss(micRms);
        if (sound === "room")
            return record(room, BUFFER_LENGTH, rmsOf(ROOM_DB + 5 * wander(t, 13)));
        drums ??= drumLoop({ sampleRate });
        return record(drums, BUFFER_LENGTH, rmsOf(DRUMS_DB));
    };
};

const listen = ({ onBuffer, onError }) => {
    const samplesAt = createAir();
    let worked = true;

    return stopAll(
        markRunning("microphone"),
        every(BUFFER_MS, (t) => {
            const works = mayUse("microphone") && !getState().micFault;
            if (works) onBuffer({ samples: samplesAt(t), sampleRate });
            else if (worked) onError();
            worked = works;
        })
    );
};

const microphone = { isAvailable: async () => has("microphone"), listen };

export default microphone;
