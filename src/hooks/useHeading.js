import { useCallback, useState } from "react";
import { useSharedValue } from "react-native-reanimated";

import { createCardinalCheck, needsCalibration, wholeDegrees } from "@/utils/compass";
import { createHeadingTracker } from "@/utils/heading";

import { useDevice } from "./useDevice";
import { useFeed } from "./useFeed";
import { useFeedback } from "./useFeedback";
import { useWhileLive } from "./useLifecycle";

/** The magnetometer may wake after the other sensors, which is no cause for a hint. */
const WAKING_MS = 600;

const NO_HEADING = { deg: null, isDoubtful: false };

/**
 * Follows the heading of the `"dial"` or the `"camera"`.
 *
 * @returns `headingDeg`, a shared value for the instruments, and a feed of `readings`,
 *     each `{ deg, isDoubtful }` in whole degrees
 */
export const useHeading = (sight) => {
    const { motion } = useDevice();
    const feedback = useFeedback();
    // One tracker for the visit, so that a change of sight keeps what it has learnt.
    const [tracker] = useState(createHeadingTracker);
    const headingDeg = useSharedValue(0);
    const readings = useFeed(NO_HEADING);

    const watch = useCallback(() => {
        const reachesCardinal = createCardinalCheck();
        let startT = null;

        return motion.watchAttitude((sample) => {
            startT ??= sample.t;
            const reading = tracker.update(sample, sight);
            if (!reading && sample.t - startT < WAKING_MS) return;

            readings.offer({
                deg: reading && wholeDegrees(reading.deg),
                isDoubtful: needsCalibration(reading)
            });
            if (!reading) return;
            headingDeg.set(reading.deg);
            if (reachesCardinal(reading.deg)) feedback.haptic("tick");
        });
    }, [motion, tracker, sight, readings, headingDeg, feedback]);
    useWhileLive(watch);

    return { headingDeg, readings };
};
