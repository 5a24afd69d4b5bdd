import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import Text from "@/components/Common/Text";
import { colors, tints } from "@/theme";

const Pin = ({ name, index, spots }) => {
    const placed = useAnimatedStyle(() => {
        const spot = spots.get()[index];
        if (!spot) return { opacity: 0 };
        return {
            opacity: 1,
            transform: [{ translateX: spot.x }, { translateY: spot.y }]
        };
    });

    return (
        <Animated.View style={[styles.pin, placed]}>
            <Text variant="tag" color={colors.background} allowFontScaling={false}>
                {name}
            </Text>
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    pin: {
        position: "absolute",
        width: 26,
        height: 26,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: 13,
        backgroundColor: tints.ruler
    }
});

export default Pin;
