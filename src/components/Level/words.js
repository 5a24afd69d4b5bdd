import { NO_VALUE, formatNumber } from "@/utils/format";
import { slopePercent } from "@/utils/level";

export const SIDE_WORDS = {
    flat: "lying flat",
    faceDown: "lying face down",
    bottom: "on the bottom edge",
    left: "on the left edge",
    top: "on the top edge",
    right: "on the right edge"
};

export const formatSlope = (degrees) => {
    const percent = slopePercent(degrees);
    return percent === null ? NO_VALUE : `${formatNumber(percent, 1)}%`;
};

export const spokenAngle = (degrees) =>
    degrees === undefined
        ? "No reading"
        : `${formatNumber(degrees, 1)} degrees, slope ${formatSlope(degrees)}`;
