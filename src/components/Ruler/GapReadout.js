import { StyleSheet, View } from "react-native";

import Figure from "@/components/Common/Figure";
import Text from "@/components/Common/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { colors } from "@/theme";
import { formatGap } from "@/utils/format";

/** The estimate, or how to get one. */
const GapReadout = ({ gap, unit, isHalfDone }) => {
    const { distance, margin } = gap ? formatGap(gap, unit) : {};
    const instruction = isHalfDone
        ? "Now aim at the other end"
        : "Aim at one end of the gap";
    useAnnouncement(gap ? `About ${distance} ${unit}` : instruction);

    return (
        <View role="status" style={styles.readout}>
            {gap ? (
                <>
                    <Figure value={distance} unit={unit} unitColor={colors.text} />
                    <Text centred>{`estimate, ±${margin} ${unit}`}</Text>
                </>
            ) : (
                <>
                    <Text centred variant="title" maxFontSizeMultiplier={1.5}>
                        {instruction}
                    </Text>
                    <Text centred maxFontSizeMultiplier={1.5}>
                        Turn the phone without moving it.
                    </Text>
                </>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    readout: { minHeight: 106, alignItems: "center", justifyContent: "center" }
});

export default GapReadout;
