import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, faded } from "@/theme";

// Dark enough in its first half for white words over a white picture.
const SHADE = [0.86, 0.76, 0.62, 0.24, 0].map((opacity) =>
    faded(colors.background, opacity)
);
const RISING_SHADE = [...SHADE].reverse();

/** A full-bleed backdrop, shaded for `top` and `bottom` points where words lie over it. */
const Picture = ({ top = 110, bottom = 220, children }) => {
    const insets = useSafeAreaInsets();

    return (
        <View style={[StyleSheet.absoluteFill, styles.picture]}>
            {children}
            <LinearGradient
                colors={SHADE}
                style={[styles.shade, { top: 0, height: insets.top + top }]}
            />
            <LinearGradient
                colors={RISING_SHADE}
                style={[styles.shade, { bottom: 0, height: insets.bottom + bottom }]}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    picture: {
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        pointerEvents: "none"
    },
    shade: { position: "absolute", left: 0, right: 0 }
});

export default Picture;
