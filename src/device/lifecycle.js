import { AppState, Platform } from "react-native";

// Under its notification shade Android stays "active", and only the window blurs.
const HAS_WINDOW_FOCUS = Platform.OS === "android";
const EVENTS = HAS_WINDOW_FOCUS ? ["change", "blur", "focus"] : ["change"];

// The focus cannot be read, only followed.
let blurred = false;
if (HAS_WINDOW_FOCUS) {
    AppState.addEventListener("blur", () => (blurred = true));
    AppState.addEventListener("focus", () => (blurred = false));
}

const current = () => {
    if (AppState.currentState === "background") return "background";
    return blurred || AppState.currentState === "inactive" ? "interrupted" : "active";
};

const watch = (onChange) => {
    let state = current();
    const report = () => {
        if (state === current()) return;
        state = current();
        onChange(state);
    };
    const subscriptions = EVENTS.map((event) => AppState.addEventListener(event, report));
    return () => subscriptions.forEach((subscription) => subscription.remove());
};

const lifecycle = { current, watch };

export default lifecycle;
