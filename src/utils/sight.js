import { toDegrees } from "./angles.js";
import { quat, vec3 } from "./glMatrix.cjs";
import { clamp } from "./numbers.js";

const TOP_EDGE = [0, 1, 0];
const CAMERA = [0, 0, -1];

// An axis has no heading when it is vertical, so it hands over as it steepens.
const TOP_EDGE_HANDOVER_DEG = { min: 45, max: 75 };
const CAMERA_HANDOVER_DEG = { min: 80, max: 88 };

/** A vector of the phone, in the world's axes. */
export const inWorld = (vector, attitude) => vec3.transformQuat([], vector, attitude);

/** A vector of the world, in the phone's axes. */
export const inPhone = (vector, attitude) =>
    inWorld(vector, quat.conjugate([], attitude));

/** How far a vector of the world points clockwise from north, from −180° to 180°. */
export const azimuthOf = (vector) => toDegrees(Math.atan2(vector[0], vector[1]));

/** How far a vector of the world points above the horizon, from −90° to 90°. */
export const elevationOf = (vector) =>
    toDegrees(Math.atan2(vector[2], Math.hypot(vector[0], vector[1])));

/** Where the back camera looks, as a unit vector of the world. */
export const cameraAxis = (attitude) => inWorld(CAMERA, attitude);

const handOver = (from, to, degrees, span) =>
    vec3.lerp([], from, to, (clamp(degrees, span) - span.min) / (span.max - span.min));

/**
 * The azimuth that a person means by pointing the phone. On the `"dial"` it is the top
 * edge's until the phone is raised. Through the `"camera"` it is the camera's, or that of
 * the way ahead in the picture when the camera looks straight down or up.
 */
export const sightAzimuth = (attitude, sight) => {
    const top = inWorld(TOP_EDGE, attitude);
    const camera = cameraAxis(attitude);
    if (sight === "dial") {
        // Tipped past upright, the top edge comes down again, but behind the user.
        const raised = elevationOf(top) + Math.max(0, elevationOf(camera)) / 2;
        return azimuthOf(handOver(top, camera, raised, TOP_EDGE_HANDOVER_DEG));
    }

    const ahead = vec3.scale([], top, -camera[2]);
    const steepness = Math.abs(elevationOf(camera));
    return azimuthOf(handOver(camera, ahead, steepness, CAMERA_HANDOVER_DEG));
};
