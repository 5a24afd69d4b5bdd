import { StyleSheet, View } from "react-native";

import { useTool } from "@/hooks/useTool";
import { colors, faded } from "@/theme";

import Icon from "./Icon";
import Text from "./Text";

/** A few tinted words. Without a `label` it keeps its place, so that nothing jumps. */
const Badge = ({ label, icon, color }) => {
    const { tint } = useTool();
    const ink = color ?? tint;
    if (!label) return <View style={styles.place} />;

    return (
        <View style={styles.ground}>
            <View
                style={[styles.place, styles.pill, { backgroundColor: faded(ink, 0.14) }]}
            >
                {icon && <Icon name={icon} size={16} color={ink} />}
                <Text centred variant="tag" color={ink}>
                    {label}
                </Text>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    place: { minHeight: 30 },
    // Opaque, so that it reads over a camera's picture too.
    ground: { maxWidth: "100%", borderRadius: 15, backgroundColor: colors.background },
    pill: {
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderRadius: 15
    }
});

export default Badge;
