import { useCallback, useEffect, useState } from "react";
import { useSharedValue } from "react-native-reanimated";

import {
    createAimTracker,
    estimateGap,
    projectToView,
    surfacePoint
} from "@/utils/ruler";

import { useDevice } from "./useDevice";
import { useFeed } from "./useFeed";
import { useFeedback } from "./useFeedback";
import { useWhileLive } from "./useLifecycle";

const NO_MARKS = { aims: [], isAnchored: false };

/**
 * Marks two points where the camera's axis meets a surface `heightM` below it. It keeps
 * the aims and not the points, so correcting the height corrects the result.
 *
 * @returns among others the feed `aiming`, and the shared value `places`, which holds
 *     where each point now lies in the picture
 */
export const useTiltRuler = (heightM, isAiming) => {
    const { motion } = useDevice();
    const feedback = useFeedback();
    const aiming = useFeed();
    const places = useSharedValue([]);
    const [{ aims, isAnchored }, setMarks] = useState(NO_MARKS);

    const watch = useCallback(() => {
        const tracker = createAimTracker();
        const stopWatching = motion.watchAttitude((sample) =>
            aiming.publish(tracker.update(sample))
        );
        // The phone may turn unseen, so only a finished measurement still means anything.
        return () => {
            stopWatching();
            setMarks((now) =>
                now.aims.length === 2 ? { ...now, isAnchored: false } : NO_MARKS
            );
        };
    }, [motion, aiming]);
    useWhileLive(watch, isAiming);

    useEffect(() => {
        if (!isAnchored) return places.set([]);
        const points = aims.map((aim) => surfacePoint(aim, heightM));
        return aiming.subscribe(() =>
            places.set(points.map((point) => projectToView(point, aiming.latest())))
        );
    }, [isAnchored, aims, heightM, aiming, places]);

    /** @returns whether there was a surface to mark */
    const mark = () => {
        const aim = aiming.latest();
        const isOnSurface = Boolean(aim && surfacePoint(aim, heightM));
        feedback.haptic(isOnSurface ? "tick" : "warning");
        if (isOnSurface) {
            setMarks({
                aims: aims.length === 1 ? [...aims, aim] : [aim],
                isAnchored: true
            });
        }
        return isOnSurface;
    };

    return {
        aiming,
        places,
        markCount: aims.length,
        gap: aims.length === 2 ? estimateGap(...aims, heightM) : null,
        mark,
        reset: () => setMarks(NO_MARKS)
    };
};
