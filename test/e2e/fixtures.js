import { test as base, expect } from "@playwright/test";

import { driveApp } from "../support/driveApp.js";
import { SIMULATED_SITE } from "../support/sites.js";

// The browser's own note of a request that a test has made fail.
const FAILED_REQUEST = /^Failed to load resource/;

/** Gives each test the `app`, and fails it on any error or warning in the console. */
export const test = base.extend({
    site: [SIMULATED_SITE, { option: true }],

    complaints: async ({ page }, provide) => {
        const complaints = [];
        page.on("pageerror", (error) => complaints.push(error.message));
        page.on("console", (message) => {
            const isComplaint = ["error", "warning"].includes(message.type());
            const isOurs = !FAILED_REQUEST.test(message.text());
            if (isComplaint && isOurs) complaints.push(message.text());
        });
        await provide(complaints);
    },

    app: async ({ page, site, complaints }, provide) => {
        await provide(driveApp(page, site));
        expect(complaints).toEqual([]);
    }
});

export { expect };
