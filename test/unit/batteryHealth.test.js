import { healthGrade, isTooHot } from "@/utils/batteryHealth";

test.each([
    ["good", "good"],
    ["overheat", "fair"],
    ["cold", "fair"],
    ["dead", "poor"],
    ["over-voltage", "poor"],
    ["OVER_VOLTAGE", "poor"],
    ["failure", "poor"],
    ["unknown", null],
    [null, null]
])("%s is graded %s", (raw, grade) => expect(healthGrade(raw)).toBe(grade));

test("only above 45 °C is too hot", () => {
    expect([45, 45.1, null].map(isTooHot)).toEqual([false, true, false]);
});
