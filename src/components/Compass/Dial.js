import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Circle, Path } from "react-native-svg";

import Drawing from "@/components/Common/Drawing";
import Square from "@/components/Common/Square";
import { colors, tints } from "@/theme";
import { dialPoint, ticksPath } from "@/utils/dial";
import { range } from "@/utils/numbers";

import DialLabels from "./DialLabels";
import TurnArc from "./TurnArc";

const RIM = 90;
const OUTLINE = { stroke: colors.line, strokeWidth: 0.5 };
const SMALL_TICKS = ticksPath(range(0, 360, 2), 82, 85.5);
const MEDIUM_TICKS = ticksPath(range(0, 360, 10), 80, 85.5);
const LARGE_TICKS = ticksPath(range(30, 360, 30), 77, 85.5);
const NORTH_TICK = ticksPath([0], 77, 85.5);

/** The compass card. It is drawn once, and from then on only turned. */
const Dial = ({ headingDeg, bearingDeg, hasHeading }) => {
    const turned = useAnimatedStyle(() => ({
        transform: [{ rotate: `${-headingDeg.get()}deg` }]
    }));
    const bearing = bearingDeg !== null && dialPoint(bearingDeg, RIM);

    return (
        <Square max={384} style={styles.room}>
            {(side) => (
                <View aria-hidden style={[styles.dial, !hasHeading && styles.adrift]}>
                    <Animated.View style={[StyleSheet.absoluteFill, turned]}>
                        <Drawing>
                            <Circle r={RIM} fill={colors.card} {...OUTLINE} />
                            <Circle r={37} fill={colors.background} {...OUTLINE} />
                            <Path
                                d={SMALL_TICKS}
                                stroke={colors.faint}
                                strokeWidth={0.5}
                            />
                            <Path
                                d={MEDIUM_TICKS}
                                stroke={colors.muted}
                                strokeWidth={0.6}
                            />
                            <Path
                                d={LARGE_TICKS}
                                stroke={colors.text}
                                strokeWidth={1.1}
                            />
                            <Path
                                d={NORTH_TICK}
                                stroke={tints.compass}
                                strokeWidth={1.1}
                            />
                            {hasHeading && (
                                <>
                                    <Path d="M-23 0L0-4 23 0 0 4Z" fill={colors.line} />
                                    <Path d="M-5 0L0-33 5 0Z" fill={tints.compass} />
                                    <Path d="M-5 0L0 33 5 0Z" fill={colors.faint} />
                                    <Circle r={2.6} fill={colors.background} />
                                </>
                            )}
                            {bearing && (
                                <Circle
                                    cx={bearing.x}
                                    cy={bearing.y}
                                    r={3.2}
                                    fill={tints.compass}
                                />
                            )}
                        </Drawing>
                        {hasHeading && <DialLabels headingDeg={headingDeg} side={side} />}
                    </Animated.View>
                    {bearing &&
                        ["left", "right"].map((way) => (
                            <TurnArc
                                key={way}
                                way={way}
                                radius={RIM}
                                headingDeg={headingDeg}
                                bearingDeg={bearingDeg}
                            />
                        ))}
                    <Drawing>
                        <Path d="M-4.5-100h9L0-91.5Z" fill={colors.text} />
                    </Drawing>
                </View>
            )}
        </Square>
    );
};

const styles = StyleSheet.create({
    // The drawing leaves a margin for its pointer, which may reach into the gutters.
    room: { marginHorizontal: -17 },
    // The corners of the turning square would otherwise make the page scroll.
    dial: { width: "100%", height: "100%", overflow: "hidden" },
    adrift: { opacity: 0.4 }
});

export default Dial;
