import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useDevice } from "./useDevice";

// Listeners run inside the system's own event, because Android stops timers after it.
const follow = (lifecycle, listener) => {
    const stopWatching = lifecycle.watch(listener);
    listener(lifecycle.current());
    return stopWatching;
};

/**
 * The rule for all hardware: it runs while its screen is focused and the app is not in
 * the background, and starts again on return.
 *
 * @param start memoised; starts something and returns the function that stops it
 */
export const useWhileLive = (start, isWanted = true) => {
    const { lifecycle } = useDevice();
    const isFocused = useIsFocused();

    useEffect(() => {
        if (!isFocused || !isWanted) return;
        let stop = null;
        const halt = () => {
            stop?.();
            stop = null;
        };
        const stopFollowing = follow(lifecycle, (state) => {
            if (state === "background") halt();
            else stop ??= start();
        });
        return () => {
            stopFollowing();
            halt();
        };
    }, [lifecycle, isFocused, isWanted, start]);
};

/**
 * For what must not simply start again on return. Tells a memoised listener the screen's
 * state, now and at each change: `"active"`, `"interrupted"` (by a call or a system
 * panel) or `"background"`, which includes lying under another screen.
 */
export const useScreenState = (listener) => {
    const { lifecycle } = useDevice();
    const isFocused = useIsFocused();

    useEffect(() => {
        if (isFocused) return follow(lifecycle, listener);
        listener("background");
    }, [lifecycle, isFocused, listener]);
};
