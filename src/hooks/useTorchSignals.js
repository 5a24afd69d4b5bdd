import { useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";

import { useFeed } from "./useFeed";
import { useSetting } from "./useSetting";

/** What passes between the torch and its controls without rendering the screen. */
export const useTorchSignals = () => {
    const strobeHz = useFeed(useSetting("strobeHz")[0]);
    const sensitivity = useFeed(useSetting("musicSensitivity")[0]);
    const sosMark = useFeed();
    const riseDb = useSharedValue(0);

    return useMemo(
        () => ({ strobeHz, sensitivity, sosMark, riseDb }),
        [strobeHz, sensitivity, sosMark, riseDb]
    );
};
