import { range } from "@/utils/numbers.js";

import { createRandom } from "../random.js";
import Plane from "./Plane.js";
import { ON_THE_FLOOR } from "./layout.js";

// Wide enough for every point that the ruler accepts.
const REACH = 2800;
const BOARD = { width: 140, length: 1600 };
const WOODS = ["#7A5A3C", "#735337", "#806040", "#6D4F35", "#77573B"];

const { uniform } = createRandom(3);

const grainOf = (x, y) =>
    range(12, BOARD.width, 23)
        .map((across) => {
            const bend = () => (uniform() - 0.5) * 44;
            return `M${x + across},${y} c${bend()},500 ${bend()},1100 0,${BOARD.length}`;
        })
        .join(" ");

const BOARDS = range(-REACH, REACH, BOARD.width).flatMap((x) =>
    range(-REACH - uniform() * BOARD.length, REACH, BOARD.length).map((y) => ({
        outline: `M${x},${y} h${BOARD.width} v${BOARD.length} H${x} Z`,
        grain: grainOf(x, y),
        wood: WOODS[Math.floor(uniform() * WOODS.length)]
    }))
);

const GRAIN = BOARDS.map(({ grain }) => grain).join(" ");
const OUTLINES = WOODS.map((wood) => [
    wood,
    BOARDS.flatMap((board) => (board.wood === wood ? board.outline : [])).join(" ")
]);

/** The wooden floor. */
const Deck = () => (
    <Plane
        place={ON_THE_FLOOR}
        box={[-REACH, -REACH, 2 * REACH, 2 * REACH]}
        detail={0.45}
    >
        {OUTLINES.map(([wood, outline]) => (
            <path key={wood} d={outline} fill={wood} stroke="#3B2A1B" strokeWidth={5} />
        ))}
        <path
            d={GRAIN}
            fill="none"
            stroke="#3B2A1B"
            strokeOpacity={0.2}
            strokeWidth={2}
        />
    </Plane>
);

export default Deck;
