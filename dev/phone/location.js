import { markRunning } from "./activity.js";
import { getState, has, mayUse } from "./state.js";
import { every, follow, stopAll } from "./streams.js";

const INTERVAL_MS = 1000;

const watch = (onUpdate) => {
    let lastStatus = null;

    // Fixes keep coming, an obstacle is told once, and a search says nothing.
    const report = () => {
        if (!mayUse("location")) return;
        const { status, altitudeM, accuracyM } = getState().gps;
        if (status === "fix") onUpdate({ status, altitudeM, accuracyM });
        else if (status !== "searching" && status !== lastStatus) onUpdate({ status });
        lastStatus = status;
    };

    return stopAll(
        markRunning("location"),
        every(INTERVAL_MS, report),
        follow(["gps"], report)
    );
};

const location = { isAvailable: async () => has("location"), watch };

export default location;
