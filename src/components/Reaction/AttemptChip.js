import { StyleSheet, View } from "react-native";

import Text from "@/components/Common/Text";
import { colors, tints } from "@/theme";

const AttemptChip = ({ ms, falseStart, isBest }) => {
    const label = falseStart ? "Too soon" : `${ms} ms`;

    return (
        <View
            accessible
            role="listitem"
            aria-label={isBest ? `${label}, personal best` : label}
            style={styles.cell}
        >
            <View style={[styles.chip, isBest && styles.best]}>
                <Text
                    variant="tag"
                    color={falseStart ? colors.poor : isBest && colors.background}
                >
                    {label}
                </Text>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    cell: { minWidth: "25%", padding: 3 },
    chip: {
        alignItems: "center",
        paddingVertical: 5,
        borderRadius: 14,
        backgroundColor: colors.raised
    },
    best: { backgroundColor: tints.reaction }
});

export default AttemptChip;
