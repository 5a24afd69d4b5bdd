import { formatAngle, formatGap, formatMbps, formatMoment } from "@/utils/format";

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

test("days are counted by the calendar, and another year is named", () => {
    const now = new Date(2027, 0, 7, 0, 5);
    const at = (...parts) => formatMoment(new Date(...parts).toISOString(), now);

    expect(at(2027, 0, 7, 0, 1)).toMatch(/^Today, /);
    expect(at(2027, 0, 6, 23, 59)).toMatch(/^Yesterday, /);
    expect(at(2027, 0, 5, 23, 59)).not.toMatch(/day|2027/);
    expect(at(2026, 11, 30)).toContain("2026");
});
