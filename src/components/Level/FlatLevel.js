import Row from "@/components/Common/Row";
import Square from "@/components/Common/Square";
import Stage from "@/components/Common/Stage";

import AxisCard from "./AxisCard";
import Cue from "./Cue";
import RoundVial from "./RoundVial";

const FlatLevel = ({ side, readings, bubble, color }) => (
    <>
        <Stage>
            <Square min={160} max={340}>
                {(width) => (
                    <RoundVial radius={width / 2} bubble={bubble} color={color} />
                )}
            </Square>
            <Cue side={side} readings={readings} />
        </Stage>
        <Row>
            <AxisCard axis="x" readings={readings} />
            <AxisCard axis="y" readings={readings} />
        </Row>
    </>
);

export default FlatLevel;
