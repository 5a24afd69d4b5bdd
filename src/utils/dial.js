import { toRadians } from "./angles.js";

/** The point at a radius, `degrees` clockwise from the top. As on a screen, y runs down. */
export const dialPoint = (degrees, radius) => ({
    x: radius * Math.sin(toRadians(degrees)),
    y: -radius * Math.cos(toRadians(degrees))
});

/** One SVG path for a whole ring of ticks, which is far cheaper than a line for each. */
export const ticksPath = (angles, innerRadius, outerRadius) =>
    angles
        .map((degrees) => {
            const ends = [innerRadius, outerRadius].map((r) => dialPoint(degrees, r));
            return `M${ends.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}`;
        })
        .join("");
