import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { sizes, tints } from "@/theme";

const FAR = "M0 130V88L60 46l50 28L200 4l70 58 34-22 46 34v56Z";
const NEAR = "M0 130v-22L90 80l80 24 90-28 90 30v24Z";

/** Scenery for whatever room is left at the foot of a card. */
const Hills = () => (
    <View aria-hidden style={styles.room}>
        <View style={styles.hills}>
            <Svg
                width="100%"
                height="100%"
                viewBox="0 0 350 130"
                preserveAspectRatio="none"
            >
                <Path d={FAR} fill={tints.altimeter} fillOpacity={0.1} />
                <Path d={NEAR} fill={tints.altimeter} fillOpacity={0.15} />
            </Svg>
        </View>
    </View>
);

const styles = StyleSheet.create({
    room: {
        flexGrow: 1,
        minHeight: sizes.radius,
        marginTop: -4,
        marginHorizontal: -sizes.padding,
        // Clipped here, because `overflow` on the labelled card hides its text from TalkBack.
        overflow: "hidden",
        borderBottomLeftRadius: sizes.radius,
        borderBottomRightRadius: sizes.radius,
        pointerEvents: "none"
    },
    hills: {
        position: "absolute",
        bottom: 0,
        width: "100%",
        height: "100%",
        maxHeight: 130
    }
});

export default memo(Hills);
