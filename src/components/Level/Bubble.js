import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { faded } from "@/theme";

/** Floats up to `reach` points from the middle of its parent. */
const Bubble = ({ position: { x, y }, reach, width, height = width, color }) => {
    const floated = useAnimatedStyle(() => {
        // The spring overshoots, but not through the glass.
        const scale = reach / Math.max(1, Math.hypot(x.get(), y.get()));
        return {
            transform: [{ translateX: x.get() * scale }, { translateY: -y.get() * scale }]
        };
    });
    const look = {
        width,
        height,
        backgroundColor: color,
        boxShadow: `0 0 0 ${Math.round(height / 8)}px ${faded(color, 0.14)}`
    };

    return (
        <Animated.View testID="bubble" style={[styles.bubble, look, floated]}>
            <View style={styles.shine} />
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    bubble: { position: "absolute", borderRadius: "50%" },
    shine: {
        top: "21%",
        left: "21%",
        width: "29%",
        height: "17%",
        borderRadius: "50%",
        backgroundColor: "#FFFFFF99"
    }
});

export default Bubble;
