import which from "which";

/** How Playwright starts the Chromium named in CHROMIUM, or else the one on PATH. */
export const launchOptions = {
    executablePath: which.sync(process.env.CHROMIUM ?? "chromium"),
    // Whatever a page or the browser itself asks for, only loopback can answer.
    args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost"]
};
