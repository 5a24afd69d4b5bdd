export const FRAME_MS = 1000 / 60;

/**
 * A clock that moves only when told to.
 *
 * @param {(due: number, now: number) => number} firesAt When a timer really fires.
 */
export const createManualClock = (firesAt = (due) => due) => {
    const timers = new Set();
    let now = 0;

    const nextTimer = () => [...timers].sort((a, b) => a.time - b.time)[0];

    return {
        now: () => now,
        setTimeout: (callback, delayMs) => {
            const timer = { callback, time: firesAt(now + delayMs, now) };
            timers.add(timer);
            return timer;
        },
        clearTimeout: (timer) => timers.delete(timer),
        timerCount: () => timers.size,

        /** Lets time pass with the thread too busy to run a timer. */
        stall: (ms) => {
            now += ms;
        },

        advance: (ms) => {
            const end = now + ms;
            for (let timer = nextTimer(); timer?.time <= end; timer = nextTimer()) {
                timers.delete(timer);
                now = Math.max(now, timer.time);
                timer.callback();
            }
            now = Math.max(now, end);
        }
    };
};

/** As on a phone: delays are whole milliseconds, and timers fire only on 60 Hz frames. */
export const createFrameClock = (isFrameDropped = () => false) =>
    createManualClock((due, now) => {
        const delayMs = Math.max(1, Math.floor(due - now + 1e-6));
        const frame = Math.ceil((now + delayMs) / FRAME_MS - 1e-6);
        return (isFrameDropped() ? frame + 1 : frame) * FRAME_MS;
    });
