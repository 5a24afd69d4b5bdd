import { router } from "expo-router";
import { StyleSheet } from "react-native";

import Column from "./Column";
import IconButton from "./IconButton";
import Text from "./Text";

const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

const Header = ({ title, children }) => (
    <Column style={styles.header}>
        <IconButton icon="chevron-left" size={30} label="Back" onPress={goBack} />
        <Text
            role="heading"
            aria-level={1}
            variant="title"
            maxFontSizeMultiplier={1.5}
            style={styles.title}
        >
            {title}
        </Text>
        {children}
    </Column>
);

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "center",
        gap: 4,
        paddingHorizontal: 10,
        paddingVertical: 8
    },
    title: { flex: 1 }
});

export default Header;
