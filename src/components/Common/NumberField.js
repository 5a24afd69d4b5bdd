import { useState } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTool } from "@/hooks/useTool";
import { colors, fonts, sizes } from "@/theme";
import { readTypedNumber } from "@/utils/typedNumber";

import IconButton from "./IconButton";
import Text from "./Text";

/**
 * A number that takes effect as it is typed. While the text is not a number in `range`,
 * the value is the one from before the edit.
 */
const NumberField = ({ label, hint, unit, range, value, resetTo, onChange, onDone }) => {
    const { tint } = useTool();
    const [edit, setEdit] = useState(null);
    const [isFocused, setFocused] = useState(false);
    const isWrong = edit?.number === null;
    // Half a number is no mistake, so the message turns red only once typing has ended.
    const alarm = isWrong && !isFocused && colors.poor;
    const inputText = edit?.text ?? String(value);
    const errorMessage = `Enter a number from ${range.min} to ${range.max} ${unit}.`;
    useAnnouncement(alarm && errorMessage);

    const handleFocus = ({ currentTarget }) => {
        setFocused(true);
        // iOS applies `selectTextOnFocus` only to an imperative `focus()` call.
        if (Platform.OS === "ios") currentTarget.setSelection(0, inputText.length);
    };
    const type = (text) => {
        const before = edit?.before ?? value;
        const number = readTypedNumber(text, range, unit);
        setEdit({ text, number, before });
        onChange(number ?? before);
    };
    const finish = () => {
        setFocused(false);
        if (isWrong) return;
        setEdit(null);
        onDone?.();
    };
    const reset = () => {
        setEdit(null);
        onChange(resetTo);
    };

    return (
        <View style={styles.field}>
            <Text aria-hidden muted variant="caption">
                {label}
            </Text>
            <View
                style={[
                    styles.box,
                    { borderColor: isFocused ? tint : alarm || colors.faint }
                ]}
            >
                <TextInput
                    aria-label={`${label} (${unit})`}
                    aria-invalid={isWrong}
                    autoFocus={Boolean(onDone)}
                    selectTextOnFocus
                    inputMode="decimal"
                    enterKeyHint="done"
                    keyboardAppearance="dark"
                    value={inputText}
                    onChangeText={type}
                    onFocus={handleFocus}
                    onBlur={finish}
                    style={styles.input}
                />
                <Text muted>{unit}</Text>
                {resetTo && (
                    <IconButton
                        icon="restore"
                        color={colors.muted}
                        label={`Reset to ${resetTo} ${unit}`}
                        onPress={reset}
                        style={styles.reset}
                    />
                )}
            </View>
            <Text aria-live="polite" muted variant="caption" color={alarm}>
                {isWrong ? errorMessage : hint}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: 6 },
    box: {
        flexDirection: "row",
        alignItems: "center",
        paddingRight: 14,
        borderWidth: 1,
        borderRadius: 12
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.target,
        paddingHorizontal: 14,
        color: colors.text,
        fontFamily: fonts.medium,
        fontSize: 17,
        // The box shows the focus instead.
        outlineStyle: "solid",
        outlineWidth: 0
    },
    reset: { marginRight: -14 }
});

export default NumberField;
