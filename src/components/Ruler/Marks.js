import { StyleSheet, View } from "react-native";
import Animated, {
    useAnimatedStyle,
    useDerivedValue,
    useSharedValue
} from "react-native-reanimated";

import { colors, faded } from "@/theme";

import Pin from "./Pin";

const CROSSHAIR = { x: 0, y: 0 };
const LINE_LENGTH = 100;

/**
 * The crosshair, the two pins and the line between them, over the camera's picture.
 *
 * @param props.places a shared value: where each point appears, from `projectToView`
 */
const Marks = ({ places }) => {
    const viewHeight = useSharedValue(0);
    const spots = useDerivedValue(() =>
        places
            .get()
            .map((at) => at && { x: at.x * viewHeight.get(), y: at.y * viewHeight.get() })
    );

    // Until there is a B, the line follows the crosshair.
    const stretched = useAnimatedStyle(() => {
        const a = spots.get()[0];
        const b = spots.get().length === 2 ? spots.get()[1] : CROSSHAIR;
        if (!a || !b) return { opacity: 0 };
        return {
            opacity: 1,
            transform: [
                { translateX: (a.x + b.x) / 2 },
                { translateY: (a.y + b.y) / 2 },
                { rotate: `${Math.atan2(b.y - a.y, b.x - a.x)}rad` },
                { scaleX: Math.hypot(b.x - a.x, b.y - a.y) / LINE_LENGTH }
            ]
        };
    });

    return (
        <View
            aria-hidden
            onLayout={({ nativeEvent }) => viewHeight.set(nativeEvent.layout.height)}
            style={[StyleSheet.absoluteFill, styles.centred]}
        >
            <View style={[styles.centred, styles.crosshair]}>
                <View style={styles.dot} />
            </View>
            <Animated.View style={[styles.line, stretched]} />
            <Pin name="A" index={0} spots={spots} />
            <Pin name="B" index={1} spots={spots} />
        </View>
    );
};

const outlined = { boxShadow: `0 0 0 1.5px ${faded(colors.background, 0.7)}` };

const styles = StyleSheet.create({
    centred: { alignItems: "center", justifyContent: "center" },
    crosshair: {
        ...outlined,
        width: 58,
        height: 58,
        borderWidth: 2,
        borderRadius: 29,
        borderColor: colors.text
    },
    dot: {
        ...outlined,
        width: 6,
        height: 6,
        borderRadius: 3,
        backgroundColor: colors.text
    },
    line: {
        ...outlined,
        position: "absolute",
        width: LINE_LENGTH,
        height: 3,
        backgroundColor: colors.text
    }
});

export default Marks;
