import { useState } from "react";
import { StyleSheet, View } from "react-native";

import IconButton from "@/components/Common/IconButton";
import Picture from "@/components/Common/Picture";
import Screen from "@/components/Common/Screen";
import Segments from "@/components/Common/Segments";
import { SCREEN_LIGHT_CONTROLS_MS } from "@/config";
import { useFlashlight } from "@/hooks/useFlashlight";
import { useIdle } from "@/hooks/useIdle";
import { useSetting } from "@/hooks/useSetting";
import { useTorchSignals } from "@/hooks/useTorchSignals";

import FlashWarning from "./FlashWarning";
import Led from "./Led";
import ModeControls from "./ModeControls";
import Obstacle from "./Obstacle";
import PowerButton from "./PowerButton";
import ScreenLight from "./ScreenLight";
import ScreenLightCover from "./ScreenLightCover";
import { FLASHING_MODES, MODE_NAMES } from "./modes";

const Flashlight = () => {
    const { mode, isOn, obstacle, switchOn, switchOff, fail } = useFlashlight();
    const signals = useTorchSignals();
    const [isWarned] = useSetting("flashWarningSeen");
    const [modeToWarnOf, setModeToWarnOf] = useState(null);
    const isScreenLit = isOn && mode === "screen";
    const { isIdle, wake } = useIdle(
        SCREEN_LIGHT_CONTROLS_MS,
        isScreenLit && !modeToWarnOf
    );

    const start = (next) =>
        FLASHING_MODES.includes(next) && !isWarned
            ? setModeToWarnOf(next)
            : switchOn(next);

    // The steady torch waits for its button, so that leaving the red screen never dazzles.
    const choose = (next) =>
        next === "torch" && mode !== "torch" ? switchOff(next) : start(next);

    const warning = modeToWarnOf && (
        <FlashWarning
            onAccept={() => switchOn(modeToWarnOf)}
            onClose={() => setModeToWarnOf(null)}
        />
    );
    const asScreenLight = isScreenLit && {
        backdrop: (
            <Picture>
                <ScreenLight />
            </Picture>
        ),
        actions: (
            <IconButton icon="power" label="Switch off" onPress={() => switchOff(mode)} />
        )
    };

    return (
        <View style={styles.fill} onStartShouldSetResponderCapture={wake} onFocus={wake}>
            {isOn && !isScreenLit && <Led mode={mode} signals={signals} onFail={fail} />}
            <Screen
                {...asScreenLight}
                overlay={warning || (isIdle && <ScreenLightCover onPress={wake} />)}
            >
                {obstacle ? (
                    <Obstacle
                        {...obstacle}
                        onRetry={() => start(mode)}
                        onUseScreen={() => start("screen")}
                    />
                ) : (
                    <>
                        {isScreenLit ? (
                            <View style={styles.fill} />
                        ) : (
                            <PowerButton
                                mode={mode}
                                isOn={isOn}
                                onPress={() => (isOn ? switchOff : start)(mode)}
                            />
                        )}
                        <ModeControls mode={mode} signals={signals} />
                    </>
                )}
                <Segments
                    label="Mode"
                    options={MODE_NAMES}
                    value={mode}
                    onChange={choose}
                />
            </Screen>
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 }
});

export default Flashlight;
