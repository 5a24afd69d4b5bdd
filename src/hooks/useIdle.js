import { useCallback, useEffect, useState } from "react";

import { useDevice } from "./useDevice";
import { useWhileLive } from "./useLifecycle";

/**
 * Whether `afterMs` have passed without a call to `wake`. Never so under a screen reader,
 * whose user explores without touching anything.
 */
export const useIdle = (afterMs, isWatching) => {
    const { screen } = useDevice();
    const [hasScreenReader, setHasScreenReader] = useState(false);
    const [wakings, setWakings] = useState(0);
    const [idleSince, setIdleSince] = useState(null);

    useEffect(() => screen.watchScreenReader(setHasScreenReader), [screen]);

    const countDown = useCallback(() => {
        const timer = setTimeout(() => setIdleSince(wakings), afterMs);
        return () => {
            clearTimeout(timer);
            setIdleSince(null);
        };
    }, [afterMs, wakings]);
    useWhileLive(countDown, isWatching && !hasScreenReader);

    return {
        isIdle: isWatching && idleSince === wakings,
        wake: () => {
            if (isWatching) setWakings(wakings + 1);
        }
    };
};
