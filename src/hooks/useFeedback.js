import { useMemo } from "react";
import { useStore } from "react-redux";

import { useDevice } from "./useDevice";

/** The beep and the haptics, each silent while its setting is off. */
export const useFeedback = () => {
    const { feedback } = useDevice();
    // Read at each call, so that changing a setting restarts no sensor.
    const store = useStore();

    return useMemo(
        () => ({
            beep: () => store.getState().settings.soundOn && feedback.beep(),
            haptic: (kind) => store.getState().settings.hapticsOn && feedback.haptic(kind)
        }),
        [feedback, store]
    );
};
