import { DEFAULTS } from "./defaults.js";
import { createEmitter } from "./emitter.js";

const changed = createEmitter();
let state = DEFAULTS;

const isGroup = (value) => value !== null && typeof value === "object";

// A mistyped name throws, or a test would pass without having set anything.
const merge = (current, changes, defaults) => {
    const merged = { ...current };
    for (const [key, value] of Object.entries(changes)) {
        if (!(key in defaults)) throw new Error(`The simulated phone has no "${key}"`);
        merged[key] = isGroup(defaults[key])
            ? merge(current[key], value, defaults[key])
            : value;
    }
    return merged;
};

export const getState = () => state;

export const setState = (changes) => {
    state = merge(state, changes.pose ? { sway: false, ...changes } : changes, DEFAULTS);
    changed.emit(changes);
};

/** Tells the listener what each `setState` was given. Returns the stop function. */
export const watchState = changed.watch;

export const has = (hardware) => !state.missing[hardware];

export const mayUse = (hardware) =>
    has(hardware) && state.permissions[hardware] === "granted";
