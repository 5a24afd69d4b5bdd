import { readFileSync, readdirSync } from "node:fs";

import { REAL_SITE } from "../support/sites.js";
import { BROWSER_HARDWARE, emulateMotion, playTone } from "./browserHardware.js";
import { expect, test } from "./fixtures.js";

/** What to tap on each screen, after which each is left. */
const TOUR = {
    Flashlight: ["SOS", "Screen", "Red"],
    Compass: ["Hold bearing", "AR"],
    "Spirit level": ["Lock reference", "Calibrate", "Cancel"],
    Magnifier: ["Freeze", "High contrast"],
    "AR ruler": ["Estimate by tilt", "Place point A", "Back"],
    "Sound meter": ["Reset peak", "Pause"],
    Altimeter: ["ft"],
    "Network speed": [],
    "Battery health": [],
    "Reaction timer": [/^Tap to start/]
};

const tour = async (app) => {
    for (const [tool, taps] of Object.entries(TOUR)) {
        await app.openTile(tool);
        await expect(app.page).toHaveTitle(`${tool} · Tenfold`);
        await app.tap(...taps, "Back");
    }
    await app.tap("Settings", "Permissions", "Back", "Back");
};

test.use({ ...BROWSER_HARDWARE, site: REAL_SITE });
test.beforeEach(async ({ page }) => {
    playTone(0.1);
    await emulateMotion(page, { heading: 90 });
});

test("nothing is requested until Start, and then nothing that identifies anyone", async ({
    app,
    page,
    context
}) => {
    const outside = [];
    context.on("request", (request) => {
        const isOwn =
            request.url().startsWith(REAL_SITE) || request.url().startsWith("data:");
        if (!isOwn) outside.push(request);
    });
    page.on("websocket", (socket) => outside.push(socket));
    await context.addCookies([
        {
            name: "visitor",
            value: "1",
            url: "https://speed.cloudflare.com",
            sameSite: "None"
        }
    ]);
    await context.route("https://speed.cloudflare.com/**", (route) =>
        route.fulfill({ body: "", headers: { "Access-Control-Allow-Origin": "*" } })
    );

    await app.open("/");
    await tour(app);
    await app.openTile("Network speed");
    await expect(
        app.text("Downloads up to 36 MB from speed.cloudflare.com")
    ).toBeVisible();
    expect(outside.map((request) => request.url())).toEqual([]);

    await app.tap("Start");
    await expect(app.text(/^Failed/)).toHaveCount(2);
    expect(new Set(outside.map((request) => request.url().split("fresh=")[1])).size).toBe(
        6
    );
    for (const request of outside) {
        expect(request.url()).toMatch(
            /^https:\/\/speed\.cloudflare\.com\/__down\?bytes=\d+&fresh=\w+$/
        );
        const headers = await request.allHeaders();
        expect(
            ["cookie", "authorization", "referer"].filter((name) => headers[name])
        ).toEqual([]);
    }
});

test("every screen works with the network cut", async ({ app, context }) => {
    await app.open("/");
    await context.setOffline(true);
    await tour(app);

    await app.openTile("Network speed");
    await app.tap("Start");
    await expect(app.text("No connection")).toBeVisible();
});

test("no prompt comes before a tool needs it", async ({ app, page, context }) => {
    await context.clearPermissions();
    await page.addInitScript(() => {
        globalThis.asked = [];
        const ask = (what) => new Promise(() => globalThis.asked.push(what));
        navigator.mediaDevices.getUserMedia = (wanted) => ask(Object.keys(wanted)[0]);
        navigator.geolocation.getCurrentPosition = () => ask("location");
        navigator.geolocation.watchPosition = () => ask("location");
    });
    const asked = () => page.evaluate(() => globalThis.asked);

    await app.open("/");
    await app.tap("Settings", "Permissions", "Back", "Back");
    for (const tool of ["Flashlight", "Compass", "Spirit level", "AR ruler"]) {
        await app.openTile(tool);
        await app.tap("Back");
    }
    expect(await asked()).toEqual([]);

    await app.openTile("Sound meter");
    await expect.poll(asked).toEqual(["audio"]);
});

test("the real build holds no stand-in", () => {
    const holdsStandIn = (folder) =>
        readdirSync(folder, { recursive: true })
            .filter((file) => /\.(js|hbc)$/.test(file))
            .some((file) =>
                /phoneAtStart|promptBackgrounds/.test(
                    readFileSync(`${folder}/${file}`, "latin1")
                )
            );

    expect(holdsStandIn("dev/dist")).toBe(true);
    expect(holdsStandIn("dist")).toBe(false);
});
