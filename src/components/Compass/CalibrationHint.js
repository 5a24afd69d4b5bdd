import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import Text from "@/components/Common/Text";
import { colors } from "@/theme";

const LOOPS = "M27 18C18 4 2 4 2 18S18 32 27 18 52 4 52 18 36 32 27 18";
const ARROWHEAD = "M15 3l-5 4.5 5 4.5";

const CalibrationHint = () => (
    <View style={styles.hint}>
        <Svg
            aria-hidden
            width={60}
            height={36}
            fill="none"
            strokeWidth={1.6}
            style={styles.picture}
        >
            <Path d={LOOPS + ARROWHEAD} stroke={colors.fair} strokeLinecap="round" />
            <Rect
                x={46}
                y={8}
                width={12}
                height={20}
                rx={3}
                fill={colors.background}
                stroke={colors.text}
            />
        </Svg>
        <View style={styles.words}>
            <Text variant="tag" color={colors.fair}>
                Low accuracy: keep clear of metal
            </Text>
            <Text variant="caption">Wave the phone in a figure of eight</Text>
        </View>
    </View>
);

const styles = StyleSheet.create({
    hint: { flexDirection: "row", alignItems: "center", gap: 10 },
    picture: { flexShrink: 0 },
    words: { flexShrink: 1 }
});

export default memo(CalibrationHint);
