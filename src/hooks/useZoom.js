import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { ZOOM } from "@/utils/limits";
import { clamp } from "@/utils/numbers";
import { fingerSpan, keepInView } from "@/utils/zoom";

const CENTRED = { x: 0, y: 0 };

/**
 * Zooms a picture by scaling it: a camera's own zoom has no known unit, so no label on it
 * would be true. Pinching zooms, and dragging moves a picture that `canDrag`.
 */
export const useZoom = (canDrag) => {
    const zoom = useSharedValue(ZOOM.min);
    const shift = useSharedValue(CENTRED);
    const size = useSharedValue({ width: 0, height: 0 });
    const zoomPerSpan = useSharedValue(0);

    const gesture = useMemo(() => {
        // By the fingers themselves, as the gesture's own scale omits their first movement.
        const pinch = Gesture.Pinch()
            .onTouchesDown(({ allTouches }) => {
                const span = fingerSpan(allTouches);
                if (span > 0) zoomPerSpan.set(zoom.get() / span);
            })
            .onTouchesMove(({ allTouches }) => {
                const span = fingerSpan(allTouches);
                if (span > 0) zoom.set(clamp(span * zoomPerSpan.get(), ZOOM));
            });
        const drag = Gesture.Pan()
            .enabled(canDrag)
            .averageTouches(true)
            .onChange(({ changeX, changeY }) => {
                const { x, y } = keepInView(shift.get(), zoom.get(), size.get());
                shift.set({ x: x + changeX / zoom.get(), y: y + changeY / zoom.get() });
            });
        return Gesture.Simultaneous(pinch, drag);
    }, [canDrag, zoom, shift, size, zoomPerSpan]);

    const style = useAnimatedStyle(() => {
        const { x, y } = canDrag
            ? keepInView(shift.get(), zoom.get(), size.get())
            : CENTRED;
        return {
            transform: [{ scale: zoom.get() }, { translateX: x }, { translateY: y }]
        };
    });

    return {
        zoom,
        gesture,
        style,
        onLayout: ({ nativeEvent: { layout } }) =>
            size.set({ width: layout.width, height: layout.height }),
        recentre: () => shift.set(CENTRED)
    };
};
