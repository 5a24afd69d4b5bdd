import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import Text from "@/components/Common/Text";
import { colors } from "@/theme";

const LOOPS = "M30 18C20 0 2 4 2 18S20 36 30 18 58 4 58 18 40 36 30 18";
const ARROWHEADS = "M16 2l-5 4.5 5 4M43 2.5l5 4-5 4.5";

const CalibrationHint = () => (
    <View style={styles.hint}>
        <Svg aria-hidden width={60} height={36} fill="none" strokeWidth={1.6}>
            <Path d={LOOPS + ARROWHEADS} stroke={colors.fair} strokeLinecap="round" />
            <Rect
                x={24}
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
    words: { flexShrink: 1 }
});

export default memo(CalibrationHint);
