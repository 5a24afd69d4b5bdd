import { markRunning } from "./activity.js";
import { getState, has } from "./state.js";
import { every, follow, stopAll } from "./streams.js";
import { wander } from "./wander.js";

const INTERVAL_MS = 500;
export const USUAL_HPA = 1000;

const watch = (onPressure) => {
    const report = () => {
        const { pressureHpa, permissions } = getState();
        // As on iOS, where refusing Motion & Fitness silences the barometer.
        if (!has("barometer") || permissions.motion === "denied") return;
        onPressure(pressureHpa ?? USUAL_HPA + 0.08 * wander(performance.now(), 30));
    };

    return stopAll(
        markRunning("barometer"),
        every(INTERVAL_MS, report),
        follow(["pressureHpa"], report)
    );
};

const barometer = { isAvailable: async () => has("barometer"), watch };

export default barometer;
