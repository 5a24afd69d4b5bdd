import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors, faded } from "@/theme";
import { LEVEL_TRAVEL } from "@/utils/level";

import Bubble from "./Bubble";

// From the middle, in hundredths of half the tube's length.
const HALF_HEIGHT = 27;
const BUBBLE = 23;
const REACH = 97 - BUBBLE;

const pairOfLines = (x, halfLength) =>
    [x, -x].map((at) => `M${at} ${-halfLength}V${halfLength}`).join("");

const LEVEL_LINES = pairOfLines(BUBBLE + REACH * LEVEL_TRAVEL, HALF_HEIGHT);
const TICKS = [44, 58, 72].map((x) => pairOfLines(x, 8)).join("");

const TubeVial = ({ width, bubble, color }) => {
    const unit = width / 200;
    const glass = {
        width,
        height: 2 * HALF_HEIGHT * unit,
        borderColor: color,
        backgroundColor: faded(color, 0.1)
    };

    return (
        <View aria-hidden style={[styles.tube, glass]}>
            <Bubble
                position={bubble}
                reach={REACH * unit}
                width={2 * BUBBLE * unit}
                height={31 * unit}
                color={color}
            />
            <View style={StyleSheet.absoluteFill}>
                <Svg
                    width="100%"
                    height="100%"
                    viewBox={`-100 ${-HALF_HEIGHT} 200 ${2 * HALF_HEIGHT}`}
                >
                    <Path d={TICKS} stroke={colors.faint} />
                    <Path d={LEVEL_LINES} stroke={colors.text} />
                </Svg>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    tube: {
        alignItems: "center",
        justifyContent: "center",
        borderWidth: 1,
        borderRadius: 999
    }
});

export default TubeVial;
