import { useCallback } from "react";

import { listRunning, watchLog, watchRunning } from "../phone/activity.js";
import { stopAll } from "../phone/streams.js";

const FLASH = {
    offset: 0,
    boxShadow: "inset 0 0 0 2px var(--sim-brand), inset 0 0 24px var(--sim-brand)"
};
const FLASH_MS = 700;

/**
 * A ref for an element that has `data-lit` while the hardware named by `running` is on, and
 * flashes at each log entry named by `logged`. It bypasses React, so that the benchmark
 * counts only the app's commits.
 */
export const useLamp = ({ running, logged }) =>
    useCallback(
        (element) => {
            const light = () =>
                element.toggleAttribute("data-lit", listRunning().includes(running));
            const flash = ({ what }) =>
                what === logged && element.animate([FLASH], FLASH_MS);

            light();
            return stopAll(watchRunning(light), watchLog(flash));
        },
        [running, logged]
    );
