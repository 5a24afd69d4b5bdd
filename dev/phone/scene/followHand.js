import { attitudeAt, isMovingAt } from "../hand.js";
import { watchState } from "../state.js";
import { stopAll } from "../streams.js";

/** Tells the phone's attitude now, and at each frame while it moves. Returns the stop. */
export const followHand = (onAttitude) => {
    let frame;
    const cancel = () => cancelAnimationFrame(frame);
    const tell = () => {
        const now = performance.now();
        cancel();
        if (isMovingAt(now)) frame = requestAnimationFrame(tell);
        onAttitude(attitudeAt(now));
    };

    tell();
    return stopAll(watchState(tell), cancel);
};
