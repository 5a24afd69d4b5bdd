import { toDegrees } from "./angles.js";
import { vec3 } from "./glMatrix.cjs";

/**
 * The sides that a phone can rest on, with the way that is then up, in the phone's axes.
 * An edge also has the way that is then right, and the turn that makes its view upright.
 */
export const SIDES = {
    flat: { up: [0, 0, 1] },
    faceDown: { up: [0, 0, -1] },
    bottom: { up: [0, 1, 0], right: [1, 0, 0], turnDeg: 0 },
    left: { up: [1, 0, 0], right: [0, -1, 0], turnDeg: 90 },
    top: { up: [0, -1, 0], right: [-1, 0, 0], turnDeg: 180 },
    right: { up: [-1, 0, 0], right: [0, 1, 0], turnDeg: 270 }
};

/** Two sides meet at 45°. Staying on well past that keeps the view from flickering. */
const LEAVE_SIDE_DEG = 56;

/** Leaning further, a phone is all but flat, and the slope of its edge is mostly noise. */
const STEEPEST_LEAN_DEG = 70;

export const isEdge = (side) => "right" in SIDES[side];

const angleFrom = (side, up) => toDegrees(vec3.angle(SIDES[side].up, up));

/** The side that the phone rests on, given the one that it rested on before, if any. */
export const restingSide = (up, before) => {
    if (before && angleFrom(before, up) < LEAVE_SIDE_DEG) return before;
    return Object.keys(SIDES).reduce((nearest, side) =>
        angleFrom(side, up) < angleFrom(nearest, up) ? side : nearest
    );
};

const elevation = (along, ...across) =>
    toDegrees(Math.atan2(along, Math.hypot(...across)));

const faceTilt = (side, up) => {
    const [x, y, z] = up;
    const tilt = { rollDeg: elevation(x, y, z), pitchDeg: elevation(y, x, z) };
    if (angleFrom(side, up) <= 90) return tilt;

    // Past upright the angle must go on growing, or 130° would pass for a reference of 50°.
    const axis = Math.abs(x) > Math.abs(y) ? "rollDeg" : "pitchDeg";
    return { ...tilt, [axis]: (tilt[axis] < 0 ? -180 : 180) - tilt[axis] };
};

const edgeTilt = (side, up) => {
    const [x, y, z] = up;
    const pitchDeg = elevation(z, x, y);
    if (Math.abs(pitchDeg) > STEEPEST_LEAN_DEG) return null;

    const roll = Math.atan2(
        vec3.dot(up, SIDES[side].right),
        vec3.dot(up, SIDES[side].up)
    );
    return { rollDeg: toDegrees(roll), pitchDeg };
};

/**
 * How a side is tilted, or null if that cannot be told. `rollDeg` is how far its right is
 * raised. `pitchDeg` is how far its top is raised or, on an edge, how far the phone leans.
 */
export const tiltOf = (side, up) => (isEdge(side) ? edgeTilt : faceTilt)(side, up);
