import { REAL_SITE } from "../support/sites.js";
import { BROWSER_HARDWARE, emulateMotion, playTone } from "./browserHardware.js";
import { expect, test } from "./fixtures.js";
import { pixelsOf, shareOf } from "./pixels.js";

// The real entry and the real web adapters, on input that comes through the browser.
test.use({ ...BROWSER_HARDWARE, site: REAL_SITE });

test("the magnifier shows and freezes the camera's picture", async ({ app, page }) => {
    const greenShare = async () =>
        shareOf(
            await pixelsOf(page, { x: 100, y: 300, width: 200, height: 200 }),
            ([r, g]) => g > r + 50
        );

    await app.open("/magnifier");
    // Chromium's test picture is green.
    await expect.poll(greenShare).toBeGreaterThan(0.5);
    await app.tap("Freeze");
    await expect(page.locator("canvas")).toBeVisible();
    expect(await greenShare()).toBeGreaterThan(0.5);
    await app.tap("High contrast");
    await expect.poll(greenShare).toBe(0);
});

test("the sound meter reads a sine of amplitude 0.1 as 71 dB", async ({ app }) => {
    playTone(0.1);
    await app.open("/sound");
    await expect(app.text("71 dB")).toBeVisible();
});

test("the level and the compass follow the motion sensors", async ({ app, page }) => {
    await emulateMotion(page, { heading: 120, roll: 10 });
    await app.open("/level");
    await expect(app.card("X")).toContainText(/(9\.9|10\.0)°/);

    await app.open("/compass");
    await expect(page.getByRole("img", { name: /^Heading/ })).toHaveText("120° SE");
});

test("the altimeter turns the position into a height above sea level", async ({
    app,
    page,
    context
}) => {
    const browser = await context.newCDPSession(page);
    // In London the sea lies 46 m above the ellipsoid.
    await browser.send("Emulation.setGeolocationOverride", {
        latitude: 51.5,
        longitude: -0.12,
        accuracy: 5,
        altitude: 146,
        altitudeAccuracy: 20
    });
    // Apple's systems measure from sea level already, so the browser must not pass for one.
    await browser.send("Emulation.setUserAgentOverride", { userAgent: "Android" });

    await app.open("/altimeter");
    await expect(app.card("GPS")).toContainText(/Fair · ±20 m(99|100|101) m/);
    await expect(app.card("Barometer")).toContainText("No pressure sensor");
});

test("a browser with no motion sensors greys the compass and the level", async ({
    app
}) => {
    await app.open("/");
    await expect(app.control(/^(Compass|Spirit level)\. Not available/)).toHaveCount(2);
});
