import { attitudeAt, isMovingAt } from "../hand.js";
import { watchState } from "../state.js";
import { stopAll } from "../streams.js";

// A phone's preview has 30 frames a second too.
const FRAME_MS = 33;

/** Tells the phone's attitude now, and at each frame while it moves. Returns the stop. */
export const followHand = (onAttitude) => {
    let timer;
    const cancel = () => clearTimeout(timer);
    const tell = () => {
        const now = performance.now();
        cancel();
        if (isMovingAt(now)) timer = setTimeout(tell, FRAME_MS);
        onAttitude(attitudeAt(now));
    };

    tell();
    return stopAll(watchState(tell), cancel);
};
