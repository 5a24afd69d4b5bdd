import { GRANTED } from "../support/driveApp.js";
import { expect, test } from "./fixtures.js";

const FIELD = "Sea-level pressure (hPa)";
const AT_1000_HPA = { phone: { pressureHpa: 1000, permissions: GRANTED } };

test("1000 hPa reads 111 m, or 364 ft", async ({ app }) => {
    await app.open("/altimeter", AT_1000_HPA);
    await expect(app.control(FIELD)).toHaveValue("1013.25");
    await expect(app.card("Barometer")).toContainText("111 m");
    await app.tap("ft");
    await expect(app.card("Barometer")).toContainText("364 ft");
});

test("it opens in the default units", async ({ app }) => {
    await app.open("/settings");
    await app.tap("Imperial", "Back");
    await app.openTile("Altimeter");
    await expect(app.card("GPS")).toContainText("Good · ±20 ft");
});

test("the sea level takes a decimal comma, and resets in one tap", async ({ app }) => {
    await app.open("/altimeter", AT_1000_HPA);
    await app.control(FIELD).fill(" 1020,5 ");
    await expect(app.card("Barometer")).toContainText("171 m");

    await app.tap("Reset to 1013.25 hPa");
    await expect(app.control(FIELD)).toHaveValue("1013.25");
    await expect(app.card("Barometer")).toContainText("111 m");
});

test("a wrong sea level gets the range, and the saved value stays", async ({
    app,
    page
}) => {
    await app.open("/altimeter", {
        ...AT_1000_HPA,
        stored: { settings: { seaLevelHpa: 1005 } }
    });

    // The last of these passes through 1020 on its way.
    for (const text of ["", "0", "abc", "29.92", "10205"]) {
        await app.control(FIELD).clear();
        await app.control(FIELD).pressSequentially(text);
        await page.keyboard.press("Enter");
        await expect(app.text("Enter a number from 850 to 1100 hPa.")).toBeVisible();
        await expect(app.control(FIELD)).toHaveValue(text);
        expect((await app.stored("settings")).seaLevelHpa).toBe(1005);
    }
});

test("a denied location leaves the barometer working", async ({ app }) => {
    await app.open("/altimeter", {
        phone: { pressureHpa: 1000, permissions: { location: "denied" } }
    });
    await expect(app.card("GPS")).toContainText("Open settings");
    await expect(app.card("Barometer")).toContainText("111 m");
});

test("a phone with no barometer says so, and still has GPS", async ({ app }) => {
    await app.open("/altimeter", {
        phone: { missing: { barometer: true }, gps: { accuracyM: null } }
    });
    await expect(app.card("Barometer")).toContainText("No pressure sensor");
    await expect(app.card("GPS")).toContainText("Unknown");
});

test("a height is not kept once the signal is lost", async ({ app, page }) => {
    await page.clock.install();
    await app.open("/altimeter");
    await expect(app.card("GPS")).toContainText("118 m");

    await app.set({ gps: { status: "searching" } });
    await page.clock.runFor(21_000);
    await expect(app.card("GPS")).toContainText("No fix yet");

    await app.set({ gps: { status: "off" } });
    await expect(app.card("GPS")).toContainText("Location is switched off");
});
