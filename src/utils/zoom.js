import { clamp } from "./numbers.js";

/** How far apart the first two fingers are, or 0 when there is only one. */
export const fingerSpan = ([first, second]) => {
    "worklet";
    return second ? Math.hypot(first.x - second.x, first.y - second.y) : 0;
};

/** Limits a shift, in the picture's own points, so that none of its edges comes into view. */
export const keepInView = ({ x, y }, zoom, { width, height }) => {
    "worklet";
    const hidden = (1 - 1 / zoom) / 2;
    return {
        x: clamp(x, { min: -hidden * width, max: hidden * width }),
        y: clamp(y, { min: -hidden * height, max: hidden * height })
    };
};
