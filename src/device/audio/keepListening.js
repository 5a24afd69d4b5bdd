import { inTurn } from "./inTurn";

// Ten missed buffers.
const SILENCE_MS = 1000;

/**
 * Keeps a microphone open. A phone call or a change of headset ends a stream without a
 * word, so it is reopened whenever buffers stop. `onError` is called once per outage.
 *
 * @param open takes a buffer callback, and resolves to the function that closes the stream
 * @returns the stop function
 */
export const keepListening = (open, { onBuffer, onError }) => {
    let stopped = false;
    let retried = false;
    let reported = false;
    let stream;
    let timer;

    const report = () => {
        if (stopped || reported) return;
        reported = true;
        onError();
    };
    const expectBuffer = () => {
        clearTimeout(timer);
        if (!stopped) timer = setTimeout(retry, SILENCE_MS);
    };
    const receive = (buffer) => {
        if (stopped) return;
        retried = reported = false;
        expectBuffer();
        onBuffer(buffer);
    };
    const start = () => {
        stream = inTurn(() => (stopped ? null : open(receive))).catch(report);
        stream.then(expectBuffer);
    };
    const close = (opened) => inTurn(async () => (await opened)?.());
    const retry = () => {
        close(stream);
        start();
        // The first retry usually works, and then there is nothing to tell.
        if (retried) report();
        retried = true;
    };

    start();
    return () => {
        if (stopped) return;
        stopped = true;
        clearTimeout(timer);
        close(stream);
    };
};
