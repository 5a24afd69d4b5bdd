import Animated, { useAnimatedProps, withTiming } from "react-native-reanimated";
import { Circle, G } from "react-native-svg";

import { colors } from "@/theme";
import { toRadians } from "@/utils/angles";

import Drawing from "./Drawing";
import Square from "./Square";

const RING = { r: 94, fill: "none", strokeWidth: 9, strokeLinecap: "round" };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** An arc around a reading, filled clockwise from `fromDeg` to a `share` of 0–1. */
const Gauge = ({ share, color, fromDeg = 0, sweepDeg = 360, children }) => {
    const length = RING.r * toRadians(sweepDeg);
    const arc = { ...RING, strokeDasharray: [length, 2 * length] };
    const filled = useAnimatedProps(() => ({
        strokeDashoffset: withTiming(length * (1 - share))
    }));

    return (
        <Square min={230} max={280}>
            {() => (
                <>
                    <Drawing>
                        <G transform={`rotate(${fromDeg - 90})`}>
                            <Circle {...arc} stroke={colors.raised} />
                            <AnimatedCircle
                                {...arc}
                                stroke={share > 0 ? color : "none"}
                                animatedProps={filled}
                            />
                        </G>
                    </Drawing>
                    {children}
                </>
            )}
        </Square>
    );
};

export default Gauge;
