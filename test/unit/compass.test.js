import * as fc from "fast-check";

import { turnBetween, wrapDegrees } from "@/utils/angles";
import {
    DIRECTIONS,
    createCardinalCheck,
    directionOf,
    turnOnto,
    wholeDegrees
} from "@/utils/compass";

const heading = fc.integer({ min: 0, max: 3599 }).map((tenths) => tenths / 10);

test("359.6° reads 0°, never 360°", () => {
    expect([359.4, 359.6, 0.4].map(wholeDegrees)).toEqual([359, 0, 0]);
});

test("each label covers the 45° centred on its direction", () => {
    expect([22.4, 22.5, 270, 337.5].map((deg) => directionOf(deg).label)).toEqual([
        "N",
        "NE",
        "W",
        "N"
    ]);
    fc.assert(
        fc.property(
            heading,
            (deg) =>
                Math.abs(turnBetween(deg, 45 * DIRECTIONS.indexOf(directionOf(deg)))) <=
                22.5
        )
    );
});

test("following the advice ends on the bearing, the short way round", () => {
    fc.assert(
        fc.property(heading.map(wholeDegrees), heading, (bearing, deg) => {
            const turn = turnOnto(bearing, deg) ?? { deg: 0 };
            const reached = deg + (turn.way === "left" ? -turn.deg : turn.deg);
            expect(turn.deg).toBeLessThanOrEqual(180);
            expect(turnOnto(bearing, wrapDegrees(reached))).toBeNull();
        })
    );
});

test.each([
    ["reaching one", [80, 88, 89.7, 89.9], [89.7]],
    ["sweeping past them", [350, 10, 80, 100, 80], [10, 100, 80]],
    ["trembling on one", [170, 181, 179, 181, 179.8], [181]],
    ["opening on one", [0.1, 359.9, 0.2, 5], []]
])("the cardinal points tick rightly when %s", (_, headings, ticks) => {
    const reachesCardinal = createCardinalCheck();
    expect(headings.filter(reachesCardinal)).toEqual(ticks);
});
