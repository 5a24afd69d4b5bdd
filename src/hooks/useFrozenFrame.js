import { useEffect, useState } from "react";

/** Holds a still of a preview in memory, for as long as it is frozen and the camera is ready. */
export const useFrozenFrame = (previewRef, isCameraReady) => {
    const [status, setStatus] = useState("live");
    const [frame, setFrame] = useState(null);
    const isFrozen = status === "frozen";
    if (isFrozen && !isCameraReady) setStatus("live");

    useEffect(() => {
        if (!isFrozen) return;
        let isWanted = true;
        const capturing = previewRef.current.capture().catch(() => null);

        capturing.then((taken) => {
            if (!isWanted) return;
            if (taken) setFrame(taken);
            else setStatus("failed");
        });
        // This runs once the still has left the screen, which is when it may be released.
        return () => {
            isWanted = false;
            setFrame(null);
            capturing.then((taken) => taken?.release());
        };
    }, [isFrozen, previewRef]);

    return {
        isFrozen,
        hasFailed: status === "failed",
        frame: isFrozen ? frame : null,
        toggle: () => setStatus(isFrozen ? "live" : "frozen")
    };
};
