import { Platform, StyleSheet } from "react-native";

import { fonts } from "@/theme";
import { NO_VALUE } from "@/utils/format";

import Text from "./Text";

/**
 * A large reading with its unit, or a dash while there is none. A live one gives `spoken`,
 * which a screen reader says in place of the changing digits.
 */
const Figure = ({ value, unit, spoken, variant = "hero", unitColor, ...props }) => (
    <Text
        variant={variant}
        role={spoken && "img"}
        aria-label={spoken}
        numberOfLines={1}
        // Already larger than any enlarged text.
        allowFontScaling={false}
        {...props}
    >
        {value ?? NO_VALUE}
        {unit && (value ?? null) !== null && (
            <Text
                muted
                variant={variant}
                allowFontScaling={false}
                color={unitColor}
                style={[styles.unit, styles[variant]]}
            >
                {unit === "%" ? unit : ` ${unit}`}
            </Text>
        )}
    </Text>
);

const styles = StyleSheet.create({
    unit: {
        fontFamily: fonts.regular,
        letterSpacing: 0,
        // Must not change the figure's line box: native text inherits it, CSS needs 0.
        lineHeight: Platform.OS === "web" ? 0 : undefined
    },
    hero: { fontSize: 22 },
    figure: { fontSize: 17 }
});

export default Figure;
