import * as fc from "fast-check";

import { accuracyGrade, barometricAltitude, heightIn } from "@/utils/altitude";

test("1000 hPa is 111 m or 364 ft, and 171 m under a sea level of 1020.5", () => {
    const metres = barometricAltitude(1000, 1013.25);
    expect(heightIn("m", metres)).toBeCloseTo(111, 0);
    expect(heightIn("ft", metres)).toBeCloseTo(364, 0);
    expect(barometricAltitude(1000, 1020.5)).toBeCloseTo(171, 0);
});

test("a place is above the sea just when its pressure is below the sea's", () => {
    const hpa = fc.integer({ min: 300, max: 1100 });
    fc.assert(
        fc.property(
            hpa,
            hpa,
            (here, sea) => barometricAltitude(here, sea) > 0 === here < sea
        )
    );
});

test.each([
    [10, "good"],
    [10.1, "fair"],
    [30, "fair"],
    [30.1, "poor"],
    [0, "unknown"],
    [-1, "unknown"],
    [null, "unknown"]
])("an accuracy of %s m is %s", (metres, grade) =>
    expect(accuracyGrade(metres)).toBe(grade)
);
