import { StyleSheet, View } from "react-native";

import Card from "@/components/Common/Card";
import Row from "@/components/Common/Row";
import Text from "@/components/Common/Text";
import { useReadout } from "@/hooks/useFeed";
import { colors } from "@/theme";
import { NO_VALUE } from "@/utils/format";
import { range } from "@/utils/numbers";
import { SOUND_DB } from "@/utils/soundLevel";

import SoundBars from "./SoundBars";

const GRID_DBS = range(SOUND_DB.min, SOUND_DB.max + 1, 25).reverse();

const peakOf = ({ peakDb }) => (peakDb ? `${Math.round(peakDb)} dB` : NO_VALUE);

const SoundChart = ({ readings }) => (
    <Card style={styles.card}>
        <Row>
            <Text muted>Last 10 seconds</Text>
            <Text variant="heading" color={colors.fair}>
                {`Peak ${useReadout(readings, peakOf)}`}
            </Text>
        </Row>
        <View
            accessible
            role="img"
            aria-label="Chart of the last 10 seconds"
            style={styles.chart}
        >
            {GRID_DBS.map((db) => (
                <View key={db} style={styles.gridRow}>
                    <Text
                        muted
                        variant="caption"
                        allowFontScaling={false}
                        style={styles.label}
                    >
                        {db}
                    </Text>
                    <View style={styles.gridLine} />
                </View>
            ))}
            <SoundBars readings={readings} style={styles.bars} />
        </View>
    </Card>
);

const LABEL = { width: 30, height: 18 };

const styles = StyleSheet.create({
    card: { flexGrow: 0.4, gap: 10 },
    chart: { flexGrow: 1, minHeight: 160, justifyContent: "space-between" },
    gridRow: { flexDirection: "row", alignItems: "center" },
    label: LABEL,
    gridLine: { flex: 1, height: 1, backgroundColor: colors.raised },
    bars: {
        position: "absolute",
        left: LABEL.width,
        right: 0,
        top: LABEL.height / 2,
        bottom: LABEL.height / 2
    }
});

export default SoundChart;
