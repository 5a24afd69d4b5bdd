import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { colors, tints } from "@/theme";

const ARROW = "M52-30A60 60 0 0 1 52 30m0-9v9l8-4";

/** A phone from above. Its camera shows which way round it lies. */
const HalfTurnPicture = ({ isTurned }) => (
    <Svg aria-hidden width="100%" height={84} viewBox="-100 -42 200 84">
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
            <Rect x={-42} y={-21} width={84} height={42} rx={8} stroke={colors.text} />
            <Circle cx={isTurned ? 33 : -33} r={3} fill={tints.level} />
            {isTurned &&
                [0, 180].map((deg) => (
                    <Path
                        key={deg}
                        d={ARROW}
                        stroke={tints.level}
                        transform={`rotate(${deg})`}
                    />
                ))}
        </G>
    </Svg>
);

export default HalfTurnPicture;
