const HOTTEST_SAFE_C = 45;

const GRADES = new Map([
    ["good", "good"],
    ["overheat", "fair"],
    ["cold", "fair"],
    ["dead", "poor"],
    ["overvoltage", "poor"],
    ["failure", "poor"]
]);

/** Grades the platform's word for a battery's health. Null if that word is unknown. */
export const healthGrade = (healthRaw) =>
    GRADES.get(healthRaw?.toLowerCase().replace(/[^a-z]/g, "")) ?? null;

export const isTooHot = (tempC) => tempC > HOTTEST_SAFE_C;
