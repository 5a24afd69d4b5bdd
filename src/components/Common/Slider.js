import NativeSlider from "@react-native-community/slider";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useTool } from "@/hooks/useTool";
import { colors, sizes } from "@/theme";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Calls `onSlide` at every step, and `onSettle` with the value that is let go. */
const Slider = ({
    label,
    value,
    valueText,
    range,
    step,
    accessibilityStep,
    onSlide,
    onSettle
}) => {
    const { tint } = useTool();
    const isDragging = useRef(false);

    const handleAccessibilityAction = ({ nativeEvent: { actionName } }) => {
        if (actionName === "increment") onSettle(value + accessibilityStep);
        if (actionName === "decrement") onSettle(value - accessibilityStep);
    };

    return (
        // On iOS the library passes neither the label nor VoiceOver's actions to UISlider.
        <View
            accessible
            accessibilityRole="adjustable"
            accessibilityLabel={label}
            accessibilityValue={{ text: valueText }}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
        >
            <NativeSlider
                tapToSeek
                importantForAccessibility="no-hide-descendants"
                value={value}
                minimumValue={range.min}
                maximumValue={range.max}
                step={step}
                onSlidingStart={() => (isDragging.current = true)}
                // A hardware keyboard changes the value with no start or complete event.
                onValueChange={(next) => (isDragging.current ? onSlide : onSettle)(next)}
                onSlidingComplete={(next) => {
                    isDragging.current = false;
                    onSettle(next);
                }}
                minimumTrackTintColor={tint}
                maximumTrackTintColor={colors.faint}
                thumbTintColor={colors.text}
                style={styles.slider}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    slider: { height: sizes.target }
});

export default Slider;
