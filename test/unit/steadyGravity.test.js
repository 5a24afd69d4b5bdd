import * as fc from "fast-check";

import { createSteadyGravity } from "@/utils/steadyGravity";

import { stepResponse } from "../support/tilting";

test("with 0.1° of noise it rests within 0.1°, and settles within 0.5 s of a 3° step", () => {
    fc.assert(
        fc.property(fc.nat(), (seed) => {
            const { restingDeg, settleMs } = stepResponse(createSteadyGravity(), {
                stepDeg: 3,
                seed
            });
            expect(restingDeg).toBeLessThan(0.1);
            expect(settleMs).toBeLessThan(500);
        }),
        { numRuns: 40 }
    );
});

test("broken samples and times never break the result", () => {
    const sample = fc.record({
        t: fc.double(),
        accel: fc.tuple(fc.float(), fc.float(), fc.float())
    });
    fc.assert(
        fc.property(fc.array(sample), (samples) => {
            const steady = createSteadyGravity();
            const ups = samples.map(steady).filter(Boolean);
            expect(ups.flat().every(Number.isFinite)).toBe(true);
        })
    );
});
