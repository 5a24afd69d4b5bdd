import { useId } from "react";

import { toRadians } from "@/utils/angles.js";
import { range } from "@/utils/numbers.js";

import Plane from "./Plane.js";
import { standingAt } from "./layout.js";
import { RIDGES, projectSkyline } from "./ridges.js";

export const NIGHT_SKY = "#16243A";

const WALL_DEG = 30;
const distance = 800;
const [TOP, BOTTOM] = [-800, 480];
// Neighbours overlap a little, or their seams would show.
const HALF_WIDTH = Math.ceil(distance * Math.tan(toRadians(WALL_DEG / 2))) + 2;
const BOX = [-HALF_WIDTH, TOP, 2 * HALF_WIDTH, BOTTOM - TOP];

const SKY = [
    [0, NIGHT_SKY],
    [0.35, "#2C4160"],
    [0.6, "#76798A"],
    [0.82, "#C09E8E"],
    [1, "#EDB287"]
];

/** Mountains at dusk, painted on a ring of walls around the camera. */
const Landscape = () => {
    const id = useId();

    return range(0, 360, WALL_DEG).map((bearing) => (
        <Plane key={bearing} place={standingAt(bearing, distance)} box={BOX} detail={1}>
            <linearGradient
                id={id + bearing}
                gradientUnits="userSpaceOnUse"
                x2={0}
                y1={TOP}
                y2={0}
            >
                {SKY.map(([offset, colour]) => (
                    <stop key={offset} offset={offset} stopColor={colour} />
                ))}
            </linearGradient>
            <rect
                x={-HALF_WIDTH}
                y={TOP}
                width="100%"
                height="100%"
                fill={`url(#${id}${bearing})`}
            />
            {RIDGES.map(({ colour, summits }) => (
                <path
                    key={colour}
                    fill={colour}
                    d={`M${projectSkyline(summits, { bearing, distance })} V${BOTTOM} H${-distance}`}
                />
            ))}
        </Plane>
    ));
};

export default Landscape;
