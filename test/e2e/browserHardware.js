import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, resolve } from "node:path";

import { EARTH_FIELD, GRAVITY, attitudeOf, inPhoneAxes } from "../../dev/phone/pose.js";
import { toWav } from "../../scripts/wav.js";
import { range } from "../../src/utils/numbers.js";
import { launchOptions } from "../support/chromium.js";

const MICROPHONE_FILE = resolve(`test-results/microphone-${process.pid}.wav`);
const SAMPLE_RATE = 48_000;

/** Has Chromium's microphone hear an endless 1 kHz tone. */
export const playTone = (amplitude) => {
    const second = range(0, SAMPLE_RATE).map(
        (i) => amplitude * Math.sin((2 * Math.PI * 1000 * i) / SAMPLE_RATE)
    );
    mkdirSync(dirname(MICROPHONE_FILE), { recursive: true });
    writeFileSync(MICROPHONE_FILE, toWav(second, SAMPLE_RATE));
};

/** Playwright's options for a Chromium with its own fake camera and microphone. */
export const BROWSER_HARDWARE = {
    launchOptions: {
        ...launchOptions,
        args: [
            ...launchOptions.args,
            "--use-fake-device-for-media-stream",
            `--use-file-for-fake-audio-capture=${MICROPHONE_FILE}`,
            "--enable-features=GenericSensorExtraClasses"
        ]
    },
    permissions: [
        "camera",
        "microphone",
        "geolocation",
        "accelerometer",
        "gyroscope",
        "magnetometer"
    ]
};

/** Has Chromium's own motion sensors report a phone at rest in a pose. */
export const emulateMotion = async (page, pose) => {
    const browser = await page.context().newCDPSession(page);
    const readings = {
        accelerometer: inPhoneAxes(GRAVITY, attitudeOf(pose)),
        magnetometer: inPhoneAxes(EARTH_FIELD, attitudeOf(pose)),
        gyroscope: [0, 0, 0],
        "linear-acceleration": [0, 0, 0]
    };
    for (const [type, [x, y, z]] of Object.entries(readings)) {
        await browser.send("Emulation.setSensorOverrideEnabled", { type, enabled: true });
        await browser.send("Emulation.setSensorOverrideReadings", {
            type,
            reading: { xyz: { x, y, z } }
        });
    }
};
