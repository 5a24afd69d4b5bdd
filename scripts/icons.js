// Draws every icon in assets/ from assets/mark.svg:
//     node scripts/icons.js
import { chromium } from "@playwright/test";
import { readFileSync, writeFileSync } from "node:fs";

import { launchOptions } from "../test/support/chromium.js";

const ASSETS = new URL("../assets/", import.meta.url);
const MARK = readFileSync(new URL("mark.svg", ASSETS), "utf8");
const ON_DARK = "background: #07090C";

// Each is the largest size that its platform shows. `share` is the mark's part of the width.
const ICONS = {
    "icon.png": { pixels: 1024, share: 0.68, css: ON_DARK },
    // Android's launchers crop these two to their middle two thirds.
    "icon-foreground.png": { pixels: 432, share: 0.46 },
    "icon-monochrome.png": { pixels: 432, share: 0.46, css: "filter: brightness(0)" },
    "splash.png": { pixels: 512, share: 1 },
    "favicon.png": { pixels: 48, share: 0.88, css: `${ON_DARK}; border-radius: 22%` }
};

const pageOf = ({ share, css = "" }) => `
    <div style="position: fixed; inset: 0; display: grid; ${css}">${MARK}</div>
    <style>svg { width: ${share * 100}%; margin: auto }</style>`;

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();
for (const [name, icon] of Object.entries(ICONS)) {
    await page.setViewportSize({ width: icon.pixels, height: icon.pixels });
    await page.setContent(pageOf(icon));
    writeFileSync(new URL(name, ASSETS), await page.screenshot({ omitBackground: true }));
}
await browser.close();
