import { UnusableAnswer, transfer } from "./speedRequest.js";
import {
    DOWNLOAD_BYTES,
    DOWNLOAD_LIMIT_MS,
    PING_COUNT,
    createSpeedTally
} from "./speedTally.js";

export { DOWNLOAD_BYTES, TOTAL_MEGABYTES } from "./speedTally.js";

const PROGRESS_INTERVAL_MS = 125;

/** A line that sends nothing for this long is dead, not slow, and has no speed to give. */
const SILENCE_LIMIT_MS = 10_000;

/**
 * Runs one speed test: five pings, then the three downloads in turn for 15 s at most.
 * @param test.target `{ pingUrl, downloadUrls }`, each with a query string
 * @param test.get a fetch, called as `get(url, signal)`
 * @param test.onProgress told `{ phase, pingMs, mbps, share }`, eight times a second
 * @returns `finished`, which always resolves, with the record to save, and `cancel()`
 */
export const startSpeedTest = ({ target, get, onProgress }) => {
    const startedAt = new Date().toISOString();
    const tally = createSpeedTally();
    const controller = new AbortController();
    const { signal } = controller;
    let lastHeard = performance.now();
    let deadline, resolveFinished;
    const finished = new Promise((resolve) => (resolveFinished = resolve));

    // This waits for no request: on iOS a read can hang for good, even once aborted.
    const finish = (status, errorCode = null) => {
        if (signal.aborted) return;
        const { pingMs, mbps } = tally.progress(performance.now());
        clearInterval(ticker);
        clearTimeout(deadline);
        controller.abort();
        resolveFinished({
            startedAt,
            downloadMbps: status === "complete" ? mbps : null,
            pingMs,
            bytesTransferred: tally.bytes(),
            status,
            errorCode
        });
    };

    const tick = () => {
        const now = performance.now();
        if (now - lastHeard >= SILENCE_LIMIT_MS) finish("failed", "timeout");
        else onProgress(tally.progress(now));
    };

    const stopAtDeadline = () =>
        tally.bytes() > 0 ? finish("complete") : finish("failed", "timeout");

    const onBytes = (count) => {
        lastHeard = performance.now();
        tally.addBytes(count);
    };

    const measure = async () => {
        for (let ping = 0; ping < PING_COUNT; ping++) {
            const sentAt = performance.now();
            await transfer({ get, signal, url: target.pingUrl, bytes: 0 });
            lastHeard = performance.now();
            tally.addPing(lastHeard - sentAt);
        }

        tally.startDownload(performance.now());
        deadline = setTimeout(stopAtDeadline, DOWNLOAD_LIMIT_MS);
        for (const [index, url] of target.downloadUrls.entries()) {
            await transfer({ get, signal, url, bytes: DOWNLOAD_BYTES[index], onBytes });
        }
    };

    const ticker = setInterval(tick, PROGRESS_INTERVAL_MS);
    tick();
    measure().then(
        () => finish("complete"),
        (error) =>
            finish(
                "failed",
                error instanceof UnusableAnswer ? error.errorCode : "network"
            )
    );

    return { finished, cancel: () => finish("cancelled") };
};
