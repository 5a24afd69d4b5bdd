import { StyleSheet } from "react-native";

import Badge from "@/components/Common/Badge";
import Figure from "@/components/Common/Figure";
import Stage from "@/components/Common/Stage";
import Text from "@/components/Common/Text";
import { useReadout, useSpoken } from "@/hooks/useFeed";
import { colors } from "@/theme";
import { everydayComparison } from "@/utils/soundMeter";

const PAUSED = { icon: "pause", label: "Paused", color: colors.muted };
const DEAF = {
    icon: "microphone-off",
    label: "Waiting for the microphone",
    color: colors.fair
};
const CLIPPING = {
    icon: "alert-outline",
    label: "Too loud for this microphone",
    color: colors.fair
};

const describe = ({ db }) => (db ? `${Math.round(db)} decibels` : "No reading");

const SoundReadout = ({ readings, isPaused, isDeaf }) => {
    const db = useReadout(readings, (reading) => reading.db && Math.round(reading.db));
    const isClipping = useReadout(readings, (reading) => reading.isClipping);
    const spoken = useSpoken(readings, describe);

    const findRemark = () => {
        if (isPaused) return PAUSED;
        if (isDeaf) return DEAF;
        return isClipping ? CLIPPING : { label: db && everydayComparison(db) };
    };

    return (
        <Stage style={styles.stage}>
            <Figure
                value={isDeaf ? null : db}
                unit="dB"
                spoken={spoken}
                style={styles.figure}
            />
            <Text muted>approximate</Text>
            <Badge {...findRemark()} />
        </Stage>
    );
};

const styles = StyleSheet.create({
    stage: { gap: 8 },
    figure: { fontSize: 104, lineHeight: 108, marginBottom: -8 }
});

export default SoundReadout;
