import { median } from "./numbers.js";

export const PING_COUNT = 5;
export const DOWNLOAD_BYTES = [1_000_000, 10_000_000, 25_000_000];
export const DOWNLOAD_LIMIT_MS = 15_000;

const TOTAL_BYTES = DOWNLOAD_BYTES.reduce((sum, bytes) => sum + bytes);
export const TOTAL_MEGABYTES = TOTAL_BYTES / 1e6;

/** How much of the whole test's progress the pings stand for. */
const PING_SHARE = 0.1;

const toMbps = (bytes, ms) => (bytes * 8) / (ms / 1000) / 1e6;

/** The sums of one speed test. Every `now` is in milliseconds, from one steady clock. */
export const createSpeedTally = () => {
    const pings = [];
    let downloadStart = null;
    let bytes = 0;

    const pingProgress = () => ({
        phase: "ping",
        pingMs: null,
        mbps: null,
        share: (PING_SHARE * pings.length) / PING_COUNT
    });

    const downloadProgress = (elapsedMs) => {
        // A fast line runs out of bytes first, and a slow one out of time.
        const done = Math.max(bytes / TOTAL_BYTES, elapsedMs / DOWNLOAD_LIMIT_MS);
        return {
            phase: "download",
            pingMs: Math.round(median(pings)),
            mbps: bytes > 0 && elapsedMs > 0 ? toMbps(bytes, elapsedMs) : null,
            share: PING_SHARE + (1 - PING_SHARE) * Math.min(1, done)
        };
    };

    return {
        addPing: (ms) => pings.push(ms),
        startDownload: (now) => (downloadStart = now),
        addBytes: (count) => (bytes += count),
        bytes: () => bytes,
        progress: (now) =>
            downloadStart === null
                ? pingProgress()
                : downloadProgress(now - downloadStart)
    };
};
