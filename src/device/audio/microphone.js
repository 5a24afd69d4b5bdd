import { AudioModule } from "expo-audio";

import { forgetPlaybackMode } from "./beep";
import { keepListening } from "./keepListening";

const FORMAT = { sampleRate: 48_000, channels: 1, encoding: "float32" };

// Where iOS cannot convert to mono it sends the channels one after another.
const firstChannel = ({ data, channels }) => {
    const samples = new Float32Array(data);
    return samples.subarray(0, samples.length / channels);
};

// The stream, never the recorder, which always writes a file.
const open = async (onBuffer) => {
    // eslint-disable-next-line import/namespace -- a native object, not a namespace
    const stream = new AudioModule.AudioStream(FORMAT);
    const subscription = stream.addListener("audioStreamBuffer", (event) =>
        // Android may not grant the rate that was asked for.
        onBuffer({ samples: firstChannel(event), sampleRate: event.sampleRate })
    );
    const close = () => {
        subscription.remove();
        stream.stop();
        stream.release();
        forgetPlaybackMode();
    };
    try {
        await stream.start();
        return close;
    } catch (error) {
        close();
        throw error;
    }
};

const microphone = {
    // Every phone has one, and Expo has no way to ask.
    isAvailable: async () => true,
    listen: (handlers) => keepListening(open, handlers)
};

export default microphone;
