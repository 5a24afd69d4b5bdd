import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import Icon from "@/components/Common/Icon";
import Square from "@/components/Common/Square";
import Stage from "@/components/Common/Stage";
import Tappable from "@/components/Common/Tappable";
import Text from "@/components/Common/Text";
import { useFeedback } from "@/hooks/useFeedback";
import { colors, tints } from "@/theme";

import Halo from "./Halo";

const LIT = ["#FFE29A", tints.flashlight];
const DARK = [colors.raised, colors.card];

const STATUSES = {
    torch: { on: "Torch is on", off: "Torch is off" },
    strobe: { on: "Strobe is on", off: "Strobe is off" },
    sos: { on: "Signalling SOS", off: "SOS is off" },
    music: { on: "Flashing to the beat", off: "Music light is off" },
    screen: { off: "Screen light is off" }
};

const PowerButton = ({ mode, isOn, onPress }) => {
    const feedback = useFeedback();

    const press = () => {
        feedback.haptic("tick");
        onPress();
    };

    return (
        <Stage style={styles.stage}>
            <Square max={330}>
                {(side) => (
                    <>
                        <Halo isLit={isOn} />
                        <Tappable
                            role="switch"
                            label="Light"
                            checked={isOn}
                            onPress={press}
                            style={[styles.button, { borderRadius: side }]}
                        >
                            <LinearGradient
                                colors={isOn ? LIT : DARK}
                                style={styles.face}
                            >
                                <Icon
                                    name="power"
                                    size={side * 0.22}
                                    color={isOn ? colors.background : tints.flashlight}
                                />
                            </LinearGradient>
                        </Tappable>
                    </>
                )}
            </Square>
            <View aria-live="polite">
                <Text centred variant="title">
                    {STATUSES[mode][isOn ? "on" : "off"]}
                </Text>
                <Text aria-hidden centred muted>
                    Tap to switch {isOn ? "off" : "on"}
                </Text>
            </View>
        </Stage>
    );
};

const styles = StyleSheet.create({
    stage: { gap: 0 },
    button: { width: "54%", height: "54%", overflow: "hidden" },
    face: { flex: 1, alignItems: "center", justifyContent: "center" }
});

export default PowerButton;
