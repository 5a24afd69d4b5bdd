import { Circle, G, Path, Text as SvgText } from "react-native-svg";

import Drawing from "@/components/Common/Drawing";
import { colors, fonts } from "@/theme";
import { ticksPath } from "@/utils/dial";
import { LEVEL_TRAVEL, bubbleTravel } from "@/utils/level";
import { range } from "@/utils/numbers";

import Bubble from "./Bubble";

// In hundredths of the vial's radius.
const BUBBLE = 17;
const REACH = 98 - BUBBLE;

const SMALL_TICKS = ticksPath(range(0, 360, 5), 92, 95.5);
const LARGE_TICKS = ticksPath(range(0, 360, 90), 87, 95.5);

const RoundVial = ({ radius, bubble, color }) => (
    <>
        <Drawing>
            <G stroke={colors.line} strokeWidth={0.6}>
                <Circle r={99} fill={colors.card} />
                <Path d="M-87 0H87M0-87V87" />
                <Path d={SMALL_TICKS} stroke={colors.faint} />
                <Path d={LARGE_TICKS} stroke={colors.muted} strokeWidth={1.1} />
            </G>
            {[5, 10].map((degrees) => {
                const r = REACH * bubbleTravel(degrees);
                return (
                    <G key={degrees}>
                        <Circle
                            r={r}
                            fill="none"
                            stroke={colors.line}
                            strokeWidth={0.6}
                        />
                        <SvgText
                            x={3}
                            y={-r - 3}
                            fill={colors.muted}
                            fontFamily={fonts.regular}
                            fontSize={1200 / radius}
                        >
                            {`${degrees}°`}
                        </SvgText>
                    </G>
                );
            })}
        </Drawing>
        <Bubble
            position={bubble}
            reach={(REACH * radius) / 100}
            width={(2 * BUBBLE * radius) / 100}
            color={color}
        />
        <Drawing>
            <Circle
                r={BUBBLE + REACH * LEVEL_TRAVEL}
                fill="none"
                stroke={colors.text}
                strokeWidth={1.1}
            />
        </Drawing>
    </>
);

export default RoundVial;
