import { toDegrees } from "../../src/utils/angles.js";
import { expect, test } from "./fixtures.js";

/** The pose that aims at the floor this far ahead, from the default height of 1.4 m. */
const aimedAt = (aheadM) => ({
    heading: 0,
    pitch: toDegrees(Math.atan2(aheadM, 1.4)),
    roll: 0
});

const measureGap = async (app) => {
    await expect(app.text("Tap to place point A")).toBeVisible();
    await app.turnTo(aimedAt(0.5));
    await app.tap("Place point A");
    await app.turnTo(aimedAt(0.8));
    await app.tap("Place point B");
};

test("two points 30 cm apart read 28–32 cm, and 0.28–0.32 m", async ({ app }) => {
    await app.open("/");
    await app.tap("AR ruler. Not available on this device", "Estimate by tilt");
    await measureGap(app);
    await expect(app.text(/^(28|29|30|31)\.\d cm$/)).toBeVisible();
    await expect(app.text(/^estimate, ±[3-5] cm$/)).toBeVisible();

    await app.tap("m");
    await expect(app.text(/^0\.(28|29|30|31|32) m$/)).toBeVisible();
    await app.tap("Reset");
    await expect(app.text("Aim at one end of the gap")).toBeVisible();
});

test("a result outlives the background, and follows a corrected height", async ({
    app,
    page
}) => {
    await app.open("/ruler/estimate", {
        stored: { settings: { unitSystem: "imperial" } }
    });
    await measureGap(app);
    await app.leaveAndReturn();

    await app.tap("Phone’s height, 55.1 in. Change");
    await app.control("Phone’s height (in)").fill("27,6");
    await page.keyboard.press("Enter");
    await expect(app.text(/^1[45]\.\d cm$/)).toBeVisible();
    expect((await app.stored("settings")).rulerHeightM).toBeCloseTo(0.701, 3);
});

test("aimed too high, it asks for a surface and places nothing", async ({ app }) => {
    await app.open("/ruler/estimate", { phone: { pose: { pitch: 65 } } });
    await expect(app.text("Move phone to find a surface")).toBeVisible();
    await app.tap("Place point A");
    await expect(app.text("No surface here")).toBeVisible();

    await app.turnTo({ pitch: 55 });
    await expect(app.text("Tap to place point A")).toBeVisible();
    await expect(app.text("No surface here")).toBeHidden();
});

test("without a camera, only the explanation shows", async ({ app }) => {
    await app.open("/ruler", { phone: { missing: { camera: true } } });
    await expect(app.text("AR measuring isn’t available")).toBeVisible();
    await expect(app.control("Estimate by tilt")).toBeHidden();
});
