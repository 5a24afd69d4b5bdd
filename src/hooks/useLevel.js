import { useCallback, useRef } from "react";
import { useSharedValue, withSpring } from "react-native-reanimated";

import { bubblePosition, createArrivalCheck, readLevel } from "@/utils/level";
import { restingSide } from "@/utils/levelSides";
import { createSteadyGravity } from "@/utils/steadyGravity";

import { useDevice } from "./useDevice";
import { useFeed } from "./useFeed";
import { useFeedback } from "./useFeedback";
import { useWhileLive } from "./useLifecycle";
import { useSetting } from "./useSetting";

// Reanimated's default mass of 4 would ring for two seconds.
const SPRING = { stiffness: 120, damping: 14, mass: 1 };

/**
 * Follows the phone's tilt. Each change of option starts the watch afresh, and a fresh
 * watch never beeps at once, so neither does locking, clearing or letting go of Hold.
 *
 * @returns the `bubble`'s `x` and `y` as shared values, and a feed of `readings`
 */
export const useLevel = ({ reference, isHeld, isPaused }) => {
    const { motion } = useDevice();
    const feedback = useFeedback();
    const [calibration] = useSetting("levelCalibration");
    const x = useSharedValue(0);
    const y = useSharedValue(0);
    const readings = useFeed();
    const poseRef = useRef(null);

    const watch = useCallback(() => {
        const steady = createSteadyGravity();
        const hasArrived = createArrivalCheck();
        let floatingTo = null;

        const float = (reading) => {
            if (reading.x === floatingTo?.x && reading.y === floatingTo.y) return;
            floatingTo = reading;
            const position = bubblePosition(reading);
            x.set(withSpring(position.x, SPRING));
            y.set(withSpring(position.y, SPRING));
        };

        return motion.watchGravity((sample) => {
            const up = steady(sample);
            if (up && !isHeld) {
                poseRef.current = { up, side: restingSide(up, poseRef.current?.side) };
            }
            const pose = poseRef.current;
            if (!pose) return;

            const side = reference?.side ?? pose.side;
            const reading = readLevel({ side, up: pose.up, reference, calibration });
            readings.offer(reading);
            if (!reading) return;

            float(reading);
            if (hasArrived(reading)) {
                feedback.beep();
                feedback.haptic("success");
            }
        });
    }, [motion, isHeld, reference, calibration, readings, x, y, feedback]);
    useWhileLive(watch, !isPaused);

    return { bubble: { x, y }, readings };
};
