import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";

import { speedResultAdded } from "@/state/speedResultsSlice";
import { startSpeedTest } from "@/utils/speedTest";

import { useDevice } from "./useDevice";
import { useFeed } from "./useFeed";
import { useWhileLive } from "./useLifecycle";

const IDLE = { status: "idle" };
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
    const { run } = outcome;

    const perform = useCallback(() => {
        const measure = async () => {
            const stopped = new Promise((resolve) =>
                run.signal.addEventListener("abort", resolve)
            );
            // iOS can take seconds to say whether it is online, and Stop must not wait.
            const isOffline = await Promise.race([network.isOffline(), stopped]);
            if (run.signal.aborted) return IDLE;
            if (isOffline) return OFFLINE;

            const test = startSpeedTest({
                target: speedTarget,
                get: network.get,
                onProgress: progress.publish
            });
            stopped.then(test.cancel);
            const result = await test.finished;
            dispatch(speedResultAdded(result));
            return result;
        };

        if (!run.signal.aborted) measure().then(setOutcome);
        return () => run.abort();
    }, [run, network, speedTarget, progress, dispatch]);
    useWhileLive(perform, Boolean(run));

    const start = () => {
        progress.publish(null);
        setOutcome({ status: "running", run: new AbortController() });
    };

    return { outcome, isRunning: Boolean(run), progress, start, stop: () => run.abort() };
};
