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
const VIEW = { "--focal-length": FOCAL_LENGTH, background: NIGHT_SKY };

// One element for good, so that React skips it whenever the app renders the camera again.
const SURROUNDINGS = (
    <>
        <Landscape />
        <Deck />
        <Things />
    </>
);

// The world turns against the phone, in the page's axes, whose y points down.
const seenFrom = ([x, y, z, w]) =>
    `${x} ${-y} ${z} ${2 * Math.atan2(Math.hypot(x, y, z), w)}rad`;

/** What the back camera sees: live, or from the attitude given as `still`. */
const Scene = ({ still, torch }) => {
    const world = useRef(null);

    useLayoutEffect(() => {
        const { style } = world.current;
        const aim = (attitude) => {
            style.rotate = seenFrom(attitude);
        };
        return still ? aim(still) : followHand(aim);
    }, [still]);

    return (
        <div aria-hidden className="scene" style={VIEW}>
            <div className="scene-lens">
                <div ref={world} className="scene-world">
                    {SURROUNDINGS}
                    <Leaflet sharp={Boolean(still)} />
                </div>
            </div>
            {torch && <div className="scene-beam" />}
        </div>
    );
};

export default Scene;
