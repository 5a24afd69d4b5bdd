import { range } from "../../src/utils/numbers.js";

const HOUR_MS = 60 * 60 * 1000;

const hoursAgo = (hours) => new Date(Date.now() - hours * HOUR_MS).toISOString();

/** Saved speed tests, newest first. Every fifth, starting with the third, has failed. */
export const speedHistory = (count) =>
    range(0, count).map((index) => ({
        id: `speed-${index}`,
        startedAt: hoursAgo(1 + 22 * index),
        downloadMbps: 96.4 - ((index * 54.7) % 90),
        pingMs: 18 + ((index * 15) % 40),
        bytesTransferred: 36_000_000,
        status: "complete",
        errorCode: null,
        ...(index % 5 === 2 && {
            status: "failed",
            errorCode: "timeout",
            downloadMbps: null
        })
    }));

/** Saved reaction attempts, newest first. Every ninth, starting with the sixth, was early. */
export const attemptHistory = (count) =>
    range(0, count).map((index) => ({
        id: `attempt-${index}`,
        at: hoursAgo(1 + index),
        ms: index % 9 === 5 ? null : 250 + (((index + 95) * 37) % 97),
        falseStart: index % 9 === 5
    }));
