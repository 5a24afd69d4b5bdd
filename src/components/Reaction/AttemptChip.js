import { StyleSheet, View, useWindowDimensions } from "react-native";

import Text from "@/components/Common/Text";
import { colors, tints } from "@/theme";
import { clamp } from "@/utils/numbers";

const COLUMN_COUNT = { min: 2, max: 4 };

const AttemptChip = ({ ms, falseStart, isBest }) => {
    const { fontScale } = useWindowDimensions();
    const columnCount = clamp(Math.round(COLUMN_COUNT.max / fontScale), COLUMN_COUNT);
    const label = falseStart ? "Too soon" : `${ms} ms`;

    return (
        <View
            accessible
            role="listitem"
            aria-label={isBest ? `${label}, personal best` : label}
            style={[styles.cell, { minWidth: `${Math.floor(100 / columnCount)}%` }]}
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
    cell: { padding: 3 },
    chip: {
        alignItems: "center",
        paddingVertical: 5,
        borderRadius: 14,
        backgroundColor: colors.raised
    },
    best: { backgroundColor: tints.reaction }
});

export default AttemptChip;
