import { useState } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { useReadout } from "@/hooks/useFeed";
import { colors, tints } from "@/theme";
import { SOUND_DB } from "@/utils/soundLevel";
import { BAR_COUNT } from "@/utils/soundMeter";

/** The bars, as one path with the newest at the right, and the peak's dashed line. */
const SoundBars = ({ readings, style }) => {
    const { bars, peakDb } = useReadout(readings);
    const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

    const slot = width / BAR_COUNT;
    const thickness = slot * 0.62;
    // Round ends reach past a line's own, so every line stops that much short.
    const floor = height - thickness / 2;
    const yOf = (db) => (height * (SOUND_DB.max - db)) / (SOUND_DB.max - SOUND_DB.min);
    const barOf = (db, index) => {
        const x = width - (bars.length - index - 0.5) * slot;
        const top = Math.min(floor, yOf(db) + thickness / 2);
        return `M${x.toFixed(1)} ${floor.toFixed(1)}V${top.toFixed(1)}`;
    };

    return (
        <View style={style} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
            <Svg width={width} height={height}>
                <Defs>
                    <LinearGradient id="ageing" gradientUnits="userSpaceOnUse" x2={width}>
                        <Stop offset={0} stopColor={tints.sound} stopOpacity={0.35} />
                        <Stop offset={1} stopColor={tints.sound} />
                    </LinearGradient>
                </Defs>
                {bars.length > 0 && (
                    <Path
                        d={bars.map(barOf).join("")}
                        stroke="url(#ageing)"
                        strokeWidth={thickness}
                        strokeLinecap="round"
                    />
                )}
                {peakDb !== null && (
                    <Path
                        d={`M0 ${yOf(peakDb).toFixed(1)}H${width}`}
                        stroke={colors.fair}
                        strokeDasharray={[4, 4]}
                    />
                )}
            </Svg>
        </View>
    );
};

export default SoundBars;
