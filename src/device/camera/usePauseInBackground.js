import { useEffect } from "react";
import { Platform } from "react-native";

import lifecycle from "../lifecycle";
import { bestEffort } from "../support/promises";

/**
 * Unbinds the `CameraView` in `cameraRef` while the Android activity is paused. Fabric
 * defers unmounts until it resumes, so under a translucent activity the torch would stay on.
 */
export const usePauseInBackground = (cameraRef) => {
    useEffect(() => {
        if (Platform.OS !== "android") return;
        let isPaused = false;

        return lifecycle.watch((state) => {
            const view = cameraRef.current;
            const shouldPause = state === "background";
            if (!view || shouldPause === isPaused) return;
            isPaused = shouldPause;
            bestEffort(shouldPause ? view.pausePreview() : view.resumePreview());
        });
    }, [cameraRef]);
};
