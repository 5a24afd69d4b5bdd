import { createTimedLight, systemClock } from "./timedLight.js";

/** A flash missed by one dropped frame is still shown, so a fast strobe keeps its rate. */
const GRACE_MS = 20;

/**
 * Loops a pattern, starting now. Every edge is timed from the start, so lateness never
 * adds up, and flashes that a stall has swallowed are skipped.
 *
 * @param {import("./lightPatterns.js").Pattern} pattern
 * @param {(isLit: boolean, flashIndex: number) => void} onEdge
 */
export const playPattern = (pattern, onEdge, clock = systemClock) => {
    let { periodMs, flashes } = pattern;
    let loopStart = clock.now();
    let index = 0;

    const light = createTimedLight((isLit) => onEdge(isLit, index), clock);
    const onTime = () => loopStart + flashes[index].onMs;
    const offTime = () => loopStart + flashes[index].offMs;
    const isMissed = () => clock.now() > offTime() + GRACE_MS;

    const moveOn = () => {
        do {
            index = (index + 1) % flashes.length;
            if (index === 0) loopStart += periodMs;
        } while (isMissed());
    };

    const startFlash = () => {
        if (isMissed()) moveOn();
        else light.turn(true);
        awaitEdge();
    };

    const endFlash = () => {
        light.turn(false);
        moveOn();
        awaitEdge();
    };

    const awaitEdge = () =>
        light.isLit() ? light.at(offTime(), endFlash) : light.at(onTime(), startFlash);

    /** Changes the rate, carrying on from the same share of the loop. */
    const retime = (next) => {
        const now = clock.now();
        loopStart = now - ((now - loopStart) / periodMs) * next.periodMs;
        ({ periodMs, flashes } = next);
        index %= flashes.length;
        awaitEdge();
    };

    awaitEdge();
    return { retime, stop: light.stop };
};
