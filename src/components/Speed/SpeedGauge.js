import { StyleSheet, View } from "react-native";

import Figure from "@/components/Common/Figure";
import Gauge from "@/components/Common/Gauge";
import Text from "@/components/Common/Text";
import { useReadout } from "@/hooks/useFeed";
import { colors, tints } from "@/theme";
import { NO_VALUE, formatMbps } from "@/utils/format";

const FULL_SCALE_MBPS = 1000;

// Logarithmic, so that a slow line moves the gauge as visibly as a fast one.
const shareOf = (mbps) => Math.min(1, Math.log1p(mbps) / Math.log1p(FULL_SCALE_MBPS));

const SpeedGauge = ({ outcome, progress }) => {
    const live = useReadout(progress);
    const isRunning = outcome.status === "running";
    const mbps = (isRunning ? live?.mbps : outcome.downloadMbps) ?? null;
    const pingMs = (isRunning ? live?.pingMs : outcome.pingMs) ?? null;
    const donePercent = Math.round(100 * (live?.share ?? 0));

    return (
        <Gauge share={shareOf(mbps)} color={tints.speed} fromDeg={-125} sweepDeg={250}>
            <Figure value={mbps && formatMbps(mbps)} style={styles.figure} />
            <Text muted maxFontSizeMultiplier={1.3}>
                Mbps
            </Text>
            <Text variant="heading" maxFontSizeMultiplier={1.3} style={styles.ping}>
                {`Ping ${pingMs === null ? NO_VALUE : `${pingMs} ms`}`}
            </Text>
            <View style={styles.room}>
                {isRunning && (
                    <View
                        accessible
                        role="progressbar"
                        aria-label="Speed test"
                        aria-valuemin={0}
                        aria-valuemax={100}
                        aria-valuenow={donePercent}
                        style={styles.track}
                    >
                        <View style={[styles.done, { width: `${donePercent}%` }]} />
                    </View>
                )}
            </View>
        </Gauge>
    );
};

const styles = StyleSheet.create({
    figure: { marginTop: 24 },
    ping: { marginVertical: 14 },
    room: { width: 96, height: 4, borderRadius: 2, overflow: "hidden" },
    track: { flex: 1, backgroundColor: colors.line },
    done: { flex: 1, backgroundColor: tints.speed }
});

export default SpeedGauge;
