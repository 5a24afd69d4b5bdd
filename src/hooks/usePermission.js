import { useCallback, useRef, useState } from "react";

import { useDevice } from "./useDevice";
import { useScreenState } from "./useLifecycle";

/**
 * Follows one permission, and asks for it once each time it becomes needed. It is read
 * again at each return, so a change in the system's settings is noticed.
 *
 * @returns its `name`, `request()`, and its `status`: null until read, then
 *     `"undetermined"` (also while the prompt is up), `"granted"` or `"denied"`
 */
export const usePermission = (name, isNeeded = true) => {
    const { permissions } = useDevice();
    const [status, setStatus] = useState(null);
    const latestRead = useRef(null);
    const hasAsked = useRef(false);

    const request = useCallback(async () => {
        hasAsked.current = true;
        setStatus(await permissions.request(name));
        // A read that began under the prompt is older than its answer.
        latestRead.current = null;
    }, [permissions, name]);

    const readOnReturn = useCallback(
        async (state) => {
            if (state === "background") return;
            const read = (latestRead.current = permissions.read(name));
            const found = await read;
            if (read === latestRead.current) setStatus(found);
        },
        [permissions, name]
    );
    useScreenState(readOnReturn);

    // Android's prompt itself leaves and re-enters the app, so a return never asks again.
    const askOnce = useCallback(
        (state) => {
            if (!isNeeded) hasAsked.current = false;
            const isDue = isNeeded && status === "undetermined" && !hasAsked.current;
            if (isDue && state !== "background") request();
        },
        [isNeeded, status, request]
    );
    useScreenState(askOnce);

    const isGranted = status === "granted";
    return {
        name,
        status,
        isGranted,
        isWithheld: status !== null && !isGranted,
        request
    };
};
