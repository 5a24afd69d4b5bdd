import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/theme";

import Card from "./Card";

/** A card of rows, with a line between each two. */
const List = ({ children }) => (
    <Card style={styles.list}>
        {Children.toArray(children).map((row, index) => (
            <View key={row.key} style={index > 0 && styles.ruled}>
                {row}
            </View>
        ))}
    </Card>
);

const styles = StyleSheet.create({
    list: { paddingVertical: 4 },
    ruled: { borderTopWidth: 1, borderTopColor: colors.raised }
});

export default List;
