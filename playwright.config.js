import { defineConfig } from "@playwright/test";

import { launchOptions } from "./test/support/chromium.js";

export default defineConfig({
    testDir: "test/e2e",
    globalSetup: "./test/support/sites.js",
    fullyParallel: true,
    // Most of a test is spent waiting for the simulated phone.
    workers: "100%",
    timeout: 60_000,
    expect: { timeout: 10_000 },
    reporter: "dot",
    use: { launchOptions, locale: "en-GB", viewport: { width: 390, height: 844 } }
});
