import { StyleSheet } from "react-native";

import { useTool } from "@/hooks/useTool";
import { colors, sizes } from "@/theme";

import Icon from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

/**
 * A pill, filled with the tool's tint when it is `primary`. Given `checked`, it is a
 * switch that is filled while on. In a row, the `wide` one takes the spare room.
 */
const Button = ({ label, icon, iconOnly, primary, danger, checked, wide, ...props }) => {
    const { tint } = useTool();
    const fill = danger ? colors.poor : (primary || checked) && tint;
    const ink = fill ? colors.background : colors.text;

    return (
        <Tappable
            label={label}
            role={checked === undefined ? "button" : "switch"}
            checked={checked}
            style={[
                styles.pill,
                !iconOnly && styles.worded,
                wide && styles.wide,
                fill && { backgroundColor: fill }
            ]}
            {...props}
        >
            {icon && <Icon name={icon} size={20} color={ink} />}
            {!iconOnly && (
                <Text centred variant="label" color={ink}>
                    {label}
                </Text>
            )}
        </Tappable>
    );
};

const styles = StyleSheet.create({
    pill: {
        minWidth: sizes.button,
        maxWidth: "100%",
        minHeight: sizes.button,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 8,
        borderRadius: sizes.button / 2,
        backgroundColor: colors.raised
    },
    worded: { paddingHorizontal: 18, paddingVertical: 8 },
    wide: { flexGrow: 1 }
});

export default Button;
