// Photographs the states of the app on the simulated phone, after `npm run dev:build`:
//     node scripts/screenshots.js [--size 320x568] [--only compass]
// Each sheet of six goes to screenshots/. With --readme, the README's strip is made instead.
import { chromium } from "@playwright/test";
import { parseArgs } from "node:util";

import { range } from "../src/utils/numbers.js";
import { STATES, reachState } from "../test/e2e/states/index.js";
import { launchOptions } from "../test/support/chromium.js";
import { driveApp } from "../test/support/driveApp.js";
import { enlargeText } from "../test/support/largeText.js";
import serveSites from "../test/support/sites.js";

const README_STATES = [
    "home",
    "strobe",
    "compass-bearing",
    "compass-ar",
    "level",
    "sound"
];
const PER_SHEET = 6;

const { values: options } = parseArgs({
    options: {
        size: { type: "string", default: "390x844" },
        only: { type: "string", default: "" },
        "large-text": { type: "boolean" },
        readme: { type: "boolean" }
    }
});
const [width, height] = options.size.split("x").map(Number);

const stopServing = await serveSites();
const browser = await chromium.launch(launchOptions);

const photograph = async (name) => {
    const page = await browser.newPage({ viewport: { width, height }, locale: "en-GB" });
    if (options["large-text"]) await enlargeText(page);
    await reachState(driveApp(page), STATES[name]);
    // For the README, long enough to fill the sound meter's chart.
    await page.waitForTimeout(options.readme ? 10_500 : 700);
    const picture = await page.screenshot();
    await page.close();
    return `<img src="data:image/png;base64,${picture.toString("base64")}">`;
};

const saveSheet = async (path, names) => {
    const pictures = [];
    for (const name of names) pictures.push(await photograph(name));

    const page = await browser.newPage();
    await page.setContent(`<style>
        body { display: inline-flex; gap: 20px; margin: 0; padding: 20px; background: #2A323E }
        img { border-radius: 28px }
    </style>${pictures.join("")}`);
    await page.locator("body").screenshot({ path });
    console.log(`${path}: ${names.join(", ")}`);
};

if (options.readme) {
    await saveSheet("docs/screenshots.png", README_STATES);
} else {
    const names = Object.keys(STATES).filter((name) => name.match(options.only));
    for (const [sheet, first] of range(0, names.length, PER_SHEET).entries()) {
        const path = `screenshots/${options.size}-${sheet + 1}.png`;
        await saveSheet(path, names.slice(first, first + PER_SHEET));
    }
}

await browser.close();
stopServing();
