import { speedHistory } from "../support/histories.js";
import { expect, test } from "./fixtures.js";

const history = speedHistory(2);
const withHistory = (phone) => ({ phone, stored: { speedResults: history } });
const statusesOf = async (app) =>
    (await app.stored("speedResults"))?.map(({ status }) => status);

test("offline, Start says No connection and the history is unchanged", async ({
    app
}) => {
    await app.open("/speed", withHistory({ online: false }));
    await app.tap("Start");
    await expect(app.text("No connection")).toBeVisible();
    expect(await app.stored("speedResults")).toEqual(history);
});

test("a test shows Mbps and ms and heads the history, and its row can be deleted", async ({
    app
}) => {
    await app.open("/speed", withHistory({ line: { mbps: 400 } }));
    await app.tap("Start");
    await expect(app.text("Finished")).toBeVisible({ timeout: 20_000 });

    const [result, ...older] = await app.stored("speedResults");
    const mbps = result.downloadMbps.toFixed(1);
    expect(result).toMatchObject({ status: "complete", bytesTransferred: 36_000_000 });
    expect(older).toEqual(history);
    await expect(app.text(mbps)).toBeVisible();
    await expect(app.text(`Ping ${result.pingMs} ms`)).toBeVisible();

    const rows = app.text(/Mbps · /);
    await expect(rows.first()).toHaveText(`${mbps} Mbps · ${result.pingMs} ms`);
    await app
        .control(/^Delete/)
        .first()
        .click();
    await expect(rows).toHaveCount(2);
    expect(await app.stored("speedResults")).toEqual(history);
});

const INTERRUPTIONS = {
    Stop: (app) => app.tap("Stop"),
    leaving: (app) => app.tap("Back"),
    "the background": (app) => app.leaveAndReturn()
};

for (const [name, interrupt] of Object.entries(INTERRUPTIONS)) {
    test(`${name} saves one cancelled record and ends the download`, async ({ app }) => {
        await app.open("/speed", { phone: { line: { mbps: 1 } } });
        await app.tap("Start");
        await expect(app.text(/^Ping \d/)).toBeVisible();

        await interrupt(app);
        await expect.poll(() => statusesOf(app)).toEqual(["cancelled"]);
        expect(await app.running()).not.toContain("network");
    });
}

for (const fault of ["error", "drop", "portal"]) {
    test(`a server's ${fault} saves one failed record, in plain words`, async ({
        app
    }) => {
        await app.open("/speed", { phone: { line: { fault } } });
        await app.tap("Start");
        await expect(app.text(/^Failed: [a-z ]+$/)).toHaveCount(2);
        expect(await statusesOf(app)).toEqual(["failed"]);
    });
}

test("Clear all asks first", async ({ app }) => {
    await app.open("/speed", withHistory());
    await app.tap("Clear all", "Cancel");
    expect(await app.stored("speedResults")).toEqual(history);

    await app.tap("Clear all", "Clear");
    await expect(app.text("No results yet")).toBeVisible();
});
