import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import Button from "@/components/Common/Button";
import Picture from "@/components/Common/Picture";
import Row from "@/components/Common/Row";
import Screen from "@/components/Common/Screen";
import { useDevice } from "@/hooks/useDevice";
import { useFrozenFrame } from "@/hooks/useFrozenFrame";
import { useZoom } from "@/hooks/useZoom";
import { sizes } from "@/theme";

import ZoomControl from "./ZoomControl";

/** The magnified picture and its controls, for a `camera` from `useCamera`. */
const Lens = ({ camera }) => {
    const { Frame, HighContrast, Preview } = useDevice().camera;
    const previewRef = useRef(null);
    const still = useFrozenFrame(previewRef, camera.isReady);
    const { zoom, gesture, style, onLayout, recentre } = useZoom(still.isFrozen);
    const [isHighContrast, setHighContrast] = useState(false);
    const [isTorchOn, setTorchOn] = useState(false);
    // A camera that has closed must not come back with its torch alight.
    if (isTorchOn && !camera.isOpen) setTorchOn(false);

    const picture = (
        <Picture bottom={110}>
            <HighContrast enabled={isHighContrast}>
                <Animated.View
                    testID="magnified"
                    collapsable={false}
                    onLayout={onLayout}
                    style={[StyleSheet.absoluteFill, style]}
                >
                    {camera.isOpen && (
                        <Preview ref={previewRef} torch={isTorchOn} {...camera.events} />
                    )}
                    {still.frame && <Frame frame={still.frame} />}
                </Animated.View>
            </HighContrast>
        </Picture>
    );

    return (
        <Screen backdrop={picture}>
            <GestureDetector gesture={gesture}>
                <View collapsable={false} style={styles.touchArea} />
            </GestureDetector>
            <ZoomControl
                zoom={zoom}
                isFrozen={still.isFrozen}
                hasFailed={still.hasFailed}
            />
            <Row>
                <Button
                    iconOnly
                    icon="contrast-circle"
                    label="High contrast"
                    checked={isHighContrast}
                    onPress={() => setHighContrast(!isHighContrast)}
                />
                <Button
                    wide
                    primary
                    icon={still.isFrozen ? "play" : "snowflake"}
                    label={still.isFrozen ? "Unfreeze" : "Freeze"}
                    disabled={!camera.isReady}
                    onPress={() => {
                        recentre();
                        still.toggle();
                    }}
                />
                <Button
                    iconOnly
                    icon="flashlight"
                    label="Torch"
                    checked={isTorchOn}
                    onPress={() => setTorchOn(!isTorchOn)}
                />
            </Row>
        </Screen>
    );
};

const styles = StyleSheet.create({
    touchArea: { flexGrow: 1, minHeight: 120, marginHorizontal: -sizes.gutter }
});

export default Lens;
