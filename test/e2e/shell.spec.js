import { readFileSync } from "node:fs";

import { expect, test } from "./fixtures.js";

const HOME = "Free. No ads. No account.";
const RELEASED_DATA = JSON.parse(readFileSync("test/fixtures/stored-1.0.json"));

test("missing hardware greys a tile, which still opens to say why", async ({ app }) => {
    await app.open("/", { phone: { missing: { compass: true, camera: true } } });
    await expect(app.control(/Not available on this device$/)).toHaveCount(3);
    await expect(app.control("Flashlight. Torch, strobe, SOS")).toBeVisible();

    await app.openTile("Compass");
    await expect(app.text(/needs a magnetic sensor/)).toBeVisible();
    expect(await app.running()).toEqual([]);
});

test("a burst of taps on the grid opens one screen", async ({ app, page }) => {
    await app.open("/");
    await app
        .control(/^(Compass|Spirit level)\./)
        .evaluateAll((tiles) => [...tiles, ...tiles].forEach((tile) => tile.click()));
    await expect(page).toHaveTitle("Compass · Tenfold");

    await app.tap("Back");
    await expect(app.text(HOME)).toBeVisible();
    await expect(page).toHaveTitle("Tenfold");
});

for (const path of ["/level", "/ruler/estimate", "/nowhere", "/_sitemap"]) {
    test(`Back from a link to ${path} leads home`, async ({ app }) => {
        await app.open(path);
        await app.tap("Back");
        await expect(app.text(HOME)).toBeVisible();
    });
}

test("a crash stops its hardware and leads back to the grid", async ({
    app,
    complaints
}) => {
    await app.open("/battery", { phone: { battery: { healthRaw: 7 } } });
    await expect(app.text("Something went wrong")).toBeVisible();
    await expect.poll(app.running).toEqual([]);
    expect(complaints.splice(0)).not.toEqual([]);

    await app.tap("See all tools");
    await app.openTile("Compass");
    await expect(app.text("Magnetic north")).toBeVisible();
});

test("Delete all data asks first, then removes all four keys", async ({ app, page }) => {
    const storedKeys = () => page.evaluate(() => Object.keys(localStorage));
    await app.open("/settings", { stored: RELEASED_DATA });
    await expect(app.control("Imperial")).toBeChecked();
    await app.tap("Delete all data");
    await page.keyboard.press("Escape");
    expect(await storedKeys()).toHaveLength(4);

    await app.tap("Delete all data", "Delete");
    await expect(app.control("Metric")).toBeChecked();
    await expect.poll(storedKeys).toEqual([]);
});

test("a failed write is shown, kept in memory, and made good by the next", async ({
    app,
    page
}) => {
    await app.open("/settings", { phone: { storageFails: true } });
    await app.tap("Haptics");
    await expect(page.getByRole("alert")).toContainText("Couldn’t save");
    await expect(app.control("Haptics")).not.toBeChecked();

    await app.set({ storageFails: false });
    await app.tap("Sound");
    await expect(page.getByRole("alert")).toBeHidden();
    expect(await app.stored("settings")).toMatchObject({
        hapticsOn: false,
        soundOn: false
    });
});
