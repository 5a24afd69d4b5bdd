import { StyleSheet, View } from "react-native";

import Badge from "@/components/Common/Badge";
import Button from "@/components/Common/Button";
import Text from "@/components/Common/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDevice } from "@/hooks/useDevice";
import { useSpeedTest } from "@/hooks/useSpeedTest";
import { colors, sizes } from "@/theme";
import { TOTAL_MEGABYTES } from "@/utils/speedTally";

import SpeedGauge from "./SpeedGauge";
import { summaryOf } from "./summary";

const REMARKS = {
    running: { label: "Testing…" },
    complete: { icon: "check", label: "Finished" },
    cancelled: { icon: "stop", label: "Stopped", color: colors.muted },
    offline: { icon: "wifi-off", label: "No connection", color: colors.poor }
};

const remarkOn = (outcome) =>
    outcome.status === "failed"
        ? { label: summaryOf(outcome), color: colors.poor }
        : REMARKS[outcome.status];

const SpeedTest = () => {
    const { speedTarget } = useDevice();
    const { outcome, isRunning, progress, start, stop } = useSpeedTest();
    const statusBadge = remarkOn(outcome);
    useAnnouncement(
        outcome.status === "complete" ? summaryOf(outcome) : statusBadge?.label
    );

    return (
        <View style={styles.test}>
            <View style={styles.gauge}>
                <SpeedGauge outcome={outcome} progress={progress} />
            </View>
            <View role="status" style={styles.remark}>
                <Badge {...statusBadge} />
            </View>
            <Button
                primary={!isRunning}
                icon={isRunning ? "stop" : "play"}
                label={isRunning ? "Stop" : "Start"}
                onPress={isRunning ? stop : start}
            />
            <Text centred muted variant="caption">
                {`Downloads up to ${TOTAL_MEGABYTES} MB from ${speedTarget.host}`}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    test: { gap: sizes.gap },
    gauge: { height: 280, marginTop: sizes.gutter },
    // In the open foot of the gauge.
    remark: { alignItems: "center", marginTop: -44, marginBottom: 4 }
});

export default SpeedTest;
