import { toRadians, turnBetween } from "@/utils/angles.js";
import { range } from "@/utils/numbers.js";

import { createRandom } from "../random.js";

/** Peaks and passes in turn, all the way round, in degrees. */
const skyline = ({ seed, step, base, relief }) => {
    const { uniform } = createRandom(seed);
    return range(0, 360, step).map((bearing, index) => ({
        bearing: bearing + (uniform() - 0.5) * step * 0.4,
        elevation: base + relief * (index % 2 ? 1 : -1) * (0.2 + 0.8 * uniform())
    }));
};

/** From the farthest to the nearest. */
export const RIDGES = [
    { seed: 4, step: 4, base: 0, relief: 1.6, colour: "#9A8C9C" },
    { seed: 114, step: 7.5, base: -1, relief: 4.6, colour: "#5D6784" },
    { seed: 2, step: 9, base: -10, relief: 2.8, colour: "#38445B" },
    { seed: 9, step: 12, base: -18, relief: 2.6, colour: "#1B2530" }
].map((ridge) => ({ colour: ridge.colour, summits: skyline(ridge) }));

/** A skyline as it falls on a flat wall, as `[x, y]` points from left to right. */
export const projectSkyline = (summits, { bearing, distance }) =>
    summits
        .map((summit) => [turnBetween(bearing, summit.bearing), summit.elevation])
        .filter(([across]) => Math.abs(across) < 45)
        .map((angles) => angles.map(toRadians))
        .map(([across, up]) => [
            distance * Math.tan(across),
            (-distance * Math.tan(up)) / Math.cos(across)
        ])
        .sort(([a], [b]) => a - b);
