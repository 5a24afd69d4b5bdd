import { StyleSheet, View } from "react-native";

import Preview from "./Preview";

/** Drives the LED, which only an open camera can do. */
const Torch = ({ on, onReady, onError }) => (
    <View aria-hidden style={styles.speck}>
        <Preview torchOnly torch={on} onReady={onReady} onError={onError} />
        <View style={[StyleSheet.absoluteFill, styles.cover]} />
    </View>
);

const styles = StyleSheet.create({
    // On Android a camera with no size has no surface, and so gives no light.
    speck: {
        position: "absolute",
        top: 0,
        left: 0,
        width: 2,
        height: 2,
        pointerEvents: "none"
    },
    cover: { backgroundColor: "#07090C" }
});

export default Torch;
