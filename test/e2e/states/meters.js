import { attemptHistory, speedHistory } from "../../support/histories.js";

const sound = { path: "/sound" };
const altimeter = { path: "/altimeter" };
const speed = {
    path: "/speed",
    stored: { speedResults: speedHistory(3) },
    taps: ["Start"]
};
const reaction = { path: "/reaction", stored: { reactionAttempts: attemptHistory(19) } };

export const METER_STATES = {
    sound: { ...sound, shows: /^Like a/ },
    "sound-clipping": {
        ...sound,
        phone: { micRms: 1 },
        shows: "Too loud for this microphone"
    },
    "sound-trim": { ...sound, taps: ["Calibrate"], shows: "Trim" },
    "sound-denied": {
        ...sound,
        phone: { promptAnswer: "denied" },
        shows: "Open settings"
    },

    altimeter: { ...altimeter, shows: "above sea level" },
    "altimeter-searching": {
        ...altimeter,
        phone: { gps: { status: "searching" }, missing: { barometer: true } },
        shows: "Searching for satellites…"
    },
    "altimeter-approximate": {
        ...altimeter,
        phone: { gps: { status: "approximate" } },
        steps: async (app) => {
            await app.text(/^\d+\.\d hPa$/).waitFor();
            await app.control("Sea-level pressure (hPa)").fill("29.92");
            await app.page.keyboard.press("Enter");
        },
        shows: "Location is only approximate"
    },
    "altimeter-denied": {
        ...altimeter,
        phone: { promptAnswer: "denied" },
        shows: "Motion & Fitness is off"
    },

    "speed-empty": { path: "/speed", shows: "No results yet" },
    "speed-running": { ...speed, phone: { line: { mbps: 12 } }, shows: /^Ping \d/ },
    speed: { ...speed, phone: { line: { mbps: 240 } }, shows: "Finished" },
    "speed-offline": { ...speed, phone: { online: false }, shows: "No connection" },
    "speed-failed": { ...speed, phone: { line: { fault: "portal" } }, shows: /blocked/ },

    battery: {
        path: "/battery",
        phone: { battery: { state: "charging" } },
        shows: "Charging"
    },
    "battery-hot": {
        path: "/battery",
        phone: {
            battery: {
                levelPct: 12,
                tempC: 47,
                voltageV: 3.6,
                chargeMah: 540,
                healthRaw: "overheat"
            }
        },
        shows: "The battery is too hot"
    },

    "reaction-empty": { path: "/reaction", shows: "No attempts yet" },
    "reaction-waiting": { ...reaction, taps: [/^Tap to start/], shows: "Wait…" },
    "reaction-too-soon": {
        ...reaction,
        taps: [/^Tap to start/, /^Wait/],
        shows: /^Wait for green/
    },
    "reaction-go": { ...reaction, taps: [/^Tap to start/], shows: "Tap!" },
    reaction: { ...reaction, taps: [/^Tap to start/, /^Tap!/], shows: /tap to continue/ }
};
