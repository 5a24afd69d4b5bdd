import { geoidHeight } from "./geoid";

const fix = (altitudeM, accuracyM) => ({
    status: "fix",
    altitudeM,
    accuracyM: accuracyM > 0 ? accuracyM : null
});

export const NO_ALTITUDE = fix(null, null);

/** Apple measures from sea level, and marks a missing altitude by a negative accuracy. */
export const fromSeaLevelFix = ({ altitude, altitudeAccuracy }) => {
    const missing = !Number.isFinite(altitude) || altitudeAccuracy < 0;
    return fix(missing ? null : altitude, altitudeAccuracy);
};

/** The others measure from the ellipsoid, and Android gives zeros for a missing altitude. */
export const fromEllipsoidFix = ({ altitude, altitudeAccuracy, ...place }) => {
    const missing = !Number.isFinite(altitude) || (altitude === 0 && !altitudeAccuracy);
    return fix(missing ? null : altitude - geoidHeight(place), altitudeAccuracy);
};
