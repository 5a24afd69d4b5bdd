import { StyleSheet, View } from "react-native";

import Figure from "@/components/Common/Figure";
import Text from "@/components/Common/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useReadout, useSpoken } from "@/hooks/useFeed";
import { tints } from "@/theme";
import { directionOf } from "@/utils/compass";

import CalibrationHint from "./CalibrationHint";

const describe = ({ deg }) =>
    deg === null ? "No heading" : `Heading ${deg} degrees, ${directionOf(deg).name}`;

const HeadingReadout = ({ readings, isOverPicture }) => {
    const deg = useReadout(readings, (reading) => reading.deg);
    const isDoubtful = useReadout(readings, (reading) => reading.isDoubtful);
    const spoken = useSpoken(readings, describe);
    useAnnouncement(isDoubtful && "Low accuracy");

    return (
        <View style={styles.readout}>
            <View accessible role="img" aria-label={spoken} style={styles.figures}>
                {deg === null ? (
                    <Figure />
                ) : (
                    <>
                        <Figure value={`${deg}°`} style={styles.degrees} />
                        <Text
                            variant="brand"
                            color={tints.compass}
                            allowFontScaling={false}
                            style={styles.direction}
                        >
                            {` ${directionOf(deg).label}`}
                        </Text>
                    </>
                )}
            </View>
            <View role="status" style={styles.caption}>
                {isDoubtful ? (
                    <CalibrationHint />
                ) : (
                    <Text muted={!isOverPicture}>Magnetic north</Text>
                )}
            </View>
        </View>
    );
};

// Fixed room for every part, so that neither a digit nor the hint moves anything.
const styles = StyleSheet.create({
    readout: { alignItems: "center", maxWidth: "100%" },
    figures: { flexDirection: "row", alignItems: "baseline" },
    degrees: { width: 168, textAlign: "right" },
    direction: { width: 104 },
    caption: { minHeight: 44, maxWidth: "100%" }
});

export default HeadingReadout;
