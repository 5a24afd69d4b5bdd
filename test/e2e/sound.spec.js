import { expect, test } from "./fixtures.js";

const chartOf = (page) => page.getByRole("img", { name: /^Chart/ });

test("a denied microphone is explained, with Open settings and no chart", async ({
    app,
    page
}) => {
    await app.open("/sound", {
        phone: { promptAnswer: "denied", promptBackgrounds: true }
    });
    await expect(app.text("The microphone is off")).toBeVisible();
    await expect(app.control("Open settings")).toBeVisible();
    await expect(chartOf(page)).toBeHidden();

    await app.leaveAndReturn({ permissions: { microphone: "granted" } });
    await expect(chartOf(page)).toBeVisible();
    expect(await app.logged("prompt")).toHaveLength(1);
});

test("the peak holds until it is reset", async ({ app }) => {
    await app.open("/sound", { phone: { micRms: 0.1 } });
    await expect(app.text("74 dB")).toBeVisible();
    await expect(app.text("approximate")).toBeVisible();

    await app.set({ micRms: 0.01 });
    await expect(app.text("54 dB")).toBeVisible();
    await expect(app.text("Peak 74 dB")).toBeVisible();
    await app.tap("Reset peak");
    await expect(app.text("Peak 54 dB")).toBeVisible();
});

test("Pause lets go of the microphone", async ({ app }) => {
    await app.open("/sound", { phone: { micRms: 0.01 } });
    await expect(app.text("54 dB")).toBeVisible();
    await app.tap("Pause");
    await expect.poll(app.running).toEqual(["keepAwake"]);

    await app.set({ micRms: 0 });
    await app.tap("Resume");
    await expect(app.text("30 dB")).toBeVisible();
});

test("the trim moves the reading, and is remembered", async ({ app, page }) => {
    await app.open("/sound", { phone: { micRms: 0.01 } });
    await expect(app.text("54 dB")).toBeVisible();
    await app.tap("Calibrate");
    await app.control("Trim").fill("12");
    await app.tap("Done");
    await expect(app.text("66 dB")).toBeVisible();

    await page.reload();
    await expect(app.text("66 dB")).toBeVisible();
});

test("it recovers after a phone call", async ({ app }) => {
    await app.open("/sound", { phone: { micRms: 0.01, micFault: true } });
    await expect(app.text("Waiting for the microphone")).toBeVisible();
    await app.set({ micFault: false });
    await expect(app.text("54 dB")).toBeVisible();
});
