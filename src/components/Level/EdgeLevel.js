import { StyleSheet, View } from "react-native";

import Square from "@/components/Common/Square";
import Stage from "@/components/Common/Stage";
import { SIDES } from "@/utils/levelSides";

import Cue from "./Cue";
import EdgeReadout from "./EdgeReadout";
import TubeVial from "./TubeVial";

/** The screen is locked to portrait, so this view turns itself to read upright. */
const EdgeLevel = ({ side, readings, bubble, color }) => {
    const upright = { transform: [{ rotate: `${SIDES[side].turnDeg}deg` }] };

    return (
        <Stage>
            <Square min={280} max={380}>
                {(width) => (
                    <View style={[styles.level, { width }, upright]}>
                        <EdgeReadout readings={readings} color={color} />
                        <TubeVial width={width} bubble={bubble} color={color} />
                        <Cue side={side} readings={readings} />
                    </View>
                )}
            </Square>
        </Stage>
    );
};

const styles = StyleSheet.create({
    level: { alignItems: "center", gap: 20 }
});

export default EdgeLevel;
