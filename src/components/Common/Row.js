import { StyleSheet, View } from "react-native";

import { sizes } from "@/theme";

/** Spreads things from edge to edge, and wraps when large text leaves no room. */
const Row = ({ style, ...props }) => <View style={[styles.row, style]} {...props} />;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        alignContent: "center",
        justifyContent: "space-between",
        gap: sizes.gap
    }
});

export default Row;
