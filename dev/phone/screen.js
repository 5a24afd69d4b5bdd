import { addToLog, listRunning, markRunning } from "./activity.js";
import lifecycle from "./lifecycle.js";
import { getState } from "./state.js";
import { follow, stopAll } from "./streams.js";

const USUAL_BRIGHTNESS = 0.3;

let brightness = USUAL_BRIGHTNESS;

const updateBrightness = () => {
    const lit = listRunning().includes("floodlight") && lifecycle.current() === "active";
    const wanted = lit ? 1 : USUAL_BRIGHTNESS;
    if (wanted !== brightness) addToLog("brightness", wanted);
    brightness = wanted;
};

const floodlight = () => {
    const release = markRunning("floodlight");
    updateBrightness();
    return stopAll(release, lifecycle.watch(updateBrightness), updateBrightness);
};

const screen = {
    keepAwake: () => markRunning("keepAwake"),
    floodlight,
    watchScreenReader: (onChange) =>
        follow(["screenReader"], () => onChange(getState().screenReader))
};

export default screen;
