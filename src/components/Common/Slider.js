import NativeSlider from "@react-native-community/slider";
import { useRef } from "react";
import { StyleSheet } from "react-native";

import { useTool } from "@/hooks/useTool";
import { colors, sizes } from "@/theme";

/** Calls `onSlide` at every step, and `onSettle` with the value that is let go. */
const Slider = ({ label, value, valueText, range, step, onSlide, onSettle }) => {
    const isDragging = useRef(false);

    return (
        <NativeSlider
            tapToSeek
            accessibilityLabel={label}
            accessibilityValue={{ text: valueText }}
            value={value}
            minimumValue={range.min}
            maximumValue={range.max}
            step={step}
            onSlidingStart={() => (isDragging.current = true)}
            // A screen reader moves the slider without a drag, and never lets go.
            onValueChange={(next) => (isDragging.current ? onSlide : onSettle)(next)}
            onSlidingComplete={(next) => {
                isDragging.current = false;
                onSettle(next);
            }}
            minimumTrackTintColor={useTool().tint}
            maximumTrackTintColor={colors.faint}
            thumbTintColor={colors.text}
            style={styles.slider}
        />
    );
};

const styles = StyleSheet.create({
    slider: { height: sizes.target }
});

export default Slider;
