import {
    createTimestampFormatter,
    formatAngle,
    formatGap,
    formatMbps
} from "@/utils/format";

test("angles have a true minus, and zero has none", () => {
    expect([-0.04, -1, 12.35001, -120.4].map(formatAngle)).toEqual([
        "0.0°",
        "−1.0°",
        "12.4°",
        "−120°"
    ]);
});

test("a very slow line does not read as nothing", () => {
    expect([96, 0.4, 0.04].map(formatMbps)).toEqual(["96.0", "0.4", "0.04"]);
});

test("a gap has one decimal in cm and two in m, and its margin is rounded up", () => {
    const gap = { distanceM: 0.3124, marginM: 0.032 };
    expect(formatGap(gap, "cm")).toEqual({ distance: "31.2", margin: "4" });
    expect(formatGap(gap, "m")).toEqual({ distance: "0.31", margin: "0.04" });
});

describe("createTimestampFormatter, at 00:05 on 7 January 2027", () => {
    const now = new Date(2027, 0, 7, 0, 5);
    const formatDate = (date) => createTimestampFormatter()(date.toISOString(), now);

    test("labels a time since midnight as Today", () => {
        expect(formatDate(new Date(2027, 0, 7, 0, 1))).toMatch(/^Today, /);
    });

    test("labels a time before midnight as Yesterday", () => {
        expect(formatDate(new Date(2027, 0, 6, 23, 59))).toMatch(/^Yesterday, /);
    });

    test("formats an earlier day of the current year as a date without the year", () => {
        expect(formatDate(new Date(2027, 0, 5, 23, 59))).not.toMatch(/day|2027/);
    });

    test("includes the year when it is not the current year", () => {
        expect(formatDate(new Date(2026, 11, 30))).toContain("2026");
    });
});
