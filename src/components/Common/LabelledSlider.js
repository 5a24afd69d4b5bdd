import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { clamp, roundTo } from "@/utils/numbers";

import Row from "./Row";
import Slider from "./Slider";
import Text from "./Text";

/**
 * A slider with its name, value and ends. `onSlide` hears every value, and `onSettle` only
 * the one that is let go, which is the one to save.
 */
const LabelledSlider = ({
    label,
    note,
    value,
    range,
    step,
    accessibilityStep = step,
    format,
    onSlide,
    onSettle
}) => {
    const [dragged, setDragged] = useState(null);
    const shown = dragged ?? value;

    // Native sliders count in 32-bit floats, and can end a hair outside their range.
    const tidy = (raw) => clamp(roundTo(raw, 2), range);

    const slide = (raw) => {
        setDragged(tidy(raw));
        onSlide?.(tidy(raw));
    };
    const settle = (raw) => {
        setDragged(null);
        onSlide?.(tidy(raw));
        onSettle?.(tidy(raw));
    };

    return (
        <View>
            <Row aria-hidden>
                <Text muted>{note ? `${label} · ${note}` : label}</Text>
                <Text variant="heading">{format(shown)}</Text>
            </Row>
            <View style={styles.track}>
                <Slider
                    label={label}
                    value={shown}
                    valueText={format(shown)}
                    range={range}
                    step={step}
                    accessibilityStep={accessibilityStep}
                    onSlide={slide}
                    onSettle={settle}
                />
            </View>
            <Row aria-hidden>
                {[range.min, range.max].map((end) => (
                    <Text key={end} muted variant="caption">
                        {format(end)}
                    </Text>
                ))}
            </Row>
        </View>
    );
};

const styles = StyleSheet.create({
    // The touch target reaches over the words above and below.
    track: { marginVertical: -5, zIndex: 1 }
});

export default LabelledSlider;
