import { useCallback, useState } from "react";

import { useWhileLive } from "./useLifecycle";

/** The latest value from one of the device's slow `watch` functions, or null before it. */
export const useLatest = (watch, isWanted) => {
    const [latest, setLatest] = useState(null);
    const start = useCallback(() => watch(setLatest), [watch]);
    useWhileLive(start, isWanted);
    return latest;
};
