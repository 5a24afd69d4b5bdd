import { toRadians, turnBetween } from "./angles.js";
import { isEdge, tiltOf } from "./levelSides.js";
import { roundTo } from "./numbers.js";

const LEVEL_DEG = 0.5;
const REARM_DEG = 1;
const STEEPEST_SLOPE_DEG = 80;

const NO_TILT = { rollDeg: 0, pitchDeg: 0 };

const less = (tilt, zero = NO_TILT) => ({
    rollDeg: turnBetween(zero.rollDeg, tilt.rollDeg),
    pitchDeg: turnBetween(zero.pitchDeg, tilt.pitchDeg)
});

/**
 * What the level shows for a phone on `side`, or null if that side's tilt cannot be told.
 *
 * @returns the calibrated `tilt`; `x` and `y`, its deviation from the reference; and on an
 *     edge, where `y` is zero, the `lean`
 */
export const readLevel = ({ side, up, reference, calibration }) => {
    const measured = tiltOf(side, up);
    if (!measured) return null;

    const tilt = less(measured, calibration[side]);
    const deviation = less(tilt, reference ?? NO_TILT);
    // Judged as it is shown, so that "0.5°" never stands beside "Level".
    const x = roundTo(deviation.rollDeg, 1);
    const pitch = roundTo(deviation.pitchDeg, 1);
    const [y, lean] = isEdge(side) ? [0, pitch] : [pitch, 0];
    const worstDeg = Math.max(Math.abs(x), Math.abs(y));

    return { side, tilt, x, y, lean, worstDeg, isLevel: worstDeg < LEVEL_DEG };
};

/** The low side, as the user sees the level. */
export const sideToRaise = ({ x, y }) => {
    if (Math.abs(x) >= Math.abs(y)) return x > 0 ? "left" : "right";
    return y > 0 ? "bottom" : "top";
};

/** Rise over run, or null when near upright, where it grows without end. */
export const slopePercent = (degrees) =>
    Math.abs(degrees) > STEEPEST_SLOPE_DEG
        ? null
        : Math.abs(Math.tan(toRadians(degrees))) * 100;

/** Takes each reading in turn, and says when to beep. Starting out level is no arrival. */
export const createArrivalCheck = () => {
    let isArmed = null;

    return ({ isLevel, worstDeg }) => {
        const hasArrived = isArmed === true && isLevel;
        if (isArmed === null || isLevel || worstDeg > REARM_DEG) isArmed = !isLevel;
        return hasArrived;
    };
};

/** How far the bubble floats, from 0 to 1. It moves most near level, as in a real vial. */
export const bubbleTravel = (degrees) => 1 - Math.exp(-degrees / 6);

/** Where the bubble rests, from −1 to 1 each way, with y towards the top. */
export const bubblePosition = ({ x, y }) => {
    const degrees = Math.hypot(x, y);
    const scale = degrees && bubbleTravel(degrees) / degrees;
    return { x: x * scale, y: y * scale };
};

/** The furthest that the bubble floats while both axes still count as level. */
export const LEVEL_TRAVEL = bubbleTravel(Math.SQRT2 * (LEVEL_DEG - 0.1));
