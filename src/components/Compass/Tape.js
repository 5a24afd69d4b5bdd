import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import Icon from "@/components/Common/Icon";
import Text from "@/components/Common/Text";
import { colors, sizes, tints } from "@/theme";
import { turnBetween, wrapDegrees } from "@/utils/angles";
import { directionOf } from "@/utils/compass";
import { clamp, range } from "@/utils/numbers";

const POINTS_PER_DEG = 6.4;
const REACH_DEG = 50;
const REACH = REACH_DEG * POINTS_PER_DEG;

/** A bearing that is out of sight waits at the end of the tape, on the side to turn to. */
const BEARING_IN_SIGHT_DEG = { min: -23, max: 23 };

const ticksEvery = (stepDeg, length) =>
    range(0, 2 * REACH_DEG, stepDeg)
        .map((deg) => `M${(deg * POINTS_PER_DEG).toFixed(1)} 0v${length}`)
        .join("");

// Every direction, and every tenth degree that would not crowd one.
const LABEL_DEGS = range(-REACH_DEG, 360 + REACH_DEG, 5).filter(
    (deg) =>
        deg % 45 === 0 || (deg % 10 === 0 && Math.abs((wrapDegrees(deg) % 90) - 45) > 5)
);

const slidBy = (degrees) => {
    "worklet";
    return { transform: [{ translateX: degrees * POINTS_PER_DEG }] };
};

/** The strip of degrees across the top of the camera's view. */
const Tape = ({ headingDeg, bearingDeg, hasHeading }) => {
    const labels = useAnimatedStyle(() => slidBy(-headingDeg.get()));
    // The ticks repeat every 10°, so one short drawing serves the whole circle.
    const ticks = useAnimatedStyle(() => slidBy(-headingDeg.get() % 10));
    const bearing = useAnimatedStyle(() =>
        slidBy(clamp(turnBetween(headingDeg.get(), bearingDeg), BEARING_IN_SIGHT_DEG))
    );

    return (
        <View aria-hidden style={[styles.tape, !hasHeading && styles.hidden]}>
            <Animated.View style={[styles.labels, labels]}>
                {LABEL_DEGS.map((deg) => (
                    <Text
                        key={deg}
                        centred
                        variant={deg % 45 === 0 ? "heading" : "caption"}
                        allowFontScaling={false}
                        style={[styles.label, { left: deg * POINTS_PER_DEG }]}
                    >
                        {deg % 45 === 0 ? directionOf(deg).label : wrapDegrees(deg)}
                    </Text>
                ))}
            </Animated.View>
            <Animated.View style={ticks}>
                <Svg width={2 * REACH} height={22} stroke={colors.text}>
                    <Path d={ticksEvery(2, 12)} strokeOpacity={0.6} />
                    <Path d={ticksEvery(10, 22)} strokeWidth={2} />
                </Svg>
            </Animated.View>
            <Icon name="triangle" size={18} color={tints.compass} />
            {bearingDeg !== null && <Animated.View style={[styles.bearing, bearing]} />}
        </View>
    );
};

const styles = StyleSheet.create({
    tape: {
        alignSelf: "stretch",
        alignItems: "center",
        gap: 4,
        marginHorizontal: -sizes.gutter,
        overflow: "hidden"
    },
    hidden: { opacity: 0 },
    labels: { width: 40, height: 22 },
    label: { position: "absolute", bottom: 0, width: 40 },
    bearing: {
        position: "absolute",
        top: 24,
        width: 6,
        height: 26,
        borderRadius: 3,
        backgroundColor: tints.compass
    }
});

export default Tape;
