import { REACTION_MS } from "./limits.js";
import { isWithin } from "./numbers.js";

const WAIT_MS = { min: 1500, max: 5000 };

/** How old a touch can be. Any other timestamp is from some other clock. */
const TOUCH_AGE_MS = { min: 0, max: 1000 };

export const randomWaitMs = (random = Math.random) =>
    WAIT_MS.min + random() * (WAIT_MS.max - WAIT_MS.min);

/** When the finger landed, which a busy thread may hear of much later. */
export const touchTime = (timestamp, now) =>
    isWithin(now - timestamp, TOUCH_AGE_MS) ? timestamp : now;

/**
 * @param greenAt when green was drawn, or null if it has not been
 * @returns {{ phase: "result" | "falseStart" | "miss", ms: number | null }}
 */
export const judgeTouch = (greenAt, touchedAt) => {
    const ms = Math.round(touchedAt - (greenAt ?? Infinity));
    if (ms < REACTION_MS.min) return { phase: "falseStart", ms: null };
    return ms > REACTION_MS.max ? { phase: "miss", ms: null } : { phase: "result", ms };
};
