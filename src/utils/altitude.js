const FEET_PER_METRE = 3.28084;

/** Height in metres, by the international barometric formula. */
export const barometricAltitude = (pressureHpa, seaLevelHpa) =>
    44330 * (1 - (pressureHpa / seaLevelHpa) ** 0.1903);

/** A height in metres, as `"m"` or `"ft"`. */
export const heightIn = (unit, metres) =>
    unit === "ft" ? metres * FEET_PER_METRE : metres;

export const accuracyGrade = (accuracyM) => {
    // Phones give zero or a negative number when they do not know.
    if (!(accuracyM > 0)) return "unknown";
    if (accuracyM <= 10) return "good";
    return accuracyM <= 30 ? "fair" : "poor";
};
