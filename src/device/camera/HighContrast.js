import { StyleSheet, View } from "react-native";

// On Android the filter reaches the live picture only thanks to patches/expo-camera.
// The view is never flattened, or adding the filter would move the camera into it.
const HighContrast = ({ enabled, children }) => (
    <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, enabled && styles.filtered]}
    >
        {children}
    </View>
);

const styles = StyleSheet.create({
    // A string, because the web does not understand the array form.
    filtered: { filter: "grayscale(1) contrast(2)" }
});

export default HighContrast;
