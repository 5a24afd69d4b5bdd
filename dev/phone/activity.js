import { createEmitter } from "./emitter.js";

const LOG_LENGTH = 500;

const holds = new Set();
const runningChanged = createEmitter();
const logged = createEmitter();

export const log = [];

export const addToLog = (what, value = true) => {
    const entry = { t: performance.now(), what, value };
    log.push(entry);
    if (log.length > LOG_LENGTH) log.shift();
    logged.emit(entry);
};

/** Counts a piece of hardware as running, until the returned function is called. */
export const markRunning = (name) => {
    const hold = { name };
    holds.add(hold);
    runningChanged.emit();
    return () => {
        if (holds.delete(hold)) runningChanged.emit();
    };
};

export const listRunning = () => [...new Set([...holds].map(({ name }) => name))];

export const watchRunning = runningChanged.watch;
export const watchLog = logged.watch;
