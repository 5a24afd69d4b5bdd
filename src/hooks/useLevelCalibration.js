import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";

import { settingsChanged } from "@/state/settingsSlice";
import { createStillMeasurement, offsetFromHalfTurn } from "@/utils/levelCalibration";

import { useDevice } from "./useDevice";
import { useFeedback } from "./useFeedback";
import { useWhileLive } from "./useLifecycle";
import { useSetting } from "./useSetting";

const START = { step: "before" };

/**
 * Measure, turn the phone half round, measure.
 *
 * @returns among others the `step` (`"before"`, `"after"` or `"done"`), and the `problem`
 *     that spoilt the last measurement, if any
 */
export const useLevelCalibration = () => {
    const { motion } = useDevice();
    const dispatch = useDispatch();
    const feedback = useFeedback();
    const [saved, setSaved] = useSetting("levelCalibration");
    const [progress, setProgress] = useState(START);
    const { step, first, isMeasuring = false } = progress;

    const measure = useCallback(() => {
        const progressAfter = (found) => {
            if (found.problem) return { step, first, problem: found.problem };
            if (!first) return { step: "after", first: found };

            const { problem, side, offset } = offsetFromHalfTurn(first, found);
            if (problem) return { ...START, problem };
            dispatch(settingsChanged({ levelCalibration: { ...saved, [side]: offset } }));
            return { step: "done", side };
        };

        let take = createStillMeasurement();
        return motion.watchGravity((sample) => {
            const found = take?.(sample);
            if (!found) return;
            take = null;
            const next = progressAfter(found);
            // After a half turn on its edge, the screen faces away from the user.
            feedback.haptic(next.problem ? "warning" : "success");
            setProgress(next);
        });
    }, [motion, step, first, saved, dispatch, feedback]);
    useWhileLive(measure, isMeasuring);

    return {
        ...progress,
        saved,
        measure: () => setProgress({ step, first, isMeasuring: true }),
        reset: () => setSaved({})
    };
};
