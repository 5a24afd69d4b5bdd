import { Text as NativeText, StyleSheet } from "react-native";

import { colors, type } from "@/theme";

/** Text in one of the theme's variants. */
const Text = ({ variant = "body", muted, color, centred, style, ...props }) => (
    <NativeText
        style={[
            styles.base,
            styles[variant],
            muted && styles.muted,
            color && { color },
            centred && styles.centred,
            style
        ]}
        {...props}
    />
);

const styles = StyleSheet.create({
    ...type,
    base: { color: colors.text, flexShrink: 1 },
    muted: { color: colors.muted },
    centred: { textAlign: "center" }
});

export default Text;
