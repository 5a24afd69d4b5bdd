import { closeStream } from "./support/browserMedia";
import { bestEffort } from "./support/promises";

// A page asks by using the hardware. If that is missing or busy, nobody has refused
// anything, and the tool will say what is wrong.
const askForMedia = async (constraints) => {
    try {
        closeStream(await navigator.mediaDevices.getUserMedia(constraints));
        return "granted";
    } catch (error) {
        return error.name === "NotAllowedError" ? "denied" : "granted";
    }
};

const askForLocation = () =>
    new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
            () => resolve("granted"),
            (error) =>
                resolve(error.code === error.PERMISSION_DENIED ? "denied" : "granted"),
            // Counted from the answer, so that it does not wait for a fix.
            { timeout: 100 }
        )
    );

const BROWSER = {
    camera: { name: "camera", ask: () => askForMedia({ video: true }) },
    microphone: { name: "microphone", ask: () => askForMedia({ audio: true }) },
    location: { name: "geolocation", ask: askForLocation }
};

// Browsers still say "prompt" after a dismissed prompt, and some after a one-off grant.
const answers = new Map();

const query = async (name) => navigator.permissions.query({ name: BROWSER[name].name });

const read = async (name) => {
    if (!BROWSER[name]) return "granted";
    const state = (await bestEffort(query(name)))?.state ?? "prompt";
    return state === "prompt" ? (answers.get(name) ?? "undetermined") : state;
};

const request = async (name) => {
    if (!BROWSER[name]) return "granted";
    answers.set(name, BROWSER[name].ask());
    return answers.get(name);
};

const permissions = { names: Object.keys(BROWSER), read, request, openSettings: null };

export default permissions;
