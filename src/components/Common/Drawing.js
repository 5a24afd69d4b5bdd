import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

/** One layer of a round instrument. It fills its parent, and runs from −100 to 100. */
const Drawing = ({ children }) => (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
        <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
            {children}
        </Svg>
    </View>
);

const styles = StyleSheet.create({
    layer: { pointerEvents: "none" }
});

export default Drawing;
