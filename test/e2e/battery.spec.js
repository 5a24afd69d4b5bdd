import { expect, test } from "./fixtures.js";

test("it is live, with dashes and no rating for what the phone keeps to itself", async ({
    app
}) => {
    await app.open("/battery");
    await expect(app.text("78%")).toBeVisible();
    await expect(app.text("—")).toHaveCount(3);
    await expect(app.text("Health")).toBeHidden();

    await app.set({ battery: { levelPct: null, state: "notCharging" } });
    await expect(app.text("Plugged in, not charging")).toBeVisible();
    await expect(app.text("—")).toHaveCount(4);
});

test("given the values, it rates the battery and warns above 45 °C", async ({
    app,
    page
}) => {
    const battery = { tempC: 45, voltageV: 3.87, chargeMah: 3120, healthRaw: "good" };
    await app.open("/battery", { phone: { battery } });
    for (const words of ["Good", "45.0 °C", "3.87 V", "3120 mAh"]) {
        await expect(app.text(words)).toBeVisible();
    }
    await expect(page.getByRole("alert")).toBeHidden();

    await app.set({ battery: { tempC: 45.1, healthRaw: "overheat" } });
    await expect(page.getByRole("alert")).toContainText("too hot");
    await expect(app.text("Fair")).toBeVisible();
});
