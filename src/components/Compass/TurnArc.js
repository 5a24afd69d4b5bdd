import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Path } from "react-native-svg";

import Drawing from "@/components/Common/Drawing";
import { tints } from "@/theme";
import { turnBetween } from "@/utils/angles";
import { clamp } from "@/utils/numbers";

const WAYS = {
    left: { turns: { min: -180, max: 0 }, sweepFlag: 1 },
    right: { turns: { min: 0, max: 180 }, sweepFlag: 0 }
};

/**
 * The arc from the pointer to the bearing, in one half of the dial. A half ring waits out
 * of sight in the other half and is turned into view, so nothing is ever redrawn.
 */
const TurnArc = ({ way, radius, headingDeg, bearingDeg }) => {
    const { turns, sweepFlag } = WAYS[way];
    const turned = useAnimatedStyle(() => {
        const turnDeg = clamp(turnBetween(headingDeg.get(), bearingDeg), turns);
        return { transform: [{ rotate: `${turnDeg}deg` }] };
    });

    return (
        <View style={[styles.half, { [way]: 0 }]}>
            <Animated.View style={[styles.whole, { [way]: 0 }, turned]}>
                <Drawing>
                    <Path
                        d={`M0 ${-radius}A${radius} ${radius} 0 0 ${sweepFlag} 0 ${radius}`}
                        fill="none"
                        stroke={tints.compass}
                        strokeWidth={2}
                    />
                </Drawing>
            </Animated.View>
        </View>
    );
};

const styles = StyleSheet.create({
    half: { position: "absolute", width: "50%", height: "100%", overflow: "hidden" },
    whole: { position: "absolute", width: "200%", height: "100%" }
});

export default TurnArc;
