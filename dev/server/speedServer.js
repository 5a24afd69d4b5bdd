import { createServer } from "node:http";
import { pipeline } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";
import * as v from "valibot";

const FILLER = Buffer.alloc(64 * 1024, "0");
const LOGIN_PAGE = "<!doctype html><title>Guest Wi-Fi</title><h1>Log in to continue</h1>";

const amount = (fallback, ...rules) =>
    v.optional(
        v.pipe(v.string(), v.transform(Number), v.number(), v.minValue(0), ...rules),
        fallback
    );

const Query = v.object({
    bytes: amount("0", v.integer()),
    mbps: amount("Infinity", v.gtValue(0)),
    delayMs: amount("0", v.maxValue(60_000)),
    fault: v.optional(
        v.picklist(["none", "hang", "stall", "error", "drop", "portal"]),
        "none"
    )
});

// What is due comes from the clock, so late timers do not slow the line.
async function* pacedBody({ bytes, mbps, fault }) {
    const start = performance.now();
    const length = fault === "drop" ? Math.floor(bytes / 2) : bytes;
    const bytesPerMs = (mbps * 1e6) / 8 / 1000;

    for (let sent = 0; sent < length;) {
        const due = Math.floor((performance.now() - start) * bytesPerMs);
        const piece = FILLER.subarray(0, Math.min(due, length) - sent);
        sent += piece.length;
        yield piece;
        if (piece.length < FILLER.length && sent < length) await sleep(2);
    }
    if (length < bytes) throw new Error("The line dropped, as the query asked");
}

const answer = (response, status, type, text) =>
    response.writeHead(status, { "Content-Type": type }).end(text);

const download = async (query, response, onSent) => {
    const { bytes, delayMs, fault } = query;
    if (fault === "hang") return;
    if (delayMs > 0) await sleep(delayMs);
    if (response.destroyed) return;
    if (fault === "error") return answer(response, 500, "text/plain", "Server error");
    if (fault === "portal") return answer(response, 200, "text/html", LOGIN_PAGE);

    response.writeHead(200, {
        "Content-Type": "application/octet-stream",
        "Content-Length": bytes
    });
    if (fault === "stall" && bytes > 0) return response.flushHeaders();

    const start = performance.now();
    let sent = 0;
    async function* counted() {
        for await (const piece of pacedBody(query)) {
            sent += piece.length;
            yield piece;
        }
    }
    pipeline(counted, response, () =>
        onSent?.({ bytes: sent, ms: performance.now() - start })
    );
};

/**
 * A stand-in for the speed test's host, not yet listening. The query steers each answer:
 * `/down?bytes=N&mbps=R&delayMs=D&fault=F`. The faults are `hang` (no answer), `stall`
 * (downloads send nothing), `error` (500), `drop` (downloads break off half way) and
 * `portal` (a Wi-Fi login page).
 * @param options.onSent told `{ bytes, ms }` as each body ends, whole or not
 */
export const createSpeedServer = ({ onSent } = {}) =>
    createServer((request, response) => {
        const [path, search] = request.url.split("?");
        response.setHeader("Access-Control-Allow-Origin", "*");
        response.setHeader("Cache-Control", "no-store");
        if (path === "/") return answer(response, 200, "text/plain", "Ready");
        if (path !== "/down") return answer(response, 404, "text/plain", "Not found");

        const query = v.safeParse(Query, Object.fromEntries(new URLSearchParams(search)));
        if (query.success) download(query.output, response, onSent);
        else answer(response, 400, "text/plain", v.summarize(query.issues));
    });
