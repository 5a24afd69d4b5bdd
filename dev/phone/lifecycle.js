import { createEmitter } from "./emitter.js";
import { getState, watchState } from "./state.js";

const covers = new Set();
const changed = createEmitter();

watchState(changed.emit);
// There is no page when the phone runs in Node.
globalThis.document?.addEventListener("visibilitychange", changed.emit);

const is = (state) => getState()[state] || [...covers].some((one) => one.state === state);

const current = () => {
    if (is("background") || globalThis.document?.hidden) return "background";
    return is("interrupted") ? "interrupted" : "active";
};

const watch = (onChange) => {
    let state = current();
    return changed.watch(() => {
        if (state === current()) return;
        state = current();
        onChange(state);
    });
};

/** Holds the app "interrupted" or in the "background", as a system dialog does. */
export const coverApp = (state) => {
    const cover = { state };
    covers.add(cover);
    changed.emit();
    return () => {
        covers.delete(cover);
        changed.emit();
    };
};

const lifecycle = { current, watch };

export default lifecycle;
