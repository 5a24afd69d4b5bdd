import { StyleSheet, View } from "react-native";

import Card from "@/components/Common/Card";

import ColorChoice from "./ColorChoice";
import MusicControls from "./MusicControls";
import SosMarks from "./SosMarks";
import StrobeControls from "./StrobeControls";

const CONTROLS = {
    strobe: StrobeControls,
    sos: SosMarks,
    music: MusicControls,
    screen: ColorChoice
};

/** Every mode takes the same room, so the power button never moves. */
const ModeControls = ({ mode, signals }) => {
    const Controls = CONTROLS[mode];

    return (
        <View style={styles.room}>
            {Controls && (
                <Card style={styles.card}>
                    <Controls {...signals} />
                </Card>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    room: { minHeight: 142, justifyContent: "flex-end" },
    card: { minHeight: 112, justifyContent: "center" }
});

export default ModeControls;
