import { useState } from "react";
import { StyleSheet, View } from "react-native";

/** The largest square that fits, for an instrument. `children` takes its side's length. */
const Square = ({ min = 180, max = 360, style, children }) => {
    const [side, setSide] = useState(0);

    const measure = ({ nativeEvent: { layout } }) =>
        setSide(Math.floor(Math.min(layout.width, layout.height)));

    return (
        <View
            onLayout={measure}
            style={[styles.room, { minHeight: min, maxHeight: max }, style]}
        >
            {side > 0 && (
                <View style={[styles.square, { width: side, height: side }]}>
                    {children(side)}
                </View>
            )}
        </View>
    );
};

const centred = { alignItems: "center", justifyContent: "center" };

const styles = StyleSheet.create({
    room: { ...centred, flexGrow: 1, alignSelf: "stretch" },
    // Out of the flow, or its own size would hold the room open.
    square: { ...centred, position: "absolute" }
});

export default Square;
