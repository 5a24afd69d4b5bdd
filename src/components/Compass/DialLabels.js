import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";

import { colors, fonts, tints } from "@/theme";
import { DIRECTIONS } from "@/utils/compass";
import { dialPoint } from "@/utils/dial";
import { range } from "@/utils/numbers";

/** Nobody sees a label lean by half this, and it spares twenty updates on most frames. */
const UPRIGHT_STEP_DEG = 4;

const directionLabel = ({ label }, index) => {
    const look =
        label.length === 1
            ? { size: 14, color: index === 0 ? tints.compass : colors.text }
            : { size: 7.5, color: colors.muted };
    return { text: label, deg: index * 45, radius: 50, font: fonts.medium, ...look };
};

const degreeLabel = (deg) => ({
    text: String(deg),
    deg,
    radius: 68,
    font: fonts.regular,
    size: 6.5,
    color: colors.muted
});

// In the units of the dial's drawing.
const LABELS = [...DIRECTIONS.map(directionLabel), ...range(0, 360, 30).map(degreeLabel)];
const BOX = 24;

/** Labels that ride round on the card and stay upright, like the cars of a big wheel. */
const DialLabels = ({ headingDeg, side }) => {
    const uprightDeg = useDerivedValue(
        () => Math.round(headingDeg.get() / UPRIGHT_STEP_DEG) * UPRIGHT_STEP_DEG
    );
    const upright = useAnimatedStyle(() => ({
        transform: [{ rotate: `${uprightDeg.get()}deg` }]
    }));
    const unit = side / 200;

    return LABELS.map(({ text, deg, radius, font, size, color }) => {
        const { x, y } = dialPoint(deg, radius);
        const placed = {
            left: (100 + x - BOX / 2) * unit,
            top: (100 + y - BOX / 2) * unit,
            width: BOX * unit,
            lineHeight: BOX * unit,
            fontSize: Math.max(9, size * unit),
            fontFamily: font,
            color
        };
        return (
            <Animated.Text
                key={text}
                allowFontScaling={false}
                style={[styles.label, placed, upright]}
            >
                {text}
            </Animated.Text>
        );
    });
};

const styles = StyleSheet.create({
    label: { position: "absolute", textAlign: "center" }
});

export default DialLabels;
