export const toRadians = (degrees) => (degrees * Math.PI) / 180;

export const toDegrees = (radians) => (radians * 180) / Math.PI;

/** The same direction, from 0° up to but not including 360°. */
export const wrapDegrees = (degrees) => {
    "worklet";
    return ((degrees % 360) + 360) % 360;
};

/** The shortest turn between two directions: negative to the left, positive to the right. */
export const turnBetween = (fromDeg, toDeg) => {
    "worklet";
    return wrapDegrees(toDeg - fromDeg + 180) - 180;
};
