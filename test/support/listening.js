import { drumLoop, record, whiteNoise } from "../../dev/phone/sounds.js";
import { followMusic } from "../../src/utils/musicSync.js";
import { range } from "../../src/utils/numbers.js";
import { createFrameClock } from "./frameClock.js";

export const BUFFER_MS = 100;
export const DEFAULT_SENSITIVITY = 0.9;

const ON_BEAT_MS = 100;

/** The room's noise, as a share of the music's RMS: 30 dB under it. */
const ROOM_LEVEL = 0.03;

export const tone = ({ sampleRate, hz }) => {
    const radiansPerSample = (2 * Math.PI * hz) / sampleRate;
    let position = 0;
    return () => Math.SQRT2 * Math.sin(radiansPerSample * position++);
};

/** `ms` of a sound, such as `whiteNoise`, at a level of `db`. The sound takes the rest. */
export const clipOf = (sound, { ms, db, sampleRate = 8000, ...options }) => ({
    samples: record(
        sound({ sampleRate, ...options }),
        Math.round((sampleRate * ms) / 1000),
        10 ** ((db - 94) / 20)
    ),
    sampleRate
});

export const silence = (ms) => clipOf(whiteNoise, { ms, db: -Infinity });

/** A clip as a microphone delivers it, a piece at a time. */
export const buffersOf = ({ samples, sampleRate }, bufferMs = BUFFER_MS) => {
    const size = Math.round((sampleRate * bufferMs) / 1000);
    return range(0, samples.length, size).map((start) => ({
        samples: samples.subarray(start, start + size),
        sampleRate
    }));
};

/** The buffers of several clips, played one after another. */
export const inTurn = (...clips) => clips.flatMap((clip) => buffersOf(clip));

/** A drum loop in a quiet room, joined `lateMs` after its start, and its beats' times. */
export const drumClip = ({ ms, lateMs, ...loop }) => {
    const inRoom = ({ sampleRate }) => {
        const music = drumLoop({ ...loop, sampleRate });
        const room = whiteNoise(loop);
        record(music, Math.round((sampleRate * lateMs) / 1000), 1);
        return () => music() + ROOM_LEVEL * room();
    };
    const beatMs = 60_000 / loop.bpm;
    const beats = range(beatMs - lateMs, ms, beatMs);
    // It ends between two beats, so that the last one has its chance.
    const clip = clipOf(inRoom, { ...loop, ms: beats.at(-1) + beatMs / 2, db: 70 });
    return { clip, beats };
};

export const durationMs = ({ samples, sampleRate }) =>
    (1000 * samples.length) / sampleRate;

/** When the light comes on, with each buffer arriving as its last sample is heard. */
export const flashTimes = (buffers, sensitivity = DEFAULT_SENSITIVITY) => {
    const clock = createFrameClock();
    const times = [];
    const onLight = (isLit) => isLit && times.push(clock.now());
    const music = followMusic({ sensitivity, onLight, onLevel: () => {} }, clock);

    for (const buffer of buffers) {
        clock.advance(durationMs(buffer));
        music.hear(buffer);
    }
    return times;
};

/** The lag of each beat that a flash follows within `limitMs`. */
export const beatLags = (beats, flashes, limitMs = ON_BEAT_MS) =>
    beats
        .map((beat) => flashes.find((flash) => flash >= beat) - beat)
        .filter((lagMs) => lagMs <= limitMs);
