import { addToLog } from "./activity.js";
import { DEFAULTS } from "./defaults.js";
import { coverApp } from "./lifecycle.js";
import { getState, setState } from "./state.js";

const openPrompts = new Map();

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// As in the real adapter, a read during a prompt waits for the answer.
const read = async (name) =>
    openPrompts.get(name) ?? getState().permissions[name] ?? "granted";

const prompt = async (name) => {
    addToLog("prompt", name);
    await sleep(0);
    // Android's prompt sends the app to the background, and iOS's interrupts it.
    const uncover = coverApp(getState().promptBackgrounds ? "background" : "interrupted");
    await sleep(getState().promptMs);

    const answer = getState().promptAnswer;
    setState({ permissions: { [name]: answer } });
    uncover();
    // The app is back in front before it hears the answer.
    await sleep(0);
    openPrompts.delete(name);
    return answer;
};

const request = (name) => {
    const isUnasked = getState().permissions[name] === "undetermined";
    if (isUnasked && !openPrompts.has(name)) openPrompts.set(name, prompt(name));
    return read(name);
};

const permissions = {
    names: Object.keys(DEFAULTS.permissions),
    read,
    request,
    openSettings: () => addToLog("settings")
};

export default permissions;
