const STATUS_ERRORS = {
    // Cloudflare answers with either of these once an address has tested a lot.
    403: "serverBusy",
    429: "serverBusy",
    // "Network Authentication Required": a Wi-Fi login page that says what it is.
    511: "badResponse"
};

/** An answer that cannot be measured. `errorCode` is the one to save with the result. */
export class UnusableAnswer extends Error {
    constructor(errorCode) {
        super(`The speed test got an unusable answer: ${errorCode}`);
        this.errorCode = errorCode;
    }
}

// Expo's fetch ignores the `cache` option, so only a new URL is sure to cross the network.
const uncached = (url) => `${url}&fresh=${Math.random().toString(36).slice(2)}`;

const checkAnswer = ({ ok, status, headers }) => {
    if (!ok) throw new UnusableAnswer(STATUS_ERRORS[status] ?? "httpError");

    const isWebPage = /html/i.test(headers.get("content-type") ?? "");
    if (isWebPage) throw new UnusableAnswer("badResponse");
};

/**
 * Fetches a URL to its end, counting the body's bytes and keeping none.
 * @param {number} request.bytes the size that the URL asks for
 * @param request.onBytes told the size of each piece as it arrives
 */
export const transfer = async ({ get, signal, url, bytes, onBytes }) => {
    const response = await get(uncached(url), signal);
    checkAnswer(response);

    const reader = response.body?.getReader();
    let received = 0;
    while (reader && !signal.aborted) {
        const { done, value } = await reader.read();
        if (done) break;
        received += value.byteLength;
        if (value.byteLength > 0) onBytes?.(value.byteLength);
    }

    // An abort that lands as a body ends fails no read, and must still end the test.
    if (signal.aborted) throw new Error("The speed test is over");
    // Android can report a broken body as complete.
    if (received < bytes) throw new UnusableAnswer("badResponse");
};
