// Each of these returns its stop function before it first calls back, as real hardware does.
import { watchState } from "./state.js";

const MOST_TICKS_AT_ONCE = 100;

export const stopAll =
    (...stops) =>
    () =>
        stops.forEach((stop) => stop());

const soon = (callback) => {
    let stopped = false;
    Promise.resolve().then(() => stopped || callback());
    return () => {
        stopped = true;
    };
};

/** Calls back at once, and whenever one of the named settings is set. */
export const follow = (keys, callback) =>
    stopAll(
        soon(callback),
        watchState((changes) => keys.some((key) => key in changes) && callback())
    );

/**
 * Calls back with the time, at once and then at each interval. Hardware keeps its own
 * clock, so a late timer delivers the ticks that it missed.
 */
export const every = (intervalMs, onTick) => {
    let last = performance.now();
    let stopped = false;

    const timer = setInterval(() => {
        const elapsed = performance.now() - last;
        const due = Math.min(Math.round(elapsed / intervalMs), MOST_TICKS_AT_ONCE);
        for (let tick = 0; tick < due && !stopped; tick++) {
            last += elapsed / due;
            onTick(last);
        }
    }, intervalMs);

    return stopAll(
        soon(() => onTick(last)),
        () => {
            stopped = true;
            clearInterval(timer);
        }
    );
};
