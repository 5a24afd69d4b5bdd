import { Pressable, StyleSheet } from "react-native";

import { sizes } from "@/theme";

/** The base of every control: it has a label, fits a thumb, and shows a press. */
const Tappable = ({ label, role = "button", checked, disabled, style, ...props }) => (
    <Pressable
        role={role}
        aria-label={label}
        aria-checked={checked}
        disabled={disabled}
        style={({ pressed }) => [
            styles.target,
            style,
            pressed && styles.pressed,
            disabled && styles.disabled
        ]}
        {...props}
    />
);

const styles = StyleSheet.create({
    target: { minWidth: sizes.target, minHeight: sizes.target, userSelect: "none" },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 }
});

export default Tappable;
