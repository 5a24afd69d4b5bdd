import { SIMULATED_SITE } from "./sites.js";

export const GRANTED = {
    camera: "granted",
    microphone: "granted",
    location: "granted",
    motion: "granted"
};

/** The simulated phone's turn, and the filters' settling after it. */
const TURN_MS = 1000;

const arrange = ({ phone, stored }) => {
    globalThis.phoneAtStart = phone;
    // Only once, so that a reload finds what the app itself has saved.
    if (sessionStorage.isArranged) return;
    sessionStorage.isArranged = true;
    for (const [key, value] of Object.entries(stored)) {
        localStorage[key] = typeof value === "string" ? value : JSON.stringify(value);
    }
};

/** Uses the app in a Playwright page as a person would, and steers the simulated phone. */
export const driveApp = (page, site = SIMULATED_SITE) => {
    const control = (name) =>
        ["button", "switch", "radio", "slider", "textbox"]
            .map((role) => page.getByRole(role, { name, exact: true }))
            .reduce((either, other) => either.or(other));
    const set = (changes) => page.evaluate((all) => globalThis.phone.set(all), changes);

    return {
        page,
        control,
        set,
        text: (words) => page.getByText(words, { exact: true }).filter({ visible: true }),
        card: (name) => page.getByRole("group", { name, exact: true }),

        open: async (path, { phone = {}, stored = {} } = {}) => {
            await page.addInitScript(arrange, { phone, stored });
            await page.goto(site + path);
            await page.getByRole("heading").first().waitFor();
        },
        tap: async (...names) => {
            for (const name of names) await control(name).click();
        },
        openTile: (name) => control(new RegExp(`^${name}\\.`)).click(),
        turnTo: async (pose) => {
            await set({ pose: { heading: 0, pitch: 0, roll: 0, ...pose } });
            await page.waitForTimeout(TURN_MS);
        },
        leaveAndReturn: async (meanwhile = {}) => {
            await set({ background: true });
            await set(meanwhile);
            await set({ background: false });
        },

        running: () => page.evaluate(() => globalThis.phone.active().sort()),
        logged: (kind) =>
            page.evaluate(
                (what) => globalThis.phone.log.filter((one) => one.what === what),
                kind
            ),
        stored: (key) =>
            page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key)
    };
};
