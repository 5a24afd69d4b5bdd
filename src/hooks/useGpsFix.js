import { useCallback, useState } from "react";

import { GPS_PATIENCE_MS } from "@/config";

import { useDevice } from "./useDevice";
import { useWhileLive } from "./useLifecycle";

const SEARCHING = { status: "searching" };
const NO_FIX = { status: "noFix" };

/**
 * The latest GPS height, as `{ status: "fix", altitudeM, accuracyM }`, or only a status:
 * `"searching"`, `"noFix"`, `"off"` or `"approximate"`.
 */
export const useGpsFix = (isAllowed) => {
    const { location } = useDevice();
    const [fix, setFix] = useState(SEARCHING);

    const watch = useCallback(() => {
        let timer = null;
        const waitForFix = () => {
            clearTimeout(timer);
            timer = setTimeout(() => setFix(NO_FIX), GPS_PATIENCE_MS);
        };
        const search = () => {
            setFix(SEARCHING);
            waitForFix();
        };

        search();
        const stopWatching = location.watch((update) => {
            if (update.status !== "fix") {
                clearTimeout(timer);
                timer = null;
                setFix(update);
            } else if (update.altitudeM !== null) {
                // Unless it is renewed it goes, or a lost signal would leave a wrong height.
                waitForFix();
                setFix(update);
            } else if (timer === null) {
                // No height yet, but whatever stood in the way has gone.
                search();
            }
        });
        return () => {
            stopWatching();
            clearTimeout(timer);
        };
    }, [location]);
    useWhileLive(watch, isAllowed);

    return fix;
};
