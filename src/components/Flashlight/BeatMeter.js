import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import Icon from "@/components/Common/Icon";
import { useReadout } from "@/hooks/useFeed";
import { colors, faded, sizes, tints } from "@/theme";
import { beatThresholdDb } from "@/utils/beats";

const FULL_SCALE_DB = 16;

/** How far the sound stands over its mean. Past the mark, the torch flashes. */
const BeatMeter = ({ sensitivity, riseDb }) => {
    const thresholdDb = useReadout(sensitivity, beatThresholdDb);
    const level = useAnimatedStyle(() => {
        const share = Math.min(1, riseDb.get() / FULL_SCALE_DB);
        return { transform: [{ scaleX: withTiming(share, { duration: 90 }) }] };
    });

    return (
        <View
            accessible
            role="img"
            aria-label={`Sound level. Flashes at ${thresholdDb.toFixed(1)} decibels over the average.`}
            style={styles.meter}
        >
            <Icon name="microphone" size={18} color={colors.muted} />
            <View style={styles.track}>
                <Animated.View style={[StyleSheet.absoluteFill, styles.level, level]} />
                <View
                    style={[
                        StyleSheet.absoluteFill,
                        styles.beatZone,
                        { left: `${(100 * thresholdDb) / FULL_SCALE_DB}%` }
                    ]}
                />
            </View>
            <Icon name="flash" size={18} color={tints.flashlight} />
        </View>
    );
};

const styles = StyleSheet.create({
    meter: {
        height: 20,
        flexDirection: "row",
        alignItems: "center",
        gap: 8,
        marginBottom: sizes.gap
    },
    track: {
        flex: 1,
        height: 12,
        borderRadius: 6,
        backgroundColor: colors.raised,
        overflow: "hidden"
    },
    level: { transformOrigin: "left", backgroundColor: tints.flashlight },
    beatZone: {
        borderLeftWidth: 2,
        borderLeftColor: colors.text,
        backgroundColor: faded(tints.flashlight, 0.14)
    }
});

export default BeatMeter;
