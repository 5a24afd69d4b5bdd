import { useCallback, useState } from "react";

import { useWhileLive } from "./useLifecycle";
import { usePermission } from "./usePermission";

/**
 * Says when a camera preview may be mounted (`isOpen`), and follows it through the
 * `events` that it is given as props.
 */
export const useCamera = (isNeeded = true) => {
    const permission = usePermission("camera", isNeeded);
    const [status, setStatus] = useState("closed");

    const open = useCallback(() => {
        setStatus("starting");
        return () => setStatus("closed");
    }, []);
    useWhileLive(open, isNeeded && permission.isGranted);

    // An event can arrive just after closing, and must not reopen the camera.
    const report = (next) => () => setStatus((now) => (now === "closed" ? now : next));

    return {
        permission,
        isOpen: status === "starting" || status === "ready",
        isReady: status === "ready",
        isBlocked: permission.isWithheld || status === "failed",
        retry: report("starting"),
        events: { onReady: report("ready"), onError: report("failed") }
    };
};
