import { StyleSheet, View } from "react-native";

// iOS drops the grayscale and contrast filters. The first of these layers removes the
// colour, and the other two together equal contrast(2).
const BLENDS = [
    { mixBlendMode: "saturation", backgroundColor: "#808080" },
    { mixBlendMode: "color-burn", backgroundColor: "#BFBFBF" },
    { mixBlendMode: "color-dodge", backgroundColor: "#555555" }
];

const HighContrast = ({ enabled, children }) => (
    <View collapsable={false} style={[StyleSheet.absoluteFill, styles.group]}>
        {children}
        {enabled &&
            BLENDS.map((blend) => (
                <View
                    key={blend.mixBlendMode}
                    style={[StyleSheet.absoluteFill, styles.layer, blend]}
                />
            ))}
    </View>
);

const styles = StyleSheet.create({
    group: { isolation: "isolate" },
    layer: { pointerEvents: "none" }
});

export default HighContrast;
