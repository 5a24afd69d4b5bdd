// The scene is measured in millimetres from the camera, in the world's axes.
import { surfacePoint } from "@/utils/ruler.js";

import { DEFAULTS } from "../defaults.js";
import { attitudeOf } from "../pose.js";

const CAMERA_HEIGHT_M = 1.4;

const restingAim = surfacePoint(attitudeOf(DEFAULTS.pose), CAMERA_HEIGHT_M);
const [x, y, z] = [restingAim.x, restingAim.y, restingAim.z].map((m) => `${m * 1000}px`);

/** Lays a drawing on the floor, centred and upright in an untouched phone's picture. */
export const ON_THE_FLOOR = `translate3d(${x}, ${y}, ${z}) rotateZ(${-DEFAULTS.pose.heading}deg)`;

/** Stands a drawing up at a compass bearing, facing the camera. */
export const standingAt = (bearing, distance) =>
    `rotateZ(${-bearing}deg) rotateX(90deg) translateZ(${-distance}px)`;

/**
 * Makes an svg or a canvas a flat part of the scene, which is painted once and then moved.
 *
 * @param place the transform that puts the drawing's origin in the world
 * @param box its `[left, top, width, height]`
 * @param detail pixels per millimetre
 */
export const planeProps = (place, [left, top, width, height], detail) => ({
    width: width * detail,
    height: height * detail,
    style: {
        transform: `${place} scaleY(-1) translate(${left}px, ${top}px) scale(${1 / detail})`
    }
});
