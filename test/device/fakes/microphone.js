import { IS_ANDROID, after } from "./native";

const START_MS = 50;

/** expo-audio's AudioStream. On iOS it shares `session` with the speaker. */
export const fakeMicrophone = (session) => {
    const streams = new Set();
    let onCall = false;

    class AudioStream extends globalThis.expo.SharedObject {
        async start() {
            await after(START_MS);
            if (streams.has(this)) return;
            if (!IS_ANDROID)
                Object.assign(session, { category: "record", mode: "measurement" });
            if (onCall) throw new Error("The microphone is in use");
            session.active = true;
            streams.add(this);
        }
        // Does nothing until the start has finished.
        stop() {
            if (streams.delete(this) && !IS_ANDROID) session.active = false;
        }
        release() {}
    }

    return {
        AudioStream,
        hear: (samples, { sampleRate = 48_000, channels = 1 } = {}) => {
            const data = Float32Array.from(samples).buffer;
            for (const stream of streams)
                if (session.active && !stream.interrupted)
                    stream.emit("audioStreamBuffer", { data, sampleRate, channels });
        },
        /** A call silences the open streams for good, and no event says so. */
        startCall: () => {
            onCall = true;
            streams.forEach((stream) => (stream.interrupted = true));
        },
        endCall: () => (onCall = false),
        isRunning: () => streams.size > 0
    };
};
