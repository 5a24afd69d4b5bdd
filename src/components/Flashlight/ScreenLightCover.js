import { Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import ScreenLight from "./ScreenLight";

/** Pure light over the controls. As it fades away at a tap, they fade in. */
const ScreenLightCover = ({ onPress }) => (
    <Animated.View entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill}>
        <Pressable
            role="button"
            aria-label="Show the controls"
            onPress={onPress}
            style={StyleSheet.absoluteFill}
        >
            <ScreenLight />
        </Pressable>
    </Animated.View>
);

export default ScreenLightCover;
