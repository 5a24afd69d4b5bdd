import { turnBetween, wrapDegrees } from "./angles.js";

/** One for every 45°, clockwise from north. */
export const DIRECTIONS = [
    { label: "N", name: "north" },
    { label: "NE", name: "north-east" },
    { label: "E", name: "east" },
    { label: "SE", name: "south-east" },
    { label: "S", name: "south" },
    { label: "SW", name: "south-west" },
    { label: "W", name: "west" },
    { label: "NW", name: "north-west" }
];

const ON_COURSE_DEG = 1;
const TICK_REARM_DEG = 3;

/** From 0 to 359: 359.6° is 0°. */
export const wholeDegrees = (degrees) => wrapDegrees(Math.round(degrees));

export const directionOf = (degrees) =>
    DIRECTIONS[Math.round(wrapDegrees(degrees) / 45) % DIRECTIONS.length];

/** Whether a reading from the heading tracker, or the lack of one, calls for the hint. */
export const needsCalibration = (reading) => reading === null || reading.accuracy <= 1;

/** The shorter turn onto a bearing, as `{ deg, way }`, or null when already on it. */
export const turnOnto = (bearingDeg, headingDeg) => {
    const turn = turnBetween(wholeDegrees(headingDeg), bearingDeg);
    if (Math.abs(turn) <= ON_COURSE_DEG) return null;
    return { deg: Math.abs(turn), way: turn > 0 ? "right" : "left" };
};

/**
 * Takes each heading in turn, and says whether it has just reached or passed N, E, S or W.
 * A hand that trembles on one of them counts once.
 */
export const createCardinalCheck = () => {
    let leftQuadrant = null;

    return (degrees) => {
        const quadrant = Math.floor(degrees / 90);
        const distance = Math.abs(degrees - Math.round(degrees / 90) * 90);
        const hasArrived =
            leftQuadrant !== null && (quadrant !== leftQuadrant || distance < 0.5);

        if (hasArrived) leftQuadrant = null;
        if (distance > TICK_REARM_DEG) leftQuadrant = quadrant;
        return hasArrived;
    };
};
