import { useEffect, useRef } from "react";
import { BackHandler, Platform, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { colors, faded, sizes } from "@/theme";

import Text from "./Text";

/** A question or a short task, for a screen's `overlay`. Back and Escape close it. */
const Dialog = ({ title, text, onClose, children }) => {
    const sheetRef = useRef(null);
    useAnnouncement(`${title}\n${text}`);

    useEffect(() => {
        sheetRef.current.focus();
    }, []);

    useEffect(() => {
        if (Platform.OS !== "android") return;
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [onClose]);

    return (
        <SafeAreaView style={[StyleSheet.absoluteFill, styles.scrim]}>
            <View
                ref={sheetRef}
                role="dialog"
                aria-modal
                aria-label={title}
                tabIndex={-1}
                onAccessibilityEscape={onClose}
                onKeyDown={({ key }) => key === "Escape" && onClose()}
                style={styles.sheet}
            >
                <ScrollView
                    alwaysBounceVertical={false}
                    contentContainerStyle={styles.content}
                >
                    <Text role="heading" aria-level={1} variant="title">
                        {title}
                    </Text>
                    <Text muted aria-live="polite">
                        {text}
                    </Text>
                    {children}
                </ScrollView>
            </View>
        </SafeAreaView>
    );
};

const styles = StyleSheet.create({
    scrim: {
        alignItems: "center",
        justifyContent: "flex-end",
        padding: sizes.gap,
        backgroundColor: faded(colors.background, 0.8)
    },
    sheet: {
        flexShrink: 1,
        width: "100%",
        maxWidth: sizes.column - 2 * sizes.gap,
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: 28,
        backgroundColor: colors.card,
        outlineStyle: "solid",
        outlineWidth: 0
    },
    content: { gap: sizes.padding, padding: sizes.gutter }
});

export default Dialog;
