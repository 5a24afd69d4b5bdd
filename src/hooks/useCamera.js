import { useCallback, useState } from "react";

import { useWhileLive } from "./useLifecycle";
import { usePermission } from "./usePermission";

/**
 * Says when a camera preview may be mounted (`isOpen`), and follows it through the
 * `events` that it is given as props.
 */
export const useCamera = (isNeeded = true) => {
    const permission = usePermission("camera", isNeeded);
    const [isLive, setLive] = useState(false);
    const [status, setStatus] = useState("starting");
    // Reset during render: a stop and start in one batch do not remount the preview.
    if (!isLive && status !== "starting") setStatus("starting");

    const startCamera = useCallback(() => {
        setLive(true);
        return () => setLive(false);
    }, []);
    useWhileLive(startCamera, isNeeded && permission.isGranted);

    return {
        permission,
        isOpen: isLive && status !== "failed",
        isReady: status === "ready",
        isBlocked: permission.isWithheld || status === "failed",
        retry: () => setStatus("starting"),
        events: { onReady: () => setStatus("ready"), onError: () => setStatus("failed") }
    };
};
