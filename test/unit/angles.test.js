import * as fc from "fast-check";

import { turnBetween, wrapDegrees } from "@/utils/angles";

const anyAngle = fc.double({ min: -3600, max: 3600, noNaN: true });

test("from 359° to 1° is a turn of 2° to the right", () => {
    expect(turnBetween(359, 1)).toBe(2);
    expect(turnBetween(1, 359)).toBe(-2);
});

test("a wrapped angle is never negative and never 360°", () => {
    fc.assert(
        fc.property(anyAngle, (angle) => {
            expect(wrapDegrees(angle)).toBeGreaterThanOrEqual(0);
            expect(wrapDegrees(angle)).toBeLessThan(360);
        })
    );
});

test("a turn takes the short way round and arrives", () => {
    fc.assert(
        fc.property(anyAngle, anyAngle, (from, to) => {
            const turn = turnBetween(from, to);
            expect(Math.abs(turn)).toBeLessThanOrEqual(180);
            expect(Math.cos(((from + turn - to) * Math.PI) / 180)).toBeCloseTo(1, 9);
        })
    );
});
