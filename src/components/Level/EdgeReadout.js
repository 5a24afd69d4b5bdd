import { View } from "react-native";

import Figure from "@/components/Common/Figure";
import Text from "@/components/Common/Text";
import { useReadout, useSpoken } from "@/hooks/useFeed";
import { formatAngle } from "@/utils/format";

import { formatSlope, spokenAngle } from "./words";

// The cue says which end is low, so the figure needs no sign.
const angleOf = (reading) => (reading ? Math.abs(reading.x) : undefined);

const detailOf = (reading) =>
    reading
        ? `Slope ${formatSlope(reading.x)} · Lean ${formatAngle(Math.abs(reading.lean))}`
        : "The phone is lying flat";

const EdgeReadout = ({ readings, color }) => {
    const degrees = useReadout(readings, angleOf);
    const detail = useReadout(readings, detailOf);
    const spoken = useSpoken(readings, (reading) => spokenAngle(angleOf(reading)));

    return (
        <View>
            <Figure
                centred
                color={color}
                value={degrees === undefined ? null : formatAngle(degrees)}
                spoken={spoken}
            />
            <Text aria-hidden centred muted maxFontSizeMultiplier={1.3}>
                {detail}
            </Text>
        </View>
    );
};

export default EdgeReadout;
