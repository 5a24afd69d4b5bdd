/** React batches changes that come together, and the LED would miss them both. */
const MIN_HOLD_MS = 8;

/** Timers drop fractions of a millisecond, which are not worth another frame's wait. */
const TIMER_STEP_MS = 1;

export const systemClock = {
    now: () => performance.now(),
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
    clearTimeout: (timer) => clearTimeout(timer)
};

/**
 * A light with one timer for its next step. Once stopped, it is dark and takes no steps.
 *
 * @param {(isLit: boolean) => void} onChange
 * @param {typeof systemClock} clock
 */
export const createTimedLight = (onChange, clock) => {
    let isLit = false;
    let isStopped = false;
    let heldUntil = -Infinity;
    let timer;

    const turn = (shouldLight) => {
        isLit = shouldLight;
        onChange(isLit);
        heldUntil = clock.now() + MIN_HOLD_MS;
    };

    /** Makes `step` the next step: at `time`, or now if that has passed. */
    const at = (time, step) => {
        if (isStopped) return;
        clock.clearTimeout(timer);

        const waitMs = Math.max(time, heldUntil) - clock.now();
        if (waitMs < TIMER_STEP_MS) step();
        // A timer can fire early, so it comes back here to look at the clock.
        else timer = clock.setTimeout(() => at(time, step), waitMs);
    };

    const stop = () => {
        isStopped = true;
        clock.clearTimeout(timer);
        if (isLit) turn(false);
    };

    return { isLit: () => isLit, turn, at, stop };
};
