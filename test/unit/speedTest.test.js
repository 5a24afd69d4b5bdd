import * as fc from "fast-check";

import { DOWNLOAD_BYTES, TOTAL_MEGABYTES, startSpeedTest } from "@/utils/speedTest";

const urlFor = (bytes) => `http://127.0.0.1/down?bytes=${bytes}`;
const target = { pingUrl: urlFor(0), downloadUrls: DOWNLOAD_BYTES.map(urlFor) };
const bytesAskedBy = (url) => Number(new URL(url).searchParams.get("bytes"));

const wait = (ms) =>
    ms > 0 && new Promise((resolve) => ms < Infinity && setTimeout(resolve, ms));

/**
 * A fetch over a simulated line, which sends a piece every 20 ms. Like Expo's on iOS at
 * its worst, it takes no notice of being aborted.
 */
const line = ({
    mbps = 100,
    pingsMs = [],
    stallsAt = Infinity,
    missingBytes = 0,
    answer
} = {}) => {
    const pings = [...pingsMs];
    let sent = 0;

    return jest.fn(async (url) => {
        let left = Math.max(0, bytesAskedBy(url) - missingBytes);
        if (bytesAskedBy(url) === 0) await wait(pings.shift() ?? 20);

        const read = async () => {
            if (left === 0) return { done: true };
            await wait(sent >= stallsAt ? Infinity : 20);
            const byteLength = Math.min(left, Math.round(mbps * 2500));
            left -= byteLength;
            sent += byteLength;
            return { done: false, value: { byteLength } };
        };
        return {
            ok: true,
            status: 200,
            headers: new Headers(),
            body: { getReader: () => ({ read }) },
            ...answer
        };
    });
};

const start = (get) => {
    const progress = [];
    const test = startSpeedTest({
        target,
        get,
        onProgress: (report) => progress.push(report)
    });
    return { ...test, progress };
};

const run = async (get) => {
    const startMs = performance.now();
    const { finished, progress } = start(get);
    const ended = finished.then((record) => ({
        record,
        progress,
        tookMs: performance.now() - startMs
    }));
    await jest.runAllTimersAsync();
    return ended;
};

const failure = (errorCode) => ({ status: "failed", errorCode, downloadMbps: null });

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) }));
afterEach(() => jest.useRealTimers());

describe("the figures", () => {
    test("36,000,000 bytes in 3 s are 96 Mbps, the waits for each answer included", async () => {
        const fast = line({ mbps: 100 });
        const { record } = await run(async (url) => {
            await wait(40);
            return fast(url);
        });

        expect(TOTAL_MEGABYTES).toBe(36);
        expect(record).toEqual({
            startedAt: "2027-01-01T00:00:00.000Z",
            downloadMbps: 96,
            pingMs: 60,
            bytesTransferred: 36_000_000,
            status: "complete",
            errorCode: null
        });
    });

    test("ping is the median of exactly five requests, made before the downloads", async () => {
        const get = line({ pingsMs: [400, 18, 31, 17, 22] });
        const { record } = await run(get);

        expect(record.pingMs).toBe(22);
        expect(get.mock.calls.map(([url]) => bytesAskedBy(url) / 1e6)).toEqual([
            0, 0, 0, 0, 0, 1, 10, 25
        ]);
    });

    test("a 0.4 Mbps line gets its result at 15 s, inside the first megabyte", async () => {
        const { record, tookMs } = await run(line({ mbps: 0.4 }));

        expect(record).toMatchObject({
            status: "complete",
            downloadMbps: expect.closeTo(0.4, 2)
        });
        expect(tookMs).toBe(5 * 20 + 15_000);
    });

    test("no URL is used twice, so no cache can answer", async () => {
        const get = line();
        await run(get);
        await run(get);

        expect(new Set(get.mock.calls.map(([url]) => url)).size).toBe(16);
    });

    test.each([0.4, 100])(
        "at %d Mbps progress only grows, eight times a second",
        async (mbps) => {
            const { progress, tookMs } = await run(line({ mbps }));
            const shares = progress.map(({ share }) => share);

            expect(progress[0]).toEqual({
                phase: "ping",
                pingMs: null,
                mbps: null,
                share: 0
            });
            expect(progress.at(-1)).toMatchObject({ phase: "download", pingMs: 20 });
            expect(progress.at(-1).mbps / mbps).toBeCloseTo(1, 1);
            expect(shares).toEqual(shares.toSorted((a, b) => a - b));
            expect(shares.at(-1)).toBeCloseTo(1, 1);
            expect(progress.length).toBeLessThanOrEqual(1 + (8 * tookMs) / 1000);
        }
    );
});

describe("failures", () => {
    test.each([
        ["a ping is never answered", { pingsMs: [Infinity] }, null],
        ["pings answer but the download sends nothing", { stallsAt: 0 }, 20],
        ["the line dies after a megabyte", { stallsAt: 1e6 }, 20]
    ])("it times out by 15 s when %s", async (_, fault, pingMs) => {
        const { record, tookMs } = await run(line(fault));

        expect(record).toMatchObject({ ...failure("timeout"), pingMs });
        expect(tookMs).toBeLessThanOrEqual(15_000);
    });

    test.each([
        [403, "serverBusy"],
        [429, "serverBusy"],
        [404, "httpError"],
        [500, "httpError"],
        [511, "badResponse"]
    ])("status %d is %s, and is aborted, not tried again", async (status, errorCode) => {
        const get = line({ answer: { ok: false, status } });

        expect((await run(get)).record).toMatchObject(failure(errorCode));
        expect(get.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true]);
    });

    test.each([
        ["a body that ends one byte short", { missingBytes: 1 }],
        ["an answer with no body", { answer: { body: null } }],
        [
            "a Wi-Fi login page",
            {
                answer: {
                    headers: new Headers({ "Content-Type": "text/html; charset=utf-8" })
                }
            }
        ]
    ])("%s gives no speed", async (_, fault) => {
        expect((await run(line(fault))).record).toMatchObject(failure("badResponse"));
    });

    test("a fetch that throws is a network failure", async () => {
        const { record } = await run(() => {
            throw new Error("fetch failed: no route to host");
        });

        expect(record).toMatchObject({ ...failure("network"), bytesTransferred: 0 });
    });
});

describe("cancelling", () => {
    test("at any moment ends the test with no timer's help, and all falls quiet", async () => {
        await fc.assert(
            fc.asyncProperty(
                fc.nat(800),
                fc.constantFrom(1e6, Infinity),
                async (afterMs, stallsAt) => {
                    const get = line({ mbps: 400, stallsAt });
                    const { finished, cancel, progress } = start(get);
                    await jest.advanceTimersByTimeAsync(afterMs);
                    const activity = () => [get.mock.calls.length, progress.length];
                    const activityAtCancel = activity();

                    cancel();
                    expect(get.mock.lastCall[1].aborted).toBe(true);
                    expect(await finished).toMatchObject({
                        status: "cancelled",
                        downloadMbps: null,
                        errorCode: null
                    });
                    // The one timer left is the simulated line's.
                    expect(jest.getTimerCount()).toBeLessThanOrEqual(1);

                    await jest.runAllTimersAsync();
                    expect(activity()).toEqual(activityAtCancel);
                }
            )
        );
    }, 60_000);
});
