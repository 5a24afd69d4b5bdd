import { mat4, quat } from "gl-matrix";
import { useLayoutEffect, useRef } from "react";

import { toRadians } from "@/utils/angles.js";
import { VERTICAL_FOV_DEG } from "@/utils/ruler.js";

import Deck from "./Deck.js";
import Landscape, { NIGHT_SKY } from "./Landscape.js";
import Leaflet from "./Leaflet.js";
import Things from "./Things.js";
import { followHand } from "./followHand.js";
import "./scene.css";

// In hundredths of the view's height, so that the view needs no measuring.
const FOCAL_LENGTH = `${50 / Math.tan(toRadians(VERTICAL_FOV_DEG / 2))}cqh`;
const LENS = `perspective(${FOCAL_LENGTH}) translateZ(${FOCAL_LENGTH}) scaleY(-1)`;

// One element for good, so that React skips it whenever the app renders the camera again.
const SURROUNDINGS = (
    <>
        <Landscape />
        <Deck />
        <Things />
    </>
);

const cameraTransform = (attitude) =>
    `${LENS} matrix3d(${mat4.fromQuat([], quat.conjugate([], attitude))})`;

/** What the back camera sees: live, or from the attitude given as `still`. */
const Scene = ({ still, torch }) => {
    const view = useRef(null);

    useLayoutEffect(() => {
        const { style } = view.current;
        const aim = (attitude) =>
            style.setProperty("--camera", cameraTransform(attitude));
        return still ? aim(still) : followHand(aim);
    }, [still]);

    return (
        <div ref={view} aria-hidden className="scene" style={{ background: NIGHT_SKY }}>
            {SURROUNDINGS}
            <Leaflet sharp={Boolean(still)} />
            {torch && <div className="scene-beam" />}
        </div>
    );
};

export default Scene;
