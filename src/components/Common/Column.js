import { StyleSheet, View } from "react-native";

import { sizes } from "@/theme";

/** The width of a phone, with its gutters. In a wide window it stays in the middle. */
const Column = ({ style, ...props }) => (
    <View style={[styles.column, style]} {...props} />
);

const styles = StyleSheet.create({
    column: {
        width: "100%",
        maxWidth: sizes.column,
        alignSelf: "center",
        paddingHorizontal: sizes.gutter
    }
});

export default Column;
