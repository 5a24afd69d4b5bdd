import { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import Drawing from "@/components/Common/Drawing";
import { colors, faded, tints } from "@/theme";

/** The glow around the power button. It holds steady: the screen itself never flashes. */
const Halo = ({ isLit }) => (
    <Drawing>
        <Defs>
            <RadialGradient id="halo">
                <Stop offset={0.5} stopColor={tints.flashlight} stopOpacity={0.32} />
                <Stop offset={0.7} stopColor={tints.flashlight} stopOpacity={0.11} />
                <Stop offset={1} stopColor={tints.flashlight} stopOpacity={0} />
            </RadialGradient>
        </Defs>
        {isLit && <Circle r={100} fill="url(#halo)" />}
        <Circle
            r={62}
            fill="none"
            strokeWidth={0.6}
            stroke={isLit ? faded(tints.flashlight, 0.5) : colors.line}
        />
    </Drawing>
);

export default Halo;
