import { StyleSheet, View } from "react-native";

import { useTool } from "@/hooks/useTool";
import { colors, sizes } from "@/theme";

import Tappable from "./Tappable";
import Text from "./Text";

/** One choice from a few. `options` maps each value to its label. */
const Segments = ({ label, options, value, onChange, style }) => {
    const { tint } = useTool();

    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
            {Object.entries(options).map(([option, name]) => {
                const isChosen = option === value;
                return (
                    <Tappable
                        key={option}
                        role="radio"
                        label={name}
                        checked={isChosen}
                        onPress={() => onChange(option)}
                        style={styles.segment}
                    >
                        <View
                            style={[styles.pill, isChosen && { backgroundColor: tint }]}
                        >
                            <Text
                                variant="label"
                                color={isChosen ? colors.background : colors.muted}
                            >
                                {name}
                            </Text>
                        </View>
                    </Tappable>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    track: {
        flexDirection: "row",
        flexWrap: "wrap",
        paddingHorizontal: 4,
        borderRadius: sizes.button / 2,
        backgroundColor: colors.card
    },
    segment: { flexGrow: 1, paddingVertical: 4, borderRadius: sizes.button / 2 },
    pill: {
        minHeight: sizes.button - 8,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: 5,
        borderRadius: sizes.button / 2,
        backgroundColor: colors.card
    }
});

export default Segments;
