import Svg, { Circle, G, Path, Rect, Text as SvgText } from "react-native-svg";

import { colors, fonts, tints } from "@/theme";

const FLOOR = 100;
const POINTS = { A: 170, B: 282 };

/** A phone above a floor, aimed at two points. */
const AimPicture = () => (
    <Svg aria-hidden width="100%" height={104} viewBox="0 0 318 118">
        <Path d={`M10 ${FLOOR}H308`} stroke={colors.line} strokeWidth={2} />
        <Path
            d={`M44 42V${FLOOR}M56 28L${POINTS.A} ${FLOOR}M56 28L${POINTS.B} ${FLOOR}`}
            stroke={colors.muted}
            strokeDasharray={[3, 4]}
        />
        <Rect
            x={35}
            y={5}
            width={18}
            height={32}
            rx={4}
            transform="rotate(30 44 21)"
            fill={colors.background}
            stroke={colors.text}
            strokeWidth={2}
        />
        <Path
            d={`M${POINTS.A} ${FLOOR}H${POINTS.B}`}
            stroke={tints.ruler}
            strokeWidth={4}
        />
        {Object.entries(POINTS).map(([name, x]) => (
            <G key={name}>
                <Circle cx={x} cy={FLOOR} r={11} fill={tints.ruler} />
                <SvgText
                    x={x}
                    y={FLOOR + 4.5}
                    textAnchor="middle"
                    fill={colors.background}
                    fontFamily={fonts.medium}
                    fontSize={13}
                >
                    {name}
                </SvgText>
            </G>
        ))}
    </Svg>
);

export default AimPicture;
