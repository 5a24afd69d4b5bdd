import { useRef } from "react";
import { Keyboard, ScrollView, StyleSheet } from "react-native";

import { sizes } from "@/theme";

import Column from "./Column";

/** Fills the screen, and scrolls only when a small phone or large text needs it to. */
const Page = ({ children }) => {
    const scrollRef = useRef(null);

    // Fields sit at the foot of their screens, so this shows each with its message.
    const clearKeyboard = () => Keyboard.isVisible() && scrollRef.current.scrollToEnd();

    return (
        <ScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            onLayout={clearKeyboard}
            contentContainerStyle={styles.content}
        >
            <Column style={styles.column}>{children}</Column>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    column: { flexGrow: 1, gap: sizes.gap, paddingBottom: sizes.padding }
});

export default Page;
