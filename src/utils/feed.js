/** The least time between two renders of a live number. Faster is unreadable. */
const READOUT_INTERVAL_MS = 125;
const SPOKEN_INTERVAL_MS = 3000;

/** Carries readings past a screen's state, straight to the leaves that print them. */
export const createFeed = (initial) => {
    const listeners = new Set();
    let latest = { value: initial, at: -Infinity };
    let spoken = latest;

    const publish = (value) => {
        latest = { value, at: performance.now() };
        const isTimeToSpeak = latest.at - spoken.at >= SPOKEN_INTERVAL_MS;
        if (isTimeToSpeak || spoken.value === initial) spoken = latest;
        listeners.forEach((listener) => listener());
    };

    return {
        publish,
        /** For a steady stream: publishes only as often as a person can read. */
        offer: (value) => {
            if (performance.now() - latest.at >= READOUT_INTERVAL_MS) publish(value);
        },
        latest: () => latest.value,
        spoken: () => spoken.value,
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        }
    };
};
