// The hand that holds the phone. The sensors and the camera both ask it, so they agree.
import { quat } from "gl-matrix";

import { clamp } from "../../src/utils/numbers.js";
import { listRunning } from "./activity.js";
import { attitudeOf } from "./pose.js";
import { getState, watchState } from "./state.js";
import { wander } from "./wander.js";

const TURN_MS = 400;

let grip = getState();
let turn = { from: null, startedAt: -Infinity };

const swayed = ({ heading, pitch, roll }, t) => ({
    heading: heading + 1.4 * wander(t, 9),
    pitch: pitch + 0.3 * wander(t, 5.3),
    roll: roll + 0.25 * wander(t, 6.7)
});

/** The rotation from phone to world, at a time on the clock of `performance.now()`. */
export const attitudeAt = (t) => {
    const target = attitudeOf(grip.sway ? swayed(grip.pose, t) : grip.pose);
    const progress = clamp((t - turn.startedAt) / TURN_MS, { min: 0, max: 1 });
    if (progress === 1) return target;
    // It only eases out: a dragged slider restarts the turn at every step.
    return quat.slerp([], turn.from, target, Math.sin((progress * Math.PI) / 2));
};

export const isMovingAt = (t) => grip.sway || t < turn.startedAt + TURN_MS;

watchState((changes) => {
    if (!("pose" in changes || "sway" in changes)) return;
    const now = performance.now();
    const isFelt = listRunning().includes("motion");
    turn = { from: attitudeAt(now), startedAt: isFelt ? now : -Infinity };
    grip = getState();
});
