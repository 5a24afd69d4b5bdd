import { closeStream, hasMediaDevice } from "../support/browserMedia";
import { bestEffort } from "../support/promises";
import { keepListening } from "./keepListening";

// Each of these would change the level that is being measured.
const UNPROCESSED = {
    autoGainControl: false,
    echoCancellation: false,
    noiseSuppression: false
};

// Runs on the audio thread, and gathers 100 ms at a time as the phones do.
const COLLECTOR = `
registerProcessor("collector", class extends AudioWorkletProcessor {
    samples = new Float32Array(Math.round(sampleRate / 10));
    filled = 0;
    process([[channel = []]]) {
        for (const sample of channel) {
            this.samples[this.filled++] = sample;
            if (this.filled < this.samples.length) continue;
            this.port.postMessage({ samples: this.samples, sampleRate });
            this.filled = 0;
        }
        return true;
    }
});`;
const COLLECTOR_URL = `data:text/javascript,${encodeURIComponent(COLLECTOR)}`;
const MONO_SINK = { numberOfOutputs: 0, channelCount: 1, channelCountMode: "explicit" };

const open = async (onBuffer) => {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
    // Made second, because a page that is capturing may start audio without a touch.
    const context = new AudioContext();
    const close = () => {
        closeStream(stream);
        bestEffort(context.close());
    };
    try {
        await context.audioWorklet.addModule(COLLECTOR_URL);
        const collector = new AudioWorkletNode(context, "collector", MONO_SINK);
        collector.port.onmessage = ({ data }) => onBuffer(data);
        context.createMediaStreamSource(stream).connect(collector);
        // An unplugged microphone would otherwise read as a silent room.
        stream.getAudioTracks()[0].onended = close;
        return close;
    } catch (error) {
        close();
        throw error;
    }
};

const microphone = {
    isAvailable: () => hasMediaDevice("audioinput"),
    listen: (handlers) => keepListening(open, handlers)
};

export default microphone;
