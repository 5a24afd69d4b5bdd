import { toRadians } from "./angles.js";
import { vec3 } from "./glMatrix.cjs";

// What a careful user is assumed to get wrong, as one standard deviation of each.
const HEIGHT_ERROR = { share: 0.03, metres: 0.01 };
const AIM_ERROR = toRadians(0.3);
const SENSOR_TILT = toRadians(0.5);
const HAND_SHIFT = { metres: 0.005, metresPerRadian: 0.07 };

// Nineteen readings in twenty fall within two standard deviations.
const DEVIATIONS = 2;

/**
 * How far out the distance between two points of a level surface may be, in metres. The
 * points are vectors from the camera, and each error counts by how far it stretches the gap.
 */
export const gapMargin = (a, b) => {
    const heightM = -a[2];
    const distanceM = vec3.distance(a, b);
    const bearing = Math.atan2(b[1] - a[1], b[0] - a[0]);
    const [x, y] = [Math.cos(bearing), Math.sin(bearing)];

    // How far a point slides along the gap per metre that the camera moves along each
    // axis, and per radian that it turns about each. Both grow as the aim gets shallow.
    const perMetre = (point) => [x, y, (point[0] * x + point[1] * y) / heightM];
    const perRadian = (point) => vec3.cross([], point, perMetre(point));

    const shiftM = Math.hypot(
        HAND_SHIFT.metres,
        HAND_SHIFT.metresPerRadian * vec3.angle(a, b)
    );
    const errors = [
        distanceM * Math.hypot(HEIGHT_ERROR.share, HEIGHT_ERROR.metres / heightM),
        AIM_ERROR * Math.hypot(...perRadian(a), ...perRadian(b)),
        // The sensor leans the same way for both points, so only the difference counts.
        SENSOR_TILT * vec3.distance(perRadian(a), perRadian(b)),
        shiftM * vec3.length(perMetre(vec3.lerp([], a, b, 0.5)))
    ];
    return DEVIATIONS * Math.hypot(...errors);
};
