import { once } from "node:events";

import { DOWNLOAD_BYTES, startSpeedTest } from "@/utils/speedTest";

import { createSpeedServer } from "../../dev/server/speedServer.js";

const onSent = jest.fn();
const server = createSpeedServer({ onSent });
const urlOf = (path) => `http://127.0.0.1:${server.address().port}${path}`;

const start = (query, onProgress = () => {}) => {
    const urlFor = (bytes) => urlOf(`/down?bytes=${bytes}&${query}`);
    return startSpeedTest({
        target: { pingUrl: urlFor(0), downloadUrls: DOWNLOAD_BYTES.map(urlFor) },
        get: (url, signal) => fetch(url, { signal }),
        onProgress
    });
};

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => server.close().closeAllConnections());

test("a whole test runs against it over real HTTP", async () => {
    expect(await start("fault=none").finished).toMatchObject({
        status: "complete",
        bytesTransferred: 36_000_000
    });
}, 20_000);

test.each([
    ["error", "httpError"],
    ["portal", "badResponse"],
    ["drop", "network"]
])("the fault %s is saved as %s", async (fault, errorCode) => {
    expect(await start(`fault=${fault}`).finished).toMatchObject({
        status: "failed",
        downloadMbps: null,
        errorCode
    });
});

test("a hanging server does not answer", async () => {
    const request = fetch(urlOf("/down?fault=hang"), {
        signal: AbortSignal.timeout(100)
    });

    await expect(request).rejects.toMatchObject({ name: "TimeoutError" });
});

test("a stalling server answers pings and sends no download", async () => {
    const { finished, cancel } = start(
        "fault=stall",
        ({ share }) => share > 0.11 && cancel()
    );

    expect(await finished).toMatchObject({
        pingMs: expect.any(Number),
        bytesTransferred: 0
    });
});

test("it keeps to its rate, and stops sending when the test is cancelled", async () => {
    const stopped = new Promise((resolve) =>
        onSent.mockImplementation((body) => body.bytes > 0 && resolve(body))
    );
    const { cancel } = start("mbps=0.4", ({ mbps }) => mbps > 0 && cancel());
    const { bytes, ms } = await stopped;

    expect(bytes).toBeLessThan(DOWNLOAD_BYTES[0]);
    expect((bytes * 8) / ms / 1000).toBeLessThanOrEqual(0.4);
});

test.each([
    ["/", 200],
    ["/down", 200],
    ["/up", 404],
    ["/down?bytes=lots", 400],
    ["/down?mbps=0", 400],
    ["/down?fault=gremlins", 400]
])("%s answers %d, to any origin", async (path, status) => {
    const response = await fetch(urlOf(path));

    expect(response.status).toBe(status);
    expect(response.headers.get("access-control-allow-origin")).toBe("*");
});
