import * as fc from "fast-check";

import { ZOOM } from "@/utils/limits";
import { keepInView } from "@/utils/zoom";

test("however it is dragged and zoomed, the picture covers the whole view", () => {
    const size = { width: 390, height: 844 };
    const shift = fc.record({ x: fc.integer(), y: fc.integer() });

    fc.assert(
        fc.property(shift, fc.double({ ...ZOOM, noNaN: true }), (wanted, zoom) => {
            const { x, y } = keepInView(wanted, zoom, size);
            expect((size.width / 2 - Math.abs(x)) * zoom).toBeGreaterThan(
                size.width / 2 - 1e-6
            );
            expect((size.height / 2 - Math.abs(y)) * zoom).toBeGreaterThan(
                size.height / 2 - 1e-6
            );
        })
    );
});
