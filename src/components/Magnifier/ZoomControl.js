import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import Badge from "@/components/Common/Badge";
import Card from "@/components/Common/Card";
import LabelledSlider from "@/components/Common/LabelledSlider";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { colors } from "@/theme";
import { ZOOM } from "@/utils/limits";

/** From here the live picture is soft, and a still, with all the sensor's pixels, is not. */
const SOFT_ZOOM = 4;

const FAILURE = { label: "Couldn’t freeze the picture. Try again.", color: colors.poor };
const FREEZE_HINT = { label: "Freeze for a sharper picture", icon: "snowflake" };

/** The slider, which keeps in step with a pinch. */
const ZoomControl = ({ zoom, isFrozen, hasFailed }) => {
    const [shown, setShown] = useState(ZOOM.min);
    useAnimatedReaction(
        () => Math.round(zoom.get() * 10) / 10,
        (now, before) => now !== before && scheduleOnRN(setShown, now)
    );

    const slide = (next) => {
        setShown(next);
        zoom.set(next);
    };
    const hint = !isFrozen && shown >= SOFT_ZOOM && FREEZE_HINT;
    const statusBadge = hasFailed ? FAILURE : hint;
    useAnnouncement(statusBadge && statusBadge.label);

    return (
        <>
            <View role="status" style={styles.hint}>
                <Badge {...statusBadge} />
            </View>
            <Card>
                <LabelledSlider
                    label="Zoom"
                    note={isFrozen && "frozen"}
                    value={shown}
                    range={ZOOM}
                    step={0.1}
                    accessibilityStep={0.5}
                    format={(times) => `${times.toFixed(1)}×`}
                    onSlide={slide}
                />
            </Card>
        </>
    );
};

const styles = StyleSheet.create({
    hint: { alignItems: "center" }
});

export default ZoomControl;
