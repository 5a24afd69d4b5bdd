import { useCallback, useRef, useState } from "react";
import { useDispatch } from "react-redux";

import { speedResultAdded } from "@/state/speedResultsSlice";
import { startSpeedTest } from "@/utils/speedTest";

import { useDevice } from "./useDevice";
import { useFeed } from "./useFeed";
import { useWhileLive } from "./useLifecycle";

const IDLE = { status: "idle" };
const RUNNING = { status: "running" };
const OFFLINE = { status: "offline" };

/**
 * Runs a speed test when asked, and saves its one record. Leaving stops it for good.
 *
 * @returns among others the `outcome`, which is that record or else only a status, and a
 *     feed of `progress`
 */
export const useSpeedTest = () => {
    const { network, speedTarget } = useDevice();
    const dispatch = useDispatch();
    const progress = useFeed();
    const [outcome, setOutcome] = useState(IDLE);
    const cancelRef = useRef(null);

    const stop = useCallback(() => cancelRef.current?.(), []);
    useWhileLive(useCallback(() => stop, [stop]));

    const start = async () => {
        // iOS can take seconds to say whether it is online, and Stop must work meanwhile.
        let isCancelled = false;
        cancelRef.current = () => {
            isCancelled = true;
            setOutcome(IDLE);
        };
        progress.publish(null);
        setOutcome(RUNNING);

        const isOffline = await network.isOffline();
        if (isCancelled) return;
        if (isOffline) return setOutcome(OFFLINE);

        const test = startSpeedTest({
            target: speedTarget,
            get: network.get,
            onProgress: progress.publish
        });
        cancelRef.current = test.cancel;
        const result = await test.finished;
        dispatch(speedResultAdded(result));
        setOutcome(result);
    };

    return { outcome, isRunning: outcome === RUNNING, progress, start, stop };
};
