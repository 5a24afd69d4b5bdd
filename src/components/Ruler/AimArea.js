import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Badge from "@/components/Common/Badge";
import Tappable from "@/components/Common/Tappable";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useReadout } from "@/hooks/useFeed";
import { colors } from "@/theme";
import { surfacePoint } from "@/utils/ruler";

const PROMPTS = ["Tap to place point A", "Tap to place point B", "Tap to start again"];

/** The open part of the picture. A tap anywhere on it marks what the crosshair is on. */
const AimArea = ({ aiming, heightM, markCount, onMark }) => {
    const hasSurface = useReadout(aiming, (aim) =>
        Boolean(aim && surfacePoint(aim, heightM))
    );
    const [hasMissed, setMissed] = useState(false);
    if (hasMissed && hasSurface) setMissed(false);
    useAnnouncement(hasSurface ? "Surface found" : hasMissed && "No surface here");

    return (
        <View style={styles.area}>
            <Tappable
                label={`Place point ${markCount === 1 ? "B" : "A"}`}
                onPress={() => setMissed(!onMark())}
                style={StyleSheet.absoluteFill}
            />
            <View role="status" style={styles.prompts}>
                {hasMissed && (
                    <Badge icon="close" label="No surface here" color={colors.poor} />
                )}
                {hasSurface ? (
                    <Badge icon="gesture-tap" label={PROMPTS[markCount]} />
                ) : (
                    <Badge icon="arrow-down" label="Move phone to find a surface" />
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    area: { flexGrow: 1, minHeight: 120, justifyContent: "flex-end" },
    prompts: { alignItems: "center", gap: 8, pointerEvents: "none" }
});

export default AimArea;
