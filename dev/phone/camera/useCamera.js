import { useEffect, useLayoutEffect } from "react";

import { useCameraStatus } from "@/device/camera/useCameraStatus.js";

import { addToLog, markRunning } from "../activity.js";
import { getState, mayUse } from "../state.js";
import { follow, stopAll } from "../streams.js";

const works = () => mayUse("camera") && !getState().cameraFault;

const lightTorch = () => {
    addToLog("torch", true);
    return stopAll(markRunning("torch"), () => addToLog("torch", false));
};

/** Holds the camera open, and its LED lit if asked. Returns whether it is ready. */
export const useCamera = ({ torch, onReady, onError }) => {
    const [ready, setStatus] = useCameraStatus({ onReady, onError });
    const lit = Boolean(ready && torch);

    useLayoutEffect(() => markRunning("camera"), []);
    useLayoutEffect(() => (lit ? lightTorch() : undefined), [lit]);
    useEffect(
        () =>
            follow(["cameraFault", "missing", "permissions"], () =>
                setStatus(works() ? "ready" : "failed")
            ),
        [setStatus]
    );

    return ready;
};
