import { judgeTouch, randomWaitMs, touchTime } from "@/utils/reaction";

test.each([
    [-5, "falseStart", null],
    [79, "falseStart", null],
    [80, "result", 80],
    [2000, "result", 2000],
    [2001, "miss", null]
])("a touch %i ms after green is a %s", (afterMs, phase, ms) => {
    expect(judgeTouch(1000, 1000 + afterMs)).toEqual({ phase, ms });
});

test("a touch before green is drawn is a false start", () => {
    expect(judgeTouch(null, 500).phase).toBe("falseStart");
});

test("the wait runs evenly from 1.5 to 5 s", () => {
    expect([0, 0.5, 1].map((share) => randomWaitMs(() => share))).toEqual([
        1500, 3250, 5000
    ]);
});

test("a touch's own time counts, unless it is from another clock", () => {
    const times = [4900, 1.8e12, 12, undefined].map((stamp) => touchTime(stamp, 5000));
    expect(times).toEqual([4900, 5000, 5000, 5000]);
});
