import { attemptHistory } from "../support/histories.js";
import { expect, test } from "./fixtures.js";

const padOf = (page) => page.getByTestId("reaction-pad");

/** Opens the timer on a clock that moves only when told to. */
const openPaused = async (app, stored) => {
    await app.page.clock.install();
    await app.open("/reaction", { stored });
    await app.page.clock.pauseAt(Date.now() + 60_000);
};

/** Plays a round, with the finger landing `ms` after green and lifting 150 ms later. */
const reactAfter = async ({ page }, ms) => {
    const pad = padOf(page);
    await pad.click();
    await expect(pad).toContainText("Wait…");
    await pad.evaluate((element) => {
        const observer = new MutationObserver(() => {
            observer.disconnect();
            requestAnimationFrame(() => (globalThis.greenAt = performance.now()));
        });
        observer.observe(element, { attributeFilter: ["aria-label"] });
    });
    await page.clock.fastForward(5000);
    await expect(pad).toContainText("Tap!");

    await page.clock.runFor(20);
    await page.clock.runFor(
        ms - (await page.evaluate(() => performance.now() - globalThis.greenAt))
    );
    await page.mouse.down();
    await page.clock.runFor(150);
    await page.mouse.up();
};

test("on a fresh install the best is a dash and the history is empty", async ({
    app,
    page
}) => {
    await app.open("/reaction");
    await expect(app.card("Personal best")).toContainText("—");
    await expect(app.text("No attempts yet")).toBeVisible();
    await expect(page.getByRole("listitem")).toHaveCount(0);
});

test("300, 250 and 410 ms make a best of 250 ms, until Reset stats", async ({
    app,
    page
}) => {
    await openPaused(app);
    const remarks = [
        [300, "New personal best"],
        [250, "New personal best"],
        [410, "160 ms slower than your best"]
    ];
    for (const [ms, remark] of remarks) {
        await reactAfter(app, ms);
        await expect(padOf(page)).toContainText(`${ms} ms${remark}`);
        await padOf(page).click();
    }
    await expect(app.card("Personal best")).toContainText("250 ms");
    await expect(app.card("Average")).toContainText("320 ms");
    await expect(page.getByRole("listitem")).toHaveText(["410 ms", "250 ms", "300 ms"]);

    await app.tap("Reset stats", "Reset");
    await expect(app.text("No attempts yet")).toBeVisible();
    await expect(app.card("Personal best")).toContainText("—");
});

test("a tap during Wait… is Too soon, and is stored as a false start", async ({
    app,
    page
}) => {
    await openPaused(app);
    await app.tap(/^Tap to start/, /^Wait…/);
    await expect(padOf(page)).toContainText("Too soon");
    expect(await app.stored("reactionAttempts")).toMatchObject([
        { ms: null, falseStart: true }
    ]);
});

for (const ms of [2001, 2600]) {
    test(`${ms} ms is Too slow, and is not saved`, async ({ app, page }) => {
        await openPaused(app);
        await reactAfter(app, ms);
        await expect(padOf(page)).toContainText("Too slow");
        expect(await app.stored("reactionAttempts")).toBeNull();
    });
}

test("an interruption cancels the round and saves nothing", async ({ app, page }) => {
    await openPaused(app);
    await app.tap(/^Tap to start/);
    await app.set({ interrupted: true });
    await page.clock.runFor(6000);
    await expect(padOf(page)).toContainText("Tap to start");
    expect(await app.stored("reactionAttempts")).toBeNull();
});

test("only the last 20 attempts are listed", async ({ app, page }) => {
    await app.open("/reaction", { stored: { reactionAttempts: attemptHistory(30) } });
    await expect(page.getByRole("listitem")).toHaveCount(20);
});
